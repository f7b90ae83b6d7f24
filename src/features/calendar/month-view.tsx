import { Activity, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayGrid, type StrokeHandler } from '@/components/grid/day-grid';
import { useWording } from '@/components/use-wording';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import {
  addMonths,
  datesIn,
  monthOf,
  monthRange,
  weekdaysFrom,
  weeksIn,
  type IsoMonth,
  type WeekStart,
} from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import type { CalendarScope, DayActions } from './calendar-scope';
import { dayCellModel } from './day-cell-model';
import { MonthCell } from './month-cell';

type PageProps = { scope: CalendarScope; actions: DayActions };
type Props = PageProps & { date: IsoDate; isShowing: boolean; onStroke: StrokeHandler | undefined };

const rowsOf = (month: IsoMonth, weekStart: WeekStart): IsoDate[][] =>
  weeksIn(monthRange(month), weekStart).map(datesIn);

function MonthPage({ scope, actions, month }: PageProps & { month: IsoMonth }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const holdLabel = wording.t('calendar.addShift');
  return rowsOf(month, scope.data.settings.weekStart).map((dates, row) => (
    <View key={row} style={[styles.week, scope.employeeId === undefined && styles.tallWeek]}>
      {dates.map((date) => (
        <MonthCell
          key={date}
          day={dayCellModel(wording, scope, date)}
          isOutside={monthOf(date) !== month}
          holdLabel={holdLabel}
          actions={actions}
        />
      ))}
    </View>
  ));
}

/** The months on either side are drawn unseen while the app is idle, so that paging only has to show them. */
export function MonthView({ scope, actions, date, isShowing, onStroke }: Props): ReactNode {
  const styles = useStyles();
  const { format } = useWording();
  const { weekStart } = scope.data.settings;
  const months = [-1, 0, 1].map((step) => monthOf(addMonths(date, step)));

  return (
    <View style={[styles.month, !isShowing && styles.hidden]}>
      <View aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} variant="cell" color="tertiary" centered grow>
            {format.weekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <DayGrid
        dates={rowsOf(monthOf(date), weekStart).flat()}
        onHold={actions.onHold}
        onStroke={onStroke}
        style={styles.grid}
      >
        {months.map((month) => (
          <Activity key={month} mode={month === monthOf(date) ? 'visible' : 'hidden'}>
            <MonthPage scope={scope} actions={actions} month={month} />
          </Activity>
        ))}
      </DayGrid>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  month: { flexGrow: 1, paddingHorizontal: 5, paddingBottom: space.sm },
  hidden: { display: 'none' },
  weekdays: { flexDirection: 'row', paddingVertical: 5 },
  grid: { flexGrow: 1 },
  week: { flexGrow: 1, flexBasis: 68, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  tallWeek: { flexBasis: 84 },
}));
