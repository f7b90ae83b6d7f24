import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { generateData } from '../../dev/demo/generate-data';
import { aShiftOf, NIGHT, someData } from '../builders';
import { drive, expect, test } from './fixtures';

const ONE_NIGHT = someData({ shifts: [aShiftOf(NIGHT, '2026-09-02')] });
const documentIn = ({ buffer }) => JSON.parse(strFromU8(unzipSync(buffer)['data.json']));

async function addMorning(app) {
  await app.id('add-shift').click();
  await app.id('shift-save').click();
  await expect(app.id('period-summary')).toHaveText('2 shifts · 16 h');
}

function lastGoodCopyIsWritten(page) {
  const readRoot = () =>
    new Promise((resolve) => {
      indexedDB.open('rotalark-last-good').onsuccess = ({ target }) => {
        target.result.transaction('pieces').objectStore('pieces').get('data.root').onsuccess = (read) =>
          resolve(read.target.result);
      };
    });
  return expect.poll(() => page.evaluate(readRoot)).toBeDefined();
}

const damageEverything = (page) =>
  page.evaluate(() => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, '{"cut')));

test('check 11: a backup, deleting everything and a restore give the same content', async ({ app }) => {
  await app.open('/settings/data', { data: generateData({ people: 3, years: 1, today: '2026-09-01' }) });
  const backup = await app.download(app.id('backup-create'));
  expect(backup.name).toBe('rotalark-backup-2026-09-01.zip');
  expect(documentIn(backup).shifts).toHaveLength(3 * 365);
  await expect(app.id('backup-create')).toContainText(/Last backup: 1 Sept? 2026, 09:00/);

  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await expect(app.button('Get started')).toBeVisible();
  await app.restart();
  await app.pickFile(app.id('restore-pick'), backup);
  await expect(app.text('1,095')).toBeVisible();
  await app.expectAccessible();
  await app.id('restore-confirm').click();

  await app.restart('/settings/data');
  expect(documentIn(await app.download(app.id('backup-create')))).toEqual(documentIn(backup));
});

test('a refused backup changes nothing, and a restore can be undone', async ({ app }) => {
  await app.open('/settings/data', { data: ONE_NIGHT });
  const own = documentIn(await app.download(app.id('backup-create')));
  const offer = (fields) =>
    app.pickFile(app.id('restore-pick'), {
      name: 'backup.zip',
      buffer: zipSync({ 'data.json': strToU8(JSON.stringify({ ...own, ...fields })) }),
    });

  await offer({ schemaVersion: 2 });
  await expect(app.id('restore-error')).toContainText('from a newer version');
  await offer({ shifts: [] });
  await app.id('restore-confirm').click();
  await app.id('undo').click();
  await app.restart('/');
  await expect(app.id('period-summary')).toHaveText('1 shift · 8 h');
});

test('damaged storage opens the last good copy and says so', async ({ app, page }) => {
  await app.open('/', { data: ONE_NIGHT });
  await addMorning(app);
  await lastGoodCopyIsWritten(page);
  await damageEverything(page);
  await app.restart();
  await expect(app.text(/opened its last good copy/)).toBeVisible();
  await expect(app.id('period-summary')).toHaveText('2 shifts · 16 h');
});

test('with no good copy first run explains, and trying again finds data that has come back', async ({
  app,
  page,
}) => {
  await app.open('/metadata.json', { data: ONE_NIGHT });
  const whole = await page.evaluate(() => ({ ...localStorage }));
  await damageEverything(page);
  await app.restart('/');
  await expect(app.text(/there is no good copy/)).toBeVisible();
  await expect(app.id('restore-pick')).toBeVisible();
  await page.evaluate((items) => void Object.assign(localStorage, items), whole);
  await app.button('Try again').click();
  await expect(app.id('period-summary')).toHaveText('1 shift · 8 h');
});

test('a full quota shows a banner until saving works again, and a backup is still possible', async ({
  app,
  page,
}) => {
  await app.open('/', { data: ONE_NIGHT });
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await addMorning(app);
  expect(documentIn(await app.download(app.button('Make a backup'))).shifts).toHaveLength(2);
  await expect(app.text(/could not be saved/)).toBeVisible();
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('filler') && localStorage.removeItem(key)),
  );
  await expect(app.text(/could not be saved/)).toBeHidden();
});

test('a second tab takes over, and the first takes back its work', async ({ app, context, origin }) => {
  await app.open('/', { data: ONE_NIGHT });
  await app.id('add-shift').waitFor();
  const second = drive(await context.newPage(), origin);
  await second.open();
  await addMorning(second);
  await app.button('Use it here').click();
  await expect(app.id('period-summary')).toHaveText('2 shifts · 16 h');
  await expect(second.heading('Open in another tab')).toBeVisible();
});

test('demo data is kept apart from real data', async ({ app }) => {
  await app.open('/?demo=team', { data: ONE_NIGHT });
  await expect(app.tab('Team')).toBeVisible();
  await app.restart('/?demo=off');
  await expect(app.id('period-summary')).toHaveText('1 shift · 8 h');
});

test('a screen that fails leaves the data within reach', async ({ app, page, problems }) => {
  await page.route('**/templates-screen-*.js', (route) => route.abort());
  await app.open('/templates', { data: ONE_NIGHT });
  await expect(app.heading('Something went wrong')).toBeVisible();
  expect(documentIn(await app.download(app.button('Make a backup'))).shifts).toHaveLength(1);
  problems.length = 0;
  await page.unrouteAll();
  await app.button('Try again').click();
  await expect(app.heading('Templates')).toBeVisible();
});
