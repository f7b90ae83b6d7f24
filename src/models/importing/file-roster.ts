import type { DateRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import type { Times } from '../shifts/shift-time';

export type FileShift = Times & {
  breakMin: number;
  /** The template name. It is empty for a custom shift, and `undefined` if the file has no names. */
  name?: string;
  colorHex?: string;
  icon?: string;
  isRest?: boolean;
  clockChangeMin?: number;
};

export type EntryContent =
  | ({ kind: 'shift' } & FileShift)
  | ({ kind: 'permit' } & Times)
  /** Text without times, such as `F` or `Vacation`. */
  | { kind: 'code'; code: string };

export type RosterEntry = {
  /** 1-based. */
  rowNumber: number;
  /** Empty if the file has no names. */
  person: string;
  date: IsoDate;
  /** Entries with equal content may share one object. */
  content: EntryContent;
  note?: string;
};

export type SkipReason =
  | 'noDate'
  | 'invalidDate'
  | 'wrongWeekday'
  | 'noTimes'
  | 'noEnd'
  | 'invalidTimes'
  | 'convertedToDate'
  | 'invalidBreak'
  | 'invalidDuration'
  | 'noPerson'
  | 'onlyNumbers'
  | 'duplicate'
  | 'cancelled'
  | 'unknownCode'
  | 'unknownZone'
  | 'invalidEvent'
  | 'invalidRecurrence'
  | 'unboundedRecurrence';

export type SkippedEntry = { rowNumber: number; text: string; reason: SkipReason };

export type CodeHint = { kind: 'rest' | 'vacation' | 'sick' } | ({ kind: 'times'; breakMin: number } & Times);

/** The format-independent content of an import file. */
export type FileRoster = {
  entries: RosterEntry[];
  people: string[];
  /** The dates that the file covers. Replace clears them. */
  range: DateRange | undefined;
  skipped: SkippedEntry[];
  /** Suggested meanings of the file's codes, by `nameKey`. */
  hints: Map<string, CodeHint>;
};
