import { hoursToMinutes } from '../dates/clock-time';
import { datesIn, intersection, weekRange, type DateRange } from '../dates/date-range';
import { weekdayOf } from '../dates/iso-date';
import { visibleEmployees } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import { isHoliday } from '../holidays/holiday';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import { workedMinutes } from '../shifts/shift-time';
import { isDisplaced } from '../time-off/absence';
import { countedLeaveDays } from '../time-off/leave-days';
import type { EmployeeFigures } from './period-figures';
import { firstShiftDate, lastShiftDate } from './planned-span';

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

function targetIn(data: PlannerData, employee: Employee, range: DateRange): number {
  let dayShares = datesIn(range).filter(
    (date) => employee.workDays.includes(weekdayOf(date)) && !isHoliday(data.holidays, date),
  ).length;
  let displacedMinutes = 0;
  for (const { date, amount } of countedLeaveDays(data, employee, range)) {
    const displaced = shiftsInSlot(data.shifts, { employeeId: employee.id, date }).filter((shift) =>
      isDisplaced(data.timeOff, shift),
    );
    if (displaced.length > 0) displacedMinutes += sumBy(displaced, workedMinutes);
    else dayShares -= amount;
  }
  return (hoursToMinutes(employee.weeklyHours) * dayShares) / employee.workDays.length - displacedMinutes;
}

export function timeAccount(
  data: PlannerData,
  range: DateRange,
  { employee, minutes: worked }: Pick<EmployeeFigures, 'employee' | 'minutes'>,
): TimeAccount {
  const weeks = countedWeeks(data, employee);
  const counted = weeks && intersection(weeks, range);
  const target = counted ? targetIn(data, employee, counted) : 0;
  return { employee, counted, worked, target, deviation: worked - target };
}
