import type { NewId } from '../changes/change-set';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import type { Settings } from '../settings/settings-schema';
import { workedMinutes } from '../shifts/shift-time';
import { buildRecords } from './build-records';
import { buildTimeOff } from './build-time-off';
import type { FileRoster, SkippedEntry } from './file-roster';
import { matchCodes, updateSavedCodes, type CodeAnswer, type CodeMatch } from './match-codes';
import {
  matchPeople,
  NOT_IMPORTED,
  resolveEmployees,
  updateAliases,
  type PersonMatch,
  type PersonTargets,
} from './match-people';
import { findOverlappingPairs, planShiftChanges, type ImportMode, type ShiftPlan } from './merge-or-replace';

/** The user's selections on the review screen. Anything unset uses the suggested value. */
export type ImportChoices = {
  people?: PersonTargets;
  codes?: ReadonlyMap<string, CodeAnswer>;
  mode?: ImportMode;
  /** Turns team mode on in the same undo step. */
  enablesTeamMode?: boolean;
};

export type ImportPlan = ShiftPlan & {
  isTeamImport: boolean;
  people: PersonMatch[];
  codes: CodeMatch[];
  /** The file's work shifts, new or not. In single mode, once the user's row is known, only that row's. */
  totals: { shiftCount: number; minutes: number };
  skipped: SkippedEntry[];
  /** The number of imported shifts that overlap another imported shift. */
  overlapCount: number;
};

const isImported = ({ employeeId }: { employeeId: string }): boolean => employeeId !== NOT_IMPORTED;

function getChangedSettings(
  data: PlannerData,
  codes: readonly CodeMatch[],
  choices: ImportChoices,
): Partial<Settings> {
  const settings: Partial<Settings> = {};
  if (choices.enablesTeamMode) settings.teamMode = true;
  if (choices.people) settings.rosterAliases = updateAliases(data, choices.people);
  if (codes.length > 0) settings.rosterCodes = updateSavedCodes(data.settings.rosterCodes, codes);
  return settings;
}

export function planImport(
  current: PlannerData,
  roster: FileRoster,
  choices: ImportChoices,
  newId: NewId,
): ImportPlan {
  const data = choices.enablesTeamMode
    ? { ...current, settings: { ...current.settings, teamMode: true } }
    : current;
  const people = matchPeople(data, roster.people, choices.people);
  const { employeeIdByName, changedEmployees } = resolveEmployees(data, people, newId);
  const includesEveryone = data.settings.teamMode || employeeIdByName.size === 0;
  const entries = includesEveryone
    ? roster.entries
    : roster.entries.filter(({ person }) => employeeIdByName.has(person));
  const codes = matchCodes(data, { entries, hints: roster.hints }, choices.codes);
  const records = buildRecords(entries, { templates: data.templates, codes, employeeIdByName }, newId);

  const workShifts = records.shifts.filter(({ isRest }) => !isRest);
  const shifts = records.shifts.filter(isImported);
  const usedTemplateIds = new Set(shifts.map(({ templateId }) => templateId));
  const incoming = { shifts, range: roster.range, employeeIds: new Set(employeeIdByName.values()) };
  // A shift file with a range and no shifts is sent only to clear those dates.
  const mode = choices.mode ?? (roster.entries.length === 0 ? 'replace' : undefined);
  const shiftPlan = planShiftChanges(data, incoming, mode);
  return {
    ...shiftPlan,
    isTeamImport: data.settings.teamMode,
    people,
    codes,
    totals: { shiftCount: workShifts.length, minutes: sumBy(workShifts, workedMinutes) },
    skipped: roster.skipped.concat(records.skipped),
    overlapCount: findOverlappingPairs(shifts).length,
    changes: {
      ...shiftPlan.changes,
      templates: records.newTemplates.filter(({ id }) => usedTemplateIds.has(id)),
      employees: changedEmployees,
      timeOff: buildTimeOff(data.timeOff, records.leaveDays.filter(isImported), newId),
      settings: getChangedSettings(data, codes, choices),
    },
  };
}
