import type { NewId } from '../changes/change-set';
import type { DateRange } from '../dates/date-range';
import type { PlannerData } from '../planner-data';
import { seededRandom } from '../seeded-random';
import { buildProblem } from './build-problem';
import { collectFillInput, type FillInput } from './fill-input';
import { buildProposal, type Proposal } from './proposal';
import type { SearchContext, Steps } from './solver/search-context';
import { solveProblem } from './solver/solve-problem';

export type FillRequest = {
  range: DateRange;
  seed: number;
  /** Defaults to a budget that grows with the problem's size. */
  operationBudget?: number;
};

export type RosterSearch = {
  steps: Steps<Proposal>;
  /** From 0 to 1. */
  getProgress: () => number;
  /** Makes the search finish soon, with the best roster so far. */
  stopEarly: () => void;
};

const OPERATIONS_PER_EMPLOYEE_WEEK = 500_000;
const MAX_OPERATION_BUDGET = 150_000_000;

/** Superlinear in the horizon, because a longer one needs both larger graphs and more iterations. */
function getDefaultBudget({ shortfalls, employees }: FillInput): number {
  const openDayCount = new Set(shortfalls.map(({ date }) => date)).size;
  return OPERATIONS_PER_EMPLOYEE_WEEK * employees.length * Math.max(1, openDayCount / 7) ** 1.5;
}

/** A lazy search that fills the open shifts in `range`. It is deterministic for the same data and request. */
export function createRosterSearch(
  data: PlannerData,
  { range, seed, operationBudget }: FillRequest,
  newId: NewId,
): RosterSearch {
  const context: SearchContext = {
    operationCount: 0,
    operationBudget: MAX_OPERATION_BUDGET,
    random: seededRandom(seed),
  };

  function* runSearch(): Steps<Proposal> {
    const input = yield* collectFillInput(data, range);
    if (input.shortfalls.length === 0) return yield* buildProposal(input, undefined, newId);
    context.operationBudget = operationBudget ?? Math.min(MAX_OPERATION_BUDGET, getDefaultBudget(input));
    const problem = yield* buildProblem(input, data.settings.workLimits);
    return yield* buildProposal(input, yield* solveProblem(problem, context), newId);
  }

  return {
    steps: runSearch(),
    getProgress: () =>
      context.operationCount < context.operationBudget ? context.operationCount / context.operationBudget : 1,
    stopEarly() {
      context.isStopRequested = true;
    },
  };
}
