import { SCALE, sumOverSchedule, type CostMatrix } from './graph';
import { addAssignment, type MasterProblem } from './master-problem';
import type { Pricer } from './pricing';
import { getScheduleCost, NO_SHIFT, type Schedule } from './problem';
import type { SearchContext } from './search-context';

/** A variable of the master problem: a schedule and its weight in the fractional solution. */
type Column = {
  schedule: Schedule;
  weight: number;
  cost: number;
  discount: number;
  unusedIterations: number;
};

/** One employee's columns. Their weights sum to `SCALE`. */
export type ColumnPool = { pricer: Pricer; columns: Column[] };

const MAX_UNUSED_ITERATIONS = 2;
const OVER_RELAXATION = 1.3;

const createColumn = ({ employee }: Pricer, schedule: Schedule, weight: number): Column => ({
  schedule,
  weight,
  cost: Math.round(getScheduleCost(employee, schedule) * SCALE),
  discount: 0,
  unusedIterations: 0,
});

export const createColumnPool = (pricer: Pricer, schedule: Schedule): ColumnPool => ({
  pricer,
  columns: [createColumn(pricer, schedule, SCALE)],
});

export const cloneColumnPool = ({ pricer, columns }: ColumnPool): ColumnPool => ({
  pricer,
  columns: columns.map((column) => ({ ...column })),
});

export const getMaxWeightColumn = ({ columns }: ColumnPool): Column =>
  columns.reduce((best, column) => (column.weight > best.weight ? column : best));

/** The linearised concave integrality penalty: an assignment is discounted in proportion to its weight. */
function computeDiscounts(
  { columns }: ColumnPool,
  master: MasterProblem,
  integralityPenalty: number,
): CostMatrix {
  const discounts = master.dualPrices.map((row) => row.slice().fill(0));
  for (const { schedule, weight } of columns) {
    const discount = (weight * integralityPenalty) | 0;
    if (discount > 0)
      for (let day = 0; day < schedule.length; day++) discounts[day]![schedule[day]!]! += discount;
  }
  return discounts;
}

/** Adds the column with the lowest reduced cost, and removes the columns that have stayed unused. */
export function generateColumn(
  pool: ColumnPool,
  master: MasterProblem,
  integralityPenalty: number,
  context: SearchContext,
): void {
  for (const column of pool.columns)
    column.unusedIterations = column.weight > 0 ? 0 : column.unusedIterations + 1;
  pool.columns = pool.columns.filter(({ unusedIterations }) => unusedIterations <= MAX_UNUSED_ITERATIONS);
  const discounts = computeDiscounts(pool, master, integralityPenalty);
  const schedule = pool.pricer.findSchedule(master.dualPrices, discounts);
  const isNew =
    schedule &&
    !pool.columns.some((column) => column.schedule.every((shiftType, day) => shiftType === schedule[day]));
  if (isNew) pool.columns.push(createColumn(pool.pricer, schedule, 0));
  for (const column of pool.columns) column.discount = sumOverSchedule(discounts, column.schedule);
  context.operationCount += discounts.length * (4 + pool.columns.length);
}

/** A pairwise coordinate descent step on the augmented Lagrangian. */
function transferWeight(master: MasterProblem, from: Column, to: Column, context: SearchContext): void {
  const { dualPrices, penalty } = master;
  const source = from.schedule;
  const destination = to.schedule;
  const dayCount = source.length;
  let gradient = from.cost - from.discount - to.cost + to.discount;
  let changedCount = 0;
  for (let day = 0; day < dayCount; day++) {
    if (source[day] === destination[day]) continue;
    gradient += dualPrices[day]![source[day]!]! - dualPrices[day]![destination[day]!]!;
    changedCount += source[day] === NO_SHIFT || destination[day] === NO_SHIFT ? 1 : 2;
  }
  context.operationCount += dayCount;
  const unboundedStep = ((gradient * OVER_RELAXATION) / (penalty * changedCount)) | 0;
  const step = Math.max(0 - to.weight, Math.min(from.weight, unboundedStep));
  if (step === 0) return;

  from.weight -= step;
  to.weight += step;
  for (let day = 0; day < dayCount; day++) {
    if (source[day] === destination[day]) continue;
    if (source[day] !== NO_SHIFT) addAssignment(master, day, source[day]!, -step);
    if (destination[day] !== NO_SHIFT) addAssignment(master, day, destination[day]!, step);
  }
  context.operationCount += dayCount + 3 * changedCount;
}

/** Transfers weight from each column to the one with the lowest reduced cost. */
export function optimiseWeights(
  { columns }: ColumnPool,
  master: MasterProblem,
  context: SearchContext,
): void {
  if (columns.length < 2) return;
  const reducedCosts = columns.map(
    ({ schedule, cost, discount }) => cost - discount + sumOverSchedule(master.dualPrices, schedule),
  );
  const best = columns[reducedCosts.indexOf(Math.min(...reducedCosts))]!;
  context.operationCount += 20 + columns.length * best.schedule.length;
  for (const column of columns)
    if (column !== best && column.weight > 0) transferWeight(master, column, best, context);
}
