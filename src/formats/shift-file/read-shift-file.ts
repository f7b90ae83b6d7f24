import * as v from 'valibot';
import { rangeAround } from '@/models/dates/date-range';
import { colorField, dateField, optionalField } from '@/models/fields';
import type { FileRoster, RosterEntry } from '@/models/importing/file-roster';
import { fail, succeed, type Result } from '@/models/result';
import { shiftSchema } from '@/models/shifts/shift-schema';
import { breakFits } from '@/models/shifts/shift-time';
import { IMPORT_LIMITS, type ImportError } from '../roster/import-limits';
import { SHIFT_FILE_HEAD } from './shift-file-layout';

const headerSchema = v.object({
  format: v.literal(SHIFT_FILE_HEAD.format),
  version: v.optional(v.unknown()),
  shifts: v.optional(v.unknown()),
});

const fileShiftSchema = v.pipe(
  v.object({
    ...v.pick(shiftSchema, ['date', 'start', 'end', 'isRest', 'clockChangeMin', 'note']).entries,
    breakMin: v.nullish(shiftSchema.entries.breakMin, 0),
    name: optionalField(v.string()),
    // An invalid `color` or `icon` falls back to the default instead of rejecting the file.
    color: v.fallback(optionalField(colorField), undefined),
    icon: v.fallback(optionalField(v.string()), undefined),
  }),
  v.forward(
    v.check((shift) => breakFits(shift)),
    ['breakMin'],
  ),
);

const bodySchema = v.object({
  employee: optionalField(v.object({ name: optionalField(v.string()) })),
  range: optionalField(
    v.pipe(
      v.object({ from: dateField, to: dateField }),
      v.check(({ from, to }) => from <= to),
    ),
  ),
  shifts: v.array(fileShiftSchema),
});

export function readShiftFile(text: string): Result<FileRoster, ImportError> {
  const { success, output: json } = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!success) return fail({ code: 'damaged' });
  if (!v.is(headerSchema, json)) return fail({ code: 'unknownFormat' });
  if (json.version !== SHIFT_FILE_HEAD.version) return fail({ code: 'unknownVersion' });
  if (Array.isArray(json.shifts) && json.shifts.length > IMPORT_LIMITS.entries)
    return fail({ code: 'entries' });
  const body = v.safeParse(bodySchema, json, { abortEarly: true });
  if (!body.success) return fail({ code: 'invalid', location: v.getDotPath(body.issues[0]) ?? '' });

  const { employee, range, shifts } = body.output;
  const person = employee?.name?.trim() ?? '';
  const entries = shifts.map(({ date, note, color, ...shift }, index): RosterEntry => ({
    rowNumber: index + 1,
    person,
    date,
    note,
    content: { kind: 'shift', ...shift, colorHex: color },
  }));
  const dates = shifts.map(({ date }) => date).concat(range ? [range.from, range.to] : []);
  if (dates.length === 0) return fail({ code: 'noShifts' });
  return succeed({ entries, people: [person], range: rangeAround(dates), skipped: [], hints: new Map() });
}
