import { monthOf, type IsoMonth } from '../dates/date-range';
import type { Wording } from '../locale/wording';
import type { PlannerData } from '../planner-data';
import type { Shift } from '../shifts/shift-schema';
import { instantsOf } from '../shifts/shift-time';
import { shiftTitle } from '../shifts/shift-title';

export type CalendarEvent = { title: string; notes: string; start: Date; end: Date };

/**
 * Returns the ownership marker for an event's notes. An event without it is never updated or removed. It includes
 * `month` because months are reconciled independently: after a move, both months would match the same event.
 */
export const formatEventMarker = (month: IsoMonth, shiftId: string): string =>
  `Rotalark [${month}/${shiftId}]`;

/** The shift's note stays out, because a calendar may sync or be shared. */
export const eventOfShift = (data: PlannerData, wording: Wording, shift: Shift): CalendarEvent => ({
  title: shiftTitle(data, wording, shift),
  notes: formatEventMarker(monthOf(shift.date), shift.id),
  ...instantsOf(shift),
});
