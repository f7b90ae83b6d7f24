import type { Wording } from '@/models/locale/wording';
import { loadFileFormats } from '../../load-file-formats';
import { ignoreProgress, type ReportProgress } from '../../progress';
import { stageOf } from '../in-steps';
import type { Roster } from '../roster';
import { gridSheet } from './grid-sheet';
import { shiftsSheet } from './shifts-sheet';
import { summarySheet } from './summary-sheet';

export async function writeWorkbook(
  roster: Roster,
  { wording, withAmounts = false }: { wording: Wording; withAmounts?: boolean },
  report: ReportProgress = ignoreProgress,
): Promise<Uint8Array> {
  const { writeExcelFile } = await loadFileFormats();
  const sheets = [
    await shiftsSheet(wording, roster, stageOf(report, 0, 0.15)),
    await gridSheet(wording, roster, stageOf(report, 0.15, 0.4)),
    summarySheet(wording, roster, withAmounts),
  ];
  // The library writes and zips in one go, so there is no progress to report after this.
  await report(0.5);
  return new Uint8Array(await writeExcelFile(sheets, { fontFamily: 'Arial', fontSize: 10 }).toArrayBuffer());
}
