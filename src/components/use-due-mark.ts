import type { Meaning } from '@/design-system/tokens';
import { yearOf } from '@/models/dates/iso-date';
import { urgencyOf, type Urgency } from '@/models/notes/board';
import type { Note } from '@/models/notes/note-schema';
import { useToday } from '@/store/hooks';
import { useWording } from './use-wording';

const MEANINGS: Partial<Record<Urgency, Meaning>> = {
  done: 'success',
  overdue: 'danger',
  today: 'warning',
  tomorrow: 'warning',
};

/** How a note's due date reads today. */
export function useDueMark(note: Note): { label: string; meaning?: Meaning } | undefined {
  const { t, format } = useWording();
  const today = useToday();
  const urgency = urgencyOf(note, today);
  const { dueDate = today } = note;
  const date = format.date(dueDate, yearOf(dueDate) === yearOf(today) ? 'dayMonthShort' : 'withYear');
  return urgency && { label: t(`board.due.${urgency}`, { date }), meaning: MEANINGS[urgency] };
}
