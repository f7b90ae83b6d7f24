import type { Shortfall } from '../cover/cover';
import { includesDate } from '../dates/date-range';
import { addDays, isWeekend } from '../dates/iso-date';
import { targetMinutes } from '../figures/target';
import { groupBy, sumBy } from '../lists';
import { payTermsOf } from '../pay/pay-terms';
import { isNightWork } from '../pay/premium-minutes';
import type { Times } from '../shifts/shift-time';
import { weekendNumber, type WorkDay } from '../working-time/work-days';
import { FAIRNESS_HISTORY_DAYS, type EmployeeInput, type FillInput } from './fill-input';
import { OBJECTIVE_WEIGHTS } from './objective-weights';
import { createUnboundedResource, createWeekendCounter, getWorkedWeekends } from './resources';
import type { Resource } from './solver/problem';
import type { Steps } from './solver/search-context';

/** An imbalance in the history moves an employee's target by at most this much for each week filled. */
const MAX_CORRECTION_PER_WEEK = 1;

/** A count to distribute evenly, as it applies to one employee. */
type Metric = {
  /** Counts the assigned shifts. */
  resource: Resource;
  countExisting: (workDays: WorkDay[]) => number;
  /** The minimum that covering all shortfalls adds to the team's count. */
  openCount: number;
  unitCost: number;
};

type MetricFactory = (input: FillInput, employeeInput: EmployeeInput) => Metric;

const sumMissing = (shortfalls: Shortfall[]): number => sumBy(shortfalls, ({ missing }) => missing);

const createNightMetric: MetricFactory = (input, { employee }) => {
  const isNight = (times: Times): boolean => isNightWork(times, payTermsOf(employee));
  const nightTemplates = input.templates.filter(isNight);
  return {
    resource: createUnboundedResource(
      input,
      () => true,
      (template) => Number(nightTemplates.includes(template)),
    ),
    countExisting: (workDays) => workDays.filter(({ shifts }) => shifts.some(isNight)).length,
    openCount: sumMissing(input.shortfalls.filter(({ template }) => nightTemplates.includes(template))),
    unitCost: 0,
  };
};

const createWeekendMetric: MetricFactory = (input, employeeInput) => {
  const fixedWeekends = getWorkedWeekends(employeeInput.workDays);
  const weekends = groupBy(input.dates.filter(isWeekend), weekendNumber).values();
  const countMissing = (day: string): number =>
    sumMissing(input.shortfalls.filter(({ date }) => date === day));
  return {
    resource: createWeekendCounter(input, (weekend) => !fixedWeekends.has(weekend)),
    countExisting: (workDays) => getWorkedWeekends(workDays).size,
    openCount: sumBy(weekends, (dates) => Math.max(...dates.map(countMissing))),
    unitCost: OBJECTIVE_WEIGHTS.workedWeekend,
  };
};

function* createMetricResources(createMetric: MetricFactory, input: FillInput): Steps<Resource[]> {
  const { horizon, weeks, employees } = input;
  const history = { from: addDays(horizon.from, -FAIRNESS_HISTORY_DAYS), to: addDays(horizon.from, -1) };
  const loads = [];
  for (const employeeInput of employees) {
    yield;
    const { employee, data, workDays } = employeeInput;
    const metric = createMetric(input, employeeInput);
    const historyDays = workDays.filter(({ date }) => includesDate(history, date));
    loads.push({
      metric,
      contractMinutes: Math.max(1, targetMinutes(data, employee, horizon)),
      fixedCount: metric.countExisting(workDays.filter(({ date }) => includesDate(horizon, date))),
      historyCount: metric.countExisting(historyDays),
      historyDayCount: historyDays.length,
    });
  }
  const teamCount = sumBy(
    loads,
    ({ fixedCount, metric }) => fixedCount + metric.openCount / employees.length,
  );
  const countPerMinute = teamCount / sumBy(loads, (load) => load.contractMinutes);
  const teamHistoryDayCount = sumBy(loads, (load) => load.historyDayCount);
  const historyRate = sumBy(loads, (load) => load.historyCount) / Math.max(1, teamHistoryDayCount);
  const maxCorrection = MAX_CORRECTION_PER_WEEK * weeks.length;
  const weight = OBJECTIVE_WEIGHTS.fairnessDeviation;

  return loads.map(({ metric, contractMinutes, fixedCount, historyCount, historyDayCount }) => {
    const historyExcess = historyCount - historyRate * historyDayCount;
    const correction = Math.max(-maxCorrection, Math.min(maxCorrection, historyExcess));
    const fairCount = countPerMinute * contractMinutes - fixedCount - correction;
    // Completing the square folds the linear `unitCost` into the quadratic target.
    return { ...metric.resource, target: { total: fairCount - metric.unitCost / (2 * weight), weight } };
  });
}

/** For each employee, resources whose targets distribute weekends and nights in proportion to the contracts. */
export function* createFairnessResources(input: FillInput): Steps<Resource[][]> {
  const weekendResources = yield* createMetricResources(createWeekendMetric, input);
  const nightResources = yield* createMetricResources(createNightMetric, input);
  return weekendResources.map((resource, index) => [resource, nightResources[index]!]);
}
