import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  AFTERNOON,
  aShift,
  aShiftOf,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { addDays } from '../dates/iso-date';
import { breachesCausedBy, breachesIn } from './breaches';
import { limitsFitting } from './fit-limits';
import { DEFAULT_WORK_LIMITS } from './work-limits';

const MONDAY = '2026-09-07';
const getDate = (dayOffset) => addDays(MONDAY, dayOffset);
const FULL_RANGE = { from: getDate(-7), to: getDate(120) };
const TEMPLATES = { M: MORNING, A: AFTERNOON, N: NIGHT, R: REST };
const NO_LIMITS = Object.fromEntries(Object.keys(DEFAULT_WORK_LIMITS).map((rule) => [rule, null]));

/** `letters` has one key of `TEMPLATES`, or a dot for no shift, for each day from `MONDAY`. */
const parseShifts = (letters) =>
  [...letters].flatMap((letter, offset) =>
    TEMPLATES[letter] ? aShiftOf(TEMPLATES[letter], getDate(offset)) : [],
  );
const createData = (shifts, limits, { settings, ...records } = {}) =>
  someData({ shifts, settings: { ...settings, workLimits: { ...NO_LIMITS, ...limits } }, ...records });
const summariseBreaches = (breaches) => breaches.map(({ rule, date, measured }) => [rule, date, measured]);
const findBreaches = (shifts, limits, records) =>
  summariseBreaches(breachesIn(createData(shifts, limits, records), ME.id, FULL_RANGE));

describe.each([
  ['minRestHours', 'AM', 8, 8.25, getDate(1), 480],
  ['minRestHours', 'N.M', 24, 25, getDate(2), 1440],
  ['maxDaysInRow', 'MMMMMMM', 7, 6, getDate(6), 7],
  ['maxWeeklyHours', 'MMMMMM', 48, 39, getDate(4), 2880],
  ['minDaysInRow', 'MMM..MM', 2, 3, getDate(5), 2],
  ['minDaysOffInRow', 'MM.RM', 2, 3, getDate(4), 2],
  ['maxWeekends', '.....MM....................M', 2, 1, getDate(27), 2],
])('%s on %s', (rule, letters, satisfiedLimit, violatedLimit, date, measured) => {
  it(`is satisfied at ${satisfiedLimit}`, () => {
    expect(findBreaches(parseShifts(letters), { [rule]: satisfiedLimit })).toEqual([]);
  });

  it(`is breached at ${violatedLimit}`, () => {
    expect(findBreaches(parseShifts(letters), { [rule]: violatedLimit })).toEqual([[rule, date, measured]]);
  });
});

describe('a split shift', () => {
  const parts = [
    aShift({ date: MONDAY, start: '08:00', end: '12:00' }),
    aShift({ date: MONDAY, start: '17:00', end: '21:00' }),
  ];

  it('has no breach for its gap', () => {
    expect(findBreaches(parts, DEFAULT_WORK_LIMITS)).toEqual([]);
  });

  it('starts the rest period at the end of its last part', () => {
    expect(findBreaches([...parts, ...parseShifts('.M')], DEFAULT_WORK_LIMITS)).toEqual([
      ['minRestHours', getDate(1), 540],
    ]);
  });
});

it('does not count a rest shift as work', () => {
  expect(findBreaches(parseShifts('MMMRMMM'), DEFAULT_WORK_LIMITS)).toEqual([]);
});

it('does not count a shift displaced by leave as work', () => {
  expect(
    findBreaches(parseShifts('MMMAMMM'), DEFAULT_WORK_LIMITS, { timeOff: [aTimeOff(getDate(3))] }),
  ).toEqual([]);
});

it.each([
  [1, []],
  [7, [['maxWeeklyHours', getDate(8), 1440]]],
])('sums weekly hours from weekStart %i', (weekStart, expected) => {
  expect(findBreaches(parseShifts('......MMM'), { maxWeeklyHours: 16 }, { settings: { weekStart } })).toEqual(
    expected,
  );
});

it('does not count a weekend four weeks earlier', () => {
  expect(
    findBreaches([aShiftOf(MORNING, getDate(6)), aShiftOf(MORNING, getDate(33))], { maxWeekends: 1 }),
  ).toEqual([]);
});

it('reports a long run in each week that it reaches', () => {
  const data = createData(parseShifts('M'.repeat(17)), { maxDaysInRow: 6 });
  expect(breachesIn(data, ME.id, { from: getDate(14), to: getDate(20) })).toMatchObject([
    { date: getDate(14) },
  ]);
});

describe('breachesCausedBy', () => {
  const shifts = parseShifts('AMMM.MM');
  const [afternoon] = shifts;
  const data = createData(shifts, DEFAULT_WORK_LIMITS);

  it('includes new breaches', () => {
    expect(summariseBreaches(breachesCausedBy(data, aShiftOf(MORNING, getDate(4))))).toEqual([
      ['maxDaysInRow', getDate(6), 7],
      ['maxWeeklyHours', getDate(6), 3360],
    ]);
  });

  it('excludes an unchanged breach', () => {
    expect(breachesCausedBy(data, aShiftOf(MORNING, getDate(8)))).toEqual([]);
  });

  it('includes a breach that gets worse', () => {
    const edited = { ...afternoon, start: '15:00', end: '23:00' };
    expect(summariseBreaches(breachesCausedBy(data, edited, afternoon))).toEqual([
      ['minRestHours', getDate(1), 420],
    ]);
  });

  it('excludes a breach that gets smaller', () => {
    expect(breachesCausedBy(data, { ...afternoon, end: '21:00' }, afternoon)).toEqual([]);
  });

  it('includes a breach at the original date of a moved shift', () => {
    const [first, second] = parseShifts('MM');
    const breaches = breachesCausedBy(
      createData([first, second], { minDaysInRow: 2 }),
      { ...second, date: getDate(40) },
      second,
    );
    expect(breaches.map(({ date }) => date)).toEqual([getDate(40), MONDAY]);
  });
});

describe('limitsFitting', () => {
  const fitLimits = (letters) =>
    limitsFitting(createData(parseShifts(letters), DEFAULT_WORK_LIMITS), [ME.id], FULL_RANGE);

  it('returns undefined when nothing is breached', () => {
    expect(fitLimits('MMAANN...')).toBeUndefined();
  });

  it('relaxes each breached limit to the measured value', () => {
    expect(fitLimits('MMMMMMM..AM')).toEqual({
      ...NO_LIMITS,
      minRestHours: 8,
      maxDaysInRow: 7,
      maxWeeklyHours: 56,
    });
  });

  it('disables a rule whose measured value is out of bounds', () => {
    expect(fitLimits('M'.repeat(100))).toMatchObject({ maxDaysInRow: null });
  });

  it('leaves no breach in the range, whatever precedes it', () => {
    const strictLimits = { ...DEFAULT_WORK_LIMITS, minDaysInRow: 3, minDaysOffInRow: 3, maxWeekends: 1 };
    const range = { from: getDate(28), to: getDate(70) };
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...'MMMMMAAN.'), { minLength: 40, maxLength: 60 }), (letters) => {
        const workLimits =
          limitsFitting(createData(parseShifts(letters), strictLimits), [ME.id], range) ?? strictLimits;
        expect(breachesIn(createData(parseShifts(letters), workLimits), ME.id, range)).toEqual([]);
      }),
    );
  });
});
