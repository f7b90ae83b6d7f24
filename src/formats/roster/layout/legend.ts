import type { CodeHint } from '@/models/importing/file-roster';
import { groupBy, perKey } from '@/models/lists';
import { breakFits } from '@/models/shifts/shift-time';
import { nameKey } from '@/models/typed-text';
import { getDistinctCells, getNonEmptyCells, type Row, type Rows } from '../cells/sheet';
import { classifyKeyword, isAbsenceKind } from '../keywords/cell-keywords';
import { parseShiftCell } from '../values/parse-shift-cell';
import { resolveTimeRange } from '../values/parse-time';

type Definition = { code: string; description: string };

/** A legend is searched in this many rows at the top and at the bottom of a sheet. */
const SEARCH_ROW_COUNT = 200;
const MAX_CELL_LENGTH = 500;
const MAX_DEFINITION_CELLS = 5;

/** Matches each definition in `F = 6-14, S = 14-22` or `M: 06:00 a 14:00`. */
const INLINE_DEFINITION = /([^\s=:,;|]{1,12}) ?(?:=|: )([^=,;|\n]*)(?=$|[,;|\n]|\s\S+ ?=)/g;

/** Returns the meaning of a description such as "Urlaub" or "Early 06:00-14:00". */
export function parseCodeHint(description: string): CodeHint | undefined {
  const phrases = [description, ...description.split(/ [-–—] |[(:]/)];
  const kind = phrases.map(classifyKeyword).find(isAbsenceKind);
  if (kind) return { kind };
  if (classifyKeyword(description) === 'closed' || /^none$/i.test(description)) return { kind: 'rest' };
  const { shifts, breakMin } = parseShiftCell(description);
  const range = shifts.length === 1 ? shifts[0]?.range : undefined;
  if (!range) return undefined;
  const times = { ...resolveTimeRange(range, range.end.isShortForm ? 'h12' : 'h24'), breakMin };
  return breakFits(times) ? { kind: 'times', ...times } : undefined;
}

function findInlineDefinitions(cell: string): Definition[] {
  if (cell.length > MAX_CELL_LENGTH || !/=|: /.test(cell)) return [];
  return [...cell.matchAll(INLINE_DEFINITION)].map(([, code = '', description = '']) => ({
    code,
    description,
  }));
}

/** Besides inline definitions, a short row such as `F | Early | 06:00 | 14:00` defines its first cell. */
function findDefinitions(row: Row, countUses: (text: string) => number): Definition[] {
  const [code = '', ...otherCells] = getDistinctCells(row);
  const definitions = [code, ...otherCells]
    .flatMap(findInlineDefinitions)
    .filter((inline) => countUses(inline.code) > 0);
  const description = otherCells.join(' ');
  // In the row `E | OFF`, "OFF" is another code if it also occurs elsewhere.
  const isDefinitionRow =
    getNonEmptyCells(row).length <= MAX_DEFINITION_CELLS &&
    countUses(code) > 1 &&
    countUses(description) <= 1;
  return isDefinitionRow ? [...definitions, { code, description }] : definitions;
}

/** Returns the sheet's code definitions, and its rows with those that only hold definitions emptied. */
export function extractLegend(sheetRows: Rows): { legend: Map<string, CodeHint>; rows: Rows } {
  const searchedRows = new Set([
    ...sheetRows.slice(0, SEARCH_ROW_COUNT),
    ...sheetRows.slice(-SEARCH_ROW_COUNT),
  ]);
  const cellsByKey = groupBy([...searchedRows].flatMap(getNonEmptyCells), perKey(nameKey));
  const countUses = (text: string): number => cellsByKey.get(nameKey(text))?.length ?? 0;
  const legend = new Map<string, CodeHint>();
  const legendRows = new Set<Row>();
  for (const row of searchedRows) {
    for (const { code, description } of findDefinitions(row, countUses)) {
      const hint = parseCodeHint(description);
      if (!hint) continue;
      legend.set(nameKey(code), hint);
      if (getNonEmptyCells(row).every((cell) => findInlineDefinitions(cell).length > 0)) legendRows.add(row);
    }
  }
  return { legend, rows: sheetRows.map((row) => (legendRows.has(row) ? [] : row)) };
}
