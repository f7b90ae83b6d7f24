export const IMPORT_LIMITS = {
  megabytes: 30,
  unpackedMegabytes: 60,
  cells: 1_500_000,
  entries: 100_000,
  people: 1_000,
  recurrences: 10_000,
};

type FormatErrorCode =
  | 'notText'
  | 'notWorkbook'
  | 'damaged'
  | 'unknownFormat'
  | 'unknownVersion'
  | 'invalid'
  | 'unclosedQuote'
  | 'noDates'
  | 'noShifts'
  | 'unreadable';

export type ImportError = {
  code: FormatErrorCode | keyof typeof IMPORT_LIMITS;
  /** A JSON path such as `shifts.12.date`, or a 1-based row number. */
  location?: string;
};
