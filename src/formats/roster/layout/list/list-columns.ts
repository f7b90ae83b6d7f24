import { normalizeText } from '@/models/importing/normalize-text';
import {
  countColumns,
  getColumn,
  getNonEmptyCells,
  hasDigits,
  hasLetters,
  type Row,
  type Rows,
} from '../../cells/sheet';
import {
  classifyHeader,
  getHeaderStem,
  getNameColumns,
  isAssignmentHeader,
  type ColumnRole,
} from '../../keywords/column-keywords';
import { isWeekLabel } from '../../keywords/date-keywords';
import { findMaxBy, getMatchRatio } from '../../scoring';
import { extractTimeSuffix, isDefiniteDate, type DateParser } from '../../values/parse-date';
import { hasTimeRange } from '../../values/parse-shift-cell';
import { isTime } from '../../values/parse-time';

/** Column indexes. A missing column is -1. */
export type ListColumns = {
  date: number;
  endDate: number;
  weekday: number;
  person: number[];
  /** A split shift has two pairs. */
  timePairs: { start: number; end: number }[];
  /** Columns with a start and an end in one cell. */
  timeRanges: number[];
  shift: number;
  hours: number;
  breaks: number[];
  isBreakInMinutes: boolean;
  breakStart: number;
  breakEnd: number;
  absence: number;
  type: number;
  status: number;
  allDay: number;
  note: number;
};

/** A list's header with its first rows. */
type Sample = { header: Row; roles: (ColumnRole | undefined)[]; rows: Rows; parseDate: DateParser };
type CellPredicate = (text: string) => unknown;

const SAMPLE_ROW_COUNT = 300;

/** `undefined` selects the columns with an unrecognised header. */
function getColumnsByRole({ roles }: Sample, ...expectedRoles: (ColumnRole | undefined)[]): number[] {
  return expectedRoles.flatMap((role) => [...roles.keys()].filter((column) => roles[column] === role));
}

const getValues = ({ rows }: Sample, column: number): string[] => getNonEmptyCells(getColumn(rows, column));

const filterByAnyValue = (sample: Sample, columns: number[], predicate: CellPredicate): number[] =>
  columns.filter((column) => getValues(sample, column).some((text) => predicate(text)));

const filterByMostValues = (sample: Sample, columns: number[], predicate: CellPredicate): number[] =>
  columns.filter((column) => getMatchRatio(getValues(sample, column), (text) => predicate(text)) > 0.5);

/** Accepts `12/04`, but not `8.30`, which is more likely a time. */
function filterDateColumns(sample: Sample, columns: number[]): number[] {
  return filterByAnyValue(sample, columns, (text) => {
    const date = sample.parseDate(text);
    return isDefiniteDate(date) || (date?.month && !/^\d+\.\d+$/.test(text));
  });
}

function findTimeColumns(sample: Sample, role: 'start' | 'end'): number[] {
  const columns = getColumnsByRole(sample, role);
  const dateColumns = filterDateColumns(sample, columns);
  const timeColumns = columns.filter((column) => !dateColumns.includes(column));
  const filledColumns = filterByAnyValue(sample, timeColumns, isTime);
  const candidates =
    filledColumns.length > 0
      ? filledColumns
      : [...filterByAnyValue(sample, dateColumns, extractTimeSuffix), ...timeColumns];
  // "Start 2" is the second half of a split shift, but "Clock in" after "Start" repeats the same shift.
  const stems = candidates.map((column) => getHeaderStem(sample.header[column] ?? ''));
  return candidates.filter((_, index) => stems[index] === stems[0]);
}

function findTimePairs(sample: Sample): ListColumns['timePairs'] {
  const ends = findTimeColumns(sample, 'end');
  let starts = findTimeColumns(sample, 'start');
  if (starts.length === 0)
    starts = filterByMostValues(sample, getColumnsByRole(sample, 'times'), isTime).slice(0, 1);
  if (starts.length === 0 && ends.length > 0)
    starts = filterByAnyValue(sample, getColumnsByRole(sample, 'date'), extractTimeSuffix);
  return starts.slice(0, ends.length || 1).map((start, index) => ({ start, end: ends[index] ?? -1 }));
}

/** "Break 2" adds to "Break 1", but "Total break" or a repeated header states the same break again. */
function findBreakColumns(sample: Sample): number[] {
  const columns = getColumnsByRole(sample, 'break');
  const headers = columns.map((column) => normalizeText(sample.header[column] ?? ''));
  const stems = headers.map((header) => header.replace(/[^a-z]/g, ''));
  return columns.filter(
    (_, index) => stems[index] === stems[0] && headers.indexOf(headers[index] ?? '') === index,
  );
}

function findDateColumn(sample: Sample, allowsUnlabelled: boolean): number | undefined {
  const { parseDate } = sample;
  const unlabelled = allowsUnlabelled ? getColumnsByRole(sample, undefined) : [];
  return (
    filterDateColumns(sample, getColumnsByRole(sample, 'date', 'start'))[0] ??
    filterByMostValues(sample, unlabelled, (text) => isDefiniteDate(parseDate(text)))[0] ??
    filterByMostValues(sample, getColumnsByRole(sample, 'date'), (text) => parseDate(text)?.day)[0]
  );
}

