import { clockTimeAt, hoursToMinutes, toClockTime } from '@/models/dates/clock-time';
import { toIsoDate } from '@/models/dates/iso-date';
import { perKey, sumBy } from '@/models/lists';
import { readHours } from '@/models/typed-text';
import { hasDigits, hasLetters, type Row } from '../../cells/sheet';
import { classifyKeyword, isAbsenceKind } from '../../keywords/cell-keywords';
import { parseBreak } from '../../values/parse-break';
import { extractTimeSuffix, isDefiniteDate, type DateParser } from '../../values/parse-date';
import { joinTimeCells } from '../../values/parse-shift-cell';
import { isTime, parseTime } from '../../values/parse-time';
import type { RawContent } from '../layout';
import type { ListColumns } from './list-columns';

const ZONED_TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)[\d:.]* ?(?:Z|UTC|([+-]\d\d):?(\d\d))$/i;
const PADDED_24_HOUR_RANGE = /^\d\d:\d\d - \d\d:\d\d$/;

/** Outside the shift and absence columns, shorter keywords such as "U" or "Do" are too ambiguous. */
const MIN_ABSENCE_WORD_LENGTH = 3;

/** Converts a timestamp with a UTC offset to the device's time zone. Other text is returned unchanged. */
export function convertToDeviceZone(text: string): string {
  const match = ZONED_TIMESTAMP.exec(text);
  // Without seconds, "06:00-14:00" is a time range and not an offset.
  if (!match || / \d\d:\d\d ?-/.test(text)) return text;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const instant = new Date(`${date}T${time}:00${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(instant.getTime()) ? text : `${toIsoDate(instant)} ${toClockTime(instant)}`;
}

/** `workedHours` excludes the break. */
function computeEndTime(start: string, workedHours: string, breakMin: number): string {
  const hours = readHours(workedHours);
  if (!isTime(start) || !(hours > 0 && hours <= 24)) return '';
  return clockTimeAt(parseTime(start) + hoursToMinutes(hours) + (breakMin || 0));
}

const getCell = (row: Row, column: number): string => (column < 0 ? '' : (row[column] ?? ''));

/** Returns a function that extracts a row's shifts or code. It caches by cell text, because lists repeat their values. */
export function createRowParser(columns: ListColumns, parseDate: DateParser): (row: Row) => RawContent[] {
  const getKeywordKind = perKey(classifyKeyword);
  const getBreakMinutes = perKey((text: string) => parseBreak(text, columns.isBreakInMinutes));
  const getTime = perKey((text: string) =>
    isDefiniteDate(parseDate(text)) ? (extractTimeSuffix(convertToDeviceZone(text)) ?? '') : text,
  );
  const getRangeJoiner = perKey((start: string) => perKey((end: string) => joinTimeCells(start, end)));
  const joinRange = (start: string, end: string): string => getRangeJoiner(start)(end);
  const isAbsenceWord = (text: string): boolean => isAbsenceKind(getKeywordKind(text)) && hasLetters(text);

  function readBreak(row: Row): number {
    const range = joinRange(getCell(row, columns.breakStart), getCell(row, columns.breakEnd));
    const cells = columns.breaks.map((column) => getCell(row, column));
    return cells.some(Boolean) ? sumBy(cells, getBreakMinutes) : getBreakMinutes(range);
  }

  function readTimeTexts(row: Row, breakMin: number): string[] {
    const pairs = columns.timePairs.map((pair) => {
      const start = getTime(getCell(row, pair.start));
      if (pair.end >= 0) return joinRange(start, getTime(getCell(row, pair.end)));
      return joinRange(start, computeEndTime(start, getCell(row, columns.hours), breakMin));
    });
    return (pairs.some(Boolean) ? pairs : columns.timeRanges.map((column) => getCell(row, column))).filter(
      Boolean,
    );
  }

  function readLabel(row: Row): string {
    const absence = getCell(row, columns.absence);
    if (hasLetters(absence) && getKeywordKind(absence) !== 'no') return absence;
    const type = getCell(row, columns.type);
    return [type, getCell(row, columns.status)].find(isAbsenceWord) ?? (getCell(row, columns.shift) || type);
  }

  /** Timesheets often put "Vacation" in a remarks column. */
  const findAbsenceWord = (row: Row): string | undefined =>
    row.find(
      (text, column) =>
        text.length >= MIN_ABSENCE_WORD_LENGTH && !columns.person.includes(column) && isAbsenceWord(text),
    );

  return (row) => {
    const type = getCell(row, columns.type);
    const shiftName = getCell(row, columns.shift);
    if (getKeywordKind(type) === 'rest' && hasLetters(type))
      return [{ text: '', label: shiftName, isRest: true }];

    const breakMin = readBreak(row);
    const texts = readTimeTexts(row, breakMin);
    const [firstText = ''] = texts;
    if (getKeywordKind(type) === 'work' && texts.length === 1) {
      const is24Hour = PADDED_24_HOUR_RANGE.test(firstText);
      return [{ text: firstText, label: shiftName, breakMin, isRest: false, is24Hour }];
    }

    const timedTexts = texts.filter(hasDigits);
    if (timedTexts.length === 0) {
      const label = readLabel(row) || findAbsenceWord(row);
      return label || firstText ? [{ text: firstText, label }] : [];
    }
    const label = readLabel(row);
    const isAllDay = getKeywordKind(getCell(row, columns.allDay)) === 'yes';
    return timedTexts.map((text, index) => ({ text, label, isAllDay, breakMin: index === 0 ? breakMin : 0 }));
  };
}
