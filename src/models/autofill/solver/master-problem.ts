import { SCALE, type CostMatrix } from './graph';
import { NO_SHIFT, type Demand, type Schedule, type ShiftType } from './problem';

/** The cover constraints, as an augmented Lagrangian. Each matrix is indexed by day and shift type. */
export type MasterProblem = {
  demands: Demand[][];
  /** The assigned count minus the required count, times `SCALE`. */
  residuals: number[][];
  multipliers: CostMatrix;
  /** `multiplier + penalty × residual`, clamped to the demand's costs. Negative where cover is short. */
  dualPrices: CostMatrix;
  penalty: number;
};

export function addAssignment(
  master: MasterProblem,
  day: number,
  shiftType: ShiftType,
  weight: number,
): void {
  const { underCost, underCostIncrement, overCost } = master.demands[day]![shiftType]!;
  const residual = (master.residuals[day]![shiftType]! += weight);
  const price = master.multipliers[day]![shiftType]! + master.penalty * residual;
  const lowest = 0 - underCost * SCALE - (residual < -SCALE ? underCostIncrement * (-SCALE - residual) : 0);
  const highest = overCost * SCALE;
  master.dualPrices[day]![shiftType] = price < lowest ? lowest : price > highest ? highest : price;
}

/** A `weight` of `SCALE` adds one whole employee, and a negative one removes the schedule. */
export function addSchedule(master: MasterProblem, schedule: Schedule, weight: number): void {
  for (let day = 0; day < schedule.length; day++)
    if (schedule[day] !== NO_SHIFT) addAssignment(master, day, schedule[day]!, weight);
}

const createMatrix = (demands: Demand[][], value: number): number[][] =>
  demands.map((dayDemands) => Array<number>(dayDemands.length).fill(value));

export function createMasterProblem(
  demands: Demand[][],
  penalty: number,
  initialMultipliers?: CostMatrix,
): MasterProblem {
  const master = {
    demands,
    penalty,
    residuals: createMatrix(demands, 0),
    dualPrices: createMatrix(demands, 0),
    multipliers: initialMultipliers?.map((row) => row.slice()) ?? createMatrix(demands, 0),
  };
  demands.forEach((dayDemands, day) =>
    dayDemands.forEach(({ requiredCount }, shiftType) =>
      addAssignment(master, day, shiftType, 0 - requiredCount * SCALE),
    ),
  );
  return master;
}

const MAX_COVER_COST = 1000;

/** For integer rosters. The penalty is so high that each price clamps to the marginal cost of one more employee. */
export const createMarginalCostMaster = (demands: Demand[][]): MasterProblem =>
  createMasterProblem(demands, 2 * MAX_COVER_COST, createMatrix(demands, MAX_COVER_COST * SCALE));

/** A damped step of the method of multipliers: each multiplier moves halfway to its dual price. */
export function updateCoverMultipliers(master: MasterProblem): void {
  master.multipliers.forEach((multipliers, day) => {
    const dualPrices = master.dualPrices[day]!;
    for (let shiftType = 1; shiftType < multipliers.length; shiftType++) {
      const step = (dualPrices[shiftType]! - multipliers[shiftType]!) >> 1;
      if (step === 0) continue;
      multipliers[shiftType]! += step;
      addAssignment(master, day, shiftType, 0);
    }
  });
}
