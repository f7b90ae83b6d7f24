import { describe, expect, it } from 'vitest';
import { aNote } from '../../../test/builders';
import { findNotes, urgencyOf, withItemTicked } from './board';
import { tagsInUse } from './tags';

const TODAY = '2026-09-01';
const titles = (notes, filter = {}) => findNotes(notes, filter).map(({ title }) => title);

it('sorts by priority, then due date, then newest first', () => {
  const notes = [
    aNote({ title: 'low', priority: 'low', dueDate: '2026-01-01' }),
    aNote({ title: 'old' }),
    aNote({ title: 'new', createdAt: '2026-09-02T08:00:00.000Z' }),
    aNote({ title: 'later', dueDate: '2026-10-01' }),
    aNote({ title: 'sooner', dueDate: '2026-09-05' }),
    aNote({ title: 'high', priority: 'high' }),
  ];
  expect(titles(notes)).toEqual(['high', 'sooner', 'later', 'new', 'old', 'low']);
});

describe('finding notes', () => {
  const notes = [
    aNote({ title: 'Café (front)', body: 'Descale it', tags: ['Kitchen'] }),
    aNote({ title: 'Drill', tags: ['safety', 'kitchen'], checklist: [{ text: 'Check exits', done: false }] }),
  ];

  it('takes tags that differ only in case as one', () => {
    expect(tagsInUse(notes)).toEqual(['Kitchen', 'safety']);
    expect(titles(notes, { tag: 'Kitchen' })).toHaveLength(2);
    expect(titles(notes, { tag: 'safety', search: 'descale' })).toEqual([]);
  });

  it.each([
    ['DESCALE cafe', ['Café (front)']],
    ['(', ['Café (front)']],
    ['exits', ['Drill']],
    ['#safety', ['Drill']],
    ['drill descale', []],
  ])('searches for %s', (search, found) => {
    expect(titles(notes, { search })).toEqual(found);
  });
});

it('is overdue from the day after its date, until its checklist is ticked', () => {
  const dates = ['2026-08-31', TODAY, '2026-09-02', '2026-09-03', undefined];
  expect(dates.map((dueDate) => urgencyOf(aNote({ dueDate }), TODAY))).toEqual([
    'overdue',
    'today',
    'tomorrow',
    'later',
    undefined,
  ]);
  const note = aNote({
    dueDate: '2026-08-31',
    checklist: [
      { text: 'Call', done: true },
      { text: 'Call', done: false },
    ],
  });
  expect(urgencyOf(note, TODAY)).toBe('overdue');
  expect(urgencyOf(withItemTicked(note, 1, true), TODAY)).toBe('done');
});
