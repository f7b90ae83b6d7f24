import { datesIn } from '../dates/date-range';
import { addDays, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import type { EmployeeFigures, PeriodFigures } from '../figures/period-figures';
import { isHoliday } from '../holidays/holiday';
import type { Holiday } from '../holidays/holiday-schema';
import { sumBy } from '../lists';
import { payTermsOf, percentOf, PREMIUMS, rateOn } from './pay-terms';
import { premiumMinutes } from './premium-minutes';

/** Base holds every worked minute. Each of the others is paid on top of it. */
export const PAY_CATEGORIES = ['base', ...PREMIUMS] as const;
export type PayCategory = (typeof PAY_CATEGORIES)[number];

type PayLine = {
  /** With or without a rate. A spread break can leave a fraction. */
  minutes: number;
  /** The part of `minutes` for which a rate was in force. */
  ratedMinutes: number;
  cents: number;
};
export type Payslip = { lines: Record<PayCategory, PayLine>; cents: number };
export type EmployeePay = Payslip & { employee: Employee };
export type PayEstimate = { employees: EmployeePay[]; total: Payslip };

export const unratedMinutes = ({ lines }: Payslip): number => lines.base.minutes - lines.base.ratedMinutes;

function payslipOf(lineOf: (category: PayCategory) => PayLine): Payslip {
  const entries = PAY_CATEGORIES.map((category) => [category, lineOf(category)] as const);
  return {
    lines: Object.fromEntries(entries) as Payslip['lines'],
    cents: sumBy(entries, ([, line]) => line.cents),
  };
}

// The nudge keeps an exact half cent from being rounded down by floating-point error.
const toWholeCents = (cents: number): number => Math.round(cents + 1e-6);

function employeePay({ employee, days }: EmployeeFigures, holidays: ReadonlySet<IsoDate>): EmployeePay {
  const terms = payTermsOf(employee);
  const { lines } = payslipOf(() => ({ minutes: 0, ratedMinutes: 0, cents: 0 }));

  function book(category: PayCategory, minutes: number, perHour: number | undefined): void {
    const line = lines[category];
    line.minutes += minutes;
    if (perHour === undefined) return;
    line.ratedMinutes += minutes;
    line.cents += (minutes / 60) * perHour * (category === 'base' ? 100 : percentOf(terms, category));
  }

  for (const { date, worked, minutes, overtimeMinutes } of days) {
    if (minutes === 0) continue;
    const perHour = rateOn(terms, date);
    book('base', minutes, perHour);
    book('overtime', overtimeMinutes, perHour);
    for (const shift of worked) {
      premiumMinutes(shift, terms, holidays).forEach((length, premium) => book(premium, length, perHour));
    }
  }
  return {
    employee,
    ...payslipOf((category) => ({ ...lines[category], cents: toWholeCents(lines[category].cents) })),
  };
}

/** Gross pay for the worked shifts. Each person's lines are rounded once, so every total is an exact sum. */
export function estimatePay(figures: PeriodFigures, holidays: readonly Holiday[]): PayEstimate {
  // The last night of the period runs on into the next day.
  const dates = datesIn({ ...figures.range, to: addDays(figures.range.to, 1) });
  const holidayDates = new Set(dates.filter((date) => isHoliday(holidays, date)));
  const employees = figures.employees.map((own) => employeePay(own, holidayDates));
  const total = payslipOf((category) => {
    const sum = (field: keyof PayLine): number => sumBy(employees, ({ lines }) => lines[category][field]);
    return { minutes: sum('minutes'), ratedMinutes: sum('ratedMinutes'), cents: sum('cents') };
  });
  return { employees, total };
}
