import { expect, it } from 'vitest';
import {
  anEmployee,
  aShift,
  aShiftOf,
  aTimeOff,
  countingIds,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { allShifts } from '../shifts/shift-months';
import { applyChanges } from './change-set';
import { clearRange } from './clear-range';
import { copyWeek } from './copy-week';
import { handOver, swap } from './hand-over';
import { ERASER, paintSlots } from './paint';

const DANA = anEmployee({ id: 'dana' });
const WEEK = { from: '2026-09-07', to: '2026-09-13' };
const teamWith = (shifts, timeOff = []) => someData({ employees: [ME, DANA], shifts, timeOff });
const outcome = (data, changes) =>
  allShifts(applyChanges(data, changes).shifts)
    .map(({ employeeId, date, templateId = 'custom' }) => `${date.slice(5)} ${employeeId} ${templateId}`)
    .sort();

it('paints over whatever a day held, and erases it', () => {
  const data = teamWith([aShift(), aShiftOf(NIGHT, '2026-09-02'), aShift({ employeeId: 'dana' })]);
  const slots = [{ employeeId: 'me', date: '2026-09-02' }];
  expect(outcome(data, paintSlots(data.shifts, slots, MORNING, countingIds()))).toEqual([
    '09-02 dana custom',
    '09-02 me morning',
  ]);
  expect(outcome(data, paintSlots(data.shifts, slots, ERASER, countingIds()))).toEqual(['09-02 dana custom']);
});

it('keeps the note of a day that already holds the brush', () => {
  const { shifts } = teamWith([aShiftOf(NIGHT, '2026-09-02', { note: 'Keys' })]);
  expect(paintSlots(shifts, [{ employeeId: 'me', date: '2026-09-02' }], NIGHT, countingIds())).toMatchObject({
    add: [],
    remove: [],
  });
});

it('copies a week, split days included, around approved leave but not pending leave', () => {
  const data = teamWith(
    [
      aShiftOf(MORNING, '2026-09-07', { note: 'Keys' }),
      aShiftOf(NIGHT, '2026-09-07'),
      aShiftOf(NIGHT, '2026-09-13', { employeeId: 'dana' }),
    ],
    [aTimeOff('2026-09-14'), aTimeOff('2026-09-20', '2026-09-20', { employeeId: 'dana', status: 'pending' })],
  );
  const changes = copyWeek(
    data,
    { week: WEEK, weeksAhead: [1, 3], employeeIds: ['me', 'dana'], conflict: 'overwrite' },
    countingIds(),
  );
  expect(outcome(data, changes).slice(3)).toEqual([
    '09-20 dana night',
    '09-28 me morning',
    '09-28 me night',
    '10-04 dana night',
  ]);
  expect(changes.skipped).toBe(2);
  expect(changes.add.some(({ note }) => note)).toBe(false);
});

it('clears a range for the chosen people only', () => {
  const data = teamWith(
    ['2026-09-06', '2026-09-07', '2026-09-13'].flatMap((date) => [
      aShift({ date }),
      aShift({ date, employeeId: 'dana' }),
    ]),
  );
  expect(outcome(data, clearRange(data.shifts, WEEK, ['dana']))).toEqual([
    '09-06 dana custom',
    '09-06 me custom',
    '09-07 me custom',
    '09-13 me custom',
  ]);
});

it('swaps shifts, or hands one over in exchange for a rest day', () => {
  const mine = aShiftOf(MORNING, '2026-09-02');
  const working = teamWith([mine, aShiftOf(NIGHT, '2026-09-02', { employeeId: 'dana' })]);
  const resting = teamWith([mine, aShiftOf(REST, '2026-09-02', { employeeId: 'dana' })]);
  expect(outcome(working, swap(working.shifts, mine, 'dana'))).toEqual([
    '09-02 dana morning',
    '09-02 me night',
  ]);
  expect(outcome(working, handOver(working.shifts, mine, 'dana'))).toEqual([
    '09-02 dana morning',
    '09-02 dana night',
  ]);
  expect(outcome(resting, handOver(resting.shifts, mine, 'dana'))).toEqual([
    '09-02 dana morning',
    '09-02 me rest',
  ]);
});
