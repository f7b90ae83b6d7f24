import { describe, expect, it } from 'vitest';
import { aShift, aShiftOf, aTimeOff, NIGHT, REST, someData } from '../../../test/builders';
import { inEveryTimeZone, setTimeZone } from '../../../test/time-zones';
import { dayRange, monthRange } from '../dates/date-range';
import { tailsOn } from '../day-plan';
import { overlapsOf } from './overlap';
import { allShifts, withShiftChanges } from './shift-months';
import { clockChangeDuring, workedMinutes } from './shift-time';
import { workTotals } from './shift-totals';
import { readTypedTimes } from './typed-times';

inEveryTimeZone(() => {
  it.each([
    ['22:00', '06:00', 30, 450],
    ['16:00', '00:00', 0, 480],
    ['07:00', '07:00', 0, 1440],
  ])('counts %s to %s with a break of %i as %i minutes', (start, end, breakMin, minutes) => {
    expect(workedMinutes({ start, end, breakMin })).toBe(minutes);
  });

  it('counts a night in the month that it starts, and shows its tail on the next day', () => {
    const data = someData({ shifts: [aShiftOf(NIGHT, '2026-09-30')] });
    expect(workTotals(data, monthRange('2026-09'))).toEqual({ shifts: 1, minutes: 480 });
    expect(workTotals(data, monthRange('2026-10'))).toEqual({ shifts: 0, minutes: 0 });
    expect(tailsOn(data, '2026-10-01')).toHaveLength(1);
  });

  it('lets one shift start as another ends at midnight', () => {
    const data = someData({ shifts: [aShift({ start: '16:00', end: '00:00' })] });
    expect(overlapsOf(data, aShift({ date: '2026-09-03', start: '00:00', end: '08:00' }))).toEqual([]);
    expect(tailsOn(data, '2026-09-03')).toEqual([]);
  });

  it('finds an overlap across midnight from either side, for the same person only', () => {
    const [night, early] = [aShiftOf(NIGHT, '2026-09-30'), aShift({ date: '2026-10-01', start: '05:59' })];
    const data = someData({ shifts: [night, early, { ...early, id: 'other', employeeId: 'dana' }] });
    expect(overlapsOf(data, night)).toEqual([early]);
    expect(overlapsOf(data, early)).toEqual([night]);
    expect(overlapsOf({ ...data, timeOff: [aTimeOff('2026-10-01')] }, night)).toEqual([]);
  });

  it('gives a rest shift no hours, no count and no overlap', () => {
    const data = someData({ shifts: [aShiftOf(REST, '2026-09-02')] });
    expect(workTotals(data, dayRange('2026-09-02'))).toEqual({ shifts: 0, minutes: 0 });
    expect(overlapsOf(data, aShift())).toEqual([]);
  });
});

describe.each([
  ['Europe/Berlin', '2026-10-24', '2027-03-27'],
  ['America/Toronto', '2026-10-31', '2027-03-13'],
  ['Pacific/Auckland', '2027-04-03', '2026-09-26'],
])('when the clocks change in %s', (zone, longNight, shortNight) => {
  setTimeZone(zone);

  it('counts by the wall clock until the user chooses the real time', () => {
    const shift = aShiftOf(NIGHT, longNight);
    expect(workedMinutes(shift)).toBe(480);
    expect(workedMinutes({ ...shift, clockChangeMin: clockChangeDuring(shift) })).toBe(540);
    expect(clockChangeDuring(aShiftOf(NIGHT, shortNight))).toBe(-60);
    expect(clockChangeDuring(aShiftOf(NIGHT, '2027-01-15'))).toBe(0);
  });
});

it.each([
  ['', 0],
  ['30 min', 30],
  ['1:15', 75],
  ['479', 479],
  ['480', 'breakTooLong'],
  ['-5', 'breakUnreadable'],
  ['0,5', 'breakUnreadable'],
])('reads a break of "%s" in an eight-hour shift as %s', (typedBreak, expected) => {
  const read = readTypedTimes({ start: '22:00', end: '06:00', typedBreak, isRest: false });
  expect(read.ok ? read.value.breakMin : read.error).toBe(expected);
});

it('moves a shift between months and leaves the other months as they are', () => {
  const moved = aShift({ date: '2026-09-30' });
  const { shifts } = someData({ shifts: [aShift({ date: '2026-08-01' }), moved] });
  const after = withShiftChanges(shifts, [{ ...moved, date: '2026-10-01' }], [moved]);
  expect(allShifts(after).map(({ date }) => date)).toEqual(['2026-08-01', '2026-10-01']);
  expect(Object.keys(after)).not.toContain('2026-09');
  expect(after['2026-08']).toBe(shifts['2026-08']);
});
