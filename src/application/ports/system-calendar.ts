import type { CalendarEvent } from '@/models/system-calendar/shift-event';
import type { Permission } from './permission';

export type WritableCalendar = { id: string; title: string; account: string; maySync: boolean };

export const PRIVATE_CALENDAR_NAME = 'Rotalark';

export const isPrivateCalendar = ({ account, maySync }: WritableCalendar): boolean =>
  account === PRIVATE_CALENDAR_NAME && !maySync;

export type FoundEvent = { id: string; notes: string };

/** The calendars that the device's own calendar app shows. */
export type SystemCalendar = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  openSettings: () => Promise<void>;
  calendars: () => Promise<WritableCalendar[]>;
  /** Finds or makes a calendar of the app's own that never syncs, where the platform has such a thing. */
  privateCalendar?: () => Promise<WritableCalendar>;
  /** Resolves with nothing when the event is gone. An id may since have passed to someone else's event. */
  find: (eventId: string) => Promise<FoundEvent | undefined>;
  /** Android lists nothing from a calendar that the user has hidden. */
  list: (calendarId: string, from: Date, to: Date) => Promise<FoundEvent[]>;
  create: (calendarId: string, event: CalendarEvent) => Promise<string>;
  /** Find the event first: on one that is gone, these two reject or silently do nothing. */
  update: (eventId: string, event: CalendarEvent) => Promise<void>;
  remove: (eventId: string) => Promise<void>;
};
