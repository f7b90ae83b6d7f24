import * as v from 'valibot';
import { dateField, idField, optionalField, timeField, wholeNumberField } from '../fields';
import { BREAK_BOUNDS } from './shift-time';

export const shiftSchema = v.object({
  id: idField,
  employeeId: idField,
  date: dateField,
  start: timeField,
  end: timeField,
  breakMin: wholeNumberField(BREAK_BOUNDS),
  templateId: optionalField(idField),
  note: optionalField(v.string()),
  calendarEventId: optionalField(v.string()),
  reminderId: optionalField(v.string()),
  isRest: optionalField(v.boolean()),
  /** Minutes gained or lost to a clock change, once the user has chosen to count them. */
  clockChangeMin: optionalField(wholeNumberField({ min: -180, max: 180 })),
  /** Overrides the default that only "Me" is reminded. */
  remind: optionalField(v.boolean()),
});

/** In the app `isRest` is always set. A document may leave it to the template. */
export type Shift = v.InferOutput<typeof shiftSchema> & { isRest: boolean };
