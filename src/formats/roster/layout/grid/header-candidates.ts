import { WEEKDAYS, type Weekday } from '@/models/dates/iso-date';
import type { Row, Rows } from '../../cells/sheet';
import { getMatchRatio } from '../../scoring';
import { isDefiniteDate, type DateParser, type PartialDate } from '../../values/parse-date';

export type DayColumn = { column: number; date: PartialDate };

/** Examples, in order: `12`, `12/04`, `Monday` and `12 April`. */
export type HeaderFormat = 'dayNumbers' | 'dayAndMonth' | 'weekdays' | 'dates';

export type DayHeader = {
  row: number;
  /** The index of a second header row that holds the weekday names. */
  weekdayRow?: number;
  format: HeaderFormat;
  days: DayColumn[];
};

const WEEKDAY_ROW_OFFSETS = [-1, 1, -2, 2];

/** Single letters are also shift codes, so this many must be in weekday order to count as weekdays. */
export const MIN_WEEKDAY_INITIALS = 5;

/** Approximates the days from `first` to `second`, read day-first. */
function estimateGap(first: PartialDate, second: PartialDate): number {
  const days = (second.day ?? 0) - (first.day ?? 0);
  const months = (second.month ?? 0) - (first.month ?? 0);
  if (months === 0 && (days > 0 || isDefiniteDate(first))) return Math.abs(days);
  const isNextMonth = first.month === undefined || (months + 12) % 12 === 1;
  return isNextMonth ? Math.max(second.day ?? 0, 28 + days) : Infinity;
}

const swapDayAndMonth = (date: PartialDate): PartialDate => ({ ...date, day: date.month, month: date.day });

/** Returns the gap in days between each pair of adjacent columns, for whichever date order makes it smaller. */
export function getDayGaps(days: readonly DayColumn[]): number[] {
  return days.slice(1).map(({ date }, index) => {
    const previous = days[index]?.date ?? date;
    const monthFirst = previous.separator
      ? estimateGap(swapDayAndMonth(previous), swapDayAndMonth(date))
      : Infinity;
    return Math.min(estimateGap(previous, date), monthFirst);
  });
}

export const hasWeekdays = ({ days }: DayHeader): boolean =>
  getMatchRatio(days, ({ date }) => date.weekdays) > 0.5;

/** Disambiguates initials such as M T W T F. Returns `undefined` unless they are consecutive weekdays. */
function matchWeekdaySequence(dates: readonly (PartialDate | null)[]): Weekday[] | undefined {
  const getWeekday = (first: Weekday, index: number): Weekday => (((first + index - 1) % 7) + 1) as Weekday;
  const first = WEEKDAYS.find((candidate) =>
    dates.every((date, index) => date?.weekdays?.includes(getWeekday(candidate, index))),
  );
  return first && dates.map((_, index) => getWeekday(first, index));
}

function isWeekdayRow(cells: readonly (PartialDate | null)[]): boolean {
  if (cells.some((date) => !date || date.day)) return false;
  const hasVariety = new Set(cells).size >= Math.min(cells.length, 4);
  if (hasVariety && cells.every((date) => date && date.text.length > 1)) return true;
  return cells.length >= MIN_WEEKDAY_INITIALS && matchWeekdaySequence(cells) !== undefined;
}

function attachWeekdayRow(header: DayHeader, rows: Rows, parseDate: DateParser): DayHeader {
  for (const offset of WEEKDAY_ROW_OFFSETS) {
    const weekdayRow = header.row + offset;
    const cells = header.days.map(({ column }) => parseDate(rows[weekdayRow]?.[column] ?? ''));
    if (!isWeekdayRow(cells)) continue;
    const days = header.days.map(({ column, date }, index) => ({
      column,
      date: { ...date, weekdays: cells[index]?.weekdays },
    }));
    return { ...header, weekdayRow, days };
  }
  return header;
}

/** Removes numbers that are far from both neighbours, such as a week number or a total. */
function removeOutliers(header: DayHeader): DayHeader {
  if (header.format === 'dates' || header.format === 'weekdays' || header.days.length < 3) return header;
  const gaps = getDayGaps(header.days);
  const maxGap = hasWeekdays(header) ? 7 : 4;
  const days = header.days.filter(
    (_, index) => Math.min(gaps[index - 1] ?? Infinity, gaps[index] ?? Infinity) <= maxGap,
  );
  return { ...header, days };
}

function findDayColumns(cells: Row, parseDate: DateParser): DayColumn[] {
  const days: DayColumn[] = [];
  cells.forEach((text, column) => {
    const date = parseDate(text);
    // A repeated value is a merged cell, except for the initials in "S S" or "M M".
    const isInitial = text.length === 1 && !date?.day;
    if (date && (text !== cells[column - 1] || isInitial)) days.push({ column, date });
  });
  return days;
}

function getWeekdayColumns(days: readonly DayColumn[]): DayColumn[] {
  const columns = days.filter(({ date }) => !date.day);
  const sequence = matchWeekdaySequence(columns.map(({ date }) => date));
  if (!sequence) return [];
  return columns.map(({ column, date }, index) => ({
    column,
    date: { ...date, weekdays: sequence.slice(index, index + 1) },
  }));
}

function getRowCandidates(days: readonly DayColumn[], row: number): DayHeader[] {
  if (days.length === 0) return [];
  const weekdayHeader: DayHeader = { row, format: 'weekdays', days: getWeekdayColumns(days) };
  const numbered = days.filter(({ date }) => date.day);
  if (getMatchRatio(numbered, ({ date }) => !date.month) > 0.5) {
    // Drop the month: between "Lun 1" and "Mer 3", "Mar 2" is a Tuesday.
    const dayNumbers = numbered.map(({ column, date: { text, day, weekdays } }) => ({
      column,
      date: { text, day, weekdays },
    }));
    return [{ row, format: 'dayNumbers', days: dayNumbers }, weekdayHeader];
  }
  return [
    { row, format: 'dates', days: days.filter(({ date }) => isDefiniteDate(date)) },
    { row, format: 'dayAndMonth', days: days.filter(({ date }) => date.month) },
    weekdayHeader,
  ];
}

/** Interprets each row in every header format that it could have. */
export function getHeaderCandidates(rows: Rows, parseDate: DateParser): DayHeader[] {
  return rows
    .flatMap((cells, row) => getRowCandidates(findDayColumns(cells, parseDate), row))
    .map(removeOutliers)
    .filter(({ days }) => days.length > 0)
    .map((header) => attachWeekdayRow(header, rows, parseDate));
}
