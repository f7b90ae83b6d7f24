import * as v from 'valibot';
import { LANGUAGES } from '@/content/languages';
import { idField, optionalField, wholeNumberField } from '../fields';
import { workLimitsSchema } from '../working-time/work-limits-schema';
import { DEFAULT_SETTINGS, HOUR_CYCLES, REMINDER_LEAD_BOUNDS, THEME_CHOICES } from './settings';

const codeMeaningSchema = v.variant('kind', [
  v.object({ kind: v.literal('template'), templateId: idField }),
  v.object({ kind: v.picklist(['rest', 'vacation', 'sick', 'ignore']) }),
]);

export const settingsSchema = v.object({
  teamMode: v.boolean(),
  language: v.picklist(LANGUAGES),
  weekStart: v.picklist([1, 7]),
  reminderLeadMin: wholeNumberField(REMINDER_LEAD_BOUNDS),
  proUnlocked: v.nullish(v.boolean(), false),
  purchaseId: optionalField(v.string()),
  hourCycle: v.nullish(v.picklist(HOUR_CYCLES), DEFAULT_SETTINGS.hourCycle),
  theme: v.nullish(v.picklist(THEME_CHOICES), DEFAULT_SETTINGS.theme),
  remindersOn: v.nullish(v.boolean(), DEFAULT_SETTINGS.remindersOn),
  workLimits: v.nullish(workLimitsSchema, DEFAULT_SETTINGS.workLimits),
  /** ISO 4217. Absent means the device's. */
  currency: optionalField(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
  lastBackupAt: optionalField(v.pipe(v.string(), v.isoTimestamp())),
  /** A template's id, or the eraser. */
  lastBrush: optionalField(v.string()),
  /** What the codes in an employer's roster mean, as the user last answered. */
  rosterCodes: optionalField(v.record(v.string(), codeMeaningSchema)),
  /** Names in imported rosters that the user assigned to an existing employee. */
  rosterAliases: optionalField(v.array(v.object({ name: v.string(), employeeId: idField }))),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type CodeMeaning = v.InferOutput<typeof codeMeaningSchema>;
