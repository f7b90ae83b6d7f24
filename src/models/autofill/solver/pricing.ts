import { runBeamSearch } from './beam-search';
import {
  computeDistances,
  countEdges,
  isReachable,
  SCALE,
  traceShortestPath,
  type CostMatrix,
  type Distances,
  type Graph,
} from './graph';
import {
  addMultiplierCosts,
  isComplementary,
  relaxResource,
  updateMultiplier,
  updateSafetyMargin,
  type RelaxedResource,
} from './lagrangian';
import { computePrefixBounds } from './prefix-bounds';
import {
  getResourceTotal,
  NO_SHIFT,
  type EmployeeModel,
  type Problem,
  type Schedule,
  type ShiftType,
} from './problem';
import { expandGraph } from './resource-graph';
import type { SearchContext, Steps } from './search-context';
import { buildSequenceGraph } from './sequence-graph';
import { restrictResources, selectShiftTypes } from './shift-type-subset';

/** Solves one employee's pricing problem, a resource-constrained shortest path. */
export type Pricer = {
  employee: EmployeeModel;
  /**
   * Minimises the schedule's cost plus `dualPrices` minus `discounts`. It is exact when the graph holds every
   * shift type and resource. Otherwise it is a heuristic, and may return `undefined` for a feasible employee.
   */
  findSchedule: (dualPrices: CostMatrix, discounts?: CostMatrix) => Schedule | undefined;
};

export type PricerLimits = { maxEdgesPerDay: number; maxShiftTypes: number; beamWidth: number };

const OPERATIONS_PER_NEW_EDGE = 14;
const OPERATIONS_PER_SHIFT_TYPE = 10_000;

/** Expands the graph by each resource while it fits in `maxEdgesPerDay`, and relaxes the remaining resources. */
function* buildPricingGraph(
  problem: Problem,
  employee: EmployeeModel,
  shiftTypes: ShiftType[],
  maxEdgesPerDay: number,
  context: SearchContext,
): Steps<{ graph: Graph; relaxedResources: RelaxedResource[] }> {
  let graph = yield* buildSequenceGraph(problem, employee, shiftTypes);
  context.operationCount += OPERATIONS_PER_SHIFT_TYPE * (shiftTypes.length + 1);
  const relaxedResources: RelaxedResource[] = [];
  for (const resource of restrictResources(employee.resources, shiftTypes)) {
    yield;
    const mayFit = relaxedResources.length === 0 && countEdges(graph) * 2 < maxEdgesPerDay * graph.length;
    const expanded = mayFit ? yield* expandGraph(graph, resource, maxEdgesPerDay) : undefined;
    context.operationCount +=
      countEdges(expanded ?? graph) * (mayFit && expanded !== graph ? OPERATIONS_PER_NEW_EDGE : 1);
    if (expanded) graph = expanded;
    else relaxedResources.push(relaxResource(graph, resource, relaxedResources.length));
  }
  return { graph, relaxedResources };
}

export function* createPricer(
  problem: Problem,
  employee: EmployeeModel,
  { maxEdgesPerDay, maxShiftTypes, beamWidth }: PricerLimits,
  context: SearchContext,
): Steps<Pricer> {
  const shiftTypes = selectShiftTypes(employee, maxShiftTypes, context.random);
  const { graph, relaxedResources } = yield* buildPricingGraph(
    problem,
    employee,
    shiftTypes,
    maxEdgesPerDay,
    context,
  );
  const candidates = [NO_SHIFT, ...shiftTypes];
  const operationsPerCall =
    countEdges(graph) + graph.length * (10 + candidates.length + 6 * relaxedResources.length);
  const distances: Distances = [];
  const reducedCosts: CostMatrix = graph.map(() => Array<number>(problem.successionGaps.length).fill(0));

  const findSchedule: Pricer['findSchedule'] = (dualPrices, discounts) => {
    context.operationCount += operationsPerCall;
    employee.assignmentCosts.forEach((dayCosts, day) => {
      for (let index = 0; index < candidates.length; index++) {
        const shiftType = candidates[index]!;
        const scaledCost = ((dayCosts[shiftType] ?? 0) * SCALE) | 0;
        reducedCosts[day]![shiftType] =
          scaledCost + dualPrices[day]![shiftType]! - (discounts?.[day]![shiftType] ?? 0);
      }
    });
    const costs = addMultiplierCosts(reducedCosts, relaxedResources);
    computeDistances(graph, costs, distances);
    if (!isReachable(distances[0]![0]!)) return undefined;

    const path = traceShortestPath(graph, costs, distances);
    const totals = relaxedResources.map(({ resource }) => getResourceTotal(resource, employee, path));
    if (relaxedResources.every((relaxed) => isComplementary(relaxed, totals[relaxed.index]!))) return path;
    const prefixBounds = relaxedResources
      .filter(({ resource, index }) => resource.min > 0 || totals[index]! > resource.max)
      .map((relaxed) => computePrefixBounds(relaxed, path));
    const schedule = runBeamSearch(
      graph,
      costs,
      distances,
      relaxedResources,
      prefixBounds,
      beamWidth,
      context,
    );
    for (const relaxed of relaxedResources) {
      updateMultiplier(relaxed, totals[relaxed.index]!);
      updateSafetyMargin(relaxed, schedule === undefined);
    }
    return schedule;
  };
  return { employee, findSchedule };
}
