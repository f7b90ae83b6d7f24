import '@expo/metro-runtime';
import { Platform } from 'react-native';
import type { PhonePorts } from '@/application/ports/ports';
import { devicePorts } from '@/infrastructure/device-ports';
import { createPhonePorts } from '@/infrastructure/phone/phone-ports';
import { startApp } from '@/shell/start-app';
import { standInBilling } from './billing';
import { browserCalendar } from './browser-calendar';
import { browserReminders } from './browser-reminders';
import { chosenDemo, demoPorts } from './demo/demo-ports';

const demo = chosenDemo();

function remindersAndCalendar(): PhonePorts {
  if (Platform.OS === 'web') {
    return {
      reminders: browserReminders(),
      systemCalendar: browserCalendar(`stand-in-calendar:${demo ?? 'own'}`),
    };
  }
  // A phone has one set of reminders and events, and demo data must not touch it.
  return demo ? {} : createPhonePorts();
}

startApp(
  Promise.resolve(demo ? demoPorts(demo) : devicePorts()).then((ports) => ({
    ...ports,
    ...remindersAndCalendar(),
    billing: standInBilling,
  })),
);
