import { createRestrictedMaster, roundRelaxation, solveRelaxation } from './column-generation';
import { cloneColumnPool, createColumnPool, getMaxWeightColumn, type ColumnPool } from './column-pool';
import { constructRoster } from './construction';
import { SCALE, type CostMatrix } from './graph';
import { runLocalSearch } from './local-search';
import type { Pricer } from './pricing';
import { getRosterCost, type Problem, type Roster, type Schedule } from './problem';
import { shuffleItems, type SearchContext, type Steps } from './search-context';

/** If construction takes more of the budget than this, column generation would get too few iterations. */
const LOCAL_SEARCH_THRESHOLD = 0.2;

/** After a stop request, this many operations round the current fractional solution. */
const FINISHING_OPERATIONS = 8_000_000;

const MIN_NEIGHBOURHOOD_SIZE = 4;
const MAX_NOISE = 200;
const OVERHEAD_OPERATIONS_PER_ASSIGNMENT = 30;

/** `candidate` is the roster under local search, which may already be the better one when the budget ends. */
type Incumbent = { roster: Roster; candidate?: Roster };

const createPools = (pricers: Pricer[], roster: Roster): ColumnPool[] =>
  roster.map((schedule, index) => createColumnPool(pricers[index]!, schedule));

/** Prices the employee at randomly perturbed dual prices. The amplitude is log-uniform up to `MAX_NOISE`. */
function findPerturbedSchedule(
  pricer: Pricer,
  dualPrices: CostMatrix,
  random: () => number,
): Schedule | undefined {
  const amplitude = MAX_NOISE ** random() * SCALE;
  return pricer.findSchedule(
    dualPrices,
    dualPrices.map((row) => row.map(() => (amplitude * random()) | 0)),
  );
}

/**
 * Large neighbourhood search, which never returns. Each iteration resets a random subset of the employees to
 * their columns in the root relaxation, rounds them again and applies local search.
 */
function* improveIncumbent(
  problem: Problem,
  pricers: Pricer[],
  incumbent: Incumbent,
  context: SearchContext,
): Steps {
  if (context.operationCount > context.operationBudget * LOCAL_SEARCH_THRESHOLD)
    yield* runLocalSearch(problem, pricers, incumbent.roster);
  const rootPools = createPools(pricers, incumbent.roster);
  const rootMaster = createRestrictedMaster(problem, rootPools);
  yield* solveRelaxation(rootPools, rootMaster, context);

  let neighbourhoodSize = pricers.length;
  let isStagnant = false;
  for (;;) {
    const pools = createPools(pricers, incumbent.roster);
    const freeIndexes = shuffleItems([...pools.keys()], context.random).slice(0, neighbourhoodSize);
    if (isStagnant) {
      // Rounding is almost deterministic, so one employee is fixed to a random schedule to diversify the search.
      const index = freeIndexes.pop()!;
      const schedule = findPerturbedSchedule(pricers[index]!, rootMaster.dualPrices, context.random);
      if (schedule) pools[index] = createColumnPool(pricers[index]!, schedule);
    }
    for (const index of freeIndexes) pools[index] = cloneColumnPool(rootPools[index]!);
    const freePools = freeIndexes.map((index) => pools[index]!);
    yield* roundRelaxation(
      freePools,
      createRestrictedMaster(problem, pools, rootMaster.multipliers),
      context,
    );

    const roster = pools.map((pool) => getMaxWeightColumn(pool).schedule);
    incumbent.candidate = roster;
    yield* runLocalSearch(problem, pricers, roster);
    const improvement = getRosterCost(problem, incumbent.roster) - getRosterCost(problem, roster);
    if (improvement >= 0) incumbent.roster = roster;
    isStagnant = Math.abs(improvement) < 1 / SCALE;

    context.operationCount += OVERHEAD_OPERATIONS_PER_ASSIGNMENT * pricers.length * problem.demands.length;
    neighbourhoodSize = MIN_NEIGHBOURHOOD_SIZE + Math.floor(context.random() ** 2 * pricers.length);
  }
}

/**
 * Constructs a feasible roster, whatever the budget, and improves it until `context.operationBudget` is used.
 * Returns `undefined` if it finds no feasible roster.
 */
export function* solveProblem(problem: Problem, context: SearchContext): Steps<Roster | undefined> {
  if (problem.employees.length === 0) return [];
  const initial = yield* constructRoster(problem, context);
  if (!initial) return undefined;
  const incumbent: Incumbent = { roster: initial.roster };
  const improvement = improveIncumbent(problem, initial.pricers, incumbent, context);
  while (context.operationCount < context.operationBudget) {
    if (context.isStopRequested)
      context.operationBudget = Math.min(
        context.operationBudget,
        context.operationCount + FINISHING_OPERATIONS,
      );
    improvement.next();
    yield;
  }
  const { roster, candidate = roster } = incumbent;
  return getRosterCost(problem, candidate) < getRosterCost(problem, roster) ? candidate : roster;
}
