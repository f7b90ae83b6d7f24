import { setNotificationPermission } from '../../scripts/browser/notifications';
import { aShiftOf, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';

const SHIFTS = [aShiftOf(NIGHT, '2026-09-02'), aShiftOf(MORNING, '2026-09-05')];

test('check 10: denied notifications disable the reminder switches and show the banner', async ({
  app,
  page,
}) => {
  const banner = app.text('Notifications are blocked');
  await app.open('/settings/reminders', { data: someData({ shifts: SHIFTS }) });
  await expect(app.heading('Reminders')).toBeVisible();
  await setNotificationPermission(page, 'denied');
  await expect(banner).toBeVisible();
  await expect(app.switch(/Shift reminders/)).toBeDisabled();

  await app.restart('/');
  await app.id('add-shift').click();
  await expect(banner).toBeVisible();
  await expect(app.switch(/Remind me/)).toBeDisabled();

  await setNotificationPermission(page, 'granted');
  await expect(banner).toBeHidden();
  await expect(app.switch(/Remind me/)).toBeEnabled();
});

test.describe('the next reminder', () => {
  test.beforeEach(async ({ app, context }) => {
    await context.grantPermissions(['notifications']);
    await app.open('/settings/reminders', { data: someData({ shifts: SHIFTS }) });
    await app.switch(/Shift reminders/).click();
    await expect(app.button(/Next reminder/)).toContainText('21:00 · Night');
  });

  test('uses a typed lead time after a restart', async ({ app }) => {
    await app.radio('Other…').click();
    await app.field('Minutes').fill('45');
    await app.button('Save').click();
    await app.restart();
    await expect(app.button(/Next reminder/)).toContainText('21:15 · Night');
  });

  test('skips a shift whose switch is off after a restart', async ({ app }) => {
    await app.button(/Next reminder/).click();
    await app.switch(/Remind me/).click();
    await app.id('shift-save').click();
    await app.restart();
    await expect(app.button(/Next reminder/)).toContainText('05:00 · Morning');
  });
});
