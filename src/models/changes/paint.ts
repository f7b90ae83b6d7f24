import { shiftFromTemplate, type Slot } from '../shifts/shift';
import { shiftsInSlot, type ShiftsByMonth } from '../shifts/shift-months';
import type { ShiftTemplate } from '../templates/template-schema';
import type { ChangeSet, NewId } from './change-set';
import { fillSlots } from './fill-slots';

export const ERASER = 'eraser';
export type Brush = ShiftTemplate | typeof ERASER;

/** A stroke replaces whatever its days held. */
export function paintSlots(
  shifts: ShiftsByMonth,
  slots: readonly Slot[],
  brush: Brush,
  newId: NewId,
): ChangeSet {
  if (brush === ERASER) return { add: [], remove: slots.flatMap((slot) => shiftsInSlot(shifts, slot)) };
  return fillSlots(
    shifts,
    slots.map((slot) => [shiftFromTemplate(newId(), brush, slot)]),
    'overwrite',
  );
}
