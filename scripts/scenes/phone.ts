import type { Page } from '@playwright/test';
import type { Translate } from '@/content/catalogue';
import type { PlannerData } from '@/models/planner-data';
import { setNotificationPermission } from '../browser/notifications';
import { tap, type Scene } from '../browser/scene';

const REMINDERS_PATH = '/settings/reminders';

const enableReminders = (data: PlannerData): PlannerData => ({
  ...data,
  settings: { ...data.settings, remindersOn: true },
});

const grantNotifications = (page: Page): Promise<void> => setNotificationPermission(page, 'granted');

async function addToLocalCalendar(page: Page, t: Translate): Promise<void> {
  await tap(page, t('systemCalendar.add'));
  await tap(page, t('systemCalendar.staysHere'));
}

export default [
  { name: 'reminders', path: REMINDERS_PATH, data: 'solo', adjust: enableReminders, act: grantNotifications },
  {
    name: 'reminders-empty',
    path: REMINDERS_PATH,
    data: 'empty',
    adjust: enableReminders,
    act: grantNotifications,
  },
  {
    name: 'reminders-askable',
    path: REMINDERS_PATH,
    data: 'solo',
    adjust: enableReminders,
    act: (page) => setNotificationPermission(page, 'prompt'),
  },
  {
    name: 'reminders-denied',
    path: REMINDERS_PATH,
    data: 'solo',
    act: (page) => setNotificationPermission(page, 'denied'),
  },
  {
    name: 'reminders-denied-editor',
    path: '/',
    data: 'solo',
    async act(page, t) {
      await setNotificationPermission(page, 'denied');
      await page.getByTestId('add-shift').click();
      await page.getByText(t('reminders.openSettings')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-lead',
    path: REMINDERS_PATH,
    data: 'solo',
    act: (page, t) => tap(page, t('reminders.otherLead'), 'radio'),
  },
  {
    name: 'system-calendar-choice',
    path: '/export',
    data: 'solo',
    act: (page, t) => tap(page, t('systemCalendar.add')),
  },
  {
    name: 'system-calendar-denied',
    path: '/export',
    data: 'solo',
    async act(page, t) {
      await page.evaluate(() => localStorage.setItem('stand-in-calendar-denied', 'true'));
      await tap(page, t('systemCalendar.add'));
    },
  },
  {
    name: 'system-calendar-added',
    path: '/export',
    data: 'solo',
    async act(page, t) {
      await addToLocalCalendar(page, t);
      await page.getByText(t('systemCalendar.remove')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'system-calendar-remove',
    path: '/export',
    data: 'solo',
    async act(page, t) {
      await addToLocalCalendar(page, t);
      await tap(page, t('systemCalendar.remove'));
    },
  },
] satisfies Scene[];
