import {
  getColumn,
  getDistinctCells,
  getNonEmptyCells,
  hasLetters,
  isEmptyRow,
  type Row,
  type Rows,
} from '../../cells/sheet';
import { isShiftName } from '../../keywords/cell-keywords';
import { classifyHeader } from '../../keywords/column-keywords';
import { getMatchRatio } from '../../scoring';
import { extractTimeSuffix, isDefiniteDate, type DateParser } from '../../values/parse-date';
import { hasTimeRange } from '../../values/parse-shift-cell';
import { isTime } from '../../values/parse-time';
import { parseGrid } from '../grid/parse-grid';
import { detectListColumns, type ListColumns } from './list-columns';

/** `bodyStart` is the 0-based index of the body's first row in the sheet. */
export type ListTable = { columns: ListColumns; header: Row; body: Rows; bodyStart: number };

export const HEADER_SEARCH_ROW_COUNT = 60;
const MIN_GRID_ENTRIES = 5;

/** Returns the first column of each side-by-side list. Such lists repeat their first header. */
function findTableStarts(header: Row): number[] {
  const firstHeader = header.find(Boolean) ?? '';
  if (classifyHeader(firstHeader) === 'start') return [0];
  const starts = [...header.keys()].filter(
    (column) => header[column] === firstHeader && header[column - 1] !== firstHeader,
  );
  return [0, ...starts.slice(1)];
}

function readTablesAt(rows: Rows, headerIndex: number, parseDate: DateParser): ListTable[] {
  const starts = findTableStarts(rows[headerIndex] ?? []);
  const tableRows = rows.slice(headerIndex);
  return starts.flatMap((start, index) => {
    const [header = [], ...body] =
      starts.length === 1 ? tableRows : tableRows.map((row) => row.slice(start, starts[index + 1]));
    const columns = detectListColumns(header, body, parseDate);
    return columns ? { columns, header, body, bodyStart: headerIndex + 1 } : [];
  });
}

/** A name above each pair of start and end columns makes the table a grid. */
function hasNamesAboveColumns({ person, timePairs, timeRanges }: ListColumns, rowAbove: Row = []): boolean {
  const labels = getDistinctCells(rowAbove.slice(timePairs[0]?.start ?? timeRanges[0]));
  const hasRepeatedTimeColumns = Math.max(timePairs.length, timeRanges.length) > 1;
  return (
    hasRepeatedTimeColumns && person.length === 0 && labels.filter((text) => !isShiftName(text)).length > 1
  );
}

/** Derives English headers for the date and time columns from the values of one row. */
function inferHeader(row: Row, parseDate: DateParser): string[] {
  const timeHeaders = ['start', 'end'];
  return row.map((text) => {
    const isDate = isDefiniteDate(parseDate(text));
    const hasTime = isDate ? extractTimeSuffix(text) : /\D/.test(text) && isTime(text);
    if (hasTime) return timeHeaders.shift() ?? 'end';
    if (isDate) return 'date';
    return hasTimeRange(text) ? 'time' : '';
  });
}

/** A list without a header needs uniform rows: a date, one start and end, and optionally a name before them. */
function findHeaderlessTable(rows: Rows, parseDate: DateParser): ListTable[] {
  const bodyStart = rows.findIndex((row) => getNonEmptyCells(row).length > 1);
  const body = rows.slice(bodyStart);
  const sample = body.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row) => !isEmptyRow(row));
  const headers = sample.map((row) => inferHeader(row, parseDate));
  const [firstHeader = []] = headers;
  const isEndColumn = (name: string): boolean => name === 'end' || name === 'time';
  if (firstHeader.filter(isEndColumn).length !== 1) return [];

  const header = firstHeader.slice(0, firstHeader.findIndex(isEndColumn) + 1);
  if (getMatchRatio(headers, (other) => header.every((name, column) => other[column] === name)) <= 0.5)
    return [];
  const isName = (text: string): boolean => hasLetters(text) && !parseDate(text);
  const nameColumn = header.findIndex((name, column) => !name && getColumn(sample, column).some(isName));
  if (nameColumn >= 0) header[nameColumn] = 'name';
  const columns = detectListColumns(header, body, parseDate);
  return columns ? [{ columns, header, body, bodyStart }] : [];
}

export const countHeaderRoles = (row: Row): number => new Set(row.map(classifyHeader).filter(Boolean)).size;

/** Returns the indexes of the rows with at least two recognised headers, the row with the most first. */
function findHeaderRows(rows: Rows, parseDate: DateParser): number[] {
  const isDayHeader = (row: Row): boolean =>
    row.filter((text) => parseDate(text) && !classifyHeader(text)).length >= 2;
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ row, index, roleCount: countHeaderRoles(row) }))
    .filter(({ row, roleCount }) => roleCount >= 2 && !isDayHeader(row))
    .sort((first, second) => second.roleCount - first.roleCount || first.index - second.index)
    .map(({ index }) => index);
}

export function findListTables(rows: Rows, parseDate: DateParser): ListTable[] {
  for (const headerIndex of findHeaderRows(rows, parseDate)) {
    const rowsAbove = rows.slice(0, headerIndex).filter((row) => !isEmptyRow(row));
    const tables = readTablesAt(rows, headerIndex, parseDate);
    if (!tables[0] || hasNamesAboveColumns(tables[0].columns, rowsAbove.at(-1))) continue;
    // A list below a grid only annotates the grid.
    const gridEntryCount = parseGrid(rowsAbove, [], parseDate)?.entries.length ?? 0;
    return gridEntryCount < MIN_GRID_ENTRIES ? tables : [];
  }
  return findHeaderlessTable(rows, parseDate);
}
