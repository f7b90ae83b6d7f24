import ICAL from 'ical.js';
import { fail, succeed, type Result } from '@/models/result';
import { IMPORT_LIMITS } from '../import-limits';
import { getTimestamp, parseEventTime, type CalendarEvent, type EventTime } from './parse-event';
import { formatWallTime, MS_PER_DAY, type WallTime } from './time-zones';

const UNBOUNDED_RULE_DAYS = 366;
const SUPPORTED_FREQUENCIES: unknown[] = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const MAX_INTERVAL = 366;
const MAX_REJECTED_CANDIDATES = 1_000;

/** `ICAL.RecurIterator.next` does not terminate on a rule without occurrences, such as 30 February. */
class BoundedRecurIterator extends ICAL.RecurIterator {
  private rejectedCount = 0;

  override check_contracting_rules(): boolean {
    const isMatch = Boolean(super.check_contracting_rules());
    this.rejectedCount = isMatch ? 0 : this.rejectedCount + 1;
    if (this.rejectedCount > MAX_REJECTED_CANDIDATES)
      throw new RangeError(`RRULE matched none of ${MAX_REJECTED_CANDIDATES} consecutive candidates`);
    return isMatch;
  }
}

export const hasUnboundedRule = ({ rrule }: CalendarEvent): boolean =>
  !!rrule && !rrule.count && !rrule.until;

function getLastTimestamp(event: CalendarEvent, today: WallTime): number {
  if (hasUnboundedRule(event))
    return Math.max(today, event.start.wallTime) + UNBOUNDED_RULE_DAYS * MS_PER_DAY;
  const until = parseEventTime(event.rrule?.until, event.start.toTimestamp);
  if (!until) return Infinity;
  return until.isDateOnly ? until.toTimestamp(until.wallTime + MS_PER_DAY) - 1 : getTimestamp(until);
}

/** Expands the rule in wall time, so that 06:00 stays 06:00 across a DST transition. Throws for an unsupported rule. */
function expandRule(event: CalendarEvent, today: WallTime): EventTime[] {
  const { until: _, ...rule } = event.rrule ?? {};
  if (!SUPPORTED_FREQUENCIES.includes(rule.freq) || Number(rule.interval) > MAX_INTERVAL)
    throw new RangeError(`Unsupported RRULE: FREQ=${rule.freq}, INTERVAL=${rule.interval}`);
  const lastTimestamp = getLastTimestamp(event, today);
  const iterator = new BoundedRecurIterator({
    rule: ICAL.Recur.fromData(rule),
    dtstart: ICAL.Time.fromDateTimeString(formatWallTime(event.start.wallTime)),
  });

  const starts: EventTime[] = [];
  while (starts.length <= IMPORT_LIMITS.recurrences) {
    const next = iterator.next();
    if (!next) break;
    const start = {
      ...event.start,
      wallTime: Date.UTC(next.year, next.month - 1, next.day, next.hour, next.minute),
    };
    if (getTimestamp(start) > lastTimestamp) break;
    starts.push(start);
  }
  return starts;
}

function removeExcluded(starts: EventTime[], excluded: readonly EventTime[]): EventTime[] {
  if (excluded.length === 0) return starts;
  const getDayNumber = ({ wallTime }: EventTime): number => Math.floor(wallTime / MS_PER_DAY);
  const days = new Set(
    excluded.filter(({ isDateOnly }) => isDateOnly || starts[0]?.isDateOnly).map(getDayNumber),
  );
  const timestamps = new Set(excluded.map(getTimestamp));
  return starts.filter((start) => !days.has(getDayNumber(start)) && !timestamps.has(getTimestamp(start)));
}

/** Returns the start of each occurrence, without EXDATEs and without the `overridden` occurrences. */
export function getOccurrences(
  event: CalendarEvent,
  overridden: readonly EventTime[],
  today: WallTime,
): Result<EventTime[], 'invalidRecurrence'> {
  if (event.recurrenceId) return succeed([event.start]);
  try {
    const starts = event.rrule ? expandRule(event, today) : [event.start];
    return succeed(removeExcluded(starts.concat(event.rdates), event.exdates.concat(overridden)));
  } catch {
    return fail('invalidRecurrence');
  }
}
