import * as v from 'valibot';
import { dateField, idField, optionalField } from '../fields';
import { isNoteTitle, NOTE_PRIORITIES } from './note';

export const noteSchema = v.object({
  id: idField,
  title: v.pipe(v.string(), v.check(isNoteTitle)),
  body: v.string(),
  tags: v.array(v.string()),
  priority: v.picklist(NOTE_PRIORITIES),
  dueDate: optionalField(dateField),
  checklist: v.array(v.object({ text: v.string(), done: v.boolean() })),
  createdAt: v.string(),
});

export type Note = v.InferOutput<typeof noteSchema>;
