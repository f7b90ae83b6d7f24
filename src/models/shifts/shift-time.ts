import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { instantOf, minuteOfDay, MINUTES_PER_DAY, wallMinute, type ClockTime } from '../dates/clock-time';
import { addDays, type IsoDate } from '../dates/iso-date';

export type Times = { start: ClockTime; end: ClockTime };
export type DatedTimes = Times & { date: IsoDate };
export type WorkTimes = Times & { breakMin: number; isRest?: boolean; clockChangeMin?: number };

/** Wall minutes. The end is not included, so one shift may start as another ends. */
export type Interval = { from: number; to: number };

export const BREAK_BOUNDS = { min: 0, max: MINUTES_PER_DAY - 1 };

export const endsNextDay = ({ start, end }: Times): boolean => end <= start;

/** From start to end on the wall clock, break included. Equal times mean 24 hours. */
export function spanMinutes(times: Times): number {
  return minuteOfDay(times.end) - minuteOfDay(times.start) + (endsNextDay(times) ? MINUTES_PER_DAY : 0);
}

export function workedMinutes(shift: WorkTimes): number {
  return shift.isRest ? 0 : Math.max(0, spanMinutes(shift) - shift.breakMin + (shift.clockChangeMin ?? 0));
}

export const breakFits = (shift: WorkTimes): boolean =>
  shift.isRest === true || shift.breakMin < spanMinutes(shift);

export function hasSameTimes(first: WorkTimes, second: WorkTimes): boolean {
  if (first.isRest || second.isRest) return first.isRest === second.isRest;
  return first.start === second.start && first.end === second.end && first.breakMin === second.breakMin;
}

export function intervalOf(shift: DatedTimes): Interval {
  const from = wallMinute(shift.date, shift.start);
  return { from, to: from + spanMinutes(shift) };
}

const getEndDate = (shift: DatedTimes): IsoDate => (endsNextDay(shift) ? addDays(shift.date, 1) : shift.date);

/** When it really starts and ends in the device's time zone. */
export function instantsOf(shift: DatedTimes): { start: Date; end: Date } {
  return { start: instantOf(shift.date, shift.start), end: instantOf(getEndDate(shift), shift.end) };
}

/** How much longer the shift really lasts than the wall clock says: 60 on the night that clocks go back. */
export function clockChangeDuring(shift: DatedTimes): number {
  const { start, end } = instantsOf(shift);
  return differenceInMinutes(end, start) - spanMinutes(shift);
}
