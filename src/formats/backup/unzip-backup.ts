import { fail, succeed, type Result } from '@/models/result';
import type { ReportProgress } from '../progress';
import { isZip, unzipChecked } from '../unzip';
import { BACKUP_ENTRY, BACKUP_LIMIT_MB } from './backup-layout';

export type UnzipFailure = 'notBackup' | 'damaged' | 'tooLarge';

/** Zipping a directory prefixes every entry with its name. Some Windows tools use a backslash as the separator. */
const isBackupEntry = (path: string): boolean => path.split(/[/\\]/).at(-1) === BACKUP_ENTRY;

export async function unzipBackup(
  zip: Uint8Array,
  report: ReportProgress,
): Promise<Result<Uint8Array, UnzipFailure>> {
  if (!isZip(zip)) return fail('notBackup');
  const selection = {
    includesEntry: isBackupEntry,
    limitBytes: BACKUP_LIMIT_MB * 1_000_000,
  };
  const entries = await unzipChecked(zip, selection, report);
  if (!entries.ok) return entries;
  const candidates = Object.values(entries.value);
  const entry = candidates.length === 1 ? candidates[0] : entries.value[BACKUP_ENTRY];
  return entry ? succeed(entry) : fail('notBackup');
}
