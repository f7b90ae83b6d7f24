import ICAL from 'ical.js';
import { isIsoDate } from '@/models/dates/iso-date';
import type { SkipReason } from '@/models/importing/file-roster';
import { fail, succeed, type Result } from '@/models/result';
import {
  convertFromDeviceZone,
  convertFromUtc,
  type WallTime,
  type ZoneConverter,
  type ZoneLookup,
} from './time-zones';

type JCalProperty = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

export type EventTime = { wallTime: WallTime; toTimestamp: ZoneConverter; isDateOnly: boolean };

export type CalendarEvent = {
  start: EventTime;
  end: EventTime | undefined;
  durationMs: number;
  rrule: Record<string, unknown> | undefined;
  rdates: EventTime[];
  exdates: EventTime[];
  /** The occurrence of a recurring event that this event overrides. */
  recurrenceId: EventTime | undefined;
  /** The first value of every other property, by lower-case name. */
  properties: Partial<Record<string, string>>;
};

const TIME_PROPERTIES = new Set(['dtstart', 'dtend', 'rdate', 'exdate', 'recurrence-id']);

export const getTimestamp = ({ wallTime, toTimestamp }: EventTime): number => toTimestamp(wallTime);

/** Tolerates a missing `VALUE=DATE` and missing seconds, which some programs omit. */
export function parseEventTime(value: unknown, toTimestamp: ZoneConverter): EventTime | undefined {
  const text = String(value);
  const date = text.slice(0, 10);
  const time = /^T\d\d:\d\d/.exec(text.slice(10))?.[0];
  const wallTime = isIsoDate(date) ? Date.parse(`${date}${time ?? 'T00:00'}:00Z`) : NaN;
  if (Number.isNaN(wallTime)) return undefined;
  return { wallTime, toTimestamp: text.endsWith('Z') ? convertFromUtc : toTimestamp, isDateOnly: !time };
}

function readProperties(
  jCal: readonly JCalProperty[],
  findZone: ZoneLookup,
): Result<CalendarEvent, SkipReason> {
  const times: Partial<Record<string, EventTime[]>> = {};
  const properties: CalendarEvent['properties'] = {};
  let rrule: CalendarEvent['rrule'];
  for (const property of jCal) {
    const { 0: name, 1: parameters, 2: type, 3: firstValue } = property;
    if (name === 'rrule') rrule = firstValue as CalendarEvent['rrule'];
    if (!TIME_PROPERTIES.has(name)) {
      if (typeof firstValue === 'string') properties[name] ??= firstValue;
      continue;
    }
    const toTimestamp = parameters.tzid ? findZone(parameters.tzid) : convertFromDeviceZone;
    if (!toTimestamp) return fail('unknownZone');
    if (parameters.range || type === 'period') return fail('invalidRecurrence');
    for (const value of property.slice(3)) {
      const time = parseEventTime(value, toTimestamp);
      if (!time) return fail('invalidDate');
      (times[name] ??= []).push(time);
    }
  }

  const start = times.dtstart?.[0];
  if (!start) return fail('noDate');
  return succeed({
    start,
    end: times.dtend?.[0],
    durationMs: properties.duration ? ICAL.Duration.fromString(properties.duration).toSeconds() * 1000 : 0,
    rrule,
    rdates: times.rdate ?? [],
    exdates: times.exdate ?? [],
    recurrenceId: times['recurrence-id']?.[0],
    properties,
  });
}

/** Parses the text of one VEVENT component. */
export function parseEvent(text: string, findZone: ZoneLookup): Result<CalendarEvent, SkipReason> {
  try {
    return readProperties(ICAL.parse(text)[1] as JCalProperty[], findZone);
  } catch {
    return fail('invalidEvent');
  }
}
