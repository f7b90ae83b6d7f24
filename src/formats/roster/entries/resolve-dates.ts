import { daysBetween, isIsoDate, type IsoDate } from '@/models/dates/iso-date';
import type { Layout } from '../layout/layout';
import { getMatchRatio } from '../scoring';
import type { PartialDate } from '../values/parse-date';
import { completeDates, type CompletedDates } from './complete-dates';
import type { DateOrError } from './period-candidates';
import { DATE_ORDERS, type Answers, type DateOrder, type Questions } from './questions';

export type ResolvedDates = ReadonlyMap<PartialDate, DateOrError | undefined>;

type DatesByOrder = Record<DateOrder, CompletedDates>;

const toMonthFirst = (date: PartialDate): PartialDate =>
  date.separator ? { ...date, day: date.month, month: date.day } : date;

const isOrderAmbiguous = ({ separator, day, month }: PartialDate): boolean => !!separator && day !== month;

/**
 * A spreadsheet with the other date order converts 03/04 to a date cell with day and month swapped, and keeps 13/04 as
 * text. In such a file the text dates are unambiguous and the date cells are ambiguous.
 */
function markAutoConvertedDates(dates: PartialDate[]): PartialDate[] {
  const textDates = dates.filter(({ separator }) => separator);
  const dateCells = dates.filter(({ separator }) => !separator);
  const isPartlyConverted =
    getMatchRatio(textDates, ({ day = 0, month = 0 }) => Math.max(day, month) > 12) === 1 &&
    getMatchRatio(dateCells, ({ text, day = 0 }) => isIsoDate(text) && day <= 12) === 1;
  if (!isPartlyConverted) return dates;
  return dates.map((date) => {
    if (!date.separator) return { ...date, separator: '-' };
    const isMonthFirst = (date.month ?? 0) > 12;
    return { ...(isMonthFirst ? toMonthFirst(date) : date), separator: undefined };
  });
}

/** Returns the order without which some date is invalid, unless that holds for both orders or for neither. */
function findRequiredOrder({ dayFirst, monthFirst }: DatesByOrder): DateOrder | undefined {
  const resolvesExtraDate = (own: CompletedDates, other: CompletedDates): boolean =>
    own.dates.some((date, index) => isIsoDate(date) && !isIsoDate(other.dates[index]));
  const needsDayFirst = resolvesExtraDate(dayFirst, monthFirst);
  if (needsDayFirst === resolvesExtraDate(monthFirst, dayFirst)) return undefined;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the fraction of the dates that are at most three days after the previous one. */
function getContiguity({ dates }: CompletedDates): number {
  const sorted = [...new Set(dates.filter(isIsoDate))].sort();
  if (sorted.length < 2) return 0;
  return getMatchRatio(sorted.slice(1), (date, index) => daysBetween(sorted[index] ?? date, date) <= 3);
}

function suggestOrder(datesByOrder: DatesByOrder, example: PartialDate): DateOrder | undefined {
  const dayFirst = getContiguity(datesByOrder.dayFirst);
  const monthFirst = getContiguity(datesByOrder.monthFirst);
  if (dayFirst !== monthFirst && Math.max(dayFirst, monthFirst) >= 0.5)
    return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
  return example.separator === '.' ? 'dayFirst' : undefined;
}

function getOrderQuestion(
  dates: readonly PartialDate[],
  datesByOrder: DatesByOrder,
  answer?: DateOrder,
): Questions['dateOrder'] {
  for (const [index, date] of dates.entries()) {
    const choices = DATE_ORDERS.map((value) => ({ value, preview: datesByOrder[value].dates[index] ?? '' }));
    if (isOrderAmbiguous(date) && choices.every(({ preview }) => isIsoDate(preview)))
      return { example: date.text, choices, value: answer ?? suggestOrder(datesByOrder, date) };
  }
  return undefined;
}

/** The values decide between day-first and month-first, regardless of the file's language. Otherwise it is a question. */
export function resolveDates(
  layout: Layout,
  answers: Answers,
  today: IsoDate,
): { resolvedDates: ResolvedDates; questions: Questions } {
  const distinct = new Set(layout.dates);
  for (const { endDate } of layout.entries) if (endDate) distinct.add(endDate);
  const sourceDates = [...distinct];
  const dates = markAutoConvertedDates(sourceDates);

  const context = { title: layout.title, today, answer: answers.period };
  const dayFirst = completeDates(dates, context);
  const monthFirst = dates.some(isOrderAmbiguous)
    ? completeDates(dates.map(toMonthFirst), context)
    : dayFirst;
  const datesByOrder = { dayFirst, monthFirst };
  const requiredOrder = findRequiredOrder(datesByOrder);
  const dateOrder = requiredOrder ? undefined : getOrderQuestion(dates, datesByOrder, answers.dateOrder);
  const completed = datesByOrder[requiredOrder ?? dateOrder?.value ?? 'dayFirst'];
  const isOrderPending = dateOrder && !dateOrder.value;
  return {
    resolvedDates: new Map(sourceDates.map((date, index) => [date, completed.dates[index]])),
    questions: { dateOrder, period: isOrderPending ? undefined : completed.question },
  };
}
