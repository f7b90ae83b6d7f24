import type { Slot } from '@/models/shifts/shift';
import type { Shift } from '@/models/shifts/shift-schema';
import { clockChangeDuring } from '@/models/shifts/shift-time';
import { readTypedTimes, toTypedTimes, type TypedTimes } from '@/models/shifts/typed-times';
import type { ShiftTemplate } from '@/models/templates/template-schema';

export type ShiftDraft = Slot &
  TypedTimes &
  Pick<Shift, 'id' | 'templateId' | 'clockChangeMin' | 'remind'> & {
    note: string;
    /** The template is only the editor's opening offer, so typing other times makes a custom shift. */
    isSuggested?: boolean;
  };

const OFFICE_HOURS = { start: '09:00', end: '17:00', breakMin: 0 };

/** Without a template the shift is custom, and keeps its times unless it was a rest shift. */
export function templateFields(
  template: ShiftTemplate | undefined,
  current?: ShiftDraft,
): Pick<ShiftDraft, 'templateId' | 'isSuggested'> & TypedTimes {
  const times = template || !current || current.isRest ? toTypedTimes(template ?? OFFICE_HOURS) : current;
  return { ...times, templateId: template?.id, isSuggested: false };
}

export function newDraft(id: string, slot: Slot, templates: readonly ShiftTemplate[]): ShiftDraft {
  return {
    id,
    ...slot,
    note: '',
    ...templateFields(templates.find(({ isRest }) => !isRest)),
    isSuggested: true,
  };
}

export const draftOf = (shift: Shift): ShiftDraft => ({
  ...shift,
  ...toTypedTimes(shift),
  note: shift.note ?? '',
});

export function editDraft(draft: ShiftDraft, changed: Partial<ShiftDraft>): ShiftDraft {
  const next = { ...draft, ...changed };
  const isRetimed = next.start !== draft.start || next.end !== draft.end;
  if (isRetimed && next.isSuggested) next.templateId = undefined;
  if ((isRetimed || next.date !== draft.date) && next.clockChangeMin)
    next.clockChangeMin = clockChangeDuring(next);
  return next;
}

/** Nothing while the break is not valid. */
export function shiftOf(draft: ShiftDraft): Shift | undefined {
  const { id, employeeId, date, templateId, clockChangeMin, remind } = draft;
  const times = readTypedTimes(draft);
  const note = draft.note.trim();
  if (!times.ok) return undefined;
  return {
    id,
    employeeId,
    date,
    ...times.value,
    ...(templateId && { templateId }),
    ...(note && { note }),
    ...(clockChangeMin ? { clockChangeMin } : {}),
    ...(remind !== undefined && { remind }),
  };
}
