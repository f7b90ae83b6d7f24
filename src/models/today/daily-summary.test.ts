import { expect, it } from 'vitest';
import {
  AFTERNOON,
  anEmployee,
  aShiftOf,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { instantOf } from '../dates/clock-time';
import { backOn, dailySummary } from './daily-summary';

const [YESTERDAY, TODAY] = ['2026-08-31', '2026-09-01'];
const DANA = { employeeId: 'Dana' };
const LUCA = { employeeId: 'Luca' };
const employees = [ME, ...['Dana', 'Luca'].map((name) => anEmployee({ id: name, name }))];

const summaryAt = (time, fields) => dailySummary(someData({ employees, ...fields }), instantOf(TODAY, time));
const absentNames = ({ absentees }) => absentees.map(({ employee }) => employee.name);

it('groups people by shift and counts someone on a split shift once', () => {
  const { crews, workingCount } = summaryAt('09:00', {
    shifts: [
      aShiftOf(AFTERNOON, TODAY),
      aShiftOf(MORNING, TODAY, DANA),
      aShiftOf(MORNING, TODAY),
      aShiftOf(REST, TODAY, LUCA),
    ],
  });
  expect(
    crews.map(({ look, people, isOnNow }) => [look.name, people.map(({ name }) => name), isOnNow]),
  ).toEqual([
    ['Morning', ['Me', 'Dana'], true],
    ['Afternoon', ['Me'], false],
  ]);
  expect(workingCount).toBe(2);
});

it('includes last night’s shift and permit only while they run', () => {
  const fields = {
    shifts: [aShiftOf(NIGHT, YESTERDAY)],
    timeOff: [
      aTimeOff(YESTERDAY, YESTERDAY, { ...DANA, type: 'permit', startTime: '23:00', endTime: '06:00' }),
    ],
  };
  const [during, after] = [summaryAt('05:59', fields), summaryAt('06:00', fields)];
  expect([during.workingCount, absentNames(during)]).toEqual([1, ['Dana']]);
  expect([after.workingCount, absentNames(after)]).toEqual([0, []]);
});

it('lists each absent person once, takes displaced shifts off the cover and leaves pending people at work', () => {
  const summary = summaryAt('09:00', {
    templates: [{ ...MORNING, cover: Array(7).fill(3) }],
    shifts: [{}, DANA, LUCA].map((who) => aShiftOf(MORNING, TODAY, who)),
    timeOff: [
      aTimeOff(YESTERDAY, TODAY),
      aTimeOff(TODAY, TODAY, { type: 'sick' }),
      aTimeOff(TODAY, TODAY, { ...DANA, halfDay: true }),
      aTimeOff(TODAY, TODAY, { ...LUCA, status: 'pending' }),
    ],
  });
  expect(absentNames(summary)).toEqual(['Me', 'Dana']);
  expect(summary).toMatchObject({ workingCount: 2, pending: [LUCA], shortfalls: [{ missing: 1 }] });
});

it('expects someone back on their first shift after all their leave', () => {
  const leave = aTimeOff(TODAY, '2026-09-02');
  const shifts = ['2026-09-02', '2026-09-03', '2026-09-07'].map((date) => aShiftOf(MORNING, date));
  expect(backOn(someData({ shifts, timeOff: [leave, aTimeOff('2026-09-03')] }), leave)).toBe('2026-09-07');
  expect(backOn(someData({ timeOff: [leave] }), leave)).toBeUndefined();
});

it('does not list an archived employee as absent', () => {
  const data = someData({
    employees: [ME, anEmployee({ id: 'Dana', archived: true })],
    timeOff: [aTimeOff(TODAY, TODAY, DANA)],
  });
  expect(dailySummary(data, instantOf(TODAY, '12:00')).absentees).toEqual([]);
});
