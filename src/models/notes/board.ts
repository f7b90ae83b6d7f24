import { daysBetween, type IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import { nameKey } from '../typed-text';
import { NOTE_PRIORITIES } from './note';
import type { Note } from './note-schema';
import { includesTag } from './tags';

export type Urgency = 'done' | 'overdue' | 'today' | 'tomorrow' | 'later';

const AFTER_EVERY_DATE = '9999';

/** A note whose checklist is all ticked is no longer due. */
export function urgencyOf({ dueDate, checklist }: Note, today: IsoDate): Urgency | undefined {
  if (checklist.length > 0 && checklist.every(({ done }) => done)) return 'done';
  if (!dueDate) return undefined;
  if (dueDate < today) return 'overdue';
  return (['today', 'tomorrow'] as const)[daysBetween(today, dueDate)] ?? 'later';
}

const inBoardOrder = (first: Note, second: Note): number =>
  NOTE_PRIORITIES.indexOf(second.priority) - NOTE_PRIORITIES.indexOf(first.priority) ||
  compareCodes(first.dueDate ?? AFTER_EVERY_DATE, second.dueDate ?? AFTER_EVERY_DATE) ||
  compareCodes(second.createdAt, first.createdAt);

/** "cafe" finds "Café". */
const searchable = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

function holdsWords({ title, body, tags, checklist }: Note, words: readonly string[]): boolean {
  if (words.length === 0) return true;
  const text = searchable(
    [title, body, ...tags.map((tag) => `#${tag}`), ...checklist.map((item) => item.text)].join('\n'),
  );
  return words.every((word) => text.includes(word));
}

/** The notes that carry the tag and hold every word: by priority, then due date, then newest first. */
export function findNotes(
  notes: readonly Note[],
  { tag, search = '' }: { tag?: string; search?: string },
): Note[] {
  const words = searchable(search).match(/\S+/g) ?? [];
  return notes
    .filter((note) => (tag === undefined || includesTag(note.tags, tag)) && holdsWords(note, words))
    .sort(inBoardOrder);
}

export const notesThatAre = (urgency: Urgency, notes: readonly Note[], today: IsoDate): Note[] =>
  notes.filter((note) => urgencyOf(note, today) === urgency).sort(inBoardOrder);

export const withItemTicked = (note: Note, position: number, done: boolean): Note => ({
  ...note,
  checklist: note.checklist.map((item, index) => (index === position ? { ...item, done } : item)),
});
