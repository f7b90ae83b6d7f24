import { getNonEmptyCells, type Row, type Rows } from '../cells/sheet';
import { classifyHeader } from '../keywords/column-keywords';
import type { DateParser } from '../values/parse-date';

type RowPair = [upper: Row, lower: Row];

const CALENDAR_CELL = /^(\d\d?)\s*(?:\n\s*(.*))?$/s;
const DAY_WITH_ROLE = /^(.+?)[\s_(-]+([^\s\d_()-]{2,}(?:[ _]time)?)\)?$/i;
const MIN_DAY_HEADER_CELLS = 4;
const SEARCH_ROW_COUNT = 200;

/** Splits a month calendar's week, whose cells hold a day number and that day's shift on the next line. */
function splitCalendarWeek(row: Row): RowPair | undefined {
  const cells = getNonEmptyCells(row);
  if (!cells.some((cell) => cell.includes('\n')) || !cells.every((cell) => CALENDAR_CELL.test(cell)))
    return undefined;
  const days = cells.map((cell) => parseInt(cell, 10));
  const isConsecutive = days.slice(1).every((day, index) => day === 1 || day - 1 === days[index]);
  if (!isConsecutive) return undefined;
  return [
    row.map((cell) => cell.replace(CALENDAR_CELL, '$1')),
    row.map((cell) => cell.replace(CALENDAR_CELL, '$2')),
  ];
}

/** Splits headers such as "Mon Start" and "Mon End" into a day row and a subheader row. */
function splitDayHeader(row: Row, parseDate: DateParser): RowPair | undefined {
  const parts = row.map((cell) => {
    const [, day = '', role = ''] = DAY_WITH_ROLE.exec(cell) ?? [];
    return parseDate(day) && classifyHeader(role) ? { day, role } : { day: cell, role: '' };
  });
  const roles = parts.map(({ role }) => role);
  const hasStartColumns = roles.some((role) => classifyHeader(role) === 'start');
  return hasStartColumns && getNonEmptyCells(roles).length >= MIN_DAY_HEADER_CELLS
    ? [parts.map(({ day }) => day), roles]
    : undefined;
}

/** Splits each row that combines dates with other content. `rowNumbers` has each output row's number in the sheet. */
export function splitCombinedRows(
  sheetRows: Rows,
  parseDate: DateParser,
): { rows: Rows; rowNumbers: number[] } {
  const rows: Row[] = [];
  const rowNumbers: number[] = [];
  sheetRows.forEach((row, index) => {
    const pair =
      index < SEARCH_ROW_COUNT ? (splitCalendarWeek(row) ?? splitDayHeader(row, parseDate)) : undefined;
    for (const outputRow of pair ?? [row]) {
      rows.push(outputRow);
      rowNumbers.push(index + 1);
    }
  });
  return { rows, rowNumbers };
}
