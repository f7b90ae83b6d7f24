import { expect, it } from 'vitest';
import {
  aHoliday,
  anEmployee,
  aShift,
  aShiftOf,
  aTimeOff,
  ME,
  NIGHT,
  someData,
} from '../../../test/builders';
import { yearRange } from '../dates/date-range';
import { periodFigures } from '../figures/period-figures';
import { estimatePay, unratedMinutes } from './estimate-pay';
import { payTermsOf } from './pay-terms';

const TERMS = {
  ...payTermsOf(ME),
  rates: [{ from: '2026-01-01', perHour: 20 }],
  nightPct: 25,
  sundayPct: 50,
};
const SATURDAY = '2026-09-05';
const SUNDAY = '2026-09-06';

function payFor(shifts, terms = {}, fields = {}) {
  const data = someData({ shifts, employees: [{ ...ME, pay: { ...TERMS, ...terms } }], ...fields });
  return estimatePay(periodFigures(data, yearRange(2026), data.employees), data.holidays).total;
}

it('pays 260 for a Saturday night, or 243.75 with a 30-minute break', () => {
  expect(payFor([aShiftOf(NIGHT, SATURDAY)])).toMatchObject({
    cents: 260_00,
    lines: {
      base: { minutes: 480, cents: 160_00 },
      night: { minutes: 480, cents: 40_00 },
      saturday: { minutes: 120, cents: 0 },
      sunday: { minutes: 360, cents: 60_00 },
    },
  });
  expect(payFor([aShiftOf(NIGHT, SATURDAY, { breakMin: 30 })]).cents).toBe(243_75);
});

it.each([
  [100, { holiday: { minutes: 480, cents: 160_00 }, sunday: { minutes: 0 } }],
  [30, { holiday: { minutes: 0 }, sunday: { minutes: 480, cents: 80_00 } }],
])('pays the higher of Sunday’s 50%% and a holiday’s %i%%', (holidayPct, lines) => {
  const pay = payFor([aShift({ date: SUNDAY })], { holidayPct }, { holidays: [aHoliday(SUNDAY)] });
  expect(pay.lines).toMatchObject(lines);
});

it('follows New Year’s Eve into the holiday, at the old year’s rate', () => {
  const rates = [{ from: '2027-01-01', perHour: 30 }, ...TERMS.rates];
  const holidays = [aHoliday('2020-01-01', { recurring: true })];
  const pay = payFor([aShiftOf(NIGHT, '2026-12-31')], { rates, holidayPct: 100 }, { holidays });
  expect(pay.cents).toBe(160_00 + 40_00 + 120_00);
});

it.each([
  ['2026-10-24', 60, 295_00],
  ['2026-03-28', -60, 225_00],
])('puts the clock change after %s in Sunday’s small hours', (date, clockChangeMin, cents) => {
  expect(payFor([aShiftOf(NIGHT, date, { clockChangeMin })])).toMatchObject({
    cents,
    lines: { saturday: { minutes: 120 }, sunday: { minutes: 360 + clockChangeMin } },
  });
});

it('rounds half a cent up', () => {
  const rates = [{ from: '2026-01-01', perHour: 16.15 }];
  expect(payFor([aShift({ end: '09:30' })], { rates }).cents).toBe(8_08);
});

it('pays nothing for a shift that leave displaced', () => {
  expect(payFor([aShift({ date: SUNDAY })], {}, { timeOff: [aTimeOff(SUNDAY)] }).cents).toBe(0);
});

it('counts the hours before the first rate, and those of people without one, but pays neither', () => {
  const dana = anEmployee();
  const me = { ...ME, pay: { ...TERMS, rates: [{ from: '2026-09-03', perHour: 20 }] } };
  const shifts = [
    aShift(),
    aShift({ date: '2026-09-03' }),
    aShiftOf(NIGHT, SATURDAY, { employeeId: dana.id }),
  ];
  const pay = payFor(shifts, {}, { employees: [me, dana] });
  expect(pay).toMatchObject({ cents: 160_00, lines: { night: { minutes: 480, ratedMinutes: 0 } } });
  expect(unratedMinutes(pay)).toBe(960);
});
