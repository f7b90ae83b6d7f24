import { datesIn, type DateRange } from '../dates/date-range';
import { weekdayOf, type IsoDate } from '../dates/iso-date';
import type { PlannerData } from '../planner-data';
import { shiftsOn } from '../shifts/shift-months';
import type { ShiftTemplate } from '../templates/template-schema';
import { isWorked } from '../time-off/absence';

export type Shortfall = { date: IsoDate; template: ShiftTemplate; missing: number };

export const coverNeeded = (template: ShiftTemplate, date: IsoDate): number =>
  template.isRest ? 0 : (template.cover?.[weekdayOf(date) - 1] ?? 0);

export const hasCover = (templates: readonly ShiftTemplate[]): boolean =>
  templates.some(({ isRest, cover }) => !isRest && cover?.some((needed) => needed > 0));

/** How many people work the template that day. */
export function coverPlanned(
  { shifts, timeOff }: PlannerData,
  template: ShiftTemplate,
  date: IsoDate,
): number {
  const worked = shiftsOn(shifts, date).filter(
    (shift) => shift.templateId === template.id && isWorked(timeOff, shift),
  );
  return new Set(worked.map((shift) => shift.employeeId)).size;
}

export function shortfallsIn(data: PlannerData, range: DateRange): Shortfall[] {
  return datesIn(range).flatMap((date) =>
    data.templates.flatMap((template) => {
      const needed = coverNeeded(template, date);
      const missing = needed && needed - coverPlanned(data, template, date);
      return missing > 0 ? { date, template, missing } : [];
    }),
  );
}
