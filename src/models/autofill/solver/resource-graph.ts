import {
  computeDistances,
  createLayer,
  isReachable,
  SCALE,
  type CostMatrix,
  type Distances,
  type Graph,
} from './graph';
import { getDeviationCost, isCounted, type Resource } from './problem';
import type { Steps } from './search-context';

/** Replaces every total from which all remaining paths stay within the resource's bounds. */
const UNCONSTRAINED = -1;

/** The minimum remaining consumption from each node or, with a `sign` of −1, the negated maximum. */
export function computeRemainingConsumption(graph: Graph, resource: Resource, sign: 1 | -1): Distances {
  // `0 - amount` avoids −0, which is a floating-point value.
  const counted = resource.consumption.map((amount) => (sign > 0 ? amount : 0 - amount));
  const uncounted = counted.map(() => 0);
  const getCosts = (workedPreviousDay: boolean): CostMatrix =>
    resource.countModes.map((mode) => (isCounted(mode, workedPreviousDay) ? counted : uncounted));
  const unweighted = graph.map((layer) => (layer.edgeCosts ? { ...layer, edgeCosts: undefined } : layer));
  return computeDistances(unweighted, { afterDayOff: getCosts(false), afterWork: getCosts(true) });
}

export const getLastCountedDay = ({ countModes }: Resource): number =>
  Math.max(0, countModes.lastIndexOf('always'), countModes.lastIndexOf('afterDayOff'));

/**
 * State expansion: splits each node by the resource's running total, so that every path satisfies its bounds
 * and includes its deviation cost. Returns `undefined` if a layer would exceed `maxEdgesPerDay`.
 */
export function* expandGraph(
  graph: Graph,
  resource: Resource,
  maxEdgesPerDay: number,
): Steps<Graph | undefined> {
  const { countModes, consumption, min, max, target } = resource;
  const minRemaining = computeRemainingConsumption(graph, resource, 1);
  const negatedMaxRemaining = computeRemainingConsumption(graph, resource, -1);
  if (!target && minRemaining[0]![0]! >= min && -negatedMaxRemaining[0]![0]! <= max) return graph;

  const firstDay = Math.max(
    0,
    countModes.findIndex((mode) => mode !== 'never'),
  );
  const lastDay = getLastCountedDay(resource);
  const expanded = [...graph];
  let nodes = [...graph[firstDay]!.edgeEnds.keys()];
  let totals = nodes.map(() => 0);

  for (let day = firstDay; day <= lastDay; day++) {
    yield;
    const { edgeEnds, workedPreviousDay, shiftTypes, nextNodes, edgeCosts } = graph[day]!;
    const nextMin = minRemaining[day + 1]!;
    const nextNegatedMax = negatedMaxRemaining[day + 1]!;
    const isLastDay = day === lastDay;
    const layer = createLayer(edgeCosts !== undefined || (isLastDay && target !== undefined));
    const indexesByKey = new Map<number, number>();
    const reachedNodes: number[] = [];
    const reachedTotals: number[] = [];

    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const isDayCounted = isCounted(countModes[day], workedPreviousDay[node]!);
      for (let edge = node === 0 ? 0 : edgeEnds[node - 1]!, end = edgeEnds[node]!; edge < end; edge++) {
        const nextNode = nextNodes[edge]!;
        let total = totals[index]!;
        if (!isReachable(nextMin[nextNode]!)) continue;
        if (total !== UNCONSTRAINED) {
          if (isDayCounted) total += consumption[shiftTypes[edge]!]!;
          const lowest = total + nextMin[nextNode]!;
          const highest = total - nextNegatedMax[nextNode]!;
          if (lowest > max || highest < min) continue;
          if (!target && lowest >= min && highest <= max) total = UNCONSTRAINED;
        }
        const key = total * nextMin.length + nextNode;
        let expandedNode = isLastDay ? nextNode : indexesByKey.get(key);
        if (expandedNode === undefined) {
          expandedNode = reachedNodes.length;
          indexesByKey.set(key, expandedNode);
          reachedNodes.push(nextNode);
          reachedTotals.push(total);
        }
        layer.shiftTypes.push(shiftTypes[edge]!);
        layer.nextNodes.push(expandedNode);
        layer.edgeCosts?.push(
          (edgeCosts?.[edge] ?? 0) + (isLastDay ? Math.round(getDeviationCost(resource, total) * SCALE) : 0),
        );
      }
      if (layer.nextNodes.length > maxEdgesPerDay) return undefined;
      layer.edgeEnds.push(layer.nextNodes.length);
      layer.workedPreviousDay.push(workedPreviousDay[node]!);
    }
    expanded[day] = layer;
    nodes = reachedNodes;
    totals = reachedTotals;
  }
  return expanded;
}
