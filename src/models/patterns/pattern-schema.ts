import * as v from 'valibot';
import { idField } from '../fields';

export const patternSchema = v.object({
  id: idField,
  name: v.string(),
  /** A template's id or nothing for each weekday, Monday first. */
  days: v.pipe(v.array(v.nullable(idField)), v.length(7)),
});

export type WeeklyPattern = v.InferOutput<typeof patternSchema>;
