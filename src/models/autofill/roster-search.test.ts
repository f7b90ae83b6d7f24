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
import { DEFAULT_WORK_LIMITS } from '../working-time/work-limits';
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
const formatSchedule = ({ changes }, id) =>
  [0, 1, 2, 3, 4, 5, 6]
    .map((offset) =>
      changes.add.find(({ employeeId, date }) => employeeId === id && date === getDate(offset)),
    )
    .map((shift) => shift?.templateId[0].toUpperCase() ?? '.')
    .join('');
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

  it('gives nobody more than two of the seven nights', () => {
    const nights = proposal.changes.add.filter(({ templateId }) => templateId === NIGHT.id);
    expect(Math.max(...countShifts(employees, nights))).toBeLessThanOrEqual(2);
  });

  it('gives two days off after the last night of a run', () => {
    for (const { id } of employees) expect(formatSchedule(proposal, id)).not.toMatch(/N\.[MAN]/);
  });
});

it('prefers a whole free weekend to two split weekends', () => {
  const employees = createTeam(2);
  const { changes } = getProposal({ employees, templates: [requireDaily(MORNING, 1)] });
  const weekendShifts = changes.add.filter(({ date }) => isWeekend(date));
  expect(countShifts(employees, weekendShifts).sort()).toEqual([0, 2]);
});

describe('four weeks for a team with only cover set', () => {
  const employees = createTeam(4);
  let shifts;
  beforeAll(() => {
    shifts = getProposal({ employees, templates: [requireDaily(MORNING, 1), requireDaily(NIGHT, 1)] }, 4)
      .changes.add;
  });

  it('give everyone between six and eight of the 28 nights', () => {
    const nights = shifts.filter(({ templateId }) => templateId === NIGHT.id);
    for (const nightCount of countShifts(employees, nights)) expect([6, 7, 8]).toContain(nightCount);
  });

  it('distribute weekends evenly', () => {
    const weekendShifts = shifts.filter(({ date }) => isWeekend(date));
    expect(countShifts(employees, weekendShifts)).toEqual([4, 4, 4, 4]);
  });
});

it('keeps an employee on one template within a run', () => {
  const templates = [MORNING, AFTERNOON].map((template) => ({ ...template, cover: [1, 1, 1, 1, 1, 0, 0] }));
  const settings = { teamMode: true, workLimits: { ...DEFAULT_WORK_LIMITS, minRestHours: null } };
  const proposal = getProposal({ employees: createTeam(2), templates, settings });
  expect(formatSchedule(proposal, 'employee-0')).toMatch(/MMMMM|AAAAA/);
});

it('spreads a shortage so that no shift is left empty', () => {
  const templates = [MORNING, AFTERNOON, NIGHT].map((template) => requireDaily(template, 2));
  const { openShifts } = getProposal({ employees: createTeam(4), templates });
  expect(openShifts.map(({ missing }) => missing)).toEqual(Array(18).fill(1));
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
    expect(getAssigneeIds({ wishes: [{ date: MONDAY, prefersToWork: true, templateId: NIGHT.id }] })).toEqual(
      ['ana'],
    );
  });

  it('grants a wish against the day', () => {
    expect(getAssigneeIds({ wishes: [{ date: MONDAY, prefersToWork: false }] })).toEqual(['ben']);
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

describe('a search that is stopped at once', () => {
  const employees = createTeam(7);
  let proposal;
  beforeAll(() => {
    const { steps, stopEarly } = createSearch(
      { employees, templates: [requireDaily(MORNING, 2), requireDaily(NIGHT, 1)] },
      4,
    );
    stopEarly();
    proposal = runToCompletion(steps);
  });

  it('covers every shift', () => {
    expect(proposal.changes.add).toHaveLength(84);
  });

  it('distributes the shifts almost evenly', () => {
    expect(getSpread(countShifts(employees, proposal.changes.add))).toBeLessThanOrEqual(4);
  });
});

it('reports progress that rises from 0 to 1', () => {
  const { steps, getProgress } = createSearch({ templates: [requireDaily(MORNING, 1)] });
  const samples = [getProgress()];
  while (!steps.next().done) samples.push(getProgress());
  expect(samples).toEqual([0, ...samples.slice(1, -1).sort((first, second) => first - second), 1]);
});
