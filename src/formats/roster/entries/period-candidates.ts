import { addMonths, datesIn, rangeAround, type DateRange } from '@/models/dates/date-range';
import {
  addDays,
  isIsoDate,
  isoDateOf,
  monthNumberOf,
  weekdayOf,
  yearOf,
  type IsoDate,
} from '@/models/dates/iso-date';
import type { PartialDate } from '../values/parse-date';
import type { TitlePeriod } from '../values/parse-title';

export type MissingUnit = 'week' | 'month' | 'year';

export type DateOrError = IsoDate | 'invalidDate' | 'wrongWeekday';

/** One possible value of the missing unit, identified by its first day, and the dates that result from it. */
export type PeriodCandidate = {
  start: IsoDate;
  dates: DateOrError[];
  validDates: IsoDate[];
  range: DateRange;
};

// Within 13 years, every date except 29 February falls on every weekday.
const YEAR_WINDOW = { before: 10, after: 2 };
const DAY_WINDOW = { before: 70, after: 190 };
const MAX_MONTH_GAP = 3;
const MAX_MONTHS_BEFORE_FIRST_ROW = 8;

/** Returns the roster's first month, also if its rows are unsorted. Smaller month numbers are in the next year. */
function findFirstMonth(dates: readonly PartialDate[]): number {
  const months = new Set(dates.map(({ month }) => month));
  const firstRowMonth = dates.find(({ month = Infinity }) => month <= 12)?.month ?? 1;
  const getEarlierMonth = (offset: number): number => ((firstRowMonth - offset + 23) % 12) + 1;
  let earliestOffset = 0;
  for (let offset = 1; offset < 12 && offset - earliestOffset <= MAX_MONTH_GAP; offset++)
    if (months.has(getEarlierMonth(offset))) earliestOffset = offset;
  return earliestOffset > MAX_MONTHS_BEFORE_FIRST_ROW ? firstRowMonth : getEarlierMonth(earliestOffset);
}

/** Fills in the `missingUnit` of each date from the period that begins on `start`, and validates the result. */
export function applyPeriod(
  dates: readonly PartialDate[],
  start: IsoDate,
  missingUnit?: MissingUnit,
): DateOrError[] {
  const firstMonth = findFirstMonth(dates);
  function getBaseDate({ year, month, day, monthOffset = 0 }: PartialDate): string {
    if (day === undefined) return missingUnit === 'week' ? start : '';
    if (month) return isoDateOf(year ?? yearOf(start) + (month < firstMonth ? 1 : 0), month, day);
    if (missingUnit !== 'month') return '';
    const monthStart = addMonths(start, monthOffset);
    return isoDateOf(yearOf(monthStart), monthNumberOf(monthStart), day);
  }

  return dates.map((partial) => {
    const base = getBaseDate(partial);
    const date = partial.dayOffset && isIsoDate(base) ? addDays(base, partial.dayOffset) : base;
    if (!isIsoDate(date)) return 'invalidDate';
    return partial.weekdays && !partial.weekdays.includes(weekdayOf(date)) ? 'wrongWeekday' : date;
  });
}

/** Returns the title's date, in both orders if it is numeric. */
export function getTitleDates(
  { year, month = 0, day = 0, separator }: TitlePeriod,
  defaultYear: number,
): IsoDate[] {
  const dayFirst = isoDateOf(year ?? defaultYear, month, day);
  const monthFirst = isoDateOf(year ?? defaultYear, day, month);
  return (separator ? [dayFirst, monthFirst] : [dayFirst]).filter(isIsoDate);
}

function getWeekStarts(title: TitlePeriod, today: IsoDate): IsoDate[] {
  const year = title.year ?? yearOf(today);
  const anchors = getTitleDates(title, year);
  // 4 January is always in ISO week 1.
  if (title.weekNumber) anchors.push(addDays(isoDateOf(year, 1, 4), 7 * (title.weekNumber - 1)));
  if (title.month && !title.day) anchors.push(isoDateOf(year, title.month, 1));
  return [
    ...anchors.flatMap((date) => datesIn({ from: addDays(date, -7), to: addDays(date, 35) })),
    ...datesIn({ from: addDays(today, -DAY_WINDOW.before), to: addDays(today, DAY_WINDOW.after) }),
  ];
}

function getPeriodStarts(missingUnit: MissingUnit, title: TitlePeriod, today: IsoDate): IsoDate[] {
  if (missingUnit === 'week') return getWeekStarts(title, today);
  const firstYear = yearOf(today) - YEAR_WINDOW.before;
  const years = Array.from(
    { length: YEAR_WINDOW.before + YEAR_WINDOW.after + 1 },
    (_, offset) => firstYear + offset,
  );
  if (title.year) years.push(title.year - 1, title.year);
  const monthCount = missingUnit === 'month' ? 12 : 1;
  return years.flatMap((year) =>
    Array.from({ length: monthCount }, (_, index) => isoDateOf(year, index + 1, 1)),
  );
}

/** Returns the periods with the fewest weekday mismatches, in chronological order. */
export function getPeriodCandidates(
  partialDates: readonly PartialDate[],
  missingUnit: MissingUnit,
  title: TitlePeriod,
  today: IsoDate,
): PeriodCandidate[] {
  const starts = [...new Set(getPeriodStarts(missingUnit, title, today))].filter(isIsoDate).sort();
  const candidates = starts.flatMap((start) => {
    const dates = applyPeriod(partialDates, start, missingUnit);
    const validDates = dates.filter(isIsoDate);
    const range = rangeAround(validDates);
    return range ? { start, dates, validDates, range } : [];
  });
  // A 31-day header is also used for shorter months, so invalid dates do not exclude a period.
  const mismatchCounts = candidates.map(
    ({ dates }) => dates.filter((date) => date === 'wrongWeekday').length,
  );
  const minMismatchCount = Math.min(...mismatchCounts);
  return candidates.filter((_, index) => mismatchCounts[index] === minMismatchCount);
}
