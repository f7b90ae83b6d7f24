import type { ChangeSet } from '../changes/change-set';
import { wallMinute, wallMinuteAt } from '../dates/clock-time';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import type { Settings } from '../settings/settings-schema';
import { allShifts, withShiftChanges, type ShiftsByMonth } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { hasSameTimes } from '../shifts/shift-time';
import type { ShiftTemplate } from './template-schema';

export const shiftsOfTemplate = (shifts: ShiftsByMonth, templateId: string): Shift[] =>
  allShifts(shifts).filter((shift) => shift.templateId === templateId);

/** Gives the new times to shifts that have not started and still have the old ones. */
export function retimeFutureShifts(
  shifts: ShiftsByMonth,
  before: ShiftTemplate,
  after: ShiftTemplate,
  now: Date,
): ChangeSet {
  const { start, end, breakMin, isRest } = after;
  const present = wallMinuteAt(now);
  const remove = hasSameTimes(before, after)
    ? []
    : shiftsOfTemplate(shifts, before.id).filter(
        (shift) => wallMinute(shift.date, shift.start) > present && hasSameTimes(shift, before),
      );
  const add = remove.map(({ clockChangeMin: _, ...shift }) => ({ ...shift, start, end, breakMin, isRest }));
  return { add, remove, templates: [after] };
}

function withoutAvailabilityFor(templateId: string, employee: Employee): Employee {
  if (!employee.availability) return employee;
  const { [templateId]: _, ...templateLimits } = employee.availability.templateLimits;
  const wishes = employee.availability.wishes.filter((wish) => wish.templateId !== templateId);
  return { ...employee, availability: { ...employee.availability, templateLimits, wishes } };
}

function withoutCodesFor(templateId: string, settings: Settings): Settings {
  if (!settings.rosterCodes) return settings;
  const codes = Object.entries(settings.rosterCodes).filter(
    ([, meaning]) => meaning.kind !== 'template' || meaning.templateId !== templateId,
  );
  return { ...settings, rosterCodes: Object.fromEntries(codes) };
}

export type TemplateDeletion = { templateId: string; keepShifts: boolean };

/** Leaves no reference behind. Kept shifts become custom ones. */
export function deleteTemplate(data: PlannerData, { templateId, keepShifts }: TemplateDeletion): PlannerData {
  const used = shiftsOfTemplate(data.shifts, templateId);
  const kept = keepShifts ? used.map(({ templateId: _, ...shift }) => shift) : [];
  const cleared = <Cycle extends { days: (string | null)[] }>(cycle: Cycle): Cycle => ({
    ...cycle,
    days: cycle.days.map((day) => (day === templateId ? null : day)),
  });
  return {
    ...data,
    settings: withoutCodesFor(templateId, data.settings),
    employees: data.employees.map((employee) => withoutAvailabilityFor(templateId, employee)),
    templates: data.templates.filter((template) => template.id !== templateId),
    shifts: withShiftChanges(data.shifts, kept, used),
    patterns: data.patterns.map(cleared),
    rotations: data.rotations.map(cleared),
  };
}
