import { describe, expect, it } from 'vitest';
import {
  aHoliday,
  anEmployee,
  aShift,
  aShiftOf,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { monthRange, yearRange } from '../dates/date-range';
import { figuresPer, hoursByTemplate, minutesSoFar } from './breakdowns';
import { periodFigures } from './period-figures';

const figuresOf = (fields, range = monthRange('2026-09')) => {
  const data = someData(fields);
  return periodFigures(data, range, data.employees);
};
const totalOf = (fields, month = '2026-09') => figuresOf(fields, monthRange(month)).total;
const longDays = (...dates) => dates.map((date) => aShift({ date, start: '07:00', end: '19:00' }));

describe('hours and shifts', () => {
  it('count toward the day on which a shift starts', () => {
    const shifts = [aShiftOf(NIGHT, '2026-09-30')];
    expect(totalOf({ shifts })).toMatchObject({ minutes: 480, shifts: 1 });
    expect(totalOf({ shifts }, '2026-10')).toMatchObject({ minutes: 0, shifts: 0 });
  });

  it('include a clock change only once the user has chosen to count it', () => {
    const night = aShiftOf(NIGHT, '2026-10-24');
    expect(totalOf({ shifts: [night] }, '2026-10').minutes).toBe(480);
    expect(totalOf({ shifts: [{ ...night, clockChangeMin: 60 }] }, '2026-10').minutes).toBe(540);
  });

  it('leave out rest shifts and displaced shifts, and ignore permits and half days', () => {
    const shifts = [aShiftOf(REST, '2026-09-01'), ...longDays('2026-09-02', '2026-09-03', '2026-09-04')];
    const timeOff = [
      aTimeOff('2026-09-02'),
      aTimeOff('2026-09-03', '2026-09-03', { type: 'permit', startTime: '10:00', endTime: '12:00' }),
      aTimeOff('2026-09-04', '2026-09-04', { halfDay: true }),
    ];
    expect(totalOf({ shifts, timeOff })).toMatchObject({ minutes: 24 * 60, shifts: 2 });
  });
});

describe('overtime', () => {
  const byWeek = { ...ME, weeklyHours: 36, overtimeBasis: 'week' };

  it('adds a day’s shifts first, and is not offset by a short day', () => {
    const shifts = [
      aShift({ start: '06:00', end: '11:00' }),
      aShift({ start: '15:00', end: '20:00' }),
      aShift({ date: '2026-09-03', end: '11:00' }),
    ];
    expect(totalOf({ shifts }).overtimeMinutes).toBe(120);
  });

  it('is 12 h by day and none by week for three 12 h shifts on a 36 h week', () => {
    const shifts = longDays('2026-09-07', '2026-09-08', '2026-09-09');
    expect(totalOf({ shifts, employees: [{ ...ME, weeklyHours: 36 }] }).overtimeMinutes).toBe(720);
    expect(totalOf({ shifts, employees: [byWeek] }).overtimeMinutes).toBe(0);
  });

  it('is booked by week on the days that pass the mark, across the end of a month', () => {
    const plan = {
      employees: [{ ...byWeek, weeklyHours: 30 }],
      shifts: longDays('2026-09-28', '2026-09-29', '2026-09-30', '2026-10-01'),
    };
    expect(totalOf(plan).overtimeMinutes).toBe(6 * 60);
    expect(totalOf(plan, '2026-10').overtimeMinutes).toBe(12 * 60);
  });

  it('follows the week start', () => {
    const plan = {
      employees: [byWeek],
      shifts: longDays('2026-09-06', '2026-09-07', '2026-09-08', '2026-09-09'),
    };
    expect(totalOf(plan).overtimeMinutes).toBe(0);
    expect(totalOf({ ...plan, settings: { weekStart: 7 } }).overtimeMinutes).toBe(720);
  });

  it('is each person’s own in a team, archived or not', () => {
    const dana = anEmployee({ contractedHoursDay: 4, archived: true });
    const shifts = [aShift({ end: '13:00' }), aShift({ employeeId: dana.id })];
    const { employees, total } = figuresOf({ employees: [ME, dana], shifts });
    expect(employees.map(({ overtimeMinutes }) => overtimeMinutes)).toEqual([0, 240]);
    expect(total).toEqual({ minutes: 720, shifts: 2, overtimeMinutes: 240, restDays: 0 });
  });
});

describe('rest days', () => {
  const day = '2026-09-02';
  const [work, rest] = [aShift(), aShiftOf(REST, day)];
  const off = (fields = {}) => [aTimeOff(day, day, fields)];

  it.each([
    ['nothing', 0, {}],
    ['only rest shifts', 1, { shifts: [rest, aShiftOf(REST, day)] }],
    ['rest and work', 0, { shifts: [rest, work] }],
    ['an empty holiday', 1, { holidays: [aHoliday(day)] }],
    ['a holiday on a Sunday', 1, { holidays: [aHoliday('2026-09-06')] }],
    ['a worked holiday', 0, { holidays: [aHoliday(day)], shifts: [work] }],
    ['vacation', 1, { timeOff: off() }],
    ['sick leave over a shift', 1, { timeOff: off({ type: 'sick' }), shifts: [work] }],
    ['a half day and a shift', 0, { timeOff: off({ halfDay: true }), shifts: [work] }],
    ['a permit', 0, { timeOff: off({ type: 'permit' }) }],
    ['a pending request', 0, { timeOff: off({ status: 'pending' }) }],
    ['someone else’s vacation', 0, { timeOff: off({ employeeId: 'dana' }) }],
    ['rest, vacation and a holiday', 1, { shifts: [rest], timeOff: off(), holidays: [aHoliday(day)] }],
  ])('a day with %s gives %i', (_, restDays, plan) => {
    expect(totalOf(plan).restDays).toBe(restDays);
  });

  it('come from holidays for an archived person only in the months that they were there', () => {
    const plan = {
      employees: [{ ...ME, archived: true }],
      shifts: [work],
      holidays: ['2026-08-15', '2026-09-21', '2026-12-25'].map((date) => aHoliday(date)),
    };
    const restDays = (teamMode) =>
      figuresOf({ ...plan, settings: { teamMode } }, yearRange(2026)).total.restDays;
    expect(restDays(true)).toBe(1);
    expect(restDays(false)).toBe(3);
  });
});

describe('breakdowns', () => {
  const shifts = [
    aShiftOf(MORNING, '2026-09-01'),
    aShiftOf(NIGHT, '2026-09-02'),
    aShiftOf(NIGHT, '2026-09-03'),
    ...longDays('2026-09-05'),
  ];

  it('give every day of a month and every month of a year, empty ones too', () => {
    const days = figuresPer('day', figuresOf({ shifts }));
    expect(days).toHaveLength(30);
    expect(days[4]).toMatchObject({ date: '2026-09-05', minutes: 720, overtimeMinutes: 240 });
    const months = figuresPer('month', figuresOf({ shifts }, yearRange(2026)));
    expect(months.map(({ minutes }) => minutes / 60)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 36, 0, 0, 0]);
  });

  it('order templates by their hours', () => {
    expect(hoursByTemplate(figuresOf({ shifts }))).toEqual([
      { templateId: NIGHT.id, shifts: 2, minutes: 960 },
      { templateId: undefined, shifts: 1, minutes: 720 },
      { templateId: MORNING.id, shifts: 1, minutes: 480 },
    ]);
  });

  it('count a shift as worked so far once it has ended', () => {
    const figures = figuresOf({ shifts });
    expect(minutesSoFar(figures, new Date(2026, 8, 3, 5, 59))).toBe(480);
    expect(minutesSoFar(figures, new Date(2026, 8, 3, 6, 0))).toBe(960);
  });
});
