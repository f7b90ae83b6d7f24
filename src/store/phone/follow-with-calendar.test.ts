import { describe, expect, test } from 'vitest';
import { anEmployee, aShiftOf, aTimeOff, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { createMemoryCalendar, WORK_CALENDAR } from '../../../test/stand-ins/memory-calendar';
import { startTestPhone } from '../../../test/stand-ins/test-phone';
import { allDataDeleted, changesApplied, lastEditUndone, templatesSaved, timeOffSaved } from '../data-events';
import { mirrorRequested } from './phone-slice';

const DANA = anEmployee();
const NIGHT_SHIFT = aShiftOf(NIGHT, '2026-09-02', { note: 'Door code 1234' });
const FOREIGN_EVENT = {
  title: 'Dentist',
  notes: '',
  start: new Date('2026-09-02T08:00Z'),
  end: new Date('2026-09-02T09:00Z'),
};

// In the format of getEventSummaries: the title, then the start and end in UTC.
const NIGHT_SUMMARY = 'Night 09-02T20:00 09-03T04:00';
const EXTENDED_NIGHT_SUMMARY = 'Night 09-02T20:00 09-03T05:00';
const FOREIGN_SUMMARY = 'Dentist 09-02T08:00 09-02T09:00';

const createAddAction = (from = '2026-09-01', to = '2026-09-30') =>
  mirrorRequested({ kind: 'add', calendar: WORK_CALENDAR, days: [{ employeeId: ME.id, from, to }] });
const createEditAction = (fields) =>
  changesApplied({ remove: [NIGHT_SHIFT], add: [{ ...NIGHT_SHIFT, ...fields }] });
const EXTEND_NIGHT = createEditAction({ end: '07:00' });
const DELETE_NIGHT = changesApplied({ remove: [NIGHT_SHIFT], add: [] });

const formatUtc = (instant) => instant.toISOString().slice(5, 16);
const getEventSummaries = ({ calendar }) =>
  [...calendar.events.values()]
    .map(({ title, start, end }) => `${title} ${formatUtc(start)} ${formatUtc(end)}`)
    .sort();
const getMirrorStatus = (phone) => phone.getState().phone.mirror;

/** Starts the app and adds the user's September to the system calendar. */
async function startLinkedPhone({ shifts = [NIGHT_SHIFT], addAction = createAddAction(), calendar } = {}) {
  const data = someData({ shifts, employees: [ME, DANA], settings: { teamMode: true } });
  const phone = await startTestPhone(data, calendar);
  await phone.dispatch(addAction);
  return phone;
}

describe('adding days', () => {
  test('writes only the work shifts of the selected employees and dates', async () => {
    const shifts = [
      NIGHT_SHIFT,
      aShiftOf(REST, '2026-09-03'),
      aShiftOf(MORNING, '2026-10-01'),
      aShiftOf(MORNING, '2026-09-05', { employeeId: DANA.id }),
    ];
    expect(getEventSummaries(await startLinkedPhone({ shifts }))).toEqual([NIGHT_SUMMARY]);
  });

  test('omits the note of the shift', async () => {
    const phone = await startLinkedPhone();
    expect(phone.calendar.events.get('1').notes).not.toContain('Door code');
  });

  test('ends with the event count and no progress value', async () => {
    const phone = await startLinkedPhone();
    expect(phone.getState().phone).toMatchObject({ mirror: { eventCount: 1 }, mirrorShare: undefined });
  });

  test('again creates no duplicates, even in a hidden calendar', async () => {
    const phone = await startLinkedPhone();
    phone.calendar.isHidden = true;
    await phone.dispatch(createAddAction(), createAddAction('2026-09-02', '2026-09-02'));
    expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY]);
  });

  test.each([
    ['2026-10-24', 'Night 10-24T20:00 10-25T05:00'],
    ['2027-03-27', 'Night 03-27T21:00 03-28T04:00'],
  ])('writes the UTC instants across the clock change after %s', async (date, expected) => {
    const phone = await startLinkedPhone({
      shifts: [aShiftOf(NIGHT, date)],
      addAction: createAddAction(date, date),
    });
    expect(getEventSummaries(phone)).toEqual([expected]);
  });

  test('after a reinstall reuses the existing events', async () => {
    const { calendar } = await startLinkedPhone();
    expect(getEventSummaries(await startLinkedPhone({ calendar }))).toEqual([NIGHT_SUMMARY]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'completes at the next launch after a kill at call %i',
    async (callIndex) => {
      const phone = await startTestPhone(someData({ shifts: [NIGHT_SHIFT, aShiftOf(NIGHT, '2026-09-30')] }));
      phone.injectFault(callIndex, 'kill');
      await phone.dispatch(createAddAction());
      expect(phone.isKilled()).toBe(true);
      await phone.restartApp();
      expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY, 'Night 09-30T20:00 10-01T04:00']);
    },
  );
});

