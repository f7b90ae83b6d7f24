import { anEmployee, aShift, ME, someData } from '../builders';
import { expect, test } from './fixtures';

const person = (name, fields = {}) => anEmployee({ id: name.toLowerCase(), name, ...fields });
const team = (others, fields = {}) =>
  someData({ employees: [ME, ...others], settings: { teamMode: true }, ...fields });
const FULL = [person('Dana'), person('Luca')];

test('check 12: a fourth employee needs Pro, which also removes the ads', async ({ app }) => {
  await app.open('/more', { data: team(FULL) });
  await expect(app.id('ad-slot')).toBeVisible();
  await app.button(/^Employees/).click();
  await expect(app.text('3 of 3, including you')).toBeVisible();
  await app.id('add-employee').click();
  await expect(app.id('upgrade-sheet')).toBeVisible();
  await app.id('upgrade-buy').click();
  await app.field('Name').fill('Marta');
  await app.button('Save').click();
  await expect(app.button(/^Marta/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.tab('More')).toBeVisible();
  await expect(app.id('ad-slot')).toBeHidden();
  await app.restart('/employees');
  await expect(app.text('4 people')).toBeVisible();
});

test('eight names are typed in a row, and the limit stops the fourth person without losing the name', async ({
  app,
}) => {
  const enter = async (name) => {
    await expect(app.field('Name')).toHaveValue('');
    await expect(app.field('Name')).toBeFocused();
    await app.page.keyboard.type(`${name}\n`);
  };
  await app.open('/employees/new', { data: team([]) });
  for (const name of ['Dana', 'Luca', 'Marta']) await enter(name);
  await app.id('upgrade-sheet').getByRole('button', { name: 'Close' }).click();
  await expect(app.field('Name')).toHaveValue('Marta');
  await app.button('Save').click();
  await app.id('upgrade-sheet').getByRole('button', { name: 'Close' }).click();
  await app.button('Add another').click();
  await app.id('upgrade-buy').click();
  for (const name of ['Sam', 'Noor', 'Kim', 'Elif', 'Robin', 'dana']) await enter(name);
  await expect(app.text('Someone already has this name')).toBeVisible();
  await app.field('Name').clear();
  await app.button('Done').click();
  await expect(app.field('Name')).toBeHidden();
  await app.restart('/employees');
  await expect(app.text('9 people')).toBeVisible();
});

test('bringing someone back needs a free place, which archiving Me gives, or Pro', async ({ app }) => {
  const archived = ['Sam', 'Noor'].map((name) => person(name, { archived: true }));
  await app.open('/employees', { data: team([...FULL, ...archived]) });
  await app.button(/^Me/).click();
  await app.button('Archive').click();
  await app.button('Back').click();
  await expect(app.text(/^2 of 3$/)).toBeVisible();
  await app.button(/^Sam/).click();
  await app.button('Bring back').click();
  await expect(app.button('Send shift file')).toBeVisible();
  await app.button('Back').click();

  await app.button(/^Noor/).click();
  await app.button('Edit').click();
  await app.field('Hours a week').fill('20');
  await app.button('Save').click();
  await app.button('Bring back').click();
  await app.button('Close').click();
  await app.button('Bring back').click();
  await app.id('upgrade-buy').click();
  await expect(app.button('Send shift file')).toBeVisible();
});

test('archiving asks about future shifts, keeps the past and can be undone', async ({ app }) => {
  const shifts = ['2026-09-10', '2026-09-20'].map((date) => aShift({ date, employeeId: 'dana' }));
  await app.open('/employees/dana', { data: team(FULL, { shifts }), now: '2026-09-15T09:00:00+02:00' });
  const coming = app.button(/20 September/);
  await app.button('Archive').click();
  await app.button('Keep future shifts').click();
  await expect(app.button('Bring back')).toBeVisible();
  await expect(coming).toBeVisible();
  await app.id('undo').click();
  await app.button('Archive').click();
  await app.button('Remove future shifts').click();
  await expect(app.button('Bring back')).toBeVisible();
  await expect(coming).toBeHidden();
  await app.restart('/stats?month=2026-09');
  await expect(app.id('stat-hours')).toHaveText('8 h');
});

test('a free team that is over the limit stays whole and can be edited, but not grow', async ({ app }) => {
  await app.open('/employees', { data: team([...FULL, person('Marta')]) });
  await expect(app.text('4 of 3, including you')).toBeVisible();
  await app.id('add-employee').click();
  await app.id('upgrade-sheet').getByRole('button', { name: 'Close' }).click();
  await app.button(/^Marta/).click();
  await app.button('Edit').click();
  await app.field('Vacation days a year').fill('27,5');
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await expect(app.text('0 of 27.5 used')).toBeVisible();
});
