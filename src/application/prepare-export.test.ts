import fc from 'fast-check';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { everyonesRoster, narrowedTo } from '@/formats/export/roster';
import { clockTimeAt } from '@/models/dates/clock-time';
import { addDays } from '@/models/dates/iso-date';
import { periodFigures } from '@/models/figures/period-figures';
import { sumBy } from '@/models/lists';
import { workedMinutes } from '@/models/shifts/shift-time';
import { generateData } from '../../dev/demo/generate-data';
import { aShift, ME } from '../../test/builders';
import { DANA, SEPTEMBER, septemberRoster, wordingFor } from '../../test/rosters';
import { testPorts } from '../../test/stand-ins/ports';
import { prepareExport } from './prepare-export';

const wording = await wordingFor('en-GB');
const fileOf = (format, roster, report) => prepareExport(testPorts(), { format, roster, wording }, report);
const textOf = async (format, roster) => new TextDecoder().decode((await fileOf(format, roster)).bytes);

const anyShift = fc
  .record({
    employeeId: fc.constantFrom(ME.id, DANA.id),
    day: fc.integer({ min: -2, max: 31 }),
    start: fc.nat(1439),
    span: fc.integer({ min: 61, max: 1440 }),
    breakMin: fc.nat(60),
    isRest: fc.constantFrom(false, false, true),
  })
  .map(({ day, start, span, ...fields }) =>
    aShift({
      ...fields,
      date: addDays(SEPTEMBER.from, day),
      start: clockTimeAt(start),
      end: clockTimeAt(start + span),
    }),
  );

it('every format adds up to the hours in Stats', async () => {
  const addsUp = fc.asyncProperty(fc.array(anyShift, { minLength: 20, maxLength: 60 }), async (shifts) => {
    const roster = septemberRoster({ shifts });
    const { total, employees } = periodFigures(roster.data, SEPTEMBER, roster.data.employees);
    const hours = expect.closeTo(total.minutes / 60, 3);

    const rows = Papa.parse(await textOf('csv', roster), { header: true, skipEmptyLines: true }).data;
    expect(sumBy(rows, (row) => Number(row.Hours))).toEqual(hours);

    const [list, grid, summary] = await readExcelFile(Buffer.from((await fileOf('xlsx', roster)).bytes));
    const columnSum = ({ data }, column) => sumBy(data, (row) => Number(row[column]) || 0);
    expect([columnSum(list, 6), columnSum(grid, 8), summary.data[3][2]]).toEqual([hours, hours, hours]);

    const events = ICAL.Component.fromString(await textOf('ics', roster)).getAllSubcomponents('vevent');
    const eventMinutes = sumBy(
      events.filter((event) => !event.hasProperty('x-rotalark-rest')),
      (event) =>
        new ICAL.Event(event).duration.toSeconds() / 60 - event.getFirstPropertyValue('x-rotalark-break'),
    );
    expect(eventMinutes).toBe(total.minutes);

    expect((await fileOf('pdf', roster)).html).toContain(
      `${total.shifts} shifts · ${wording.format.hours(total.minutes)}`,
    );

    const sent = JSON.parse(await textOf('shiftfile', narrowedTo(roster, [DANA.id])));
    expect(sumBy(sent.shifts, workedMinutes)).toBe(employees[1].minutes);
  });
  await fc.assert(addsUp, { numRuns: 12 });
});

it.each(['csv', 'ics', 'pdf', 'xlsx'])('a long %s export reports rising progress', async (format) => {
  const data = generateData({ people: 8, years: 1, today: '2026-09-01' });
  const shares = [];
  await fileOf(
    format,
    everyonesRoster(data, { from: '2026-01-01', to: '2026-05-31' }),
    (share) => void shares.push(share),
  );
  expect(new Set(shares).size).toBeGreaterThan(2);
  expect(shares).toEqual([...shares].sort((first, second) => first - second));
  expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

it('no shift file is made of several people', async () => {
  await expect(fileOf('shiftfile', septemberRoster())).rejects.toThrow('one person');
});
