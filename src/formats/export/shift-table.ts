import type { Translate } from '@/content/catalogue';
import type { ClockTime } from '@/models/dates/clock-time';
import type { IsoDate } from '@/models/dates/iso-date';
import type { RosterShift } from './roster';

/** How a format writes the values that are not text. */
export type CellWriters<Cell> = {
  date: (date: IsoDate) => Cell;
  time: (time: ClockTime) => Cell;
  minutes: (minutes: number) => Cell;
  hours: (minutes: number) => Cell;
};

export const shiftTableHead = (t: Translate): string[] => [
  t('common.date'),
  t('common.employee'),
  t('common.shift'),
  t('common.start'),
  t('common.end'),
  t('exporting.column.break'),
  t('exporting.column.hours'),
  t('exporting.column.type'),
  t('common.note'),
];

/** The type tells an import work from rest, whatever a template is called. */
export function shiftTableRows<Cell>(
  t: Translate,
  shifts: readonly RosterShift[],
  write: CellWriters<Cell>,
): (Cell | string | undefined)[][] {
  const [work, rest] = [t('exporting.column.work'), t('common.rest')];
  return shifts.map(({ employee, date, shift, template, minutes }) => [
    write.date(date),
    employee.name,
    template?.name,
    shift.isRest ? undefined : write.time(shift.start),
    shift.isRest ? undefined : write.time(shift.end),
    shift.isRest ? undefined : write.minutes(shift.breakMin),
    write.hours(minutes),
    shift.isRest ? rest : work,
    shift.note,
  ]);
}
