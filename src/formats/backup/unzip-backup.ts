import { fail, succeed, type Result } from '@/models/result';
import type { ReportProgress } from '../progress';
import { isZip, unzipChecked } from '../unzip';
import { BACKUP_ENTRY, BACKUP_LIMIT_MB } from './backup-layout';

export type UnzipFailure = 'notBackup' | 'damaged' | 'tooLarge';

export async function unzipBackup(
  zip: Uint8Array,
  report: ReportProgress,
): Promise<Result<Uint8Array, UnzipFailure>> {
  if (!isZip(zip)) return fail('notBackup');
  const selection = {
    wanted: (name: string) => name === BACKUP_ENTRY,
    limitBytes: BACKUP_LIMIT_MB * 1_000_000,
  };
  const entries = await unzipChecked(zip, selection, report);
  if (!entries.ok) return entries;
  const entry = entries.value[BACKUP_ENTRY];
  return entry ? succeed(entry) : fail('notBackup');
}
