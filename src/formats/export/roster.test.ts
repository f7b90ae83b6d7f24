import { describe, expect, it } from 'vitest';
import { anEmployee, aTimeOff, ME } from '../../../test/builders';
import { DANA, septemberRoster, septemberTeam, wordingFor } from '../../../test/rosters';
import { buildRoster, narrowedTo } from './roster';
import { rosterFileName, rosterTotals } from './roster-wording';

const wording = await wordingFor('en-GB');
const places = (list) => list.map(({ employee, date }) => `${employee.name} ${date.slice(8)}`);

describe('a roster', () => {
  it('lists the range’s shifts by start, and sets aside those that leave displaces', () => {
    const roster = septemberRoster();
    expect(places(roster.shifts)).toEqual(['Dana 02', 'Me 02', 'Me 03', 'Me 06']);
    expect(places(roster.leftOut)).toEqual(['Dana 08']);
    expect(rosterTotals(wording, roster)).toBe('3 shifts · 41.5 h');
  });

  it('holds nothing of people who were not chosen', () => {
    const { shifts, leftOut, absences } = narrowedTo(septemberRoster(), [ME.id]);
    expect(places([...shifts, ...leftOut, ...absences])).toEqual(['Me 02', 'Me 03', 'Me 06']);
  });

  it('is only mine without team mode', () => {
    expect(septemberRoster({ settings: { teamMode: false } }).employees).toEqual([ME]);
  });

  it('takes in archived people only where they have something in the range', () => {
    const employees = [
      ME,
      { ...DANA, archived: true },
      anEmployee({ name: 'Gone', archived: true }),
      anEmployee({ name: 'New' }),
    ];
    expect(septemberRoster({ employees }).employees.map(({ name }) => name)).toEqual(['Me', 'Dana', 'New']);
  });

  it('shows a day of leave once, and no request that is not approved', () => {
    const timeOff = [
      aTimeOff('2026-09-21', '2026-09-22'),
      aTimeOff('2026-09-22', '2026-09-22', { type: 'sick' }),
      aTimeOff('2026-09-23', '2026-09-23', { status: 'pending' }),
      aTimeOff('2026-09-24', '2026-09-24', { status: 'rejected' }),
    ];
    expect(septemberRoster({ timeOff }).absences.map(({ date, request }) => [date, request.type])).toEqual([
      ['2026-09-21', 'vacation'],
      ['2026-09-22', 'sick'],
    ]);
  });
});

describe('a file’s name', () => {
  const nameOf = (name, from = '2026-09-01', to = '2026-09-30') =>
    rosterFileName(wording, buildRoster(septemberTeam(), { from, to }, [anEmployee({ name })]));

  it('tells whose shifts and when', async () => {
    expect(nameOf('Dana')).toBe('Shifts-Dana-2026-09');
    expect(nameOf('Dana', '2026-01-01', '2026-12-31')).toBe('Shifts-Dana-2026');
    expect(nameOf('Dana', '2026-09-07', '2026-09-13')).toBe('Shifts-Dana-2026-09-07_2026-09-13');
    expect(rosterFileName(await wordingFor('de'), septemberRoster())).toBe('Schichten-Team-2026-09');
    expect(rosterFileName(wording, septemberRoster({ settings: { teamMode: false } }))).toBe(
      'Shifts-2026-09',
    );
  });

  it('includes the user’s name in single mode once it is set', () => {
    const roster = septemberRoster({ employees: [{ ...ME, name: 'Ana' }], settings: { teamMode: false } });
    expect(rosterFileName(wording, roster)).toBe('Shifts-Ana-2026-09');
  });

  it.each([
    ['Inès 李 🌙', 'Shifts-Inès-李-🌙-2026-09'],
    ['../a\\b:c', 'Shifts-a-b-c-2026-09'],
    ['=1+1 <b>&"x",\n[50%]', 'Shifts-1-1-b-x-50-2026-09'],
    ['a\u202Efdp\uD83C', 'Shifts-a-fdp-2026-09'],
    ['???', 'Shifts-2026-09'],
  ])('keeps only what is safe of %j', (name, expected) => {
    expect(nameOf(name)).toBe(expected);
  });

  it('fits a file system however long the person’s name', () => {
    expect(Buffer.byteLength(`${nameOf('🌙'.repeat(300), '2026-09-07')}.shiftfile`)).toBeLessThan(255);
  });
});
