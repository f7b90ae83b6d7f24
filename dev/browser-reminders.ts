import type { Permission } from '@/application/ports/permission';
import type { Reminders } from '@/application/ports/reminders';
import type { IsoDate } from '@/models/dates/iso-date';
import type { Reminder } from '@/models/reminders/reminder-plan';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

// A longer timer would fire at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Follows the browser's real permission, and shows real notifications for as long as the tab stays open. */
export function browserReminders(): Reminders | undefined {
  if (!('Notification' in globalThis)) return undefined;
  const timers = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  let openDay: ((date: IsoDate) => void) | undefined;

  function show({ id, title, body, date }: Reminder): void {
    timers.delete(id);
    new Notification(title, { body }).onclick = () => {
      window.focus();
      openDay?.(date);
    };
  }

  return {
    permission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    pendingIds: async () => [...timers.keys()],
    async schedule(reminder) {
      const delay = reminder.at - Date.now();
      clearTimeout(timers.get(reminder.id));
      timers.set(reminder.id, delay > LONGEST_TIMER_MS ? undefined : setTimeout(() => show(reminder), delay));
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
    onTap(listener) {
      openDay = listener;
      return () => (openDay = undefined);
    },
    openSettings: async () =>
      alert(
        'A phone opens its settings here. In a browser, allow notifications beside the address bar and reload.',
      ),
  };
}
