import { normalizeText } from '@/models/importing/normalize-text';
import {
  countColumns,
  getDistinctCells,
  getNonEmptyCells,
  isEmptyRow,
  type Row,
  type Rows,
} from '../../cells/sheet';
import { classifyKeyword } from '../../keywords/cell-keywords';
import { classifyHeader, type ColumnRole } from '../../keywords/column-keywords';
import { isWeekLabel, parseMonthName } from '../../keywords/date-keywords';
import type { DateParser, PartialDate } from '../../values/parse-date';
import { parseTitlePeriod, type TitlePeriod } from '../../values/parse-title';
import { addMonthOffsets } from '../month-offsets';
import type { DayHeader } from './header-candidates';

/** A sheet with dates in columns and people in rows. A sheet with dates in rows is transposed first. */
export type Grid = {
  rows: Rows;
  headers: DayHeader[];
  firstDayColumn: number;
  isTransposed: boolean;
  parseDate: DateParser;
};

/** One day header and the rows below it. */
export type GridBlock = {
  /** A day may span several columns. */
  days: { date: PartialDate; columns: number[] }[];
  headerCells: Row;
  columnRoles: (ColumnRole | undefined)[];
  /** The columns under a subheader such as "PM". */
  afternoonColumns: Set<number>;
  bodyRows: number[];
  title: TitlePeriod;
};

const MAX_SUBHEADER_ROWS = 4;
const SUBHEADER_SAMPLE_SIZE = 8;

/** Matches a year, but not either half of a time range such as `2000-0800`. */
const YEAR = /\b20\d\d\b(?!\s*-\s*\d{3,4}\b)(?<!\d{3}\s*-\s*\d{4})/;

/** A day extends over the empty or merged header cells to its right. The last day is as wide as the widest before it. */
function getColumnsByDay({ days }: DayHeader, headerCells: Row, columnCount: number): number[][] {
  let maxWidth = 1;
  return days.map(({ column }, index) => {
    const limit = days[index + 1]?.column ?? Math.min(columnCount, column + maxWidth);
    const columns = [column];
    for (let next = column + 1; next < limit; next++) {
      if (headerCells[next] && headerCells[next] !== headerCells[column]) break;
      columns.push(next);
    }
    maxWidth = Math.max(maxWidth, columns.length);
    return columns;
  });
}

function isPeriodLabel(text: string): boolean {
  const normalized = normalizeText(text);
  return (
    (isWeekLabel(normalized) && normalized.length > 3) ||
    YEAR.test(normalized) ||
    !!parseMonthName(normalized)
  );
}

/** Detects a merged title, or a row of months, week numbers, "Start" and "End", or "AM" and "PM". */
function isSubheaderRow({ rows, firstDayColumn, headers }: Grid, row: number): boolean {
  const cells = rows[row] ?? [];
  const texts = getDistinctCells(cells.slice(firstDayColumn));
  if (texts.length === 0) return false;
  if (texts.length === 1 && texts[0] === cells[firstDayColumn - 1]) return true;

  const roles = texts
    .slice(0, SUBHEADER_SAMPLE_SIZE)
    .filter((text) => text.length > 1)
    .map(classifyHeader);
  if (roles.includes('start') && (roles.includes('end') || texts.length === 2)) return true;

  // Elsewhere, "April" or "Jan" is a name and "AM" is a code.
  const isNextToHeader = headers.some(
    (header) =>
      row >= header.row - MAX_SUBHEADER_ROWS && row <= Math.max(header.row, header.weekdayRow ?? 0) + 1,
  );
  if (!isNextToHeader) return false;
  const labels = getNonEmptyCells(cells.slice(0, firstDayColumn));
  if (!labels.every((text) => isPeriodLabel(text) || classifyHeader(text))) return false;
  const [firstPart, secondPart] = cells.slice(firstDayColumn, headers[0]?.days[1]?.column).filter(Boolean);
  const hasDayParts = classifyKeyword(firstPart ?? '') === 'morning' && secondPart !== undefined;
  return (
    (hasDayParts && texts.some((text) => classifyKeyword(text) === 'afternoon')) || texts.every(isPeriodLabel)
  );
}

/** Returns the texts left of and above the header at `headerIndex`, nearest first. */
function getTitleTexts(grid: Grid, headerIndex: number, isBodyRow: readonly boolean[]): string[] {
  const { rows, headers, firstDayColumn, parseDate } = grid;
  const headerRow = headers[headerIndex]?.row ?? 0;
  const previousHeaderRow = headers[headerIndex - 1]?.row ?? -1;
  const isWeekdayName = (text: string): boolean => !!parseDate(text) && !parseDate(text)?.day;

  const texts = rows[headerRow]?.slice(0, firstDayColumn) ?? [];
  for (let row = headerRow - 1; row > previousHeaderRow; row--) {
    const cells = rows[row] ?? [];
    if (headerIndex > 0 && isBodyRow[row] && !isEmptyRow(cells.slice(firstDayColumn))) break;
    texts.push(
      getDistinctCells(cells)
        .filter((text) => !isWeekdayName(text))
        .join(' '),
    );
  }
  // Below the first header, "Jan" alone is an employee without shifts.
  return headerIndex === 0 ? texts : texts.filter((text) => normalizeText(text) !== 'jan');
}

function getRowsBelow({ rows, headers }: Grid, headerIndex: number): number[] {
  const start = (headers[headerIndex]?.row ?? 0) + 1;
  const end = headers[headerIndex + 1]?.row ?? rows.length;
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

export function getGridBlocks(grid: Grid, fallbackTitles: readonly string[]): GridBlock[] {
  const { rows, headers, parseDate } = grid;
  const columnCount = countColumns(rows);
  const headerRows = new Set(headers.flatMap(({ row, weekdayRow }) => [row, weekdayRow]));
  const isBodyRow = rows.map((_, row) => !headerRows.has(row) && !isSubheaderRow(grid, row));
  const titledDates = headers.map(({ days }, index) => ({
    dates: days.map(({ date }) => date),
    title: parseTitlePeriod([
      ...getTitleTexts(grid, index, isBodyRow),
      ...(index === 0 ? fallbackTitles : []),
    ]),
  }));
  const datesByHeader =
    headers[0]?.format === 'dayNumbers'
      ? addMonthOffsets(titledDates)
      : titledDates.map(({ dates }) => dates);

  return headers.map((header, index) => {
    const headerCells = rows[header.row] ?? [];
    const rowsBelow = getRowsBelow(grid, index);
    const subheaderRows = rowsBelow.slice(0, MAX_SUBHEADER_ROWS).filter((row) => !isBodyRow[row]);
    const labelRows = [...subheaderRows, header.row, header.weekdayRow ?? header.row];
    const labelsByColumn = Array.from({ length: columnCount }, (_, column) =>
      labelRows.map((row) => rows[row]?.[column] ?? '').filter((text) => text && !parseDate(text)),
    );
    const columnsByDay = getColumnsByDay(header, headerCells, columnCount);
    const isAfternoon = (column: number): boolean =>
      !!labelsByColumn[column]?.some((text) => classifyKeyword(text) === 'afternoon');
    return {
      days: (datesByHeader[index] ?? []).map((date, dayIndex) => ({
        date,
        columns: columnsByDay[dayIndex] ?? [],
      })),
      headerCells,
      columnRoles: labelsByColumn.map((labels) => labels.map(classifyHeader).find(Boolean)),
      afternoonColumns: new Set(columnsByDay.flat().filter(isAfternoon)),
      bodyRows: rowsBelow.filter((row) => isBodyRow[row]),
      title: titledDates[index]?.title ?? {},
    };
  });
}
