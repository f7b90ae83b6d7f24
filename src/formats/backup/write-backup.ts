import { Zip, ZipDeflate } from 'fflate';
import { sumBy } from '@/models/lists';
import { EMPTY_DATA, toDocument, type PlannerData } from '@/models/planner-data';
import { withProOf } from '@/models/pro/entitlements';
import { ignoreProgress, type ReportProgress } from '../progress';
import { BACKUP_ENTRY, BYTES_PER_STEP } from './backup-layout';

export async function writeBackup(
  data: PlannerData,
  report: ReportProgress = ignoreProgress,
): Promise<Uint8Array> {
  const json = new TextEncoder().encode(JSON.stringify(toDocument(withProOf(EMPTY_DATA.settings, data))));
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const entry = new ZipDeflate(BACKUP_ENTRY, { level: 1 });
  zip.add(entry);
  for (let start = 0; start < json.length; start += BYTES_PER_STEP) {
    await report(start / json.length);
    entry.push(json.subarray(start, start + BYTES_PER_STEP), start + BYTES_PER_STEP >= json.length);
  }
  zip.end();

  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
