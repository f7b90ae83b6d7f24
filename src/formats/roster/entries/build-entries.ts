import { addDays, daysBetween, isIsoDate } from '@/models/dates/iso-date';
import type { EntryContent, RosterEntry, SkippedEntry, SkipReason } from '@/models/importing/file-roster';
import { perKey, perVersion } from '@/models/lists';
import { nameKey } from '@/models/typed-text';
import { formatExcerpt } from '../cells/sheet';
import type { Layout, RawContent, RawEntry } from '../layout/layout';
import type { HourCycle } from '../values/parse-time';
import { parseContent, type ContentResult } from './parse-content';
import type { ResolvedDates } from './resolve-dates';

type ContentParser = (raw: RawContent, endDayOffset: number | undefined) => ContentResult;

const getContentKey = perVersion((content: EntryContent) => JSON.stringify(content));

function getDateError(date: string | undefined): SkipReason | undefined {
  if (date === 'wrongWeekday') return date;
  return isIsoDate(date) ? undefined : 'invalidDate';
}

function createCachedContentParser(hourCycle: HourCycle): ContentParser {
  const cache = new Map<string, ContentResult>();
  return (raw, endDayOffset) => {
    const key = JSON.stringify(raw) + endDayOffset;
    const result = cache.get(key) ?? parseContent(raw, endDayOffset, hourCycle);
    cache.set(key, result);
    return result;
  };
}

/** Returns a function that maps names that differ only in case or spacing to their first spelling. */
function createNameNormalizer(): (name: string) => string {
  const spellingByKey = new Map<string, string>();
  return perKey((rawName: string) => {
    const name = rawName.replace(/\s+/g, ' ').normalize();
    const spelling = spellingByKey.get(nameKey(name)) ?? name;
    spellingByKey.set(nameKey(name), spelling);
    return spelling;
  });
}

/** Joins `20:00-24:00` with the next day's `0:00-8:00`. */
function joinOvernightShift(evening: EntryContent, morning: EntryContent): EntryContent | undefined {
  if (evening.kind !== 'shift' || morning.kind !== 'shift') return undefined;
  if (morning.start !== '00:00' || morning.end === '00:00' || morning.end > evening.start) return undefined;
  return { ...evening, end: morning.end, breakMin: evening.breakMin + morning.breakMin };
}

export function buildEntries(
  layout: Layout,
  resolvedDates: ResolvedDates,
  hourCycle: HourCycle,
): { entries: RosterEntry[]; skipped: SkippedEntry[] } {
  const entries: RosterEntry[] = [];
  const skipped: SkippedEntry[] = [];
  const entryKeys = new Set<string>();
  const eveningByNextDay = new Map<string, RosterEntry>();
  const parseCachedContent = createCachedContentParser(hourCycle);
  const normalizeName = createNameNormalizer();

  function addEntry(entry: RosterEntry, endsAt24 = false): SkipReason | undefined {
    const { person, date, content, note = '' } = entry;
    const key = date + person + getContentKey(content) + note;
    if (entryKeys.has(key)) return 'duplicate';
    entryKeys.add(key);

    const evening = layout.isGrid ? eveningByNextDay.get(date + person) : undefined;
    const overnight = evening && joinOvernightShift(evening.content, content);
    if (evening && overnight) evening.content = overnight;
    else entries.push(entry);
    if (endsAt24) eveningByNextDay.set(addDays(date, 1) + person, entry);
    return undefined;
  }

  function addRawEntry(raw: RawEntry): SkipReason | undefined {
    const startDate = resolvedDates.get(raw.date) ?? '';
    const endDate = raw.endDate && resolvedDates.get(raw.endDate);
    const dateError = getDateError(startDate) ?? (raw.endDate && getDateError(endDate));
    if (dateError) return dateError;
    const contents = parseCachedContent(
      raw.content,
      endDate === undefined ? undefined : daysBetween(startDate, endDate),
    );
    if (!contents.ok) return contents.error;

    let skipReason: SkipReason | undefined;
    for (const { dayOffset, content, endsAt24 } of contents.value) {
      const date = dayOffset === 0 ? startDate : addDays(startDate, dayOffset);
      if (dayOffset > 0 && !isIsoDate(date)) return 'invalidDate';
      const entry = {
        rowNumber: raw.rowNumber,
        person: normalizeName(raw.person),
        date,
        content,
        note: raw.note,
      };
      skipReason = addEntry(entry, endsAt24) ?? skipReason;
    }
    return skipReason;
  }

  for (const raw of layout.entries) {
    const reason = addRawEntry(raw);
    if (!reason) continue;
    const text = formatExcerpt([raw.person, raw.date.text, raw.content.label ?? '', raw.content.text]);
    skipped.push({ rowNumber: raw.rowNumber, text, reason });
  }
  return { entries, skipped };
}
