import type { Wording } from '../locale/wording';
import { REMINDER_LEAD_BOUNDS } from '../settings/settings';
import { isWithin, readDecimal } from '../typed-text';

/** Whole minutes within the bounds, or nothing. */
export function readLead(text: string): number | undefined {
  const minutes = readDecimal(text);
  return Number.isInteger(minutes) && isWithin(minutes, REMINDER_LEAD_BOUNDS) ? minutes : undefined;
}

/** 1 h 30 min before */
export const leadName = ({ t, format }: Wording, leadMin: number): string =>
  leadMin === 0 ? t('reminders.atStart') : t('reminders.before', { lead: format.duration(leadMin) });
