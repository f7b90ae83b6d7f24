import { anEmployee, aShiftOf, aTimeOff, ME, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';
import { countTaps, dragByTouch, longPress, enterPaintMode } from './gestures';

const DANA = anEmployee({ id: 'dana' });
const team = (records = {}) => someData({ settings: { teamMode: true }, employees: [ME, DANA], ...records });
const cell = (app, name, day) => app.button(new RegExp(`^${name}, \\w+ ${day} September:`));
const WEDNESDAY = [aShiftOf(MORNING, '2026-09-02'), aShiftOf(NIGHT, '2026-09-02', { employeeId: 'dana' })];

test('a cell is set in two taps, warns about leave, and opens the editor on a long press', async ({
  app,
}) => {
  await app.open('/team', {
    data: team({ timeOff: [aTimeOff('2026-09-04', '2026-09-04', { employeeId: 'dana' })] }),
  });
  await cell(app, 'Dana', 2).tap();
  await app.button('Night').tap();
  await cell(app, 'Dana', 4).tap();
  await expect(app.text(/day of approved leave/)).toBeVisible();
  await app.button('Morning').tap();
  await expect(cell(app, 'Dana', 4)).toHaveAccessibleName(/Not counted: on leave; Vacation/);

  await longPress(cell(app, 'Dana', 2));
  await app.field('Break').fill('30');
  await app.id('shift-save').click();
  await app.restart();
  await app.button('Dana: 7.5 h of 40 h').click();
  await expect(app.heading('Dana').first()).toBeVisible();
});

test('last week is repeated for the whole team in three taps', async ({ app, page }) => {
  await app.open('/', { data: team({ shifts: WEDNESDAY }), now: '2026-09-07T09:00:00+02:00' });
  const taps = await countTaps(page);
  await app.tab('Team').tap();
  await app.button('Copy a week').tap();
  await app.button('Copy shifts').tap();
  await expect(cell(app, 'Me', 9)).toHaveAccessibleName(/Morning/);
  await expect(cell(app, 'Dana', 9)).toHaveAccessibleName(/Night/);
  expect(await taps()).toBeLessThanOrEqual(3);
});

test('two people swap their shifts, and the grid words the breach that follows', async ({ app }) => {
  await app.open('/team', { data: team({ shifts: [...WEDNESDAY, aShiftOf(MORNING, '2026-09-03')] }) });
  await longPress(cell(app, 'Me', 2));
  await app.button('Swap or hand over').click();
  await app.button(/^Dana Night/).click();
  await app.button('Swap their shifts').click();
  await expect(cell(app, 'Me', 2)).toHaveAccessibleName(/Night/);
  await expect(cell(app, 'Dana', 2)).toHaveAccessibleName(/Morning/);
  await app.button('1 warning').click();
  await expect(app.text(/No rest before/)).toBeVisible();
});

test('fifty people scroll under a header that stays, also while painting, and a swipe changes the week', async ({
  app,
}) => {
  const employees = [ME, ...Array.from({ length: 49 }, (_, index) => anEmployee({ name: `P${index + 1}` }))];
  await app.open('/team', { data: team({ employees }) });
  await dragByTouch(cell(app, 'P1', 6), cell(app, 'P1', 1));
  await expect(app.id('period-title')).toHaveText('7 – 13 September');

  await enterPaintMode(app);
  await dragByTouch(cell(app, 'P2', 7), cell(app, 'P2', 11));
  await expect(app.button('P2: 40 h of 40 h')).toBeVisible();
  await dragByTouch(cell(app, 'P7', 9), cell(app, 'P1', 9));
  await expect(cell(app, 'Me', 9)).not.toBeInViewport();
  await expect(app.id('period-summary')).toHaveText('Week 37 · 40 h');
  await expect(app.text('Wed')).toBeInViewport();
});

test('the Undo toast does not cover the buttons below a full grid', async ({ app }) => {
  const others = Array.from({ length: 10 }, (_, index) => anEmployee({ name: `Person ${index}` }));
  const settings = { teamMode: true, proUnlocked: true, purchaseId: 'purchase' };
  await app.open('/team', { data: team({ settings, employees: [ME, ...others] }) });
  await cell(app, 'Me', 2).tap();
  await app.button('Night').tap();

  const undoBox = await app.id('undo').boundingBox();
  const buttonBox = await app.button('Set cover to auto-fill').boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThanOrEqual(undoBox.y);
});
