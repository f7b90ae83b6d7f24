import { perKey } from '@/models/lists';
import type { Sheet } from '../cells/sheet';
import { parsePartialDate } from '../values/parse-date';
import { parseGrid } from './grid/parse-grid';
import type { Layout } from './layout';
import { extractLegend } from './legend';
import { parseList } from './list/parse-list';

/** Returns `undefined` if the sheet is neither a list nor a grid. */
export function detectLayout(sheet: Sheet, fileName: string): Layout | undefined {
  const parseDate = perKey(parsePartialDate);
  const fallbackTitles = [sheet.name, fileName];
  const { legend, rows } = extractLegend(sheet.rows);
  const layout = parseList(rows, fallbackTitles, parseDate) ?? parseGrid(rows, fallbackTitles, parseDate);
  return layout && { ...layout, legend };
}
