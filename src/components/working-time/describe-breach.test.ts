import { expect, it } from 'vitest';
import { translationsFor } from '@/content/translator';
import { createFormatters } from '@/models/locale/formatters';
import { breachesCausedBy } from '@/models/working-time/breaches';
import { DEFAULT_WORK_LIMITS } from '@/models/working-time/work-limits';
import { aShift, aShiftOf, MORNING, NIGHT, someData } from '../../../test/builders';
import { describeBreach, describeLimitChanges } from './describe-breach';

const wording = {
  t: await translationsFor('en'),
  format: createFormatters({ language: 'en', tag: 'en-GB', hour12: false, currency: 'EUR' }),
};
const wednesdayMorning = aShiftOf(MORNING, '2027-01-13');

function getWarnings(editedShift, existingShift) {
  const data = someData({ shifts: [existingShift] });
  return breachesCausedBy(data, editedShift).map((breach) =>
    describeBreach(wording, data, breach, editedShift.date),
  );
}

it('names the following shift when the rest after the edited shift is short', () => {
  expect(getWarnings(aShiftOf(NIGHT, '2027-01-12'), wednesdayMorning)).toEqual([
    'No rest before Wednesday’s Morning shift at 06:00.',
  ]);
});

it('names the preceding shift when the rest before the edited shift is short', () => {
  expect(getWarnings(wednesdayMorning, aShift({ date: '2027-01-12', end: '21:30' }))).toEqual([
    'Only 8 h 30 min of rest after Tuesday’s shift, which ends at 21:30.',
  ]);
});

it('lists the limits that change', () => {
  const fitted = { ...DEFAULT_WORK_LIMITS, maxDaysInRow: null, maxWeeklyHours: 60 };
  expect(describeLimitChanges(wording, DEFAULT_WORK_LIMITS, fitted)).toBe(
    'Most days in a row: no limit instead of 6 days\nMost hours in a week: 60 h instead of 48 h',
  );
});
