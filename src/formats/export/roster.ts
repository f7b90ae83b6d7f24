import { datesIn, type DateRange } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { activeEmployees, visibleEmployees } from '@/models/employees/employee';
import type { Employee } from '@/models/employees/employee-schema';
import { findById, sumBy } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import { shiftsOn } from '@/models/shifts/shift-months';
import type { Shift } from '@/models/shifts/shift-schema';
import { workedMinutes } from '@/models/shifts/shift-time';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { isApproved, isDisplaced, leaveInSlot, timeOffOn } from '@/models/time-off/absence';
import type { TimeOff } from '@/models/time-off/time-off-schema';

type Place = { employee: Employee; date: IsoDate };

export type RosterShift = Place & { shift: Shift; template: ShiftTemplate | undefined; minutes: number };
export type RosterAbsence = Place & { request: TimeOff };

/** What every format is written from. Its lists are in order of date and start. */
export type Roster = {
  data: PlannerData;
  range: DateRange;
  employees: readonly Employee[];
  /** Work and rest. */
  shifts: RosterShift[];
  /** Work that leave has displaced. It goes into no file. */
  leftOut: RosterShift[];
  absences: RosterAbsence[];
};

/** A whole day of leave hides that person's other requests for the day. */
function absencesOn(
  { timeOff }: PlannerData,
  employees: readonly Employee[],
  date: IsoDate,
): RosterAbsence[] {
  return timeOffOn(timeOff, date).flatMap((request) => {
    const employee = findById(employees, request.employeeId);
    if (!employee || !isApproved(request)) return [];
    const shown = leaveInSlot(timeOff, { employeeId: employee.id, date }) ?? request;
    return shown === request ? { employee, date, request } : [];
  });
}

export function buildRoster(data: PlannerData, range: DateRange, employees: readonly Employee[]): Roster {
  const roster: Roster = { data, range, employees, shifts: [], leftOut: [], absences: [] };
  for (const date of datesIn(range)) {
    roster.absences.push(...absencesOn(data, employees, date));
    for (const shift of shiftsOn(data.shifts, date)) {
      const employee = findById(employees, shift.employeeId);
      if (!employee) continue;
      const template = findById(data.templates, shift.templateId);
      const placed = { employee, date, shift, template, minutes: workedMinutes(shift) };
      if (!isDisplaced(data.timeOff, shift)) roster.shifts.push(placed);
      else if (!shift.isRest) roster.leftOut.push(placed);
    }
  }
  return roster;
}

/** Takes in an archived person only where the range holds something of theirs. */
export function everyonesRoster(data: PlannerData, range: DateRange): Roster {
  const { teamMode } = data.settings;
  const roster = buildRoster(data, range, visibleEmployees(data.employees, teamMode));
  const listed = new Set(activeEmployees(data.employees, teamMode));
  for (const { employee } of [...roster.shifts, ...roster.absences]) listed.add(employee);
  return { ...roster, employees: roster.employees.filter((employee) => listed.has(employee)) };
}

export function narrowedTo(roster: Roster, employeeIds: readonly string[]): Roster {
  const ids = new Set(employeeIds);
  const isTheirs = ({ employee }: Place): boolean => ids.has(employee.id);
  return {
    ...roster,
    employees: roster.employees.filter(({ id }) => ids.has(id)),
    shifts: roster.shifts.filter(isTheirs),
    leftOut: roster.leftOut.filter(isTheirs),
    absences: roster.absences.filter(isTheirs),
  };
}

export const hasNotes = ({ shifts }: Roster): boolean => shifts.some(({ shift }) => shift.note);

export const minutesOf = (parts: readonly { minutes: number }[]): number =>
  sumBy(parts, ({ minutes }) => minutes);

export const isEmptyRoster = ({ shifts, absences }: Roster): boolean => shifts.length + absences.length === 0;

/** The one person whom the roster is about. A team's has none. */
export const soleEmployee = ({ employees }: Roster): Employee | undefined =>
  employees.length === 1 ? employees[0] : undefined;

/** Only the user's own roster prints what is private: notes, and why they are absent. */
export const isOwnRoster = (roster: Roster): boolean => soleEmployee(roster)?.isSelf === true;
