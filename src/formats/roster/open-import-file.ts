import type { IsoDate } from '@/models/dates/iso-date';
import { fail, succeed, type Result } from '@/models/result';
import { stageOf } from '../export/in-steps';
import { ignoreProgress, type ReportProgress } from '../progress';
import { readShiftFile } from '../shift-file/read-shift-file';
import { isZip } from '../unzip';
import { parseCalendar } from './calendar/parse-calendar';
import { parseCsv } from './cells/parse-csv';
import { parseWorkbook } from './cells/parse-workbook';
import type { Sheet } from './cells/sheet';
import type { Answers } from './entries/questions';
import { resolveRoster, type ResolvedRoster } from './entries/resolve-roster';
import { IMPORT_LIMITS, type ImportError } from './import-limits';
import { detectLayout } from './layout/detect-layout';
import { countEntryDays, type Layout } from './layout/layout';

type InputFile = { name: string; size: number; read: () => Promise<Uint8Array> };

/** `resolveRoster` applies the user's answers without parsing the file again. */
export type OpenedFile = { name: string; resolveRoster: (answers: Answers) => ResolvedRoster };

type OpenResult = Result<OpenedFile, ImportError>;
type OpenContext = { fileName: string; today: IsoDate; report: ReportProgress };
type SheetLayout = { sheetName: string; layout: Layout };

/** The part of the progress bar that parsing takes. Layout detection takes the rest. */
const PARSE_PROGRESS = 0.7;

function findExceededLimit(layout: Layout): 'entries' | 'people' | undefined {
  if (countEntryDays(layout) > IMPORT_LIMITS.entries) return 'entries';
  const people = new Set(layout.entries.map(({ person }) => person));
  return people.size > IMPORT_LIMITS.people ? 'people' : undefined;
}

function openLayouts(candidates: readonly SheetLayout[], { fileName, today }: OpenContext): OpenResult {
  const sheets = candidates.filter(({ layout }) => layout.entries.length > 0);
  // A sheet in which every row was skipped still opens, so that the user can see the reasons.
  const defaultSheet = sheets[0] ?? candidates.find(({ layout }) => layout.skipped.length > 0);
  if (!defaultSheet) return fail({ code: candidates.length > 0 ? 'noShifts' : 'noDates' });
  for (const { layout } of sheets) {
    const code = findExceededLimit(layout);
    if (code) return fail({ code });
  }

  const choices = sheets.map(({ sheetName }, index) => ({ value: index, preview: sheetName }));
  const resolveSheet = (answers: Answers): ResolvedRoster => {
    const sheetIndex = answers.sheet ?? 0;
    const { roster, questions } = resolveRoster((sheets[sheetIndex] ?? defaultSheet).layout, answers, today);
    const sheet = sheets.length > 1 ? { choices, value: sheetIndex } : undefined;
    return { roster, questions: { ...questions, sheet } };
  };
  return succeed({ name: fileName, resolveRoster: resolveSheet });
}

async function openSheets(sheets: Result<Sheet[], ImportError>, context: OpenContext): Promise<OpenResult> {
  if (!sheets.ok) return sheets;
  const report = stageOf(context.report, PARSE_PROGRESS, 1);
  const candidates: SheetLayout[] = [];
  for (const [index, sheet] of sheets.value.entries()) {
    await report(index / sheets.value.length);
    const layout = detectLayout(sheet, context.fileName);
    if (layout) candidates.push({ sheetName: sheet.name, layout });
  }
  return openLayouts(candidates, context);
}

function openShiftFile(text: string, { fileName }: OpenContext): OpenResult {
  const roster = readShiftFile(text);
  if (!roster.ok) return roster;
  return succeed({ name: fileName, resolveRoster: () => ({ roster: roster.value, questions: {} }) });
}

function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** Detects the format from the file's content. The extension is ignored. */
export async function openImportFile(
  file: InputFile,
  today: IsoDate,
  report: ReportProgress = ignoreProgress,
): Promise<OpenResult> {
  const maxBytes = IMPORT_LIMITS.megabytes * 1_000_000;
  if (file.size > maxBytes) return fail({ code: 'megabytes' });
  const bytes = await file.read();
  // An Android content provider may report a size of 0.
  if (bytes.length > maxBytes) return fail({ code: 'megabytes' });

  const context = { fileName: file.name, today, report };
  const reportParsing = stageOf(report, 0, PARSE_PROGRESS);
  if (isZip(bytes)) return openSheets(await parseWorkbook(bytes, reportParsing), context);

  const text = decodeUtf8(bytes);
  if (text === undefined) return fail({ code: 'notText' });
  if (/^\s*\{/.test(text)) return openShiftFile(text, context);
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) {
    const layout = await parseCalendar(text, today, reportParsing);
    return layout.ok ? openLayouts([{ sheetName: '', layout: layout.value }], context) : layout;
  }
  return openSheets(await parseCsv(text, reportParsing), context);
}
