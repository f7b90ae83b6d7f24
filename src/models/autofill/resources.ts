import { getAvailability, getTemplateShifts } from '../availability/availability';
import { hoursToMinutes } from '../dates/clock-time';
import { includesDate } from '../dates/date-range';
import { isWeekend, weekdayOf, type IsoDate } from '../dates/iso-date';
import { targetMinutes } from '../figures/target';
import { sumBy } from '../lists';
import { workedMinutes } from '../shifts/shift-time';
import type { ShiftTemplate } from '../templates/template-schema';
import { WEEKEND_WINDOW, withinWeekends, withinWeeklyHours } from '../working-time/rules';
import { weekendNumber, type WorkDay } from '../working-time/work-days';
import type { EmployeeInput, FillInput } from './fill-input';
import { OBJECTIVE_WEIGHTS } from './objective-weights';
import type { Resource } from './solver/problem';

const FULL_TIME = { dayMinutes: 8 * 60, weekMinutes: 40 * 60 };

/** Bounds the weight of a small contract's deviation, so that it never exceeds the cost of an open shift. */
const MIN_WEIGHTED_WEEK_MINUTES = 20 * 60;

const SUNDAY = 7;

export const createUnboundedResource = (
  { dates, templates }: FillInput,
  isDateCounted: (date: IsoDate) => boolean,
  getConsumption: (template: ShiftTemplate) => number,
): Resource => ({
  countModes: dates.map((date) => (isDateCounted(date) ? 'always' : 'never')),
  consumption: [0, ...templates.map(getConsumption)],
  min: 0,
  max: Infinity,
});

/** Binary search for the largest amount below 2^15 that `isAllowed` accepts. Returns 0 if it accepts none. */
function findMaxAllowed(isAllowed: (amount: number) => boolean): number {
  let max = 0;
  for (let step = 2 ** 14; step >= 1; step /= 2) if (isAllowed(max + step)) max += step;
  return max;
}

/** One for each week. The weight is inverse to the contract's size, which distributes deviations in proportion. */
export function createHoursResources(
  input: FillInput,
  { employee, data, workDays }: EmployeeInput,
): Resource[] {
  const contractFraction =
    Math.max(MIN_WEIGHTED_WEEK_MINUTES, hoursToMinutes(employee.weeklyHours)) / FULL_TIME.weekMinutes;
  const maxShiftMinutes = Math.max(FULL_TIME.dayMinutes, ...input.templates.map(workedMinutes));
  return input.weeks.map((week) => {
    const fixedMinutes = sumBy(workDays, ({ date, minutes }) => (includesDate(week, date) ? minutes : 0));
    return {
      ...createUnboundedResource(input, (date) => includesDate(week, date), workedMinutes),
      max: findMaxAllowed((minutes) => withinWeeklyHours(fixedMinutes + minutes, data.settings.workLimits)),
      target: {
        total: targetMinutes(data, employee, week) - fixedMinutes,
        weight: OBJECTIVE_WEIGHTS.hoursDeviation / contractFraction / maxShiftMinutes ** 2,
      },
    };
  });
}

/** One for each week and template that the employee's availability limits. */
export function createTemplateResources(input: FillInput, { employee, data }: EmployeeInput): Resource[] {
  return input.templates.flatMap(({ id }) => {
    const limit = getAvailability(employee).templateLimits[id];
    if (!limit) return [];
    return input.weeks.map((week) => ({
      ...createUnboundedResource(
        input,
        (date) => includesDate(week, date),
        (template) => Number(template.id === id),
      ),
      max: Math.max(0, limit - getTemplateShifts(data, employee.id, id, week).length),
    }));
  });
}

/** The `weekendNumber` of each weekend with work in `workDays`. */
export const getWorkedWeekends = (workDays: WorkDay[]): Set<number> =>
  new Set(workDays.flatMap(({ date }) => (isWeekend(date) ? weekendNumber(date) : [])));

/** Counts each worked weekend once, if `isWeekendCounted` accepts its `weekendNumber`. */
export function createWeekendCounter(
  input: FillInput,
  isWeekendCounted: (weekend: number) => boolean,
): Resource {
  const resource = createUnboundedResource(
    input,
    (date) => isWeekend(date) && isWeekendCounted(weekendNumber(date)),
    () => 1,
  );
  const countModes = resource.countModes.map((mode, day) =>
    mode === 'always' && weekdayOf(input.dates[day]!) === SUNDAY ? 'afterDayOff' : mode,
  );
  return { ...resource, countModes };
}

/** One for each sliding window of `WEEKEND_WINDOW` weekends that intersects the horizon. */
export function createWeekendResources(input: FillInput, { data, workDays }: EmployeeInput): Resource[] {
  const { horizon } = input;
  const fixedWeekends = getWorkedWeekends(workDays);
  const resources: Resource[] = [];
  for (let last = weekendNumber(horizon.from); last < weekendNumber(horizon.to) + WEEKEND_WINDOW; last++) {
    const isInWindow = (weekend: number): boolean => weekend > last - WEEKEND_WINDOW && weekend <= last;
    const fixedCount = [...fixedWeekends].filter(isInWindow).length;
    const max = findMaxAllowed((count) => withinWeekends(fixedCount + count, data.settings.workLimits));
    if (fixedCount + max >= WEEKEND_WINDOW) continue;
    const counter = createWeekendCounter(
      input,
      (weekend) => isInWindow(weekend) && !fixedWeekends.has(weekend),
    );
    resources.push({ ...counter, max });
  }
  return resources;
}
