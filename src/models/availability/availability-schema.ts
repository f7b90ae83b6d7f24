import * as v from 'valibot';
import { dateField, idField, optionalField, weekdayField, wholeNumberField } from '../fields';
import { TEMPLATE_LIMIT_BOUNDS } from './availability';

export const availabilitySchema = v.object({
  /** The most shifts of a template in a week, by template id. 0 means never. */
  templateLimits: v.record(idField, wholeNumberField(TEMPLATE_LIMIT_BOUNDS)),
  unavailableWeekdays: v.array(weekdayField),
  unavailableDates: v.array(dateField),
  /** A wish without a template is for or against any shift that day. */
  wishes: v.array(
    v.object({ date: dateField, templateId: optionalField(idField), prefersToWork: v.boolean() }),
  ),
});

export type Availability = v.InferOutput<typeof availabilitySchema>;
