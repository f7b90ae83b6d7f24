import { monthOf } from '@/models/dates/date-range';
import {
  addDays,
  daysBetween,
  isoWeekOf,
  monthNumberOf,
  yearOf,
  type IsoDate,
} from '@/models/dates/iso-date';
import { compareCodes } from '@/models/lists';
import { findMaxBy, getMatchRatio } from '../scoring';
import type { PartialDate } from '../values/parse-date';
import type { TitlePeriod } from '../values/parse-title';
import {
  applyPeriod,
  getPeriodCandidates,
  getTitleDates,
  type DateOrError,
  type MissingUnit,
  type PeriodCandidate,
} from './period-candidates';
import type { Questions } from './questions';

/** `dates` is parallel to the input array. */
export type CompletedDates = { dates: DateOrError[]; question?: Questions['period'] };

type CompletionContext = { title: TitlePeriod; today: IsoDate; answer: IsoDate | undefined };

const MAX_CHOICES = 36;
const MAX_SAMPLE_SIZE = 400;
const MIN_MONTH_LENGTH = 28;

function findMissingUnit(dates: readonly PartialDate[]): MissingUnit | undefined {
  if (getMatchRatio(dates, ({ day }) => !day) > 0.5) return 'week';
  if (getMatchRatio(dates, ({ month }) => !month) > 0.5) return 'month';
  return dates.some(({ month, year }) => month && !year) ? 'year' : undefined;
}

/** Each candidate period is applied to every date, so the candidates are compared on the first distinct dates only. */
function sampleDates(dates: readonly PartialDate[]): PartialDate[] {
  const sample = new Map<string, PartialDate>();
  for (const date of dates) if (sample.size < MAX_SAMPLE_SIZE) sample.set(JSON.stringify(date), date);
  return [...sample.values()];
}

const isTitleDate = (title: TitlePeriod, date: IsoDate): boolean =>
  getTitleDates(title, yearOf(date)).includes(date);

function matchesTitle(
  { start, validDates }: PeriodCandidate,
  title: TitlePeriod,
  missingUnit: MissingUnit,
): boolean {
  const isInTitlePeriod = (date: IsoDate): boolean =>
    (!title.year || title.year === yearOf(date)) && (!title.month || title.month === monthNumberOf(date));
  if (title.weekNumber) {
    const midweek = addDays(validDates[0] ?? start, 3);
    return isoWeekOf(midweek) === title.weekNumber && isInTitlePeriod(midweek);
  }
  if (title.day) {
    if (missingUnit !== 'year') return validDates.some((date) => isTitleDate(title, date));
    return validDates.some((date) => getTitleDates(title, yearOf(date)).map(monthOf).includes(monthOf(date)));
  }
  if (!title.year && !title.month) return false;
  if (missingUnit === 'month') return isInTitlePeriod(start);
  const middleDate = validDates[Math.floor(validDates.length / 2)] ?? start;
  return title.month ? validDates.some(isInTitlePeriod) : isInTitlePeriod(middleDate);
}

/** Whether the title identifies `candidate`, its only match, reliably enough to skip the question. */
function isTitleConclusive(
  { range }: PeriodCandidate,
  dates: readonly PartialDate[],
  title: TitlePeriod,
  missingUnit: MissingUnit,
): boolean {
  if (!title.year) return false;
  if (missingUnit === 'year') return true;
  // A date in the middle of the roster may be the day on which it was printed.
  if (title.day) return isTitleDate(title, range.from) || isTitleDate(title, range.to);
  // Week numbering differs between countries and employers.
  if (missingUnit === 'week') return false;
  if (title.hasSeveralMonths) return dates.some(({ monthOffset }) => monthOffset);
  // The week "29 30 31 1 2 3 4" may be at either end of the title's month.
  const isFullMonth = new Set(dates.map(({ day }) => day)).size >= MIN_MONTH_LENGTH;
  return isFullMonth || !dates.some(({ monthOffset, weekdays }) => monthOffset && !weekdays);
}

/** Returns the days from `date` to the candidate's range. The value is at most 0 inside the range. */
const getDistance = ({ range }: PeriodCandidate, date: IsoDate): number =>
  Math.max(daysBetween(date, range.from), daysBetween(range.to, date));

/**
 * Fills in a missing year, month or week. Among the periods in which the weekdays match, it uses the one that the title
 * names. Otherwise it suggests the one nearest to `today` and returns a question.
 */
export function completeDates(dates: readonly PartialDate[], context: CompletionContext): CompletedDates {
  const { today, answer } = context;
  const missingUnit = findMissingUnit(dates);
  if (!missingUnit) return { dates: applyPeriod(dates, today) };

  const fullDate = dates.find(({ year }) => year);
  const title = fullDate ? { year: fullDate.year, month: fullDate.month } : context.title;
  const candidates = getPeriodCandidates(sampleDates(dates), missingUnit, title, today);
  const titleMatches = candidates.filter((candidate) => matchesTitle(candidate, title, missingUnit));
  const suggested = findMaxBy(
    titleMatches.length > 0 ? titleMatches : candidates,
    (candidate) => -getDistance(candidate, today),
  );
  if (!suggested) return { dates: dates.map(() => 'invalidDate') };
  if (titleMatches.length === 1 && isTitleConclusive(suggested, dates, title, missingUnit))
    return { dates: applyPeriod(dates, suggested.start, missingUnit) };

  const selected = candidates.find(({ start }) => start === answer) ?? suggested;
  const choices = [...candidates]
    .sort(
      (first, second) => getDistance(first, suggested.range.from) - getDistance(second, suggested.range.from),
    )
    .slice(0, MAX_CHOICES)
    .sort((first, second) => compareCodes(first.start, second.start))
    .map(({ start, range }) => ({ value: start, preview: range }));
  return {
    dates: applyPeriod(dates, selected.start, missingUnit),
    question: { choices, value: selected.start },
  };
}
