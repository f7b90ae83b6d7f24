import { getDistinctCells, getNonEmptyCells, type Row, type Rows } from '../../cells/sheet';
import { findMaxBy, getMatchRatio } from '../../scoring';
import type { DateParser } from '../../values/parse-date';
import { hasTimeRange } from '../../values/parse-shift-cell';
import {
  getDayGaps,
  getHeaderCandidates,
  hasWeekdays,
  MIN_WEEKDAY_INITIALS,
  type DayColumn,
  type DayHeader,
  type HeaderFormat,
} from './header-candidates';

/** `1 2 3` may be shift codes and `8-4 9-4` may be times, so those formats rank lowest. */
const SCORE_BY_FORMAT: Record<HeaderFormat, number> = {
  dayNumbers: 1,
  dayAndMonth: 2,
  weekdays: 3,
  dates: 4,
};

export const getFirstDayColumn = (headers: readonly DayHeader[]): number =>
  headers.reduce((min, { days }) => Math.min(min, days[0]?.column ?? 0), Infinity);

/** Ranks by format, then by consecutive days, then by length. Two dates alone may be the "from" and "to" of a title. */
export function scoreHeader(header: DayHeader): number {
  const format = header.format !== 'weekdays' && hasWeekdays(header) ? 'dates' : header.format;
  const lengthScore = Math.min(header.days.length, 28) / 100;
  if (header.days.length <= 2) return lengthScore;
  // Stacked weeks also form columns of dates, but those are seven days apart.
  const isConsecutive = getMatchRatio(getDayGaps(header.days), (gap) => gap === 1) > 0.5;
  return SCORE_BY_FORMAT[format] + (isConsecutive ? 0.5 : 0) + lengthScore;
}

function hasMostlyDays({ days }: DayHeader, cells: Row): boolean {
  const dayTexts = new Set(days.map(({ date }) => date.text));
  const otherTexts = getDistinctCells(cells.slice(days[0]?.column, days.at(-1)?.column)).filter(
    (text) => !dayTexts.has(text),
  );
  return otherTexts.length < days.length && otherTexts.filter(hasTimeRange).length <= days.length / 3;
}

function getMinDayCount(header: DayHeader): number {
  if (header.format === 'weekdays')
    return header.days.some(({ date }) => date.text.length < 3) ? MIN_WEEKDAY_INITIALS : 3;
  if (header.format === 'dates' || hasWeekdays(header)) return 2;
  return header.format === 'dayAndMonth' ? 3 : 5;
}

function isValidHeader(header: DayHeader, cells: Row): boolean {
  if (header.days.length < getMinDayCount(header) || !hasMostlyDays(header, cells)) return false;
  if (header.format === 'weekdays') return true;
  const gaps = getDayGaps(header.days);
  if (header.format === 'dates') return getMatchRatio(gaps, (gap) => gap <= 14) >= 0.5;
  return getMatchRatio(gaps, (gap) => gap === 1) >= 0.6 && getMatchRatio(gaps, (gap) => gap > 7) < 0.1;
}

function hasSameFormat(first: DayHeader, second: DayHeader): boolean {
  if (first.format !== second.format) return false;
  return first.format !== 'dayAndMonth' || first.days[0]?.date.separator === second.days[0]?.date.separator;
}

/** A gap of 3 skips a weekend. */
const isContiguous = (days: readonly DayColumn[]): boolean =>
  getDayGaps(days).every((gap) => gap >= 1 && gap <= 3);

/** Detects a month's first or last week, which can be too short to be a valid header on its own. */
function isPartialWeek({ days, format }: DayHeader, dayCells: Row, headers: readonly DayHeader[]): boolean {
  if (getNonEmptyCells(dayCells).length !== days.length) return false;
  if (format === 'dayNumbers' && headers.length < 2) return false;
  const firstDay = headers[0]?.days.slice(0, 1) ?? [];
  const lastDay = headers.at(-1)?.days.slice(-1) ?? [];
  return isContiguous([...days, ...firstDay]) || isContiguous([...lastDay, ...days]);
}

/** Returns the rows that hold the grid's dates: one row, or one for each stacked week or month. */
export function findDayHeaders(rows: Rows, parseDate: DateParser): DayHeader[] {
  const candidates = getHeaderCandidates(rows, parseDate);
  const valid = candidates.filter((header) => isValidHeader(header, rows[header.row] ?? []));
  // In a month calendar, the numbered weeks take precedence over the weekday row at the top.
  const dated = valid.filter(({ format }) => format !== 'weekdays');
  const primary = findMaxBy(dated.length >= 3 ? dated : valid, scoreHeader);
  if (!primary) return [];

  const isTitleRange = ({ row, days }: DayHeader): boolean =>
    row < primary.row && days.length === 2 && getDayGaps(days)[0] !== 1;
  const headers = valid.filter((header) => hasSameFormat(header, primary) && !isTitleRange(header));
  const firstDayColumn = getFirstDayColumn(headers);
  const partialWeeks = candidates.filter(
    (header) =>
      hasSameFormat(header, primary) &&
      isPartialWeek(header, rows[header.row]?.slice(firstDayColumn) ?? [], headers),
  );
  return [...new Set([...headers, ...partialWeeks])].sort((first, second) => first.row - second.row);
}
