import { aShift, aShiftOf, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';
import { dragByMouse, dragByTouch, longPress } from './gestures';

test('check 1: an overnight shift shows 7.5 h and "+1 day"', async ({ app }) => {
  await app.open();
  await app.button('Get started').click();
  await app.button('Create a template').click();
  await app.button('Save').click();
  await expect(app.text('Enter 1 to 30 characters.')).toBeVisible();
  await app.field('Name').fill('Night');
  await app.field('Start').fill('22:00');
  await app.field('End').fill('06:00');
  await app.field('Break').fill('30');
  await app.button('Save').click();

  await app.id('day-2026-09-02').click();
  await app.id('add-shift').click();
  await app.radio('Night').click();
  await app.id('shift-save').click();
  await expect(app.id('day-view')).toContainText(/Night.*22:00 – 06:00 · \+1 day.*7\.5 h/s);
  await app.id('period-next').click();
  await expect(app.id('day-view')).toContainText('From the day before, until 06:00');
});

test('check 9: shifts are created, edited and deleted offline, and are there after a restart', async ({
  app,
  context,
}) => {
  // The dev build has no service worker, and `networkidle` can fire before the delayed tab preload starts.
  const tabPreloads = ['today', 'team', 'stats'].map((name) =>
    app.page.waitForEvent('requestfinished', (request) => request.url().includes(`/${name}-screen-`)),
  );
  await app.open('/', { data: someData() });
  await Promise.all(tabPreloads);
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await longPress(app.id('day-2026-09-10'));
  await app.id('shift-save').click();
  await app.id('day-2026-09-10').click();
  await app.button(/^Morning/).click();
  await app.field('End').fill('15:30');
  await app.field('Note').fill('Stocktaking');
  await app.id('shift-save').click();
  await app.button(/^Morning/).click();
  await app.button('Duplicate').click();
  await app.button(/^Morning/).click();
  await app.button('Delete').click();
  await context.setOffline(false);

  await app.restart('/');
  await expect(app.id('day-2026-09-10')).toHaveAccessibleName(/Nothing planned/);
  await app.id('day-2026-09-11').click();
  await expect(app.id('day-view')).toContainText(/06:00 – 15:30.*Stocktaking.*9\.5 h/s);
});

test('the editor asks about overlaps, 24 hours and unsaved changes', async ({ app, page }) => {
  await app.open('/?view=day&date=2026-09-03', {
    data: someData({ shifts: [aShiftOf(NIGHT, '2026-09-02')] }),
  });
  await app.id('add-shift').click();
  await app.field('Break').fill('480');
  await expect(app.text('The break must be shorter than the shift.')).toBeVisible();
  await expect(app.id('shift-save')).toBeDisabled();
  await app.field('Break').fill('');
  await app.field('Start').fill('05:00');
  await app.field('End').fill('05:00');
  await expect(app.radio('Custom')).toBeChecked();

  await page.keyboard.press('Escape');
  await app.button('Keep editing').click();
  await app.id('shift-save').click();
  await app.button('Yes, 24 hours').click();
  await expect(page.getByRole('dialog', { name: 'These shifts overlap' })).toContainText('22:00 – 06:00');
  await app.button('Save anyway').click();
  await expect(app.id('period-summary')).toHaveText('1 shift · 24 h');
  await app.id('undo').click();
  await expect(app.id('period-summary')).toHaveText('0 shifts · 0 h');
});

test('one tap counts the real time of a night on which the clocks go back', async ({ app }) => {
  await app.open('/?view=day&date=2026-10-24', {
    data: someData({ shifts: [aShiftOf(NIGHT, '2026-10-24')] }),
  });
  await expect(app.id('period-summary')).toHaveText('1 shift · 8 h');
  await app.button('Count the real time (9 h)').click();
  await app.restart();
  await expect(app.id('period-summary')).toHaveText('1 shift · 9 h');
});

test('arrows, swipes, the jump and today move the calendar, and the address follows', async ({
  app,
  page,
}) => {
  await app.open('/', { data: someData() });
  const title = app.id('period-title');
  await app.id('period-next').click();
  await dragByTouch(app.id('day-2026-10-17'), app.id('day-2026-10-13'));
  await expect(title).toHaveText('November 2026');
  await app.tab('More').click();
  await app.tab('Calendar').click();
  await dragByMouse(app.id('day-2026-11-10'), app.id('day-2026-11-14'));
  await expect(title).toHaveText('October 2026');

  await title.click();
  await app.button('Next year').click();
  await app.button('January 2027').click();
  await app.radio('Week').click();
  await expect(app.id('period-summary')).toHaveText('Week 53 · 0 h');
  await expect(page).toHaveURL(/view=week/);
  await app.restart();
  await expect(title).toHaveText('28 Dec 2026 – 3 Jan 2027');
  await app.button('Back to today').click();
  await expect(title).toHaveText(/^31 Aug – 6 Sep/);
});

test('a template offers its new times to future shifts, and its shifts can outlive it', async ({ app }) => {
  await app.open('/templates', {
    data: someData({ shifts: [aShiftOf(MORNING, '2026-09-01'), aShiftOf(MORNING, '2026-09-02')] }),
  });
  await app.button(/^Morning/).click();
  await app.field('Start').fill('07:00');
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await app.button('Update future shifts').click();
  await app.button(/^Morning/).click();
  await app.button('Delete').click();
  await app.button('Keep the shifts').click();

  await app.restart('/');
  await expect(app.id('day-2026-09-01')).toHaveAccessibleName(/Shift 06:00 – 14:00/);
  await expect(app.id('day-2026-09-02')).toHaveAccessibleName(/Shift 07:00 – 14:00/);
});

test('a shift can be added by keyboard alone', async ({ app, page }) => {
  async function press(target, key = 'Enter') {
    await target.waitFor();
    for (
      let stops = 0;
      stops < 80 && !(await target.evaluate((own) => own === document.activeElement));
      stops++
    )
      await page.keyboard.press('Tab');
    await expect(target).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }
  await app.open('/', { data: someData() });
  await press(app.id('day-2026-09-02'));
  await press(app.button('New shift'));
  await press(app.radio('Night'), 'Space');
  await press(app.id('shift-save'));
  await expect(app.id('day-view')).toContainText('Night');
});

test.describe('on an American device', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Toronto' });

  test('first run takes its defaults from the device, and Settings change them', async ({ app, page }) => {
    await app.open('/?date=2027-01-15');
    await expect(app.radio('Sunday')).toBeChecked();
    await app.field('Contracted hours a day').fill('7,5');
    await app.button('Get started').click();
    await app.button('Add Morning, Afternoon, Night and Rest').click();
    await app.id('add-shift').click();
    await app.id('shift-save').click();
    await expect(app.id('day-2027-01-15')).toHaveAccessibleName(
      'Friday, January 15, 2027: Morning 6:00 AM – 2:00 PM',
    );

    await app.restart('/settings');
    await app.radio('24 h').click();
    await app.radio('Dark').click();
    await app.field('Language').selectOption('Deutsch');
    await expect(app.text('7,5 h pro Tag · 37,5 h pro Woche')).toBeVisible();
    await app.restart('/?date=2027-01-15');
    await expect(app.id('day-2027-01-15')).toHaveAccessibleName(
      'Freitag, 15. Januar 2027: Morning 06:00 – 14:00',
    );
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  });
});

test('a month of six rows fits above the tab bar, and a cell shows both of its shifts', async ({ app }) => {
  const shifts = [aShift({ date: '2026-11-30', end: '12:00' }), aShiftOf(NIGHT, '2026-11-30')];
  await app.open('/?date=2026-11-01', { data: someData({ shifts }) });
  await expect(app.id('day-2026-11-30')).toBeInViewport({ ratio: 1 });
  await expect(app.id('day-2026-11-30')).toContainText(/09:00.*22:00/);
});

test('an unknown address leads back to the calendar', async ({ app }) => {
  await app.open('/nowhere', { data: someData() });
  await app.button('Go to the calendar').click();
  await expect(app.id('period-title')).toHaveText('September 2026');
});

test('a tab shows the changes made while it was hidden', async ({ app }) => {
  await app.open('/', { data: someData({ shifts: [aShiftOf(NIGHT, '2026-09-01')] }) });
  await app.tab('Today').click();
  await app.button('Edit').click();
  await app.button('Delete').click();
  await app.tab('Stats').click();
  await expect(app.id('stat-shifts')).toHaveText('0');

  await app.tab('Calendar').click();
  await expect(app.id('day-2026-09-01')).toHaveAccessibleName(/Nothing planned/);
});
