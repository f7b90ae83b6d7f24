import { perKey } from '@/models/lists';
import type { Sheet } from '../cells/sheet';
import { parsePartialDate } from '../values/parse-date';
import { parseGrid } from './grid/parse-grid';
import type { Layout } from './layout';
import { extractLegend } from './legend';
import { parseList } from './list/parse-list';
import { appendSectionDates, mergeHeaderRows } from './list/rewrite-list';
import { splitCombinedRows } from './split-rows';

const LARGE_SHEET_ROW_COUNT = 10_000;
const SAMPLE_ROW_COUNT = 500;

/** Returns `undefined` if the sheet is neither a list nor a grid. A large sheet is rejected from its first rows. */
export function detectLayout(sheet: Sheet, fileName: string): Layout | undefined {
  const sample = { ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROW_COUNT) };
  if (sheet.rows.length > LARGE_SHEET_ROW_COUNT && !parseSheet(sample, fileName)) return undefined;
  return parseSheet(sheet, fileName);
}

function parseSheet(sheet: Sheet, fileName: string): Layout | undefined {
  const parseDate = perKey(parsePartialDate);
  const fallbackTitles = [sheet.name, fileName];
  const { rows: splitRows, rowNumbers } = splitCombinedRows(sheet.rows, parseDate);
  const { legend, rows } = extractLegend(splitRows);
  const layout =
    parseList(mergeHeaderRows(rows), fallbackTitles, parseDate) ??
    parseGrid(rows, fallbackTitles, parseDate) ??
    parseList(appendSectionDates(rows, parseDate), fallbackTitles, parseDate);
  if (!layout) return undefined;
  for (const entry of [...layout.entries, ...layout.skipped])
    entry.rowNumber = rowNumbers[entry.rowNumber - 1] ?? entry.rowNumber;
  return { ...layout, legend };
}
