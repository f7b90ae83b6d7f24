import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayGrid, type StrokeHandler } from '@/components/grid/day-grid';
import { WeekdayNames } from '@/components/grid/day-number';
import { PrerenderedPages } from '@/components/grid/prerendered-pages';
import { useWording } from '@/components/use-wording';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import {
  addMonths,
  datesIn,
  monthOf,
  monthRange,
  weeksIn,
  type IsoMonth,
  type WeekStart,
} from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import type { CalendarScope, DayActions } from './calendar-scope';
import { dayCellModel } from './day-cell-model';
import { MonthCell, MOST_LINES } from './month-cell';

type PageProps = { scope: CalendarScope; actions: DayActions };
type Props = PageProps & { month: IsoMonth; isShowing: boolean; onStroke: StrokeHandler | undefined };

const NUMBER_HEIGHT = 26;
const LINE_HEIGHT = 14;

const rowsOf = (month: IsoMonth, weekStart: WeekStart): IsoDate[][] =>
  weeksIn(monthRange(month), weekStart).map(datesIn);

function MonthPage({ scope, actions, month }: PageProps & { month: IsoMonth }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const holdLabel = wording.t('calendar.addShift');
  const rows = rowsOf(month, scope.data.settings.weekStart).map((dates) =>
    dates.map((date) => dayCellModel(wording, scope, date)),
  );
  // The fullest day sets the height of every row, since the gestures count on equal ones.
  const lines = Math.min(MOST_LINES, Math.max(3, ...rows.flat().map(({ badges }) => badges.length)));
  return rows.map((days, row) => (
    <View key={row} style={[styles.week, { flexBasis: NUMBER_HEIGHT + lines * LINE_HEIGHT }]}>
      {days.map((day) => (
        <MonthCell
          key={day.date}
          day={day}
          isOutside={monthOf(day.date) !== month}
          holdLabel={holdLabel}
          actions={actions}
        />
      ))}
    </View>
  ));
}

export function MonthView({ scope, actions, month, isShowing, onStroke }: Props): ReactNode {
  const styles = useStyles();
  const firstDay = monthRange(month).from;
  // While another view is showing, an edit updates the hidden month at low priority.
  const deferredScope = useDeferredValue(scope);
  const pageScope = isShowing ? scope : deferredScope;
  const { weekStart } = scope.data.settings;

  return (
    <View style={[styles.month, !isShowing && styles.hidden]}>
      <WeekdayNames weekStart={weekStart} />
      <DayGrid
        dates={rowsOf(month, weekStart).flat()}
        onHold={actions.onHold}
        onStroke={onStroke}
        style={styles.grid}
      >
        <PrerenderedPages
          previousKey={monthOf(addMonths(firstDay, -1))}
          currentKey={month}
          nextKey={monthOf(addMonths(firstDay, 1))}
          renderPage={(pageMonth) => <MonthPage scope={pageScope} actions={actions} month={pageMonth} />}
          pageStyle={styles.grid}
        />
      </DayGrid>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  month: { flexGrow: 1, paddingHorizontal: 5, paddingBottom: space.sm },
  hidden: { display: 'none' },
  grid: { flexGrow: 1 },
  week: { flexGrow: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
}));