describe.each([
  ['a new end time', EXTEND_NIGHT, [EXTENDED_NIGHT_SUMMARY]],
  ['a move to an unlinked day', createEditAction({ date: '2026-11-02' }), ['Night 11-02T21:00 11-03T05:00']],
  [
    'a move to the previous month',
    createEditAction({ date: '2026-08-31' }),
    ['Night 08-31T20:00 09-01T04:00'],
  ],
  [
    'a replacement by a new shift',
    createEditAction(aShiftOf(MORNING, '2026-09-02')),
    ['Morning 09-02T04:00 09-02T12:00'],
  ],
  ['reassignment to an unlinked employee', createEditAction({ employeeId: DANA.id }), []],
  ['a deletion', DELETE_NIGHT, []],
  ['approved leave', timeOffSaved(aTimeOff('2026-09-02')), []],
  ['a template rename', templatesSaved([{ ...NIGHT, name: 'Late' }]), ['Late 09-02T20:00 09-03T04:00']],
])('after %s', (_, action, expected) => {
  test('the events written before a restart match the data', async () => {
    const phone = await startLinkedPhone();
    await phone.restartApp();
    await phone.dispatch(action);
    expect(getEventSummaries(phone)).toEqual(expected);
  });

  test('undo restores the previous events', async () => {
    const phone = await startLinkedPhone();
    await phone.dispatch(action);
    await phone.dispatch(lastEditUndone());
    expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY]);
  });
});

describe('an event that the user deleted', () => {
  test('is not recreated at launch', async () => {
    const phone = await startLinkedPhone();
    phone.calendar.events.clear();
    await phone.restartApp();
    expect(getEventSummaries(phone)).toEqual([]);
  });

  test('is recreated when its day is added again', async () => {
    const phone = await startLinkedPhone();
    phone.calendar.events.clear();
    await phone.dispatch(createAddAction());
    expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY]);
  });

  test('causes no error when its shift is deleted', async () => {
    const phone = await startLinkedPhone();
    phone.calendar.events.clear();
    await phone.dispatch(DELETE_NIGHT);
    expect(getMirrorStatus(phone)).toMatchObject({ eventCount: 0, problem: undefined });
  });
});

describe('an event of another app is unchanged', () => {
  test.each([
    ['deleted', DELETE_NIGHT, [FOREIGN_SUMMARY]],
    ['edited', EXTEND_NIGHT, [FOREIGN_SUMMARY, EXTENDED_NIGHT_SUMMARY]],
  ])('when it reuses the event id of a shift that is then %s', async (_, action, expected) => {
    const phone = await startLinkedPhone();
    phone.calendar.events.clear();
    phone.calendar.insertEvent(WORK_CALENDAR.id, FOREIGN_EVENT);
    await phone.dispatch(action);
    expect(getEventSummaries(phone)).toEqual(expected);
  });

  test('when a shift from another phone has its id as calendarEventId', async () => {
    const calendar = createMemoryCalendar();
    const calendarEventId = calendar.insertEvent(WORK_CALENDAR.id, FOREIGN_EVENT);
    const phone = await startLinkedPhone({ shifts: [{ ...NIGHT_SHIFT, calendarEventId }], calendar });
    await phone.dispatch(DELETE_NIGHT);
    expect(getEventSummaries(phone)).toEqual([FOREIGN_SUMMARY]);
  });
});

describe.each([
  ['a removeAll request', mirrorRequested({ kind: 'removeAll' })],
  ['deleting all data', allDataDeleted()],
])('%s', (_, action) => {
  test('removes only the events of this app', async () => {
    const phone = await startLinkedPhone();
    phone.calendar.insertEvent(WORK_CALENDAR.id, FOREIGN_EVENT);
    await phone.dispatch(action);
    expect(getEventSummaries(phone)).toEqual([FOREIGN_SUMMARY]);
  });

  test('removes the event ledger from storage', async () => {
    const phone = await startLinkedPhone();
    await phone.dispatch(action);
    const keys = await phone.getStorage().main.getAllKeys();
    expect(keys.filter((key) => !key.startsWith('data.'))).toEqual([]);
  });
});

test('a change made while permission is revoked is applied once it is granted again', async () => {
  const phone = await startLinkedPhone();
  phone.calendar.permissionStatus = 'denied';
  await phone.dispatch(DELETE_NIGHT);
  expect(getMirrorStatus(phone).problem).toBe('denied');

  phone.calendar.permissionStatus = 'granted';
  await phone.resumeApp();
  expect(getEventSummaries(phone)).toEqual([]);
  expect(getMirrorStatus(phone).problem).toBeUndefined();
});

test('nothing is written to a calendar of another account that reuses the linked calendar id', async () => {
  const phone = await startLinkedPhone();
  phone.calendar.events.clear();
  phone.calendar.writableCalendars = [{ ...WORK_CALENDAR, account: 'family@example.com' }];
  await phone.dispatch(EXTEND_NIGHT);
  expect(getEventSummaries(phone)).toEqual([]);
  expect(getMirrorStatus(phone).problem).toBe('calendarGone');
});

test('a corrupt ledger month is rebuilt without duplicates', async () => {
  const phone = await startLinkedPhone();
  await phone.getStorage().main.setItem('calendar.events.2026-09', '[["truncated');
  await phone.restartApp();
  expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY]);
  expect(getMirrorStatus(phone).eventCount).toBe(1);
});

test('unreadable data leaves the events in place', async () => {
  const phone = await startLinkedPhone();
  await phone.closeApp();
  for (const store of Object.values(phone.getStorage())) await store.setItem('data.root', '{');
  await phone.restartApp();
  expect(phone.getState().storage.opening.outcome).toBe('unreadable');
  expect(getEventSummaries(phone)).toEqual([NIGHT_SUMMARY]);
});
