import { describe, expect, it } from 'vitest';
import { AFTERNOON, aShiftOf, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { findAvailabilityConflict, getAvailability } from './availability';
import { addPreference, listPreferences, removePreference } from './date-preferences';

describe('findAvailabilityConflict', () => {
  const availability = {
    templateLimits: { night: 0, morning: 1 },
    unavailableWeekdays: [3],
    unavailableDates: ['2026-09-11'],
    wishes: [],
  };
  const existingShift = aShiftOf(MORNING, '2026-09-07');
  const data = someData({ employees: [{ ...ME, availability }], shifts: [existingShift] });

  it.each([
    ['an unavailable weekday', 'unavailableDay', aShiftOf(AFTERNOON, '2026-09-09')],
    ['an unavailable date', 'unavailableDay', aShiftOf(AFTERNOON, '2026-09-11')],
    ['a template with a limit of 0', 'excludedTemplate', aShiftOf(NIGHT, '2026-09-08')],
    ['a shift above the weekly limit', 'templateLimit', aShiftOf(MORNING, '2026-09-13')],
    ['a limited template in the next week', undefined, aShiftOf(MORNING, '2026-09-14')],
    ['a rest shift on an unavailable day', undefined, aShiftOf(REST, '2026-09-09')],
    ['a limited shift moved within its week', undefined, { ...existingShift, date: '2026-09-08' }],
  ])('for %s returns %s', (_, expected, shift) => {
    expect(findAvailabilityConflict(data, shift)).toBe(expected);
  });
});

describe('date preferences', () => {
  const date = '2026-09-07';
  const forMorning = { date, kind: 'for', templateId: 'morning' };
  const forNight = { date, kind: 'for', templateId: 'night' };
  const availability = [forMorning, forNight].reduce(addPreference, getAvailability(ME));

  it('replaces a wish about the same template', () => {
    const againstNight = { ...forNight, kind: 'against' };
    expect(listPreferences(addPreference(availability, againstNight))).toEqual([forMorning, againstNight]);
  });

  it('replaces all wishes on a date that becomes unavailable', () => {
    expect(addPreference(availability, { date, kind: 'cannot' })).toMatchObject({
      unavailableDates: [date],
      wishes: [],
    });
  });

  it('removes only the given preference', () => {
    expect(listPreferences(removePreference(availability, forMorning))).toEqual([forNight]);
  });
});
