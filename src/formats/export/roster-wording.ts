import { monthOf, monthRange, yearRange, type DateRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import { sumBy } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import type { Wording } from '@/models/locale/wording';
import { cutToLength } from '@/models/typed-text';
import { minutesOf, soleEmployee, type Roster } from './roster';

// Even in emoji, this keeps a file's name under 255 bytes.
const NAME_LENGTH = 40;

// ASCII punctuation means something to file systems and URIs, and direction marks can disguise an extension.
const UNSAFE_IN_NAME =
  /(?:[^\dA-Za-z\u{A1}-\u{10FFFF}]|[\s\u200E\u200F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF])+/gu;

/** Nobody is named without team mode, where the one employee is just "Me". */
export const ownerName = (roster: Roster): string | undefined =>
  roster.data.settings.teamMode ? soleEmployee(roster)?.name : undefined;

/** 14 shifts · 105 h */
export function rosterTotals({ t, format }: Wording, { shifts }: Roster): string {
  return dotted(
    t('common.shifts', { count: sumBy(shifts, ({ shift }) => Number(!shift.isRest)) }),
    format.hours(minutesOf(shifts)),
  );
}

function rangeInName({ from, to }: DateRange): string {
  const fills = (period: DateRange): boolean => period.from === from && period.to === to;
  if (fills(yearRange(yearOf(from)))) return String(yearOf(from));
  if (fills(monthRange(monthOf(from)))) return monthOf(from);
  return from === to ? from : `${from}_${to}`;
}

/** Shifts-Dana-2026-09, without an extension. */
export function rosterFileName({ t }: Wording, roster: Roster): string {
  const whose = soleEmployee(roster) ? (ownerName(roster) ?? '') : t('screens.team');
  const words = cutToLength(whose.normalize().replace(UNSAFE_IN_NAME, ' '), NAME_LENGTH).split(' ');
  return [t('exporting.shifts'), ...words, rangeInName(roster.range)].filter(Boolean).join('-');
}
