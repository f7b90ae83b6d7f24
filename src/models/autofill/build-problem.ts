import { canWorkOn, getAvailability } from '../availability/availability';
import { coverNeeded } from '../cover/cover';
import { datesIn, dayRange, includesDate, type DateRange } from '../dates/date-range';
import { addDays, daysBetween, weekdayOf, type IsoDate } from '../dates/iso-date';
import { shiftFromTemplate } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import { endsNextDay, intervalOf, type DatedTimes, type Times } from '../shifts/shift-time';
import type { ShiftTemplate } from '../templates/template-schema';
import { leaveInSlot } from '../time-off/absence';
import { reachOf } from '../working-time/measures';
import { restsLongEnough } from '../working-time/rules';
import { widened } from '../working-time/work-days';
import { WORK_LIMIT_BOUNDS } from '../working-time/work-limits';
import type { WorkLimits } from '../working-time/work-limits-schema';
import { findOverlappingTimeOff, findStaticConflict } from './conflicts';
import { createFairnessResources } from './fairness';
import type { EmployeeInput, FillInput } from './fill-input';
import { OBJECTIVE_WEIGHTS } from './objective-weights';
import { createHoursResources, createTemplateResources, createWeekendResources } from './resources';
import {
  NO_DEMAND,
  type DayStatus,
  type Demand,
  type EmployeeModel,
  type Problem,
  type Resource,
  type ShiftType,
} from './solver/problem';
import type { Steps } from './solver/search-context';

/** A shift can end on the day after its date, and the longest rest period starts there. */
const MAX_REST_DAYS = 1 + Math.ceil(WORK_LIMIT_BOUNDS.minRestHours.max / 24);

const isOvernight = (times: Times): boolean => endsNextDay(times) && times.end !== '00:00';

/** Overlap is forbidden even when `minRestHours` is off. */
function isValidSuccession(earlier: DatedTimes, later: DatedTimes, limits: WorkLimits): boolean {
  const gapMinutes = intervalOf(later).from - intervalOf(earlier).to;
  return gapMinutes >= 0 && restsLongEnough(gapMinutes, limits);
}

function buildSuccessionGaps({ templates, horizon }: FillInput, limits: WorkLimits): number[][] {
  const getTimes = ({ start, end }: ShiftTemplate, day: number): DatedTimes => ({
    start,
    end,
    date: addDays(horizon.from, day),
  });
  const templatesByShiftType = [undefined, ...templates];
  return templatesByShiftType.map((earlier) =>
    templatesByShiftType.map((later) => {
      if (!earlier || !later) return 0;
      let gapDays = 0;
      while (!isValidSuccession(getTimes(earlier, 0), getTimes(later, gapDays + 1), limits)) gapDays++;
      return gapDays;
    }),
  );
}

function buildDemands({ horizon, dates, templates, shortfalls }: FillInput): Demand[][] {
  const demands = dates.map(() => [NO_DEMAND, ...templates.map(() => NO_DEMAND)]);
  for (const { date, template, missing } of shortfalls) {
    const underCostIncrement = Math.round(OBJECTIVE_WEIGHTS.underCoverFraction / coverNeeded(template, date));
    demands[daysBetween(horizon.from, date)]![templates.indexOf(template) + 1] = {
      requiredCount: missing,
      underCost: OBJECTIVE_WEIGHTS.underCover + underCostIncrement,
      underCostIncrement,
      overCost: OBJECTIVE_WEIGHTS.overCover,
    };
  }
  return demands;
}

function overlapsAbsence({ employee, data }: EmployeeInput, shift: Shift): boolean {
  if (findOverlappingTimeOff(data, shift).length > 0) return true;
  if (!isOvernight(shift)) return false;
  const nextDay = { employeeId: employee.id, date: addDays(shift.date, 1) };
  return (
    leaveInSlot(data.timeOff, nextDay) !== undefined || !canWorkOn(getAvailability(employee), nextDay.date)
  );
}

