import type { Page } from '@playwright/test';

/**
 * Sets Chromium's notification permission and emits the event on which the app reads it again. It uses the DevTools
 * protocol because Playwright's own API cannot deny a permission.
 */
export async function setNotificationPermission(
  page: Page,
  setting: 'granted' | 'denied' | 'prompt',
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { browserContextId } = (await session.send('Target.getTargetInfo')).targetInfo;
  await session.send('Browser.setPermission', {
    browserContextId,
    permission: { name: 'notifications' },
    setting,
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
