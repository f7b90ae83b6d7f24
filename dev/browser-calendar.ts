import { randomUUID } from 'expo-crypto';
import type { Permission } from '@/application/ports/permission';
import type { SystemCalendar } from '@/application/ports/system-calendar';

type StoredEvent = {
  id: string;
  calendarId: string;
  title: string;
  notes: string;
  start: string;
  end: string;
};

const getPermission = async (): Promise<Permission> =>
  localStorage.getItem('stand-in-calendar-denied') === null ? 'granted' : 'denied';

/**
 * Two calendars whose events are stored in localStorage under `key`. Setting the item `stand-in-calendar-denied`
 * simulates a denied permission.
 */
export function browserCalendar(key: string): SystemCalendar {
  const events = (): StoredEvent[] => JSON.parse(localStorage.getItem(key) ?? '[]') as StoredEvent[];
  const save = (changed: object[]): void => localStorage.setItem(key, JSON.stringify(changed));

  return {
    permission: getPermission,
    requestPermission: getPermission,
    openSettings: async () => alert('A phone opens its settings here.'),
    calendars: async () => [
      { id: 'personal', title: 'Personal', account: 'Local', maySync: false },
      { id: 'family', title: 'Family', account: 'dana@example.com', maySync: true },
    ],
    find: async (eventId) => events().find(({ id }) => id === eventId),
    list: async (calendarId, from, to) =>
      events().filter(
        (event) =>
          event.calendarId === calendarId && new Date(event.start) >= from && new Date(event.end) <= to,
      ),
    async create(calendarId, event) {
      const id = randomUUID();
      save([...events(), { id, calendarId, ...event }]);
      return id;
    },
    update: async (eventId, changed) =>
      save(events().map((event) => (event.id === eventId ? { ...event, ...changed } : event))),
    remove: async (eventId) => save(events().filter(({ id }) => id !== eventId)),
  };
}
