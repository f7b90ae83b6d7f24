import type { IsoMonth } from '@/models/dates/date-range';
import type { LinkedDays } from '@/models/system-calendar/linked-days';
import type { KeyValueStore } from '../ports/storage';
import type { WritableCalendar } from '../ports/system-calendar';

const LINK_KEY = 'calendar.link';
const MONTH_PREFIX = 'calendar.events.';

export type CalendarLink = { calendar: WritableCalendar; days: LinkedDays };

/** `stamp` sums up what the event says. It is absent while a write may or may not have happened. */
type Entry = { eventId?: string; stamp?: string };

/** By shift id. */
type MonthEntries = ReadonlyMap<string, Entry>;

/** This phone's own list of the events that it made. It lies outside the document, so outside backups and undo. */
export type EventLedger = {
  link: CalendarLink | undefined;
  months: ReadonlyMap<IsoMonth, MonthEntries>;
  saveLink: (link: CalendarLink | undefined) => Promise<void>;
  saveMonth: (month: IsoMonth, entries: MonthEntries) => Promise<void>;
};

/** A damaged value counts as missing. Its events are found again by their marks. */
async function read<Value>(store: KeyValueStore, key: string): Promise<Value | undefined> {
  const text = await store.getItem(key);
  try {
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}

export async function openLedger(store: KeyValueStore): Promise<EventLedger> {
  const write = (key: string, value: object | undefined): Promise<void> =>
    value ? store.setItem(key, JSON.stringify(value)) : store.removeItem(key);

  const months = new Map<IsoMonth, MonthEntries>();
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(MONTH_PREFIX))
      months.set(key.slice(MONTH_PREFIX.length), new Map(await read<[string, Entry][]>(store, key)));
  }

  const ledger: EventLedger = {
    link: await read<CalendarLink>(store, LINK_KEY),
    months,
    async saveLink(link) {
      await write(LINK_KEY, link);
      ledger.link = link;
    },
    async saveMonth(month, entries) {
      await write(MONTH_PREFIX + month, entries.size > 0 ? [...entries] : undefined);
      months.set(month, new Map(entries));
    },
  };
  return ledger;
}
