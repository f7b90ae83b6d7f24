import { SCALE, UNREACHABLE, type AssignmentCosts, type Distances, type Graph } from './graph';
import type { RelaxedResource } from './lagrangian';
import { getPrefixPenalty, type PrefixBounds } from './prefix-bounds';
import { getDeviationCost, isCounted, NO_SHIFT, type Schedule, type ShiftType } from './problem';
import type { SearchContext } from './search-context';

/** A path from the source to `node`. */
type Label = {
  parent: Label | undefined;
  shiftType: ShiftType;
  node: number;
  /** Indexed like the relaxed resources. */
  totals: number[];
  /** A hash of the binding totals. Of two labels with the same node and hash, the cheaper dominates. */
  hash: number;
  cost: number;
  /** `cost` plus the distance from `node` to the sink, plus the prefix penalty. */
  estimate: number;
};

const OPERATIONS_PER_LABEL = 30;
const OPERATIONS_PER_BOUND = 7;

function traceSchedule(last: Label): Schedule {
  const schedule: Schedule = [];
  for (let label = last; label.parent; label = label.parent) schedule.push(label.shiftType);
  return schedule.reverse();
}

/** Keeps `beam` sorted by estimate, free of dominated labels and at most `beamWidth` long. */
function insertLabel(beam: Label[], label: Label, beamWidth: number): void {
  const { node, hash, estimate } = label;
  let index = 0;
  while (index < beam.length && (beam[index]!.node !== node || beam[index]!.hash !== hash)) index++;
  if (index === beamWidth) index--;
  if (index < beam.length && beam[index]!.estimate <= estimate) return;
  for (; index > 0 && beam[index - 1]!.estimate > estimate; index--) beam[index] = beam[index - 1]!;
  beam[index] = label;
}

/** A heuristic for the shortest path that also satisfies the relaxed resources, guided by `distances`. */
export function runBeamSearch(
  graph: Graph,
  costs: AssignmentCosts,
  distances: Distances,
  relaxedResources: RelaxedResource[],
  prefixBounds: PrefixBounds[],
  beamWidth: number,
  context: SearchContext,
): Schedule | undefined {
  const resourcesByShiftType = costs.afterWork[0]!.map((_, shiftType) =>
    relaxedResources.filter(({ resource }) => resource.consumption[shiftType]),
  );
  const bounded = relaxedResources.filter(({ minRemaining }) => minRemaining);
  const targeted = relaxedResources.filter(({ resource }) => resource.target);
  const operationsPerLabel = OPERATIONS_PER_LABEL + OPERATIONS_PER_BOUND * bounded.length;
  const zeroTotals = relaxedResources.map(() => 0);
  let beam: Label[] = [
    { parent: undefined, shiftType: NO_SHIFT, node: 0, totals: zeroTotals, hash: 0, cost: 0, estimate: 0 },
  ];

  graph.forEach(({ edgeEnds, workedPreviousDay, shiftTypes, nextNodes, edgeCosts }, day) => {
    const nextDistances = distances[day + 1]!;
    const ending = targeted.filter(({ lastDay }) => lastDay === day);
    const nextBeam: Label[] = [];
    let cutoff = UNREACHABLE / 2;

    // Indexed loops, because iterators are slow without a JIT.
    for (let rank = 0; rank < beam.length; rank++) {
      const parent = beam[rank]!;
      const isAfterWork = workedPreviousDay[parent.node]!;
      const dayCosts = (isAfterWork ? costs.afterWork : costs.afterDayOff)[day]!;
      const firstEdge = parent.node === 0 ? 0 : edgeEnds[parent.node - 1]!;
      edges: for (let edge = firstEdge, end = edgeEnds[parent.node]!; edge < end; edge++) {
        const shiftType = shiftTypes[edge]!;
        const node = nextNodes[edge]!;
        let cost = parent.cost + dayCosts[shiftType]! + (edgeCosts ? edgeCosts[edge]! : 0);
        if (cost + nextDistances[node]! >= cutoff && ending.length === 0) continue;

        context.operationCount += operationsPerLabel;
        let { hash } = parent;
        const consumed = resourcesByShiftType[shiftType]!;
        const totals = consumed.length > 0 ? parent.totals.slice() : parent.totals;
        for (let position = 0; position < consumed.length; position++) {
          const { resource, index, hashFactor } = consumed[position]!;
          if (!isCounted(resource.countModes[day], isAfterWork)) continue;
          const amount = resource.consumption[shiftType]!;
          if ((totals[index]! += amount) > resource.max) continue edges;
          hash += hashFactor * amount;
        }
        for (let position = 0; position < bounded.length; position++) {
          const { resource, index, minRemaining, negatedMaxRemaining } = bounded[position]!;
          const total = totals[index]!;
          if (total + minRemaining![day + 1]![node]! > resource.max) continue edges;
          if (negatedMaxRemaining && total - negatedMaxRemaining[day + 1]![node]! < resource.min)
            continue edges;
        }
        // A completed total's exact deviation cost replaces its linear approximation.
        for (let position = 0; position < ending.length; position++) {
          const { resource, index, multiplier, hashFactor } = ending[position]!;
          cost += Math.round(
            getDeviationCost(resource, totals[index]!) * SCALE - multiplier * totals[index]!,
          );
          hash -= hashFactor * totals[index]!;
        }

        const estimate = cost + nextDistances[node]! + getPrefixPenalty(prefixBounds, totals, day);
        insertLabel(nextBeam, { parent, shiftType, node, totals, hash, cost, estimate }, beamWidth);
        if (nextBeam.length === beamWidth) cutoff = nextBeam[beamWidth - 1]!.estimate;
      }
    }
    beam = nextBeam;
  });
  return beam[0] && traceSchedule(beam[0]);
}
