import { characterCount } from '../typed-text';

export const NOTE_TITLE_LENGTH = 80;
export const NOTE_PRIORITIES = ['low', 'normal', 'high'] as const;

export const isNoteTitle = (title: string): boolean =>
  title.trim() !== '' && characterCount(title.trim()) <= NOTE_TITLE_LENGTH;
