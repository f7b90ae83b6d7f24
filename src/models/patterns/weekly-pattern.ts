import type { ChangeSet, NewId } from '../changes/change-set';
import { weekRange } from '../dates/date-range';
import { WEEKDAYS, type Weekday } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { findById } from '../lists';
import type { PlannerData } from '../planner-data';
import type { ShiftTemplate } from '../templates/template-schema';
import { repeatCycle, type Stretch } from './cycle';
import type { WeeklyPattern } from './pattern-schema';

type Days = WeeklyPattern['days'];

export function planWeeklyPattern(
  data: PlannerData,
  days: Days,
  employeeIds: readonly string[],
  stretch: Stretch,
  newId: NewId,
): ChangeSet {
  const firstDay = weekRange(stretch.range.from, 1).from;
  return repeatCycle(
    data,
    days,
    employeeIds.map((employeeId) => ({ employeeId, firstDay })),
    stretch,
    newId,
  );
}

export function workDaysOf(templates: readonly ShiftTemplate[], days: Days): Weekday[] {
  return WEEKDAYS.filter((weekday) => findById(templates, days[weekday - 1])?.isRest === false);
}

/** Those whose usual working days differ from these, as they would be after adopting them. */
export function adoptingWorkDays(employees: readonly Employee[], workDays: Weekday[]): Employee[] {
  if (workDays.length === 0) return [];
  return employees
    .filter((employee) =>
      WEEKDAYS.some((weekday) => employee.workDays.includes(weekday) !== workDays.includes(weekday)),
    )
    .map((employee) => ({ ...employee, workDays }));
}
