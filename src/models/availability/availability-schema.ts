import * as v from 'valibot';
import { dateField, idField, optionalField, weekdayField, wholeNumberField } from '../fields';

export const availabilitySchema = v.object({
  /** The most shifts of a template in a week, by template id. 0 means never. */
  templateLimits: v.record(idField, wholeNumberField({ min: 0, max: 7 })),
  unavailableWeekdays: v.array(weekdayField),
  unavailableDates: v.array(dateField),
  wishes: v.array(v.object({ date: dateField, templateId: optionalField(idField), wanted: v.boolean() })),
});

export type Availability = v.InferOutput<typeof availabilitySchema>;
