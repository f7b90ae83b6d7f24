import CRC32 from 'crc-32';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { sumBy } from '@/models/lists';
import { fail, succeed, type Result } from '@/models/result';
import type { ReportProgress } from './progress';

type Selection = { includesEntry: (name: string) => boolean; limitBytes: number };
type Outcome = Result<Unzipped, 'damaged' | 'tooLarge'>;

const DIRECTORY_RECORD = { signature: 0x02014b50, flagsAt: 8, crcAt: 16, nameLengthAt: 28, nameAt: 46 };
const UTF8_NAME_FLAG = 0x800;
const CHECKED_PER_STEP = 128 * 1024;

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0) < 9;

/** fflate neither checks nor reports the CRCs, so they are read from the zip's directory. */
function recordedCrcs(zip: Uint8Array, names: ReadonlySet<string>): Map<string, number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const { signature, flagsAt, crcAt, nameLengthAt, nameAt } = DIRECTORY_RECORD;
  const crcs = new Map<string, number>();
  for (let at = zip.length - nameAt; at >= 0 && crcs.size < names.size; at--) {
    if (view.getUint32(at, true) !== signature) continue;
    // `unzipSync` decodes a name without the UTF-8 flag as Latin-1, and `names` comes from it.
    const isLatin1 = (view.getUint16(at + flagsAt, true) & UTF8_NAME_FLAG) === 0;
    const name = strFromU8(
      zip.subarray(at + nameAt, at + nameAt + view.getUint16(at + nameLengthAt, true)),
      isLatin1,
    );
    if (names.has(name)) crcs.set(name, view.getInt32(at + crcAt, true));
  }
  return crcs;
}

function inflate(zip: Uint8Array, { includesEntry, limitBytes }: Selection): Outcome {
  let size = 0;
  try {
    const entries = unzipSync(zip, {
      filter: ({ name, originalSize }) => includesEntry(name) && (size += originalSize) <= limitBytes,
    });
    return size > limitBytes ? fail('tooLarge') : succeed(entries);
  } catch {
    return fail('damaged');
  }
}

export async function unzipChecked(
  zip: Uint8Array,
  selection: Selection,
  report: ReportProgress,
): Promise<Outcome> {
  const unzipped = inflate(zip, selection);
  if (!unzipped.ok) return unzipped;
  const entries = Object.entries(unzipped.value);
  const recorded = recordedCrcs(zip, new Set(Object.keys(unzipped.value)));
  const total = sumBy(entries, ([, bytes]) => bytes.length);
  let checked = 0;
  for (const [name, bytes] of entries) {
    let crc = 0;
    for (let start = 0; start < bytes.length; start += CHECKED_PER_STEP) {
      await report((checked + start) / total);
      crc = CRC32.buf(bytes.subarray(start, start + CHECKED_PER_STEP), crc);
    }
    if (crc !== recorded.get(name)) return fail('damaged');
    checked += bytes.length;
  }
  return unzipped;
}
