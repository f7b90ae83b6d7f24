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
  /** The cost of a single day off between two working days, indexed by the shift type before it. */
  singleDayOffCosts: number[];
  /** The shift types of the two days before the horizon, in date order. They only affect the two costs above. */
  previousShiftTypes: [ShiftType, ShiftType];
  /** Indexed by day. Such a day allows only `NO_SHIFT`, and counts as worked. */
  hasFixedWork: boolean[];
  /** The days next to the horizon, in date order. A run that extends beyond them satisfies its minimum length. */
  daysBefore: DayStatus[];
  daysAfter: DayStatus[];
  runLimits: RunLimits;
  /** Ordered with the tightest first. */
  resources: Resource[];
};

/** The costs are integers. Each missing employee after the first costs `underCostIncrement` more than the last. */
export type Demand = {
  requiredCount: number;
  underCost: number;
  underCostIncrement: number;
  overCost: number;
};

/** The step sizes assume costs of about 1 for a preference and 100 or more for a missing employee. */
export type Problem = {
  /** Indexed by day and shift type. */
  demands: Demand[][];
  /** Indexed by two shift types: the number of days after the first on which the second is forbidden. */
  successionGaps: number[][];
  employees: EmployeeModel[];
};

export const NO_DEMAND: Demand = { requiredCount: 0, underCost: 0, underCostIncrement: 0, overCost: 0 };

export const isCounted = (mode: CountMode | undefined, workedPreviousDay: boolean): boolean =>
  mode === 'always' || (mode === 'afterDayOff' && !workedPreviousDay);

export const getDeviationCost = ({ target }: Resource, total: number): number =>
  target ? target.weight * (total - target.total) ** 2 : 0;

function getCoverCost(demand: Demand, assignedCount: number): number {
  const missingCount = demand.requiredCount - assignedCount;
  if (missingCount <= 0) return (assignedCount - demand.requiredCount) * demand.overCost;
  return missingCount * (demand.underCost + (demand.underCostIncrement * (missingCount - 1)) / 2);
}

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

export const hasSequenceCosts = ({ runCost, shiftChangeCost, singleDayOffCosts }: EmployeeModel): boolean =>
  runCost > 0 || shiftChangeCost > 0 || singleDayOffCosts.some(Boolean);

export const isShiftChange = (previous: ShiftType, next: ShiftType): boolean =>
  previous !== next && previous !== NO_SHIFT && next !== NO_SHIFT;

function getSequenceCost(employee: EmployeeModel, schedule: Schedule): number {
  let [secondLast, last] = employee.previousShiftTypes;
  let cost = 0;
  for (let day = 0; day < schedule.length; day++) {
    if (isShiftChange(last, schedule[day]!)) cost += employee.shiftChangeCost;
    if (isWorkingDay(employee, schedule, day) && !isWorkingDay(employee, schedule, day - 1))
      cost += employee.runCost + employee.singleDayOffCosts[secondLast]!;
    secondLast = last;
    last = schedule[day]!;
  }
  return cost;
}

/** The part of the objective that depends on one employee only, so without the cover cost. */
export function getScheduleCost(employee: EmployeeModel, schedule: Schedule): number {
  const { assignmentCosts, resources } = employee;
  let cost = hasSequenceCosts(employee) ? getSequenceCost(employee, schedule) : 0;
  for (let day = 0; day < schedule.length; day++) cost += assignmentCosts[day]![schedule[day]!]!;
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
