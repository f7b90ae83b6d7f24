import * as v from 'valibot';
import { dateField, idField, optionalField, wholeNumberField } from '../fields';
import { ROTATION_LENGTH } from './rotation';

export const rotationSchema = v.object({
  id: idField,
  name: v.string(),
  /** A template's id for each day of the cycle, or nothing where that template was deleted. */
  days: v.pipe(
    v.array(v.nullable(idField)),
    v.minLength(ROTATION_LENGTH.min),
    v.maxLength(ROTATION_LENGTH.max),
  ),
  crewOffsets: optionalField(v.array(wholeNumberField({ min: 0, max: ROTATION_LENGTH.max }))),
  /** Who follows it: a date that is their first day of the cycle, and how far it has been applied. */
  followers: v.array(v.object({ employeeId: idField, firstDay: dateField, until: dateField })),
});

export type Rotation = v.InferOutput<typeof rotationSchema>;
