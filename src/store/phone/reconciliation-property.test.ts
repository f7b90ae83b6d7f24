import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesIn } from '@/models/dates/date-range';
import { addDays } from '@/models/dates/iso-date';
import { allShifts } from '@/models/shifts/shift-months';
import {
  AFTERNOON,
  anEmployee,
  aShiftOf,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { WORK_CALENDAR } from '../../../test/stand-ins/memory-calendar';
import { startTestPhone } from '../../../test/stand-ins/test-phone';
import {
  backupRestored,
  changesApplied,
  lastEditUndone,
  settingsChanged,
  timeOffSaved,
} from '../data-events';
import { mirrorRequested } from './phone-slice';

const DANA = anEmployee({ id: 'dana' });
// Contains every date that a command can generate, and the clock change in October.
const LINKED_RANGE = { from: '2026-09-01', to: '2027-03-31' };
const INITIAL_DATA = someData({
  employees: [ME, DANA],
  shifts: [aShiftOf(NIGHT, '2026-09-30'), aShiftOf(NIGHT, '2026-10-24')],
  settings: { teamMode: true, remindersOn: true },
});

const anyDate = fc.nat(70).map((dayOffset) => addDays(LINKED_RANGE.from, dayOffset));
const anyTemplate = fc.constantFrom(MORNING, AFTERNOON, NIGHT, REST);
const anyEmployeeId = fc.constantFrom(ME.id, ME.id, DANA.id);
const anyShiftFields = fc.record(
  {
    date: anyDate,
    employeeId: anyEmployeeId,
    start: fc.constantFrom('00:30', '13:00'),
    remind: fc.boolean(),
  },
  { requiredKeys: [] },
);

const getShifts = (phone) => allShifts(phone.getState().data.shifts);
const pickShift = (phone, index) => getShifts(phone)[index % getShifts(phone).length];

/** Restarts the app and repeats the request, as a user would, until it completes without a problem. */
async function retryMirrorRequest(phone, request) {
  await phone.dispatch(mirrorRequested(request));
  const { mirror, mirrorShare } = phone.getState().phone;
  if (!mirror.problem && mirrorShare === undefined) return;
  await phone.restartApp();
  await retryMirrorRequest(phone, request);
}

/** `run` receives the test context and one generated value for each entry of `parameters`. */
const COMMANDS = {
  applyPattern: {
    weight: 3,
    parameters: { from: anyDate, dayCount: fc.nat(80), template: anyTemplate, employeeId: anyEmployeeId },
    async run({ phone }, { from, dayCount, template, employeeId }) {
      const dates = datesIn({ from, to: addDays(from, dayCount) });
      const remove = getShifts(phone).filter(
        (shift) => shift.employeeId === employeeId && dates.includes(shift.date),
      );
      const add = dates.map((date) => aShiftOf(template, date, { employeeId }));
      await phone.dispatch(changesApplied({ remove, add }));
    },
  },
  editShift: {
    weight: 3,
    parameters: { index: fc.nat(), fields: anyShiftFields },
    async run({ phone }, { index, fields }) {
      const shift = pickShift(phone, index);
      if (shift) await phone.dispatch(changesApplied({ remove: [shift], add: [{ ...shift, ...fields }] }));
    },
  },
  deleteShift: {
    parameters: { index: fc.nat() },
    async run({ phone }, { index }) {
      const shift = pickShift(phone, index);
      if (shift) await phone.dispatch(changesApplied({ remove: [shift], add: [] }));
    },
  },
  approveLeave: {
    parameters: { from: anyDate, employeeId: anyEmployeeId },
    run: ({ phone }, { from, employeeId }) =>
      phone.dispatch(timeOffSaved(aTimeOff(from, addDays(from, 9), { employeeId }))),
  },
  setLeadTime: {
    parameters: { reminderLeadMin: fc.constantFrom(0, 60, 720, 10_080) },
    run: ({ phone }, settings) => phone.dispatch(settingsChanged(settings)),
  },
  toggleReminders: {
    parameters: { remindersOn: fc.boolean() },
    run: ({ phone }, settings) => phone.dispatch(settingsChanged(settings)),
  },
  undoEdit: { run: ({ phone }) => phone.dispatch(lastEditUndone()) },
  restoreBackup: { run: ({ phone }) => phone.dispatch(backupRestored(INITIAL_DATA)) },
  advanceClock: {
    parameters: { hours: fc.nat(300) },
    run({ phone }, { hours }) {
      phone.now = new Date(phone.now.getTime() + hours * 3_600_000);
    },
  },
  injectFault: {
    weight: 3,
    parameters: { callIndex: fc.nat(40), kind: fc.constantFrom('rejectBefore', 'rejectAfter', 'kill') },
    run: ({ phone }, { callIndex, kind }) => phone.injectFault(callIndex, kind),
  },
  forceStopApp: {
    async run({ phone }) {
      phone.reminders.simulateForceStop();
      await phone.restartApp();
    },
  },
  linkEmployee: {
    parameters: { employeeId: anyEmployeeId },
    async run({ phone, linkedEmployeeIds }, { employeeId }) {
      linkedEmployeeIds.add(employeeId);
      const days = [{ employeeId, ...LINKED_RANGE }];
      await retryMirrorRequest(phone, { kind: 'add', calendar: WORK_CALENDAR, days });
    },
  },
  removeAllEvents: {
    async run({ phone, linkedEmployeeIds }) {
      linkedEmployeeIds.clear();
      await retryMirrorRequest(phone, { kind: 'removeAll' });
    },
  },
  insertForeignEvent: {
    parameters: { date: anyDate },
    run({ phone, foreignEvents }, { date }) {
      const event = {
        title: 'Dentist',
        notes: '',
        start: new Date(`${date}T10:00`),
        end: new Date(`${date}T11:00`),
      };
      phone.calendar.insertEvent(WORK_CALENDAR.id, event);
      foreignEvents.push(event);
    },
  },
};

const anyCommand = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight = 1, parameters = {} }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), values: fc.record(parameters) }),
  })),
);
const anyCommandSequence = fc.array(anyCommand, { minLength: 5, maxLength: 25 });

