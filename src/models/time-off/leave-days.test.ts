import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  aHoliday,
  anEmployee,
  aShiftOf,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { inEveryTimeZone } from '../../../test/time-zones';
import { datesIn, dayRange, yearRange } from '../dates/date-range';
import { addDays, WEEKDAYS } from '../dates/iso-date';
import { periodFigures } from '../figures/period-figures';
import { isDisplaced } from './absence';
import { countedLeaveDays, leaveDaysIn } from './leave-days';
import { leaveTotals } from './leave-totals';
import { vacationBalance } from './vacation-balance';

const YEAR = yearRange(2026);
const WEEK_OFF = aTimeOff('2026-09-07', '2026-09-13');
const TUESDAY_TO_SATURDAY = mornings('2026-09-08', '2026-09-12');

function mornings(from, to) {
  return datesIn({ from, to }).map((date) => aShiftOf(MORNING, date));
}

const totals = (fields, employee = ME) => leaveTotals(someData(fields), employee, YEAR);
const cost = (fields, employee = ME) => totals(fields, employee).vacationDays;
const permit = (date, startTime, endTime, fields = {}) =>
  aTimeOff(date, date, { type: 'permit', startTime, endTime, ...fields });

inEveryTimeZone(() => {
  it('charges two weeks on an empty calendar without their weekend', () => {
    expect(cost({ timeOff: [aTimeOff('2026-09-07', '2026-09-18')] })).toBe(10);
  });

  it('charges each day of leave across New Year to its own year', () => {
    const data = someData({
      timeOff: [aTimeOff('2026-12-28', '2027-01-08')],
      holidays: [aHoliday('2020-01-01', { recurring: true })],
    });
    expect([2026, 2027].map((year) => vacationBalance(data, ME, year).used)).toEqual([4, 5]);
  });
});

describe('which days cost vacation', () => {
  it('leaves out a holiday, even one with a shift', () => {
    const holidays = [aHoliday('2026-09-09')];
    expect(cost({ timeOff: [WEEK_OFF], holidays })).toBe(4);
    expect(cost({ timeOff: [WEEK_OFF], holidays, shifts: TUESDAY_TO_SATURDAY })).toBe(4);
  });

  it('gives nothing back for a holiday on a weekend', () => {
    expect(cost({ timeOff: [WEEK_OFF], holidays: [aHoliday('2026-09-12')] })).toBe(5);
  });

  it('leaves out a day with only rest, but not one with rest and work', () => {
    const shifts = [
      aShiftOf(REST, '2026-09-07'),
      aShiftOf(REST, '2026-09-08'),
      aShiftOf(NIGHT, '2026-09-08'),
    ];
    expect(cost({ timeOff: [WEEK_OFF], shifts })).toBe(4);
  });

  it('charges no more than a week for a week over shifts from Tuesday to Saturday, and says why', () => {
    const fields = { timeOff: [WEEK_OFF], shifts: TUESDAY_TO_SATURDAY };
    expect(cost(fields)).toBe(5);
    expect(leaveDaysIn(someData(fields), ME, YEAR).map(({ reason }) => reason)).toEqual([
      'weekFull',
      ...Array(5).fill('shift'),
      'freeDay',
    ]);
  });

  it('charges every planned shift, even a sixth', () => {
    expect(cost({ timeOff: [WEEK_OFF], shifts: mornings('2026-09-08', '2026-09-13') })).toBe(6);
  });

  it('takes the week from the week start', () => {
    const fields = {
      timeOff: [aTimeOff('2026-09-06', '2026-09-12')],
      shifts: mornings('2026-09-06', '2026-09-10'),
    };
    expect(cost({ ...fields, settings: { weekStart: 7 } })).toBe(5);
    expect(cost({ ...fields, settings: { weekStart: 1 } })).toBe(6);
  });

  it('follows the usual working days', () => {
    const timeOff = [aTimeOff('2026-09-07', '2026-09-18')];
    expect(cost({ timeOff }, { ...ME, workDays: [...WEEKDAYS] })).toBe(12);
    expect(cost({ timeOff }, { ...ME, workDays: [2, 6] })).toBe(3);
  });

  it('ignores other people’s leave and shifts', () => {
    const { id: employeeId } = anEmployee();
    const timeOff = [WEEK_OFF, aTimeOff('2026-10-05', '2026-10-09', { employeeId })];
    expect(cost({ timeOff, shifts: [aShiftOf(REST, '2026-09-07', { employeeId })] })).toBe(5);
  });

  it('counts a day once, however many requests cover it', () => {
    const half = () => aTimeOff('2026-09-08', '2026-09-08', { halfDay: true });
    expect(cost({ timeOff: [half(), WEEK_OFF, half(), aTimeOff('2026-09-10', '2026-09-14')] })).toBe(6);
    expect(cost({ timeOff: [half(), half()] })).toBe(0.5);
  });
});

