import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../../../../test/run-to-completion';
import { seededRandom } from '../../seeded-random';
import { getResourceTotal, getRosterCost, NO_DEMAND } from './problem';
import { solveProblem } from './solve-problem';

const anyArray = (length, item) => fc.array(item, { minLength: length, maxLength: length });
const anyInteger = (min, max) => fc.integer({ min, max });

function anyProblem(employeeCount, dayCount, shiftTypeCount) {
  const anyRow = (noShiftValue, item) =>
    anyArray(shiftTypeCount, item).map((values) => [noShiftValue, ...values]);
  const resource = fc.record({
    countModes: anyArray(dayCount, fc.constantFrom('always', 'always', 'never', 'afterDayOff')),
    consumption: anyRow(0, anyInteger(0, 2)),
    min: fc.constantFrom(0, 0, 0, 1),
    max: anyInteger(1, 6),
    target: fc.option(fc.record({ total: anyInteger(0, 4), weight: anyInteger(1, 2) }), {
      nil: undefined,
      freq: 2,
    }),
  });
  const employee = fc.record({
    assignmentCosts: anyArray(dayCount, anyRow(1, fc.option(anyInteger(0, 3), { nil: undefined }))),
    runCost: anyInteger(0, 1),
    shiftChangeCost: anyInteger(0, 1),
    singleDayOffCosts: anyRow(0, anyInteger(0, 1)),
    previousShiftTypes: fc.constant([0, 0]),
    hasFixedWork: anyArray(dayCount, fc.constant(false)),
    daysBefore: fc.constant([]),
    daysAfter: fc.constant([]),
    runLimits: fc.record({
      maxDaysInRow: anyInteger(2, 4),
      minDaysInRow: anyInteger(1, 2),
      minDaysOffInRow: anyInteger(1, 2),
    }),
    resources: fc.array(resource, { maxLength: 2 }),
  });
  const demand = fc.record({
    requiredCount: anyInteger(0, 2),
    underCost: fc.constant(100),
    underCostIncrement: anyInteger(0, 20),
    overCost: anyInteger(1, 50),
  });
  return fc.record({
    demands: anyArray(dayCount, anyRow(NO_DEMAND, demand)),
    successionGaps: anyRow(Array(shiftTypeCount + 1).fill(0), anyRow(0, fc.constantFrom(0, 0, 1, 2))),
    employees: anyArray(employeeCount, employee),
  });
}

const getCartesianProduct = (lists) =>
  lists.reduce((prefixes, list) => prefixes.flatMap((prefix) => list.map((item) => [...prefix, item])), [[]]);

function isFeasible({ successionGaps }, employee, schedule) {
  const { maxDaysInRow, minDaysInRow, minDaysOffInRow } = employee.runLimits;
  const runs = schedule
    .map((shiftType) => (shiftType ? 'W' : '.'))
    .join('')
    .match(/W+|\.+/g);
  return (
    schedule.every((shiftType, day) => employee.assignmentCosts[day][shiftType] !== undefined) &&
    schedule.every((shiftType, day) =>
      schedule.slice(day + 1).every((later, gap) => gap >= successionGaps[shiftType][later]),
    ) &&
    runs.every((run) => run[0] === '.' || run.length <= maxDaysInRow) &&
    runs.slice(1, -1).every((run) => run.length >= (run[0] === '.' ? minDaysOffInRow : minDaysInRow)) &&
    employee.resources.every((resource) => {
      const total = getResourceTotal(resource, employee, schedule);
      return total >= resource.min && total <= resource.max;
    })
  );
}

function findOptimumByBruteForce(problem) {
  const schedules = getCartesianProduct(problem.demands.map((dayDemands) => [...dayDemands.keys()]));
  const rosters = getCartesianProduct(
    problem.employees.map((employee) =>
      schedules.filter((schedule) => isFeasible(problem, employee, schedule)),
    ),
  );
  return rosters.reduce((optimum, roster) => Math.min(optimum, getRosterCost(problem, roster)), Infinity);
}

const solveWithBudget = (problem, operationBudget) =>
  runToCompletion(solveProblem(problem, { operationCount: 0, operationBudget, random: seededRandom(1) }));

describe('solveProblem', () => {
  it.each([
    [1, 7, 2],
    [2, 4, 2],
    [3, 5, 1],
    [3, 3, 2],
  ])('equals brute force for %i employees, %i days and %i shift types', (...dimensions) => {
    fc.assert(
      fc.property(anyProblem(...dimensions), (problem) => {
        const roster = solveWithBudget(problem, 1_000_000);
        expect(roster ? getRosterCost(problem, roster) : Infinity).toBe(findOptimumByBruteForce(problem));
      }),
      { numRuns: 15, endOnFailure: true },
    );
  });

  it.each([0, 300_000, 3_000_000])(
    'returns only feasible schedules with a budget of %i',
    (operationBudget) => {
      fc.assert(
        fc.property(anyProblem(4, 14, 5), (problem) => {
          const roster = solveWithBudget(problem, operationBudget);
          fc.pre(roster !== undefined);
          expect(
            roster.filter((schedule, index) => !isFeasible(problem, problem.employees[index], schedule)),
          ).toEqual([]);
        }),
        { numRuns: 10, endOnFailure: true },
      );
    },
  );
});
