import { perKey } from '../lists';
import { dayNumber, dayOfMonth, monthNumberOf, toIsoDate, twoDigits, yearOf, type IsoDate } from './iso-date';

/** `HH:mm` on the wall clock. */
export type ClockTime = string;

export const MINUTES_PER_DAY = 1440;

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export const minuteOfDay = perKey(
  (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
);

export function clockTimeAt(minutes: number): ClockTime {
  const minute = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

export const toClockTime = (local: Date): ClockTime =>
  clockTimeAt(local.getHours() * 60 + local.getMinutes());

export const hoursToMinutes = (hours: number): number => Math.round(hours * 60);

/** A position on one continuous wall-clock axis on which every day has 24 hours. */
export const wallMinute = (date: IsoDate, time: ClockTime): number =>
  dayNumber(date) * MINUTES_PER_DAY + minuteOfDay(time);

export const wallMinuteAt = (local: Date): number => wallMinute(toIsoDate(local), toClockTime(local));

/** The instant at which the device's clock shows this date and time. */
export function instantOf(date: IsoDate, time: ClockTime): Date {
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayOfMonth(date), 0, minuteOfDay(time));
}
