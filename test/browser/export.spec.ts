import readExcelFile from 'read-excel-file/node';
import { payTermsOf } from '@/models/pay/pay-terms';
import { generateData } from '../../dev/demo/generate-data';
import { anEmployee, aShift, ME, someData } from '../builders';
import { DANA, septemberTeam } from '../rosters';
import { expect, test } from './fixtures';

const SEPTEMBER = 'from=2026-09-01&to=2026-09-30';

/** Stubs `window.print` and returns the array that receives the HTML of each print job. */
async function capturePrintJobs(page) {
  const printJobs = [];
  await page.exposeFunction('recordPrintJob', (html) => printJobs.push(html));
  await page.addInitScript(() => {
    window.print = () => window.top.recordPrintJob(window.frameElement.srcdoc);
  });
  return printJobs;
}

test('one tap hands over each file, for the chosen period and people', async ({ app }) => {
  await app.open('/export?from=2026-11-01&to=2026-11-30', { data: septemberTeam() });
  await expect(app.text('Nothing is planned in this period')).toBeVisible();
  await app.field('From').fill('2001-01-01');
  await expect(app.text('at most 10 years')).toBeVisible();
  await app.radio('This month').click();
  await expect(app.heading('3 shifts · 41.5 h')).toBeVisible();
  await expect(app.text('1 shift left out because of leave')).toBeVisible();
  await expect(app.checkbox(/pay/)).toBeHidden();

  const csv = await app.download(app.id('export-csv'));
  expect(csv.name).toBe('Shifts-Team-2026-09.csv');
  expect(String(csv.buffer)).toMatch(/^\uFEFFDate,.*\r\n2026-09-02,Dana,,07:00,07:00,0,24,/);

  await app.id('export-employees').click();
  await app.checkbox('Dana').click();
  await app.button('Done').click();
  const ics = await app.download(app.id('export-ics'));
  expect(ics.name).toBe('Shifts-Me-2026-09.ics');
  expect(String(ics.buffer)).toContain('DTSTART:20260902T200000Z');
  expect(String(ics.buffer)).not.toContain('Dana');

  expect(String((await app.download(app.id('export-shiftfile'))).buffer)).not.toContain('Bring keys');
  await app.checkbox('Put notes in the shift file').click();
  expect(String((await app.download(app.id('export-shiftfile'))).buffer)).toContain('Bring keys');
});

test('the spreadsheet needs Pro, and holds amounts only when they are ticked', async ({ app }) => {
  const pay = { ...payTermsOf(ME), rates: [{ from: '2026-01-01', perHour: 20 }] };
  await app.open(`/export?${SEPTEMBER}`, { data: septemberTeam({ employees: [{ ...ME, pay }, DANA] }) });
  const myRow = async (trigger) => (await readExcelFile((await app.download(trigger)).buffer))[2].data[1];

  await app.id('export-xlsx').click();
  const plain = await myRow(app.id('upgrade-buy'));
  expect(plain).toContain(17.5);
  expect(plain).not.toContain(350);

  await app.checkbox('Put pay amounts in the spreadsheet').click();
  expect(await myRow(app.id('export-xlsx'))).toContain(350);
});

test('a week of 32 people prints on one sheet, and so does one person’s month', async ({ app, context }) => {
  const printJobs = await capturePrintJobs(app.page);
  await app.open(`/export?${SEPTEMBER}`, {
    data: generateData({ people: 32, years: 0.5, today: '2026-09-01' }),
  });

  async function print() {
    await app.id('export-pdf').click();
    await expect.poll(() => printJobs.length).toBe(1);
    const paper = await context.newPage();
    await paper.setContent(printJobs.pop());
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    await paper.close();
    return { sheets: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
  }

  // Five weeks and the totals.
  expect(await print()).toEqual({ sheets: 6 });
  await app.id('export-employees').click();
  await app.checkbox('Everyone').click();
  await app.checkbox('Dana').click();
  await app.button('Done').click();
  expect(await print()).toEqual({ sheets: 1 });
});

test('a manager sends each person their own shifts, as a file or as text', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.addInitScript(() => delete Navigator.prototype.share);
  await app.open(`/export?${SEPTEMBER}`, { data: septemberTeam() });
  await app.id('export-shiftfile').click();
  await expect(app.heading('Send shifts')).toBeVisible();
  await expect(app.text('1 shift left out because of leave')).toBeVisible();

  const file = await app.download(app.button('Send shift file to Dana'));
  expect(file.name).toBe('Shifts-Dana-2026-09.shiftfile');
  expect(JSON.parse(file.buffer)).toMatchObject({
    employee: { name: 'Dana' },
    shifts: [{ date: '2026-09-02', start: '07:00' }],
  });
  await expect(app.page.getByRole('img', { name: 'Shared' })).toHaveCount(1);
  await app.expectAccessible();

  await app.button('Send text to Me').click();
  await expect(app.text('Copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('Night 22:00 – 06:00');
});

test('a failure to share is shown, and the next try works', async ({ app }) => {
  await app.open('/send?employee=dana', { data: septemberTeam() });
  await expect(app.text('Shift 07:00 – 07:00 · +1 day')).toBeVisible();
  await app.page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('No room');
    };
  });
  await app.button('Send shift file').click();
  await expect(app.text('The file could not be shared')).toBeVisible();
  expect((await app.download(app.button('Send shift file'))).name).toBe(
    'Shifts-Dana-2026-08-31_2026-09-06.shiftfile',
  );
});

test('the Send screen prints the team’s roster for its period', async ({ app }) => {
  const printJobs = await capturePrintJobs(app.page);
  await app.open('/send', { data: septemberTeam() });
  await app.button('Print the roster').click();
  await expect.poll(() => printJobs[0]).toMatch(/Week 36.*Dana/s);
});

test('the Send screen lists only the employees selected in Export', async ({ app }) => {
  const employees = [ME, DANA, anEmployee({ name: 'Luca' })];
  await app.open(`/export?${SEPTEMBER}`, { data: septemberTeam({ employees }) });
  await app.id('export-employees').click();
  await app.checkbox('Me').click();
  await app.button('Done').click();
  await app.id('export-shiftfile').click();
  await expect(app.button(/^Send shift file to (Dana|Luca)/)).toHaveCount(2);
  await expect(app.button('Send shift file to Me')).toBeHidden();
});

test('an employee without shifts gets an empty shift file that covers the period', async ({ app }) => {
  const employees = [ME, DANA, anEmployee({ name: 'Luca' })];
  await app.open(`/send?${SEPTEMBER}`, { data: septemberTeam({ employees }) });
  const file = await app.download(app.button('Send shift file to Luca'));
  expect(JSON.parse(file.buffer)).toMatchObject({
    range: { from: '2026-09-01', to: '2026-09-30' },
    shifts: [],
  });
});

test('a user in single mode adds their name from Export', async ({ app }) => {
  await app.open(`/export?${SEPTEMBER}`, { data: someData({ shifts: [aShift()] }) });
  await app.button(/^Add your name/).click();
  await app.field('Name').fill('Ana Ruiz');
  await app.button('Save').click();
  const file = await app.download(app.id('export-csv'));
  expect(String(file.buffer)).toContain('2026-09-02,Ana Ruiz,');
  await expect(app.button(/^Add your name/)).toBeHidden();
});
