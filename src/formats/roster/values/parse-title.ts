import { normalizeText } from '@/models/importing/normalize-text';
import { parseMonthName, REVISION_WORDS, WEEK_WORDS } from '../keywords/date-keywords';
import { parsePartialDate, type PartialDate } from './parse-date';

/** The period named in a roster's title, sheet name or file name. */
export type TitlePeriod = Pick<PartialDate, 'year' | 'month' | 'day' | 'separator'> & {
  weekNumber?: number;
  /** `month` is then the first of the months. */
  hasSeveralMonths?: boolean;
};

const MAX_TITLE_LENGTH = 200;
const YEAR = /(?:^|\D)(20\d\d)(?!\d)/;
const NUMERIC_DATE = /\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{2,4}/;
const NUMERIC_MONTH = /(?:^|\D)(0?[1-9]|1[0-2])[-/._]20\d\d(?!\d)|20\d\d[-/._](0[1-9]|1[0-2])(?!\d)/;
const WEEK_NUMBER = new RegExp(
  String.raw`(?<![a-z])(?:${WEEK_WORDS})(?: n[or°]?)?[\W_]{0,3}(\d\d?)(?!\d|[-/.]\d\d?\b)`,
);
const REVISION_DATE = new RegExp(String.raw`\b(?:${REVISION_WORDS})\b\D{0,8}(?:${NUMERIC_DATE.source})`, 'g');

/** Finds the first day in "12 April", "12-18 April" or "April 12". */
function findDayNextToMonth(text: string, monthName: string): number | undefined {
  const rangeEnd = String.raw`(?: ?(?:-|to|al|au|bis) ?\d\d?[a-z.]{0,2})?`;
  const before = new RegExp(String.raw`\b(\d\d?)[a-z.]{0,2}${rangeEnd} (?:de |of )?${monthName}`).exec(text);
  const after = new RegExp(String.raw`${monthName}\.? (\d\d?)(?!\d)`).exec(text);
  return Number((before ?? after)?.[1]) || undefined;
}

function parseTitle(title: string): TitlePeriod {
  const normalized = normalizeText(title.slice(0, MAX_TITLE_LENGTH)).replace(REVISION_DATE, '');
  const weekNumber = Number(WEEK_NUMBER.exec(normalized)?.[1]) || undefined;
  const text = normalized.replace(WEEK_NUMBER, '');

  const date = parsePartialDate(NUMERIC_DATE.exec(text)?.[0] ?? '');
  // A spreadsheet stores "April 2027" as the date 2027-04-01.
  if (date) return /^\d{4}-\d\d-01$/.test(text) ? { year: date.year, month: date.month } : date;

  const year = Number(YEAR.exec(text)?.[1]) || undefined;
  const monthNames = (text.match(/[a-z]+/g) ?? []).filter(parseMonthName);
  if (!monthNames[0]) {
    const month = Number(NUMERIC_MONTH.exec(text)?.slice(1).find(Boolean)) || undefined;
    return { year, month, weekNumber };
  }
  return {
    year,
    month: parseMonthName(monthNames[0]),
    day: findDayNextToMonth(text, monthNames[0]),
    hasSeveralMonths: new Set(monthNames.map(parseMonthName)).size > 1,
  };
}

/** `titles` are in priority order. A month with a year beats a month alone, which beats a full date. */
export function parseTitlePeriod(titles: readonly string[]): TitlePeriod {
  const periods = [...new Set(titles)].filter(Boolean).map(parseTitle);
  const period =
    periods.find(({ year, month, day }) => year && month && !day) ??
    periods.find(({ month, day }) => month && !day) ??
    periods.find(({ month }) => month) ??
    periods.find(({ weekNumber }) => weekNumber) ??
    {};
  if (period.year) return period;
  // A month name without a year may be a person or a place, so a different month elsewhere makes it uncertain.
  const hasOtherMonth = periods.some(({ month, day }) => month && !day && month !== period.month);
  return hasOtherMonth ? period : { ...period, year: periods.find(({ year, day }) => year && !day)?.year };
}
