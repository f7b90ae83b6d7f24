import { clockTimeAt, MINUTES_PER_DAY } from '@/models/dates/clock-time';
import type { Times } from '@/models/shifts/shift-time';

type ParsedTime = {
  /** Minutes since midnight, before `meridiem` is applied. */
  minutes: number;
  meridiem?: 'a' | 'p';
  /** True for `9`, `11` and `5:30`, and false for `09` and `11:00`. */
  isShortForm: boolean;
};

export type TimeRange = {
  text: string;
  /** The offset of `text` in the cell. */
  index: number;
  start: ParsedTime;
  end: ParsedTime;
  /** On a 12-hour clock, a start before this minute of the day is PM. */
  earliestStart?: number;
};

/** How to read times without AM or PM: `9-5` ends at 17:00 in `h12` and at 05:00 in `h24`. */
export type HourCycle = 'h12' | 'h24';

const MAX_TIME_LENGTH = 40;
const HALF_DAY_MINUTES = 12 * 60;
const ONE_AM = 60;
const SIX_AM = 6 * 60;
export const ONE_PM = 13 * 60;

// TIME has four capture groups: hour, minute, the letter of "am" or "pm", and a bare "a" or "p".
const DIGITS = String.raw`(\d\d?)(?:(?:[:.h]| h )?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?(?!\d)`;
const UNIT = '(?: ?(?:uhr|hrs|hs|h)(?![a-z]))?';
const MERIDIEM = String.raw`(?:(?: ?([ap])\.? ?m\.?|([ap]))(?![a-z\d]))?`;
const TIME = DIGITS + UNIT + MERIDIEM;
const RANGE_SEPARATOR = '-+>?|~|>|→|to|till?|until|bis|alle|a las|hasta|a|à';

const SINGLE_TIME = new RegExp(`^${TIME}$`, 'i');
const TIME_RANGE = new RegExp(String.raw`(?<!\d[:.]?)${TIME}\s*(?:${RANGE_SEPARATOR})\s*${TIME}`, 'gi');
const TIME_PAIR = new RegExp(String.raw`(?<!\d[:.]?)${TIME}(?:\s*[/_]\s*|\s+)${TIME}`, 'gi');

/** Normalizes dashes, spaces, `8,30` and the words for noon and midnight. Line breaks are kept. */
export const normalizeTimeText = (text: string): string =>
  text
    .normalize()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(\d),(00|30|45)\b/g, '$1:$2')
    .replace(/(12 ?)?\b(noon|midday)\b(?= ?(-|to))|(?<=(-|to) ?)(12 ?)?(noon|midday)\b/gi, '12pm')
    .replace(/(12 ?)?\b(midnight|mezzanotte|mitternacht|medianoche|minuit)\b/gi, '12am');

function parseTimeGroups([hour = '', minute, longMeridiem, shortMeridiem]: (string | undefined)[]):
  ParsedTime | undefined {
  const minutes = Number(hour) * 60 + Number(minute ?? 0);
  if (minutes > MINUTES_PER_DAY) return undefined;
  const meridiem = (longMeridiem ?? shortMeridiem)?.toLowerCase() as ParsedTime['meridiem'];
  return {
    minutes,
    meridiem: Number(hour) <= 12 ? meridiem : undefined,
    isShortForm: hour.length === 1 || (!minute && !hour.startsWith('0')),
  };
}

function applyMeridiem({ minutes, meridiem }: ParsedTime): number {
  if (!meridiem) return minutes;
  return (minutes % HALF_DAY_MINUTES) + (meridiem === 'p' ? HALF_DAY_MINUTES : 0);
}

/** Returns the minute of the day for a cell that holds exactly one time, and otherwise `NaN`. */
export function parseTime(text: string): number {
  if (text.length > MAX_TIME_LENGTH) return NaN;
  const match = SINGLE_TIME.exec(normalizeTimeText(text));
  const time = match && parseTimeGroups(match.slice(1));
  return time ? applyMeridiem(time) : NaN;
}

export const isTime = (text: string): boolean => !Number.isNaN(parseTime(text));

/** Detects consecutive numbers after a word, as in "Ward 3-4". */
function isNumberRange({ text, index, start, end }: TimeRange, cell: string): boolean {
  const difference = Math.abs(end.minutes - start.minutes);
  return (
    /^\d+\W\d+$/.test(text) && difference > 0 && difference <= 60 && /[a-z] ?$/i.test(cell.slice(0, index))
  );
}

function matchRanges(pattern: RegExp, cell: string): TimeRange[] {
  return [...cell.matchAll(pattern)].flatMap((match) => {
    const start = parseTimeGroups(match.slice(1, 5));
    const end = parseTimeGroups(match.slice(5));
    if (!start || !end) return [];
    const range = { text: match[0], index: match.index, start, end };
    return isNumberRange(range, cell) ? [] : range;
  });
}

/** Finds `9-17`, `9h30 à 17h`, `3:30p - 12a`, `0700-1900`, `8/14` and `08:00 16:00` in normalized text. */
export function findTimeRanges(cell: string): TimeRange[] {
  const ranges = matchRanges(TIME_RANGE, cell);
  const pairs = matchRanges(TIME_PAIR, cell).filter(({ text }) => {
    const bothHaveMinutes = /[:.h].*[:.h]|\d{4}\D+\d{4}/is.test(text);
    const isSlashPair = /^[\d.:/_ -]+$/.test(cell) && /[/_]/.test(text);
    return bothHaveMinutes || isSlashPair;
  });
  return pairs.length > ranges.length ? pairs : ranges;
}

const isValid12HourTime = ({ minutes }: ParsedTime): boolean => minutes >= ONE_AM && minutes < ONE_PM;

const toTimes = (start: number, end: number): Times => ({ start: clockTimeAt(start), end: clockTimeAt(end) });

export function resolveTimeRange(range: TimeRange, hourCycle: HourCycle): Times {
  const start = applyMeridiem(range.start);
  const end = applyMeridiem(range.end);
  const hasBothMeridiems = range.start.meridiem && range.end.meridiem;
  if (hasBothMeridiems || !isValid12HourTime(range.start) || !isValid12HourTime(range.end))
    return toTimes(start, end);

  // A missing meridiem is chosen so that the shift lasts at most 12 hours.
  const duration = (end - start + 2 * MINUTES_PER_DAY) % HALF_DAY_MINUTES || HALF_DAY_MINUTES;
  if (range.end.meridiem) return toTimes(end - duration, end);
  if (range.start.meridiem) return toTimes(start, start + duration);
  if (hourCycle === 'h24') return toTimes(start, end);

  // `2-10` starts at 14:00, and the second range of `9-1, 6-10` starts at 18:00.
  const isTooEarly = start < (range.earliestStart ?? 0) || (start < SIX_AM && end > start);
  const offset = isTooEarly && start < HALF_DAY_MINUTES ? HALF_DAY_MINUTES : 0;
  return toTimes(start + offset, start + offset + duration);
}
