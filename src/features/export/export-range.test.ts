import { describe, expect, it } from 'vitest';
import { addressedRange, isExportable, quickRange } from './export-range';

describe('the range to export', () => {
  it.each([
    ['thisWeek', 7, '2027-01-31', '2027-02-06'],
    ['nextWeek', 1, '2027-02-01', '2027-02-07'],
    ['lastMonth', 1, '2026-12-01', '2026-12-31'],
    ['nextMonth', 1, '2027-02-01', '2027-02-28'],
  ])('can be %s', (choice, weekStart, from, to) => {
    expect(quickRange(choice, '2027-01-31', weekStart)).toEqual({ from, to });
  });

  it.each([
    [{}, '2027-01-01', '2027-01-31'],
    [{ from: '2026-02-30', to: 'soon' }, '2027-01-01', '2027-01-31'],
    [{ from: '2026-09-10' }, '2026-09-10', '2026-09-30'],
    [{ to: '2026-09-10' }, '2026-09-01', '2026-09-10'],
  ])('is completed from the address %j', (address, from, to) => {
    expect(addressedRange(address, 'month', '2027-01-07', 1)).toEqual({ from, to });
  });

  it('runs forwards for at most ten years', () => {
    const from = '2020-01-01';
    expect(['2019-12-31', from, '2029-12-31', '2030-01-01'].map((to) => isExportable({ from, to }))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
