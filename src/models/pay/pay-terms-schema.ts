import * as v from 'valibot';
import { dateField, numberField, timeField } from '../fields';
import { HOURLY_RATE_BOUNDS, PREMIUM_BOUNDS } from './pay-terms';

const premiumField = v.nullish(numberField(PREMIUM_BOUNDS), 0);

export const payTermsSchema = v.object({
  rates: v.array(v.object({ from: dateField, perHour: numberField(HOURLY_RATE_BOUNDS) })),
  nightFrom: v.nullish(timeField, '22:00'),
  nightTo: v.nullish(timeField, '06:00'),
  nightPct: premiumField,
  saturdayPct: premiumField,
  sundayPct: premiumField,
  holidayPct: premiumField,
  overtimePct: premiumField,
});

export type PayTerms = v.InferOutput<typeof payTermsSchema>;
