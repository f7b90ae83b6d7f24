import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { clockTimeAt, MINUTES_PER_DAY } from '@/models/dates/clock-time';
import { perKey, sumBy } from '@/models/lists';
import { fail, succeed, type Result } from '@/models/result';
import { stageOf } from '../../export/in-steps';
import type { ReportProgress } from '../../progress';
import { unzipChecked } from '../../unzip';
import { IMPORT_LIMITS, type ImportError } from '../import-limits';
import { cleanCellText, type Sheet } from './sheet';
import { readSheetMetadata, type MergedRange } from './workbook-metadata';

const MS_PER_MINUTE = 60_000;

/** A time-only cell is an offset from the epoch of Excel's 1904 or 1900 date system. */
const EPOCHS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];

/** read-excel-file returns the displayed value of a date or time cell as a UTC timestamp. */
function formatDateCell(timestamp: number): string {
  const rounded = Math.round(timestamp / MS_PER_MINUTE) * MS_PER_MINUTE;
  const epoch = EPOCHS.find((candidate) => rounded >= candidate);
  if (epoch === undefined) return '#NUM!';
  const minutes = (rounded - epoch) / MS_PER_MINUTE;
  if (minutes === MINUTES_PER_DAY) return '24:00';
  if (minutes < 2 * MINUTES_PER_DAY) return clockTimeAt(minutes);
  return new Date(rounded).toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

/** Copies each merged range's value into all of its cells, for example "Vacation" across a week. */
function fillMergedRanges(rows: string[][], ranges: readonly MergedRange[]): void {
  for (const { from, to } of ranges) {
    const text = rows[from.row]?.[from.column];
    if (!text) continue;
    for (const row of rows.slice(from.row, to.row + 1)) row.fill(text, from.column, to.column + 1);
  }
}

export async function parseWorkbook(
  zip: Uint8Array,
  report: ReportProgress,
): Promise<Result<Sheet[], ImportError>> {
  const selection = {
    includesEntry: (name: string) => /^xl\/.*\.(xml|rels)$/.test(name),
    limitBytes: IMPORT_LIMITS.unpackedMegabytes * 1_000_000,
  };
  const parts = await unzipChecked(zip, selection, stageOf(report, 0, 0.3));
  if (!parts.ok) return fail({ code: parts.error === 'tooLarge' ? 'unpackedMegabytes' : 'damaged' });
  const metadata = readSheetMetadata(parts.value);
  if (metadata.length === 0) return fail({ code: 'notWorkbook' });
  if (sumBy(metadata, ({ cellCount }) => cellCount) > IMPORT_LIMITS.cells) return fail({ code: 'cells' });
  await report(0.4);

  // read-excel-file inflates large entries in a Worker, which Hermes lacks. Uncompressed entries need no Worker.
  const uncompressed = zipSync(parts.value, { level: 0 }).buffer as ArrayBuffer;
  const sheets = await readExcelFile(uncompressed).catch(() => undefined);
  if (!sheets) return fail({ code: 'damaged' });
  await report(0.9);

  const formatDate = perKey(formatDateCell);
  const formatCell = (cell: unknown): string =>
    cell instanceof Date ? formatDate(cell.getTime()) : cleanCellText(String(cell ?? ''));
  return succeed(
    sheets.flatMap(({ sheet, data }, index) => {
      if (!metadata[index]?.isVisibleWorksheet) return [];
      const rows = data.map((row) => row.map(formatCell));
      fillMergedRanges(rows, metadata[index].mergedRanges);
      return { name: sheet, rows };
    }),
  );
}
