import type { PlannerDocument } from './document-schema';
import { findById } from './lists';
import { DEFAULT_SETTINGS } from './settings/settings';
import { allShifts, groupByMonth, type ShiftsByMonth } from './shifts/shift-months';

export const SCHEMA_VERSION = 1;

/** The document as the app holds it, with its shifts grouped by month. Never mutated. */
export type PlannerData = Omit<PlannerDocument, 'schemaVersion' | 'shifts'> & { shifts: ShiftsByMonth };

export const EMPTY_DATA: PlannerData = {
  settings: DEFAULT_SETTINGS,
  employees: [],
  templates: [],
  shifts: {},
  patterns: [],
  timeOff: [],
  holidays: [],
  notes: [],
  rotations: [],
};

/** Nothing is planned, and there is nothing to plan with. */
export const isBlank = ({ templates, shifts }: PlannerData): boolean =>
  templates.length === 0 && Object.keys(shifts).length === 0;

export function toDocument(data: PlannerData): PlannerDocument {
  return { schemaVersion: SCHEMA_VERSION, ...data, shifts: allShifts(data.shifts) };
}

export function fromDocument({ schemaVersion: _, ...document }: PlannerDocument): PlannerData {
  const shifts = document.shifts.map((shift) => ({
    ...shift,
    isRest: shift.isRest ?? findById(document.templates, shift.templateId)?.isRest ?? false,
  }));
  return { ...document, shifts: groupByMonth(shifts) };
}
