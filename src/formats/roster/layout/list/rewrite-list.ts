import { countColumns, getDistinctCells, isEmptyRow, type Row, type Rows } from '../../cells/sheet';
import { classifyKeyword } from '../../keywords/cell-keywords';
import { classifyHeader } from '../../keywords/column-keywords';
import { isRevisionNote } from '../../keywords/date-keywords';
import { isDefiniteDate, type DateParser } from '../../values/parse-date';
import { countHeaderRoles, HEADER_SEARCH_ROW_COUNT } from './list-tables';

/** Returns the header for a "from" or "to" cell under `parent`, or `undefined` if `parent` is a date or a name. */
function combineHeaders(parent: string, child: string): string | undefined {
  const childRole = classifyHeader(child);
  if (childRole !== 'start' && childRole !== 'end') return undefined;
  const parentRole = classifyHeader(parent) ?? classifyKeyword(parent) ?? '';
  if (parentRole === 'break') return `break ${childRole}`;
  return ['times', 'hours', 'shift', 'work', 'morning', 'afternoon'].includes(parentRole)
    ? childRole
    : undefined;
}

function mergeHeaderPair(upper: Row, lower: Row): Row | undefined {
  const header: string[] = [];
  let parent = '';
  for (let column = 0; column < Math.max(upper.length, lower.length); column++) {
    const child = lower[column];
    parent = upper[column] || parent;
    const combined = child && child !== upper[column] ? combineHeaders(parent, child) : (upper[column] ?? '');
    if (combined === undefined) return undefined;
    header.push(combined);
  }
  return header.includes('start') && !isEmptyRow(lower) ? header : undefined;
}

/** Merges a two-row header, such as "Break" above "from" and "to", into its upper row. */
export function mergeHeaderRows(rows: Rows): Rows {
  for (const [index, upper] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const header = mergeHeaderPair(upper, rows[index + 1] ?? []);
    if (header) return [...rows.slice(0, index), header, [], ...rows.slice(index + 2)];
  }
  return rows;
}

/** For a list whose dates are section titles, appends a date column and empties the title rows. */
export function appendSectionDates(rows: Rows, parseDate: DateParser): Rows {
  const columnCount = countColumns(rows);
  let currentDate = '';
  return rows.map((row, index) => {
    const [text = '', ...others] = getDistinctCells(row);
    if (others.length === 0) {
      if (!isDefiniteDate(parseDate(text)) || isRevisionNote(text)) return row;
      currentDate = text;
      return [];
    }
    const padded = Array.from({ length: columnCount }, (_, column) => row[column] ?? '');
    const isHeader = index < HEADER_SEARCH_ROW_COUNT && countHeaderRoles(row) >= 2;
    return [...padded, isHeader ? 'date' : currentDate];
  });
}
