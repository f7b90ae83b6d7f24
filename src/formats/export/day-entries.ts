import type { IsoDate } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import { groupBy } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { shiftName, type Wording } from '@/models/locale/wording';
import type { Times } from '@/models/shifts/shift-time';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { isHalfDay } from '@/models/time-off/absence';
import { isOwnRoster, type Roster, type RosterAbsence, type RosterShift } from './roster';

/** One thing on one person's day, as a reader sees it. */
export type DayEntry = {
  kind: 'work' | 'rest' | 'absence';
  employee: Employee;
  name: string;
  minutes: number;
  times?: Times;
  template?: ShiftTemplate;
  note?: string;
};

function shiftEntry(wording: Wording, { employee, shift, template, minutes }: RosterShift): DayEntry {
  const { isRest, note } = shift;
  const name = shiftName(wording, { name: template?.name, isRest });
  const times = isRest ? undefined : shift;
  return { kind: isRest ? 'rest' : 'work', employee, name, minutes, times, template, note };
}

function absenceEntry({ t }: Wording, { employee, request }: RosterAbsence, saysWhy: boolean): DayEntry {
  const { type, startTime: start, endTime: end } = request;
  const name = dotted(
    saysWhy ? t(`common.timeOffType.${type}`) : t('common.absent'),
    isHalfDay(request) && '½',
  );
  return { kind: 'absence', employee, name, minutes: 0, times: start && end ? { start, end } : undefined };
}

/** Gives everyone's entries for a date. */
export function dayEntries(wording: Wording, roster: Roster): (date: IsoDate) => DayEntry[] {
  const shifts = groupBy(roster.shifts, ({ date }) => date);
  const absences = groupBy(roster.absences, ({ date }) => date);
  const saysWhy = isOwnRoster(roster);
  return (date) => [
    ...(shifts.get(date) ?? []).map((placed) => shiftEntry(wording, placed)),
    ...(absences.get(date) ?? []).map((absence) => absenceEntry(wording, absence, saysWhy)),
  ];
}
