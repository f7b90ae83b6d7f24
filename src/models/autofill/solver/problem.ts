import type { WorkLimits } from '../../working-time/work-limits-schema';

/** The index of a shift type, from 1, or `NO_SHIFT`. */
export type ShiftType = number;
export const NO_SHIFT: ShiftType = 0;

/** One employee's shift type for each day. */
export type Schedule = ShiftType[];

/** One schedule for each employee. */
export type Roster = Schedule[];

/** `fixed` work is an input. A violation that consists only of fixed work does not make a schedule infeasible. */
export type DayStatus = 'off' | 'fixed' | 'assigned';

export type RunLimits = Pick<WorkLimits, 'maxDaysInRow' | 'minDaysInRow' | 'minDaysOffInRow'>;

/** `afterDayOff` is for Sundays, so that a weekend is counted once. */
export type CountMode = 'never' | 'always' | 'afterDayOff';

/** A bounded sum over a schedule, such as a week's minutes or the number of nights. */
export type Resource = {
  /** Indexed by day. */
  countModes: CountMode[];
  /** Non-negative integers, indexed by shift type. */
  consumption: number[];
  min: number;
  max: number;
  /** A soft constraint that costs `weight` times the squared deviation from `total`. */
  target?: { total: number; weight: number };
};

export type EmployeeModel = {
  /** Indexed by day and shift type. `undefined` forbids the assignment. */
  assignmentCosts: (number | undefined)[][];
  /** The cost of each run of consecutive working days. */
  runCost: number;
  /** The cost of different shift types on two consecutive days. */
  shiftChangeCost: number;
  /** Indexed by day. Such a day allows only `NO_SHIFT`, and counts as worked. */
  hasFixedWork: boolean[];
  /** The days next to the horizon, in date order. A run that extends beyond them satisfies its minimum length. */
  daysBefore: DayStatus[];
  daysAfter: DayStatus[];
  runLimits: RunLimits;
  /** Ordered with the tightest first. */
  resources: Resource[];
};

export type Demand = { requiredCount: number; underCost: number; overCost: number };

/** The step sizes assume costs of about 1 for a preference and about 100 for a missing employee. */
export type Problem = {
  /** Indexed by day and shift type. */
  demands: Demand[][];
  /** Indexed by two shift types: the number of days after the first on which the second is forbidden. */
  successionGaps: number[][];
  employees: EmployeeModel[];
};

export const NO_DEMAND: Demand = { requiredCount: 0, underCost: 0, overCost: 0 };

export const isCounted = (mode: CountMode | undefined, workedPreviousDay: boolean): boolean =>
  mode === 'always' || (mode === 'afterDayOff' && !workedPreviousDay);

export const getDeviationCost = ({ target }: Resource, total: number): number =>
  target ? target.weight * (total - target.total) ** 2 : 0;

const getCoverCost = ({ requiredCount, underCost, overCost }: Demand, assignedCount: number): number =>
  Math.max((requiredCount - assignedCount) * underCost, (assignedCount - requiredCount) * overCost);

const isWorkingDay = (
  { daysBefore, hasFixedWork }: EmployeeModel,
  schedule: Schedule,
  day: number,
): boolean =>
  day < 0 ? (daysBefore.at(-1) ?? 'off') !== 'off' : schedule[day] !== NO_SHIFT || hasFixedWork[day]!;

export function getResourceTotal(resource: Resource, employee: EmployeeModel, schedule: Schedule): number {
  const { countModes, consumption } = resource;
  let total = 0;
  for (let day = 0; day < schedule.length; day++) {
    const amount = consumption[schedule[day]!]!;
    if (amount === 0 || countModes[day] === 'never') continue;
    if (countModes[day] === 'always' || !isWorkingDay(employee, schedule, day - 1)) total += amount;
  }
  return total;
}

/** The part of the objective that depends on one employee only, so without the cover cost. */
export function getScheduleCost(employee: EmployeeModel, schedule: Schedule): number {
  const { assignmentCosts, runCost, shiftChangeCost, resources } = employee;
  let cost = 0;
  for (let day = 0, previous = NO_SHIFT; day < schedule.length; day++) {
    const shiftType = schedule[day]!;
    cost += assignmentCosts[day]![shiftType]!;
    if (shiftType !== previous && shiftType !== NO_SHIFT && previous !== NO_SHIFT) cost += shiftChangeCost;
    if (runCost > 0 && isWorkingDay(employee, schedule, day) && !isWorkingDay(employee, schedule, day - 1))
      cost += runCost;
    previous = shiftType;
  }
  for (const resource of resources)
    if (resource.target) cost += getDeviationCost(resource, getResourceTotal(resource, employee, schedule));
  return cost;
}

export function getRosterCost({ demands, employees }: Problem, roster: Roster): number {
  let cost = 0;
  roster.forEach((schedule, index) => (cost += getScheduleCost(employees[index]!, schedule)));
  demands.forEach((dayDemands, day) => {
    const assignedCounts = dayDemands.map(() => 0);
    for (const schedule of roster) assignedCounts[schedule[day]!]!++;
    dayDemands.forEach((demand, shiftType) => (cost += getCoverCost(demand, assignedCounts[shiftType]!)));
  });
  return cost;
}
