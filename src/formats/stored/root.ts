import { SCHEMA_VERSION } from '@/models/planner-data';
import { checksumOf } from './checksum';

/** Names one version of a part: `revision-pieces-checksum`. */
export type PartStamp = string;

export type Snapshot = {
  /** When it was saved, in milliseconds, but always higher than the one before. */
  revision: number;
  /** The user deleted everything, so nothing else in the store may survive. */
  erased: boolean;
  stamps: Record<string, PartStamp>;
};

/** `generation` is in the key of every piece. A damaged copy's pieces are left under their old one. */
export type Root = Snapshot & { generation: number };

// At most 600 KB in UTF-8. Android cannot read back a value of 2 MB.
const PIECE_LENGTH = 200_000;

export function toPieces(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    // Half an emoji would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

export const stampOf = (revision: number, text: string): PartStamp =>
  `${revision.toString(36)}-${toPieces(text).length}-${checksumOf(text)}`;

export const pieceCountOf = (stamp: PartStamp): number => Number(stamp.split('-')[1]);

export const matchesStamp = (text: string, stamp: PartStamp): boolean =>
  stamp.endsWith(`-${checksumOf(text)}`);

// Every later version must keep this envelope: it is how a newer version is told from a damaged number.
export function writeRoot(root: Root): string {
  const body = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...root });
  return `{"checksum":"${checksumOf(body)}","root":${body}}`;
}

export function readRoot(text: string): Root | 'damaged' | 'newer' {
  const [, checksum, body = ''] = /^\{"checksum":"(\w+)","root":(.*)\}$/.exec(text) ?? [];
  if (checksum !== checksumOf(body)) return 'damaged';
  const { schemaVersion, ...root } = JSON.parse(body) as Root & { schemaVersion: number };
  return schemaVersion > SCHEMA_VERSION ? 'newer' : root;
}
