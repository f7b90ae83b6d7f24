import type { Translate } from '@/content/catalogue';
import { monthOf, monthRange, yearRange, type DateRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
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

export const hasDefaultName = (t: Translate, { isSelf, name }: Employee): boolean =>
  isSelf && name === t('common.me');

/** The name of the only employee in `roster`. Undefined for a team, and for the default name in single mode. */
export function getOwnerName(t: Translate, roster: Roster): string | undefined {
  const employee = soleEmployee(roster);
  if (!employee) return undefined;
  if (!roster.data.settings.teamMode && hasDefaultName(t, employee)) return undefined;
  return employee.name;
}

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
  const whose = soleEmployee(roster) ? (getOwnerName(t, roster) ?? '') : t('screens.team');
  const words = cutToLength(whose.normalize().replace(UNSAFE_IN_NAME, ' '), NAME_LENGTH).split(' ');
  return [t('exporting.shifts'), ...words, rangeInName(roster.range)].filter(Boolean).join('-');
}
