import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayHeading } from '@/components/grid/day-number';
import { SwipeArea } from '@/components/grid/swipe-area';
import type { Painting } from '@/components/paint/use-painting';
import { PeriodPager } from '@/components/period/period-pager';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { size, space } from '@/design-system/tokens';
import { useStableHandler } from '@/design-system/use-stable-handler';
import { datesIn, weekNumber, type DateRange } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { stepPeriod } from '@/models/dates/period';
import { dotted } from '@/models/locale/formatters';
import type { PlannerData } from '@/models/planner-data';
import type { Slot } from '@/models/shifts/shift';
import { shiftsIn, shiftsInSlot } from '@/models/shifts/shift-months';
import { workTotals } from '@/models/shifts/shift-totals';
import { useAppDispatch } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';
import { CoverRow } from './cover-row';
import { GridLine } from './grid-line';
import { SlotSheet } from './slot-sheet';
import { ROW_HEIGHT, TeamRow } from './team-row';

type Props = {
  data: PlannerData;
  week: DateRange;
  onMove: (date: IsoDate) => void;
  strokeFor: Painting['strokeFor'] | undefined;
};

export function TeamGrid({ data, week, onMove, strokeFor }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const deferredData = useDeferredValue(data);
  const [picking, setPicking] = useState<Slot>();
  const onPress = useStableHandler((slot: Slot) =>
    strokeFor ? strokeFor(slot.employeeId)([slot.date], true) : setPicking(slot),
  );
  const onHold = useStableHandler((slot: Slot) => {
    const [shift] = shiftsInSlot(data.shifts, slot);
    dispatch(shiftEditorOpened(shift ? { shift } : slot));
  });

  // Archived people stay in the weeks that they worked.
  const planned = new Set(shiftsIn(data.shifts, week).map(({ employeeId }) => employeeId));
  const employees = data.employees.filter(({ id, archived }) => !archived || planned.has(id));
  const isLonely = employees.length < 2;
  const summary = dotted(
    t('common.weekNumber', { number: weekNumber(week) }),
    format.hours(workTotals(data, week).minutes),
  );

  return (
    <Card bare style={styles.card}>
      <PeriodPager unit="week" date={week.from} onChange={onMove} summary={summary} />
      <SwipeArea
        style={styles.grid}
        disabled={!!strokeFor}
        onSwipe={(steps) => onMove(stepPeriod(week.from, 'week', steps))}
      >
        <GridLine>
          {datesIn(week).map((date, column) => (
            <View key={column} style={styles.heading}>
              <DayHeading date={date} />
            </View>
          ))}
        </GridLine>
        <View style={[styles.rows, { height: employees.length * ROW_HEIGHT }]}>
          <FlashList
            data={employees}
            keyExtractor={({ id }) => id}
            drawDistance={2 * ROW_HEIGHT}
            renderItem={({ item }) => (
              <TeamRow
                data={data}
                employee={item}
                firstDay={week.from}
                onPress={onPress}
                onHold={onHold}
                onStroke={strokeFor?.(item.id)}
              />
            )}
          />
        </View>
        <CoverRow data={deferredData} week={week} />
      </SwipeArea>
      {isLonely && (
        <Button
          glyph={UserPlus}
          label={t('team.addPeople')}
          kind="link"
          compact
          onPress={() => router.push('/employees')}
        />
      )}
      {picking && <SlotSheet slot={picking} onClose={() => setPicking(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingBottom: space.xs },
  grid: { flexShrink: 1, paddingHorizontal: 5 },
  heading: { flex: 1 },
  rows: { flexShrink: 1, minHeight: size.target },
});
