import type { SkippedEntry } from '@/models/importing/file-roster';
import { normalizeText } from '@/models/importing/normalize-text';
import { formatExcerpt } from '../../cells/sheet';
import { classifyKeyword } from '../../keywords/cell-keywords';
import { parseMonthName } from '../../keywords/date-keywords';
import { getMatchRatio } from '../../scoring';
import { isDefiniteDate, type PartialDate } from '../../values/parse-date';
import { hasTimeRange } from '../../values/parse-shift-cell';
import type { Layout } from '../layout';
import { isNumeric, parseDayCells, type DayCell } from './day-cells';
import { getGridBlocks, type Grid, type GridBlock } from './grid-blocks';
import { getGroupValues, getRowGroups, type RowGroup } from './row-groups';
import { hasShiftRows, parseAssignments } from './shift-rows';

/** Returns the 1-based row number in the original sheet. */
const getRowNumber = (grid: Grid, group: RowGroup, column = 0): number =>
  (grid.isTransposed ? column : group.rows[0].index) + 1;

/** Returns the month of a year planner's row. */
const getRowMonth = ({ name = '' }: RowGroup): number | undefined =>
  parseMonthName(normalizeText(name).replace(/[^a-z]/g, ''));

/** Returns the skipped entry for a group that has no person or holds only totals. */
function validateGroup(grid: Grid, group: RowGroup, hasNumericCodes: boolean): SkippedEntry | undefined {
  const { name, rows, block } = group;
  const values = getGroupValues(group);
  const hasOnlyNumbers = values.every(isNumeric);
  const hasOneCellPerDay = rows.length === 1 && block.days.every(({ columns }) => columns.length === 1);
  const isTotalsRow = hasOnlyNumbers && hasOneCellPerDay && !hasNumericCodes;
  const isUnassigned = name === undefined || classifyKeyword(name) === 'unassigned';
  if (!isTotalsRow && !isUnassigned) return undefined;
  return {
    rowNumber: getRowNumber(grid, group, grid.firstDayColumn),
    text: formatExcerpt([...rows[0].labels, ...values]),
    reason: hasOnlyNumbers ? 'onlyNumbers' : 'noPerson',
  };
}

/** Finds shifts in columns whose header is not a valid date. */
function findUndatedCells(grid: Grid, group: RowGroup): SkippedEntry[] {
  const { days, columnRoles, headerCells } = group.block;
  const dayColumns = new Set(days.flatMap(({ columns }) => columns));
  const firstColumn = days[0]?.columns[0] ?? 0;
  const lastColumn = days.at(-1)?.columns[0] ?? 0;
  return (grid.rows[group.rows[0].index] ?? []).flatMap((text, column) => {
    if (!text || text === group.name || dayColumns.has(column) || isNumeric(text) || columnRoles[column])
      return [];
    const isBetweenDays = column > firstColumn && column < lastColumn;
    if (!isBetweenDays && !hasTimeRange(text)) return [];
    const excerpt = formatExcerpt([headerCells[column] ?? '', text]);
    return { rowNumber: getRowNumber(grid, group, column), text: excerpt, reason: 'noDate' };
  });
}

/** Under a weekday-only header, a day is an offset from the date in the row's label or from the roster's first day. */
function getGroupDates(grid: Grid, { block, rows }: RowGroup, weekIndex: number): PartialDate[] {
  const weekStart = rows[0].labels.map(grid.parseDate).find(isDefiniteDate);
  return block.days.map(({ date }, dayIndex) => {
    if (date.day) return date;
    if (weekStart) return { ...weekStart, weekdays: date.weekdays, dayOffset: dayIndex };
    return { ...date, dayOffset: 7 * weekIndex + dayIndex };
  });
}

function getDayCells(grid: Grid, { block, rows }: RowGroup, columns: readonly number[]): DayCell[] {
  return rows.flatMap(({ index, role, labels }) => {
    const isAfternoonRow = rows.length > 1 && labels.some((text) => classifyKeyword(text) === 'afternoon');
    return columns.map((column) => ({
      text: grid.rows[index]?.[column] ?? '',
      role: role ?? block.columnRoles[column],
      isAfternoon: isAfternoonRow || block.afternoonColumns.has(column),
    }));
  });
}

export function readGridEntries(grid: Grid, fallbackTitles: readonly string[]): Layout {
  const blocks = getGridBlocks(grid, fallbackTitles);
  const allGroups = getRowGroups(grid, blocks);
  const groups = allGroups.filter((group) => getGroupValues(group).length > 0);
  const hasNamesInCells = hasShiftRows(groups);
  const hasNumericCodes = getMatchRatio(groups, (group) => getGroupValues(group).some(isNumeric)) > 0.5;
  const isYearPlanner =
    grid.headers[0]?.format === 'dayNumbers' && groups.length > 1 && groups.every(getRowMonth);
  const undatedCells = hasNamesInCells ? [] : allGroups.flatMap((group) => findUndatedCells(grid, group));
  const layout: Layout = {
    entries: [],
    dates: [],
    skipped: undatedCells,
    title: blocks[0]?.title ?? {},
    isGrid: true,
  };
  // Stacked weekday-only blocks are consecutive weeks only for a person who appears in several of them.
  const blocksByName = new Map<string | undefined, Set<GridBlock>>();

  for (const group of groups) {
    const skipped = validateGroup(grid, group, hasNumericCodes);
    if (skipped) {
      layout.skipped.push(skipped);
      continue;
    }
    const ownBlocks = (blocksByName.get(group.name) ?? new Set<GridBlock>()).add(group.block);
    blocksByName.set(group.name, ownBlocks);
    const person = isYearPlanner ? '' : (group.name ?? '');
    const dates = isYearPlanner
      ? group.block.days.map(({ date }) => ({ ...date, month: getRowMonth(group) }))
      : getGroupDates(grid, group, ownBlocks.size - 1);

    dates.forEach((date, dayIndex) => {
      const columns = group.block.days[dayIndex]?.columns ?? [];
      const cells = getDayCells(grid, group, columns);
      const rowNumber = getRowNumber(grid, group, columns[0]);
      const assignments = hasNamesInCells
        ? parseAssignments(group, cells)
        : parseDayCells(cells).map((content) => ({ person, content }));
      layout.dates.push(date);
      for (const assignment of assignments) layout.entries.push({ rowNumber, date, ...assignment });
    });
  }
  return layout;
}
