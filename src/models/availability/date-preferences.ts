import type { IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import type { Availability } from './availability-schema';

export const PREFERENCE_KINDS = ['cannot', 'against', 'for'] as const;

/** An unavailable date or a wish. It applies to every shift if `kind` is `cannot` or `templateId` is absent. */
export type DatePreference = { date: IsoDate; kind: (typeof PREFERENCE_KINDS)[number]; templateId?: string };

/** Sorted by date. */
export function listPreferences({ unavailableDates, wishes }: Availability): DatePreference[] {
  return [
    ...unavailableDates.map((date): DatePreference => ({ date, kind: 'cannot' })),
    ...wishes.map(({ prefersToWork, ...wish }): DatePreference => ({
      ...wish,
      kind: prefersToWork ? 'for' : 'against',
    })),
  ].sort((first, second) => compareCodes(first.date, second.date));
}

const setPreferences = (availability: Availability, preferences: DatePreference[]): Availability => ({
  ...availability,
  unavailableDates: preferences.flatMap(({ kind, date }) => (kind === 'cannot' ? date : [])),
  wishes: preferences.flatMap(({ kind, ...wish }) =>
    kind === 'cannot' ? [] : { ...wish, prefersToWork: kind === 'for' },
  ),
});

const appliesToAllShifts = ({ kind, templateId }: DatePreference): boolean =>
  kind === 'cannot' || !templateId;

/** Replaces the existing preferences that apply to any of the same shifts. */
export function addPreference(availability: Availability, preference: DatePreference): Availability {
  const isReplaced = (other: DatePreference): boolean =>
    other.date === preference.date &&
    (appliesToAllShifts(preference) ||
      appliesToAllShifts(other) ||
      other.templateId === preference.templateId);
  return setPreferences(availability, [
    ...listPreferences(availability).filter((other) => !isReplaced(other)),
    preference,
  ]);
}

export function removePreference(
  availability: Availability,
  { date, kind, templateId }: DatePreference,
): Availability {
  const remaining = listPreferences(availability).filter(
    (other) => other.date !== date || other.kind !== kind || other.templateId !== templateId,
  );
  return setPreferences(availability, remaining);
}
