import { datesIn, weekRange, type DateRange } from '../dates/date-range';
import { weekdayOf, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { findById } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { isWorked } from '../time-off/absence';
import type { Availability } from './availability-schema';

export const TEMPLATE_LIMIT_BOUNDS = { min: 0, max: 6 };

const ALWAYS_AVAILABLE: Availability = {
  templateLimits: {},
  unavailableWeekdays: [],
  unavailableDates: [],
  wishes: [],
};

export const getAvailability = (employee: Employee | undefined): Availability =>
  employee?.availability ?? ALWAYS_AVAILABLE;

export const canWorkOn = ({ unavailableWeekdays, unavailableDates }: Availability, date: IsoDate): boolean =>
  !unavailableWeekdays.includes(weekdayOf(date)) && !unavailableDates.includes(date);

/** An undefined `limit` removes the limit. */
export function setTemplateLimit(
  availability: Availability,
  templateId: string,
  limit: number | undefined,
): Availability {
  const { [templateId]: _, ...others } = availability.templateLimits;
  return {
    ...availability,
    templateLimits: limit === undefined ? others : { ...others, [templateId]: limit },
  };
}

export function getTemplateShifts(
  data: PlannerData,
  employeeId: string,
  templateId: string,
  week: DateRange,
): Shift[] {
  return datesIn(week)
    .flatMap((date) => shiftsInSlot(data.shifts, { employeeId, date }))
    .filter((shift) => shift.templateId === templateId && isWorked(data.timeOff, shift));
}

export type AvailabilityConflict = 'unavailableDay' | 'excludedTemplate' | 'templateLimit';

/** Checks `shift`, together with the shifts in `data`, against its employee's availability. */
export function findAvailabilityConflict(data: PlannerData, shift: Shift): AvailabilityConflict | undefined {
  const { id, employeeId, date, templateId = '' } = shift;
  const availability = getAvailability(findById(data.employees, employeeId));
  if (shift.isRest) return undefined;
  if (!canWorkOn(availability, date)) return 'unavailableDay';
  const limit = availability.templateLimits[templateId];
  if (limit === undefined) return undefined;
  if (limit === 0) return 'excludedTemplate';
  const worked = getTemplateShifts(data, employeeId, templateId, weekRange(date, data.settings.weekStart));
  return worked.filter((other) => other.id !== id).length >= limit ? 'templateLimit' : undefined;
}
