import { applyChanges, type ChangeSet, type NewId } from '../changes/change-set';
import type { Shortfall } from '../cover/cover';
import type { Employee } from '../employees/employee-schema';
import { targetMinutes } from '../figures/target';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftFromTemplate } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import { workedMinutes } from '../shifts/shift-time';
import { workTotals } from '../shifts/shift-totals';
import { findConflict, type Conflict } from './conflicts';
import type { FillInput } from './fill-input';
import { NO_SHIFT, type Roster } from './solver/problem';
import type { Steps } from './solver/search-context';

export type OpenShift = Shortfall & { conflicts: { employee: Employee; conflict: Conflict }[] };

export type Proposal = {
  changes: ChangeSet;
  openShifts: OpenShift[];
  /** The team's planned minutes minus its target, over the whole weeks and with `changes` applied. */
  deviationMinutes: number;
};

type EmployeeDraft = {
  employee: Employee;
  data: PlannerData;
  addedShifts: Shift[];
  deviationMinutes: number;
};

function addShifts(draft: EmployeeDraft, shifts: Shift[]): void {
  draft.addedShifts.push(...shifts);
  draft.data = applyChanges(draft.data, { add: shifts, remove: [] });
  draft.deviationMinutes += sumBy(shifts, workedMinutes);
}

/**
 * Finds each employee's conflict with what remains of `shortfall`. After a stopped search an employee may have
 * none, and is then assigned the shift.
 */
function* resolveShortfall(
  { date, template, missing }: Shortfall,
  drafts: EmployeeDraft[],
  newId: NewId,
): Steps<OpenShift> {
  const assignedCount = drafts.filter(({ addedShifts }) =>
    addedShifts.some((shift) => shift.date === date && shift.templateId === template.id),
  ).length;
  const openShift: OpenShift = { date, template, missing: missing - assignedCount, conflicts: [] };
  for (const draft of [...drafts].sort((first, second) => first.deviationMinutes - second.deviationMinutes)) {
    yield;
    if (openShift.missing <= 0) break;
    const shift = shiftFromTemplate('', template, { employeeId: draft.employee.id, date });
    const conflict = findConflict(draft.data, shift);
    if (!conflict) {
      addShifts(draft, [{ ...shift, id: newId() }]);
      openShift.missing--;
    }
    openShift.conflicts.push({ employee: draft.employee, conflict: conflict ?? 'working' });
  }
  return openShift;
}

export function* buildProposal(input: FillInput, roster: Roster | undefined, newId: NewId): Steps<Proposal> {
  const { horizon, dates, templates, shortfalls } = input;
  const drafts: EmployeeDraft[] = [];
  for (const [index, { employee, data }] of input.employees.entries()) {
    yield;
    const shifts = dates.flatMap((date, day) => {
      const shiftType = roster?.[index]?.[day] ?? NO_SHIFT;
      return shiftType === NO_SHIFT
        ? []
        : shiftFromTemplate(newId(), templates[shiftType - 1]!, { employeeId: employee.id, date });
    });
    const deviationMinutes = workTotals(data, horizon).minutes - targetMinutes(data, employee, horizon);
    const draft: EmployeeDraft = { employee, data, addedShifts: [], deviationMinutes };
    addShifts(draft, shifts);
    drafts.push(draft);
  }

  const openShifts: OpenShift[] = [];
  for (const shortfall of shortfalls) {
    const openShift = yield* resolveShortfall(shortfall, drafts, newId);
    if (openShift.missing > 0) openShifts.push(openShift);
  }
  return {
    changes: { add: drafts.flatMap((draft) => draft.addedShifts), remove: [] },
    openShifts,
    deviationMinutes: sumBy(drafts, (draft) => draft.deviationMinutes),
  };
}
