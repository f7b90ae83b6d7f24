import { lookOfShift } from '../day-plan';
import { findById } from '../lists';
import { dotted } from '../locale/formatters';
import { shiftName, type Wording } from '../locale/wording';
import type { PlannerData } from '../planner-data';
import type { Shift } from './shift-schema';

/** Names a shift elsewhere on the user's phone: "Night", or "Dana · Night" when it is someone else's. */
export function shiftTitle(data: PlannerData, wording: Wording, shift: Shift): string {
  const employee = findById(data.employees, shift.employeeId);
  return dotted(!employee?.isSelf && employee?.name, shiftName(wording, lookOfShift(data.templates, shift)));
}
