import Papa from 'papaparse';
import { groupBy } from '@/models/lists';
import { fail, succeed, type Result } from '@/models/result';
import { inSteps, SHIFTS_PER_STEP } from '../../export/in-steps';
import type { ReportProgress } from '../../progress';
import { IMPORT_LIMITS, type ImportError } from '../import-limits';
import { findMaxBy } from '../scoring';
import { cleanCellText, countColumns, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_LENGTH = 100_000;

/** Scores the largest set of equally wide rows. Papa Parse's own detection fails on files with a title row. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
  });
  const rowsByWidth = groupBy(data, (row) => row.length);
  return Math.max(0, ...[...rowsByWidth].map(([width, rows]) => (width - 1) * rows.length ** 2));
}

/** Removes the escapes `'=text` and `="text"`, which make a spreadsheet treat a cell as text. */
function unescapeCell(cell: string): string {
  if (cell.startsWith("'")) return cell.replace(/^'(?='*[=+\-@\t\n])/, '');
  return cell.startsWith('=') ? cell.replace(/^="(.*)"$/, '$1') : cell;
}

/** Papa Parse recognizes a quoted cell only directly after the delimiter, so `a, "b"` becomes `a,"b"`. */
function trimQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} `)) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

function exceedsCellLimit(text: string, separator: string): boolean {
  return (
    text.length > IMPORT_LIMITS.cells &&
    text.split(separator, IMPORT_LIMITS.cells + 1).length > IMPORT_LIMITS.cells
  );
}

export async function parseCsv(
  rawText: string,
  report: ReportProgress,
): Promise<Result<Sheet[], ImportError>> {
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = findMaxBy(DELIMITERS, (candidate) => scoreDelimiter(text, candidate)) ?? ',';
  if (exceedsCellLimit(text, delimiter) || exceedsCellLimit(text, '\n')) return fail({ code: 'cells' });

  const { data, errors } = Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  // An unclosed quote merges all the following rows into one cell.
  const quoteError = errors.find(
    ({ type, row = 0 }) => type === 'Quotes' && data[row]?.some((cell) => cell.includes('\n')),
  );
  if (quoteError) return fail({ code: 'unclosedQuote', location: String((quoteError.row ?? 0) + 1) });
  if (data.length * countColumns(data) > IMPORT_LIMITS.cells) return fail({ code: 'cells' });

  const batches = await inSteps(data, SHIFTS_PER_STEP, report, (rows) =>
    rows.map((row) => row.map((cell) => cleanCellText(unescapeCell(cell)))),
  );
  return succeed([{ name: '', rows: batches.flat() }]);
}
