import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Permission } from '@/application/ports/permission';
import type { Reminders } from '@/application/ports/reminders';
import { isIsoDate } from '@/models/dates/iso-date';
import { toPermission } from './to-permission';

const CHANNEL_ID = 'shift-reminders';
const ANDROID_12 = 31;

/** Android lets the user block our channel and leave the app's permission as it is. */
async function withChannel(response: Notifications.NotificationPermissionsStatus): Promise<Permission> {
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : toPermission(response);
}

async function nameChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  // Some makers leave this page out. The app's own settings page then holds the switch.
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(() =>
    Linking.openSettings(),
  );
}

const onTap: Reminders['onTap'] = (openDay) => {
  function answer(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const date = response.notification.request.content.data?.date;
    if (isIsoDate(date)) openDay(date);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(answer);
  answer(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export function deviceReminders(): Reminders {
  // Without a handler nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: () => Notifications.getPermissionsAsync().then(withChannel),
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
        withChannel,
      ),
    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, at, title, body, date }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { date } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    onTap,
    openSettings: () => Linking.openSettings(),
    ...(Platform.OS === 'android' && { nameChannel }),
    ...(Platform.OS === 'android' && Platform.Version >= ANDROID_12 && { openExactAlarmSettings }),
  };
}
