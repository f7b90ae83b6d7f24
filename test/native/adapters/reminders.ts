import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { deviceReminders } from '@/infrastructure/phone/device-reminders';
import {
  channelModule,
  emitterModule,
  handlerModule,
  intentModule,
  permissionsModule,
  schedulerModule,
} from './native-modules';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** Android serialises a notification's data as a string, and iOS as an object. */
function createResponse(data) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { notification: { request: { content } } };
}

/** Expo wraps each mock module in an event emitter, which is reachable as `this` of a call to the mock. */
const getEventEmitter = (calledMock) => calledMock.mock.contexts[0];

const emitTap = (date) =>
  getEventEmitter(emitterModule.getLastNotificationResponse).emit(
    'onDidReceiveNotificationResponse',
    createResponse({ date }),
  );

function createRemindersOnApiLevel(apiLevel) {
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const reminders = deviceReminders();
  versionSpy.mockRestore();
  return reminders;
}

describe('reminders adapter', () => {
  test.each([
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('the permission response %j maps to %s', async (response, expected) => {
    permissionsModule.getPermissionsAsync.mockResolvedValue(response);
    permissionsModule.requestPermissionsAsync.mockResolvedValue(response);
    expect(await deviceReminders().permission()).toBe(expected);
    expect(await deviceReminders().requestPermission()).toBe(expected);
  });

  test('schedule passes the id, the content and a date trigger', async () => {
    const at = Date.parse('2026-09-02T19:00Z');
    await deviceReminders().schedule({ id: 'id-1', at, title: 'Night', body: '22:00', date: '2026-09-02' });
    expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
      'id-1',
      { title: 'Night', body: '22:00', sound: true, data: { date: '2026-09-02' } },
      { type: 'date', timestamp: at, channelId: 'shift-reminders' },
    );
  });

  test('pendingIds returns the identifiers of the scheduled notifications', async () => {
    schedulerModule.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'id-1', content: {} },
    ]);
    expect(await deviceReminders().pendingIds()).toEqual(['id-1']);
  });

  test('cancel passes the id', async () => {
    await deviceReminders().cancel('id-1');
    expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  });

  test('a reminder is presented while the app is in the foreground', async () => {
    deviceReminders();
    const presentation = new Promise((resolve) =>
      handlerModule.handleNotificationAsync.mockImplementation((_id, behavior) => resolve(behavior)),
    );
    const event = { id: 'id-1', ...createResponse({}) };
    getEventEmitter(handlerModule.startObserving).emit('onHandleNotification', event);
    expect(await presentation).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('notification taps', () => {
  test('the tap that launched the app is reported and consumed', () => {
    const listener = jest.fn();
    emitterModule.getLastNotificationResponse.mockReturnValue(createResponse({ date: '2026-09-02' }));
    deviceReminders().onTap(listener);
    expect(listener.mock.calls).toEqual([['2026-09-02']]);
    expect(emitterModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('taps are reported until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = deviceReminders().onTap(listener);
    emitTap('2026-09-03');
    unsubscribe();
    emitTap('2026-09-04');
    expect(listener.mock.calls).toEqual([['2026-09-03']]);
  });

  test('a tap with an invalid date is ignored', () => {
    const listener = jest.fn();
    deviceReminders().onTap(listener);
    emitTap('2026-02-30');
    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('reminders on Android', () => {
    test('the channel is created with high importance', async () => {
      await deviceReminders().nameChannel('Shift reminders');
      expect(channelModule.setNotificationChannelAsync).toHaveBeenCalledWith(
        'shift-reminders',
        expect.objectContaining({ name: 'Shift reminders', importance: AndroidImportance.HIGH }),
      );
    });

    test('a blocked channel maps to denied', async () => {
      permissionsModule.getPermissionsAsync.mockResolvedValue(GRANTED);
      channelModule.getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });
      expect(await deviceReminders().permission()).toBe('denied');
    });

    test('there are no exact-alarm settings below API level 31', () => {
      expect(createRemindersOnApiLevel(30).openExactAlarmSettings).toBeUndefined();
    });

    test('the exact-alarm settings open for this package', async () => {
      await createRemindersOnApiLevel(31).openExactAlarmSettings();
      expect(intentModule.startActivity).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        {
          data: 'package:app.rotalark',
        },
      );
    });

    test('the app settings open when no activity handles the exact-alarm intent', async () => {
      intentModule.startActivity.mockRejectedValue(new Error('No Activity found to handle Intent'));
      await createRemindersOnApiLevel(31).openExactAlarmSettings();
      expect(Linking.openSettings).toHaveBeenCalled();
    });
  });
} else {
  describe('reminders on iOS', () => {
    test('only alerts and sound are requested', async () => {
      permissionsModule.requestPermissionsAsync.mockResolvedValue(GRANTED);
      await deviceReminders().requestPermission();
      expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledWith({
        allowAlert: true,
        allowSound: true,
      });
    });

    test.each(['nameChannel', 'openExactAlarmSettings'])('the Android-only %s is absent', (member) => {
      expect(deviceReminders()).not.toHaveProperty(member);
    });
  });
}
