import type { Wording } from '../locale/wording';
import type { PlannerData } from '../planner-data';
import type { Shift } from '../shifts/shift-schema';
import { instantsOf } from '../shifts/shift-time';
import { shiftTitle } from '../shifts/shift-title';

export type CalendarEvent = { title: string; notes: string; start: Date; end: Date };

/** Stands in an event's notes. An event without it is never changed or removed. */
export const eventMark = (shiftId: string): string => `Rotalark [${shiftId}]`;

/** The shift's note stays out, because a calendar may sync or be shared. */
export const eventOfShift = (data: PlannerData, wording: Wording, shift: Shift): CalendarEvent => ({
  title: shiftTitle(data, wording, shift),
  notes: eventMark(shift.id),
  ...instantsOf(shift),
});
