import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';
import { applyChanges } from '@/models/changes/change-set';
import { upsert, type Identified } from '@/models/lists';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';
import { withProOf } from '@/models/pro/entitlements';
import { deleteTemplate } from '@/models/templates/template-changes';
import * as events from './data-events';

type Handler = (data: PlannerData, action: UnknownAction) => Partial<PlannerData>;

function on<Payload>(
  event: { type: string; match: (action: unknown) => action is PayloadAction<Payload> },
  change: (data: PlannerData, payload: Payload) => Partial<PlannerData>,
): [string, Handler] {
  return [event.type, (data, action) => change(data, action.payload as Payload)];
}

const without = <Item extends Identified>(records: Item[], ...ids: string[]): Item[] =>
  records.filter((record) => !ids.includes(record.id));

// Plain functions rather than Immer, which would walk and freeze years of shifts.
const HANDLERS = new Map([
  on(events.changesApplied, applyChanges),
  on(events.templateDeleted, deleteTemplate),
  on(events.employeesSaved, ({ employees }, saved) => ({ employees: upsert(employees, saved) })),
  on(events.templatesSaved, ({ templates }, saved) => ({ templates: upsert(templates, saved) })),
  on(events.patternSaved, ({ patterns }, saved) => ({ patterns: upsert(patterns, [saved]) })),
  on(events.patternDeleted, ({ patterns }, id) => ({ patterns: without(patterns, id) })),
  on(events.rotationDeleted, ({ rotations }, id) => ({ rotations: without(rotations, id) })),
  on(events.timeOffSaved, ({ timeOff }, saved) => ({ timeOff: upsert(timeOff, [saved]) })),
  on(events.timeOffDeleted, ({ timeOff }, id) => ({ timeOff: without(timeOff, id) })),
  on(events.holidaysSaved, ({ holidays }, saved) => ({ holidays: upsert(holidays, saved) })),
  on(events.holidaysDeleted, ({ holidays }, ids) => ({ holidays: without(holidays, ...ids) })),
  on(events.noteSaved, ({ notes }, saved) => ({ notes: upsert(notes, [saved]) })),
  on(events.noteDeleted, ({ notes }, id) => ({ notes: without(notes, id) })),
  on(events.backupRestored, ({ settings }, restored) => withProOf(settings, restored)),
  on(events.setupCompleted, (data, { settings, self }) => ({
    settings: { ...data.settings, ...settings },
    employees: [self],
  })),
  on(events.settingsChanged, ({ settings }, changed) => ({ settings: { ...settings, ...changed } })),
  on(events.proUnlocked, ({ settings }, purchaseId) => ({
    settings: { ...settings, proUnlocked: true, purchaseId },
  })),
  on(events.allDataDeleted, ({ settings }) =>
    withProOf(settings, { ...EMPTY_DATA, settings: { ...EMPTY_DATA.settings, language: settings.language } }),
  ),
]);

export function dataReducer(data: PlannerData = EMPTY_DATA, action: UnknownAction): PlannerData {
  const handler = HANDLERS.get(action.type);
  return handler ? { ...data, ...handler(data, action) } : data;
}
