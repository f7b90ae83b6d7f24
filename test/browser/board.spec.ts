import { aNote, someData } from '../builders';
import { expect, test } from './fixtures';

const NOTES = [
  aNote({ title: 'New lockers', priority: 'low', tags: ['building'] }),
  aNote({ title: 'First aid', dueDate: '2026-09-20', tags: ['safety'] }),
  aNote({ title: 'Timesheets', dueDate: '2026-08-31' }),
  aNote({ title: 'Fire drill', priority: 'high', tags: ['safety'] }),
];

/** Sorts by y coordinate, because FlashList recycles rows and DOM order is not display order. */
const getVisibleTitles = (app) =>
  app
    .id('note')
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((card) => card.innerText.split('\n')[0]),
    );

/** A phone has the bundle installed, so only the page load uses the network. */
async function restartOnline(app) {
  await app.page.context().setOffline(false);
  await app.restart();
}

test('check 9: a note is created, edited and deleted offline, and each change survives a restart', async ({
  app,
  context,
}) => {
  await app.open('/board', { data: someData() });
  await app.button('Add a note').click();
  await app.field('Title').waitFor();

  await context.setOffline(true);
  await app.field('Title').fill('Fire drill');
  await app.field('Text').fill('Meet in the car park.');
  await app.field('Priority').selectOption('high');
  await app.switch('Due date').click();
  await app.field('Date').fill('2026-09-02');
  await app.field('New tags').fill('safety, staff');
  await app.button('Add an item').click();
  await app.page.keyboard.type('Check exits\nCount heads');
  await app.button('Save').click();
  await app.checkbox('Check exits').click();
  await app.button(/^Fire drill/).click();
  await app.field('Title').fill('Fire drill at ten');
  await app.button('Save').click();
  await expect(app.id('note')).toBeVisible();

  await restartOnline(app);
  await expect(app.checkbox('Check exits')).toBeChecked();
  await expect(app.checkbox('Count heads')).not.toBeChecked();
  await app
    .button('Fire drill at ten Meet in the car park. High priority Due tomorrow #safety #staff')
    .click();
  await app.field('Title').waitFor();

  await context.setOffline(true);
  await app.button('Delete').click();
  await expect(app.text('Keep notes, announcements and checklists here.')).toBeVisible();
  await restartOnline(app);
  await expect(app.text('Keep notes, announcements and checklists here.')).toBeVisible();
});

test('a title of 81 characters is rejected', async ({ app }) => {
  await app.open('/board/edit', { data: someData() });
  await app.field('Title').fill('x'.repeat(81));
  await app.button('Save').click();
  await expect(app.page.getByRole('alert')).toHaveText('Enter 1 to 80 characters.');
  await expect(app.heading('New note')).toBeVisible();
});

test('the tag filter and the search narrow the sorted list', async ({ app }) => {
  await app.open('/board', { data: someData({ notes: NOTES }) });
  await expect
    .poll(() => getVisibleTitles(app))
    .toEqual(['Fire drill', 'Timesheets', 'First aid', 'New lockers']);
  await app.radio('safety').click();
  await expect.poll(() => getVisibleTitles(app)).toEqual(['Fire drill', 'First aid']);
  await app.field('Search').pressSequentially('aid');
  await expect.poll(() => getVisibleTitles(app)).toEqual(['First aid']);
  await app.field('Search').pressSequentially(' kit');
  await expect(app.field('Search')).toHaveValue('aid kit');
  await app.button('Show all notes').click();
  await expect(app.id('note')).toHaveCount(4);
});
