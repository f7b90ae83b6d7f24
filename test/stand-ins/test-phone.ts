import { setImmediate as flushPromises } from 'node:timers/promises';
import { LANGUAGES } from '@/content/languages';
import { translationsFor } from '@/content/translator';
import { appResumed, minutePassed, readClock, readDevice } from '@/store/device-slice';
import { openStore } from '@/store/open-store';
import { createFaultInjector } from './fault-injector';
import { createMemoryCalendar } from './memory-calendar';
import { createMemoryReminders } from './memory-reminders';
import { portsHolding } from './ports';

const REMINDER_METHODS = ['permission', 'pendingIds', 'schedule', 'cancel'];
const CALENDAR_METHODS = ['permission', 'calendars', 'find', 'list', 'create', 'update', 'remove'];

/** Injects faults into the event ledger's keys only. The storage tests cover faults on the `data.` keys. */
function wrapLedgerKeys(store, injector) {
  const wrappedStore = injector.wrapPort(store, ['getItem', 'setItem', 'removeItem']);
  const selectStore = (key) => (key.startsWith('calendar.') ? wrappedStore : store);
  return {
    getItem: (key) => selectStore(key).getItem(key),
    setItem: (key, value) => selectStore(key).setItem(key, value),
    removeItem: (key) => selectStore(key).removeItem(key),
    getAllKeys: store.getAllKeys,
  };
}

/** Runs the real store on in-memory ports, with a settable clock (`now`), fault injection and process restarts. */
export async function startTestPhone(data, calendar = createMemoryCalendar()) {
  // With the translations loaded, the listeners await only promises, so flushPromises runs them to completion.
  await Promise.all(LANGUAGES.map(translationsFor));
  const getNow = () => phone.now;
  let app;
  let injector;

  async function launchApp() {
    injector = createFaultInjector();
    app = await openStore({
      ...ports,
      storage: { ...ports.storage, main: wrapLedgerKeys(ports.storage.main, injector) },
      reminders: injector.wrapPort(phone.reminders, REMINDER_METHODS),
      systemCalendar: injector.wrapPort(calendar, CALENDAR_METHODS),
    });
    await flushPromises();
  }

  async function dispatch(...actions) {
    injector.calls = [];
    for (const action of actions) app.store.dispatch(action);
    await flushPromises();
  }

  const phone = {
    now: new Date(2026, 8, 1, 9),
    reminders: createMemoryReminders(getNow),
    calendar,
    dispatch,
    getState: () => app.store.getState(),
    getStorage: () => ports.storage,
    /** Returns the names of the port methods called since the last `dispatch` began. */
    getPortCalls: () => injector.calls,
    isKilled: () => injector.isKilled,
    injectFault: (callIndex, kind) => injector.injectFault(callIndex, kind),
    clearFault: () => injector.clearFault(),
    emitMinuteTick: () => dispatch(minutePassed(readClock(ports))),
    resumeApp: () => dispatch(appResumed(readDevice(ports))),
    closeApp: () => app.close(),
    async restartApp() {
      injector.isKilled = true;
      await app.close();
      await launchApp();
    },
  };

  const ports = await portsHolding(data, { now: getNow });
  await launchApp();
  return phone;
}
