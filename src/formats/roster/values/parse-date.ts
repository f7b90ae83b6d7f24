import {
  addDays,
  dayOfMonth,
  monthNumberOf,
  yearOf,
  type IsoDate,
  type Weekday,
} from '@/models/dates/iso-date';
import { normalizeText } from '@/models/importing/normalize-text';
import { hasDigits } from '../cells/sheet';
import { isDateStopWord, parseMonthName, parseWeekdayName } from '../keywords/date-keywords';

/** The components of a date that one cell provides. */
export type PartialDate = {
  text: string;
  year?: number;
  month?: number;
  day?: number;
  /** The weekdays that match the cell's weekday name. */
  weekdays?: Weekday[];
  /** Set for a numeric date such as `03/04`, whose `day` and `month` are stored day-first and may need swapping. */
  separator?: string;
  /** For a date without `month`: the offset from the roster's month. */
  monthOffset?: number;
  /** Days to add to this date or, if it has no `day`, to the roster's first day. */
  dayOffset?: number;
};

/** Returns `null` for text that is not a date. */
export type DateParser = (text: string) => PartialDate | null;

type DateParts = Omit<PartialDate, 'text'>;

const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL = /^[3-6]\d{4}$/;
const YEAR_FIRST = /(?:^|\D)(\d{4}) ?[-/.] ?(\d\d?) ?[-/.] ?(\d\d?)(?!\d)|^(20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^\D*(\d\d?) ?([-/.]) ?(\d\d?)(?: ?\2 ?(\d{4}|\d\d)| (\d{4}))?\D*$/;
const TIME_SUFFIX = /(?:[\s,]|(?<=\d)t)(\d\d?(?::\d\d|h\d\d|\s?[ap]m\b).*)$/is;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er|o)\b/g;

function parseYear(digits: string | undefined): number | undefined {
  if (digits === undefined) return undefined;
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

export const getDateParts = (date: IsoDate): DateParts => ({
  year: yearOf(date),
  month: monthNumberOf(date),
  day: dayOfMonth(date),
});

function parseNumericDate(text: string): DateParts | undefined {
  if (EXCEL_SERIAL.test(text)) return getDateParts(addDays(EXCEL_EPOCH, Number(text)));
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean).map(Number);
    const hasExtraDigits = text.replace(/\D/g, '').length > 8;
    return hasExtraDigits ? undefined : { year, month, day };
  }
  const [, day, separator, month, year, yearAfterSpace] = YEAR_LAST.exec(text) ?? [];
  if (!day) return undefined;
  return { day: Number(day), month: Number(month), year: parseYear(year ?? yearAfterSpace), separator };
}

/** Parses the day and the optional year around a month name. Without `month`, only a day is accepted. */
function parseDayAndYear(text: string, month: number | undefined): DateParts | undefined {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (numbers.length === 0) return {};
  const startsWithYear = (numbers[0]?.length ?? 0) > 2;
  const [day = '', year] = startsWithYear ? numbers.reverse() : numbers;
  const isValidDay = day.length <= 2 && Number(day) >= 1 && Number(day) <= 31;
  if (!isValidDay || numbers.length > (month ? 2 : 1)) return undefined;
  return { day: Number(day), month, year: parseYear(year) };
}

/** Returns the time in a cell such as `2027-04-12 06:00`. */
export const extractTimeSuffix = (text: string): string | undefined => TIME_SUFFIX.exec(text)?.[1];

/** False for `9-12`, `7.5` and `8`, which could also be times or hours. */
export function isDefiniteDate(date: PartialDate | null): boolean {
  if (date?.month === undefined) return false;
  return !date.separator || date.year !== undefined || date.weekdays !== undefined;
}

/** Parses `2027-04-12`, `12/04/27`, `Mon 12.4.`, `April 12th`, `MO 12`, `12` and `Monday`. */
export const parsePartialDate: DateParser = (text) => {
  if (text === '' || text.length > MAX_DATE_LENGTH) return null;
  const normalized = normalizeText(text).replace(TIME_SUFFIX, '').replace(ORDINAL_SUFFIX, '$1');
  const words = (normalized.match(/[a-z]+/g) ?? []).filter((word) => !isDateStopWord(word));

  // "Mar" also abbreviates Tuesday, so it is the month only if the cell has no other month.
  const monthName = words.find((word) => word !== 'mar' && parseMonthName(word));
  const numericDate = monthName ? undefined : parseNumericDate(normalized);
  const monthIndex = numericDate || !hasDigits(normalized) ? -1 : words.lastIndexOf(monthName ?? 'mar');
  const parts = numericDate ?? parseDayAndYear(normalized, parseMonthName(words[monthIndex] ?? ''));
  if (!parts) return null;

  const otherWords = words.filter((_, index) => index !== monthIndex);
  const matchingWeekdays = otherWords[0] ? parseWeekdayName(otherWords[0]) : [];
  const weekdays = matchingWeekdays.length > 0 ? matchingWeekdays : undefined;
  if (parts.day === undefined && !weekdays) return null;
  const date = { text, ...parts, weekdays };
  const hasUnknownWords = otherWords.length > (weekdays ? 1 : 0);
  return hasUnknownWords && !isDefiniteDate(date) ? null : date;
};
