import { aShiftOf, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';
import { countTaps, dragByMouse, dragByTouch, enterPaintMode } from './gestures';

const daysWith = (app, name) => app.button(new RegExp(`2026.*: ${name}`));

async function chooseFourWeeks(app) {
  await app.field('From').fill('2026-08-31');
  await app.field('To').fill('2026-09-27');
}

async function applyMornings(app) {
  await app.open('/', { data: someData() });
  await app.button('Plan ahead').click();
  await app.button(/^Weekly pattern/).click();
  await app.field('Monday').selectOption('Morning');
  await app.button('The same until Friday').click();
  await chooseFourWeeks(app);
  await expect(app.id('preview-added')).toHaveText('20');
  await app.button('Apply · 20 shifts').click();
}

test('check 2: a Monday to Friday pattern previews and adds 20 shifts', async ({ app }) => {
  await applyMornings(app);
  await expect(daysWith(app, 'Morning')).toHaveCount(20);
});

test('check 3: applying the pattern again with "skip" makes no duplicates', async ({ app }) => {
  await applyMornings(app);
  await app.restart('/patterns');
  await app.button(/^Morning/).click();
  await app.field('To').fill('2030-01-01');
  await expect(app.text(/At most 366 days .* 1 Sept? 2027/)).toBeVisible();
  await chooseFourWeeks(app);
  await expect(app.radio('Skip')).toBeChecked();
  await expect(app.id('preview-added')).toHaveText('0');
  await expect(app.id('preview-skipped')).toHaveText('20');
  await app.button('Apply').click();
  await expect(daysWith(app, 'Morning 06:00 – 14:00$')).toHaveCount(20);
});

test('a fresh install has a year of a preset rotation in five taps', async ({ app, page }) => {
  await app.open();
  const taps = await countTaps(page);
  await app.button('Get started').tap();
  await app.button('Choose a rotation').tap();
  await app.button(/^2 days, 2 nights/).tap();
  await app.radio('Day 3: Night 12 h').tap();
  await app.button(/^Apply/).tap();
  await expect(app.id('day-2026-09-01')).toHaveAccessibleName(/Night 12 h 19:00 – 07:00/);
  expect(await taps()).toBeLessThanOrEqual(5);

  await app.restart('/?date=2027-08-01');
  await expect(app.id('day-2027-08-27')).toHaveAccessibleName(/Night 12 h/);
  await expect(app.id('day-2027-08-31')).toHaveAccessibleName(/Rest/);
});

test('a rotation is built by tapping, fits the rules to itself, and is extended from Today in phase', async ({
  app,
}) => {
  await app.open('/patterns/presets', { data: someData() });
  await app.button(/^Build your own/).click();
  for (const name of ['Afternoon', 'Morning', 'Rest']) await app.button(name).click();
  await app.field('To').fill('2026-09-10');
  await expect(app.switch(/^Fit the working-time warnings/)).toBeChecked();
  await app.button(/^Apply/).click();

  await app.tab('Today').click();
  await app.button('Extend it').click();
  await expect(app.field('From')).toHaveValue('2026-09-11');
  await expect(app.switch(/^Fit the working-time warnings/)).toBeHidden();
  await app.button(/^Apply/).click();
  await app.tab('Calendar').click();
  await expect(app.id('day-2026-09-11')).toHaveAccessibleName(/Morning/);
});

test('one day changes in three taps and five in seven, each saved at once', async ({ app, page }) => {
  await app.open('/', { data: someData({ shifts: [aShiftOf(MORNING, '2026-09-03')] }) });
  const taps = await countTaps(page);
  await app.id('paint').tap();
  await app.id('brush-Night').tap();
  await app.id('day-2026-09-03').tap();
  await expect(app.id('day-2026-09-03')).toHaveAccessibleName(/2026: Night [^;]*$/);
  expect(await taps()).toBeLessThanOrEqual(3);
  for (const day of ['08', '12', '21', '30']) await app.id(`day-2026-09-${day}`).tap();
  expect(await taps()).toBeLessThanOrEqual(7);

  await app.restart();
  await expect(daysWith(app, 'Night')).toHaveCount(5);
  await app.id('paint').tap();
  await expect(app.id('brush-Night')).toBeChecked();
});

test('dragging paints by touch and by mouse without paging, marks overlaps, and is undone stroke by stroke', async ({
  app,
}) => {
  await app.open('/', { data: someData({ shifts: [aShiftOf(MORNING, '2026-09-12', { start: '05:00' })] }) });
  await enterPaintMode(app);
  await app.id('brush-Night').click();
  await dragByTouch(app.id('day-2026-09-11'), app.id('day-2026-09-07'));
  await expect(daysWith(app, 'Night')).toHaveCount(5);
  await expect(app.id('day-2026-09-11')).toHaveAccessibleName(/Overlaps another shift/);
  await dragByTouch(app.id('day-2026-09-14'), app.id('day-2026-09-28'));
  await expect(daysWith(app, 'Night')).toHaveCount(8);
  await app.radio('Erase').click();
  await dragByMouse(app.id('day-2026-09-08'), app.id('day-2026-09-10'));
  await expect(daysWith(app, 'Night')).toHaveCount(5);

  for (const nights of [8, 5, 0]) {
    await app.id('undo').click();
    await expect(daysWith(app, 'Night')).toHaveCount(nights);
  }
  await expect(app.id('undo')).toBeDisabled();
  await app.id('paint-done').click();
  await expect(app.tab('Calendar')).toBeVisible();
});

test('a range is cleared, and comes back with undo', async ({ app }) => {
  await app.open('/', {
    data: someData({ shifts: ['02', '06', '07'].map((day) => aShiftOf(NIGHT, `2026-09-${day}`)) }),
  });
  await app.button('Plan ahead').click();
  await app.button(/^Clear a range/).click();
  await app.button('Remove 2 shifts').click();
  await expect(daysWith(app, 'Night')).toHaveCount(1);
  await app.id('undo').click();
  await expect(daysWith(app, 'Night')).toHaveCount(3);
});

test('the last stroke can be undone after leaving paint mode', async ({ app }) => {
  await app.open('/', { data: someData() });
  for (const testId of ['paint', 'day-2026-09-10', 'paint-done', 'undo']) await app.id(testId).click();
  await expect(app.id('day-2026-09-10')).toHaveAccessibleName(/Nothing planned/);
});
