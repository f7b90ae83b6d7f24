import type { ChangeSet } from '../changes/change-set';
import { wallMinute, wallMinuteAt } from '../dates/clock-time';
import { monthOf } from '../dates/date-range';
import { toIsoDate } from '../dates/iso-date';
import type { PlannerData } from '../planner-data';
import { byStart, plannedMonths, type ShiftsByMonth } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import type { Employee } from './employee-schema';

/** The employee's shifts that have not started, earliest first. */
export function futureShifts(shifts: ShiftsByMonth, employeeId: string, now: Date): Shift[] {
  const present = wallMinuteAt(now);
  const thisMonth = monthOf(toIsoDate(now));
  return plannedMonths(shifts)
    .filter((month) => month >= thisMonth)
    .flatMap((month) => shifts[month] ?? [])
    .filter((shift) => shift.employeeId === employeeId && wallMinute(shift.date, shift.start) > present)
    .sort(byStart);
}

/** They also leave their rotations, so that extending one does not plan them again. */
export function archiveEmployee({ rotations }: PlannerData, employee: Employee, remove: Shift[]): ChangeSet {
  return {
    add: [],
    remove,
    employees: [{ ...employee, archived: true }],
    rotations: rotations.flatMap((rotation) => {
      const followers = rotation.followers.filter(({ employeeId }) => employeeId !== employee.id);
      return followers.length < rotation.followers.length ? { ...rotation, followers } : [];
    }),
  };
}
