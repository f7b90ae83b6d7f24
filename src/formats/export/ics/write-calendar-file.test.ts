import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { AFTERNOON, aShift, aShiftOf, ME, MORNING, NIGHT } from '../../../../test/builders';
import {
  AWKWARD_TEXTS,
  DANA,
  rosterSaying,
  septemberRoster,
  septemberTeam,
  wordingFor,
} from '../../../../test/rosters';
import { inEveryTimeZone } from '../../../../test/time-zones';
import { everyonesRoster, narrowedTo } from '../roster';
import { writeCalendarFile } from './write-calendar-file';

const wording = await wordingFor('en-GB');
const fileOf = (roster, now = '2026-09-01T07:00Z') =>
  writeCalendarFile(roster, { wording, now: new Date(now) });

async function eventsOf(roster, now) {
  const calendar = ICAL.Component.fromString(await fileOf(roster, now));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

describe('the calendar file', () => {
  it('names people only in a team’s events', async () => {
    const titles = async (roster) => (await eventsOf(roster)).map(({ summary }) => summary);
    expect(await titles(septemberRoster())).toEqual([
      'Dana · Shift',
      'Me · Night',
      'Me · Rest',
      'Me · Shift',
    ]);
    expect(await titles(narrowedTo(septemberRoster(), [ME.id]))).toEqual(['Night', 'Rest', 'Shift']);
  });

  inEveryTimeZone(() => {
    it('keeps the wall clock’s times, and rest as a whole day', async () => {
      const [wholeDay, night, rest] = await eventsOf(septemberRoster());
      expect(wholeDay.duration.toSeconds()).toBe(24 * 3600);
      expect(night.startDate.toJSDate()).toEqual(new Date(2026, 8, 2, 22));
      expect(night.endDate.toJSDate()).toEqual(new Date(2026, 8, 3, 6));
      expect([rest.startDate, rest.endDate].map(String)).toEqual(['2026-09-03', '2026-09-04']);
    });
  });

  it('lasts nine hours on the night that the clocks go back', async () => {
    const data = septemberTeam({ shifts: [aShiftOf(NIGHT, '2026-10-24')] });
    const [night] = await eventsOf(everyonesRoster(data, { from: '2026-10-24', to: '2026-10-24' }));
    expect(night.duration.toSeconds()).toBe(9 * 3600);
  });

  it('gives each shift its own id', async () => {
    const shifts = [
      aShiftOf(MORNING, '2026-09-02'),
      aShift(),
      aShift({ employeeId: DANA.id }),
      aShift({ date: '2026-09-03' }),
    ];
    expect(new Set((await eventsOf(septemberRoster({ shifts }))).map(({ uid }) => uid)).size).toBe(4);
  });

  it('makes a repainted day a later version of the same event', async () => {
    const dayOf = (template) => septemberRoster({ shifts: [aShiftOf(template, '2026-09-02')] });
    const [first] = await eventsOf(dayOf(MORNING));
    const [second] = await eventsOf(dayOf(AFTERNOON), '2026-09-01T07:05Z');
    expect(second.uid).toBe(first.uid);
    expect(second.sequence).toBeGreaterThan(first.sequence);
  });

  it.each(AWKWARD_TEXTS)('keeps %j as text', async (text) => {
    const [{ summary, description, component }] = await eventsOf(rosterSaying(text));
    expect([summary, description]).toEqual([`${text} · ${text}`, text]);
    expect(component.getFirstPropertyValue('x-rotalark-employee')).toBe(text);
  });

  it('lets no note start a line or outgrow one', async () => {
    const file = await fileOf(rosterSaying(`a\rEND:VEVENT\r\nBEGIN:VEVENT\0${'é🌙 x'.repeat(60)}`));
    const lines = file.split(/\r\n|\r|\n/);
    expect(lines.filter((line) => /^(BEGIN|END):VEVENT/.test(line))).toHaveLength(2);
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    expect(file).not.toContain('\0');
  });
});
