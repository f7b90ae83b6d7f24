import * as v from 'valibot';
import { availabilitySchema } from '../availability/availability-schema';
import { colorField, idField, numberField, optionalField, weekdayField } from '../fields';
import { payTermsSchema } from '../pay/pay-terms-schema';
import { CONTRACT_BOUNDS, MONDAY_TO_FRIDAY, OVERTIME_BASES } from './employee';

export const employeeSchema = v.object({
  id: idField,
  name: v.string(),
  colorHex: colorField,
  contractedHoursDay: numberField(CONTRACT_BOUNDS.dailyHours),
  weeklyHours: numberField(CONTRACT_BOUNDS.weeklyHours),
  vacationDaysYear: numberField(CONTRACT_BOUNDS.vacationDays),
  archived: v.boolean(),
  isSelf: v.boolean(),
  workDays: v.nullish(v.pipe(v.array(weekdayField), v.nonEmpty()), MONDAY_TO_FRIDAY),
  overtimeBasis: v.nullish(v.picklist(OVERTIME_BASES), 'day'),
  /** Days added to a year's allowance, by year. */
  vacationCarryOver: v.nullish(
    v.record(v.pipe(v.string(), v.regex(/^\d{4}$/)), numberField(CONTRACT_BOUNDS.carryOver)),
    {},
  ),
  pay: optionalField(payTermsSchema),
  availability: optionalField(availabilitySchema),
});

export type Employee = v.InferOutput<typeof employeeSchema>;
