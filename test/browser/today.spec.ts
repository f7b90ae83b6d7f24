import { anEmployee, aNote, aShiftOf, aTimeOff, ME, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';

const DANA = anEmployee();
const TEAM = { settings: { teamMode: true }, employees: [ME, DANA] };
const PENDING_REQUEST = aTimeOff('2026-09-01', '2026-09-02', { employeeId: DANA.id, status: 'pending' });

async function expectCounts(app, expectedCounts) {
  for (const [name, count] of Object.entries(expectedCounts))
    await expect(app.id(`${name}-count`)).toHaveText(String(count));
}

async function resumeApp(app, time) {
  await app.page.clock.setFixedTime(time);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('check 6: approving a pending request moves that person to the absences', async ({ app }) => {
  await app.open('/time-off', { data: someData({ ...TEAM, shifts: [aShiftOf(MORNING, '2026-09-01')] }) });
  await app.button('Add time off').click();
  await app.field('Employee').selectOption({ label: 'Dana' });
  await app.button('Save').click();
  await app.restart('/today');

  await expectCounts(app, { working: 1, pending: 1, absent: 0 });
  await expect(app.button(/^Me Morning · 06:00 – 14:00/)).toContainText('On now');
  await app.id('approve').click();
  await expectCounts(app, { working: 1, pending: 0, absent: 1 });
  await expect(app.button(/^Dana Vacation/)).toBeVisible();
});

test('a rejection can be undone', async ({ app }) => {
  await app.open('/today', { data: someData({ ...TEAM, timeOff: [PENDING_REQUEST] }) });
  await app.id('reject').click();
  await expectCounts(app, { pending: 0, absent: 0 });
  await app.id('undo').click();
  await expectCounts(app, { pending: 1, absent: 0 });
});

test('a pending request shows the effects of approving it', async ({ app }) => {
  const data = someData({
    ...TEAM,
    templates: [{ ...MORNING, cover: Array(7).fill(1) }],
    shifts: [aShiftOf(MORNING, '2026-09-01', { employeeId: DANA.id })],
    timeOff: [PENDING_REQUEST, aTimeOff('2026-09-02')],
  });
  await app.open('/today', { data });
  await expect(app.text('18 days will remain in 2026')).toBeVisible();
  await expect(app.text('Also off: Me')).toBeVisible();
  await expect(app.text('Would be short: Morning 1 Sep')).toBeVisible();
});

test('Today rolls over at midnight and keeps the running night shift', async ({ app }) => {
  const data = someData({
    shifts: [aShiftOf(NIGHT, '2026-09-01')],
    notes: [aNote({ dueDate: '2026-09-02' })],
  });
  await app.open('/today', { data, now: '2026-09-01T18:48:00+02:00' });
  await expect(app.id('next-shift')).toContainText('Starts in3 h 12 min');
  await expect(app.button(/^Board/)).toContainText('1 due tomorrow');

  await resumeApp(app, '2026-09-02T00:01:00+02:00');
  await expect(app.heading('Wednesday 2 September')).toBeVisible();
  await expect(app.id('next-shift')).toContainText('Ends in5 h 59 min');
  await expect(app.button('Order gloves Due today')).toBeVisible();
});

test('a manager records approved sick leave from Today', async ({ app }) => {
  const shifts = [aShiftOf(MORNING, '2026-09-01', { employeeId: DANA.id })];
  await app.open('/today', { data: someData({ ...TEAM, shifts }) });
  await app.button(/^Add time off/).click();
  await app.radio('Approved').click();
  await app.field('Employee').selectOption({ label: 'Dana' });
  await app.field('Type').selectOption('sick');
  await app.button('Save').click();
  await expectCounts(app, { working: 0, pending: 0, absent: 1 });
});

test('the week’s target excludes approved leave', async ({ app }) => {
  await app.open('/today', { data: someData({ timeOff: [aTimeOff('2026-09-03', '2026-09-04')] }) });
  await expect(app.button(/this week/)).toContainText('Target 24 h');
});

test('the week’s hours open the user’s own Stats for the current month', async ({ app }) => {
  const shifts = [ME, DANA].map(({ id }) => aShiftOf(MORNING, '2026-09-02', { employeeId: id }));
  await app.open('/stats?month=2026-03', { data: someData({ ...TEAM, shifts }) });
  await app.tab('Today').click();
  await app.button(/this week/).click();
  await expect(app.id('stat-hours')).toHaveText('8 h');
});
