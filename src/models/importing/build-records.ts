import type { NewId } from '../changes/change-set';
import { findById, perVersion } from '../lists';
import { SHIFT_NOTE_LENGTH, type Slot } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import { STOCK_TEMPLATES } from '../templates/stock-templates';
import type { ShiftTemplate } from '../templates/template-schema';
import { cutToLength, nameKey } from '../typed-text';
import type { LeaveDay } from './build-time-off';
import type { EntryContent, FileShift, RosterEntry, SkippedEntry } from './file-roster';
import type { CodeMatch } from './match-codes';
import { NOT_IMPORTED } from './match-people';
import { createTemplateMatcher } from './match-templates';

type ShiftFields = Omit<Shift, 'id' | keyof Slot>;

/** At most one property is set. None is set for an ignored code. */
type ResolvedContent = { shift?: ShiftFields; leave?: Omit<LeaveDay, keyof Slot>; unknownCode?: string };

type Matches = {
  templates: readonly ShiftTemplate[];
  codes: readonly CodeMatch[];
  employeeIdByName: ReadonlyMap<string, string>;
};

/** The records of people who are not imported have the `employeeId` `NOT_IMPORTED`. */
type Records = {
  shifts: Shift[];
  leaveDays: LeaveDay[];
  newTemplates: ShiftTemplate[];
  skipped: SkippedEntry[];
};

function getShiftFields(shift: FileShift, template: ShiftTemplate | undefined): ShiftFields {
  const { start, end, breakMin, clockChangeMin, name } = shift;
  // Without `isRest` in the file, a shift with working times is work even if a rest template has its name.
  const fields: ShiftFields = {
    start,
    end,
    breakMin,
    isRest: shift.isRest ?? (start === end && template?.isRest === true),
  };
  if (clockChangeMin) fields.clockChangeMin = clockChangeMin;
  if (template) fields.templateId = template.id;
  else if (name?.trim()) fields.note = name;
  return fields;
}

export function buildRecords(
  entries: readonly RosterEntry[],
  { templates, codes, employeeIdByName }: Matches,
  newId: NewId,
): Records {
  const { newTemplates, matchTemplate } = createTemplateMatcher(templates, newId);
  const meaningByKey = new Map(codes.map(({ key, meaning }) => [key, meaning]));
  const resolveShift = (shift: FileShift): ResolvedContent => ({
    shift: getShiftFields(shift, matchTemplate(shift)),
  });

  function resolveCode(code: string): ResolvedContent {
    const meaning = meaningByKey.get(nameKey(code));
    switch (meaning?.kind) {
      case 'template': {
        const template = findById(templates, meaning.templateId);
        return template ? { shift: getShiftFields(template, template) } : { unknownCode: code };
      }
      case 'times':
        return resolveShift({ ...meaning, name: code, isRest: false });
      case 'rest':
        return resolveShift({ ...STOCK_TEMPLATES.rest, breakMin: 0, isRest: true });
      case 'vacation':
      case 'sick':
        return { leave: { type: meaning.kind } };
      case 'ignore':
        return {};
      default:
        return { unknownCode: code };
    }
  }

  const resolveContent = perVersion((content: EntryContent): ResolvedContent => {
    if (content.kind === 'shift') return resolveShift(content);
    if (content.kind === 'code') return resolveCode(content.code);
    return { leave: { type: 'permit', startTime: content.start, endTime: content.end } };
  });

  const records: Records = { shifts: [], leaveDays: [], newTemplates, skipped: [] };
  for (const { rowNumber, person, date, content, note } of entries) {
    const { shift: fields, leave, unknownCode } = resolveContent(content);
    const employeeId = employeeIdByName.get(person) ?? NOT_IMPORTED;
    if (leave) records.leaveDays.push({ employeeId, date, ...leave });
    if (unknownCode) records.skipped.push({ rowNumber, text: unknownCode, reason: 'unknownCode' });
    if (!fields) continue;
    const shift = { id: newId(), employeeId, date, ...fields };
    if (fields.note || note)
      shift.note = cutToLength(`${fields.note ?? ''}\n${note ?? ''}`, SHIFT_NOTE_LENGTH);
    records.shifts.push(shift);
  }
  return records;
}
