import { includesDate, type DateRange } from '../dates/date-range';
import { addDays, isWeekend, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { targetMinutes } from '../figures/target';
import { sumBy } from '../lists';
import { payTermsOf } from '../pay/pay-terms';
import { isNightWork } from '../pay/premium-minutes';
import type { Times } from '../shifts/shift-time';
import { FAIRNESS_HISTORY_DAYS, type EmployeeInput, type FillInput } from './fill-input';
import { OBJECTIVE_WEIGHTS } from './objective-weights';
import { createUnboundedResource } from './resources';
import type { Resource } from './solver/problem';
import type { Steps } from './solver/search-context';

/** A category of shifts to distribute evenly. A shift belongs to it if its date and its times match. */
type Category = {
  matchesDate: (date: IsoDate) => boolean;
  matchesTimes: (times: Times, employee: Employee) => boolean;
};

const NIGHTS: Category = {
  matchesDate: () => true,
  matchesTimes: (times, employee) => isNightWork(times, payTermsOf(employee)),
};
const WEEKEND_DAYS: Category = { matchesDate: isWeekend, matchesTimes: () => true };

/** An imbalance in the history moves an employee's target by at most this many days for each week filled. */
const MAX_CORRECTION_PER_WEEK = 1;

type CategoryLoad = {
  contractMinutes: number;
  /** In the horizon: the employee's existing days of the category, and the team's open shifts of it. */
  fixedCount: number;
  openCount: number;
  /** In the history: the employee's days of the category, and all their working days. */
  historyCount: number;
  historyDayCount: number;
};

function measureLoad(
  category: Category,
  { horizon, shortfalls }: FillInput,
  { employee, data, workDays }: EmployeeInput,
): CategoryLoad {
  const history = { from: addDays(horizon.from, -FAIRNESS_HISTORY_DAYS), to: addDays(horizon.from, -1) };
  const matchesShift = (date: IsoDate, times: Times): boolean =>
    category.matchesDate(date) && category.matchesTimes(times, employee);
  const countDays = (range: DateRange): number =>
    workDays.filter(
      ({ date, shifts }) => includesDate(range, date) && shifts.some((shift) => matchesShift(date, shift)),
    ).length;
  return {
    contractMinutes: Math.max(1, targetMinutes(data, employee, horizon)),
    fixedCount: countDays(horizon),
    openCount: sumBy(shortfalls, ({ date, template, missing }) =>
      matchesShift(date, template) ? missing : 0,
    ),
    historyCount: countDays(history),
    historyDayCount: workDays.filter(({ date }) => includesDate(history, date)).length,
  };
}

function* createCategoryResources(category: Category, input: FillInput): Steps<Resource[]> {
  const loads = [];
  for (const employeeInput of input.employees) {
    yield;
    const resource = createUnboundedResource(input, category.matchesDate, (template) =>
      Number(category.matchesTimes(template, employeeInput.employee)),
    );
    loads.push({ resource, ...measureLoad(category, input, employeeInput) });
  }
  const totalCount = sumBy(
    loads,
    ({ fixedCount, openCount }) => fixedCount + openCount / input.employees.length,
  );
  const countPerMinute = totalCount / sumBy(loads, (load) => load.contractMinutes);
  const historyDayCount = sumBy(loads, (load) => load.historyDayCount);
  const historyRate = sumBy(loads, (load) => load.historyCount) / Math.max(1, historyDayCount);
  const maxCorrection = MAX_CORRECTION_PER_WEEK * input.weeks.length;

  return loads.map((load) => {
    const historyExcess = load.historyCount - historyRate * load.historyDayCount;
    const correction = Math.max(-maxCorrection, Math.min(maxCorrection, historyExcess));
    const total = countPerMinute * load.contractMinutes - load.fixedCount - correction;
    return { ...load.resource, target: { total, weight: OBJECTIVE_WEIGHTS.fairnessDeviation } };
  });
}

/** For each employee, resources whose targets distribute weekend days and nights in proportion to the contracts. */
export function* createFairnessResources(input: FillInput): Steps<Resource[][]> {
  const weekendResources = yield* createCategoryResources(WEEKEND_DAYS, input);
  const nightResources = yield* createCategoryResources(NIGHTS, input);
  return weekendResources.map((resource, index) => [resource, nightResources[index]!]);
}
