import { intersection, weekRange, type DateRange } from '../dates/date-range';
import { visibleEmployees } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import type { EmployeeFigures } from './period-figures';
import { firstShiftDate, lastShiftDate } from './planned-span';
import { targetMinutes } from './target';

/** In minutes. A day's share of the week can leave a fraction in the target and the deviation. */
export type TimeAccount = {
  employee: Employee;
  /** The part of the period that has a target. */
  counted: DateRange | undefined;
  worked: number;
  target: number;
  deviation: number;
};

/** From the week of the first shift to the team's last planned week, or the employee's own once archived. */
function countedWeeks(
  { shifts, employees, settings }: PlannerData,
  employee: Employee,
): DateRange | undefined {
  const team = employee.archived ? [employee] : visibleEmployees(employees, settings.teamMode);
  const first = firstShiftDate(shifts, employee.id);
  const last = lastShiftDate(
    shifts,
    team.map(({ id }) => id),
  );
  if (!first || !last) return undefined;
  return { from: weekRange(first, settings.weekStart).from, to: weekRange(last, settings.weekStart).to };
}

export function timeAccount(
  data: PlannerData,
  range: DateRange,
  { employee, minutes: worked }: Pick<EmployeeFigures, 'employee' | 'minutes'>,
): TimeAccount {
  const weeks = countedWeeks(data, employee);
  const counted = weeks && intersection(weeks, range);
  const target = counted ? targetMinutes(data, employee, counted) : 0;
  return { employee, counted, worked, target, deviation: worked - target };
}
