import { weekRange, type WeekStart } from '../dates/date-range';
import { dayNumber, daysBetween, isWeekend } from '../dates/iso-date';
import { groupBy } from '../lists';
import { intervalOf } from '../shifts/shift-time';
import { WEEKEND_WINDOW, type RuleName } from './rules';
import { weekendNumber, type WorkDay } from './work-days';
import type { WorkLimits } from './work-limits-schema';

/** The figure that a rule judges, as it stands on a working day. */
export type Reading = { day: WorkDay; measured: number; dayBefore?: WorkDay };

/** Gives one list of readings for each gap, run, week or weekend. The last of a list is its final figure. */
type Measure = (days: WorkDay[], weekStart: WeekStart) => Reading[][];

function gaps(days: WorkDay[], sizeOf: (before: WorkDay, after: WorkDay) => number): Reading[] {
  return days.flatMap((day, index) => {
    const dayBefore = days[index - 1];
    return dayBefore ? { day, dayBefore, measured: sizeOf(dayBefore, day) } : [];
  });
}

function runs(days: WorkDay[]): WorkDay[][] {
  let position = 0;
  return [...groupBy(days, ({ date }) => dayNumber(date) - position++).values()];
}

function runningTotal(days: WorkDay[], amountOf: (day: WorkDay) => number): Reading[] {
  let total = 0;
  return days.map((day) => ({ day, measured: (total += amountOf(day)) }));
}

const minutesOfRest: Measure = (days) =>
  gaps(days, (before, after) =>
    Math.max(0, intervalOf(after.opening).from - intervalOf(before.closing).to),
  ).map((gap) => [gap]);

const daysSoFarInRun: Measure = (days) => runs(days).map((run) => runningTotal(run, () => 1));

const minutesSoFarInWeek: Measure = (days, weekStart) =>
  [...groupBy(days, ({ date }) => weekRange(date, weekStart).from).values()].map((week) =>
    runningTotal(week, ({ minutes }) => minutes),
  );

const lengthOfRun: Measure = (days) =>
  runs(days).map((run) => run.map((day) => ({ day, measured: run.length })));

const daysOff: Measure = (days) =>
  gaps(days, (before, after) => daysBetween(before.date, after.date) - 1)
    .filter(({ measured }) => measured > 0)
    .map((gap) => [gap]);

const recentWeekends: Measure = (days) => {
  const weekends = groupBy(
    days.filter(({ date }) => isWeekend(date)),
    ({ date }) => weekendNumber(date),
  );
  return [...weekends].map(([number, weekend]) => {
    let measured = 0;
    for (let back = 0; back < WEEKEND_WINDOW; back++) measured += Number(weekends.has(number - back));
    return weekend.map((day) => ({ day, measured }));
  });
};

export const MEASURES: Record<RuleName, Measure> = {
  minRestHours: minutesOfRest,
  maxDaysInRow: daysSoFarInRun,
  maxWeeklyHours: minutesSoFarInWeek,
  minDaysInRow: lengthOfRun,
  minDaysOffInRow: daysOff,
  maxWeekends: recentWeekends,
};

/** How many days away a shift can still decide whether a day keeps these limits. */
export const reachOf = ({ maxDaysInRow, minDaysInRow, minDaysOffInRow, maxWeekends }: WorkLimits): number =>
  Math.max(
    7 * (maxWeekends === null ? 1 : WEEKEND_WINDOW),
    maxDaysInRow ?? 0,
    minDaysInRow ?? 0,
    minDaysOffInRow ?? 0,
  );
