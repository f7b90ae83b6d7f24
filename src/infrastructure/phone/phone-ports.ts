import type { PhonePorts } from '@/application/ports/ports';
import { deviceCalendar } from './device-calendar';
import { deviceReminders } from './device-reminders';
import { reloadOnTimeZoneChange } from './time-zone-reload';

export function createPhonePorts(): PhonePorts {
  // Both ports receive instants that are computed from local times.
  reloadOnTimeZoneChange();
  return { reminders: deviceReminders(), systemCalendar: deviceCalendar };
}
