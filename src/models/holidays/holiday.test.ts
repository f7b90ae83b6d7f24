import { expect, it } from 'vitest';
import { aHoliday } from '../../../test/builders';
import { inEveryTimeZone } from '../../../test/time-zones';
import { isHoliday } from './holiday';
import { holidaysOfYear, seriesOf } from './holiday-list';

inEveryTimeZone(() => {
  const holidays = [
    aHoliday('2026-12-25', { recurring: true }),
    aHoliday('2024-02-29', { recurring: true }),
    aHoliday('2026-04-06'),
  ];
  const datesOf = (year) => holidaysOfYear(holidays, year).map(({ date }) => date);

  it('repeats a recurring holiday in every year, and no other', () => {
    expect(datesOf(2025)).toEqual(['2025-02-28', '2025-12-25']);
    expect(datesOf(2026)).toEqual(['2026-02-28', '2026-04-06', '2026-12-25']);
  });

  it('moves 29 February to the 28th outside leap years only', () => {
    const dates = ['2027-02-28', '2027-03-01', '2028-02-28', '2028-02-29', '2100-02-28'];
    expect(dates.filter((date) => isHoliday(holidays, date))).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2100-02-28',
    ]);
  });
});

it('takes the one-off holidays of one name as a series', () => {
  const easter = ['2026-04-06', '2027-03-29'].map((date) => aHoliday(date, { name: 'Easter Monday' }));
  expect(seriesOf([...easter, aHoliday('2026-05-01')], easter[1])).toEqual(easter);
});
