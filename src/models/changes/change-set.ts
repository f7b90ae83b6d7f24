import { upsert } from '../lists';
import type { PlannerData } from '../planner-data';
import type { Settings } from '../settings/settings-schema';
import { withShiftChanges } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';

/**
 * What an edit, a pattern, a stroke, a copy, an import or auto-fill would do. Records in the optional lists
 * are added, or replace those with their ids. To change a shift, remove the old version and add the new one.
 */
export type ChangeSet = {
  add: Shift[];
  remove: Shift[];
  /** How many shifts were left out on purpose. Only the preview reads it. */
  skipped?: number;
  settings?: Partial<Settings>;
} & Partial<Pick<PlannerData, 'templates' | 'employees' | 'timeOff' | 'patterns' | 'rotations'>>;

/** Makes the id of a new record. */
export type NewId = () => string;

export function applyChanges(data: PlannerData, changes: ChangeSet): PlannerData {
  return {
    ...data,
    settings: changes.settings ? { ...data.settings, ...changes.settings } : data.settings,
    shifts: withShiftChanges(data.shifts, changes.add, changes.remove),
    templates: upsert(data.templates, changes.templates),
    employees: upsert(data.employees, changes.employees),
    timeOff: upsert(data.timeOff, changes.timeOff),
    patterns: upsert(data.patterns, changes.patterns),
    rotations: upsert(data.rotations, changes.rotations),
  };
}
