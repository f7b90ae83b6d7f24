import type { IsoDate } from '@/models/dates/iso-date';
import type { Reminder } from '@/models/reminders/reminder-plan';
import type { Permission } from './permission';

/** The device's local notifications. */
export type Reminders = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Gives reminders their name in Android's settings. It must come before asking and before scheduling. */
  nameChannel?: (name: string) => Promise<void>;
  /** Android goes on listing those that a force-stop has cancelled. */
  pendingIds: () => Promise<string[]>;
  /** Replaces a pending reminder that has the same id. Its time must lie ahead. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns a function that stops it. */
  onTap: (openDay: (date: IsoDate) => void) => () => void;
  openSettings: () => Promise<void>;
  /** Where reminders can be late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
};
