import { hoursToMinutes } from '@/models/dates/clock-time';
import { sumBy } from '@/models/lists';
import { spanMinutes } from '@/models/shifts/shift-time';
import { readDecimal, readHours } from '@/models/typed-text';
import { hasDigits } from '../cells/sheet';
import { classifyKeyword } from '../keywords/cell-keywords';
import { findTimeRanges, normalizeTimeText, resolveTimeRange } from './parse-time';

/** A number below this value is read as hours, unless the cell or its column header has a unit. */
const MIN_BREAK_MINUTES = 5;

const HOURS_AND_MINUTES =
  /^(?:([\d.,]+) ?(?:h|hrs?|hours?|std|or[ae]|horas?|heures?)\.? ?)?(?:([\d.,]+) ?(?:mn?|mins?|minut[a-z]+|')?\.?)?$/i;

/** Returns the minutes in `30`, `30 min`, `0:30`, `0.5`, `1h 15m` or `12:00-12:30`, and otherwise `NaN`. */
export function parseBreak(cell: string, isInMinutes: boolean = false): number {
  if (!hasDigits(cell)) return /^[-–—/.\s]*$/.test(cell) || classifyKeyword(cell) === 'no' ? 0 : NaN;
  // `0.30` and `0,45` are hours and minutes. As decimal hours they would be 18 and 27 minutes.
  const [, hours, minutes] =
    /^(\d\d?):(\d\d)(?::\d\d)?$/.exec(cell) ?? /^([0-4])[.,](15|30?|45)$/.exec(cell) ?? [];
  if (minutes) return hoursToMinutes(readHours(`${hours}:${minutes.padEnd(2, '0')}`));

  const decimal = readDecimal(cell);
  if (decimal >= 0)
    return isInMinutes || decimal >= MIN_BREAK_MINUTES ? Math.round(decimal) : hoursToMinutes(decimal);

  const text = normalizeTimeText(cell);
  const duration = HOURS_AND_MINUTES.exec(text);
  if (duration)
    return hoursToMinutes(readDecimal(duration[1] ?? '0')) + Math.round(readDecimal(duration[2] ?? '0'));

  const ranges = text.includes('-') ? findTimeRanges(text) : [];
  return ranges.length > 0 ? sumBy(ranges, (range) => spanMinutes(resolveTimeRange(range, 'h12'))) : NaN;
}
