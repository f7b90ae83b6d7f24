export type Identified = { id: string };

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Iterable<Item>, valueOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

/** Derives a value once for each version of an immutable list or record. */
export function perVersion<Source extends object, Derived>(
  derive: (source: Source) => Derived,
): (source: Source) => Derived {
  const derived = new WeakMap<Source, Derived>();
  return (source) => {
    const known = derived.get(source);
    if (known !== undefined) return known;
    const value = derive(source);
    derived.set(source, value);
    return value;
  };
}

/** Computes a value once for each key. For small key sets, such as dates, times and colours. */
export function perKey<Key extends string | number, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const computed = new Map<Key, Value>();
  return (key) => {
    const known = computed.get(key);
    if (known !== undefined) return known;
    const value = compute(key);
    computed.set(key, value);
    return value;
  };
}

const indexById = perVersion(
  (records: readonly Identified[]) => new Map(records.map((record) => [record.id, record])),
);

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? (indexById(records).get(id) as Item | undefined) : undefined;
}

/** Replaces records that have the same id in place and appends the others. */
export function upsert<Item extends Identified>(records: Item[], saved: readonly Item[] = []): Item[] {
  if (saved.length === 0) return records;
  return [...new Map([...records, ...saved].map((record) => [record.id, record])).values()];
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Orders dates, times and other strings that sort by their characters. */
export function compareCodes(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
