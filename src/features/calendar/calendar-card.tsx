import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StrokeHandler } from '@/components/grid/day-grid';
import { SwipeArea } from '@/components/grid/swipe-area';
import { PeriodPager } from '@/components/period/period-pager';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import { useLargeText } from '@/design-system/room';
import { useStableHandler } from '@/design-system/use-stable-handler';
import { monthOf, weekNumber } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { periodAround, stepPeriod } from '@/models/dates/period';
import { dotted } from '@/models/locale/formatters';
import { workTotals } from '@/models/shifts/shift-totals';
import type { CalendarScope, CalendarView } from './calendar-scope';
import { DayList } from './day-list';
import { MonthView } from './month-view';
import { PrerenderedDayView } from './prerendered-day-view';
import { WeekView } from './week-view';

type Props = {
  scope: CalendarScope;
  view: CalendarView;
  date: IsoDate;
  onMove: (date: IsoDate) => void;
  onOpenDay: (date: IsoDate) => void;
  onAddShift: (date: IsoDate) => void;
  onStroke: StrokeHandler | undefined;
};

export function CalendarCard({
  scope,
  view,
  date,
  onMove,
  onOpenDay,
  onAddShift,
  onStroke,
}: Props): ReactNode {
  const { t, format } = useWording();
  const largeText = useLargeText();
  const onHold = useStableHandler(onAddShift);
  const onPress = useStableHandler((day: IsoDate) => {
    if (onStroke) onStroke([day], true);
    else onOpenDay(day);
  });
  const actions = { onPress, onHold };

  const period = periodAround(date, view, scope.data.settings.weekStart);
  const totals = workTotals(scope.data, period, scope.employeeId);
  const lead =
    view === 'week'
      ? t('common.weekNumber', { number: weekNumber(period) })
      : t('common.shifts', { count: totals.shifts });

  return (
    <Card bare style={styles.fill}>
      <PeriodPager
        unit={view}
        date={date}
        onChange={onMove}
        summary={dotted(lead, format.hours(totals.minutes))}
      />
      <SwipeArea
        style={styles.fill}
        disabled={!!onStroke}
        onSwipe={(steps) => onMove(stepPeriod(date, view, steps))}
      >
        {!largeText && (
          <MonthView
            scope={scope}
            month={monthOf(date)}
            isShowing={view === 'month'}
            actions={actions}
            onStroke={onStroke}
          />
        )}
        {!largeText && view === 'week' && <WeekView scope={scope} week={period} actions={actions} />}
        {largeText && view !== 'day' && <DayList scope={scope} range={period} actions={actions} />}
        <PrerenderedDayView scope={scope} date={date} isVisible={view === 'day'} />
      </SwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
