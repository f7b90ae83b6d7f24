import { isClockTime } from '@/models/dates/clock-time';
import { isIsoDate } from '@/models/dates/iso-date';
import type { Formatters } from '@/models/locale/formatters';
import { cutToLength } from '@/models/typed-text';

const MAX_EXCERPT_LENGTH = 120;
const ISO_DATE_TIME = /\b(\d{4}-\d\d-\d\d)\b(?: (\d\d:\d\d)(?= ·|$))?/g;

/** Localizes the ISO dates that the workbook and calendar readers produce. An invalid date stays unchanged. */
export function formatSkippedText(text: string, format: Formatters): string {
  const localized = text.replace(/\s+/g, ' ').replace(ISO_DATE_TIME, (match, date: string, time?: string) => {
    if (!isIsoDate(date)) return match;
    const dateText = format.date(date, 'withYear');
    if (!time) return dateText;
    return `${dateText}, ${isClockTime(time) ? format.time(time) : time}`;
  });
  return cutToLength(localized, MAX_EXCERPT_LENGTH);
}
