import { checksumOf } from '@/formats/stored/checksum';
import { monthRange, type IsoMonth } from '@/models/dates/date-range';
import { addDays, toLocalDate } from '@/models/dates/iso-date';
import { formatEventMarker, type CalendarEvent } from '@/models/system-calendar/shift-event';
import type { FoundEvent, SystemCalendar } from '../ports/system-calendar';
import type { EventLedger } from './event-ledger';

// Covers a 24-hour shift on the month's last day that was written in any other time zone.
const MARGIN_DAYS = 3;

export type MirrorTarget = { system: SystemCalendar; ledger: EventLedger; calendarId: string | undefined };

/** `recheck` writes the event even if its shift has not changed, which brings back one that the user deleted. */
export type WantedEvent = { event: CalendarEvent; recheck: boolean };

const stampOf = ({ title, start, end }: CalendarEvent): string =>
  checksumOf(`${start.getTime()} ${end.getTime()} ${title}`);

/** Goes by the mark where the id fails: it was never saved, or a sync or a reinstall has lost it. */
function eventFinder(
  { system, calendarId }: MirrorTarget,
  month: IsoMonth,
): (shiftId: string, eventId?: string) => Promise<string | undefined> {
  const { from, to } = monthRange(month);
  let listed: FoundEvent[] | undefined;
  return async (shiftId, eventId) => {
    const isOurs = (event?: FoundEvent): boolean =>
      event?.notes.includes(formatEventMarker(month, shiftId)) ?? false;
    if (eventId !== undefined && isOurs(await system.find(eventId))) return eventId;
    if (calendarId === undefined) return undefined;
    listed ??= await system.list(
      calendarId,
      toLocalDate(addDays(from, -MARGIN_DAYS)),
      toLocalDate(addDays(to, MARGIN_DAYS)),
    );
    return listed.find(isOurs)?.id;
  };
}

/** Makes one month's events match `wanted`, which goes by shift id. It may be cut short anywhere and run again. */
export async function mirrorMonth(
  target: MirrorTarget,
  month: IsoMonth,
  wanted: ReadonlyMap<string, WantedEvent>,
  onProgress: (share: number) => void,
): Promise<void> {
  const { system, ledger, calendarId } = target;
  const entries = new Map(ledger.months.get(month));
  const stale = [...new Set([...entries.keys(), ...wanted.keys()])].filter((shiftId) => {
    const want = wanted.get(shiftId);
    return !want || want.recheck || entries.get(shiftId)?.stamp !== stampOf(want.event);
  });
  if (stale.length === 0) return;

  // Noted first, so that no event can exist that the ledger has never heard of.
  for (const shiftId of stale) entries.set(shiftId, { eventId: entries.get(shiftId)?.eventId });
  await ledger.saveMonth(month, entries);

  const findEvent = eventFinder(target, month);
  for (const [index, shiftId] of stale.entries()) {
    const event = wanted.get(shiftId)?.event;
    let eventId = await findEvent(shiftId, entries.get(shiftId)?.eventId);
    if (event && calendarId !== undefined) {
      if (eventId === undefined) eventId = await system.create(calendarId, event);
      else await system.update(eventId, event);
      entries.set(shiftId, { eventId, stamp: stampOf(event) });
    } else {
      if (eventId !== undefined) await system.remove(eventId);
      entries.delete(shiftId);
    }
    onProgress((index + 1) / stale.length);
  }
  await ledger.saveMonth(month, entries);
}
