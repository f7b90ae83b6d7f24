import type { DateRange } from '../dates/date-range';
import { later, type IsoDate } from '../dates/iso-date';
import { perVersion } from '../lists';
import { plannedMonths, type ShiftsByMonth } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';

const monthsInOrder = perVersion(plannedMonths);

const spansByEmployee = perVersion((month: Shift[]) => {
  const spans = new Map<string, DateRange>();
  for (const { employeeId, date } of month) {
    const span = spans.get(employeeId);
    if (!span) spans.set(employeeId, { from: date, to: date });
    else if (date < span.from) span.from = date;
    else if (date > span.to) span.to = date;
  }
  return spans;
});

export function firstShiftDate(shifts: ShiftsByMonth, employeeId: string): IsoDate | undefined {
  for (const month of monthsInOrder(shifts)) {
    const span = spansByEmployee(shifts[month] ?? []).get(employeeId);
    if (span) return span.from;
  }
  return undefined;
}

/** The latest among these employees. */
export function lastShiftDate(shifts: ShiftsByMonth, employeeIds: readonly string[]): IsoDate | undefined {
  for (const month of [...monthsInOrder(shifts)].reverse()) {
    const spans = spansByEmployee(shifts[month] ?? []);
    const dates = employeeIds.flatMap((id) => spans.get(id)?.to ?? []);
    if (dates.length > 0) return dates.reduce(later);
  }
  return undefined;
}
