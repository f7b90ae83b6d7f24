import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  AFTERNOON,
  anEmployee,
  aShiftOf,
  aTemplate,
  aTimeOff,
  countingIds,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { runToCompletion } from '../../../test/run-to-completion';
import { findAvailabilityConflict } from '../availability/availability';
import { applyChanges } from '../changes/change-set';
import { coverNeeded, coverPlanned, shortfallsIn } from '../cover/cover';
import { includesDate } from '../dates/date-range';
import { addDays } from '../dates/iso-date';
import { findById } from '../lists';
import { overlapsOf } from '../shifts/overlap';
import { allShifts, shiftsInSlot } from '../shifts/shift-months';
import { isDisplaced } from '../time-off/absence';
import { breachesIn } from '../working-time/breaches';
import { createRosterSearch } from './roster-search';

const EMPLOYEE_IDS = ['ana', 'ben', 'cem'];
const WORK_TEMPLATES = [
  MORNING,
  { ...AFTERNOON, breakMin: 45 },
  NIGHT,
  aTemplate({ id: 'whole-day', start: '07:00', end: '07:00' }),
];

const getDate = (dayOffset) => addDays('2026-09-07', dayOffset);
const anyInteger = (min, max) => fc.integer({ min, max });
const anyDate = (minOffset, maxOffset) => anyInteger(minOffset, maxOffset).map(getDate);
const anyLimit = (min, max) => fc.option(anyInteger(min, max), { freq: 3 });
const anyEmployeeId = fc.constantFrom(...EMPLOYEE_IDS);

const anyAvailability = fc.record({
  templateLimits: fc.dictionary(fc.constantFrom('morning', 'night'), anyInteger(0, 2)),
  unavailableWeekdays: fc.array(anyInteger(1, 7), { maxLength: 1 }),
  unavailableDates: fc.array(anyDate(0, 13), { maxLength: 2 }),
  wishes: fc.array(fc.record({ date: anyDate(0, 13), prefersToWork: fc.boolean() }), { maxLength: 3 }),
});
const anyCover = fc.array(anyInteger(0, 1), { minLength: 7, maxLength: 7 });
const anyShift = fc
  .tuple(fc.constantFrom(...WORK_TEMPLATES, REST), anyDate(-14, 24), anyEmployeeId)
  .map(([template, date, employeeId]) => aShiftOf(template, date, { employeeId }));
const anyVacation = fc
  .tuple(anyDate(-2, 12), anyInteger(0, 4), anyEmployeeId)
  .map(([date, extraDays, employeeId]) => aTimeOff(date, addDays(date, extraDays), { employeeId }));

const anyData = fc
  .record({
    settings: fc.record({
      teamMode: fc.constant(true),
      weekStart: fc.constantFrom(1, 7),
      workLimits: fc.record({
        minRestHours: anyLimit(8, 30),
        maxDaysInRow: anyLimit(2, 9),
        maxWeeklyHours: anyLimit(20, 60),
        minDaysInRow: anyLimit(1, 3),
        minDaysOffInRow: anyLimit(1, 3),
        maxWeekends: anyLimit(0, 3),
      }),
    }),
    employees: fc.tuple(
      ...EMPLOYEE_IDS.map((id) => anyAvailability.map((availability) => anEmployee({ id, availability }))),
    ),
    templates: fc.tuple(
      ...WORK_TEMPLATES.map((template) => anyCover.map((cover) => ({ ...template, cover }))),
    ),
    shifts: fc.array(anyShift, { maxLength: 45, size: 'max' }),
    timeOff: fc.array(anyVacation, { maxLength: 2 }),
  })
  .map(someData);

const anyRequest = fc.record({
  range: fc.record({ from: anyDate(0, 3), to: anyDate(5, 20) }),
  seed: fc.nat(),
  operationBudget: fc.constantFrom(0, 300_000, 1_000_000),
});

const getProposal = (data, request) =>
  runToCompletion(createRosterSearch(data, request, countingIds()).steps);

function assertForAllProposals(assertProposal, numRuns = 15) {
  fc.assert(
    fc.property(anyData, anyRequest, (before, request) => {
      const proposal = getProposal(before, request);
      assertProposal({ before, after: applyChanges(before, proposal.changes), request, proposal });
    }),
    { numRuns, endOnFailure: true },
  );
}

const assertForAllAddedShifts = (assertShift) =>
  assertForAllProposals((result) =>
    result.proposal.changes.add.forEach((shift) => assertShift(shift, result)),
  );

/** A run that was already too short may grow without reaching the limit. No other measured value may change. */
const isSameBreach = (existing, { rule, span, measured }) =>
  existing.rule === rule &&
  includesDate(span, existing.date) &&
  (rule === 'minDaysInRow' ? measured >= existing.measured : measured === existing.measured);

describe('for any data, auto-fill', () => {
  it('adds no breach', () => {
    const range = { from: getDate(-60), to: getDate(60) };
    assertForAllProposals(({ before, after }) => {
      for (const employeeId of EMPLOYEE_IDS) {
        const existing = breachesIn(before, employeeId, range);
        const added = breachesIn(after, employeeId, range).filter(
          (breach) => !existing.some((other) => isSameBreach(other, breach)),
        );
        expect(added).toEqual([]);
      }
    }, 50);
  });

  it('leaves every existing shift unchanged', () => {
    assertForAllProposals(({ before, after, proposal }) => {
      const retained = allShifts(after.shifts).filter((shift) => !proposal.changes.add.includes(shift));
      expect(retained).toEqual(allShifts(before.shifts));
    });
  });

  it('is deterministic for a seed and an operation budget', () => {
    assertForAllProposals(({ before, request, proposal }) =>
      expect(getProposal(before, request)).toEqual(proposal),
    );
  });

  it('reports exactly the remaining shortfalls', () => {
    assertForAllProposals(({ after, request, proposal }) =>
      expect(proposal.openShifts).toMatchObject(shortfallsIn(after, request.range)),
    );
  });

  it('adds shifts only in the requested range', () => {
    assertForAllAddedShifts((shift, { request }) =>
      expect(includesDate(request.range, shift.date)).toBe(true),
    );
  });

  it('adds shifts only to empty days', () => {
    assertForAllAddedShifts((shift, { after }) => expect(shiftsInSlot(after.shifts, shift)).toEqual([shift]));
  });

  it('adds no overlap', () => {
    assertForAllAddedShifts((shift, { after }) => expect(overlapsOf(after, shift)).toEqual([]));
  });

  it('adds no shift during approved leave', () => {
    assertForAllAddedShifts((shift, { after }) => expect(isDisplaced(after.timeOff, shift)).toBe(false));
  });

  it('respects availability', () => {
    assertForAllAddedShifts((shift, { after }) =>
      expect(findAvailabilityConflict(after, shift)).toBeUndefined(),
    );
  });

  it('does not exceed the cover unless a minimum run length is set', () => {
    assertForAllAddedShifts(({ templateId, date }, { after }) => {
      const { minDaysInRow, minDaysOffInRow } = after.settings.workLimits;
      fc.pre((minDaysInRow ?? 1) === 1 && (minDaysOffInRow ?? 1) === 1);
      const template = findById(after.templates, templateId);
      expect(coverPlanned(after, template, date)).toBeLessThanOrEqual(coverNeeded(template, date));
    });
  });
});
