import fc from 'fast-check';
import { LANGUAGES } from '@/content/languages';
import { clockTimeAt } from '@/models/dates/clock-time';
import { addDays } from '@/models/dates/iso-date';
import { aHoliday, anEmployee, aNote, aShift, aTemplate, aTimeOff, someData } from './builders';

const text = fc.string({ unit: 'binary', maxLength: 12 });
const name = text.map((ending) => `N${ending}`);
const date = fc.nat(1500).map((days) => addDays('2025-01-01', days));
const time = fc.nat(1439).map(clockTimeAt);
const flag = fc.boolean();
const employeeId = fc.constantFrom('me', 'dana');
const templateId = fc.constantFrom('first', 'second');
const days = (minLength, maxLength) => fc.array(fc.option(templateId), { minLength, maxLength });
const fields = (model) => fc.record(model, { requiredKeys: [] });
const listOf = (build, model) => fc.array(fields(model).map(build), { maxLength: 8 });

const employee = (id) =>
  fields({
    name: text,
    archived: flag,
    contractedHoursDay: fc.nat(1440).map((minutes) => minutes / 60),
    workDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    vacationCarryOver: fc.integer({ min: -9, max: 9 }).map((carried) => ({ 2027: carried })),
  }).map((own) => anEmployee({ ...own, id, isSelf: id === 'me' }));

const template = (id) =>
  fields({ name, start: time, end: time, icon: text, isRest: flag }).map((own) => aTemplate({ ...own, id }));

/** Any valid planner, with awkward text wherever users can type. */
export const anyData = fc
  .record({
    settings: fields({
      teamMode: flag,
      language: fc.constantFrom(...LANGUAGES),
      reminderLeadMin: fc.nat(600),
      rosterAliases: fc.array(fc.record({ name: text, employeeId }), { maxLength: 2 }),
    }),
    employees: fc.tuple(employee('me'), employee('dana')),
    templates: fc.tuple(template('first'), template('second')),
    shifts: listOf(aShift, {
      employeeId,
      templateId,
      date,
      start: time,
      end: time,
      note: text,
      isRest: flag,
      remind: flag,
      clockChangeMin: fc.constantFrom(-60, 60),
    }),
    patterns: days(7, 7).map((week) => [{ id: 'week', name: 'Week', days: week }]),
    rotations: fc.tuple(days(2, 12), date).map(([cycle, firstDay]) => [
      {
        id: 'cycle',
        name: 'Cycle',
        days: cycle,
        followers: [{ employeeId: 'me', firstDay, until: firstDay }],
      },
    ]),
    timeOff: listOf((own) => aTimeOff(own.startDate ?? '2026-01-01', '2030-01-01', own), {
      employeeId,
      startDate: date,
      note: text,
      status: fc.constantFrom('pending', 'rejected'),
    }),
    holidays: listOf((own) => aHoliday('2028-02-29', own), { name: text, date, recurring: flag }),
    notes: listOf(aNote, {
      title: name,
      body: text,
      tags: fc.array(text),
      dueDate: date,
      checklist: fc.array(fc.record({ text, done: flag })),
    }),
  })
  .map(someData);
