import { Platform } from 'react-native';
import { deviceCalendar } from '@/infrastructure/phone/device-calendar';
import { instantsOf } from '@/models/shifts/shift-time';
import { calendarModule } from './native-modules';

// Daylight saving time ends during this shift, so it lasts nine hours.
const NIGHT_EVENT = {
  title: 'Night',
  notes: 'Marker',
  ...instantsOf({ date: '2026-10-24', start: '22:00', end: '06:00' }),
};
const EXPECTED_DETAILS = {
  title: 'Night',
  notes: 'Marker',
  startDate: '2026-10-24T20:00:00.000Z',
  endDate: '2026-10-25T05:00:00.000Z',
  allDay: false,
  availability: 'busy',
};
const CLOUD_SOURCE = { name: 'Cloud', type: 'caldav' };

const createLocalSource = (name) =>
  Platform.OS === 'android' ? { name, type: 'LOCAL', isLocalAccount: true } : { name, type: 'local' };
const createCodedError = (code) => Object.assign(new Error(code), { code });
const getSavedDetails = () => calendarModule.saveEventAsync.mock.lastCall[0];

describe('calendar adapter', () => {
  test('permission reads the status without prompting', async () => {
    calendarModule.getCalendarPermissionsAsync.mockResolvedValue({
      status: 'undetermined',
      canAskAgain: true,
    });
    expect(await deviceCalendar.permission()).toBe('askable');
    expect(calendarModule.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  test('requestPermission returns the result of the prompt', async () => {
    calendarModule.requestCalendarPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    expect(await deviceCalendar.requestPermission()).toBe('granted');
  });

  // Without the entity type, iOS also demands access to Apple's Reminders.
  test('only event calendars are requested', async () => {
    calendarModule.getCalendarsAsync.mockResolvedValue([]);
    await deviceCalendar.calendars();
    expect(calendarModule.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  test('read-only calendars are omitted', async () => {
    calendarModule.getCalendarsAsync.mockResolvedValue([
      { id: '1', title: 'Holidays', allowsModifications: false, source: CLOUD_SOURCE },
    ]);
    expect(await deviceCalendar.calendars()).toEqual([]);
  });

  test('calendars whose events Android does not store on the device are omitted', async () => {
    calendarModule.getCalendarsAsync.mockResolvedValue([
      { id: '1', title: 'Club', allowsModifications: true, isSynced: false, source: CLOUD_SOURCE },
    ]);
    expect(await deviceCalendar.calendars()).toEqual([]);
  });

  test('maySync is false only for local calendars', async () => {
    calendarModule.getCalendarsAsync.mockResolvedValue([
      { id: '1', title: 'Home', allowsModifications: true, source: CLOUD_SOURCE },
      { id: '2', title: 'Mine', allowsModifications: true, source: createLocalSource('Phone') },
    ]);
    expect(await deviceCalendar.calendars()).toEqual([
      { id: '1', title: 'Home', account: 'Cloud', maySync: true },
      { id: '2', title: 'Mine', account: 'Phone', maySync: false },
    ]);
  });

  test('create writes the UTC instants of an overnight shift across a clock change', async () => {
    calendarModule.saveEventAsync.mockResolvedValue('7');
    expect(await deviceCalendar.create('1', NIGHT_EVENT)).toBe('7');
    expect(getSavedDetails()).toEqual({ ...EXPECTED_DETAILS, calendarId: '1' });
  });

  test('update sends every field, because iOS clears omitted ones', async () => {
    calendarModule.getEventByIdAsync.mockResolvedValue({ id: '7', calendarId: '1', title: 'Old' });
    await deviceCalendar.update('7', NIGHT_EVENT);
    expect(getSavedDetails()).toEqual({ ...EXPECTED_DETAILS, id: '7' });
  });

  test('update keeps the alarms and location that the user added', async () => {
    const userFields = { alarms: [{ relativeOffset: -30 }], location: 'Ward 4' };
    calendarModule.getEventByIdAsync.mockResolvedValue({ id: '7', ...userFields });
    await deviceCalendar.update('7', NIGHT_EVENT);
    expect(getSavedDetails()).toMatchObject(userFields);
  });

  test('find resolves with undefined for a deleted event', async () => {
    const code = Platform.OS === 'android' ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND';
    calendarModule.getEventByIdAsync.mockRejectedValue(createCodedError(code));
    expect(await deviceCalendar.find('7')).toBeUndefined();
  });

  test('find rethrows any other error', async () => {
    calendarModule.getEventByIdAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));
    await expect(deviceCalendar.find('7')).rejects.toThrow('ERR_UNEXPECTED');
  });

  test('list queries one calendar in the given interval', async () => {
    calendarModule.getEventsAsync.mockResolvedValue([]);
    await deviceCalendar.list('1', NIGHT_EVENT.start, NIGHT_EVENT.end);
    const { startDate, endDate } = EXPECTED_DETAILS;
    expect(calendarModule.getEventsAsync).toHaveBeenCalledWith(startDate, endDate, ['1']);
  });

  test('list maps null notes to an empty string', async () => {
    calendarModule.getEventsAsync.mockResolvedValue([{ id: '7', title: 'Dentist', notes: null }]);
    expect(await deviceCalendar.list('1', NIGHT_EVENT.start, NIGHT_EVENT.end)).toEqual([
      { id: '7', notes: '' },
    ]);
  });

  test('remove deletes the event by id', async () => {
    await deviceCalendar.remove('7');
    expect(calendarModule.deleteEventAsync).toHaveBeenCalledWith({ id: '7' }, { futureEvents: false });
  });
});

if (Platform.OS === 'android') {
  describe('the private calendar on Android', () => {
    test('it is created in a local account with every required field', async () => {
      calendarModule.getCalendarsAsync.mockResolvedValue([]);
      await deviceCalendar.privateCalendar();
      expect(calendarModule.saveCalendarAsync.mock.lastCall[0]).toMatchObject({
        name: 'Rotalark',
        title: 'Rotalark',
        color: expect.any(Number),
        ownerAccount: 'Rotalark',
        accessLevel: 'owner',
        isVisible: true,
        isSynced: true,
        source: { name: 'Rotalark', isLocalAccount: true },
      });
    });

    test('an existing one is reused', async () => {
      calendarModule.getCalendarsAsync.mockResolvedValue([
        { id: '9', title: 'Rotalark', allowsModifications: true, source: createLocalSource('Rotalark') },
      ]);
      expect(await deviceCalendar.privateCalendar()).toMatchObject({ id: '9' });
      expect(calendarModule.saveCalendarAsync).not.toHaveBeenCalled();
    });
  });
}
