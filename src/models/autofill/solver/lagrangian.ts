import { SCALE, type AssignmentCosts, type CostMatrix, type Distances, type Graph } from './graph';
import { isCounted, type Resource } from './problem';
import { computeRemainingConsumption, getLastCountedDay } from './resource-graph';

/** A resource that does not fit in the graph, and is moved into the objective with a Lagrange multiplier. */
export type RelaxedResource = {
  resource: Resource;
  index: number;
  lastDay: number;
  /** Bounds for pruning. Absent where `NO_SHIFT` or another shift type always avoids a violation. */
  minRemaining: Distances | undefined;
  negatedMaxRemaining: Distances | undefined;
  /** The cost per unit consumed. It is negative while the total is too low. */
  multiplier: number;
  lastStep: number;
  /** The multiplier at which the shift type with the highest consumption costs 1. */
  multiplierUnit: number;
  /** The resource's factor in a label's hash. It is 0 until the resource first binds. */
  hashFactor: number;
  /** How far above `resource.min` the beam search aims. */
  safetyMargin: number;
};

/** In multiples of `multiplierUnit`. */
const INITIAL_STEP = 3;
const MIN_STEP = 0.1;

/** The most that one multiplier adds to a path, which keeps distances well below `UNREACHABLE`. */
const MAX_PATH_COST = 60_000;

const STEP_GROWTH = 1.6;
const STEP_DECAY = 0.4;

/** Fractions of `resource.min`. */
const MARGIN_STEP = 0.02;
const MAX_MARGIN = 0.1;

const MARGIN_DECAY = 0.9;

export function relaxResource(graph: Graph, resource: Resource, index: number): RelaxedResource {
  const hasMin = resource.min > 0;
  const isConsumedByAll = resource.consumption.slice(1).every(Boolean);
  return {
    resource,
    index,
    lastDay: getLastCountedDay(resource),
    minRemaining: hasMin || isConsumedByAll ? computeRemainingConsumption(graph, resource, 1) : undefined,
    negatedMaxRemaining: hasMin ? computeRemainingConsumption(graph, resource, -1) : undefined,
    multiplier: 0,
    lastStep: 0,
    multiplierUnit: SCALE / Math.max(1, ...resource.consumption),
    hashFactor: 0,
    safetyMargin: 0,
  };
}

/** Complementary slackness: a shortest path with this total is also optimal for the unrelaxed problem. */
export function isComplementary({ resource, multiplier }: RelaxedResource, total: number): boolean {
  const { min, max, target } = resource;
  if (target) return false;
  return multiplier === 0 ? total >= min && total <= max : total === (multiplier > 0 ? max : min);
}

/** The total at which the current multiplier would be optimal. */
function getStationaryTotal({ resource, multiplier }: RelaxedResource, total: number): number {
  const { min, max, target } = resource;
  if (!target && multiplier !== 0) return multiplier > 0 ? max : min;
  const unbounded = target ? target.total + multiplier / SCALE / (2 * target.weight) : total;
  return Math.min(max, Math.max(min, unbounded));
}

/** A subgradient step, whose size grows while its sign repeats and shrinks when the sign changes. */
export function updateMultiplier(relaxed: RelaxedResource, total: number): void {
  const { resource, multiplier, lastStep, multiplierUnit } = relaxed;
  const direction = Math.sign(total - getStationaryTotal(relaxed, total));
  if (direction === 0) return;
  const factor = direction * lastStep > 0 ? STEP_GROWTH : STEP_DECAY;
  const stepSize = lastStep === 0 ? INITIAL_STEP : Math.max(MIN_STEP, Math.abs(lastStep) * factor);
  const maxDayCost = MAX_PATH_COST / resource.countModes.length;
  relaxed.lastStep = direction * Math.min(maxDayCost, stepSize);
  const next = multiplier + relaxed.lastStep * multiplierUnit;
  const limit = maxDayCost * multiplierUnit;
  relaxed.multiplier =
    !resource.target && multiplier * next < 0 ? 0 : Math.min(limit, Math.max(-limit, next));
  relaxed.hashFactor = 1 + ((relaxed.index * 7919) % 4093);
}

/** A beam search usually fails by ending below a minimum, so a failure raises the margin and a success lowers it. */
export function updateSafetyMargin(relaxed: RelaxedResource, hasFailed: boolean): void {
  const { resource, safetyMargin } = relaxed;
  const nextMargin = hasFailed ? safetyMargin + MARGIN_STEP * resource.min : safetyMargin * MARGIN_DECAY;
  relaxed.safetyMargin = Math.round(Math.min(nextMargin, MAX_MARGIN * resource.min));
}

export function addMultiplierCosts(
  baseCosts: CostMatrix,
  relaxedResources: RelaxedResource[],
): AssignmentCosts {
  const active = relaxedResources.filter(({ multiplier }) => multiplier !== 0);
  if (active.length === 0) return { afterDayOff: baseCosts, afterWork: baseCosts };

  function getCosts(workedPreviousDay: boolean): CostMatrix {
    const costs = baseCosts.map((dayCosts) => dayCosts.slice());
    for (const { resource, multiplier } of active) {
      const rows = costs.filter((_, day) => isCounted(resource.countModes[day], workedPreviousDay));
      resource.consumption.forEach((amount, shiftType) => {
        const cost = (multiplier * amount) | 0;
        if (cost !== 0) for (let row = 0; row < rows.length; row++) rows[row]![shiftType]! += cost;
      });
    }
    return costs;
  }

  const afterWork = getCosts(true);
  const dependsOnPreviousDay = active.some(({ resource }) => resource.countModes.includes('afterDayOff'));
  return { afterDayOff: dependsOnPreviousDay ? getCosts(false) : afterWork, afterWork };
}
