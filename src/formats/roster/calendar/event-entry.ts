import { toClockTime } from '@/models/dates/clock-time';
import { toIsoDate, type IsoDate } from '@/models/dates/iso-date';
import { perKey } from '@/models/lists';
import type { RawContent, RawEntry } from '../layout/layout';
import { getDateParts, type PartialDate } from '../values/parse-date';
import { getTimestamp, type CalendarEvent, type EventTime } from './parse-event';
import { formatWallTime, MS_PER_DAY } from './time-zones';

type EntryFactory = (event: CalendarEvent, start: EventTime, rowNumber: number) => RawEntry;

const parseMatchingNumber = (text: string | undefined, pattern: RegExp): number | undefined =>
  text && pattern.test(text) ? Number(text) : undefined;

/** The X-ROTALARK properties come from Rotalark's own export. */
function getContentFields({ properties }: CalendarEvent): Omit<RawContent, 'text'> {
  const templateName = properties['x-rotalark-template'];
  if (templateName === undefined) return { label: properties.summary?.trim() };
  return {
    label: templateName,
    breakMin: parseMatchingNumber(properties['x-rotalark-break'], /^\d+$/),
    clockChangeMin: parseMatchingNumber(properties['x-rotalark-clock-change'], /^-?(30|60|120)$/),
    isRest: properties['x-rotalark-rest'] === 'TRUE',
  };
}

const getWallDurationMs = ({ start, end, durationMs }: CalendarEvent): number =>
  end ? end.wallTime - start.wallTime : durationMs;

function getEndTimestamp(event: CalendarEvent, start: EventTime): number {
  if (!event.end) return getTimestamp(start) + event.durationMs;
  // An RDATE may be in another zone than DTSTART, and then its end is too.
  const { toTimestamp } = event.end.toTimestamp === event.start.toTimestamp ? start : event.end;
  return toTimestamp(start.wallTime + getWallDurationMs(event));
}

/** Returns a function that converts one occurrence of an event to an entry in the device's time zone. */
export function createEntryFactory(): EntryFactory {
  const getDate = perKey((date: IsoDate): PartialDate => ({ text: date, ...getDateParts(date) }));
  const getLocalDate = perKey((timestamp: number) => getDate(toIsoDate(new Date(timestamp))));
  const getLocalTime = perKey((timestamp: number) => toClockTime(new Date(timestamp)));
  const getWallDate = (wallTime: number): PartialDate => getDate(formatWallTime(wallTime).slice(0, 10));

  return (event, start, rowNumber) => {
    const person = event.properties['x-rotalark-employee']?.trim() ?? '';
    const note = event.properties.description;
    const fields = getContentFields(event);
    // Outlook writes an all-day event with times: from midnight in its zone, or the same instant in UTC.
    const isAllDay = event.properties['x-microsoft-cdo-alldayevent']?.toUpperCase() === 'TRUE';
    if (start.isDateOnly || (isAllDay && start.wallTime % MS_PER_DAY === 0)) {
      // An all-day event's DTEND is exclusive.
      const lastDay = start.wallTime + Math.max(0, getWallDurationMs(event) - MS_PER_DAY);
      const content = { ...fields, text: '' };
      return {
        rowNumber,
        person,
        note,
        date: getWallDate(start.wallTime),
        endDate: getWallDate(lastDay),
        content,
      };
    }
    const from = getTimestamp(start);
    const to = getEndTimestamp(event, start);
    const content = {
      ...fields,
      text: `${getLocalTime(from)} - ${getLocalTime(to)}`,
      is24Hour: true,
      isAllDay,
    };
    return { rowNumber, person, note, date: getLocalDate(from), endDate: getLocalDate(to), content };
  };
}
