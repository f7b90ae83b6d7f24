import { datesIn, weekRange, type DateRange } from '../dates/date-range';
import { addDays, weekdayOf, WEEKDAYS, type IsoDate } from '../dates/iso-date';
import type { NumberRule } from '../employees/typed-number';
import type { PlannerData } from '../planner-data';
import { workedShiftsIn } from '../shifts/shift-totals';
import { COVER_BOUNDS } from '../templates/template';
import type { ShiftTemplate } from '../templates/template-schema';
import { coverPlanned } from './cover';

/** The text of a template's seven cover fields, Monday first. */
export type CoverForm = string[];

/** An empty field is 0. */
export const COVER_RULE: NumberRule = {
  ...COVER_BOUNDS,
  read: (text) => (/^\d*$/.test(text.trim()) ? Number(text) : NaN),
};

const formatCount = (count: number): string =>
  String(Math.min(COVER_BOUNDS.max, Math.max(COVER_BOUNDS.min, count)));

export const createCoverForm = ({ cover }: ShiftTemplate): CoverForm =>
  WEEKDAYS.map((weekday) => formatCount(cover?.[weekday - 1] ?? 0));

export const incrementCover = (form: CoverForm, increment: number): CoverForm =>
  form.map((text) => formatCount((COVER_RULE.read(text) || 0) + increment));

export const createCoverFormFromWeek = (
  data: PlannerData,
  template: ShiftTemplate,
  week: DateRange,
): CoverForm =>
  datesIn(week)
    .sort((first, second) => weekdayOf(first) - weekdayOf(second))
    .map((date) => formatCount(coverPlanned(data, template, date)));

/** The week of `date` or, if that has no template shifts yet, the previous week. */
export const findPlannedWeek = (data: PlannerData, date: IsoDate): DateRange | undefined =>
  [date, addDays(date, -7)]
    .map((day) => weekRange(day, data.settings.weekStart))
    .find((week) => workedShiftsIn(data, week).some((shift) => shift.templateId));
