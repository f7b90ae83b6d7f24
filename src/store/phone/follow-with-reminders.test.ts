import { describe, expect, test } from 'vitest';
import { datesIn } from '@/models/dates/date-range';
import { anEmployee, aShiftOf, aTimeOff, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { startTestPhone } from '../../../test/stand-ins/test-phone';
import {
  allDataDeleted,
  backupRestored,
  changesApplied,
  lastEditUndone,
  settingsChanged,
  timeOffSaved,
} from '../data-events';

const NIGHT_SHIFT = aShiftOf(NIGHT, '2026-09-02');
const NIGHT_REMINDER_UTC = '2026-09-02T19:00';

const startWithShifts = (shifts, settings, collections) =>
  startTestPhone(someData({ shifts, settings: { remindersOn: true, ...settings }, ...collections }));
const getUtcTimes = (phone) =>
  phone.reminders.getScheduled().map(({ at }) => new Date(at).toISOString().slice(0, 16));
const getTitles = (phone) => phone.reminders.getScheduled().map(({ title }) => title);

describe('a reminder', () => {
  test('is scheduled at the start minus the lead time', async () => {
    expect(getUtcTimes(await startWithShifts([NIGHT_SHIFT]))).toEqual([NIGHT_REMINDER_UTC]);
  });

  test('contains the name, date and times of its shift', async () => {
    const phone = await startWithShifts([NIGHT_SHIFT]);
    expect(phone.reminders.getScheduled()).toMatchObject([
      {
        title: 'Night',
        body: expect.stringMatching(/^Wed,? 2 Sept? · 22:00 – 06:00 · \+1 day$/),
        date: '2026-09-02',
      },
    ]);
  });

  test.each([
    ['2026-10-25', '2026-10-24T23:00'],
    ['2027-03-28', '2027-03-27T22:00'],
  ])('uses elapsed time across the clock change on %s', async (date, expected) => {
    const phone = await startWithShifts([aShiftOf(MORNING, date)], { reminderLeadMin: 360 });
    expect(getUtcTimes(phone)).toEqual([expected]);
  });

  test.each([
    ['a rest shift', aShiftOf(REST, '2026-09-03')],
    ['a shift with remind set to false', { ...NIGHT_SHIFT, remind: false }],
    ['a time in the past', aShiftOf(MORNING, '2026-09-01', { start: '09:30' })],
  ])('is not scheduled for %s', async (_, shift) => {
    const phone = await startWithShifts([shift]);
    expect(phone.getPortCalls()).not.toContain('schedule');
  });

  test('is not cancelled while an inexact Android alarm is overdue', async () => {
    const phone = await startWithShifts([NIGHT_SHIFT]);
    const pendingIds = await phone.reminders.pendingIds();
    phone.reminders.pendingIds = async () => pendingIds;
    phone.now = new Date(2026, 8, 2, 21, 10);
    await phone.resumeApp();
    expect(phone.getPortCalls()).toEqual(['permission', 'pendingIds']);
  });
});

describe('shifts of another employee', () => {
  const dana = anEmployee();
  const shifts = [
    { ...NIGHT_SHIFT, employeeId: dana.id, remind: true },
    aShiftOf(MORNING, '2026-09-04', { employeeId: dana.id }),
  ];

  test('have a reminder only when remind is true', async () => {
    const phone = await startWithShifts(shifts, { teamMode: true }, { employees: [ME, dana] });
    expect(getTitles(phone)).toEqual(['Dana · Night']);
  });

  test('have no reminder outside team mode', async () => {
    const phone = await startWithShifts(shifts, { teamMode: false }, { employees: [ME, dana] });
    expect(getTitles(phone)).toEqual([]);
  });
});

describe.each([
  [
    'an edit',
    changesApplied({ remove: [NIGHT_SHIFT], add: [{ ...NIGHT_SHIFT, start: '20:00' }] }),
    ['2026-09-02T17:00'],
  ],
  ['a deletion', changesApplied({ remove: [NIGHT_SHIFT], add: [] }), []],
  ['approved leave', timeOffSaved(aTimeOff('2026-09-02')), []],
  [
    'pending leave',
    timeOffSaved(aTimeOff('2026-09-02', '2026-09-02', { status: 'pending' })),
    [NIGHT_REMINDER_UTC],
  ],
  [
    'a restore',
    backupRestored(someData({ shifts: [NIGHT_SHIFT], settings: { remindersOn: true, reminderLeadMin: 0 } })),
    ['2026-09-02T20:00'],
  ],
])('after %s', (_, action, expected) => {
  test('the reminders match the data', async () => {
    const phone = await startWithShifts([NIGHT_SHIFT]);
    await phone.dispatch(action);
    expect(getUtcTimes(phone)).toEqual(expected);
  });

  test('undo restores the previous reminders', async () => {
    const phone = await startWithShifts([NIGHT_SHIFT]);
    await phone.dispatch(action);
    await phone.dispatch(lastEditUndone());
    expect(getUtcTimes(phone)).toEqual([NIGHT_REMINDER_UTC]);
  });
});

test('a language change translates the pending reminders', async () => {
  const phone = await startWithShifts([NIGHT_SHIFT]);
  await phone.dispatch(settingsChanged({ language: 'de' }));
  expect(phone.reminders.getScheduled()[0].body).toMatch(/\+1\sTag/);
});

test('deleting all data cancels the reminders', async () => {
  const phone = await startWithShifts([NIGHT_SHIFT]);
  await phone.dispatch(allDataDeleted());
  expect(getUtcTimes(phone)).toEqual([]);
});

test('a launch after a force-stop schedules the reminders again', async () => {
  const phone = await startWithShifts([NIGHT_SHIFT]);
  phone.reminders.simulateForceStop();
  await phone.restartApp();
  expect(getTitles(phone)).toEqual(['Night']);
});

describe('with more than 60 future shifts', () => {
  const shifts = datesIn({ from: '2026-09-02', to: '2026-11-30' }).map((date) => aShiftOf(MORNING, date));

  test('the 61st notification asks the user to open the app', async () => {
    const phone = await startWithShifts(shifts);
    expect(getTitles(phone)).toEqual([...Array(60).fill('Morning'), 'A shift is coming up']);
    expect(getUtcTimes(phone).at(-1)).toBe('2026-11-01T04:00');
  });

  test('a resume schedules the next 60', async () => {
    const phone = await startWithShifts(shifts);
    phone.now = new Date(2026, 9, 1, 9);
    await phone.resumeApp();
    expect(getTitles(phone)).toEqual(Array(60).fill('Morning'));
    expect(getUtcTimes(phone).at(-1)).toBe('2026-11-30T04:00');
  });

  test('an edit reschedules only the reminder of the edited shift', async () => {
    const phone = await startWithShifts(shifts);
    await phone.dispatch(changesApplied({ remove: [], add: [{ ...shifts[3], start: '07:00' }] }));
    expect(phone.getPortCalls()).toEqual(['permission', 'pendingIds', 'cancel', 'schedule']);
  });
});

describe('when one schedule call fails', () => {
  async function startWithFailedSchedule() {
    const phone = await startWithShifts([]);
    // Calls 0 and 1 are permission and pendingIds.
    phone.injectFault(2, 'rejectBefore');
    await phone.dispatch(changesApplied({ remove: [], add: [NIGHT_SHIFT, aShiftOf(MORNING, '2026-09-05')] }));
    return phone;
  }

  test('the failure is recorded for the banner', async () => {
    const phone = await startWithFailedSchedule();
    expect(phone.getState().phone.remindersFailed).toBe(true);
  });

  test('the other reminders are still scheduled', async () => {
    expect(getTitles(await startWithFailedSchedule())).toEqual(['Morning']);
  });

  test('the next minute retries it', async () => {
    const phone = await startWithFailedSchedule();
    await phone.emitMinuteTick();
    expect(getTitles(phone)).toEqual(['Night', 'Morning']);
    expect(phone.getState().phone.remindersFailed).toBe(false);
  });
});

test('unreadable data leaves the pending reminders in place', async () => {
  const phone = await startWithShifts([NIGHT_SHIFT]);
  await phone.closeApp();
  for (const store of Object.values(phone.getStorage())) await store.setItem('data.root', '{');
  await phone.restartApp();
  expect(phone.getState().storage.opening.outcome).toBe('unreadable');
  expect(getTitles(phone)).toEqual(['Night']);
});
