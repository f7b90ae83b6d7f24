import { describe, expect, it } from 'vitest';
import { aShiftOf, aTimeOff, MORNING, someData } from '../../../test/builders';
import { shortfallsIn } from './cover';
import { COVER_RULE, createCoverFormFromWeek, findPlannedWeek, incrementCover } from './cover-form';

const MONDAY = '2026-09-07';
const WEEK = { from: MONDAY, to: '2026-09-13' };
const template = { ...MORNING, cover: [2, 0, 0, 0, 0, 0, 0] };

const createData = (dates, timeOff = []) =>
  someData({ templates: [template], shifts: dates.map((date) => aShiftOf(template, date)), timeOff });

describe('shortfallsIn', () => {
  it('counts an employee with two shifts of the template once', () => {
    expect(shortfallsIn(createData([MONDAY, MONDAY]), WEEK)).toEqual([
      { date: MONDAY, template, missing: 1 },
    ]);
  });

  it('does not count an employee on leave', () => {
    expect(shortfallsIn(createData([MONDAY], [aTimeOff(MONDAY)]), WEEK)).toMatchObject([{ missing: 2 }]);
  });
});

describe('the cover form', () => {
  it('lists Monday first for a week that starts on Sunday', () => {
    const week = { from: '2026-09-06', to: '2026-09-12' };
    expect(createCoverFormFromWeek(createData([week.from]), template, week).join('')).toBe('0000001');
  });

  it('offers the previous week when the displayed week is empty', () => {
    expect(findPlannedWeek(createData([MONDAY]), '2026-09-16')).toEqual(WEEK);
  });

  it.each([
    [1, ['', '3', '99'], ['1', '4', '99']],
    [-1, ['0', 'x', '2'], ['0', '0', '1']],
  ])('clamps an increment of %i to the bounds', (increment, form, expected) => {
    expect(incrementCover(form, increment)).toEqual(expected);
  });

  it.each([
    ['', 0],
    [' 2', 2],
    ['1.5', NaN],
    ['-1', NaN],
  ])('parses "%s" as %d', (text, expected) => {
    expect(COVER_RULE.read(text)).toBe(expected);
  });
});
