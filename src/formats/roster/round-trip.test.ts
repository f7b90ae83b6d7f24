import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '@/content/languages';
import { clockTimeAt } from '@/models/dates/clock-time';
import { addDays } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import { allShifts } from '@/models/shifts/shift-months';
import { breakFits } from '@/models/shifts/shift-time';
import { aShift, aShiftOf, aTemplate, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { importFile } from '../../../test/importing';
import { AWKWARD_TEXTS, DANA, wordingFor } from '../../../test/rosters';
import { setTimeZone } from '../../../test/time-zones';
import { writeCsv } from '../export/csv/write-csv';
import { writeCalendarFile } from '../export/ics/write-calendar-file';
import { buildRoster } from '../export/roster';
import { writeWorkbook } from '../export/xlsx/write-workbook';
import { writeShiftFile } from '../shift-file/write-shift-file';

setTimeZone('Europe/Berlin');

const RANGE = { from: '2026-09-01', to: '2026-10-31' };
const WRITERS = { CSV: writeCsv, XLSX: writeWorkbook, ICS: writeCalendarFile };

const buildEmptyPlanner = (teamMode) =>
  someData({ templates: [], settings: { teamMode, proUnlocked: true } });

/** Lists the shifts without their ids, in a stable order. */
function describeShifts({ shifts, employees, templates }) {
  return allShifts(shifts)
    .map(({ employeeId, date, start, end, breakMin, isRest, templateId, note }) => ({
      employee: findById(employees, employeeId).name,
      date,
      times: isRest ? 'rest' : `${start}-${end} -${breakMin}`,
      template: findById(templates, templateId)?.name,
      note,
    }))
    .sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
}

async function exportAndImport(data, write, language = 'en') {
  const options = { wording: await wordingFor(language), now: new Date(0) };
  const file = await write(buildRoster(data, RANGE, data.employees), options);
  return (await importFile(buildEmptyPlanner(true), file)).data;
}

describe.each(Object.entries(WRITERS))('%s export', (_, write) => {
  const data = someData({
    employees: [ME, DANA],
    settings: { teamMode: true },
    shifts: [
      aShiftOf(NIGHT, '2026-09-02', { breakMin: 30, note: 'Bring keys' }),
      aShiftOf(REST, '2026-09-03'),
      aShift({ date: '2026-09-04', isRest: true }),
      aShift({ date: '2026-09-05', start: '09:00', end: '05:00', breakMin: 3 }),
      aShift({ date: '2026-09-07', start: '00:00', end: '00:00' }),
      aShift({ date: '2026-09-08', start: '16:00', end: '00:00' }),
      aShift({ date: '2026-09-09', start: '00:00', end: '08:00' }),
      aShiftOf(NIGHT, '2026-10-24'),
      aShift({ employeeId: DANA.id, date: '2026-09-02', start: '07:00', end: '07:00' }),
      aShiftOf(MORNING, '2026-09-10', { employeeId: DANA.id }),
      aShift({ employeeId: DANA.id, date: '2026-09-10', start: '17:20', end: '21:05' }),
    ],
  });

  it.each(LANGUAGES)('imports as the same shifts in the language %s', async (language) => {
    expect(describeShifts(await exportAndImport(data, write, language))).toEqual(describeShifts(data));
  });

  it.each([...AWKWARD_TEXTS, 'Vacation', 'Rest', '6-14'])('preserves the name and note %j', async (text) => {
    const name = text.replace('\n', ' ');
    const template = aTemplate({ name });
    const named = someData({
      employees: [ME, { ...DANA, name }],
      templates: [template],
      settings: { teamMode: true },
      shifts: [aShiftOf(template, '2026-09-02', { employeeId: DANA.id, note: text })],
    });
    expect(describeShifts(await exportAndImport(named, write))).toEqual(describeShifts(named));
  });
});

describe('shift file', () => {
  const time = fc.oneof(fc.constantFrom('00:00', '07:00'), fc.nat(1439).map(clockTimeAt));
  const anyShift = fc
    .record({
      date: fc.nat(60).map((days) => addDays(RANGE.from, days)),
      start: time,
      end: time,
      breakMin: fc.nat(90),
      isRest: fc.boolean(),
      templateId: fc.constantFrom(undefined, NIGHT.id, REST.id),
      note: fc.constantFrom(undefined, ...AWKWARD_TEXTS),
    })
    .filter(breakFits)
    .map(aShift);

  async function sendAndImport(data) {
    const text = writeShiftFile(data, ME, RANGE, { withNotes: true });
    return (await importFile(buildEmptyPlanner(false), text)).data;
  }

  it('imports any shifts unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyShift), async (shifts) => {
        const data = someData({ shifts });
        expect(describeShifts(await sendAndImport(data))).toEqual(describeShifts(data));
      }),
    );
  });

  it('preserves clockChangeMin', async () => {
    const imported = await sendAndImport(
      someData({ shifts: [aShiftOf(NIGHT, '2026-10-24', { clockChangeMin: 60 })] }),
    );
    expect(allShifts(imported.shifts)).toMatchObject([{ clockChangeMin: 60 }]);
  });
});
