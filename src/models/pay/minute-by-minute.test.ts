import fc from 'fast-check';
import { expect, it } from 'vitest';
import { randomPlans } from '../../../test/random-plans';
import { periodFigures } from '../figures/period-figures';
import { sumBy } from '../lists';
import { estimatePay, PAY_CATEGORIES } from './estimate-pay';

const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30' };
const DAY_MS = 86_400_000;

// The count below shares no code with the app.
const dayOf = (date) => Date.parse(date) / DAY_MS;
const weekdayOf = (day) => (day + 4) % 7;
const minuteOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 60_000;

function* clockMinutes({ date, start, end }) {
  let minute = dayOf(date) * 1440 + minuteOf(start);
  do yield minute++;
  while (minute % 1440 !== minuteOf(end));
}

function workedShifts({ shifts, timeOff }, id) {
  const leave = timeOff.filter(
    (off) => off.employeeId === id && off.status === 'approved' && off.type !== 'permit',
  );
  return Object.values(shifts)
    .flat()
    .filter(({ employeeId, isRest }) => employeeId === id && !isRest)
    .filter(({ date }) => !leave.some(({ startDate, endDate }) => startDate <= date && date <= endDate))
    .sort((first, second) => dayOf(first.date) - dayOf(second.date));
}

function countNaively(data, { id, pay, overtimeBasis, weeklyHours, contractedHoursDay }) {
  const lines = Object.fromEntries(PAY_CATEGORIES.map((category) => [category, { minutes: 0, cents: 0 }]));
  const holidays = new Set(data.holidays.map(({ date }) => dayOf(date)));
  const nightWindow = clockMinutes({ date: '1970-01-01', start: pay.nightFrom, end: pay.nightTo });
  const night = new Set([...nightWindow].map((minute) => minute % 1440));
  const percents = Object.fromEntries(
    PAY_CATEGORIES.map((category) => [category, pay[`${category}Pct`] ?? 100]),
  );
  const mark = 60 * (overtimeBasis === 'week' ? weeklyHours : contractedHoursDay);
  const soFar = {};

  for (const shift of workedShifts(data, id)) {
    const day = dayOf(shift.date);
    const stretch =
      overtimeBasis === 'week' ? day - ((weekdayOf(day) + 7 - data.settings.weekStart) % 7) : day;
    const [rate] = pay.rates
      .filter(({ from }) => from <= shift.date)
      .sort((first, second) => dayOf(second.from) - dayOf(first.from));
    const add = (category, length) => {
      if (shift.date < SEPTEMBER.from) return;
      lines[category].minutes += length;
      lines[category].cents += (length / 60) * (rate?.perHour ?? 0) * percents[category];
    };
    const minutes = [...clockMinutes(shift)];
    const share = 1 - shift.breakMin / minutes.length;
    for (const minute of minutes) {
      const today = Math.floor(minute / 1440);
      const weekend = { 6: 'saturday', 0: 'sunday' }[weekdayOf(today)];
      soFar[stretch] = (soFar[stretch] ?? 0) + share;
      add('base', share);
      add('overtime', Math.max(0, Math.min(share, soFar[stretch] - mark)));
      if (night.has(minute % 1440)) add('night', share);
      if (holidays.has(today) && percents.holiday >= (percents[weekend] ?? 0)) add('holiday', share);
      else if (weekend) add(weekend, share);
    }
  }
  return lines;
}

it('agrees with a minute-by-minute count, and its lines add up to the cent', () => {
  fc.assert(
    fc.property(randomPlans('2026-08-27', 20), (data) => {
      const { employees, total } = estimatePay(periodFigures(data, SEPTEMBER, data.employees), data.holidays);
      for (const { employee, lines } of employees) {
        for (const [category, naive] of Object.entries(countNaively(data, employee))) {
          expect(lines[category].minutes, category).toBeCloseTo(naive.minutes, 4);
          expect(Math.abs(lines[category].cents - naive.cents), category).toBeLessThan(0.5001);
          expect(Number.isInteger(lines[category].cents)).toBe(true);
        }
      }
      for (const { lines, cents } of [total, ...employees]) {
        expect(sumBy(Object.values(lines), (line) => line.cents)).toBe(cents);
      }
      expect(sumBy(employees, ({ cents }) => cents)).toBe(total.cents);
    }),
  );
});
