import type { IsoDate } from '../dates/iso-date';
import type { ShiftTemplate } from '../templates/template-schema';
import type { Shift } from './shift-schema';

export const SHIFT_NOTE_LENGTH = 1000;

/** One employee's day. */
export type Slot = { employeeId: string; date: IsoDate };

export function shiftFromTemplate(id: string, template: ShiftTemplate, { employeeId, date }: Slot): Shift {
  const { start, end, breakMin, isRest } = template;
  return { id, employeeId, date, start, end, breakMin, isRest, templateId: template.id };
}

/** The same work in another slot, without what belonged to the original day or to the phone. */
export function copyOfShift(id: string, shift: Shift, { employeeId, date }: Slot): Shift {
  const { start, end, breakMin, isRest, templateId } = shift;
  return { id, employeeId, date, start, end, breakMin, isRest, ...(templateId && { templateId }) };
}

export function copyShiftWithNote(id: string, shift: Shift, slot: Slot): Shift {
  return { ...copyOfShift(id, shift, slot), ...(shift.note && { note: shift.note }) };
}
