import { describe, expect, it } from 'vitest';
import { allShifts } from '@/models/shifts/shift-months';
import { anEmployee, aShift, aShiftOf, aTimeOff, ME, NIGHT, someData } from '../../../test/builders';
import { getImportError, importFile } from '../../../test/importing';
import { writeShiftFile } from './write-shift-file';

const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30' };
const TIMES = { start: '22:00', end: '06:00', breakMin: 30 };
const SHIFT = { date: '2026-09-02', ...TIMES, name: 'Night', color: '#3B4BA8' };
const EXAMPLE = { format: 'shiftfile', version: 1, employee: { name: 'Dana' }, shifts: [SHIFT] };

describe('writeShiftFile', () => {
  const data = someData({
    employees: [ME, anEmployee({ id: 'dana' })],
    shifts: [
      aShiftOf(NIGHT, '2026-09-02', { note: 'Private', reminderId: 'r', calendarEventId: 'c' }),
      aShiftOf(NIGHT, '2026-09-10'),
      aShiftOf(NIGHT, '2026-10-01'),
      aShift({ employeeId: 'dana' }),
    ],
    timeOff: [aTimeOff('2026-09-10')],
  });

  it('writes only the employee’s shifts in the range', () => {
    expect(JSON.parse(writeShiftFile(data, ME, SEPTEMBER, { withNotes: false }))).toEqual({
      ...EXAMPLE,
      employee: { name: 'Me' },
      range: SEPTEMBER,
      shifts: [{ ...SHIFT, breakMin: 0, color: NIGHT.colorHex, icon: 'moon' }],
    });
  });
});

describe('readShiftFile', () => {
  it.each([
    ['minified', JSON.stringify(EXAMPLE)],
    ['with a BOM and CRLF', `\uFEFF${JSON.stringify(EXAMPLE, null, 2).replaceAll('\n', '\r\n')}`],
    ['with unknown keys', JSON.stringify({ ...EXAMPLE, app: 'x', shifts: [{ ...SHIFT, reminderId: 'r' }] })],
    ['with null values', JSON.stringify({ ...EXAMPLE, range: null, shifts: [{ ...SHIFT, note: null }] })],
  ])('imports the example %s', async (_, text) => {
    const { changes } = await importFile(someData(), text);
    expect(changes.add).toEqual([
      {
        id: expect.any(String),
        employeeId: ME.id,
        date: SHIFT.date,
        ...TIMES,
        isRest: false,
        templateId: NIGHT.id,
      },
    ]);
  });

  it('creates a missing template with the file’s colour', async () => {
    const { data } = await importFile(someData({ templates: [] }), JSON.stringify(EXAMPLE));
    expect(data.templates).toMatchObject([{ name: 'Night', colorHex: '#3B4BA8', icon: 'moon', ...TIMES }]);
  });

  it('uses `range` as the dates that Replace clears', async () => {
    const recipient = someData({ shifts: [aShift({ date: '2026-09-30' }), aShift({ date: '2026-10-01' })] });
    const { data } = await importFile(recipient, JSON.stringify({ ...EXAMPLE, range: SEPTEMBER }), {
      mode: 'replace',
    });
    expect(allShifts(data.shifts).map(({ date }) => date)).toEqual(['2026-09-02', '2026-10-01']);
  });

  it('clears `range` by default if the file has no shifts', async () => {
    const recipient = someData({ shifts: [aShift({ date: '2026-09-30' })] });
    const { data } = await importFile(
      recipient,
      JSON.stringify({ ...EXAMPLE, range: SEPTEMBER, shifts: [] }),
    );
    expect(allShifts(data.shifts)).toEqual([]);
  });

  it.each([
    ['another format', { format: 'other' }, { code: 'unknownFormat' }],
    ['a newer version', { version: 2 }, { code: 'unknownVersion' }],
    ['no version', { version: undefined }, { code: 'unknownVersion' }],
    ['no shifts key', { shifts: undefined }, { code: 'invalid', location: 'shifts' }],
    [
      '30 February',
      { shifts: [SHIFT, { ...SHIFT, date: '2026-02-30' }] },
      { code: 'invalid', location: 'shifts.1.date' },
    ],
    [
      'a break as long as its shift',
      { shifts: [{ ...SHIFT, breakMin: 480 }] },
      { code: 'invalid', location: 'shifts.0.breakMin' },
    ],
    [
      'a reversed range',
      { range: { from: '2026-09-30', to: '2026-09-01' } },
      { code: 'invalid', location: 'range' },
    ],
    ['too many shifts', { shifts: Array(100_001).fill(0) }, { code: 'entries' }],
  ])('rejects a file with %s', async (_, overrides, expectedError) => {
    expect(await getImportError(JSON.stringify({ ...EXAMPLE, ...overrides }))).toEqual(expectedError);
  });

  it('rejects a truncated file', async () => {
    expect(await getImportError(JSON.stringify(EXAMPLE).slice(0, 90))).toEqual({ code: 'damaged' });
  });
});