/** Runs the commands, and then lets the app reconcile once without faults. */
async function runCommands(commands) {
  const phone = await startTestPhone(INITIAL_DATA);
  const context = { phone, linkedEmployeeIds: new Set(), foreignEvents: [] };
  await COMMANDS.linkEmployee.run(context, { employeeId: ME.id });
  for (const { name, values } of commands) await COMMANDS[name].run(context, values);

  phone.clearFault();
  if (phone.isKilled()) await phone.restartApp();
  else await phone.resumeApp();
  await phone.closeApp();
  return context;
}

/** The test oracle. It derives titles and instants from the records without calling the app's rules. */
function getWorkedShifts(phone) {
  const { timeOff, templates } = phone.getState().data;
  const isOnLeave = ({ employeeId, date }) =>
    timeOff.some(
      (leave) => leave.employeeId === employeeId && leave.startDate <= date && date <= leave.endDate,
    );
  return getShifts(phone)
    .filter((shift) => !shift.isRest && !isOnLeave(shift))
    .map((shift) => {
      const { name } = templates.find(({ id }) => id === shift.templateId);
      const endDate = shift.end <= shift.start ? addDays(shift.date, 1) : shift.date;
      return {
        ...shift,
        title: shift.employeeId === DANA.id ? `Dana · ${name}` : name,
        start: new Date(`${shift.date}T${shift.start}`),
        end: new Date(`${endDate}T${shift.end}`),
      };
    });
}

/** Returns the times of the next 60 reminders and of the renewal notification. */
function getExpectedReminderTimes(phone) {
  const { remindersOn, reminderLeadMin } = phone.getState().data.settings;
  if (!remindersOn) return [];
  return getWorkedShifts(phone)
    .filter(({ remind, employeeId }) => remind ?? employeeId === ME.id)
    .map(({ start }) => start.getTime() - reminderLeadMin * 60_000)
    .filter((time) => time > phone.now.getTime())
    .sort((first, second) => first - second)
    .slice(0, 61);
}

const summarizeEvents = (events) =>
  events.map(({ title, start, end }) => `${start.toISOString()} ${end.toISOString()} ${title}`).sort();

test('any sequence of edits, faults and restarts ends with exactly the expected reminders', () =>
  fc.assert(
    fc.asyncProperty(anyCommandSequence, async (commands) => {
      const { phone } = await runCommands(commands);
      expect(phone.reminders.getScheduled().map(({ at }) => at)).toEqual(getExpectedReminderTimes(phone));
    }),
    { numRuns: 100 },
  ));

test('any sequence of edits, faults and restarts ends with exactly the expected events', () =>
  fc.assert(
    fc.asyncProperty(anyCommandSequence, async (commands) => {
      const { phone, linkedEmployeeIds, foreignEvents } = await runCommands(commands);
      const linkedShifts = getWorkedShifts(phone).filter(({ employeeId }) =>
        linkedEmployeeIds.has(employeeId),
      );
      expect(summarizeEvents([...phone.calendar.events.values()])).toEqual(
        summarizeEvents([...foreignEvents, ...linkedShifts]),
      );
    }),
    { numRuns: 100 },
  ));
