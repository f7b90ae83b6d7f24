import * as v from 'valibot';
import { colorField, idField, optionalField, timeField, wholeNumberField } from '../fields';
import { BREAK_BOUNDS } from '../shifts/shift-time';
import { COVER_BOUNDS, isTemplateName } from './template';

export const templateSchema = v.object({
  id: idField,
  name: v.pipe(v.string(), v.check(isTemplateName)),
  start: timeField,
  end: timeField,
  breakMin: wholeNumberField(BREAK_BOUNDS),
  colorHex: colorField,
  icon: v.string(),
  isRest: v.boolean(),
  /** How many people it needs on each weekday, Monday first. */
  cover: optionalField(v.pipe(v.array(wholeNumberField(COVER_BOUNDS)), v.length(7))),
});

export type ShiftTemplate = v.InferOutput<typeof templateSchema>;
