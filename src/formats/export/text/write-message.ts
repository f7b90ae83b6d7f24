import { datesIn } from '@/models/dates/date-range';
import { capitalised, dotted } from '@/models/locale/formatters';
import { shiftTimes, type Wording } from '@/models/locale/wording';
import { dayEntries, type DayEntry } from '../day-entries';
import type { Roster } from '../roster';
import { ownerName, rosterTotals } from '../roster-wording';

/** One person's roster as a chat message. Empty days are listed too, so that none looks forgotten. */
export function writeMessage(
  roster: Roster,
  { wording, withNotes }: { wording: Wording; withNotes: boolean },
): string {
  const { t, format } = wording;
  const entriesOn = dayEntries(wording, roster);
  const phrase = ({ name, times, note }: DayEntry): string =>
    [name, times && shiftTimes(wording, { ...times, breakMin: 0 }), withNotes && note && `(${note.trim()})`]
      .filter(Boolean)
      .join(' ');
  const days = datesIn(roster.range).map(
    (date) => `${capitalised(format.date(date, 'short'))}: ${entriesOn(date).map(phrase).join('; ') || '–'}`,
  );
  const title = dotted(ownerName(roster) ?? t('exporting.shifts'), format.range(roster.range));
  return [title, '', ...days, '', rosterTotals(wording, roster)]
    .map((line) => line.replace(/[\r\n]+/g, ' '))
    .join('\n');
}
