import { perKey } from '@/models/lists';
import type { Formatters } from '@/models/locale/formatters';
import type { Wording } from '@/models/locale/wording';
import { loadFileFormats } from '../../load-file-formats';
import { ignoreProgress, type ReportProgress } from '../../progress';
import { inSteps, SHIFTS_PER_STEP } from '../in-steps';
import type { Roster } from '../roster';
import { shiftTableHead, shiftTableRows, type CellWriters } from '../shift-table';

// Without it Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that already looks guarded gets one more apostrophe, so that taking one off gives it back.
const FORMULA_START = /^'*[=+\-@\t\r]/;

// A reader that splits at another separator than ours must not cut `a;=1+1` into text and a formula.
const needsQuotes = (cell: string): boolean => /[,;\t]/.test(cell) && !/^\d+,\d+$/.test(cell);

/** Excel splits at the region's list separator. The Swiss have `;` although they write a decimal point. */
function punctuationOf(format: Formatters): { decimal: string; delimiter: string } {
  const hasComma = format.number(0.5).includes(',');
  return {
    decimal: hasComma ? ',' : '.',
    delimiter: hasComma || /-(CH|LI)$/.test(format.locale.tag) ? ';' : ',',
  };
}

export async function writeCsv(
  roster: Roster,
  { wording: { t, format } }: { wording: Wording },
  report: ReportProgress = ignoreProgress,
): Promise<string> {
  const { unparse } = (await loadFileFormats()).Papa;
  const { decimal, delimiter } = punctuationOf(format);
  const lines = (rows: unknown[][]): string =>
    `${unparse(rows, { delimiter, quotes: needsQuotes, escapeFormulae: FORMULA_START })}\r\n`;
  const cells: CellWriters<string> = {
    date: String,
    time: String,
    minutes: String,
    // With two decimals, thirty shifts of 7 h 20 min would sum to 219.9 h.
    hours: perKey((minutes: number) => String(Number((minutes / 60).toFixed(6))).replace('.', decimal)),
  };
  const body = await inSteps(roster.shifts, SHIFTS_PER_STEP, report, (shifts) =>
    lines(shiftTableRows(t, shifts, cells)),
  );
  return BYTE_ORDER_MARK + lines([shiftTableHead(t)]) + body.join('');
}
