import { SCALE, type CostMatrix } from './graph';
import { addSchedule, createMarginalCostMaster } from './master-problem';
import { createPricer, type Pricer, type PricerLimits } from './pricing';
import { NO_SHIFT, type Problem, type Roster, type Schedule } from './problem';
import type { SearchContext, Steps } from './search-context';

/** Tried in order when the pricing heuristic finds no feasible schedule. */
const RETRY_LIMITS: PricerLimits[] = [
  { maxShiftTypes: 1, maxEdgesPerDay: 600, beamWidth: 2 },
  { maxShiftTypes: 3, maxEdgesPerDay: 2000, beamWidth: 8 },
  { maxShiftTypes: 6, maxEdgesPerDay: 5000, beamWidth: 32 },
  { maxShiftTypes: Infinity, maxEdgesPerDay: 20_000, beamWidth: 128 },
];
const ATTEMPTS_PER_PRICER = 4;

const PRICING_CALLS_PER_EMPLOYEE = 200;

/** The largest pricer that the budget can run `PRICING_CALLS_PER_EMPLOYEE` times. */
function getPricerLimits({ employees, demands }: Problem, { operationBudget }: SearchContext): PricerLimits {
  const maxEdgesPerDay = Math.min(
    1500,
    operationBudget / employees.length / demands.length / PRICING_CALLS_PER_EMPLOYEE,
  );
  return {
    maxEdgesPerDay,
    maxShiftTypes: Math.max(3, Math.round(Math.sqrt(maxEdgesPerDay / 2))),
    beamWidth: Math.max(2, Math.min(8, Math.round(maxEdgesPerDay / 25))),
  };
}

/** Each failed call adjusts the pricer's multipliers and margins, so the next one may succeed. */
function* retryPricing(pricer: Pricer, dualPrices: CostMatrix): Steps<Schedule | undefined> {
  for (let attempt = 0; attempt < ATTEMPTS_PER_PRICER; attempt++) {
    const schedule = pricer.findSchedule(dualPrices);
    if (schedule) return schedule;
    yield;
  }
  return undefined;
}

function* findFeasibleSchedule(
  problem: Problem,
  pricer: Pricer,
  dualPrices: CostMatrix,
  context: SearchContext,
): Steps<Schedule | undefined> {
  const schedule = yield* retryPricing(pricer, dualPrices);
  if (schedule) return schedule;
  if (pricer.employee.resources.every(({ min }) => min <= 0)) return dualPrices.map(() => NO_SHIFT);
  for (const limits of RETRY_LIMITS) {
    const retryPricer = yield* createPricer(problem, pricer.employee, limits, context);
    const retried = yield* retryPricing(retryPricer, dualPrices);
    if (retried) return retried;
  }
  return undefined;
}

/** Greedy construction, one employee at a time. Returns `undefined` if it finds no feasible schedule for one. */
export function* constructRoster(
  problem: Problem,
  context: SearchContext,
): Steps<{ pricers: Pricer[]; roster: Roster } | undefined> {
  const limits = getPricerLimits(problem, context);
  const master = createMarginalCostMaster(problem.demands);
  const pricers: Pricer[] = [];
  const roster: Roster = [];
  for (const employee of problem.employees) {
    const pricer = yield* createPricer(problem, employee, limits, context);
    const schedule = yield* findFeasibleSchedule(problem, pricer, master.dualPrices, context);
    if (!schedule) return undefined;
    addSchedule(master, schedule, SCALE);
    pricers.push(pricer);
    roster.push(schedule);
    yield;
  }
  return { pricers, roster };
}
