import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { employeeSchema } from '@/models/employees/employee-schema';
import { withDailyHours } from '@/models/employees/typed-contract';
import { createFormatters } from '@/models/locale/formatters';
import { hasRate, payTermsOf } from '@/models/pay/pay-terms';
import { suggestedStart } from '@/models/pay/typed-pay';
import { anEmployee, ME } from '../../../test/builders';
import { changesOf, draftOf } from './employee-draft';

const german = createFormatters({ language: 'de', tag: 'de', hour12: false, currency: 'CHF' });
const RATE = { from: '2026-01-01', perHour: '20,50' };
const DANA = anEmployee({
  vacationCarryOver: { 2026: 3 },
  pay: { ...payTermsOf(ME), rates: [{ from: '2025-01-01', perHour: 1500.5 }], sundayPct: 50 },
});
const LUCA = anEmployee({ name: 'Luca' });
const EVERYONE = [ME, DANA, LUCA, anEmployee({ name: 'Sam', archived: true })];

function edit({ contract = {}, pay = {}, ...fields }, employee = ME) {
  const draft = draftOf(employee, german);
  const typed = {
    ...draft,
    ...fields,
    contract: { ...draft.contract, ...contract },
    pay: { ...draft.pay, ...pay },
  };
  return changesOf(typed, employee, EVERYONE);
}

it.each([ME, DANA, { ...LUCA, name: 'L'.repeat(60) }])('saves an untouched form as it was', (employee) => {
  expect(edit({}, employee).employees).toStrictEqual([employee]);
});

it('reads commas, hours with minutes and percent signs into a valid record', () => {
  const { employees, settings } = edit({
    name: ' Alex ',
    contract: { contractedHoursDay: '7:42', weeklyHours: '38,5', vacationDaysYear: '27.5' },
    pay: { rates: [{ from: '2026-07-01', perHour: '22' }, RATE], nightPct: '12,5 %' },
  });
  expect(v.parse(employeeSchema, employees[0])).toMatchObject({
    name: 'Alex',
    contractedHoursDay: 7.7,
    weeklyHours: 38.5,
    vacationDaysYear: 27.5,
    pay: { rates: [{ perHour: 20.5 }, { perHour: 22 }], nightPct: 12.5, sundayPct: 0 },
  });
  expect(settings).toEqual({ currency: 'CHF' });
});

it.each([
  ['no name', { name: '  ' }],
  ['a long name', { name: 'x'.repeat(41) }],
  ['a colleague’s name', { name: 'dana ' }],
  ['25 hours a day', { contract: { contractedHoursDay: '25' } }],
  ['no weekly hours', { contract: { weeklyHours: '' } }],
  ['a negative allowance', { contract: { vacationDaysYear: '-1' } }],
  ['no working day', { contract: { workDays: [] } }],
  ['an empty rate', { pay: { rates: [{ ...RATE, perHour: '' }] } }],
  ['two rates from one day', { pay: { rates: [RATE, { ...RATE }] } }],
  ['a premium in words', { pay: { rates: [RATE], nightPct: 'double' } }],
  ['a night without length', { pay: { rates: [RATE], nightFrom: '06:00' } }],
])('refuses %s', (_, fields) => {
  expect(edit(fields)).toBeUndefined();
});

it('keeps the week at five times the day, unless it has hours of its own', () => {
  const type = (employee, ...texts) =>
    texts.reduce(
      (typed, text) => withDailyHours(typed, text, german.typedNumber),
      draftOf(employee, german).contract,
    );
  expect(type(ME, '', '7', '7,', '7,5').weeklyHours).toBe('37,5');
  expect(type({ ...ME, weeklyHours: 36 }, '12').weeklyHours).toBe('36');
});

describe('pay', () => {
  it('copies premiums to active colleagues and leaves their rates alone', () => {
    const [, dana, luca, ...others] = edit({
      pay: { rates: [RATE], nightPct: '25' },
      sharesPremiums: true,
    }).employees;
    expect(dana.pay).toMatchObject({ rates: DANA.pay.rates, nightPct: 25, sundayPct: 0 });
    expect(luca.pay).toMatchObject({ rates: [], nightPct: 25 });
    expect(others).toEqual([]);
  });

  it('is hidden again without a rate, and keeps its premiums', () => {
    const [dana] = edit({ pay: { rates: [], sundayPct: 'unreadable' } }, DANA).employees;
    expect(hasRate(dana)).toBe(false);
    expect(dana.pay.sundayPct).toBe(50);
  });

  it('starts a first rate with the first shift’s month and a raise next month', () => {
    expect(suggestedStart([], '2026-09-15', '2026-03-10')).toBe('2026-03-01');
    expect(suggestedStart([], '2026-09-15')).toBe('2026-09-01');
    expect(suggestedStart([RATE], '2026-09-15')).toBe('2026-10-01');
    expect(suggestedStart([{ ...RATE, from: '2026-12-01' }], '2026-09-15')).toBe('2027-01-01');
  });
});
