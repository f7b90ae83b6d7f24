import {
  matchesStamp,
  pieceCountOf,
  readRoot,
  toPieces,
  writeRoot,
  type PartStamp,
  type Root,
  type Snapshot,
} from '@/formats/stored/root';
import { newestWins } from '../newest-wins';
import type { KeyValueStore } from '../ports/storage';

const PREFIX = 'data.';
const ROOT_KEY = `${PREFIX}root`;

type PartTexts = [name: string, text: string][];

export type Save = {
  snapshot: Snapshot;
  textOf: (name: string) => string;
  /** First reads the copy back, and writes it afresh if it is not whole. */
  verify?: boolean;
};

/** One whole copy of the data in one key-value store. */
export type StoredCopy = {
  found: Root | 'empty' | 'damaged' | 'newer';
  /** Resolves with nothing when any part is missing, damaged or unreadable. */
  read: () => Promise<PartTexts | undefined>;
  /** Writes the changed parts under new keys and the root last, so that a save is all or nothing. */
  write: (save: Save) => Promise<void>;
};

function pieceKeys(generation: number, name: string, stamp: PartStamp): string[] {
  return Array.from(
    { length: pieceCountOf(stamp) },
    (_, index) => `${PREFIX}${generation}.${name}.${stamp}.${index}`,
  );
}

const ownKeys = async (store: KeyValueStore): Promise<string[]> =>
  (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));

async function findRoot(store: KeyValueStore): Promise<StoredCopy['found']> {
  try {
    const text = await store.getItem(ROOT_KEY);
    if (text !== null) return readRoot(text);
    return (await ownKeys(store)).length > 0 ? 'damaged' : 'empty';
  } catch {
    return 'damaged';
  }
}

function readParts(store: KeyValueStore, { generation, stamps }: Root): Promise<PartTexts> {
  return Promise.all(
    Object.entries(stamps).map(async ([name, stamp]): Promise<PartTexts[number]> => {
      const text = (
        await Promise.all(pieceKeys(generation, name, stamp).map((key) => store.getItem(key)))
      ).join('');
      if (!matchesStamp(text, stamp)) throw new Error(`The stored part ${name} is damaged`);
      return [name, text];
    }),
  );
}

/** The root is the only key that is ever overwritten, so keeping it keeps everything. */
async function setAside(store: KeyValueStore, revision: number): Promise<void> {
  const text = await store.getItem(ROOT_KEY);
  if (text === null) return;
  if (readRoot(text) === 'newer') throw new Error('The store belongs to a newer version');
  await store.setItem(`${PREFIX}set-aside.${revision}`, text);
}

/** Removes what interrupted saves left behind, and after "delete all" also what was set aside. */
async function sweep(store: KeyValueStore, { generation, stamps }: Root, everything: boolean): Promise<void> {
  const used = new Set([
    ROOT_KEY,
    ...Object.entries(stamps).flatMap(([name, stamp]) => pieceKeys(generation, name, stamp)),
  ]);
  for (const key of await ownKeys(store)) {
    if (!used.has(key) && (everything || key.startsWith(`${PREFIX}${generation}.`)))
      await store.removeItem(key);
  }
}

/** The keys that the first root needs and the second does not, by part. */
function keysOnlyIn({ generation, stamps }: Root, other: Root): [name: string, keys: string[]][] {
  return Object.keys(stamps)
    .filter((name) => stamps[name] !== other.stamps[name])
    .map((name) => [name, pieceKeys(generation, name, stamps[name] ?? '')]);
}

export async function openCopy(store: KeyValueStore): Promise<StoredCopy> {
  const found = await findRoot(store);
  let trusted = typeof found === 'object' ? found : undefined;
  let isTidy = false;

  async function read(): Promise<PartTexts | undefined> {
    const texts = trusted && (await readParts(store, trusted).catch(() => undefined));
    if (!texts) trusted = undefined;
    return texts;
  }

  async function write({ snapshot, textOf, verify }: Save): Promise<void> {
    if (verify) await read();
    if (!trusted) {
      await setAside(store, snapshot.revision);
      trusted = { generation: snapshot.revision, revision: 0, erased: false, stamps: {} };
    }
    const [previous, wasTidy] = [trusted, isTidy];
    const root = { ...snapshot, generation: previous.generation };
    isTidy = false;

    for (const [name, keys] of keysOnlyIn(root, previous)) {
      const pieces = toPieces(textOf(name));
      for (const [index, key] of keys.entries()) await store.setItem(key, pieces[index] ?? '');
    }
    await store.setItem(ROOT_KEY, writeRoot(root));
    trusted = root;

    if (!wasTidy || root.erased) await sweep(store, root, root.erased);
    else
      for (const key of keysOnlyIn(previous, root).flatMap(([, keys]) => keys)) await store.removeItem(key);
    isTidy = true;
  }

  return { found, read, write: newestWins(write) };
}
