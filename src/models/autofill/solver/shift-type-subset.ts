import { sumBy } from '../../lists';
import { NO_SHIFT, type EmployeeModel, type Resource, type ShiftType } from './problem';
import { shuffleItems } from './search-context';

/** Selects at most `maxCount` of the employee's allowed shift types: the least constrained, and random others. */
export function selectShiftTypes(
  employee: EmployeeModel,
  maxCount: number,
  random: () => number,
): ShiftType[] {
  const { assignmentCosts, resources } = employee;
  const allowed = [...assignmentCosts[0]!.keys()].filter(
    (shiftType) =>
      shiftType !== NO_SHIFT && assignmentCosts.some((dayCosts) => dayCosts[shiftType] !== undefined),
  );
  if (allowed.length <= maxCount) return allowed;
  const countResources = (shiftType: ShiftType): number =>
    sumBy(resources, ({ consumption }) => Math.sign(consumption[shiftType]!));
  const sumConsumption = (shiftType: ShiftType): number =>
    sumBy(resources, ({ consumption }) => consumption[shiftType]!);
  const [leastConstrained, ...others] = shuffleItems(allowed, random).sort(
    (first, second) =>
      countResources(first) - countResources(second) || sumConsumption(second) - sumConsumption(first),
  );
  return [leastConstrained!, ...shuffleItems(others, random).slice(0, maxCount - 1)];
}

/** Zeroes the consumption of all other shift types, and drops the resources that then cannot bind. */
export const restrictResources = (resources: Resource[], shiftTypes: ShiftType[]): Resource[] =>
  resources
    .map((resource) => ({
      ...resource,
      consumption: resource.consumption.map((amount, shiftType) =>
        shiftTypes.includes(shiftType) ? amount : 0,
      ),
    }))
    .filter(({ consumption, min }) => min > 0 || consumption.some(Boolean));
