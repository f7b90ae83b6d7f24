import ICAL from 'ical.js';
import { perKey } from '@/models/lists';

/** A local date and time, encoded as the timestamp that it would have in UTC. */
export type WallTime = number;

/** Converts a wall time in one time zone to a timestamp. */
export type ZoneConverter = (wallTime: WallTime) => number;

/** Returns `null` for an unknown TZID. */
export type ZoneLookup = (zoneId: string) => ZoneConverter | null;

export const MS_PER_DAY = 86_400_000;

export const formatWallTime = (wallTime: WallTime): string => new Date(wallTime).toISOString().slice(0, 19);

export const convertFromUtc: ZoneConverter = (wallTime) => wallTime;

export const convertFromDeviceZone: ZoneConverter = (wallTime) => {
  const time = new Date(wallTime);
  return new Date(
    time.getUTCFullYear(),
    time.getUTCMonth(),
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
  ).getTime();
};

function createZoneFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return undefined;
  }
}

function getUtcOffsetMs(formatter: Intl.DateTimeFormat, timestamp: number): number {
  const [day, month = 0, year = 0, hour = 0, minute] =
    formatter.format(timestamp).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour % 24, minute, new Date(timestamp).getUTCSeconds()) - timestamp;
}

function createIanaConverter(zoneId: string): ZoneConverter | undefined {
  const formatter = createZoneFormatter(zoneId);
  if (!formatter) return undefined;
  // RFC 5545: a time that a DST transition skips or repeats uses the offset from before the transition.
  return perKey((wallTime: WallTime) => {
    const withEarlierOffset = wallTime - getUtcOffsetMs(formatter, wallTime - MS_PER_DAY);
    const withLaterOffset = wallTime - getUtcOffsetMs(formatter, withEarlierOffset);
    const isLaterOffsetValid = withLaterOffset + getUtcOffsetMs(formatter, withLaterOffset) === wallTime;
    return isLaterOffsetValid ? withLaterOffset : withEarlierOffset;
  });
}

function createVtimezoneConverter(vtimezone: string | undefined): ZoneConverter | undefined {
  // Real transitions are yearly. ical.js does not terminate on more frequent rules.
  if (!vtimezone || /FREQ=(?!YEARLY)|BY(HOUR|MINUTE|SECOND)=\d+,/i.test(vtimezone)) return undefined;
  const zone = new ICAL.Timezone(ICAL.Component.fromString(vtimezone));
  return perKey(
    (wallTime: WallTime) =>
      wallTime - zone.utcOffset(ICAL.Time.fromDateTimeString(formatWallTime(wallTime))) * 1000,
  );
}

/** Resolves IANA names through `Intl`, and other names, such as Outlook's, through the file's VTIMEZONE components. */
export function createZoneLookup(vtimezones: readonly string[]): ZoneLookup {
  const findVtimezone = (zoneId: string): string | undefined =>
    vtimezones.find((text) => ICAL.Component.fromString(text).getFirstPropertyValue('tzid') === zoneId);
  return perKey((zoneId: string) => {
    const iana = createIanaConverter(zoneId);
    if (iana && zoneId.includes('/')) return iana;
    return createVtimezoneConverter(findVtimezone(zoneId)) ?? iana ?? null;
  });
}
