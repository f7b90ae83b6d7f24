import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DayGrid, type StrokeHandler } from '@/components/grid/day-grid';
import { PrerenderedPages } from '@/components/grid/prerendered-pages';
import { useWording } from '@/components/use-wording';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { radius, space } from '@/design-system/tokens';
import { hoursToMinutes } from '@/models/dates/clock-time';
import { datesIn, weekRange } from '@/models/dates/date-range';
import { addDays, type IsoDate } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import type { PlannerData } from '@/models/planner-data';
import { workTotals } from '@/models/shifts/shift-totals';
import { GridLine } from './grid-line';
import { TeamCell, type SlotActions } from './team-cell';
import { teamCellModels } from './team-cell-model';

export const ROW_HEIGHT = 56;

type WeekProps = SlotActions & { data: PlannerData; employee: Employee; firstDay: IsoDate };

function WeekCells({ data, employee, firstDay, ...actions }: WeekProps): ReactNode {
  const wording = useWording();
  return teamCellModels(wording, data, employee, weekRange(firstDay, data.settings.weekStart)).map(
    (cell, column) => <TeamCell key={column} cell={cell} holdLabel={wording.t('common.edit')} {...actions} />,
  );
}

export function TeamRow({
  data,
  employee,
  firstDay,
  onPress,
  onHold,
  onStroke,
}: WeekProps & { onStroke: StrokeHandler | undefined }): ReactNode {
  const { t, format } = useWording();
  const week = weekRange(firstDay, data.settings.weekStart);
  const { minutes } = workTotals(data, week, employee.id);
  const contract = hoursToMinutes(employee.weeklyHours);

  const name = (
    <Tappable
      aria-label={t('team.hoursOf', {
        name: employee.name,
        worked: format.hours(minutes),
        contract: format.hours(contract),
      })}
      onPress={() => router.push({ pathname: '/employees/[id]', params: { id: employee.id } })}
      style={styles.person}
    >
      <Text variant="cellName" numberOfLines={employee.name.includes(' ') ? 2 : 1}>
        {employee.name}
      </Text>
      <Text variant="cell" color={minutes > contract ? 'warning' : 'tertiary'} numberOfLines={1}>
        {format.number(minutes / 60)}/{format.number(employee.weeklyHours)}
      </Text>
    </Tappable>
  );

  return (
    <GridLine lead={name} height={ROW_HEIGHT}>
      <DayGrid
        dates={datesIn(week)}
        onHold={(date) => onHold({ employeeId: employee.id, date })}
        onStroke={onStroke}
        style={styles.cells}
      >
        <PrerenderedPages
          previousKey={addDays(firstDay, -7)}
          currentKey={firstDay}
          nextKey={addDays(firstDay, 7)}
          renderPage={(pageFirstDay) => (
            <WeekCells
              data={data}
              employee={employee}
              firstDay={pageFirstDay}
              onPress={onPress}
              onHold={onHold}
            />
          )}
          pageStyle={styles.cells}
        />
      </DayGrid>
    </GridLine>
  );
}

const styles = StyleSheet.create({
  person: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: 6,
    paddingRight: space.xxs,
    borderRadius: radius.sm,
  },
  cells: { flex: 1, flexDirection: 'row' },
});
