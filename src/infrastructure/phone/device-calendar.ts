// The package's newer API is a stub in Expo Go, and on iOS it returns one kind of event id and looks up another.
import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import {
  isPrivateCalendar,
  PRIVATE_CALENDAR_NAME,
  type FoundEvent,
  type SystemCalendar,
  type WritableCalendar,
} from '@/application/ports/system-calendar';
import { PALETTE } from '@/models/palette';
import type { CalendarEvent } from '@/models/system-calendar/shift-event';
import { toPermission } from './to-permission';

const EVENT_NOT_FOUND = Platform.select({ android: 'E_EVENT_NOT_FOUND', default: 'ERR_EVENT_NOT_FOUND' });

const toFound = ({ id, notes }: Calendar.Event): FoundEvent => ({ id, notes: notes ?? '' });

const toDetails = ({ title, notes, start, end }: CalendarEvent): Partial<Calendar.Event> => ({
  title,
  notes,
  startDate: start,
  endDate: end,
  allDay: false,
  availability: Calendar.Availability.BUSY,
});

/** Android accepts events for a calendar whose `isSynced` is false, but displays none. iOS omits the field. */
async function listWritableCalendars(): Promise<WritableCalendar[]> {
  return (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT))
    .filter(({ allowsModifications, isSynced }) => allowsModifications && isSynced !== false)
    .map(({ id, title, source }) => ({
      id,
      title,
      account: source.name,
      maySync: !source.isLocalAccount && source.type !== Calendar.SourceType.LOCAL,
    }));
}

async function privateCalendar(): Promise<WritableCalendar> {
  const existing = (await listWritableCalendars()).find(isPrivateCalendar);
  if (existing) return existing;
  const name = PRIVATE_CALENDAR_NAME;
  const id = await Calendar.createCalendarAsync({
    name,
    title: name,
    color: PALETTE.blue,
    ownerAccount: name,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { name, isLocalAccount: true, type: Calendar.SourceType.LOCAL },
    isVisible: true,
    // Android's word for "its events are kept on this device". A local account has nowhere to sync to.
    isSynced: true,
  });
  return { id, title: name, account: name, maySync: false };
}

export const deviceCalendar: SystemCalendar = {
  permission: () => Calendar.getCalendarPermissionsAsync().then(toPermission),
  requestPermission: () => Calendar.requestCalendarPermissionsAsync().then(toPermission),
  openSettings: () => Linking.openSettings(),
  calendars: listWritableCalendars,
  // iOS hides local calendars while iCloud is on.
  ...(Platform.OS === 'android' && { privateCalendar }),

  find: (eventId) =>
    Calendar.getEventAsync(eventId).then(toFound, (error: { code?: string }) => {
      // Taking any other failure for a deleted event would make a duplicate.
      if (error.code !== EVENT_NOT_FOUND) throw error;
      return undefined;
    }),
  list: async (calendarId, from, to) => (await Calendar.getEventsAsync([calendarId], from, to)).map(toFound),
  create: (calendarId, event) => Calendar.createEventAsync(calendarId, toDetails(event)),

  async update(eventId, event) {
    // An update clears the alerts that it leaves out, and on iOS the place. The user may have added either.
    const { alarms, location } = await Calendar.getEventAsync(eventId);
    await Calendar.updateEventAsync(eventId, {
      ...toDetails(event),
      ...(alarms?.length > 0 && { alarms }),
      ...(location && { location }),
    });
  },
  remove: (eventId) => Calendar.deleteEventAsync(eventId),
};
