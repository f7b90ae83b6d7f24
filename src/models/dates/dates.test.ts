import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inEveryTimeZone } from '../../../test/time-zones';
import { instantOf, toClockTime } from './clock-time';
import { addMonths, datesIn, monthRange, monthsIn, weekNumber, weekRange, yearRange } from './date-range';
import { addDays, isIsoDate, isoWeekOf, toIsoDate, toLocalDate, weekdayOf } from './iso-date';
import { stepPeriod } from './period';

inEveryTimeZone(() => {
  it('stores the day that was picked, at any hour of it', () => {
    expect([0, 12, 23].map((hour) => toIsoDate(new Date(2027, 0, 15, hour)))).toEqual(
      Array(3).fill('2027-01-15'),
    );
    expect(toLocalDate('2027-01-15').getDate()).toBe(15);
    expect(toClockTime(instantOf('2027-01-15', '00:00'))).toBe('00:00');
  });

  it('numbers weeks the ISO way', () => {
    expect(isoWeekOf('2024-12-30')).toBe(1);
    expect(isoWeekOf('2027-01-03')).toBe(53);
    expect(weekNumber(weekRange('2027-01-03', 7))).toBe(1);
  });

  it('starts the week on the chosen day', () => {
    expect(weekRange('2027-01-03', 1)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    expect(weekRange('2027-01-03', 7)).toEqual({ from: '2027-01-03', to: '2027-01-09' });
  });

  it('counts days and weekdays as a calendar without clock changes does', () => {
    // Each zone draws its own days, because results are cached.
    const seed = new Date(0).getTimezoneOffset();
    const property = fc.property(fc.integer({ min: -25_000, max: 80_000 }), (days) => {
      const expected = new Date(days * 86_400_000);
      const date = addDays('1970-01-01', days);
      expect(date).toBe(expected.toISOString().slice(0, 10));
      expect(weekdayOf(date) % 7).toBe(expected.getUTCDay());
    });
    fc.assert(property, { seed, numRuns: 300 });
  });
});

it.each(['2027-02-29', '2027-02-30', '2027-13-01', '2027-1-1', '0027-01-01', '', undefined])(
  'refuses %s as a date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

it('knows leap years and the ends of months', () => {
  expect(monthRange('2028-02').to).toBe('2028-02-29');
  expect(datesIn(yearRange(2028))).toHaveLength(366);
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(monthsIn({ from: '2026-12-31', to: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

it('does not page past the end of the calendar', () => {
  expect(stepPeriod('2199-12-15', 'month', 1)).toBe('2199-12-15');
});
