import { hoursToMinutes } from '../dates/clock-time';
import { datesIn, monthOf, weekRange, type DateRange } from '../dates/date-range';
import { weekdayOf, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { isHoliday } from '../holidays/holiday';
import { groupBy, sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsOn } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { workedMinutes } from '../shifts/shift-time';
import { isWorked, timeOffOn } from '../time-off/absence';
import { firstShiftDate, lastShiftDate } from './planned-span';

/** One employee's day. Every other figure is a sum of these. */
export type DayFigures = {
  date: IsoDate;
  worked: Shift[];
  minutes: number;
  overtimeMinutes: number;
  isRestDay: boolean;
};

type TeamDay = {
  date: IsoDate;
  startsWeek: boolean;
  holiday: boolean;
  shiftsByEmployee: Map<string, Shift[]>;
  absentIds: string[];
};

function teamDay({ settings, holidays, shifts, timeOff }: PlannerData, date: IsoDate): TeamDay {
  return {
    date,
    startsWeek: weekdayOf(date) === settings.weekStart,
    holiday: isHoliday(holidays, date),
    shiftsByEmployee: groupBy(shiftsOn(shifts, date), (shift) => shift.employeeId),
    absentIds: timeOffOn(timeOff, date)
      .filter(({ status, type }) => status === 'approved' && type !== 'permit')
      .map(({ employeeId }) => employeeId),
  };
}

function overtimeOf(employee: Employee, dayMinutes: number, weekMinutesSoFar: number): number {
  const excess =
    employee.overtimeBasis === 'week'
      ? Math.min(dayMinutes, weekMinutesSoFar - hoursToMinutes(employee.weeklyHours))
      : dayMinutes - hoursToMinutes(employee.contractedHoursDay);
  return Math.max(0, excess);
}

/** Holidays apply to an archived person only from the month of their first shift to that of their last. */
function belongsToTeam(
  { shifts, settings }: PlannerData,
  { id, archived }: Employee,
  date: IsoDate,
): boolean {
  if (!archived || !settings.teamMode) return true;
  const [first, last] = [firstShiftDate(shifts, id), lastShiftDate(shifts, [id])];
  return !!first && !!last && monthOf(first) <= monthOf(date) && monthOf(date) <= monthOf(last);
}

/** Reads the range once, and then gives any employee's figures for each of its days. */
export function dayFiguresIn(data: PlannerData, range: DateRange): (employee: Employee) => DayFigures[] {
  // Weekly overtime depends on the days of the first week that lie before the range.
  const { from } = weekRange(range.from, data.settings.weekStart);
  const teamDays = datesIn({ from, to: range.to }).map((date) => teamDay(data, date));

  return (employee) => {
    const days: DayFigures[] = [];
    let weekMinutes = 0;
    for (const { date, startsWeek, holiday, shiftsByEmployee, absentIds } of teamDays) {
      const shifts = shiftsByEmployee.get(employee.id) ?? [];
      const isAbsent = absentIds.includes(employee.id);
      const worked = shifts.filter((shift) => (isAbsent ? isWorked(data.timeOff, shift) : !shift.isRest));
      const minutes = sumBy(worked, workedMinutes);
      weekMinutes = (startsWeek ? 0 : weekMinutes) + minutes;
      if (date < range.from) continue;
      const isOff = isAbsent || (holiday && belongsToTeam(data, employee, date));
      days.push({
        date,
        worked,
        minutes,
        overtimeMinutes: overtimeOf(employee, minutes, weekMinutes),
        isRestDay: worked.length === 0 && (shifts.length > 0 || isOff),
      });
    }
    return days;
  };
}
