import type { IsoDate } from '../dates/iso-date';
import { isNoteTitle } from './note';
import type { Note } from './note-schema';
import { distinctTags, readTags } from './tags';

/** The key tells the rows apart while they are added and removed. */
export type DraftItem = Note['checklist'][number] & { key: number };

export type NoteDraft = Omit<Note, 'checklist' | 'dueDate'> & {
  checklist: DraftItem[];
  isDue: boolean;
  dueDate: IsoDate;
  /** Typed, but not yet turned into tags. */
  typedTags: string;
};

export const blankNote = (id: string, now: Date): Note => ({
  id,
  title: '',
  body: '',
  tags: [],
  priority: 'normal',
  checklist: [],
  createdAt: now.toISOString(),
});

export const draftOfNote = (note: Note, today: IsoDate): NoteDraft => ({
  ...note,
  checklist: note.checklist.map((item, key) => ({ ...item, key })),
  isDue: note.dueDate !== undefined,
  dueDate: note.dueDate ?? today,
  typedTags: '',
});

export const tagsOfDraft = ({ tags, typedTags }: NoteDraft): string[] =>
  distinctTags([...tags, ...readTags(typedTags)]);

/** Nothing while the title is empty or too long. Blank checklist items are left out. */
export function noteOfDraft(draft: NoteDraft): Note | undefined {
  const { id, title, body, priority, isDue, dueDate, checklist, createdAt } = draft;
  if (!isNoteTitle(title)) return undefined;
  return {
    id,
    title: title.trim(),
    body: body.trim(),
    tags: tagsOfDraft(draft),
    priority,
    ...(isDue && { dueDate }),
    checklist: checklist.map(({ text, done }) => ({ text: text.trim(), done })).filter(({ text }) => text),
    createdAt,
  };
}
