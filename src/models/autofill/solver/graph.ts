import type { Schedule, ShiftType } from './problem';

/** The fixed-point scale of costs, prices and weights. Floating-point arithmetic is slow without a JIT. */
export const SCALE = 1024;

/** Exceeds every path cost, and the sum of two is still a small integer. */
export const UNREACHABLE = 2 ** 29;

export const isReachable = (distance: number): boolean => distance < UNREACHABLE / 2;

/** One day of a graph, in compressed sparse row form. A node is a constraint state and an edge an assignment. */
export type Layer = {
  /** Indexed by node. A node's edges start at the end index of the previous node. */
  edgeEnds: number[];
  workedPreviousDay: boolean[];
  /** Indexed by edge. */
  shiftTypes: ShiftType[];
  nextNodes: number[];
  edgeCosts: number[] | undefined;
};

/** A layered acyclic graph with one source and one sink. Its paths are one employee's schedules. */
export type Graph = Layer[];

/** Indexed by day and shift type. */
export type CostMatrix = number[][];

export type AssignmentCosts = { afterDayOff: CostMatrix; afterWork: CostMatrix };

/** Indexed by day and node: the cost of the shortest path to the sink. */
export type Distances = number[][];

export const createLayer = (hasEdgeCosts: boolean): Layer => ({
  edgeEnds: [],
  workedPreviousDay: [],
  shiftTypes: [],
  nextNodes: [],
  edgeCosts: hasEdgeCosts ? [] : undefined,
});

export const countEdges = (graph: Graph): number =>
  graph.reduce((sum, layer) => sum + layer.nextNodes.length, 0);

export function sumOverSchedule(matrix: CostMatrix, schedule: Schedule): number {
  let sum = 0;
  for (let day = 0, dayCount = schedule.length; day < dayCount; day++) sum += matrix[day]![schedule[day]!]!;
  return sum;
}

/** Backward dynamic programming, and the solver's hot loop. Overwrites and returns `distances`. */
export function computeDistances(graph: Graph, costs: AssignmentCosts, distances: Distances = []): Distances {
  while (distances.length <= graph.length) distances.push([0]);
  for (let day = graph.length - 1; day >= 0; day--) {
    const { edgeEnds, workedPreviousDay, shiftTypes, nextNodes, edgeCosts } = graph[day]!;
    const dayDistances = distances[day]!;
    const nextDistances = distances[day + 1]!;
    const afterDayOff = costs.afterDayOff[day]!;
    const afterWork = costs.afterWork[day]!;
    for (let node = 0, edge = 0, nodeCount = edgeEnds.length; node < nodeCount; node++) {
      const dayCosts = afterDayOff === afterWork || workedPreviousDay[node] ? afterWork : afterDayOff;
      let shortest = UNREACHABLE;
      for (const end = edgeEnds[node]!; edge < end; edge++) {
        let distance = dayCosts[shiftTypes[edge]!]! + nextDistances[nextNodes[edge]!]!;
        if (edgeCosts !== undefined) distance += edgeCosts[edge]!;
        if (distance < shortest) shortest = distance;
      }
      dayDistances[node] = shortest;
    }
  }
  return distances;
}

/** Requires `distances` for the same `costs`, in which the source reaches the sink. */
export function traceShortestPath(graph: Graph, costs: AssignmentCosts, distances: Distances): Schedule {
  let node = 0;
  return graph.map(({ edgeEnds, workedPreviousDay, shiftTypes, nextNodes, edgeCosts }, day) => {
    const dayCosts = (workedPreviousDay[node] ? costs.afterWork : costs.afterDayOff)[day]!;
    const shortest = distances[day]![node]!;
    const nextDistances = distances[day + 1]!;
    let edge = edgeEnds[node]! - 1;
    while (
      dayCosts[shiftTypes[edge]!]! + nextDistances[nextNodes[edge]!]! + (edgeCosts?.[edge] ?? 0) >
      shortest
    )
      edge--;
    node = nextNodes[edge]!;
    return shiftTypes[edge]!;
  });
}
