import { SCALE, sumOverSchedule } from './graph';
import { addSchedule, createMarginalCostMaster } from './master-problem';
import type { Pricer } from './pricing';
import { getScheduleCost, type Problem, type Roster, type Schedule } from './problem';
import type { Steps } from './search-context';

/** Re-optimises one schedule of `roster` at a time, in place, until a whole pass improves nothing. */
export function* runLocalSearch({ demands }: Problem, pricers: Pricer[], roster: Roster): Steps {
  const master = createMarginalCostMaster(demands);
  for (const schedule of roster) addSchedule(master, schedule, SCALE);
  let unchangedCount = 0;
  for (let index = 0; unchangedCount < roster.length; index = (index + 1) % roster.length) {
    const { employee, findSchedule } = pricers[index]!;
    const getMarginalCost = (schedule: Schedule): number =>
      getScheduleCost(employee, schedule) * SCALE + sumOverSchedule(master.dualPrices, schedule);
    addSchedule(master, roster[index]!, -SCALE);
    const candidate = findSchedule(master.dualPrices);
    if (candidate && getMarginalCost(candidate) <= getMarginalCost(roster[index]!) - 1) {
      roster[index] = candidate;
      unchangedCount = 0;
    }
    addSchedule(master, roster[index]!, SCALE);
    unchangedCount++;
    yield;
  }
}