describe('sick leave', () => {
  it('is counted like vacation', () => {
    expect(totals({ timeOff: [{ ...WEEK_OFF, type: 'sick' }], shifts: TUESDAY_TO_SATURDAY })).toMatchObject({
      vacationDays: 0,
      sickDays: 5,
    });
  });

  it('wins over vacation, whichever came first', () => {
    const both = [
      aTimeOff('2026-09-07', '2026-09-08'),
      aTimeOff('2026-09-07', '2026-09-08', { type: 'sick' }),
    ];
    for (const timeOff of [both, [...both].reverse()]) {
      expect(vacationBalance(someData({ timeOff }), { ...ME, vacationDaysYear: 24 }, 2026).remaining).toBe(
        24,
      );
      expect(totals({ timeOff }).sickDays).toBe(2);
    }
  });
});

describe('shifts under time off', () => {
  const shift = aShiftOf(NIGHT, '2026-09-08');
  const figures = (timeOff) =>
    periodFigures(someData({ shifts: [shift], timeOff }), dayRange(shift.date), [ME]).total;

  it('are displaced by leave on the day that they start, until the leave is removed', () => {
    expect(figures([WEEK_OFF])).toMatchObject({ minutes: 0, shifts: 0 });
    expect(figures([])).toMatchObject({ minutes: 480, shifts: 1 });
    expect(isDisplaced([aTimeOff('2026-09-09')], shift)).toBe(false);
  });

  it.each([
    ['a permit', permit(shift.date, '22:00', '23:00')],
    ['a half day', aTimeOff(shift.date, shift.date, { halfDay: true })],
    ['a pending request', { ...WEEK_OFF, status: 'pending' }],
    ['a rejected request', { ...WEEK_OFF, status: 'rejected' }],
  ])('keep all their hours under %s', (_, request) => {
    expect(figures([request])).toEqual(figures([]));
  });
});

it('sums approved permits on their own, across midnight too, in the year that they start', () => {
  const timeOff = [
    permit('2026-09-08', '10:00', '11:30'),
    permit('2026-12-31', '23:00', '01:00'),
    permit('2025-12-31', '23:00', '01:00', { endDate: '2026-01-01' }),
    permit('2026-09-09', '10:00', '12:00', { status: 'pending' }),
  ];
  expect(totals({ timeOff })).toEqual({ vacationDays: 0, sickDays: 0, permitMinutes: 210 });
});

describe('on any plan around New Year', () => {
  const SPAN = { from: '2026-12-14', to: '2027-02-14' };
  const date = fc.nat(34).map((offset) => addDays(SPAN.from, offset));
  const request = fc
    .tuple(date, fc.nat(12), fc.constantFrom('vacation', 'sick'), fc.constantFrom('approved', 'pending'))
    .map(([from, more, type, status]) => aTimeOff(from, addDays(from, more), { type, status }));
  const plan = fc.record({
    employees: fc.subarray([...WEEKDAYS], { minLength: 1 }).map((workDays) => [{ ...ME, workDays }]),
    settings: fc.record({ weekStart: fc.constantFrom(1, 7) }),
    shifts: fc.array(
      fc.tuple(fc.constantFrom(MORNING, NIGHT, REST), date).map(([template, day]) => aShiftOf(template, day)),
      { maxLength: 30, size: 'max' },
    ),
    holidays: fc.array(
      date.map((day) => aHoliday(day)),
      { maxLength: 4 },
    ),
    timeOff: fc.array(request, { maxLength: 3 }),
  });

  it('splitting a request in two changes no figure', () => {
    fc.assert(
      fc.property(plan, request, fc.integer({ min: 1, max: 12 }), (fields, head, more) => {
        const tail = {
          ...head,
          id: 'tail',
          startDate: addDays(head.endDate, 1),
          endDate: addDays(head.endDate, more),
        };
        const figuresWith = (...requests) => {
          const data = someData({ ...fields, timeOff: [...fields.timeOff, ...requests] });
          const [employee] = data.employees;
          return [
            countedLeaveDays(data, employee, SPAN),
            periodFigures(data, SPAN, [employee]).total,
            ...[2026, 2027].map((year) => vacationBalance(data, employee, year)),
          ];
        };
        expect(figuresWith(tail, head)).toEqual(figuresWith({ ...head, endDate: tail.endDate }));
      }),
    );
  });

  it('a date counts the same whatever range is asked for', () => {
    fc.assert(
      fc.property(plan, (fields) => {
        const data = someData(fields);
        const countedIn = (range) => countedLeaveDays(data, data.employees[0], range);
        expect(datesIn(SPAN).map(dayRange).flatMap(countedIn)).toEqual(countedIn(SPAN));
      }),
    );
  });
});
