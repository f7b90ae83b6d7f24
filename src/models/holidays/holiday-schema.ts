import * as v from 'valibot';
import { dateField, idField } from '../fields';

export const holidaySchema = v.object({
  id: idField,
  name: v.string(),
  date: dateField,
  recurring: v.boolean(),
});

export type Holiday = v.InferOutput<typeof holidaySchema>;
