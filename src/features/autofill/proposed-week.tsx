import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FirstFew } from '@/components/first-few';
import { BadgeView } from '@/components/grid/badge-stack';
import { dayBadges, spokenBadges } from '@/components/grid/day-badges';
import { useWording } from '@/components/use-wording';
import { Column } from '@/design-system/layout';
import { useLargeText } from '@/design-system/room';
import { Text } from '@/design-system/text';
import { space } from '@/design-system/tokens';
import { datesIn, type DateRange } from '@/models/dates/date-range';
import { weekdayOf } from '@/models/dates/iso-date';
import { activeEmployees } from '@/models/employees/employee';
import type { Employee } from '@/models/employees/employee-schema';
import { targetMinutes } from '@/models/figures/target';
import type { PlannerData } from '@/models/planner-data';
import { workTotals } from '@/models/shifts/shift-totals';

const INITIAL_ROW_COUNT = 12;

/** `data` has the proposal applied. */
type Props = { data: PlannerData; week: DateRange };

function EmployeeRow({ data, week, employee }: Props & { employee: Employee }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const isStacked = useLargeText();
  const { minutes } = workTotals(data, week, employee.id);
  const target = Math.round(targetMinutes(data, employee, week));
  const hoursText = t('autofill.hoursOf', {
    hours: format.number(minutes / 60),
    target: format.hours(target),
  });
  const days = datesIn(week).map((date) => ({ date, badges: dayBadges(wording, data, date, employee.id) }));
  const dayLabels = days.map(
    ({ date, badges }) => `${format.date(date, 'weekday')}: ${spokenBadges(wording, badges)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[employee.name, hoursText, ...dayLabels].join('. ')}
      style={!isStacked && styles.row}
    >
      <View style={!isStacked && styles.nameColumn}>
        <Text variant="cellName" numberOfLines={1}>
          {employee.name}
        </Text>
        <Text variant="cell" color={minutes > target ? 'warning' : 'tertiary'}>
          {format.number(minutes / 60)}/{format.hours(target)}
        </Text>
      </View>
      <View style={styles.cells}>
        {days.map(({ date, badges }) => (
          <View key={date} style={styles.cell}>
            {badges.map((badge, index) => (
              <BadgeView key={index} badge={badge} shape="icon" />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

export function ProposedWeek({ data, week }: Props): ReactNode {
  const { format } = useWording();
  const isStacked = useLargeText();
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.row}>
        {!isStacked && <View style={styles.nameColumn} />}
        <View style={styles.cells}>
          {datesIn(week).map((date) => (
            <Text
              key={date}
              variant="cell"
              color="tertiary"
              centered
              numberOfLines={1}
              style={styles.weekday}
            >
              {format.weekday(weekdayOf(date), 'weekdayShort').slice(0, 2)}
            </Text>
          ))}
        </View>
      </View>
      <FirstFew items={activeEmployees(data.employees, data.settings.teamMode)} limit={INITIAL_ROW_COUNT}>
        {(employees) =>
          employees.map((employee) => (
            <EmployeeRow key={employee.id} data={data} week={week} employee={employee} />
          ))
        }
      </FirstFew>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  nameColumn: { width: '27%' },
  cells: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.xxs },
  cell: { flex: 1, minHeight: 36 },
  weekday: { flex: 1 },
});
