import { someData } from '../builders';
import { expect, test } from './fixtures';

test('Settings restores nothing before a purchase, and Pro outlasts a restart', async ({ app }) => {
  await app.open('/settings', { data: someData() });
  await app.button('Restore purchase').click();
  await expect(app.text('The store knows of no earlier purchase.')).toBeVisible();
  await app.button(/^Unlock Pro/).click();
  await app.id('upgrade-buy').click();
  await expect(app.text('Unlocked · no ads')).toBeVisible();
  await app.restart('/');
  await expect(app.tab('Calendar')).toBeVisible();
  await expect(app.id('ad-slot')).toHaveCount(0);
});
