import { datesIn } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { capitalised, dotted } from '@/models/locale/formatters';
import { shiftTimes, type Wording } from '@/models/locale/wording';
import { dayEntries, type DayEntry } from '../day-entries';
import type { Roster } from '../roster';
import { getOwnerName, rosterTotals } from '../roster-wording';

type Options = { wording: Wording; withNotes: boolean };
type MessageDay = { date: IsoDate; day: string; plans: string; isWorked: boolean };

const oneLine = (text: string): string => text.replace(/[\r\n]+/g, ' ');

/** Empty days are listed too, so that none looks forgotten. */
export function messageDays(roster: Roster, { wording, withNotes }: Options): MessageDay[] {
  const entriesOn = dayEntries(wording, roster);
  const phrase = ({ name, times, note }: DayEntry): string =>
    [name, times && shiftTimes(wording, { ...times, breakMin: 0 }), withNotes && note && `(${note.trim()})`]
      .filter(Boolean)
      .join(' ');
  return datesIn(roster.range).map((date) => {
    const entries = entriesOn(date);
    return {
      date,
      day: capitalised(wording.format.date(date, 'short')),
      plans: oneLine(entries.map(phrase).join('; ')) || '–',
      isWorked: entries.some(({ kind }) => kind === 'work'),
    };
  });
}

/** One person's roster as a chat message. */
export function writeMessage(roster: Roster, options: Options): string {
  const { t, format } = options.wording;
  const title = dotted(getOwnerName(t, roster) ?? t('exporting.shifts'), format.range(roster.range));
  const days = messageDays(roster, options).map(({ day, plans }) => `${day}: ${plans}`);
  return [oneLine(title), '', ...days, '', rosterTotals(options.wording, roster)].join('\n');
}
