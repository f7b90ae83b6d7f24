import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { writeRoot } from '@/formats/stored/root';
import { applyChanges } from '@/models/changes/change-set';
import { EMPTY_DATA } from '@/models/planner-data';
import { allShifts } from '@/models/shifts/shift-months';
import { DATA_SETS } from '../../../dev/demo/data-sets';
import { generateData } from '../../../dev/demo/generate-data';
import { anyData } from '../../../test/any-data';
import { aNote, aShift, someData } from '../../../test/builders';
import { copyOfStorage } from '../../../test/stand-ins/faulty-storage';
import { memoryStorage } from '../../../test/stand-ins/memory-store';
import { openVault } from './data-vault';

let ticks = 0;
const open = (storage) => openVault(storage, () => new Date(2026, 8, 1, 9, 0, ++ticks));
const DATA = someData({ shifts: [aShift({ date: '2026-08-01' }), aShift()], notes: [aNote()] });

async function storageHolding(data) {
  const storage = memoryStorage();
  await (await open(storage)).save(data);
  return storage;
}

it('tells a fresh install from lost data', async () => {
  expect((await open(memoryStorage())).opening).toEqual({ outcome: 'empty' });
  const storage = await storageHolding(DATA);
  storage.main.items.delete('data.root');
  storage.spare.items.clear();
  expect((await open(storage)).opening).toEqual({ outcome: 'unreadable' });
});

it('loads any data as it was saved', () =>
  fc.assert(
    fc.asyncProperty(anyData, async (data) => {
      expect(await open(await storageHolding(data))).toMatchObject({
        opening: { outcome: 'loaded' },
        inStep: true,
      });
      expect((await open(await storageHolding(data))).data).toEqual(data);
    }),
    { numRuns: 40 },
  ));

it("keeps 58,000 shifts and a huge note within Android's limit", async () => {
  const large = {
    ...generateData({ ...DATA_SETS.large, today: '2027-01-07' }),
    notes: [aNote({ body: '🌙a'.repeat(700_000) })],
  };
  const { opening, data } = await open(await storageHolding(large));
  expect(opening.outcome).toBe('loaded');
  expect(allShifts(data.shifts).length).toBeGreaterThan(58_000);
  expect(isDeepStrictEqual(data, large)).toBe(true);
});

it('writes only the changed month and the root, and leaves no old piece behind', async () => {
  const storage = await storageHolding(DATA);
  const vault = await open(storage);
  const [keys, writes] = [storage.main.items.size, vi.spyOn(storage.main, 'setItem')];
  await vault.save(applyChanges(vault.data, { add: [aShift()], remove: [] }));
  expect(writes.mock.calls.map(([key]) => key)).toEqual([expect.stringContaining('2026-09'), 'data.root']);
  expect(storage.main.items.size).toBe(keys);
});

it('ends with the newest of many saves on a slow store', async () => {
  const storage = memoryStorage();
  const setItem = (key, value) => new Promise(setImmediate).then(() => storage.main.setItem(key, value));
  const vault = await open({ ...storage, main: { ...storage.main, setItem } });
  const saves = [];
  for (let lead = 1; lead <= 30; lead++) {
    saves.push(vault.save(applyChanges(DATA, { add: [], remove: [], settings: { reminderLeadMin: lead } })));
    await new Promise(setImmediate);
  }
  await Promise.all(saves);
  expect((await open(storage)).data.settings.reminderLeadMin).toBe(30);
});

it('recovers from any one damaged character, says so, and keeps the damaged bytes', async () => {
  const whole = await storageHolding(DATA);
  const property = fc.asyncProperty(
    fc.constantFrom(...whole.main.items),
    fc.nat(),
    fc.constantFrom('0', '7', 'x', '"'),
    async ([key, text], position, character) => {
      const at = position % text.length;
      fc.pre(text[at] !== character);
      const storage = copyOfStorage(whole);
      const damaged = text.slice(0, at) + character + text.slice(at + 1);
      storage.main.items.set(key, damaged);

      const vault = await open(storage);
      expect([vault.opening.outcome, vault.data]).toEqual(['recovered', DATA]);
      await vault.save(vault.data);
      expect([...storage.main.items.values()]).toContain(damaged);
      expect((await open(storage)).opening.outcome).toBe('loaded');
    },
  );
  await fc.assert(property, { numRuns: 200 });
});

it.each(['null', '[]', '{"shifts":7}', ''])('recovers when every value has become %j', async (text) => {
  const storage = await storageHolding(DATA);
  for (const key of storage.main.items.keys()) storage.main.items.set(key, text);
  expect((await open(storage)).data).toEqual(DATA);
});

it('never overwrites a root that it cannot read', async () => {
  const storage = await storageHolding(DATA);
  const before = new Map(storage.main.items);
  const vault = await open({
    ...storage,
    main: { ...storage.main, getItem: () => Promise.reject(new Error('Locked')) },
  });
  await expect(vault.save(someData())).rejects.toThrow('Locked');
  expect(storage.main.items).toEqual(before);
});

it('leaves data from a newer version untouched', async () => {
  const storage = await storageHolding(DATA);
  storage.main.items.set('data.root', writeRoot({ schemaVersion: 2 }));
  const before = copyOfStorage(storage);
  const vault = await open(storage);
  expect(vault.opening.outcome).toBe('newer');
  await expect(vault.save(DATA)).rejects.toThrow();
  expect([storage.main.items, storage.spare.items]).toEqual([before.main.items, before.spare.items]);
});

it('mends a last good copy that the system has partly cleared', async () => {
  const storage = await storageHolding(DATA);
  storage.spare.items.delete([...storage.spare.items.keys()][0]);
  const vault = await open(storage);
  await vault.save(vault.data, { verifySpare: true });
  storage.main.items.clear();
  expect((await open(storage)).data).toEqual(DATA);
});

it('deletes what was set aside too', async () => {
  const storage = await storageHolding(DATA);
  storage.main.items.set('data.root', 'Order gloves');
  const vault = await open(storage);
  await vault.save(vault.data);
  await vault.save(EMPTY_DATA, { erase: true });
  expect([...storage.main.items.values(), ...storage.spare.items.values()].join()).not.toContain(
    'Order gloves',
  );
});
