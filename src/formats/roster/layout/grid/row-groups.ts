import { normalizeText } from '@/models/importing/normalize-text';
import { getColumn, getDistinctCells, getNonEmptyCells, hasLetters, isEmptyRow } from '../../cells/sheet';
import { isLegendLabel, isShiftName, isSummaryLabel } from '../../keywords/cell-keywords';
import { classifyHeader, getNameColumns, type ColumnRole } from '../../keywords/column-keywords';
import { isWeekLabel } from '../../keywords/date-keywords';
import { findMaxBy, getMatchRatio } from '../../scoring';
import { isDefiniteDate } from '../../values/parse-date';
import { hasTimeRange } from '../../values/parse-shift-cell';
import { isDetailRole, isNumeric } from './day-cells';
import type { Grid, GridBlock } from './grid-blocks';

type GridRow = {
  index: number;
  name: string;
  /** Set for a row that is labelled "Start", "End", "Break", "Hours" or "Note". */
  role: ColumnRole | undefined;
  /** The non-empty cells left of the day columns. */
  labels: string[];
  /** The non-empty cells in the day columns. */
  values: string[];
};

/** The rows of one person in one block. */
export type RowGroup = {
  /** Empty if the grid has no name column, and `undefined` if it has one but these rows have no name. */
  name: string | undefined;
  block: GridBlock;
  rows: [GridRow, ...GridRow[]];
};

const MAX_LEGEND_VALUES = 3;

export const getGroupValues = ({ rows }: RowGroup): string[] => rows.flatMap(({ values }) => values);

/** Uses the column headers, or else the column left of the days that has the most distinct names. */
function findNameColumns({ rows, firstDayColumn, parseDate }: Grid, blocks: readonly GridBlock[]): number[] {
  const body = blocks
    .flatMap(({ bodyRows }) => bodyRows.map((row) => rows[row] ?? []))
    .filter((cells) => !isEmptyRow(cells.slice(firstDayColumn)));
  const roles = blocks[0]?.columnRoles ?? [];
  const leading = getNameColumns(roles.slice(0, firstDayColumn));
  const labelled = leading.length > 0 ? leading : getNameColumns(roles);
  if (labelled.some((column) => body.some((cells) => cells[column]))) return labelled;

  const isPossibleName = (text: string): boolean =>
    !isDefiniteDate(parseDate(text)) &&
    !isWeekLabel(normalizeText(text)) &&
    (text.length < 4 || !classifyHeader(text));
  function scoreColumn(column: number): number {
    const values = getDistinctCells(getColumn(body, column)).filter(isPossibleName);
    const textCount = values.filter((value) => hasLetters(value) || hasTimeRange(value)).length;
    // The fraction lets a column of staff numbers or start times win if no column has text.
    const numberCount = values.filter((value) => /^[\d:]+$/.test(value)).length;
    return textCount + numberCount / (body.length + 1);
  }
  const column = findMaxBy(Array.from({ length: firstDayColumn }).keys(), scoreColumn);
  return column !== undefined && scoreColumn(column) > 0 ? [column] : [];
}

function readBlockRows(grid: Grid, block: GridBlock, nameColumns: readonly number[]): GridRow[] {
  const dayColumns = block.days.flatMap(({ columns }) => columns);
  const rows: GridRow[] = [];
  for (const index of block.bodyRows) {
    const cells = grid.rows[index] ?? [];
    if (isEmptyRow(cells)) continue;
    if (isLegendLabel(cells.find(Boolean) ?? '')) break;
    const labels = getNonEmptyCells(cells.slice(0, grid.firstDayColumn));
    rows.push({
      index,
      name: getDistinctCells(nameColumns.map((column) => cells[column] ?? '')).join(' '),
      role: labels
        .filter((text) => text.length > 1)
        .map(classifyHeader)
        .find(isDetailRole),
      labels,
      values: getNonEmptyCells(dayColumns.map((column) => cells[column] ?? '')),
    });
  }

  // "Al" and "Fin" are names unless the block has both start and end rows.
  const hasTimeRows = rows.some(({ role }) => role === 'start') && rows.some(({ role }) => role === 'end');
  return rows.map((row) => {
    if (!hasTimeRows && (row.role === 'start' || row.role === 'end')) return { ...row, role: undefined };
    return row.role && classifyHeader(row.name) === row.role ? { ...row, name: '' } : row;
  });
}

function continuesGroup(group: RowGroup, row: GridRow, hasNameColumn: boolean): boolean {
  if (row.name && row.name !== group.name) return false;
  if (row.role) return true;
  const startsNewWeek = !hasNameColumn && row.labels.length > 0;
  return group.rows.at(-1)?.index === row.index - 1 && !startsNewWeek;
}

/**
 * An unnamed row belongs to the person above only if the block uses that layout consistently. Otherwise it may hold
 * open shifts, or belong to a name that is centred vertically, so it becomes a group without a name.
 */
function detachUnnamedRows(groups: RowGroup[]): RowGroup[] {
  const hasUnnamedRow = ({ name, rows }: RowGroup): boolean =>
    !!name && !isShiftName(name) && !hasTimeRange(name) && rows.some((row) => !row.role && !row.name);
  const candidates = groups.filter(hasUnnamedRow);
  const isConsistent =
    candidates.length >= Math.min(2, groups.length) &&
    getMatchRatio(candidates, ({ rows }) => rows[0].values.length > 0) > 0.5;
  if (isConsistent) return groups;
  return groups.flatMap((group): RowGroup[] => {
    const [first, second, ...others] = group.rows;
    if (!second || !hasUnnamedRow(group)) return [group];
    return [
      { ...group, rows: [first] },
      { ...group, name: undefined, rows: [second, ...others] },
    ];
  });
}

function groupBlockRows(grid: Grid, block: GridBlock, nameColumns: readonly number[]): RowGroup[] {
  const hasNameColumn = nameColumns.length > 0;
  const groups: RowGroup[] = [];
  for (const row of readBlockRows(grid, block, nameColumns)) {
    const current = groups.at(-1);
    if (current && continuesGroup(current, row, hasNameColumn)) current.rows.push(row);
    else groups.push({ name: hasNameColumn ? row.name || undefined : '', block, rows: [row] });
  }
  return detachUnnamedRows(groups);
}

/** Groups the body rows by person, without totals and legend rows. */
export function getRowGroups(grid: Grid, blocks: readonly GridBlock[]): RowGroup[] {
  const nameColumns = findNameColumns(grid, blocks);
  const groups = blocks
    .flatMap((block) => groupBlockRows(grid, block, nameColumns))
    .filter(({ name = '' }) => !isSummaryLabel(name));
  const codes = new Set(groups.flatMap(getGroupValues));
  return groups.filter((group) => {
    const values = getGroupValues(group);
    // A row that is named after a code defines or counts that code.
    const isAboutCode =
      codes.has(group.name ?? '') && (values.length <= MAX_LEGEND_VALUES || values.every(isNumeric));
    return !isAboutCode;
  });
}
