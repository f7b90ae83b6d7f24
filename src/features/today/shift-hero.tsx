import { LinearGradient } from 'expo-linear-gradient';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GLYPHS } from '@/components/glyphs';
import { useWording } from '@/components/use-wording';
import { badgeColors } from '@/design-system/badge-colors';
import { Icon } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles, useColors } from '@/design-system/theme';
import { radius, size, space } from '@/design-system/tokens';
import { MINUTES_PER_DAY } from '@/models/dates/clock-time';
import { daysBetween, type IsoDate } from '@/models/dates/iso-date';
import { lookOfShift } from '@/models/day-plan';
import { dotted } from '@/models/locale/formatters';
import { shiftName, shiftSummary, type Wording } from '@/models/locale/wording';
import type { Shift } from '@/models/shifts/shift-schema';
import { countdownMinutes, isRunning } from '@/models/today/next-shift';
import { useAppDispatch, useData, useToday } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';

function countdownText({ t, format }: Wording, minutes: number): string {
  if (minutes < MINUTES_PER_DAY) return format.duration(minutes);
  const days = t('today.inDays', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  const hours = Math.floor((minutes % MINUTES_PER_DAY) / 60);
  return hours > 0 ? `${days} ${format.duration(hours * 60)}` : days;
}

function laterDay({ t, format }: Wording, date: IsoDate, today: IsoDate): string | undefined {
  if (date <= today) return undefined;
  return daysBetween(today, date) === 1 ? t('today.tomorrow') : format.date(date, 'short');
}

export function ShiftHero({ shift, now }: { shift: Shift; now: Date }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { templates, settings } = useData();
  const isTight = [useNarrowScreen(), useLargeText()].includes(true);
  const look = lookOfShift(templates, shift);
  const { fill, ink } = badgeColors(look.colorHex, 'dark');
  const phase = isRunning(shift, now) ? 'current' : 'next';

  return (
    <LinearGradient
      colors={[fill, useColors().heroShade]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
      testID="next-shift"
    >
      <Inline>
        <Column grow>
          <Text variant="captionBold" color="onHero" role="heading" aria-level={2} style={styles.phase}>
            {dotted(
              t(`today.${phase}.${settings.teamMode ? 'mine' : 'title'}`),
              laterDay(wording, shift.date, today),
            )}
          </Text>
          <Text variant={isTight ? 'title' : 'display'} color="onHero">
            {shiftName(wording, look)}
          </Text>
        </Column>
        <Icon glyph={GLYPHS[look.icon]} size={isTight ? 44 : 72} ink={ink} />
      </Inline>
      <Text color="onHero">{shiftSummary(wording, shift)}</Text>
      {!!shift.note && (
        <Text variant="caption" color="onHero" numberOfLines={3}>
          {shift.note}
        </Text>
      )}
      <Inline wrap style={styles.well}>
        <View accessible style={styles.countdown}>
          <Text variant="caption" color="onHero">
            {t(`today.${phase}.countdown`)}
          </Text>
          <Text variant="heading" color="onHero" testID="countdown">
            {countdownText(wording, countdownMinutes(shift, now))}
          </Text>
        </View>
        <Tappable
          aria-label={t('common.edit')}
          style={styles.edit}
          onPress={() => dispatch(shiftEditorOpened({ shift }))}
        >
          <Icon glyph={Pencil} size={18} color="onHero" />
          {!isTight && (
            <Text variant="label" color="onHero">
              {t('common.edit')}
            </Text>
          )}
        </Tappable>
      </Inline>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { gap: space.xxs, padding: space.lg, borderRadius: radius.lg },
  phase: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.heroControl,
  },
  well: { marginTop: 14, padding: 10, borderRadius: radius.md, backgroundColor: colors.heroWell },
  countdown: { flexGrow: 1, paddingLeft: space.xs },
  edit: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.heroControl,
  },
}));
