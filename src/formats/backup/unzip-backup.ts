import CRC32 from 'crc-32';
import { unzipSync } from 'fflate';
import { fail, succeed, type Result } from '@/models/result';
import type { ReportProgress } from '../progress';
import { BACKUP_ENTRY, BYTES_PER_STEP, isPastBackupLimit } from './backup-layout';

export type UnzipFailure = 'notBackup' | 'damaged' | 'tooLarge';

const DIRECTORY_RECORD = { signature: 0x02014b50, crcAt: 16, nameLengthAt: 28, nameAt: 46 };

/** fflate neither checks nor reports the CRC, so it is read from the zip's directory. */
function recordedCrc(zip: Uint8Array): number | undefined {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const { signature, crcAt, nameLengthAt, nameAt } = DIRECTORY_RECORD;
  for (let at = zip.length - nameAt; at >= 0; at--) {
    if (view.getUint32(at, true) !== signature) continue;
    const name = zip.subarray(at + nameAt, at + nameAt + view.getUint16(at + nameLengthAt, true));
    if (new TextDecoder().decode(name) === BACKUP_ENTRY) return view.getInt32(at + crcAt, true);
  }
  return undefined;
}

function inflateEntry(zip: Uint8Array): Result<Uint8Array, UnzipFailure> {
  if (zip[0] !== 0x50 || zip[1] !== 0x4b) return fail('notBackup');
  let size = 0;
  try {
    const entry = unzipSync(zip, {
      filter: ({ name, originalSize }) => name === BACKUP_ENTRY && !isPastBackupLimit((size += originalSize)),
    })[BACKUP_ENTRY];
    return entry ? succeed(entry) : fail(isPastBackupLimit(size) ? 'tooLarge' : 'notBackup');
  } catch {
    return fail('damaged');
  }
}

export async function unzipBackup(
  zip: Uint8Array,
  report: ReportProgress,
): Promise<Result<Uint8Array, UnzipFailure>> {
  const entry = inflateEntry(zip);
  if (!entry.ok) return entry;
  let crc = 0;
  for (let start = 0; start < entry.value.length; start += BYTES_PER_STEP) {
    await report(start / entry.value.length);
    crc = CRC32.buf(entry.value.subarray(start, start + BYTES_PER_STEP), crc);
  }
  return crc === recordedCrc(zip) ? entry : fail('damaged');
}
