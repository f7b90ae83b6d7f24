import { compareCodes, groupBy } from '../lists';
import { nameKey } from '../typed-text';
import type { Note } from './note-schema';

export const includesTag = (tags: readonly string[], tag: string): boolean =>
  tags.some((other) => nameKey(other) === nameKey(tag));

/** Tags that differ only in case are one tag, spelt as it first appears. */
export const distinctTags = (tags: readonly string[]): string[] =>
  [...groupBy(tags, nameKey)].flatMap(([key, spellings]) => (key ? spellings.slice(0, 1) : []));

export const tagsInUse = (notes: readonly Note[]): string[] =>
  distinctTags(notes.flatMap(({ tags }) => tags)).sort((first, second) =>
    compareCodes(nameKey(first), nameKey(second)),
  );

/** Reads `safety, #first aid`. */
export const readTags = (text: string): string[] =>
  distinctTags(text.split(',').map((tag) => tag.replace(/^[\s#]+/, '').trimEnd()));
