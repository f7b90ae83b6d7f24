import { describe, expect, it } from 'vitest';
import { anEmployee, aShift, aShiftOf, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { importFile, loadFixture } from '../../../test/importing';
import { allShifts } from '../shifts/shift-months';
import { NEW_EMPLOYEE, NOT_IMPORTED } from './match-people';
import { MAX_NEW_TEMPLATES } from './match-templates';

const buildList = (...rows) => `Name,Date,Start,End,Shift\n${rows.join('\n')}`;
const buildListOfPeople = (...names) => buildList(...names.map((name) => `"${name}",2027-04-12,09:00,17:00`));
const buildTeam = (employees = [], settings = {}) =>
  someData({ employees: [ME, ...employees], settings: { teamMode: true, ...settings } });
const getTargets = ({ people }) => people.map(({ target }) => target);
const getActiveNames = ({ employees }) =>
  employees.filter(({ archived }) => !archived).map(({ name }) => name);

describe('import modes', () => {
  const FILE = buildList('Me,2027-04-12,06:00,14:00', 'Me,2027-04-14,05:00,13:00');

  it.each(['merge', 'replace'])('%s changes nothing on a second import', async (mode) => {
    const file = loadFixture('grid-am-pm.csv');
    const { data } = await importFile(buildTeam(), file);
    const { changes } = await importFile(data, file, { mode });
    expect(changes).toMatchObject({
      add: [],
      remove: [],
      timeOff: [],
      employees: [],
      templates: [],
      skipped: 6,
    });
  });

  it('replace removes only the imported person’s shifts in the file’s range', async () => {
    const inRange = aShift({ date: '2027-04-13' });
    const shifts = [
      inRange,
      aShift({ date: '2027-04-15' }),
      aShift({ date: '2027-04-13', employeeId: 'dana' }),
    ];
    const data = someData({ employees: [ME, anEmployee({ id: 'dana' })], shifts });
    expect((await importFile(data, FILE, { mode: 'replace' })).changes.remove).toEqual([inRange]);
  });

  it('replace keeps an unchanged shift with its note', async () => {
    const unchanged = aShiftOf(MORNING, '2027-04-12', { note: 'Bring keys' });
    const { data } = await importFile(someData({ shifts: [unchanged] }), FILE, { mode: 'replace' });
    expect(allShifts(data.shifts)).toContain(unchanged);
  });

  it('defaults to merge without a conflict', async () => {
    const plan = await importFile(someData({ shifts: [aShift({ date: '2027-04-13' })] }), FILE);
    expect(plan).toMatchObject({ mode: 'merge', unmatchedCount: 1 });
  });

  it('defaults to replace if merging would overlap across midnight', async () => {
    expect((await importFile(someData({ shifts: [aShiftOf(NIGHT, '2027-04-13')] }), FILE)).mode).toBe(
      'replace',
    );
  });

  it('defaults to replace if a revision turns a work day into a rest day', async () => {
    const { data } = await importFile(someData(), FILE);
    const revision = buildList('Me,2027-04-12,06:00,14:00', 'Me,2027-04-14,OFF,OFF');
    expect((await importFile(data, revision)).mode).toBe('replace');
  });

  it('defaults to replace if a revision changes a day from one of its templates to another', async () => {
    const unchangedRow = 'Me,2027-04-12,06:00,14:00,Morning';
    const { data } = await importFile(
      someData(),
      buildList(unchangedRow, 'Me,2027-04-13,06:00,14:00,Morning'),
    );
    const revision = buildList(unchangedRow, 'Me,2027-04-13,14:00,22:00,Afternoon');
    expect((await importFile(data, revision)).mode).toBe('replace');
  });

  it('defaults to merge if an unrelated roster has a rest day on a work day', async () => {
    const { data } = await importFile(someData(), FILE);
    const secondJob = buildList('Me,2027-04-12,OFF,OFF', 'Me,2027-04-13,18:00,22:00');
    expect((await importFile(data, secondJob)).mode).toBe('merge');
  });

  it('counts the overlaps within the file', async () => {
    const file = buildList('Me,2027-04-12,06:00,14:00', 'Me,2027-04-12,13:00,15:00');
    expect((await importFile(someData(), file)).overlapCount).toBe(1);
  });
});

describe('templates', () => {
  it('matches a name regardless of case and outer spaces', async () => {
    const { changes } = await importFile(someData(), buildList('Me,2027-04-12,22:00,06:00, NIGHT '));
    expect(changes).toMatchObject({ add: [{ templateId: NIGHT.id }], templates: [] });
  });

  it('prefers the file’s times to the template’s', async () => {
    const { changes } = await importFile(someData(), buildList('Me,2027-04-12,21:00,07:00,Night'));
    expect(changes.add).toMatchObject([{ start: '21:00', end: '07:00' }]);
  });

  it('matches an unnamed shift by its times', async () => {
    const { changes } = await importFile(someData(), buildList('Me,2027-04-12,22:00,06:00'));
    expect(changes.add).toMatchObject([{ templateId: NIGHT.id }]);
  });

  it('creates one template for all spellings of a new name', async () => {
    const file = buildList('Me,2027-04-12,07:00,19:00,Ward', 'Me,2027-04-13,08:00,20:00,WARD');
    expect((await importFile(someData(), file)).changes.templates).toMatchObject([
      { name: 'Ward', start: '07:00' },
    ]);
  });

  it('truncates a new name to 30 characters', async () => {
    const file = buildList('Me,2027-04-12,07:00,19:00,Intensive care on the second floor');
    expect((await importFile(someData(), file)).changes.templates[0].name).toBe(
      'Intensive care on the second f',
    );
  });

  it('stores the name as a note after MAX_NEW_TEMPLATES', async () => {
    const rows = Array.from(
      { length: MAX_NEW_TEMPLATES + 1 },
      (_, index) => `Me,${2030 + index}-04-12,09:00,17:00,Client ${index}`,
    );
    const { changes } = await importFile(someData(), buildList(...rows));
    expect(changes.templates).toHaveLength(MAX_NEW_TEMPLATES);
    expect(changes.add.at(-1).note).toBe(`Client ${MAX_NEW_TEMPLATES}`);
  });
});

describe('codes', () => {
  const APRIL = String(loadFixture('grid-de-codes.csv'));
  const JULY = APRIL.replace('April', 'Juli');
  const ANSWERS = {
    f: { kind: 'times', start: '05:30', end: '13:30', breakMin: 30 },
    s: { kind: 'ignore' },
    n: { kind: 'template', templateId: NIGHT.id },
  };
  const getUnknownCodes = ({ codes }) => codes.filter(({ isKnown }) => !isKnown).map(({ text }) => text);

  it('suggests meanings only for absence codes', async () => {
    const { codes } = await importFile(buildTeam(), APRIL);
    const suggestions = Object.fromEntries(codes.map(({ text, meaning }) => [text, meaning?.kind ?? null]));
    expect(suggestions).toEqual({ F: null, S: null, N: null, U: 'vacation', K: 'sick', '-': 'rest' });
  });

  it('lists entries with unanswered codes as skipped', async () => {
    const { skipped } = await importFile(buildTeam(), APRIL);
    expect(skipped.map(({ reason }) => reason)).toEqual(Array(8).fill('unknownCode'));
  });

  it('uses the existing rest template for a rest code', async () => {
    const { changes } = await importFile(buildTeam(), APRIL);
    expect(changes.add.map(({ templateId }) => templateId)).toEqual([REST.id, REST.id, REST.id]);
  });

  it('reuses the answers for the next file', async () => {
    const { data } = await importFile(buildTeam(), APRIL, { codes: ANSWERS });
    const plan = await importFile(data, JULY);
    expect(getUnknownCodes(plan)).toEqual([]);
    expect(plan.totals).toEqual({ shiftCount: 5, minutes: 3 * 450 + 2 * 480 });
  });

  it('discards a saved answer whose template was deleted', async () => {
    const { data } = await importFile(buildTeam(), APRIL, { codes: ANSWERS });
    const templates = data.templates.filter(({ id }) => id !== NIGHT.id);
    expect(getUnknownCodes(await importFile({ ...data, templates }, JULY))).toEqual(['N']);
  });
});

describe('people in single mode', () => {
  const FILE = loadFixture('list-it.csv');

  it('imports nothing until a row is selected', async () => {
    expect((await importFile(someData(), FILE)).changes.add).toEqual([]);
  });

  it('imports only the selected row', async () => {
    const { changes } = await importFile(someData(), FILE, { people: { Agnese: ME.id } });
    expect(changes.add.map(({ employeeId, date }) => `${employeeId} ${date}`)).toEqual([
      'me 2027-04-13',
      'me 2027-04-15',
    ]);
  });

  it('reuses the selected row for the next file', async () => {
    const { data } = await importFile(someData(), FILE, { people: { Agnese: ME.id } });
    expect(getTargets(await importFile(data, buildListOfPeople('Ugo', 'AGNESE')))).toEqual([
      NOT_IMPORTED,
      ME.id,
    ]);
  });

  it('imports everyone with enablesTeamMode', async () => {
    const { data } = await importFile(someData(), FILE, { enablesTeamMode: true });
    expect(data.settings.teamMode).toBe(true);
    expect(getActiveNames(data)).toEqual(['Me', 'Niccolò', 'Agnese']);
  });
});

describe('people in team mode', () => {
  const THREE_PEOPLE = buildListOfPeople('Ada', 'Ben', 'Cleo');

  it('matches a name regardless of word order and accents', async () => {
    const data = buildTeam([anEmployee({ id: 'renee', name: 'Renee Abel' })]);
    expect(getTargets(await importFile(data, buildListOfPeople('Abel, Renée (Chef)')))).toEqual(['renee']);
  });

  it('does not choose between employees with the same name', async () => {
    const data = buildTeam([anEmployee({ name: 'Dana' }), anEmployee({ name: 'Dana' })]);
    expect(getTargets(await importFile(data, buildListOfPeople('Dana')))).toEqual([NOT_IMPORTED]);
  });

  it('reuses a manual assignment for the next file', async () => {
    const team = buildTeam([anEmployee({ id: 'joy', name: 'Joy' })]);
    const { data } = await importFile(team, buildListOfPeople('J Okafor'), { people: { 'J Okafor': 'joy' } });
    expect(getTargets(await importFile(data, buildListOfPeople('J. Okafor')))).toEqual(['joy']);
  });

  it('adds people only up to the free limit', async () => {
    const { data, people } = await importFile(buildTeam(), THREE_PEOPLE);
    expect(getActiveNames(data)).toEqual(['Me', 'Ada', 'Ben']);
    expect(people[2].exceedsFreeLimit).toBe(true);
  });

  it('counts an unarchived employee towards the free limit', async () => {
    const { data } = await importFile(buildTeam([anEmployee({ name: 'Ada', archived: true })]), THREE_PEOPLE);
    expect(getActiveNames(data)).toEqual(['Me', 'Ada', 'Ben']);
  });

  it('gives the free seats to explicit selections first', async () => {
    const { data } = await importFile(buildTeam(), THREE_PEOPLE, { people: { Cleo: NEW_EMPLOYEE } });
    expect(getActiveNames(data)).toEqual(['Me', 'Ada', 'Cleo']);
  });
});
