import * as v from 'valibot';
import { employeeSchema } from './employees/employee-schema';
import { holidaySchema } from './holidays/holiday-schema';
import { noteSchema } from './notes/note-schema';
import { patternSchema } from './patterns/pattern-schema';
import { SCHEMA_VERSION } from './planner-data';
import { rotationSchema } from './rotations/rotation-schema';
import { settingsSchema } from './settings/settings-schema';
import { shiftSchema } from './shifts/shift-schema';
import { templateSchema } from './templates/template-schema';
import { timeOffSchema } from './time-off/time-off-schema';

/** The one JSON document, as a backup holds it. */
export const documentSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  employees: v.array(employeeSchema),
  templates: v.array(templateSchema),
  shifts: v.array(shiftSchema),
  patterns: v.array(patternSchema),
  timeOff: v.array(timeOffSchema),
  holidays: v.array(holidaySchema),
  notes: v.array(noteSchema),
  rotations: v.nullish(v.array(rotationSchema), []),
});

export type PlannerDocument = v.InferOutput<typeof documentSchema>;
