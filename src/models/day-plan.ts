import { addDays, type IsoDate } from './dates/iso-date';
import { findById, groupBy } from './lists';
import { PALETTE } from './palette';
import type { PlannerData } from './planner-data';
import { shiftsInSlot, shiftsOn } from './shifts/shift-months';
import type { Shift } from './shifts/shift-schema';
import { endsNextDay } from './shifts/shift-time';
import { iconOf, type TemplateIcon } from './templates/template';
import type { ShiftTemplate } from './templates/template-schema';
import { isDisplaced, timeOffOn } from './time-off/absence';
import type { TimeOff } from './time-off/time-off-schema';

/** How a shift is drawn. A custom shift has no name. */
export type ShiftLook = { name?: string; colorHex: string; icon: TemplateIcon; isRest: boolean };

export type PlannedShift = { shift: Shift; look: ShiftLook; displaced: boolean };

export const CUSTOM_LOOK: ShiftLook = { colorHex: PALETTE.grey, icon: 'clock', isRest: false };

export const lookOfTemplate = (template: ShiftTemplate): ShiftLook => ({
  ...template,
  icon: iconOf(template),
});

export function lookOfShift(templates: readonly ShiftTemplate[], { templateId, isRest }: Shift): ShiftLook {
  const template = findById(templates, templateId);
  if (template) return { name: template.name, colorHex: template.colorHex, icon: iconOf(template), isRest };
  return isRest ? { ...CUSTOM_LOOK, icon: 'bed', isRest } : CUSTOM_LOOK;
}

/** The shifts that start on the date, for one employee or for everyone. */
export function plannedShiftsOn(data: PlannerData, date: IsoDate, employeeId?: string): PlannedShift[] {
  const shifts =
    employeeId === undefined ? shiftsOn(data.shifts, date) : shiftsInSlot(data.shifts, { employeeId, date });
  return shifts.map((shift) => ({
    shift,
    look: lookOfShift(data.templates, shift),
    displaced: isDisplaced(data.timeOff, shift),
  }));
}

export const counts = ({ shift, displaced }: PlannedShift): boolean => !shift.isRest && !displaced;

/** The worked shifts of the day before that run on into this one. */
export function tailsOn(data: PlannerData, date: IsoDate, employeeId?: string): PlannedShift[] {
  return plannedShiftsOn(data, addDays(date, -1), employeeId).filter(
    (planned) => counts(planned) && endsNextDay(planned.shift) && planned.shift.end !== '00:00',
  );
}

export function plannedTimeOffOn(data: PlannerData, date: IsoDate, employeeId?: string): TimeOff[] {
  return timeOffOn(data.timeOff, date).filter(
    (request) => employeeId === undefined || request.employeeId === employeeId,
  );
}

export type ShiftTally = PlannedShift & { count: number };

/** The worked shifts by template, each shown by its earliest. Custom shifts share one count. */
export function tallyByTemplate(planned: readonly PlannedShift[]): ShiftTally[] {
  const groups = groupBy(planned.filter(counts), ({ shift }) => shift.templateId);
  return [...groups.values()].flatMap((group) => (group[0] ? { ...group[0], count: group.length } : []));
}
