import { expect, it } from 'vitest';
import { aNote } from '../../../test/builders';
import { draftOfNote, noteOfDraft } from './note-draft';

const saved = (note, fields = {}) => noteOfDraft({ ...draftOfNote(note, '2026-09-01'), ...fields });

it('saves an untouched note as it was', () => {
  const full = aNote({ dueDate: '2026-09-05', tags: ['a, b'], checklist: [{ text: 'Call', done: true }] });
  for (const note of [aNote(), full]) expect(saved(note)).toStrictEqual(note);
});

it('takes a title of 1 to 80 characters', () => {
  const titles = ['  ', 'a', '🙂'.repeat(80), 'a'.repeat(81)];
  expect(titles.map((title) => saved(aNote(), { title }) !== undefined)).toEqual([false, true, true, false]);
});

it('keeps tags that were only typed, and drops blank checklist items', () => {
  const checklist = [' Call ', ' '].map((text, key) => ({ key, text, done: false }));
  expect(saved(aNote({ tags: ['Safety'] }), { typedTags: 'safety, #first aid ,,', checklist })).toMatchObject(
    {
      tags: ['Safety', 'first aid'],
      checklist: [{ text: 'Call', done: false }],
    },
  );
});
