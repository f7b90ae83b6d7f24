import { aShiftOf, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';

const getEvents = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('stand-in-calendar:own')));

test.beforeEach(async ({ app }) => {
  const data = someData({ shifts: [aShiftOf(NIGHT, '2026-09-02')] });
  await app.open('/export?from=2026-09-01&to=2026-09-30', { data });
  await app.button(/Add to system calendar/).click();
  await app.button(/Personal/).click();
  await expect(app.text('1 event in “Personal”')).toBeVisible();
});

test('editing a shift after a restart updates its calendar event', async ({ app, page }) => {
  await app.restart('/?view=day&date=2026-09-02');
  await app.id('day-view').getByRole('button', { name: /Night/ }).click();
  await app.radio(/Morning/).click();
  await app.id('shift-save').click();
  await expect
    .poll(() => getEvents(page))
    .toMatchObject([{ title: 'Morning', start: '2026-09-02T04:00:00.000Z' }]);
});

test('one action removes all calendar events', async ({ app, page }) => {
  await app.button(/Remove from system calendar/).click();
  await app.button('Remove events').click();
  await expect(app.text('Events removed')).toBeVisible();
  expect(await getEvents(page)).toEqual([]);
});
