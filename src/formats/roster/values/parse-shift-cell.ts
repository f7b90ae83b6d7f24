import { minuteOfDay } from '@/models/dates/clock-time';
import { hasDigits, hasLetters } from '../cells/sheet';
import { parseBreak } from './parse-break';
import { findTimeRanges, normalizeTimeText, resolveTimeRange, type TimeRange } from './parse-time';

export type CellShift = { range: TimeRange; label: string };

/** A valid cell without `shifts` is a code such as `F` or `OFF`. An invalid cell has unparsable times. */
export type ShiftCell = { shifts: CellShift[]; breakMin: number; isValid: boolean };

const CODE_CELL: ShiftCell = { shifts: [], breakMin: 0, isValid: true };
const INVALID_CELL: ShiftCell = { shifts: [], breakMin: 0, isValid: false };

const MAX_CELL_LENGTH = 300;
const BREAK_WORD = '(?:unpaid )?(?:meal break|lunch break|break|lunch|pausa|pause|descanso)';
const DURATION = String.raw`\d[\d:.,]*(?: ?h(?:ours?|rs?)?(?![a-z]))?(?: ?\d*(?:minut[a-z]+|mins?|mn?|')(?![a-z])|\d\d)?`;

/** Matches `break 30`, `break 12-13`, `30 min break` and `(30 min)`. */
const INLINE_BREAK = new RegExp(
  [
    String.raw`\b${BREAK_WORD}:? ?(${DURATION}(?: ?- ?${DURATION})?)`,
    String.raw`(?<![\d:.]|- ?)(${DURATION}) ?(?:de |di )?${BREAK_WORD}`,
    String.raw`\(-?(\d+ ?(?:mins?|mn?|'))\)`,
  ].join('|'),
  'i',
);

/** Matches `(7.5)`, `8 hrs` and `+1`, which follow from the times. */
const REDUNDANT_ANNOTATION =
  /[([] ?\d\d?(?:[.,:]\d\d?)? ?(?:h|hrs?|hours|std\.?)? ?[)\]]|\b\d\d?(?:[.,]\d\d?)? ?(?:hrs?|hours|std|ore|horas)\b|\(?\+1\b ?(?:day|d)?\)?/gi;

const STOP_WORD = /^(from|and|dalle|ore|e|von|und|de|y|y de|et|et de|h|uhr)$/i;

/** Matches digits around a separator without any word, such as `9-25`. */
const MALFORMED_RANGE = /^(?=.*[-/])([^a-z]|[ap]m?|h)+$/is;

function cleanLabel(text: string): string {
  const label = text
    .replace(REDUNDANT_ANNOTATION, ' ')
    .replace(/\(\s*\)|\[\s*\]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s)\],;:/|+&=.·-]+|[\s([,;:/|+&=·-]+$/g, '')
    .replace(/^\(([^()]*)\)$/, '$1');
  return STOP_WORD.test(label) ? '' : label;
}

const hasUnpairedTime = (label: string): boolean =>
  /\d[:h]\d\d|\d ?[ap]m\b|^\d+h$/i.test(label) || (hasDigits(label) && !hasLetters(label));

/** Returns the text before, between and after `ranges`. */
function splitAroundRanges(text: string, ranges: readonly TimeRange[]): string[] {
  const offsets = [0, ...ranges.map((range) => range.index + range.text.length)];
  return offsets.map((offset, index) => cleanLabel(text.slice(offset, ranges[index]?.index)));
}

/** Parses the time ranges in a cell with their labels. `earliestStart` applies to the first range. */
export function parseShiftCell(cell: string, earliestStart: number = 0): ShiftCell {
  const isSpreadsheetError = cell.startsWith('#');
  if (isSpreadsheetError || cell.length > MAX_CELL_LENGTH) return INVALID_CELL;
  const normalized = normalizeTimeText(cell);
  if (!hasDigits(normalized)) return CODE_CELL;

  const breakMatch = INLINE_BREAK.exec(normalized);
  // Without a preceding range, as in "Lunch 11-15", the break word is the shift's label.
  const hasBreak = breakMatch !== null && findTimeRanges(normalized.slice(0, breakMatch.index)).length > 0;
  const text = hasBreak ? normalized.replace(INLINE_BREAK, ' ') : normalized;
  const ranges = findTimeRanges(text);
  if (ranges.length === 0) return MALFORMED_RANGE.test(text) ? INVALID_CELL : CODE_CELL;

  const segments = splitAroundRanges(text, ranges);
  if (segments.some(hasUnpairedTime)) return INVALID_CELL;
  const labels = segments[0] ? segments : segments.slice(1);
  const shifts: CellShift[] = [];
  for (const [index, range] of ranges.entries()) {
    const previous = shifts.at(-1);
    shifts.push({
      range: { ...range, earliestStart: previous ? getEndMinute(previous) : earliestStart },
      label: labels[index] ?? '',
    });
  }
  const breakMin = hasBreak ? parseBreak(breakMatch.slice(1).find(Boolean) ?? '') : 0;
  return { shifts, breakMin, isValid: true };
}

/** Returns the minute of the day at which the shift ends on a 12-hour clock. */
export function getEndMinute({ range }: CellShift): number {
  return minuteOfDay(resolveTimeRange(range, 'h12').end);
}

export const hasTimeRange = (cell: string): boolean => parseShiftCell(cell).shifts.length > 0;

/** Turns "Shift: 18:00-21:00" into "Shift". */
export const removeTimeRange = (title: string): string => parseShiftCell(title).shifts[0]?.label ?? title;

/** A numeric cell drops the trailing zero of 8.30, and 8.5 is decimal hours. */
const expandNumericTime = (cell: string): string =>
  cell.replace(/^(\d\d?)[.,]0$/, '$1:00').replace(/^(\d\d?)[.,][35]$/, '$1:30');

/** Combines a start cell and an end cell into the text of one cell. Both may hold a code instead of a time. */
export function joinTimeCells(start: string, end: string): string {
  const startLines = start.split('\n');
  const endLines = end.split('\n');
  if (startLines.length > 1 && startLines.length === endLines.length)
    return startLines.map((line, index) => joinTimeCells(line, endLines[index] ?? '')).join('\n');
  const range = `${expandNumericTime(start)} - ${expandNumericTime(end)}`;
  // "noon" to "midnight" has no digits. Equal words are one code in a merged cell.
  if (hasDigits(range) || (start !== end && hasTimeRange(range))) return range;
  return hasLetters(start) || !end ? start : end;
}
