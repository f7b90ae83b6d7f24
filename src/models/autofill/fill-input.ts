import { shortfallsIn, type Shortfall } from '../cover/cover';
import { datesIn, dayRange, weekRange, weeksIn, type DateRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { activeEmployees } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import { groupBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { groupByMonth, shiftsIn } from '../shifts/shift-months';
import type { ShiftTemplate } from '../templates/template-schema';
import { timeOffIn } from '../time-off/absence';
import { reachOf } from '../working-time/measures';
import { widened, workDaysIn, type WorkDay } from '../working-time/work-days';
import type { Steps } from './solver/search-context';

/** Nights and weekend days this far back count towards fairness. */
export const FAIRNESS_HISTORY_DAYS = 28;

export type EmployeeInput = {
  employee: Employee;
  /** Holds only this employee's shifts and time off near the horizon, so that changing it is cheap. */
  data: PlannerData;
  workDays: WorkDay[];
};

export type FillInput = {
  /** The whole weeks that the requested range intersects. */
  horizon: DateRange;
  weeks: DateRange[];
  dates: IsoDate[];
  shortfalls: Shortfall[];
  /** The templates with a shortfall. The one at `index` is the solver's shift type `index + 1`. */
  templates: ShiftTemplate[];
  employees: EmployeeInput[];
};

export function* collectFillInput(data: PlannerData, range: DateRange): Steps<FillInput> {
  const { weekStart, workLimits, teamMode } = data.settings;
  const horizon = { from: weekRange(range.from, weekStart).from, to: weekRange(range.to, weekStart).to };
  // A shift can cause a breach `reachOf` days away, which depends on shifts as many days beyond that.
  const relevantRange = widened(horizon, Math.max(FAIRNESS_HISTORY_DAYS, 2 * reachOf(workLimits)));
  const shiftsByEmployee = groupBy(shiftsIn(data.shifts, relevantRange), (shift) => shift.employeeId);

  const employees: EmployeeInput[] = [];
  for (const employee of activeEmployees(data.employees, teamMode)) {
    yield;
    const employeeData = {
      ...data,
      shifts: groupByMonth(shiftsByEmployee.get(employee.id) ?? []),
      timeOff: timeOffIn(data.timeOff, employee.id, relevantRange),
    };
    employees.push({
      employee,
      data: employeeData,
      workDays: workDaysIn(employeeData, employee.id, relevantRange),
    });
  }

  const shortfalls: Shortfall[] = [];
  for (const date of datesIn(range)) {
    yield;
    shortfalls.push(...shortfallsIn(data, dayRange(date)));
  }
  const templates = [...new Set(shortfalls.map(({ template }) => template))];
  return {
    horizon,
    weeks: weeksIn(horizon, weekStart),
    dates: datesIn(horizon),
    shortfalls,
    templates,
    employees,
  };
}
