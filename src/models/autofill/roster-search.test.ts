import { beforeAll, describe, expect, it } from 'vitest';
import {
  AFTERNOON,
  anEmployee,
  aShiftOf,
  aTimeOff,
  countingIds,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { runToCompletion } from '../../../test/run-to-completion';
import { getAvailability } from '../availability/availability';
import { addDays, isWeekend } from '../dates/iso-date';
import { getFillRange } from './fill-range';
import { createRosterSearch } from './roster-search';

const MONDAY = '2026-09-07';

const getDate = (dayOffset) => addDays(MONDAY, dayOffset);
const requireDaily = (template, count) => ({ ...template, cover: Array(7).fill(count) });
const requireOnMonday = (template, count = 1) => ({ ...template, cover: [count, 0, 0, 0, 0, 0, 0] });
const createEmployee = (id, availability) =>
  anEmployee({ id, availability: { ...getAvailability(), ...availability } });
const createTeam = (size) => Array.from({ length: size }, (_, index) => createEmployee(`employee-${index}`));

function createSearch(records, weekCount = 1) {
  const data = someData({ settings: { teamMode: true }, ...records });
  return createRosterSearch(data, { range: getFillRange(MONDAY, weekCount, 1), seed: 1 }, countingIds());
}

const getProposal = (records, weekCount) => runToCompletion(createSearch(records, weekCount).steps);
const countShifts = (employees, shifts) =>
  employees.map(({ id }) => shifts.filter(({ employeeId }) => employeeId === id).length);
const getSpread = (counts) => Math.max(...counts) - Math.min(...counts);

describe('a week for a team with only cover set', () => {
  const employees = createTeam(7);
  let proposal;
  beforeAll(() => {
    proposal = getProposal({
      employees,
      templates: [requireDaily(MORNING, 2), requireDaily(AFTERNOON, 2), requireDaily(NIGHT, 1)],
    });
  });

  it('has no open shift', () => {
    expect(proposal.openShifts).toEqual([]);
  });

  it('meets every contract', () => {
    expect(countShifts(employees, proposal.changes.add)).toEqual(Array(7).fill(5));
  });

  it('distributes nights evenly', () => {
    const nights = proposal.changes.add.filter(({ templateId }) => templateId === NIGHT.id);
    expect(countShifts(employees, nights)).toEqual(Array(7).fill(1));
  });

  it('distributes weekend days evenly', () => {
    const weekendShifts = proposal.changes.add.filter(({ date }) => isWeekend(date));
    expect(getSpread(countShifts(employees, weekendShifts))).toBe(1);
  });
});

it('distributes shifts in proportion to the contracts', () => {
  const employees = [anEmployee({ weeklyHours: 40 }), anEmployee({ weeklyHours: 16 })];
  const { changes } = getProposal({ employees, templates: [requireDaily(MORNING, 1)] }, 2);
  expect(countShifts(employees, changes.add)).toEqual([10, 4]);
});

it('reports how far the cover is below the contracts', () => {
  const { deviationMinutes } = getProposal({
    employees: createTeam(2),
    templates: [requireDaily(MORNING, 1)],
  });
  expect(deviationMinutes).toBe((56 - 80) * 60);
});

it('assigns no shift to an archived employee', () => {
  const { changes } = getProposal({
    employees: [anEmployee({ archived: true })],
    templates: [requireOnMonday(MORNING)],
  });
  expect(changes.add).toEqual([]);
});

describe('choosing between two otherwise equal employees', () => {
  function getAssigneeIds({ wishes = [], ...records }) {
    const employees = [createEmployee('ana', { wishes }), createEmployee('ben')];
    const { changes } = getProposal({ employees, templates: [requireOnMonday(NIGHT)], ...records });
    return changes.add.map(({ employeeId }) => employeeId);
  }

  it('grants a wish for the shift', () => {
    expect(getAssigneeIds({ wishes: [{ date: MONDAY, wanted: true, templateId: NIGHT.id }] })).toEqual([
      'ana',
    ]);
  });

  it('grants a wish against the day', () => {
    expect(getAssigneeIds({ wishes: [{ date: MONDAY, wanted: false }] })).toEqual(['ben']);
  });

  it('avoids pending leave', () => {
    const timeOff = [aTimeOff(MONDAY, MONDAY, { employeeId: 'ana', status: 'pending' })];
    expect(getAssigneeIds({ timeOff })).toEqual(['ben']);
  });

  it('avoids a night that ends on a vacation day', () => {
    const timeOff = [
      aTimeOff(getDate(1), getDate(1), { employeeId: 'ana' }),
      aTimeOff(getDate(3), getDate(3), { employeeId: 'ben' }),
    ];
    expect(getAssigneeIds({ timeOff })).toEqual(['ben']);
  });

  it('prefers the one with fewer recent nights', () => {
    const shifts = [getDate(-6), getDate(-5)].flatMap((date) => [
      aShiftOf(NIGHT, date, { employeeId: 'ana' }),
      aShiftOf(MORNING, date, { employeeId: 'ben' }),
    ]);
    expect(getAssigneeIds({ shifts })).toEqual(['ben']);
  });
});

it.each([
  ['working', { shifts: [aShiftOf(NIGHT, MONDAY)] }],
  ['leave', { timeOff: [aTimeOff(MONDAY)] }],
  [
    'leave',
    { timeOff: [aTimeOff(MONDAY, MONDAY, { type: 'permit', startTime: '10:00', endTime: '11:00' })] },
  ],
  ['restDay', { shifts: [aShiftOf(REST, MONDAY)] }],
  ['minRestHours', { shifts: [aShiftOf(AFTERNOON, getDate(-1))] }],
  ['maxDaysInRow', { shifts: [-6, -5, -4, -3, -2, -1].map((offset) => aShiftOf(MORNING, getDate(offset))) }],
  ['unavailableDay', { employees: [createEmployee('me', { unavailableWeekdays: [1] })] }],
  ['excludedTemplate', { employees: [createEmployee('me', { templateLimits: { morning: 0 } })] }],
])('explains an open shift with the conflict %s (case %#)', (conflict, records) => {
  const { openShifts } = getProposal({ templates: [requireOnMonday(MORNING)], ...records });
  expect(openShifts).toMatchObject([{ date: MONDAY, missing: 1, conflicts: [{ conflict }] }]);
});

it.each([0, 1000])('covers every shift when stopped after %i steps', (stepCount) => {
  const { steps, stopEarly } = createSearch(
    { employees: createTeam(8), templates: [requireDaily(MORNING, 2), requireDaily(NIGHT, 1)] },
    4,
  );
  for (let step = 0; step < stepCount; step++) steps.next();
  stopEarly();
  expect(runToCompletion(steps).changes.add).toHaveLength(84);
});

it('reports progress that rises from 0 to 1', () => {
  const { steps, getProgress } = createSearch({ templates: [requireDaily(MORNING, 1)] });
  const samples = [getProgress()];
  while (!steps.next().done) samples.push(getProgress());
  expect(samples).toEqual([0, ...samples.slice(1, -1).sort((first, second) => first - second), 1]);
});