function findWeekdayColumn(sample: Sample): number | undefined {
  const isWeekdayName = (text: string): boolean => !!sample.parseDate(text) && !sample.parseDate(text)?.day;
  return filterByMostValues(sample, getColumnsByRole(sample, 'date'), isWeekdayName)[0];
}

function findRangeColumns(sample: Sample, allowsUnlabelled: boolean): number[] {
  const labelled = filterByAnyValue(
    sample,
    getColumnsByRole(sample, 'times', 'hours', 'shift'),
    hasTimeRange,
  );
  const [first] = labelled;
  if (first !== undefined) return labelled.filter((column) => sample.roles[column] === sample.roles[first]);
  return allowsUnlabelled
    ? filterByMostValues(sample, getColumnsByRole(sample, undefined), hasTimeRange)
    : [];
}

/** Finds the people under an unrecognised header: a leading text column, or one that tells a date's rows apart. */
function inferPersonColumns(sample: Sample, dateColumn: number, unusedColumns: number[]): number[] {
  const { header, roles, rows, parseDate } = sample;
  const candidates = unusedColumns.filter((column) => !isAssignmentHeader(header[column] ?? ''));
  const leading = candidates.filter((column) => column < dateColumn && header[column] && !roles[column]);
  const isName = (text: string): boolean => hasLetters(text) && !hasDigits(text) && !parseDate(text);
  const nameColumns = filterByMostValues(sample, leading, isName);
  if (nameColumns.length > 0) return nameColumns.slice(0, 1);

  const countDistinctPerDate = (column: number): number =>
    new Set(rows.map((row) => `${row[dateColumn]}\n${row[column]}`)).size;
  const repeating = candidates.filter((column) => new Set(getColumn(rows, column)).size < rows.length);
  const column = findMaxBy(repeating, countDistinctPerDate);
  return column !== undefined && countDistinctPerDate(column) >= 2 * countDistinctPerDate(dateColumn)
    ? [column]
    : [];
}

function findPersonColumns(sample: Sample, dateColumn: number, unusedColumns: number[]): number[] {
  const nameColumns = getNameColumns(sample.roles);
  if (nameColumns.length > 0) return nameColumns;
  const idColumn = sample.roles.indexOf('personId');
  return idColumn >= 0 ? [idColumn] : inferPersonColumns(sample, dateColumn, unusedColumns);
}

/** The header gives a column's role. Its values decide whether a "Start" column holds dates, times or both. */
export function detectListColumns(header: Row, body: Rows, parseDate: DateParser): ListColumns | undefined {
  const rows = body.slice(0, SAMPLE_ROW_COUNT).filter((row) => getNonEmptyCells(row).length > 1);
  const roles = Array.from({ length: countColumns([header, ...rows]) }, (_, column) =>
    classifyHeader(header[column] ?? ''),
  );
  const sample = { header, roles, rows, parseDate };
  const hasNames = getNameColumns(roles).length > 0;
  const timePairs = findTimePairs(sample);
  const timeRanges = findRangeColumns(sample, hasNames && timePairs.length === 0);
  const weekday = findWeekdayColumn(sample);
  // Weekdays can replace the dates only in a list of a single week.
  const isSingleWeek =
    (hasNames || timePairs.length + timeRanges.length > 0) && !header.map(normalizeText).some(isWeekLabel);
  const date =
    findDateColumn(sample, hasNames || timePairs.length > 0) ?? (isSingleWeek ? weekday : undefined);
  // Next to start and end columns, a shift column is a label even if it holds ranges such as "6-14".
  const timeColumns = timePairs.length > 0 ? timePairs.map(({ start }) => start) : timeRanges;
  const codeColumns = filterByMostValues(
    sample,
    getColumnsByRole(sample, 'times'),
    (text) => !/^\d/.test(text),
  );
  const shift =
    [...getColumnsByRole(sample, 'shift'), ...codeColumns].find((column) => !timeColumns.includes(column)) ??
    -1;
  const hasContent =
    timeColumns.length > 0 || shift >= 0 || roles.includes('absence') || roles.includes('type');
  if (date === undefined || !hasContent) return undefined;

  const usedColumns = [date, shift, ...timeRanges];
  const unusedColumns = getColumnsByRole(sample, undefined, 'shift').filter(
    (column) => !usedColumns.includes(column),
  );
  return {
    date,
    endDate: filterDateColumns(sample, getColumnsByRole(sample, 'end'))[0] ?? -1,
    weekday: weekday ?? -1,
    person: findPersonColumns(sample, date, unusedColumns),
    timePairs,
    timeRanges,
    shift,
    hours: roles.indexOf('hours'),
    breaks: findBreakColumns(sample),
    isBreakInMinutes: /min/i.test(header[roles.indexOf('break')] ?? ''),
    breakStart: roles.indexOf('breakStart'),
    breakEnd: roles.indexOf('breakEnd'),
    absence: roles.indexOf('absence'),
    type: roles.indexOf('type'),
    status: roles.indexOf('status'),
    allDay: roles.indexOf('allDay'),
    note: roles.indexOf('note'),
  };
}
