import type { NewId } from '@/models/changes/change-set';
import type { DeviceLocale } from '@/models/locale/locale';
import type { Billing } from './billing';
import type { Files } from './files';
import type { Reminders } from './reminders';
import type { Storage } from './storage';
import type { SystemCalendar } from './system-calendar';

export type PhonePorts = { reminders?: Reminders; systemCalendar?: SystemCalendar };

/** Everything that the app needs from outside. An entry point leaves out what its platform lacks. */
export type Ports = PhonePorts & {
  storage: Storage;
  files: Files;
  now: () => Date;
  newId: NewId;
  deviceLocale: () => DeviceLocale;
  billing?: Billing;
};
