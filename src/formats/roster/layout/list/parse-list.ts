import type { SkipReason } from '@/models/importing/file-roster';
import { perKey } from '@/models/lists';
import {
  formatExcerpt,
  getColumn,
  getNonEmptyCells,
  hasDigits,
  type Row,
  type Rows,
} from '../../cells/sheet';
import { classifyKeyword, isSummaryLabel } from '../../keywords/cell-keywords';
import { getMatchRatio } from '../../scoring';
import type { DateParser, PartialDate } from '../../values/parse-date';
import { parseTitlePeriod } from '../../values/parse-title';
import type { Layout, RawContent } from '../layout';
import { getMonthOffsets } from '../month-offsets';
import { convertDecimalTimes } from './decimal-times';
import { convertToDeviceZone, createRowParser } from './list-row';
import { findListTables, type ListTable } from './list-tables';
import { getSectionNames } from './section-names';

type TableEntries = Pick<Layout, 'entries' | 'dates' | 'skipped'>;

/** Repeats a date or name that appears only on the first row of its group. Occasional gaps stay empty. */
function fillDown(values: string[], contentsByRow: readonly RawContent[][]): string[] {
  const present = getNonEmptyCells(values);
  const gapCount = values.filter((value, index) => !value && contentsByRow[index]?.length).length;
  const isGrouped = gapCount >= Math.max(2, present.length) && new Set(present).size === present.length;
  if (!isGrouped) return values;
  let current = '';
  return values.map((value) => (current = value || current));
}

/** Converts weekday names to offsets in one week. The week starts on Monday unless the first row is a Sunday. */
function readWeekdays(texts: readonly string[], parseDate: DateParser): (PartialDate | null)[] {
  const startsOnSunday = parseDate(texts.find(Boolean) ?? '')?.weekdays?.[0] === 7;
  return texts.map(
    perKey((text: string) => {
      const date = parseDate(text);
      // "Do" is Thursday here, because Spanish abbreviates Sunday as "Dom".
      const weekday = text.length > 1 ? date?.weekdays?.[0] : undefined;
      return weekday
        ? { text, weekdays: [weekday], dayOffset: startsOnSunday ? weekday % 7 : weekday - 1 }
        : null;
    }),
  );
}

function readDates(
  { columns, body }: ListTable,
  texts: string[],
  parseDate: DateParser,
): (PartialDate | null)[] {
  if (columns.date === columns.weekday) return readWeekdays(texts, parseDate);
  const includesStartTime = columns.timePairs[0]?.start === columns.date;
  const distinctDates = [...new Set(texts)].map(parseDate).filter((date) => date?.day);
  const hasDayNumbers = getMatchRatio(distinctDates, (date) => !date?.month) > 0.5;
  const getParserForWeekday = perKey((weekday: string) =>
    perKey((text: string) => {
      const date = parseDate(includesStartTime ? convertToDeviceZone(text) : text);
      if (!date?.day) return null;
      // Between "lun 18" and "mer 20", "mar 19" is a Tuesday and not a day in March.
      if (hasDayNumbers && /^mar\W+\d+$|^\d+\W+mar$/i.test(text)) return { text, day: date.day };
      return { ...date, weekdays: date.weekdays ?? parseDate(weekday)?.weekdays };
    }),
  );
  const weekdays = columns.weekday < 0 ? [] : getColumn(body, columns.weekday);
  return texts.map((text, index) => getParserForWeekday(weekdays[index] ?? '')(text));
}

/** Day numbers restart for each person, so only a single person's list can continue into the next month. */
function addListMonthOffsets(
  dates: (PartialDate | null)[],
  people: readonly string[],
): (PartialDate | null)[] {
  if (dates.some((date) => date?.month) || new Set(getNonEmptyCells(people)).size > 1) return dates;
  const offsets = getMonthOffsets(dates);
  return dates.map((date, index) => date && { ...date, monthOffset: offsets[index] });
}

function readNames(table: ListTable, sheetRows: Rows, dates: readonly (PartialDate | null)[]): string[] {
  const { columns, body, bodyStart } = table;
  if (columns.person.length > 0)
    return body.map((row) => getNonEmptyCells(columns.person.map((column) => row[column] ?? '')).join(' '));
  const dateTexts = dates.flatMap((date) => date?.text ?? []);
  return getSectionNames(sheetRows, new Set(dateTexts).size < dateTexts.length).slice(bodyStart);
}

function readTable(table: ListTable, sheetRows: Rows, parseDate: DateParser): TableEntries {
  const { columns, header, body, bodyStart } = table;
  const contentsByRow = convertDecimalTimes(table).map(createRowParser(columns, parseDate));
  const parsedDates = readDates(table, fillDown(getColumn(body, columns.date), contentsByRow), parseDate);
  const people = fillDown(readNames(table, sheetRows, parsedDates), contentsByRow);
  const dates = addListMonthOffsets(parsedDates, people);
  const hasPeople = people.some(Boolean);
  const getKeywordKind = perKey(classifyKeyword);
  const includesEndTime = columns.timePairs[0]?.end === columns.endDate;
  const parseEndDate = perKey((text: string) =>
    parseDate(includesEndTime ? convertToDeviceZone(text) : text),
  );
  const isHeaderOrSummary = (row: Row): boolean =>
    formatExcerpt(row) === formatExcerpt(header) || row.some(isSummaryLabel);

  function validateRow(row: Row, person: string): SkipReason | undefined {
    const endDate = row[columns.endDate] ?? '';
    if (hasDigits(endDate) && !parseEndDate(endDate)?.month) return 'invalidDate';
    if (getKeywordKind(row[columns.status] ?? '') === 'cancelled') return 'cancelled';
    return hasPeople && (!person || getKeywordKind(person) === 'unassigned') ? 'noPerson' : undefined;
  }

  const result: TableEntries = { entries: [], dates: dates.filter((date) => date !== null), skipped: [] };
  body.forEach((row, index) => {
    const rowNumber = bodyStart + index + 1;
    const skipRow = (reason: SkipReason): void =>
      void result.skipped.push({ rowNumber, text: formatExcerpt(row), reason });
    const contents = contentsByRow[index] ?? [];
    const person = people[index] ?? '';
    const date = dates[index];
    const note = row[columns.note];
    if (contents.length === 0) {
      if (date && (note || /[1-9]/.test(row[columns.hours] ?? ''))) skipRow('noTimes');
      return;
    }
    if (!date) {
      if (!isHeaderOrSummary(row)) skipRow(row[columns.date] ? 'invalidDate' : 'noDate');
      return;
    }
    const reason = validateRow(row, person);
    if (reason) return skipRow(reason);
    const endDate = parseEndDate(row[columns.endDate] ?? '') ?? undefined;
    for (const content of contents) result.entries.push({ rowNumber, person, date, endDate, content, note });
  });
  return result;
}

/** Parses a sheet that has one row per shift. */
export function parseList(
  rows: Rows,
  fallbackTitles: readonly string[],
  parseDate: DateParser,
): Layout | undefined {
  const tables = findListTables(rows, parseDate);
  if (!tables[0]) return undefined;
  const titles = rows.slice(0, Math.max(0, tables[0].bodyStart - 1)).flat();
  const results = tables.map((table) => readTable(table, rows, parseDate));
  return {
    entries: results.flatMap(({ entries }) => entries),
    dates: results.flatMap(({ dates }) => dates),
    skipped: results.flatMap(({ skipped }) => skipped),
    title: parseTitlePeriod([...titles, ...fallbackTitles]),
  };
}
