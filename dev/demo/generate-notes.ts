import { addDays, toLocalDate, type IsoDate } from '@/models/dates/iso-date';
import type { Note } from '@/models/notes/note-schema';
import type { Dice } from './dice';

const TOPICS: (Pick<Note, 'title' | 'body' | 'tags' | 'priority'> & { dueIn?: number; steps?: string[] })[] =
  [
    {
      title: 'Fire drill',
      body: 'Meet in the car park at 10:00.',
      tags: ['safety'],
      priority: 'high',
      dueIn: 1,
      steps: ['Tell the night shift', 'Check the exits', 'Print the roll call'],
    },
    { title: 'Hand in timesheets', body: '', tags: ['payroll'], priority: 'normal', dueIn: 8 },
    { title: 'New lockers', body: 'Keys are at the front desk.', tags: ['building'], priority: 'low' },
    {
      title: 'First aid refresher',
      body: 'Two places are left.',
      tags: ['safety', 'training'],
      priority: 'normal',
      dueIn: 20,
    },
  ];

export function generateNotes(rounds: number, today: IsoDate, dice: Dice): Note[] {
  return Array.from({ length: rounds }, (_, round) =>
    TOPICS.map(({ dueIn, steps = [], ...note }) => ({
      id: dice.id(),
      ...note,
      ...(dueIn !== undefined && { dueDate: addDays(today, dueIn + round * 30) }),
      checklist: steps.map((text, index) => ({ text, done: index === 0 })),
      createdAt: toLocalDate(addDays(today, -dice.below(30))).toISOString(),
    })),
  ).flat();
}