/** The cost of each shift type on `date`, or `undefined` where a hard constraint forbids it. */
function buildDayCosts(
  date: IsoDate,
  employeeInput: EmployeeInput,
  templates: ShiftTemplate[],
  dayDemands: Demand[],
): (number | undefined)[] {
  const { employee, data, workDays } = employeeInput;
  const { workLimits } = data.settings;
  const wishes = getAvailability(employee).wishes.filter((wish) => wish.date === date);
  const restRange = widened(dayRange(date), MAX_REST_DAYS);
  const nearbyDays = workDays.filter((day) => includesDate(restRange, day.date));
  const weekdayCost = employee.workDays.includes(weekdayOf(date)) ? 0 : OBJECTIVE_WEIGHTS.unusualWeekday;

  const getWishCost = (assigned?: ShiftTemplate): number =>
    OBJECTIVE_WEIGHTS.unmetWish *
    wishes.filter(
      ({ templateId, prefersToWork }) =>
        prefersToWork !== (assigned !== undefined && (!templateId || templateId === assigned.id)),
    ).length;
  const hasEnoughRest = (shift: Shift): boolean =>
    nearbyDays.every((day) =>
      day.date < date
        ? isValidSuccession(day.closing, shift, workLimits)
        : isValidSuccession(shift, day.opening, workLimits),
    );

  const templateCosts = templates.map((template, index) => {
    if (dayDemands[index + 1] === NO_DEMAND) return undefined;
    const shift = shiftFromTemplate('', template, { employeeId: employee.id, date });
    if (findStaticConflict(data, shift) || !hasEnoughRest(shift)) return undefined;
    const absenceCost = overlapsAbsence(employeeInput, shift) ? OBJECTIVE_WEIGHTS.absenceOverlap : 0;
    return getWishCost(template) + weekdayCost + absenceCost;
  });
  return [getWishCost(), ...templateCosts];
}

function buildEmployeeModel(
  input: FillInput,
  employeeInput: EmployeeInput,
  demands: Demand[][],
  fairnessResources: Resource[],
): EmployeeModel {
  const { horizon, dates, templates } = input;
  const { workLimits } = employeeInput.data.settings;
  const fixedDates = new Set(employeeInput.workDays.map(({ date }) => date));
  const getStatuses = (range: DateRange): DayStatus[] =>
    datesIn(range).map((date) => (fixedDates.has(date) ? 'fixed' : 'off'));
  const getFixedShiftType = (dayOffset: number): ShiftType => {
    const workDay = employeeInput.workDays.find(({ date }) => date === addDays(horizon.from, dayOffset));
    return templates.findIndex(({ id }) => id === workDay?.closing.templateId) + 1;
  };
  const paddedHorizon = widened(horizon, reachOf(workLimits) + 1);
  return {
    assignmentCosts: dates.map((date, day) => buildDayCosts(date, employeeInput, templates, demands[day]!)),
    runCost: OBJECTIVE_WEIGHTS.run,
    shiftChangeCost: OBJECTIVE_WEIGHTS.shiftChange,
    singleDayOffCosts: [
      0,
      ...templates.map((template) => (isOvernight(template) ? OBJECTIVE_WEIGHTS.singleDayOffAfterNight : 0)),
    ],
    previousShiftTypes: [getFixedShiftType(-2), getFixedShiftType(-1)],
    hasFixedWork: dates.map((date) => fixedDates.has(date)),
    daysBefore: getStatuses({ from: paddedHorizon.from, to: addDays(horizon.from, -1) }),
    daysAfter: getStatuses({ from: addDays(horizon.to, 1), to: paddedHorizon.to }),
    runLimits: workLimits,
    resources: [
      ...createHoursResources(input, employeeInput),
      ...createTemplateResources(input, employeeInput),
      ...createWeekendResources(input, employeeInput),
      ...fairnessResources,
    ],
  };
}

export function* buildProblem(input: FillInput, limits: WorkLimits): Steps<Problem> {
  const demands = buildDemands(input);
  const fairnessResources = yield* createFairnessResources(input);
  const employees: EmployeeModel[] = [];
  for (const [index, employeeInput] of input.employees.entries()) {
    yield;
    employees.push(buildEmployeeModel(input, employeeInput, demands, fairnessResources[index]!));
  }
  return { demands, successionGaps: buildSuccessionGaps(input, limits), employees };
}
