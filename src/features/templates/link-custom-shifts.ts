import type { ChangeSet } from '@/models/changes/change-set';
import { allShifts, type ShiftsByMonth } from '@/models/shifts/shift-months';
import type { ShiftTemplate } from '@/models/templates/template-schema';

/**
 * Saves `template` and assigns it to the custom work shifts with its start and end, so that they count towards its
 * cover. Each shift keeps its `breakMin`, so no hours change.
 */
export function linkCustomShifts(shifts: ShiftsByMonth, template: ShiftTemplate): ChangeSet {
  const matches = template.isRest
    ? []
    : allShifts(shifts).filter(
        ({ templateId, isRest, start, end }) =>
          !templateId && !isRest && start === template.start && end === template.end,
      );
  return {
    add: matches.map((shift) => ({ ...shift, templateId: template.id })),
    remove: matches,
    templates: [template],
  };
}
