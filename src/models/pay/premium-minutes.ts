import { minuteOfDay, MINUTES_PER_DAY } from '../dates/clock-time';
import { addDays, weekdayOf, type IsoDate, type Weekday } from '../dates/iso-date';
import type { Shift } from '../shifts/shift-schema';
import { spanMinutes, workedMinutes, type Interval, type Times } from '../shifts/shift-time';
import { percentOf, type Premium } from './pay-terms';
import type { PayTerms } from './pay-terms-schema';

// Intervals here count minutes from the midnight that begins the shift's date.
const CLOCK_CHANGE_MINUTE = minuteOfDay('02:00');
const NIGHT_WORK_MINUTES = 180;
const WEEKEND_PREMIUMS: Partial<Record<Weekday, Premium>> = { 6: 'saturday', 7: 'sunday' };

function onTheClock(times: Times): Interval {
  const from = minuteOfDay(times.start);
  return { from, to: from + spanMinutes(times) };
}

const sharedMinutes = (part: Interval, from: number, length: number): number =>
  Math.max(0, Math.min(part.to, from + length) - Math.max(part.from, from));

function nightMinutes(part: Interval, { nightFrom, nightTo }: PayTerms): number {
  const from = minuteOfDay(nightFrom);
  const length = spanMinutes({ start: nightFrom, end: nightTo });
  return (
    sharedMinutes(part, from - MINUTES_PER_DAY, length) +
    sharedMinutes(part, from, length) +
    sharedMinutes(part, from + MINUTES_PER_DAY, length)
  );
}

export const isNightWork = (shift: Times, terms: PayTerms): boolean =>
  nightMinutes(onTheClock(shift), terms) >= NIGHT_WORK_MINUTES;

/** The higher of holiday and weekend. A tie counts as a holiday. */
function dayPremium(date: IsoDate, terms: PayTerms, holidays: ReadonlySet<IsoDate>): Premium | undefined {
  const weekend = WEEKEND_PREMIUMS[weekdayOf(date)];
  if (!holidays.has(date)) return weekend;
  return weekend && percentOf(terms, weekend) > terms.holidayPct ? weekend : 'holiday';
}

/**
 * The part of the shift that a clock change repeats or skips. It is placed as near to 02:00 as fits, because
 * asking the device would make pay depend on its time zone.
 */
function changedPart({ from, to }: Interval, length: number): Interval {
  const usual = CLOCK_CHANGE_MINUTE + (to > MINUTES_PER_DAY ? MINUTES_PER_DAY : 0);
  const start = Math.max(from, Math.min(usual, to - length));
  return { from: start, to: start + length };
}

/** The shift's worked minutes under each premium that follows the clock, with its break spread evenly. */
export function premiumMinutes(
  shift: Shift,
  terms: PayTerms,
  holidays: ReadonlySet<IsoDate>,
): Map<Premium, number> {
  const minutes = new Map<Premium, number>();
  const worked = workedMinutes(shift);
  if (worked === 0) return minutes;

  function count(part: Interval, weight: number): void {
    const add = (premium: Premium | undefined, length: number): void => {
      if (premium && length > 0) minutes.set(premium, (minutes.get(premium) ?? 0) + length * weight);
    };
    add('night', nightMinutes(part, terms));
    for (let day = 0; day * MINUTES_PER_DAY < part.to; day++) {
      const premium = dayPremium(addDays(shift.date, day), terms, holidays);
      add(premium, sharedMinutes(part, day * MINUTES_PER_DAY, MINUTES_PER_DAY));
    }
  }

  const whole = onTheClock(shift);
  const change = shift.clockChangeMin ?? 0;
  const workedShare = worked / (worked + shift.breakMin);
  count(whole, workedShare);
  if (change !== 0) count(changedPart(whole, Math.abs(change)), Math.sign(change) * workedShare);
  return minutes;
}
