import type { IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import type { PayTerms } from './pay-terms-schema';

export const HOURLY_RATE_BOUNDS = { min: 0, max: 1_000_000 };
export const PREMIUM_BOUNDS = { min: 0, max: 1000 };

export const PREMIUMS = ['night', 'saturday', 'sunday', 'holiday', 'overtime'] as const;
export type Premium = (typeof PREMIUMS)[number];

const NO_PAY: PayTerms = {
  rates: [],
  nightFrom: '22:00',
  nightTo: '06:00',
  nightPct: 0,
  saturdayPct: 0,
  sundayPct: 0,
  holidayPct: 0,
  overtimePct: 0,
};

export const payTermsOf = ({ pay }: Employee): PayTerms => pay ?? NO_PAY;

/** Nothing about pay is shown until someone has a rate. */
export const hasRate = (employee: Employee): boolean => payTermsOf(employee).rates.length > 0;

/** The night window comes along. The employee's own rates stay. */
export const withPremiumsOf = (terms: PayTerms, employee: Employee): Employee => ({
  ...employee,
  pay: { ...terms, rates: payTermsOf(employee).rates },
});

export const percentOf = (terms: PayTerms, premium: Premium): number => terms[`${premium}Pct`];

/** The hourly rate in force on the date. There is none before the first one starts. */
export function rateOn({ rates }: PayTerms, date: IsoDate): number | undefined {
  let inForce: PayTerms['rates'][number] | undefined;
  for (const rate of rates) {
    if (rate.from <= date && (!inForce || rate.from >= inForce.from)) inForce = rate;
  }
  return inForce?.perHour;
}
