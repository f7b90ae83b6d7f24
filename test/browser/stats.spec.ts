import { payTermsOf } from '@/models/pay/pay-terms';
import { anEmployee, aShift, aShiftOf, aTimeOff, ME, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';

test('check 4: a 10-hour shift on an 8-hour contract shows 2 h of overtime', async ({ app }) => {
  await app.open('/settings', { data: someData({ employees: [{ ...ME, contractedHoursDay: 6 }] }) });
  await app.button(/My contract/).click();
  await app.field('Hours a day').fill('80');
  await app.button('Save').click();
  await expect(app.text('Enter a number from 0 to 24.')).toBeVisible();
  await app.field('Hours a day').fill('8');
  await app.button('Save').click();
  await expect(app.button(/My contract/)).toContainText('8 h a day');

  await app.restart('/?view=day&date=2026-09-02');
  await app.id('add-shift').click();
  await app.field('Start').fill('08:00');
  await app.field('End').fill('18:00');
  await app.id('shift-save').click();
  await app.tab('Stats').click();
  await expect(app.id('stat-overtime')).toHaveText('2 h');
  await expect(app.id('stat-hours')).toHaveText('10 h');
  await expect(app.id('stat-shifts')).toHaveText('1');
  await expect(app.text('0 h worked so far')).toBeVisible();
  await expect(app.id('stat-balance')).toHaveText('−22 h');
  await expect(app.id('stat-pay')).toBeHidden();

  const secondDay = /2 Sept? · 10\sh · 2\sh overtime/;
  await expect(app.page.getByRole('img', { name: secondDay })).toBeVisible();
  const { width } = await app.id('hours-chart').boundingBox();
  await app.id('hours-chart').click({ position: { x: (width / 30) * 1.5, y: 5 } });
  await expect(app.id('bar-value')).toHaveText(secondDay);
});

test('pay worked example: a Saturday night pays 260, or 243.75 with a break, and a raise leaves both alone', async ({
  app,
}) => {
  const shifts = [
    aShiftOf(NIGHT, '2026-08-08', { breakMin: 30 }),
    aShiftOf(NIGHT, '2026-09-05'),
    aShiftOf(NIGHT, '2026-10-03'),
  ];
  await app.open('/contract', { data: someData({ shifts }) });
  await app.button('Add an hourly rate').click();
  await app.field('Hourly rate').fill('20');
  await app.field('Currency').selectOption('GBP');
  await app.field('Night').fill('25');
  await app.field('Sunday').fill('50');
  await app.button('Add a raise').click();
  await app.field('Hourly rate').last().fill('30,00');
  await app.button('Save').click();

  await app.restart('/stats?month=2026-08');
  await expect(app.id('stat-pay')).toHaveText('£243.75');
  await app.id('period-next').click();
  await expect(app.id('stat-pay')).toHaveText('£260.00');
  await expect(app.id('pay-sunday')).toHaveText('£60.00');
  await app.id('period-next').click();
  await expect(app.id('stat-pay')).toHaveText('£390.00');
});

test('a team’s Stats open on everyone and narrow to one person', async ({ app }) => {
  const dana = anEmployee({ weeklyHours: 5, contractedHoursDay: 5 });
  const me = { ...ME, pay: { ...payTermsOf(ME), rates: [{ from: '2026-01-01', perHour: 10 }] } };
  const shifts = [aShift({ date: '2026-09-08' }), aShift({ date: '2026-09-09', employeeId: dana.id })];
  await app.open('/stats?month=nonsense', {
    data: someData({ employees: [me, dana], shifts, settings: { teamMode: true, currency: 'EUR' } }),
  });
  await expect(app.id('stat-hours')).toHaveText('16 h');
  await expect(app.id('workload').getByRole('listitem')).toHaveText(['Dana8 h+3 h', 'Me8 h−32 h']);
  await expect(app.id('stat-pay')).toHaveText('€80.00');
  await expect(app.button('Dana 8 h No rate')).toBeVisible();

  await app.button('Showing: Everyone').click();
  await app.radio('Dana').click();
  await expect(app.id('stat-hours')).toHaveText('8 h');
  await expect(app.id('stat-balance')).toHaveText('+3 h');
  await expect(app.id('stat-pay')).toBeHidden();
});

test('the year is locked until Pro is bought', async ({ app }) => {
  await app.open('/stats?year=2026', {
    data: someData({ shifts: [aShift(), aShift({ date: '2026-02-02' })] }),
  });
  await expect(app.button('Unlock yearly statistics')).toBeVisible();
  await expect(app.id('stat-hours')).toBeHidden();
  await app.radio('Month').click();
  await expect(app.id('stat-hours')).toHaveText('8 h');
  await expect(app.page).toHaveURL(/\/stats\?month=2026-09$/);
  await app.radio('Year').click();
  await app.button('Unlock yearly statistics').click();
  await app.id('upgrade-buy').click();
  await expect(app.id('stat-hours')).toHaveText('16 h');
  await app.button('Show as a list').click();
  await expect(app.text('February')).toBeVisible();
});

test('Stats lists the approved time off that falls in the month', async ({ app }) => {
  const timeOff = [
    aTimeOff('2026-08-31', '2026-09-02'),
    aTimeOff('2026-09-07', '2026-09-07', { type: 'permit', startTime: '10:00', endTime: '11:30' }),
    aTimeOff('2026-09-14', '2026-09-15', { type: 'sick', status: 'rejected' }),
  ];
  await app.open('/stats?month=2026-09', { data: someData({ timeOff }) });
  await expect(app.id('stat-vacation')).toHaveText('2 days');
  await expect(app.id('stat-permit')).toHaveText('1.5 h');
  await expect(app.id('stat-sick')).toBeHidden();
});

test('a missing rate can be added from the cost list', async ({ app }) => {
  const dana = anEmployee();
  const self = { ...ME, pay: { ...payTermsOf(ME), rates: [{ from: '2026-01-01', perHour: 10 }] } };
  const shifts = [aShift(), aShift({ employeeId: dana.id })];
  await app.open('/stats', {
    data: someData({ employees: [self, dana], shifts, settings: { teamMode: true, currency: 'EUR' } }),
  });
  await app.button(/^Dana.*No rate/).click();
  await app.button('Add an hourly rate').click();
  await app.field('Hourly rate').fill('15');
  await app.button('Save').click();
  await expect(app.id('stat-pay')).toHaveText('€200.00');
});

test('Export opens with the period and the employee selected in Stats', async ({ app }) => {
  const dana = anEmployee({ id: 'dana' });
  const shifts = [ME, dana].map(({ id }) => aShift({ employeeId: id, date: '2026-08-12' }));
  await app.open('/stats?month=2026-08&employee=dana', {
    data: someData({ employees: [ME, dana], shifts, settings: { teamMode: true } }),
  });
  await app.button('Export this period').click();
  expect((await app.download(app.id('export-csv'))).name).toBe('Shifts-Dana-2026-08.csv');
});
