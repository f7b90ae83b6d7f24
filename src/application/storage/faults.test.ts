import { describe, expect, it } from 'vitest';
import { applyChanges } from '@/models/changes/change-set';
import { EMPTY_DATA } from '@/models/planner-data';
import { aNote, aShift, someData } from '../../../test/builders';
import { copyOfStorage, FAULTS, withFault } from '../../../test/stand-ins/faulty-storage';
import { memoryStorage } from '../../../test/stand-ins/memory-store';
import { openVault } from './data-vault';

let ticks = 0;
const now = () => new Date(2026, 8, 1, 9, 0, ++ticks);

const moved = aShift({ date: '2026-09-30' });
const OLD = someData({
  shifts: [aShift({ date: '2026-08-01' }), moved],
  notes: [aNote({ title: 'Secret' })],
});
const EDITED = applyChanges(OLD, {
  remove: [moved],
  add: [{ ...moved, date: '2026-10-01' }],
  settings: { weekStart: 7 },
});
const RESTORED = someData({ shifts: [aShift({ date: '2025-01-01' }), aShift({ date: '2026-08-02' })] });

const damage =
  (name) =>
  ({ main }) =>
    main.items.set(
      [...main.items.keys()].find((key) => key.includes(name)),
      '{"cut":',
    );

const JOBS = [
  { job: 'a save', next: EDITED },
  { job: 'a restore', next: RESTORED },
  { job: 'a delete', next: EMPTY_DATA, options: { erase: true } },
  { job: 'recovery from a damaged month', next: OLD, before: damage('2026-08') },
  { job: 'recovery from a damaged root', next: OLD, before: damage('root') },
  { job: 'recovery from a vanished database', next: OLD, before: ({ main }) => main.items.clear() },
];

describe.each(FAULTS)('when any one storage operation %s', (fault) => {
  it.each(JOBS)('$job leaves exactly the old data or the new', async ({ next, options, before }) => {
    const start = memoryStorage();
    await (await openVault(start, now)).save(OLD);
    before?.(start);

    let operation = 0;
    for (let wasReached = true; wasReached;) {
      const storage = copyOfStorage(start);
      const faulty = withFault(storage, fault, ++operation);
      const vault = await openVault(faulty, now);
      const wasSaved = await vault.save(next, options).then(
        () => true,
        () => false,
      );
      wasReached = faulty.wasReached();

      const restarted = await openVault(storage, now);
      expect(wasSaved ? [next] : [OLD, next], `operation ${operation}`).toContainEqual(restarted.data);

      // The restart mends both copies, so that either alone then holds the data.
      await restarted.save(restarted.data, { verifySpare: true });
      for (const kept of ['main', 'spare']) {
        const alone = await openVault({ ...memoryStorage(), [kept]: storage[kept] }, now);
        expect(alone.data, `operation ${operation}, ${kept}`).toEqual(restarted.data);
        if (restarted.data.employees.length === 0)
          expect([...storage[kept].items.values()].join()).not.toContain('Secret');
      }
    }
    expect(operation).toBeGreaterThan(20);
  });
});
