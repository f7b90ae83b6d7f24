import { aShift, someData } from '../builders';
import { expect, test } from './fixtures';

test.use({ build: 'dist', serviceWorkers: 'allow' });

/** Waits until the service worker has precached the app, and leaves it as the only source of files. */
async function disconnectNetwork(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

test.describe('check 9: with the network off from before first run', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/');
    await disconnectNetwork(page);
    await app.restart();
    await app.button('Get started').click();
    await app.id('add-shift').waitFor();
  });

  test('a shift is created, edited and deleted, and each change survives a restart', async ({ app }) => {
    await app.restart('/?view=day&date=2026-09-10');
    await app.id('add-shift').click();
    await app.field('Note').fill('Stocktaking');
    await app.id('shift-save').click();

    await app.restart();
    await app.button(/Stocktaking/).click();
    await app.field('End').fill('18:30');
    await app.id('shift-save').click();

    await app.restart();
    await expect(app.id('day-view')).toContainText('18:30');
    await app.button(/Stocktaking/).click();
    await app.button('Delete').click();

    await app.restart('/');
    await expect(app.id('day-2026-09-10')).toHaveAccessibleName(/Nothing planned/);
  });

  test('a note is created, edited and deleted, and each change survives a restart', async ({ app }) => {
    await app.restart('/board');
    await app.button('Add a note').click();
    await app.field('Title').fill('Fire drill');
    await app.button('Save').click();

    await app.restart('/board');
    await app.button(/^Fire drill/).click();
    await app.field('Title').fill('Fire drill at ten');
    await app.button('Save').click();

    await app.restart('/board');
    await app.button(/^Fire drill at ten/).click();
    await app.button('Delete').click();

    await app.restart('/board');
    await expect(app.text('Keep notes, announcements and checklists here.')).toBeVisible();
  });

  test('another language loads', async ({ app }) => {
    await app.restart('/settings');
    await app.field('Language').selectOption('de');
    await expect(app.heading('Einstellungen')).toBeVisible();
  });
});

test('the release web app meets the installability criteria of Chromium', async ({ app, page }) => {
  await app.open('/');
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the release web app explains that it has no reminders', async ({ app }) => {
  await app.open('/settings/reminders', { data: someData() });
  await expect(app.text('Reminders are not available here')).toBeVisible();
  await expect(app.switch(/Shift reminders/)).toBeDisabled();
});

test('the release web app offers a calendar file in place of the system calendar', async ({ app }) => {
  await app.open('/export?from=2026-09-01&to=2026-09-30', { data: someData({ shifts: [aShift()] }) });
  const { name } = await app.download(app.button('Export a calendar file'));
  expect(name).toMatch(/\.ics$/);
});
