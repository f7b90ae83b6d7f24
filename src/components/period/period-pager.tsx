import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design-system/button';
import { Pill } from '@/design-system/pill';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { radius, size } from '@/design-system/tokens';
import { includesDate, type DateRange } from '@/models/dates/date-range';
import { yearOf, type IsoDate } from '@/models/dates/iso-date';
import { periodAround, stepPeriod, type PeriodUnit } from '@/models/dates/period';
import { capitalised, type Formatters } from '@/models/locale/formatters';
import { useAppSelector, useFormat, useToday } from '@/store/hooks';
import { MonthJumpSheet } from './month-jump-sheet';

type Props = {
  unit: PeriodUnit;
  /** Any date in the period. */
  date: IsoDate;
  onChange: (date: IsoDate) => void;
  summary?: string;
};

function titleOf(format: Formatters, unit: PeriodUnit, period: DateRange, thisYear: number): string {
  if (unit === 'year') return String(yearOf(period.from));
  if (unit === 'month') return format.date(period.from, 'monthYear');
  if (unit === 'week') return format.range(period, thisYear);
  return format.date(period.from, yearOf(period.from) === thisYear ? 'short' : 'shortWithYear');
}

/** Arrows, a title that opens the jump to any month, and the way back to today. */
export function PeriodPager({ unit, date, onChange, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isTight = [useNarrowScreen(), useLargeText()].includes(true);
  const period = periodAround(
    date,
    unit,
    useAppSelector((state) => state.data.settings.weekStart),
  );
  const [isJumping, setJumping] = useState(false);
  const title = capitalised(titleOf(format, unit, period, yearOf(today)));
  const isAway = !includesDate(period, today);
  const isLong = title.length > (isTight ? 12 : 17);

  return (
    <View style={styles.pager}>
      <IconButton
        glyph={ChevronLeft}
        kind="plain"
        label={t(`common.previous.${unit}`)}
        testID="period-previous"
        onPress={() => onChange(stepPeriod(date, unit, -1))}
      />
      {isAway && !isTight && !isLong && <View style={styles.counterweight} />}
      <Tappable
        accessibilityHint={t('common.jumpToMonth')}
        aria-haspopup="dialog"
        onPress={() => setJumping(true)}
        style={styles.title}
      >
        <Text variant={isTight && isLong ? 'label' : 'heading'} centered testID="period-title">
          {title}
        </Text>
        {!!summary && <Pill label={summary} meaning="success" small={isTight} testID="period-summary" />}
      </Tappable>
      {isAway && (
        <IconButton
          glyph={CalendarCheck}
          kind="link"
          label={t('common.backToToday')}
          onPress={() => onChange(today)}
        />
      )}
      <IconButton
        glyph={ChevronRight}
        kind="plain"
        label={t(`common.next.${unit}`)}
        testID="period-next"
        onPress={() => onChange(stepPeriod(date, unit, 1))}
      />
      {isJumping && <MonthJumpSheet date={date} onChange={onChange} onClose={() => setJumping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  title: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  counterweight: { width: size.target },
});
