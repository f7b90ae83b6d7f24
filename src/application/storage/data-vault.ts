import { fromParts, readPart, toParts, writePart, type Parts } from '@/formats/stored/parts';
import { stampOf, type Snapshot } from '@/formats/stored/root';
import { perKey } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import type { Storage } from '../ports/storage';
import { openCopy, type Save, type StoredCopy } from './stored-copy';

export type Opening =
  | { outcome: 'loaded' | 'empty' | 'unreadable' | 'newer' }
  /** The main copy was damaged or gone, and the last good copy took its place. */
  | { outcome: 'recovered'; savedAt: number };

export type SaveOptions = {
  /** Also removes what was set aside, and fails unless both copies are replaced. */
  erase?: boolean;
  /** Reads the last good copy back, and mends it if need be. */
  verifySpare?: boolean;
};

export type DataVault = {
  opening: Opening;
  data: PlannerData | undefined;
  /** False when the copies were found to differ. Saving brings them back in step. */
  inStep: boolean;
  save: (data: PlannerData, options?: SaveOptions) => Promise<void>;
};

const revisionOf = ({ found }: StoredCopy): number => (typeof found === 'object' ? found.revision : 0);

type Loaded = { copy: StoredCopy; snapshot: Snapshot; data: PlannerData };

async function loadNewest(copies: StoredCopy[]): Promise<Loaded | undefined> {
  for (const copy of [...copies].sort((first, second) => revisionOf(second) - revisionOf(first))) {
    const texts = await copy.read();
    if (!texts || typeof copy.found !== 'object') continue;
    return {
      copy,
      snapshot: copy.found,
      data: fromParts(texts.map(([name, text]) => [name, readPart(name, text)])),
    };
  }
  return undefined;
}

function describeOpening(main: StoredCopy, spare: StoredCopy, loaded: Loaded | undefined): Opening {
  if (!loaded) return { outcome: main.found === 'empty' && spare.found === 'empty' ? 'empty' : 'unreadable' };
  // A main copy that merely missed the last save has lost nothing.
  const mainWasBehind = revisionOf(main) > 0 && revisionOf(main) < revisionOf(spare);
  return loaded.copy === main || mainWasBehind
    ? { outcome: 'loaded' }
    : { outcome: 'recovered', savedAt: loaded.snapshot.revision };
}

/** Keeps the data twice, in the main store and the spare, and opens the newest copy that is whole. */
export async function openVault(storage: Storage, now: () => Date): Promise<DataVault> {
  const [main, spare] = await Promise.all([openCopy(storage.main), openCopy(storage.spare)]);
  if (main.found === 'newer' || spare.found === 'newer') {
    const save = (): Promise<void> => Promise.reject(new Error('The data belongs to a newer version'));
    return { opening: { outcome: 'newer' }, data: undefined, inStep: true, save };
  }

  const loaded = await loadNewest([main, spare]);
  let revision = Math.max(revisionOf(main), revisionOf(spare));
  let known = { parts: loaded ? toParts(loaded.data) : ({} as Parts), stamps: loaded?.snapshot.stamps ?? {} };
  let erasing = loaded?.snapshot.erased ?? false;

  function prepare(data: PlannerData): Save {
    revision = Math.max(revision + 1, now().getTime());
    const parts = toParts(data);
    const textOf = perKey((name: string) => writePart(name, parts[name]));
    const stamps: Snapshot['stamps'] = {};
    for (const name of Object.keys(parts)) {
      stamps[name] =
        (parts[name] === known.parts[name] && known.stamps[name]) || stampOf(revision, textOf(name));
    }
    known = { parts, stamps };
    return { snapshot: { revision, erased: erasing, stamps }, textOf };
  }

  async function save(data: PlannerData, { erase = false, verifySpare }: SaveOptions = {}): Promise<void> {
    erasing ||= erase;
    const prepared = prepare(data);
    const { erased } = prepared.snapshot;
    try {
      await main.write(prepared);
    } finally {
      // Also when the main store is full: the next start opens whichever copy is newer.
      await spare.write({ ...prepared, verify: verifySpare }).catch((error: unknown) => {
        if (erased) throw error;
      });
    }
    if (erased) erasing = false;
  }

  const opening = describeOpening(main, spare, loaded);
  const inStep =
    !loaded || (opening.outcome === 'loaded' && revisionOf(main) === revisionOf(spare) && !erasing);
  return { opening, data: loaded?.data, inStep, save };
}
