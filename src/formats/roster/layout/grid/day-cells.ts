import { getDistinctCells, hasDigits, hasLetters } from '../../cells/sheet';
import { classifyKeyword, isAbsenceKind } from '../../keywords/cell-keywords';
import type { ColumnRole } from '../../keywords/column-keywords';
import { parseBreak } from '../../values/parse-break';
import { getEndMinute, hasTimeRange, joinTimeCells, parseShiftCell } from '../../values/parse-shift-cell';
import { isTime, parseTime } from '../../values/parse-time';
import type { RawContent } from '../layout';

/** One of the cells of a person's day. `role` and `isAfternoon` come from its row label or column header. */
export type DayCell = { text: string; role: ColumnRole | undefined; isAfternoon: boolean };

const DETAIL_ROLES: (ColumnRole | undefined)[] = ['start', 'end', 'break', 'hours', 'note'];
const EARLIEST_AFTERNOON_START = 11 * 60;

export const isDetailRole = (role: ColumnRole | undefined): boolean => DETAIL_ROLES.includes(role);

export const isNumeric = (text: string): boolean => /^[+-]?\d+([.,:]\d+)*( ?h)?$/i.test(text);

const getTextsByRole = (cells: readonly DayCell[], role: ColumnRole): string[] =>
  cells.filter((cell) => cell.role === role).map(({ text }) => text);

/** Pairs unlabelled times while they ascend. The values after that are a break or a total. */
function pairTimes(times: readonly string[]): string[] {
  const ranges: string[] = [];
  let previousEnd = 0;
  for (let index = 0; index + 1 < times.length; index += 2) {
    const [start = '', end = ''] = times.slice(index, index + 2);
    if (parseTime(start) < previousEnd) break;
    ranges.push(joinTimeCells(start, end));
    previousEnd = parseTime(end) > parseTime(start) ? parseTime(end) : Infinity;
  }
  return ranges;
}

/** Joins separate start and end cells into ranges. */
function joinRanges(cells: readonly DayCell[], unlabelled: readonly string[]): string[] {
  const starts = getTextsByRole(cells, 'start');
  const ends = getTextsByRole(cells, 'end');
  if (starts.length > 0)
    return starts.map((start, index) => joinTimeCells(start, ends[index] ?? '')).filter(Boolean);
  const isMergedCell = new Set(unlabelled).size < 2;
  return isMergedCell ? [] : pairTimes(unlabelled.filter(isTime));
}

/** Sets `earliestStart`, so that `6-11` after `10-3` or under "PM" is an evening on a 12-hour clock. */
function toTimedContents(
  texts: readonly string[],
  cells: readonly DayCell[],
  label: string | undefined,
): RawContent[] {
  const breakMin = parseBreak(getTextsByRole(cells, 'break')[0] ?? '');
  let previousEnd = 0;
  return texts.map((text, index) => {
    const isAfternoon = cells.find((cell) => cell.text === text)?.isAfternoon;
    const earliestStart = Math.max(previousEnd, isAfternoon ? EARLIEST_AFTERNOON_START : 0);
    const lastShift = parseShiftCell(text, earliestStart).shifts.at(-1);
    if (lastShift) previousEnd = getEndMinute(lastShift);
    return { text, label, earliestStart, breakMin: index === 0 ? breakMin : 0 };
  });
}

/** Combines the cells of one person's day: a start and an end, a code and its hours, or a split shift. */
export function parseDayCells(cells: readonly DayCell[]): RawContent[] {
  if (cells.every(({ text }) => !text)) return [];
  if (cells.length === 1) return cells.map(({ text }) => ({ text }));

  const unlabelled = cells.filter(({ text, role }) => text && !isDetailRole(role)).map(({ text }) => text);
  const joined = joinRanges(cells, unlabelled);
  const texts = getDistinctCells([
    ...joined,
    ...unlabelled.filter((text) => !isNumeric(text) && !isTime(text)),
  ]);
  if (texts.length === 0) {
    const hasStartCell = cells.some(({ role }) => role === 'start');
    return hasStartCell ? [] : unlabelled.slice(0, 1).map((text) => ({ text }));
  }

  const timed = texts.filter((text) => hasTimeRange(text) || (joined.includes(text) && hasDigits(text)));
  // A rest keyword next to other content only marks the free half of the day.
  const isRestKeyword = (text: string): boolean => ['rest', 'closed'].includes(classifyKeyword(text) ?? '');
  const codes = texts.filter((text) => !timed.includes(text) && !isRestKeyword(text));
  if (timed.length === 0) return (codes.length > 0 ? codes : texts.slice(0, 1)).map((text) => ({ text }));

  // "Holiday" labels separate start and end cells. Next to a complete range it is an entry of its own.
  const leave = joined.length > 0 ? [] : codes.filter((text) => isAbsenceKind(classifyKeyword(text)));
  const label = codes.find((text) => hasLetters(text) && !leave.includes(text));
  return [...toTimedContents(timed, cells, label), ...leave.map((text) => ({ text }))];
}
