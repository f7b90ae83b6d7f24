import type { CodeHint, SkippedEntry } from '@/models/importing/file-roster';
import { sumBy } from '@/models/lists';
import type { PartialDate } from '../values/parse-date';
import type { TitlePeriod } from '../values/parse-title';

/** The unparsed content of one person's day. */
export type RawContent = {
  /** Time ranges or a code. */
  text: string;
  /** The shift's name, if it has a cell of its own. */
  label?: string;
  /** `NaN` if the break cell is unparsable. */
  breakMin?: number;
  /** Set only if the file marks the row as work or rest, as Rotalark's exports do. */
  isRest?: boolean;
  is24Hour?: boolean;
  isAllDay?: boolean;
  /** See `TimeRange.earliestStart`. */
  earliestStart?: number;
  clockChangeMin?: number;
};

export type RawEntry = {
  /** 1-based. */
  rowNumber: number;
  person: string;
  date: PartialDate;
  endDate?: PartialDate;
  content: RawContent;
  note?: string;
};

/** The common output of the list, grid and calendar parsers. */
export type Layout = {
  entries: RawEntry[];
  /** Every date in the file in source order, including dates without entries. */
  dates: PartialDate[];
  skipped: SkippedEntry[];
  title: TitlePeriod;
  isGrid?: boolean;
  /** The code definitions in the sheet, by `nameKey`. */
  legend?: ReadonlyMap<string, CodeHint>;
};

export const MAX_ENTRY_DAYS = 366;

/** Approximates the length of a multi-day entry for whichever date order makes it shorter. */
function estimateDayCount({ date, endDate }: RawEntry): number {
  if (!endDate) return 1;
  const years = (endDate.year ?? 0) - (date.year ?? 0);
  const months = (endDate.month ?? 0) - (date.month ?? 0);
  const days = (endDate.day ?? 0) - (date.day ?? 0);
  const dayFirst = Math.abs(years * 365 + months * 30 + days);
  const monthFirst = date.separator ? Math.abs(years * 365 + days * 30 + months) : Infinity;
  return Math.max(1, Math.min(dayFirst, monthFirst, MAX_ENTRY_DAYS));
}

/** Estimates the number of entries after multi-day leave is expanded to one entry a day. */
export const countEntryDays = ({ entries }: Layout): number => sumBy(entries, estimateDayCount);
