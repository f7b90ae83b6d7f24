import { MINUTES_PER_DAY } from '@/models/dates/clock-time';
import { isIsoDate } from '@/models/dates/iso-date';
import type { EntryContent, SkipReason } from '@/models/importing/file-roster';
import { fail, succeed, type Result } from '@/models/result';
import { breakFits, endsNextDay, spanMinutes, type Times } from '@/models/shifts/shift-time';
import { STOCK_TEMPLATES } from '@/models/templates/stock-templates';
import { hasDigits, hasLetters } from '../cells/sheet';
import { classifyKeyword, isAbsenceKind } from '../keywords/cell-keywords';
import { MAX_ENTRY_DAYS, type RawContent } from '../layout/layout';
import { parseShiftCell, removeTimeRange } from '../values/parse-shift-cell';
import { resolveTimeRange, type HourCycle, type TimeRange } from '../values/parse-time';

/** `endsAt24` marks an end of `24:00`, which a grid may continue in the next day's cell. */
type DayContent = { dayOffset: number; content: EntryContent; endsAt24?: boolean };

export type ContentResult = Result<DayContent[], SkipReason>;

type TimedEntry = {
  raw: RawContent;
  range: TimeRange;
  times: Times;
  name: string | undefined;
  breakMin: number;
  endDayOffset: number | undefined;
};

const MAX_CODE_LENGTH = 60;
const MAX_PERMIT_MINUTES = 5 * 60;

/** Next to times, a shorter label such as "K" is more likely a workplace than an absence. */
const MIN_ABSENCE_LABEL_LENGTH = 3;

function toCodeDays(code: string, lastDayOffset: number): ContentResult {
  if (code === '' || code.length > MAX_CODE_LENGTH) return fail('noTimes');
  if (lastDayOffset < 0 || lastDayOffset >= MAX_ENTRY_DAYS) return fail('invalidDuration');
  const content: EntryContent = { kind: 'code', code: code.replace(/\s+/g, ' ') };
  return succeed(Array.from({ length: lastDayOffset + 1 }, (_, dayOffset) => ({ dayOffset, content })));
}

/** Scheduling tools write `00:00-00:00` or `00:00-23:59` for a day without working times. */
function hasPlaceholderTimes({ range, times, name, endDayOffset }: TimedEntry): boolean {
  if (range.start.minutes !== 0 || endDayOffset) return false;
  return range.end.minutes === 0 || (times.end === '23:59' && !name);
}

/** Handles leave and all-day entries that carry times. Returns `undefined` for a work shift. */
function toTimedAbsence(entry: TimedEntry): ContentResult | undefined {
  const { raw, range, times, endDayOffset } = entry;
  if (raw.isRest === false) return undefined;
  const label = entry.name ?? range.text;
  const kind = label.length >= MIN_ABSENCE_LABEL_LENGTH ? classifyKeyword(label) : null;
  const isPartOfDay = !endDayOffset && spanMinutes(times) <= MAX_PERMIT_MINUTES;
  const isPermit =
    kind === 'permit' ? !hasPlaceholderTimes(entry) : isPartOfDay && (kind === 'vacation' || kind === 'sick');
  if (isPermit) return succeed([{ dayOffset: 0, content: { kind: 'permit', ...times } }]);
  if (!isAbsenceKind(kind) && !raw.isAllDay && !hasPlaceholderTimes(entry)) return undefined;
  return toCodeDays(label, endDayOffset ? endDayOffset - Number(endsNextDay(times)) : 0);
}

function hasConsistentEndDate({ raw, times, endDayOffset }: TimedEntry): boolean {
  if (endDayOffset === undefined || endDayOffset === Number(endsNextDay(times))) return true;
  // Many spreadsheets repeat the start date as the end date of a night shift.
  return endDayOffset === 0 && times.start !== times.end && !raw.is24Hour;
}

function toWorkShift(entry: TimedEntry): ContentResult {
  const { raw, range, times, name, breakMin } = entry;
  if (raw.isRest !== false && classifyKeyword(name ?? '') === 'cancelled') return fail('cancelled');
  if (entry.endDayOffset === 0 && times.start === times.end) return fail('noEnd');
  if (!hasConsistentEndDate(entry)) return fail('invalidDuration');
  if (!breakFits({ ...times, breakMin })) return fail('invalidBreak');
  const content: EntryContent = {
    kind: 'shift',
    ...times,
    breakMin,
    name,
    isRest: false,
    clockChangeMin: raw.clockChangeMin,
  };
  const dayOffset = range.start.minutes === MINUTES_PER_DAY ? 1 : 0;
  return succeed([{ dayOffset, content, endsAt24: range.end.minutes === MINUTES_PER_DAY }]);
}

/** `endDayOffset` is the number of days from the entry's date to its end date, if it has one. */
export function parseContent(
  raw: RawContent,
  endDayOffset: number | undefined,
  hourCycle: HourCycle,
): ContentResult {
  const { label = '' } = raw;
  if (raw.isRest) {
    const content: EntryContent = {
      kind: 'shift',
      ...STOCK_TEMPLATES.rest,
      breakMin: 0,
      name: label,
      isRest: true,
    };
    return succeed([{ dayOffset: 0, content }]);
  }

  const hasText = hasDigits(raw.text) || hasLetters(raw.text) || !label;
  const text = hasText ? raw.text : label;
  const cell = parseShiftCell(text, raw.earliestStart);
  if (!cell.isValid) return fail(isIsoDate(text) ? 'convertedToDate' : 'invalidTimes');
  if (cell.shifts.length === 0) return toCodeDays(text, endDayOffset ?? 0);

  const rowLabel = hasText ? removeTimeRange(label) : '';
  const contents: DayContent[] = [];
  for (const [index, { range, label: cellLabel }] of cell.shifts.entries()) {
    const entry: TimedEntry = {
      raw,
      range,
      times: resolveTimeRange(range, raw.is24Hour ? 'h24' : hourCycle),
      // A row that is marked as work keeps its label verbatim, and an empty label means a custom shift.
      name: raw.isRest === false ? label : rowLabel || cellLabel || undefined,
      breakMin: index === 0 ? cell.breakMin + (raw.breakMin ?? 0) : 0,
      endDayOffset,
    };
    const result = toTimedAbsence(entry) ?? toWorkShift(entry);
    if (!result.ok) return result;
    contents.push(...result.value);
  }
  return succeed(contents);
}
