import type { IsoDate } from '@/models/dates/iso-date';
import type { SkippedEntry, SkipReason } from '@/models/importing/file-roster';
import { groupBy } from '@/models/lists';
import { fail, succeed, type Result } from '@/models/result';
import { inSteps, SHIFTS_PER_STEP } from '../../export/in-steps';
import type { ReportProgress } from '../../progress';
import { formatExcerpt } from '../cells/sheet';
import { IMPORT_LIMITS, type ImportError } from '../import-limits';
import type { Layout, RawEntry } from '../layout/layout';
import { convertToDeviceZone } from '../layout/list/list-row';
import { createEntryFactory } from './event-entry';
import { parseEvent } from './parse-event';
import { getOccurrences, hasUnboundedRule } from './recurrence';
import { createZoneLookup } from './time-zones';

type ComponentText = { lineNumber: number; text: string };

/** A rule without occurrences is slow to evaluate, so it counts as this many towards the recurrence limit. */
const INVALID_RULE_COST = 100;

/** Components are parsed separately, so that an invalid one has a line number and does not affect the others. */
function splitComponents(text: string, name: string): ComponentText[] {
  const markers = [...text.matchAll(new RegExp(`^(BEGIN|END):${name}`, 'gim'))];
  const components: ComponentText[] = [];
  let lineNumber = 1;
  let nextLineBreak = text.indexOf('\n');
  markers.forEach((marker, index) => {
    if (marker[1]?.toUpperCase() !== 'BEGIN') return;
    while (nextLineBreak >= 0 && nextLineBreak < marker.index) {
      lineNumber++;
      nextLineBreak = text.indexOf('\n', nextLineBreak + 1);
    }
    components.push({
      lineNumber,
      text: `${text.slice(marker.index, markers[index + 1]?.index)}END:${name}`,
    });
  });
  return components;
}

/** Converts `20270403T140000` to `2027-04-03 14:00`, and a UTC value to the device's time zone. */
function formatStartValue(value: string): string {
  const text = value.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d)\d*/, ' $1:$2');
  return convertToDeviceZone(text);
}

const unescapeText = (value: string): string =>
  value.replace(/\\([,;\\n])/gi, (_, character: string) => character.replace(/n/i, ' '));

/** Reads the component's text directly, because a skipped event may not be parsable. */
function toSkippedEntry({ lineNumber, text }: ComponentText, reason: SkipReason): SkippedEntry {
  const unfolded = text.replace(/\r?\n[ \t]/g, '');
  const summary = /^SUMMARY.*?:(.*)/im.exec(unfolded)?.[1] ?? '';
  const start = /^DTSTART.*:(.*)/im.exec(unfolded)?.[1] ?? '';
  return {
    rowNumber: lineNumber,
    text: formatExcerpt([unescapeText(summary), formatStartValue(start)]),
    reason,
  };
}

/** Converts bare CR line breaks and removes trailing spaces. A space before a folded line is content and stays. */
const normalizeLines = (text: string): string =>
  text.replace(/\r(?!\n)/g, '\n').replace(/(?<! ) +(?=\r?\n(?![ \t]))/g, '');

export async function parseCalendar(
  rawText: string,
  today: IsoDate,
  report: ReportProgress,
): Promise<Result<Layout, ImportError>> {
  const text = normalizeLines(rawText);
  if (!/END:VCALENDAR/i.test(text.trimEnd().slice(-200))) return fail({ code: 'damaged' });
  const components = splitComponents(text, 'VEVENT');
  if (components.length > IMPORT_LIMITS.entries) return fail({ code: 'entries' });
  const findZone = createZoneLookup(splitComponents(text, 'VTIMEZONE').map((component) => component.text));
  const batches = await inSteps(components, SHIFTS_PER_STEP, report, (batch) =>
    batch.map((component) => ({ component, parsed: parseEvent(component.text, findZone) })),
  );
  const results = batches.flat();
  const overrides = results.flatMap(({ parsed }) =>
    parsed.ok && parsed.value.recurrenceId ? parsed.value : [],
  );
  const overridesByUid = groupBy(overrides, ({ properties }) => properties.uid);

  const createEntry = createEntryFactory();
  const todayWallTime = Date.parse(today);
  const entries: RawEntry[] = [];
  const skipped: SkippedEntry[] = [];
  let recurrenceCount = 0;
  for (const { component, parsed } of results) {
    if (!parsed.ok || parsed.value.properties.status?.toUpperCase() === 'CANCELLED') {
      skipped.push(toSkippedEntry(component, parsed.ok ? 'cancelled' : parsed.error));
      continue;
    }
    const event = parsed.value;
    const overridden = overridesByUid
      .get(event.properties.uid)
      ?.flatMap(({ recurrenceId }) => recurrenceId ?? []);
    const starts = getOccurrences(event, overridden ?? [], todayWallTime);
    if (event.rrule || event.rdates.length > 0)
      recurrenceCount += starts.ok ? starts.value.length : INVALID_RULE_COST;
    if (recurrenceCount > IMPORT_LIMITS.recurrences) return fail({ code: 'recurrences' });
    if (!starts.ok) {
      skipped.push(toSkippedEntry(component, starts.error));
      continue;
    }
    if (hasUnboundedRule(event)) skipped.push(toSkippedEntry(component, 'unboundedRecurrence'));
    for (const start of starts.value) entries.push(createEntry(event, start, component.lineNumber));
  }
  return succeed({ entries, dates: entries.map(({ date }) => date), skipped, title: {} });
}
