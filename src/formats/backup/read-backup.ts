import * as v from 'valibot';
import { findBrokenLink } from '@/models/document-links';
import { documentSchema, type PlannerDocument } from '@/models/document-schema';
import { findById } from '@/models/lists';
import { fromDocument, SCHEMA_VERSION, type PlannerData } from '@/models/planner-data';
import { fail, succeed, type Result } from '@/models/result';
import { shiftSchema } from '@/models/shifts/shift-schema';
import { breakFits } from '@/models/shifts/shift-time';
import { ignoreProgress, type ReportProgress } from '../progress';
import { unzipBackup, type UnzipFailure } from './unzip-backup';

/** `place` is a path into data.json, such as `shifts.12.date`. */
export type BackupFailure = { code: UnzipFailure | 'newer' | 'invalid'; place?: string };

const SHIFTS_PER_STEP = 500;

const versionSchema = v.object({ schemaVersion: v.number() });
// The shifts are checked afterwards, a few at a time.
const outlineSchema = v.object({ ...documentSchema.entries, shifts: v.custom<unknown[]>(Array.isArray) });

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

const invalidAt = (...path: (string | number | null)[]): Result<never, BackupFailure> =>
  fail({ code: 'invalid', place: path.filter((step) => step !== null).join('.') });

async function readDocument(
  json: unknown,
  report: ReportProgress,
): Promise<Result<PlannerDocument, BackupFailure>> {
  if (json === undefined) return fail({ code: 'damaged' });
  if (!v.is(versionSchema, json)) return fail({ code: 'notBackup' });
  if (json.schemaVersion > SCHEMA_VERSION) return fail({ code: 'newer' });
  const outline = v.safeParse(outlineSchema, json, { abortEarly: true });
  if (!outline.success) return invalidAt(v.getDotPath(outline.issues[0]));

  const shifts: PlannerDocument['shifts'] = [];
  for (const record of outline.output.shifts) {
    if (shifts.length % SHIFTS_PER_STEP === 0) await report(shifts.length / outline.output.shifts.length);
    const shift = v.safeParse(shiftSchema, record);
    if (!shift.success) return invalidAt('shifts', shifts.length, v.getDotPath(shift.issues[0]));
    // These name things on the phone that made the backup. Here they could be anyone's.
    delete shift.output.calendarEventId;
    delete shift.output.reminderId;
    shifts.push(shift.output);
  }
  return succeed({ ...outline.output, shifts });
}

/** Returns the path of the first break that is as long as its work shift or template. */
function findInvalidBreak({ templates, shifts }: PlannerDocument): string | undefined {
  const templateIndex = templates.findIndex((template) => !breakFits(template));
  if (templateIndex >= 0) return `templates.${templateIndex}.breakMin`;
  const shiftIndex = shifts.findIndex(
    (shift) => !breakFits(shift) && !(shift.isRest ?? findById(templates, shift.templateId)?.isRest),
  );
  return shiftIndex >= 0 ? `shifts.${shiftIndex}.breakMin` : undefined;
}

export async function readBackup(
  zip: Uint8Array,
  report: ReportProgress = ignoreProgress,
): Promise<Result<PlannerData, BackupFailure>> {
  const entry = await unzipBackup(zip, (share) => report(share * 0.3));
  if (!entry.ok) return fail({ code: entry.error });
  const document = await readDocument(parseJson(entry.value), (share) => report(0.3 + share * 0.7));
  if (!document.ok) return document;
  const invalidPath = findBrokenLink(document.value) ?? findInvalidBreak(document.value);
  return invalidPath ? invalidAt(invalidPath) : succeed(fromDocument(document.value));
}
