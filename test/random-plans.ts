import fc from 'fast-check';
import { clockTimeAt } from '@/models/dates/clock-time';
import { addDays, WEEKDAYS } from '@/models/dates/iso-date';
import { breakFits } from '@/models/shifts/shift-time';
import { aHoliday, anEmployee, aShift, aTimeOff, ME, someData } from './builders';

const anyTime = fc.integer({ min: 0, max: 1439 }).map(clockTimeAt);
const anyone = fc.constantFrom('me', 'dana');
const rarely = fc.nat(4).map((roll) => roll === 0);
const anyPercent = fc.constantFrom(0, 12.5, 25, 50, 100);

/** Two people's crowded plans, whose records all start within `days` of `first`. */
export function randomPlans(first, days) {
  const anyDate = fc.nat(days).map((offset) => addDays(first, offset));
  const contract = fc.record({
    contractedHoursDay: fc.constantFrom(0, 4, 7.7, 8),
    weeklyHours: fc.constantFrom(0, 20, 38.5),
    workDays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    overtimeBasis: fc.constantFrom('day', 'week'),
    pay: fc.record({
      rates: fc.uniqueArray(fc.record({ from: anyDate, perHour: fc.nat(5000).map((cents) => cents / 100) }), {
        selector: ({ from }) => from,
        maxLength: 4,
      }),
      nightFrom: anyTime,
      nightTo: anyTime,
      nightPct: anyPercent,
      saturdayPct: anyPercent,
      sundayPct: anyPercent,
      holidayPct: anyPercent,
      overtimePct: anyPercent,
    }),
  });
  const shift = fc
    .record({
      employeeId: anyone,
      date: anyDate,
      start: anyTime,
      end: anyTime,
      breakMin: fc.nat(60),
      isRest: rarely,
    })
    .filter(breakFits)
    .map(aShift);
  const request = fc
    .tuple(
      anyDate,
      fc.nat(9),
      fc.record({
        employeeId: anyone,
        type: fc.constantFrom('vacation', 'sick', 'permit'),
        status: fc.constantFrom('approved', 'approved', 'pending', 'rejected'),
      }),
    )
    .map(([from, length, fields]) =>
      aTimeOff(from, addDays(from, fields.type === 'permit' ? 0 : length), fields),
    );

  return fc
    .record({
      employees: fc
        .tuple(contract, contract)
        .map(([mine, hers]) => [{ ...ME, ...mine }, anEmployee({ id: 'dana', ...hers })]),
      shifts: fc.array(shift, { maxLength: 40, size: 'max' }),
      timeOff: fc.array(request, { maxLength: 4 }),
      holidays: fc.array(
        anyDate.map((date) => aHoliday(date)),
        { maxLength: 6 },
      ),
      settings: fc.record({ teamMode: fc.constant(true), weekStart: fc.constantFrom(1, 7) }),
    })
    .map(someData);
}
