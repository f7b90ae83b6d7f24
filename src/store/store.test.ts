import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { EMPTY_DATA } from '@/models/planner-data';
import { anEmployee, aNote, aShift, aShiftOf, ME, NIGHT, someData } from '../../test/builders';
import { portsHolding, testPorts } from '../../test/stand-ins/ports';
import * as events from './data-events';
import { openStore } from './open-store';
import { selectActiveEmployees } from './selectors';

const DATA = someData({ shifts: [aShiftOf(NIGHT, '2026-09-02')], notes: [aNote({ id: 'note' })] });

async function start(ports) {
  const { store, flush, close } = await openStore(ports);
  onTestFinished(close);
  const act = async (...actions) => {
    actions.forEach(store.dispatch);
    await flush();
  };
  return {
    act,
    state: store.getState,
    data: () => store.getState().data,
    restart: () => close().then(() => start(ports)),
  };
}

afterEach(() => void vi.useRealTimers());

it.each([
  events.changesApplied({
    add: [aShift({ date: '2027-01-01' })],
    remove: DATA.shifts['2026-09'],
    settings: { lastBrush: 'night' },
  }),
  events.templateDeleted({ templateId: 'night', keepShifts: false }),
  events.noteDeleted('note'),
  events.backupRestored(someData({ settings: { language: 'fr' } })),
])('saves $type, and undoes it without undoing a later purchase or setting', async (edit) => {
  const ports = await portsHolding(DATA);
  const app = await start(ports);
  await app.act(edit);
  expect(app.data()).not.toEqual(DATA);
  expect((await start(ports)).data()).toEqual(app.data());

  await app.act(
    events.proUnlocked('receipt'),
    events.settingsChanged({ theme: 'dark' }),
    events.lastEditUndone(),
  );
  const settings = { ...DATA.settings, proUnlocked: true, purchaseId: 'receipt', theme: 'dark' };
  expect((await app.restart()).data()).toEqual({ ...DATA, settings });
});

it('keeps Pro with the install through a restore and a delete, and never takes it from a backup', async () => {
  const app = await start(await portsHolding(DATA));
  await app.act(events.backupRestored(someData({ settings: { proUnlocked: true, purchaseId: 'borrowed' } })));
  expect(app.data().settings).toMatchObject({ proUnlocked: false, purchaseId: undefined });
  await app.act(
    events.proUnlocked('receipt'),
    events.backupRestored(DATA),
    events.allDataDeleted(),
    events.lastEditUndone(),
  );
  expect((await app.restart()).data()).toEqual({
    ...EMPTY_DATA,
    settings: { ...EMPTY_DATA.settings, proUnlocked: true, purchaseId: 'receipt' },
  });
});

it('hides the team while team mode is off, and loses nothing', async () => {
  const dana = anEmployee();
  const team = someData({
    settings: { teamMode: true },
    employees: [{ ...ME, archived: true }, dana],
    shifts: [aShift({ employeeId: dana.id })],
  });
  const before = await start(await portsHolding(team));
  await before.act(events.settingsChanged({ teamMode: false }));
  const app = await before.restart();
  expect(selectActiveEmployees(app.state()).map(({ id }) => id)).toEqual([ME.id]);
  await app.act(events.settingsChanged({ teamMode: true }));
  expect(app.data()).toEqual(team);
});

it('writes nothing over unreadable data until the user starts afresh', async () => {
  const ports = testPorts();
  ports.storage.main.items.set('data.root', '{"half');
  const app = await start(ports);
  await app.act();
  expect(app.state().storage.opening.outcome).toBe('unreadable');
  expect([...ports.storage.main.items]).toEqual([['data.root', '{"half']]);
});

it('reports a full disk, and keeps trying until the save succeeds', async () => {
  vi.useFakeTimers();
  const ports = await portsHolding(DATA);
  const app = await start(ports);
  const fullDisk = vi.spyOn(ports.storage.main, 'setItem').mockRejectedValue(new Error('Full'));
  await app.act(events.noteDeleted('note'));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(app.state().storage.saveFailed).toBe(true);

  fullDisk.mockRestore();
  await vi.advanceTimersByTimeAsync(5000);
  expect(app.state().storage.saveFailed).toBe(false);
  ports.storage.spare.items.clear();
  expect((await app.restart()).data().notes).toEqual([]);
});
