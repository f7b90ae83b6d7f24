import { anEmployee, aShiftOf, aTimeOff, ME, MORNING, someData } from '../builders';
import { expect, test } from './fixtures';

/** Berlin has ten annual holidays and a one-off on 17 June 2028. */
async function openBerlinHolidays(app) {
  await app.button('Add public holidays').click();
  await app.field('Country').selectOption('DE');
  await app.field('Region').selectOption('BE');
}

test('check 5: a week’s vacation with a holiday inside leaves 16 of 20 days', async ({ app }) => {
  const data = someData({ employees: [{ ...ME, vacationDaysYear: 25 }], settings: { teamMode: true } });
  await app.open('/more', { data });
  await app.button(/^Holidays/).click();
  await app.button('Add a holiday').click();
  await app.field('Name').fill('Town feast');
  await app.field('Date').fill('2026-09-09');
  await app.button('Save').click();
  await expect(app.button(/Town feast/)).toContainText('Wednesday');
  await app.button('Back').click();

  await app.button(/^Time off/).click();
  await app.button('Me 25').click();
  await app.button('Contract').click();
  await app.field(/Vacation days/).fill('20');
  await app.button('Save').click();
  await app.button('Add time off').click();
  await expect(app.field('From')).toHaveValue('2026-09-01');
  await app.field('From').fill('2026-09-07');
  await app.field('To').fill('2026-09-11');
  await expect(app.id('request-length')).toHaveText('4 days');
  await expect(app.page.getByRole('img', { name: /9 September · Not counted: holiday/ })).toBeVisible();
  await expect(app.text('16 days will remain in 2026')).toBeVisible();
  await app.button('Save').click();

  await expect(app.id('vacation-pending')).toHaveText('4');
  await expect(app.id('vacation-remaining')).toHaveText('20');
  await app.id('approve').click();
  await expect(app.id('vacation-remaining')).toHaveText('16');
  await app.restart('/time-off?year=2026');
  await expect(app.id('vacation-remaining')).toHaveText('16');
});

test('single mode approves a half day on save', async ({ app }) => {
  await app.open('/time-off', { data: someData({ shifts: [aShiftOf(MORNING, '2026-09-01')] }) });
  await app.button('Add time off').click();
  await app.switch('Half day').click();
  await app.button('Save').click();
  await expect(app.button(/Half day · 06:00 – 10:00/)).toContainText('Approved');
  await expect(app.id('vacation-remaining')).toHaveText('19.5');
});

test('a permit across midnight counts in hours and uses no allowance', async ({ app }) => {
  await app.open('/time-off', { data: someData() });
  await app.button('Add time off').click();
  await app.field('Type').selectOption('permit');
  await app.field('Start').fill('23:00');
  await app.field('End').fill('01:30');
  await app.button('Save').click();
  await expect(app.text('2.5 h of permits')).toBeVisible();
  await expect(app.id('vacation-remaining')).toHaveText('20');
});

test('single mode hides the requests of other employees', async ({ app }) => {
  const dana = anEmployee();
  const request = aTimeOff('2026-09-01', '2026-09-04', { employeeId: dana.id, status: 'pending' });
  await app.open('/time-off', { data: someData({ employees: [ME, dana], timeOff: [request] }) });
  await expect(app.text('No time off in 2026 yet.')).toBeVisible();
  await app.restart(`/time-off/edit?id=${request.id}`);
  await expect(app.heading('Page not found')).toBeVisible();
});

test('last year’s remainder is added only when the offer is accepted', async ({ app }) => {
  await app.open('/time-off', { data: someData({ timeOff: [aTimeOff('2025-08-04', '2025-08-26')] }) });
  await expect(app.text('3 days are left from 2025.')).toBeVisible();
  await expect(app.id('vacation-remaining')).toHaveText('20');
  await app.button('Add to 2026').click();
  await expect(app.id('vacation-remaining')).toHaveText('23');
});

test('a negative carry-over can overdraw the balance', async ({ app }) => {
  await app.open('/time-off', { data: someData() });
  await app.button('Carry-over').click();
  await app.radio('Subtract').click();
  await app.field('Days').fill('21,5');
  await app.button('Save').click();
  await expect(app.id('vacation-remaining')).toHaveText('−1.5');
  await expect(app.text('1.5 days over the vacation allowance')).toBeVisible();
});

test('adding public holidays again offers only the missing ones', async ({ app }) => {
  await app.open('/holidays', { data: someData() });
  await openBerlinHolidays(app);
  await app.checkbox(/Whit Monday/).click();
  await app.button('Add 10 holidays').click();
  await expect(app.button(/Easter Monday/)).toContainText('6Apr');
  await expect(app.button(/Whit Monday/)).toHaveCount(0);

  await openBerlinHolidays(app);
  await expect(app.checkbox(/Easter Monday/)).toBeDisabled();
  await app.button('Add 1 holiday').click();
  await expect(app.button(/Whit Monday/)).toHaveCount(1);
  await expect(app.button(/Easter Monday/)).toHaveCount(1);
});

test('a movable public holiday can be deleted for all years', async ({ app }) => {
  await app.open('/holidays', { data: someData() });
  await openBerlinHolidays(app);
  await app.button('Add 11 holidays').click();
  await app.button(/Easter Monday/).click();
  await app.button('Delete').click();
  await app.button('All 15 dates').click();
  await app.button('Next year').click();
  await expect(app.button(/Good Friday/)).toContainText('26Mar');
  await expect(app.button(/Easter Monday/)).toHaveCount(0);
});
