import { describe, expect, it } from 'vitest';
import {
  AFTERNOON,
  aHoliday,
  anEmployee,
  aShift,
  aShiftOf,
  aTimeOff,
  ME,
  NIGHT,
  REST,
  someData,
} from '../../../test/builders';
import { datesIn, monthRange } from '../dates/date-range';
import { periodFigures } from './period-figures';
import { computeWorkloads } from './workload';

const WEEK = { from: '2026-09-07', to: '2026-09-13' };
const SEPTEMBER = monthRange('2026-09');
const DANA = anEmployee({ id: 'dana', weeklyHours: 20 });
const TEAM = { employees: [ME, DANA], settings: { teamMode: true } };

function workloadsOf(fields, range) {
  const data = someData(fields);
  return computeWorkloads(data, periodFigures(data, range, data.employees));
}

const targetHours = (fields, range, id = ME.id) =>
  workloadsOf(fields, range).find(({ employee }) => employee.id === id).target / 60;

describe('the target in planned weeks', () => {
  const bookends = [aShift({ date: '2026-01-05' }), aShift({ date: '2027-06-01' })];
  const target = ({ shifts = [], ...fields }, range = WEEK) =>
    targetHours({ ...fields, shifts: [...bookends, ...shifts] }, range);

  it('is a share of the week for each usual working day', () => {
    expect(target({})).toBe(40);
    expect(target({}, SEPTEMBER)).toBe(176);
    expect(target({ employees: [{ ...ME, weeklyHours: 18, workDays: [2, 6] }] }, SEPTEMBER)).toBe(81);
    expect(target({ employees: [{ ...ME, workDays: [1, 2, 3, 4, 5, 6, 7] }] })).toBe(40);
  });

  it('drops for a holiday on a usual working day, and not for one on a weekend', () => {
    expect(target({ holidays: [aHoliday('2026-09-09'), aHoliday('2026-09-09')] })).toBe(32);
    expect(target({ holidays: [aHoliday('2026-09-12')] })).toBe(40);
  });

  it('is 0 for a week’s leave over three 12 h shifts on a 36 h contract', () => {
    const shifts = ['07', '08', '09'].map((day) =>
      aShift({ date: `2026-09-${day}`, start: '07:00', end: '19:00' }),
    );
    const plan = { shifts, timeOff: [aTimeOff(WEEK.from, WEEK.to)] };
    const rests = datesIn({ from: '2026-09-10', to: WEEK.to }).map((date) => aShiftOf(REST, date));
    const nurse = { ...ME, weeklyHours: 36 };
    expect(target({ ...plan, employees: [nurse] })).toBe(0);
    expect(target({ ...plan, employees: [nurse], shifts: [...shifts, ...rests] })).toBe(0);
    expect(target({ ...plan, employees: [{ ...nurse, workDays: [1, 3, 5] }] })).toBe(0);
  });

  it.each([
    ['vacation on an empty day', 32, {}, []],
    ['sick leave over a 10 h shift', 30, { type: 'sick' }, [aShift({ date: '2026-09-08', end: '19:00' })]],
    ['a half day beside a 10 h shift', 36, { halfDay: true }, [aShift({ date: '2026-09-08', end: '19:00' })]],
    ['vacation over a rest shift', 40, {}, [aShiftOf(REST, '2026-09-08')]],
    ['a permit', 40, { type: 'permit', startTime: '09:00', endTime: '11:00' }, []],
    ['a pending request', 40, { status: 'pending' }, []],
  ])('with %s is %i h', (_, hours, request, shifts) => {
    expect(target({ shifts, timeOff: [aTimeOff('2026-09-08', '2026-09-08', request)] })).toBe(hours);
  });

  it('takes leave across New Year off each year, and its holiday only once', () => {
    const plan = {
      timeOff: [aTimeOff('2026-12-28', '2027-01-05')],
      holidays: [aHoliday('2020-01-01', { recurring: true })],
    };
    expect(target(plan, monthRange('2026-12'))).toBe((23 - 4) * 8);
    expect(target(plan, monthRange('2027-01'))).toBe((21 - 3) * 8);
  });
});

describe('the weeks that count', () => {
  const shifts = [aShift({ date: '2026-09-09', employeeId: DANA.id }), aShift({ date: '2026-09-22' })];

  it('run from the week of the first shift to the team’s last planned week', () => {
    expect(targetHours({ ...TEAM, shifts }, SEPTEMBER, DANA.id)).toBe(60);
    expect(targetHours({ ...TEAM, shifts }, SEPTEMBER)).toBe(40);
    expect(targetHours({ ...TEAM, shifts }, monthRange('2026-10'))).toBe(0);
  });

  it('end with an archived person’s own last week', () => {
    const plan = { ...TEAM, shifts, employees: [ME, { ...DANA, archived: true }] };
    expect(targetHours(plan, SEPTEMBER, DANA.id)).toBe(20);
    expect(workloadsOf(plan, monthRange('2026-10')).map(({ employee }) => employee)).toEqual([ME]);
  });

  it('are none before a first shift', () => {
    expect(targetHours({ ...TEAM, shifts: [aShift()] }, SEPTEMBER, DANA.id)).toBe(0);
  });

  it('ignore people whom single mode hides', () => {
    const hidden = [aShift({ date: '2026-09-09' }), aShift({ date: '2026-09-22', employeeId: DANA.id })];
    expect(targetHours({ employees: [ME, DANA], shifts: hidden }, SEPTEMBER)).toBe(40);
  });
});

describe('the workload', () => {
  it('ranks by deviation, so that a part-timer does not look idle', () => {
    const shifts = datesIn({ from: '2026-09-07', to: '2026-09-10' }).flatMap((date) => [
      aShift({ date }),
      aShift({ date, end: '15:00', employeeId: DANA.id }),
    ]);
    expect(workloadsOf({ ...TEAM, shifts }, WEEK)).toMatchObject([
      { employee: DANA, worked: 24 * 60, deviation: 4 * 60 },
      { employee: ME, worked: 32 * 60, deviation: -8 * 60 },
    ]);
  });

  it('counts nights, weekend days and holidays by the day', () => {
    const shifts = [
      aShift({ date: '2026-09-07', start: '16:00', end: '00:59' }),
      aShift({ date: '2026-09-08', start: '16:00', end: '01:00' }),
      aShiftOf(NIGHT, '2026-09-11'),
      aShift({ date: '2026-09-13', end: '11:00' }),
      aShiftOf(AFTERNOON, '2026-09-13'),
    ];
    const holidays = [aHoliday('2026-09-07'), aHoliday('2026-09-09')];
    expect(workloadsOf({ shifts, holidays }, WEEK)).toMatchObject([{ nights: 2, weekends: 1, holidays: 1 }]);
  });
});
