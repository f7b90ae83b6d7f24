import { generateColumn, getMaxWeightColumn, optimiseWeights, type ColumnPool } from './column-pool';
import { SCALE, type CostMatrix } from './graph';
import {
  addSchedule,
  createMasterProblem,
  updateCoverMultipliers,
  type MasterProblem,
} from './master-problem';
import type { Problem } from './problem';
import type { SearchContext, Steps } from './search-context';

const COVER_PENALTY = 8;
const SWEEPS_PER_ITERATION = 4;
const MAX_RELAXATION_ITERATIONS = 30;

/** Fractions of the budget that remains when the phase starts. */
const RELAXATION_BUDGET = 0.15;
const ROUNDING_BUDGET = 0.55;
const MAX_ROUNDING_BUDGET = 0.8;

/** Most pools are integral by `typical`, so the penalty grows quickly beyond it. */
const INTEGRALITY_PENALTY = { initial: 0.05, typical: 2, max: 100, minGrowth: 1.08, finalGrowth: 1.4 };
const INTEGRAL_WEIGHT = 0.95 * SCALE;

const getRemainingOperations = (context: SearchContext, phaseStart: number, budgetFraction: number): number =>
  phaseStart + budgetFraction * (context.operationBudget - phaseStart) - context.operationCount;

export function createRestrictedMaster(
  { demands }: Problem,
  pools: ColumnPool[],
  initialMultipliers?: CostMatrix,
): MasterProblem {
  const master = createMasterProblem(demands, COVER_PENALTY, initialMultipliers);
  for (const { columns } of pools)
    for (const { schedule, weight } of columns) addSchedule(master, schedule, weight);
  return master;
}

function* runIteration(
  pools: ColumnPool[],
  master: MasterProblem,
  integralityPenalty: number,
  context: SearchContext,
): Steps {
  for (const pool of pools) {
    generateColumn(pool, master, integralityPenalty, context);
    optimiseWeights(pool, master, context);
    yield;
  }
  for (let sweep = 0; sweep < SWEEPS_PER_ITERATION; sweep++) {
    updateCoverMultipliers(master);
    context.operationCount += 3 * master.demands.length * master.demands[0]!.length;
    for (const pool of pools) optimiseWeights(pool, master, context);
    yield;
  }
}

/** Approximates the linear relaxation, in which an employee works a convex combination of schedules. */
export function* solveRelaxation(pools: ColumnPool[], master: MasterProblem, context: SearchContext): Steps {
  const phaseStart = context.operationCount;
  for (let iteration = 0; iteration < MAX_RELAXATION_ITERATIONS; iteration++) {
    if (getRemainingOperations(context, phaseStart, RELAXATION_BUDGET) <= 0) return;
    yield* runIteration(pools, master, 0, context);
  }
}

/** Raises the integrality penalty, as slowly as the budget allows, until one column dominates each pool. */
export function* roundRelaxation(pools: ColumnPool[], master: MasterProblem, context: SearchContext): Steps {
  const { initial, typical, max, minGrowth, finalGrowth } = INTEGRALITY_PENALTY;
  const phaseStart = context.operationCount;
  let penalty = initial;
  while (penalty < max) {
    const iterationStart = context.operationCount;
    yield* runIteration(pools, master, penalty, context);
    if (pools.every((pool) => getMaxWeightColumn(pool).weight >= INTEGRAL_WEIGHT)) return;
    const iterationOperations = context.operationCount - iterationStart;
    if (getRemainingOperations(context, phaseStart, MAX_ROUNDING_BUDGET) < iterationOperations) return;
    const remainingIterations =
      getRemainingOperations(context, phaseStart, ROUNDING_BUDGET) / iterationOperations;
    const requiredGrowth = (typical / penalty) ** (1 / Math.max(1, remainingIterations));
    penalty *= penalty < typical ? Math.max(minGrowth, requiredGrowth) : finalGrowth;
  }
}
