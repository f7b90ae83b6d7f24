import { hoursToMinutes } from '../dates/clock-time';
import type { WorkLimits } from './work-limits-schema';

export type RuleName = keyof WorkLimits;

type Rule<Name extends RuleName> = (measured: number, limits: Pick<WorkLimits, Name>) => boolean;

/** Weekends are counted in every stretch of this many. */
export const WEEKEND_WINDOW = 4;

export const restsLongEnough: Rule<'minRestHours'> = (minutes, { minRestHours }) =>
  minRestHours === null || minutes >= hoursToMinutes(minRestHours);

export const withinDaysInRow: Rule<'maxDaysInRow'> = (days, { maxDaysInRow }) =>
  maxDaysInRow === null || days <= maxDaysInRow;

export const withinWeeklyHours: Rule<'maxWeeklyHours'> = (minutes, { maxWeeklyHours }) =>
  maxWeeklyHours === null || minutes <= hoursToMinutes(maxWeeklyHours);

export const enoughDaysInRow: Rule<'minDaysInRow'> = (days, { minDaysInRow }) =>
  minDaysInRow === null || days >= minDaysInRow;

export const enoughDaysOffInRow: Rule<'minDaysOffInRow'> = (days, { minDaysOffInRow }) =>
  minDaysOffInRow === null || days >= minDaysOffInRow;

export const withinWeekends: Rule<'maxWeekends'> = (weekends, { maxWeekends }) =>
  maxWeekends === null || weekends <= maxWeekends;

export const RULES: Record<RuleName, Rule<RuleName>> = {
  minRestHours: restsLongEnough,
  maxDaysInRow: withinDaysInRow,
  maxWeeklyHours: withinWeeklyHours,
  minDaysInRow: enoughDaysInRow,
  minDaysOffInRow: enoughDaysOffInRow,
  maxWeekends: withinWeekends,
};

export const RULE_NAMES = Object.keys(RULES) as RuleName[];

/** These limits are set in hours and measured in minutes. The others are counts. */
export const isInHours = (rule: RuleName): boolean => rule === 'minRestHours' || rule === 'maxWeeklyHours';
