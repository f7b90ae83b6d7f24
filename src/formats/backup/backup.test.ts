import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { toDocument } from '@/models/planner-data';
import { anyData } from '../../../test/any-data';
import { aShift, aTimeOff, MORNING, someData } from '../../../test/builders';
import { readBackup } from './read-backup';
import { writeBackup } from './write-backup';

const SHIFT = aShift({ templateId: 'morning' });
const DATA = someData({ shifts: [SHIFT] });
const DATA_JSON = strToU8(JSON.stringify(toDocument(DATA)));
const zipOf = (text, options) => zipSync({ 'data.json': strToU8(text) }, options);
const zipWith = (fields) => zipOf(JSON.stringify({ ...toDocument(DATA), ...fields }));

it('restores any data unchanged', () =>
  fc.assert(
    fc.asyncProperty(anyData, async (data) => {
      expect(await readBackup(await writeBackup(data))).toEqual({ ok: true, value: data });
    }),
    { numRuns: 50 },
  ));

it('refuses a backup with any bit flipped, or restores the same data', async () => {
  const zip = await writeBackup(DATA);
  let refused = 0;
  for (let at = 0; at < zip.length; at++) {
    const read = await readBackup(zip.with(at, zip[at] ^ (1 << (at % 8))));
    if (read.ok) expect(read.value).toEqual(DATA);
    else refused++;
  }
  expect(refused).toBeGreaterThan(zip.length / 2);
});

it("carries neither Pro nor the phone's own ids", async () => {
  const own = someData({
    settings: { proUnlocked: true, purchaseId: 'receipt' },
    shifts: [{ ...SHIFT, calendarEventId: '7', reminderId: '8' }],
  });
  const zip = await writeBackup(own);
  const stored = JSON.parse(strFromU8(unzipSync(zip)['data.json']));
  expect(stored).toMatchObject({
    schemaVersion: 1,
    settings: { proUnlocked: false },
    shifts: [{ id: SHIFT.id }],
  });
  expect((await readBackup(zip)).value).toEqual(DATA);
});

it('restores a plain zip with a BOM, nulls and only the basic fields', async () => {
  const document = {
    schemaVersion: 1,
    settings: {
      teamMode: false,
      language: 'it',
      weekStart: 7,
      reminderLeadMin: 30,
      proUnlocked: false,
      purchaseId: null,
    },
    employees: [
      {
        id: 'e',
        name: 'Io',
        colorHex: '#123456',
        contractedHoursDay: 8,
        weeklyHours: 40,
        vacationDaysYear: 20,
        archived: false,
        isSelf: true,
      },
    ],
    templates: [
      {
        id: 't',
        name: 'Riposo',
        start: '00:00',
        end: '00:00',
        breakMin: 0,
        colorHex: '#999999',
        icon: 'sofa',
        isRest: true,
      },
    ],
    shifts: [
      {
        id: 's',
        employeeId: 'e',
        date: '2026-09-02',
        start: '00:00',
        end: '00:00',
        breakMin: 0,
        templateId: 't',
        note: null,
      },
    ],
    patterns: [],
    timeOff: [],
    holidays: [],
    notes: [],
  };
  expect(
    (await readBackup(zipOf(`\uFEFF${JSON.stringify(document, null, 2)}`, { level: 0 }))).value,
  ).toMatchObject({
    employees: [{ workDays: [1, 2, 3, 4, 5], overtimeBasis: 'day' }],
    shifts: { '2026-09': [{ isRest: true }] },
    rotations: [],
  });
});

it('applies the default to an optional field that is null', async () => {
  const zip = zipWith({
    settings: { ...DATA.settings, theme: null, workLimits: null },
    employees: [{ ...DATA.employees[0], workDays: null, overtimeBasis: null, vacationCarryOver: null }],
    rotations: null,
  });
  expect((await readBackup(zip)).value).toEqual(DATA);
});

it.each([
  ['a directory', { 'backup/data.json': DATA_JSON, '__MACOSX/backup/._data.json': new Uint8Array(9) }],
  ['a directory with a backslash separator', { 'backup\\data.json': DATA_JSON }],
  ['the root if a directory has one too', { 'old/data.json': strToU8('{}'), 'data.json': DATA_JSON }],
])('restores the data.json in %s', async (_, entries) => {
  expect((await readBackup(zipSync(entries))).value).toEqual(DATA);
});

it('restores from a directory whose name is not UTF-8', async () => {
  const zip = Buffer.from(zipSync({ 'Marz/data.json': DATA_JSON })).toString('latin1');
  const cp437Zip = Buffer.from(zip.replaceAll('Marz/', 'M\x84rz/'), 'latin1');
  expect((await readBackup(cp437Zip)).value).toEqual(DATA);
});

it.each([
  ['text', strToU8('Dear all'), { code: 'notBackup' }],
  [
    'two backups in one zip',
    zipSync({ 'a/data.json': DATA_JSON, 'b/data.json': DATA_JSON }),
    { code: 'notBackup' },
  ],
  ['an empty file', new Uint8Array(), { code: 'notBackup' }],
  ["another program's zip", zipSync({ 'photo.jpg': new Uint8Array(9) }), { code: 'notBackup' }],
  ["another program's data.json", zipOf('{"recipes":[]}'), { code: 'notBackup' }],
  ['half a zip', zipWith({}).subarray(0, 200), { code: 'damaged' }],
  ['half a document', zipOf('{"schemaVersion":1,'), { code: 'damaged' }],
  ['a newer version', zipOf('{"schemaVersion":2}'), { code: 'newer' }],
  [
    '30 February',
    zipWith({ shifts: [aShift({ date: '2027-02-30' })] }),
    { code: 'invalid', place: 'shifts.0.date' },
  ],
  [
    'a break as long as its shift',
    zipWith({ shifts: [aShift({ start: '08:00', end: '09:00', breakMin: 60 })] }),
    { code: 'invalid', place: 'shifts.0.breakMin' },
  ],
  [
    'a break longer than its template',
    zipWith({ templates: [{ ...MORNING, breakMin: 600 }] }),
    { code: 'invalid', place: 'templates.0.breakMin' },
  ],
  ['an id used twice', zipWith({ shifts: [SHIFT, SHIFT] }), { code: 'invalid', place: 'shifts.1.id' }],
  [
    "nobody's shift",
    zipWith({ shifts: [aShift({ employeeId: 'x' })] }),
    { code: 'invalid', place: 'shifts.0.employeeId' },
  ],
  ['a missing template', zipWith({ templates: [] }), { code: 'invalid', place: 'shifts.0.templateId' }],
  [
    'leave that ends before it starts',
    zipWith({ timeOff: [aTimeOff('2026-09-02', '2026-09-01')] }),
    { code: 'invalid', place: 'timeOff.0' },
  ],
])('refuses %s', async (_, file, error) => {
  expect(await readBackup(file)).toEqual({ ok: false, error });
});

it('refuses a zip that declares too much, without unpacking it', async () => {
  const zip = Buffer.from(zipOf('{}', { level: 0 }));
  zip.writeUInt32LE(2_000_000_000, zip.lastIndexOf('PK\x01\x02') + 24);
  expect((await readBackup(zip)).error).toEqual({ code: 'tooLarge' });
});
