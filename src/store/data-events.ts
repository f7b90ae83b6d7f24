import { createAction } from '@reduxjs/toolkit';
import type { ChangeSet } from '@/models/changes/change-set';
import type { Employee } from '@/models/employees/employee-schema';
import type { Holiday } from '@/models/holidays/holiday-schema';
import type { Note } from '@/models/notes/note-schema';
import type { WeeklyPattern } from '@/models/patterns/pattern-schema';
import type { PlannerData } from '@/models/planner-data';
import type { Settings } from '@/models/settings/settings-schema';
import type { TemplateDeletion } from '@/models/templates/template-changes';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import type { TimeOff } from '@/models/time-off/time-off-schema';

// Each `edit/` event is one undo step. A saved record is added, or replaces the one with its id.
export const changesApplied = createAction<ChangeSet>('edit/changesApplied');
export const employeesSaved = createAction<Employee[]>('edit/employeesSaved');
export const templatesSaved = createAction<ShiftTemplate[]>('edit/templatesSaved');
export const templateDeleted = createAction<TemplateDeletion>('edit/templateDeleted');
export const patternSaved = createAction<WeeklyPattern>('edit/patternSaved');
export const patternDeleted = createAction<string>('edit/patternDeleted');
export const rotationDeleted = createAction<string>('edit/rotationDeleted');
export const timeOffSaved = createAction<TimeOff>('edit/timeOffSaved');
export const timeOffDeleted = createAction<string>('edit/timeOffDeleted');
export const holidaysSaved = createAction<Holiday[]>('edit/holidaysSaved');
export const holidaysDeleted = createAction<string[]>('edit/holidaysDeleted');
export const noteSaved = createAction<Note>('edit/noteSaved');
export const noteDeleted = createAction<string>('edit/noteDeleted');
export const backupRestored = createAction<PlannerData>('edit/backupRestored');

// `data/` events are no undo steps, and undoing an edit leaves them in force.
export const setupCompleted = createAction<{ settings: Partial<Settings>; self: Employee }>(
  'data/setupCompleted',
);
export const settingsChanged = createAction<Partial<Settings>>('data/settingsChanged');
export const proUnlocked = createAction<string>('data/proUnlocked');
export const allDataDeleted = createAction('data/allDeleted');

export const lastEditUndone = createAction('history/lastEditUndone');
