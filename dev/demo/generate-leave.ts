import { weekRange, weeksIn, type DateRange } from '@/models/dates/date-range';
import { addDays, type IsoDate } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import type { Dice } from './dice';

const WEEKS_BETWEEN_VACATIONS = 14;

export function generateLeave(
  employees: Employee[],
  range: DateRange,
  today: IsoDate,
  dice: Dice,
): TimeOff[] {
  const weeks = weeksIn(range, 1);
  const monday = weekRange(today, 1).from;
  const thisWeek = weeks.findIndex(({ from }) => from === monday);

  return employees.flatMap((employee, position) => {
    const request = (
      type: TimeOff['type'],
      startDate: IsoDate,
      days: number,
      more?: Partial<TimeOff>,
    ): TimeOff => ({
      id: dice.id(),
      employeeId: employee.id,
      type,
      startDate,
      endDate: addDays(startDate, days - 1),
      status: 'approved',
      ...more,
    });
    const usual = weeks.flatMap(({ from }, week) => {
      // The fifth person is away this week and "Me" in two, so that Today has something to show.
      if ((week - thisWeek - 2 + position * 4) % WEEKS_BETWEEN_VACATIONS === 0)
        return request('vacation', from, 7);
      if (week >= thisWeek) return [];
      if (dice.chance(0.04)) return request('sick', addDays(from, dice.below(4)), 1 + dice.below(3));
      return dice.chance(0.06)
        ? request('permit', addDays(from, dice.below(5)), 1, { startTime: '10:00', endTime: '12:00' })
        : [];
    });
    return position % 8 === 1
      ? [...usual, request('vacation', addDays(monday, 14), 5, { status: 'pending' })]
      : usual;
  });
}
