import { writeCsv } from '@/formats/export/csv/write-csv';
import { writeCalendarFile } from '@/formats/export/ics/write-calendar-file';
import { writePrintout } from '@/formats/export/pdf/write-printout';
import { soleEmployee, type Roster } from '@/formats/export/roster';
import { rosterFileName } from '@/formats/export/roster-wording';
import { writeWorkbook } from '@/formats/export/xlsx/write-workbook';
import type { ReportProgress } from '@/formats/progress';
import { SHIFT_FILE_EXTENSION, SHIFT_FILE_MIME_TYPE } from '@/formats/shift-file/shift-file-layout';
import { writeShiftFile } from '@/formats/shift-file/write-shift-file';
import type { Wording } from '@/models/locale/wording';
import type { OutgoingFile, PrintJob } from './ports/files';
import type { Ports } from './ports/ports';

/** Each is also its file's extension. */
export type ExportFormat = 'pdf' | 'csv' | 'xlsx' | 'ics' | typeof SHIFT_FILE_EXTENSION;

/** Amounts are for the workbook and notes for the shift file. Each stays out unless it is asked for. */
export type ExportExtras = { withAmounts?: boolean; withNotes?: boolean };

type ExportRequest = ExportExtras & { format: ExportFormat; roster: Roster; wording: Wording };

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export async function prepareExport(
  { now, deviceLocale }: Ports,
  { format, roster, wording, withAmounts, withNotes = false }: ExportRequest,
  report?: ReportProgress,
): Promise<OutgoingFile | PrintJob> {
  const name = `${rosterFileName(wording, roster)}.${format}`;
  const options = { wording, withAmounts, now: now(), region: deviceLocale().region };
  const textFile = (mimeType: string, text: string): OutgoingFile => ({
    name,
    mimeType,
    bytes: new TextEncoder().encode(text),
  });

  switch (format) {
    case 'pdf':
      return { name, ...(await writePrintout(roster, options, report)) };
    case 'csv':
      return textFile('text/csv', await writeCsv(roster, options, report));
    case 'xlsx':
      return { name, mimeType: WORKBOOK_MIME_TYPE, bytes: await writeWorkbook(roster, options, report) };
    case 'ics':
      return textFile('text/calendar', await writeCalendarFile(roster, options, report));
    case SHIFT_FILE_EXTENSION: {
      const employee = soleEmployee(roster);
      if (!employee) throw new Error('A shift file holds exactly one person');
      const text = writeShiftFile(roster.data, employee, roster.range, { withNotes });
      return textFile(SHIFT_FILE_MIME_TYPE, text);
    }
  }
}
