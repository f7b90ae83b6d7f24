import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FirstFew } from '@/components/first-few';
import { GLYPHS } from '@/components/glyphs';
import { FactLine } from '@/components/time-off/fact-line';
import { useWording } from '@/components/use-wording';
import { Icon, type Glyph } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, space, type ColorRole } from '@/design-system/tokens';
import { weekdaysFrom, weekRange, type WeekStart } from '@/models/dates/date-range';
import { dayOfMonth, weekdayOf } from '@/models/dates/iso-date';
import { groupBy, sumBy } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { isCounted, type LeaveDay, type LeaveReason } from '@/models/time-off/leave-days';
import type { TimeOff } from '@/models/time-off/time-off-schema';

type Reason = LeaveReason | 'sick';

const MARKS: Record<Reason, { glyph: Glyph; color: ColorRole }> = {
  shift: { glyph: GLYPHS.briefcase, color: 'accent' },
  usualDay: { glyph: Check, color: 'accent' },
  holiday: { glyph: Star, color: 'danger' },
  sick: { glyph: GLYPHS.sick, color: 'tertiary' },
  rest: { glyph: GLYPHS.bed, color: 'tertiary' },
  freeDay: { glyph: Minus, color: 'tertiary' },
  weekFull: { glyph: CalendarCheck, color: 'tertiary' },
};

type Props = { days: readonly LeaveDay[]; type: TimeOff['type']; weekStart: WeekStart };

/** A request's days by week, each marked with why it counts or does not, and a key to the marks. */
export function CountedDays({ days, type, weekStart }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const weekdays = weekdaysFrom(weekStart);
  const weeks = [...groupBy(days, ({ date }) => weekRange(date, weekStart).from)];
  const reasonOf = (day: LeaveDay): Reason => (isCounted(day) && day.type !== type ? 'sick' : day.reason);
  const byReason = groupBy(days, reasonOf);

  const cell = (day: LeaveDay | undefined, key: number): ReactNode => {
    if (!day) return <View key={key} style={styles.cell} />;
    const mark = MARKS[reasonOf(day)];
    return (
      <View
        key={key}
        accessible
        role="img"
        aria-label={dotted(format.date(day.date, 'weekdayDayMonth'), t(`timeOff.reason.${reasonOf(day)}`))}
        style={[styles.cell, mark.color === 'accent' ? styles.counted : styles.free]}
      >
        <Text variant="cellNumber" color={mark.color}>
          {dayOfMonth(day.date)}
        </Text>
        <Icon {...mark} size={14} />
      </View>
    );
  };

  return (
    <>
      <Column gap="xs">
        <Inline gap="xs" aria-hidden>
          {weekdays.map((weekday) => (
            <Text key={weekday} variant="cell" color="tertiary" centered grow>
              {format.weekday(weekday, 'weekdayShort')}
            </Text>
          ))}
        </Inline>
        <FirstFew items={weeks} limit={6}>
          {(shown) =>
            shown.map(([firstDay, week]) => (
              <Inline key={firstDay} gap="xs">
                {weekdays.map((weekday) => week.find(({ date }) => weekdayOf(date) === weekday)).map(cell)}
              </Inline>
            ))
          }
        </FirstFew>
      </Column>
      <Column gap="xs">
        {(Object.keys(MARKS) as Reason[])
          .filter((reason) => byReason.has(reason))
          .map((reason) => (
            <FactLine
              key={reason}
              {...MARKS[reason]}
              text={`${t(`timeOff.reason.${reason}`)} (${format.number(sumBy(byReason.get(reason) ?? [], ({ amount }) => amount))})`}
            />
          ))}
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center', paddingTop: space.xxs, paddingBottom: 6, borderRadius: radius.sm },
  counted: { backgroundColor: colors.accentSoft },
  free: { backgroundColor: colors.muted },
}));
