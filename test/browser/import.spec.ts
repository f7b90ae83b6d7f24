import { readFileSync } from 'node:fs';
import { aShiftOf, MORNING, someData } from '../builders';
import { septemberTeam } from '../rosters';
import { expect, test } from './fixtures';

const CAFE_ROSTER = {
  name: 'rota.csv',
  buffer: readFileSync('test/fixtures/rosters/employers/en-cafe-week.csv'),
};

function buildShiftFile(timesByDate) {
  const shifts = Object.entries(timesByDate).map(([date, [start, end]]) => ({
    date,
    start,
    end,
    breakMin: 0,
    name: 'Bar',
  }));
  return {
    name: 'week.shiftfile',
    buffer: JSON.stringify({ format: 'shiftfile', version: 1, employee: { name: 'Dana' }, shifts }),
  };
}

test('check 7: a shift file imports with the same dates and times on a fresh install', async ({
  app,
  otherPhone,
}) => {
  await app.open('/send?from=2026-09-01&to=2026-09-30', { data: septemberTeam() });
  const file = await app.download(app.button('Send shift file to Me'));

  await otherPhone.open('/import');
  await otherPhone.button('Get started').click();
  await otherPhone.pickFile(otherPhone.id('import-pick'), file);
  await expect(otherPhone.id('import-count')).toHaveText('2');
  await expect(otherPhone.id('import-hours')).toHaveText('17.5 h');
  await otherPhone.id('import-apply').click();
  await expect(otherPhone.text('2 shifts imported')).toBeVisible();

  await otherPhone.restart('/');
  await expect(otherPhone.id('day-2026-09-02')).toHaveAccessibleName(/Night.*22:00.*06:00/);
  await expect(otherPhone.id('day-2026-09-03')).toHaveAccessibleName(/Rest/);
  await expect(otherPhone.id('day-2026-09-06')).toHaveAccessibleName(/08:00.*18:00/);
});

test('check 8: a renamed text file shows the error and changes no data', async ({ app }) => {
  const readStorage = () => app.page.evaluate(() => ({ ...localStorage }));
  await app.open('/import', { data: someData({ shifts: [aShiftOf(MORNING, '2026-09-02')] }) });
  await expect(app.id('import-pick')).toBeVisible();
  const storageBefore = await readStorage();

  await app.pickFile(app.id('import-pick'), { name: 'notes.shiftfile', buffer: 'Buy milk\nCall Dana' });

  await expect(app.id('import-error')).toContainText('This file is not a valid shift file');
  await app.restart('/');
  await expect(app.id('day-2026-09-02')).toHaveAccessibleName(/Morning/);
  expect(await readStorage()).toEqual(storageBefore);
});

test('a corrected shift file replaces the earlier one', async ({ app }) => {
  await app.open('/import', { data: someData() });
  await app.pickFile(app.id('import-pick'), buildShiftFile({ '2026-09-02': ['08:00', '16:00'] }));
  await app.id('import-apply').click();

  await app.restart('/import');
  await app.pickFile(app.id('import-pick'), buildShiftFile({ '2026-09-02': ['10:00', '18:00'] }));
  await expect(app.radio('Replace')).toBeChecked();
  await app.id('import-apply').click();

  await expect(app.id('day-2026-09-02')).toHaveAccessibleName(/10:00/);
  await expect(app.id('day-2026-09-02')).not.toHaveAccessibleName(/08:00/);
});

test('buying Pro during a team import adds the people above the free limit', async ({ app }) => {
  await app.open('/import', { data: someData({ settings: { teamMode: true } }) });
  await app.pickFile(app.id('import-pick'), CAFE_ROSTER);
  await expect(app.id('import-count')).toHaveText('29');
  await expect(app.text('6 people are not imported.').first()).toBeVisible();

  await app.button(/Pro/).click();
  await app.id('upgrade-buy').click();
  await expect(app.text('6 people are not imported.')).toHaveCount(0);
  await app.id('import-apply').click();

  await expect(app.text('29 shifts imported')).toBeVisible();
  await expect(app.button(/Owen.*11 January.*12:00.*18:00/)).toBeVisible();
});

test('Undo reverts an import together with its switch to team mode', async ({ app }) => {
  await app.open('/import', { data: someData() });
  await app.pickFile(app.id('import-pick'), CAFE_ROSTER);
  await app.button('Import everyone in team mode').click();
  await app.id('import-apply').click();
  await expect(app.tab('Team')).toBeVisible();

  await app.id('undo').click();

  await expect(app.tab('Team')).toBeHidden();
  await app.restart('/stats?month=2027-01');
  await expect(app.id('stat-shifts')).toHaveText('0');
});
