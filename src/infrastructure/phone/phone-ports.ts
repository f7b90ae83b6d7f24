import type { PhonePorts } from '@/application/ports/ports';
import { deviceCalendar } from './device-calendar';
import { deviceReminders } from './device-reminders';

export const phonePorts = (): PhonePorts => ({
  reminders: deviceReminders(),
  systemCalendar: deviceCalendar,
});
