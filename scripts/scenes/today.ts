import type { PlannerData } from '@/models/planner-data';
import { tap, type Scene } from '../browser/scene';

const DUE_DATES = ['2027-01-07', '2027-01-04'];

const withDueNotes = (data: PlannerData): PlannerData => ({
  ...data,
  notes: data.notes.map((note, index) => ({ ...note, dueDate: DUE_DATES[index] ?? note.dueDate })),
});

const withTwoOnEachShift = (data: PlannerData): PlannerData => ({
  ...data,
  templates: data.templates.map((template) => ({ ...template, cover: [2, 2, 2, 2, 2, 2, 2] })),
  holidays: [{ id: 'feast', name: 'Town feast', date: '2027-01-07', recurring: false }],
});

export default [
  { name: 'today-empty', path: '/today', data: 'empty' },
  { name: 'today-solo', path: '/today', data: 'solo' },
  { name: 'today-team', path: '/today', data: 'team' },
  {
    name: 'today-short',
    path: '/today',
    data: 'team',
    adjust: (data) => withDueNotes(withTwoOnEachShift(data)),
  },
  {
    name: 'today-new-team',
    path: '/today',
    data: 'empty',
    adjust: (data) => ({ ...data, settings: { ...data.settings, teamMode: true } }),
  },
  { name: 'board-empty', path: '/board', data: 'empty' },
  { name: 'board-list', path: '/board', data: 'solo', adjust: withDueNotes },
  { name: 'board-new', path: '/board/edit', data: 'empty' },
  { name: 'board-edit', path: '/board', data: 'solo', act: (page) => tap(page, /Fire drill/) },
] satisfies Scene[];
