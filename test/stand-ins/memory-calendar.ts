import type { Permission } from '@/application/ports/permission';
import type { SystemCalendar, WritableCalendar } from '@/application/ports/system-calendar';
import type { CalendarEvent } from '@/models/system-calendar/shift-event';

type MemoryCalendar = SystemCalendar & {
  permissionStatus: Permission;
  /** The status after the user has answered the system prompt. */
  promptResult: Permission;
  writableCalendars: WritableCalendar[];
  /** Android lists no events from a calendar that the user has hidden. */
  isHidden: boolean;
  events: Map<string, CalendarEvent & { id: string; calendarId: string }>;
  /** Adds an event as another app would, and returns its id. */
  insertEvent: (calendarId: string, event: CalendarEvent) => string;
};

export const WORK_CALENDAR = { id: '1', title: 'Work', account: 'dana@example.com', maySync: true };

/**
 * An in-memory `SystemCalendar` port with Android's behaviour: event ids are reusable row numbers, updating a
 * missing event resolves, and removing a missing event rejects.
 */
export function createMemoryCalendar(): MemoryCalendar {
  const events: MemoryCalendar['events'] = new Map();

  function assertPermission(): void {
    if (port.permissionStatus !== 'granted')
      throw new Error(`permissionStatus is "${port.permissionStatus}", expected "granted"`);
  }

  function insertEvent(calendarId: string, event: CalendarEvent): string {
    let rowNumber = 1;
    while (events.has(String(rowNumber))) rowNumber++;
    const id = String(rowNumber);
    events.set(id, { ...event, id, calendarId });
    return id;
  }

  const port: MemoryCalendar = {
    permissionStatus: 'granted',
    promptResult: 'granted',
    writableCalendars: [WORK_CALENDAR],
    isHidden: false,
    events,
    insertEvent,

    permission: async () => port.permissionStatus,
    async requestPermission() {
      if (port.permissionStatus === 'askable') port.permissionStatus = port.promptResult;
      return port.permissionStatus;
    },
    openSettings: async () => undefined,
    async calendars() {
      assertPermission();
      return port.writableCalendars;
    },
    async find(eventId) {
      assertPermission();
      return events.get(eventId);
    },
    async list(calendarId, from, to) {
      assertPermission();
      if (port.isHidden) return [];
      return [...events.values()].filter(
        (event) => event.calendarId === calendarId && event.start >= from && event.end <= to,
      );
    },
    async create(calendarId, event) {
      assertPermission();
      return insertEvent(calendarId, event);
    },
    async update(eventId, event) {
      assertPermission();
      const storedEvent = events.get(eventId);
      if (storedEvent) events.set(eventId, { ...storedEvent, ...event });
    },
    async remove(eventId) {
      assertPermission();
      if (!events.delete(eventId)) throw new Error(`No event has eventId ${eventId}`);
    },
  };
  return port;
}
