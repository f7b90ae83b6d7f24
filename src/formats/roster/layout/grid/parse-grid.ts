import { getDistinctCells, isEmptyRow, transposeRows, type Rows } from '../../cells/sheet';
import { findMaxBy, getMatchRatio } from '../../scoring';
import { isDefiniteDate, type DateParser } from '../../values/parse-date';
import type { Layout } from '../layout';
import { findDayHeaders, getFirstDayColumn, scoreHeader } from './day-headers';
import type { Grid } from './grid-blocks';
import { readGridEntries } from './grid-entries';

function createGrid(sheetRows: Rows, isTransposed: boolean, parseDate: DateParser): Grid {
  const rows = isTransposed ? transposeRows(sheetRows) : sheetRows;
  const headers = findDayHeaders(rows, parseDate);
  return { rows, headers, firstDayColumn: getFirstDayColumn(headers), isTransposed, parseDate };
}

/** Detects weekdays in the header and a week's start date in each row. */
function hasWeekRows({ rows, headers: [header], firstDayColumn, parseDate }: Grid): boolean {
  if (header?.format !== 'weekdays') return false;
  const body = rows.slice(header.row + 1).filter((cells) => !isEmptyRow(cells));
  const labelsByRow = body.map((cells) => cells.slice(0, firstDayColumn));
  return getMatchRatio(labelsByRow, (labels) => labels.map(parseDate).some(isDefiniteDate)) > 0.5;
}

function scoreGrid(grid: Grid): number {
  return hasWeekRows(grid)
    ? Infinity
    : grid.headers.reduce((max, header) => Math.max(max, scoreHeader(header)), 0);
}

/** Returns one text for each row above a date column: the row's title, or an empty string if it is not a title row. */
function getTitleRows(sheetRows: Rows, { headers, firstDayColumn }: Grid): string[] {
  const dateColumn = headers[0]?.row ?? 0;
  return sheetRows.slice(0, firstDayColumn).map((cells) => {
    const [text = '', ...others] = getDistinctCells(cells);
    return others.length === 0 && cells.indexOf(text) <= dateColumn ? text : '';
  });
}

/** Parses a people-by-dates grid in either orientation. */
export function parseGrid(
  sheetRows: Rows,
  fallbackTitles: readonly string[],
  parseDate: DateParser,
): Layout | undefined {
  const candidates = [createGrid(sheetRows, false, parseDate), createGrid(sheetRows, true, parseDate)];
  const grid = findMaxBy(
    candidates.filter(({ headers }) => headers.length > 0),
    scoreGrid,
  );
  if (!grid) return undefined;
  if (!grid.isTransposed) return readGridEntries(grid, fallbackTitles);

  // After transposing, a merged title would appear next to every name.
  const titles = getTitleRows(sheetRows, grid);
  const rows = grid.rows.map((cells) => cells.map((text, column) => (titles[column] ? '' : text)));
  return readGridEntries({ ...grid, rows }, [...titles, ...fallbackTitles]);
}
