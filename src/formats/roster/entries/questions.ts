import type { DateRange } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import type { Times } from '@/models/shifts/shift-time';
import type { HourCycle } from '../values/parse-time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type Question<Value, Preview> = {
  /** An ambiguous cell from the file. */
  example?: string;
  /** `preview` is the result of choosing `value`. */
  choices: { value: Value; preview: Preview }[];
  /** The user's answer, or the suggested one, or `undefined` if there is neither. */
  value: Value | undefined;
};

/** The ambiguities that the file's content does not resolve. */
export type Questions = {
  sheet?: Question<number, string>;
  dateOrder?: Question<DateOrder, IsoDate>;
  /** The missing year, month or week, identified by its first day. */
  period?: Question<IsoDate, DateRange>;
  hourCycle?: Question<HourCycle, Times>;
};

export type Answers = { [Key in keyof Questions]?: NonNullable<Questions[Key]>['value'] };
