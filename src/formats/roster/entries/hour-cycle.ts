import { spanMinutes } from '@/models/shifts/shift-time';
import type { RawContent, RawEntry } from '../layout/layout';
import { parseShiftCell } from '../values/parse-shift-cell';
import { ONE_PM, resolveTimeRange, type HourCycle, type TimeRange } from '../values/parse-time';
import type { Questions } from './questions';

const HOUR_CYCLES = ['h12', 'h24'] as const;

/** Durations between these bounds are rare, and usually a 12-hour range that was read as 24-hour. */
const IMPLAUSIBLE_MINUTES = { min: 16 * 60, max: 22 * 60 };

function hasImplausibleDuration(range: TimeRange): boolean {
  const minutes = spanMinutes(resolveTimeRange(range, 'h24'));
  return minutes > IMPLAUSIBLE_MINUTES.min && minutes < IMPLAUSIBLE_MINUTES.max;
}

function isAmbiguous(range: TimeRange): boolean {
  const h12 = resolveTimeRange(range, 'h12');
  const h24 = resolveTimeRange(range, 'h24');
  if (h12.start === h24.start && h12.end === h24.end) return false;
  return range.start.isShortForm || range.end.isShortForm || hasImplausibleDuration(range);
}

function getDistinctRanges(entries: readonly RawEntry[]): TimeRange[] {
  const contents = new Map<string, RawContent>();
  for (const { content } of entries)
    if (!content.is24Hour) contents.set(`${content.earliestStart} ${content.text || content.label}`, content);
  return [...contents.values()]
    .flatMap(({ text, label = '', earliestStart }) => parseShiftCell(text || label, earliestStart).shifts)
    .map(({ range }) => range);
}

/** Asks about ranges such as `9-5`. Suggests `h12` unless the file has 24-hour times elsewhere. */
export function getHourCycleQuestion(
  entries: readonly RawEntry[],
  answer?: HourCycle,
): Questions['hourCycle'] {
  const ranges = getDistinctRanges(entries);
  const has24HourTimes = ranges.some(({ start, end }) => Math.max(start.minutes, end.minutes) >= ONE_PM);
  const ambiguous = ranges.filter(
    (range) => isAmbiguous(range) && (!has24HourTimes || hasImplausibleDuration(range)),
  );
  const suggests12Hour = ({ start, end, earliestStart = 0 }: TimeRange): boolean =>
    (end.minutes < start.minutes || start.minutes < earliestStart) && (end.isShortForm || !has24HourTimes);
  const example = ambiguous.find(suggests12Hour) ?? ambiguous[0];
  if (!example) return undefined;
  return {
    example: example.text,
    choices: HOUR_CYCLES.map((value) => ({ value, preview: resolveTimeRange(example, value) })),
    value: answer ?? (suggests12Hour(example) ? 'h12' : 'h24'),
  };
}
