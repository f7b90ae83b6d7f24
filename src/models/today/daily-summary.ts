import { shortfallsIn, type Shortfall } from '../cover/cover';
import { instantOf } from '../dates/clock-time';
import { dayRange } from '../dates/date-range';
import { addDays, toIsoDate, type IsoDate } from '../dates/iso-date';
import { counts, plannedShiftsOn, tailsOn, type PlannedShift } from '../day-plan';
import { activeEmployees } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import { groupBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { isApproved, takesWholeDay, timeOffOn, timesOfTimeOff } from '../time-off/absence';
import { pendingRequests } from '../time-off/request-lists';
import type { TimeOff } from '../time-off/time-off-schema';
import { currentOrNextShift, isRunning } from './next-shift';

/** The people who work the same template at the same times, shown by one of their shifts. */
export type Crew = PlannedShift & { people: Employee[]; isOnNow: boolean };

export type Absentee = { employee: Employee; requests: [TimeOff, ...TimeOff[]] };

type DailySummary = {
  crews: Crew[];
  /** People, not shifts. */
  workingCount: number;
  absentees: Absentee[];
  pending: TimeOff[];
  shortfalls: Shortfall[];
};

function crewsAt(data: PlannerData, today: IsoDate, now: Date): Crew[] {
  const worked = [
    ...tailsOn(data, today).filter(({ shift }) => isRunning(shift, now)),
    ...plannedShiftsOn(data, today).filter(counts),
  ];
  const groups = groupBy(worked, ({ shift }) =>
    [shift.date, shift.start, shift.end, shift.templateId].join(),
  );
  return [...groups.values()].flatMap((group) => {
    const people = data.employees.filter(({ id }) => group.some(({ shift }) => shift.employeeId === id));
    return group[0] ? { ...group[0], people, isOnNow: isRunning(group[0].shift, now) } : [];
  });
}

function getAbsentees(data: PlannerData, today: IsoDate, now: Date): Absentee[] {
  const sinceYesterday = timeOffOn(data.timeOff, addDays(today, -1)).filter((request) => {
    const times = timesOfTimeOff(request);
    return times && !takesWholeDay(request) && isRunning(times, now);
  });
  const current = [...new Set([...sinceYesterday, ...timeOffOn(data.timeOff, today)])].filter(isApproved);
  return activeEmployees(data.employees, true).flatMap((employee): Absentee[] => {
    const [first, ...others] = current.filter(({ employeeId }) => employeeId === employee.id);
    return first ? [{ employee, requests: [first, ...others] }] : [];
  });
}

export function dailySummary(data: PlannerData, now: Date): DailySummary {
  const today = toIsoDate(now);
  const crews = crewsAt(data, today, now);
  return {
    crews,
    workingCount: new Set(crews.flatMap(({ people }) => people)).size,
    absentees: getAbsentees(data, today, now),
    pending: pendingRequests(data.timeOff),
    shortfalls: shortfallsIn(data, dayRange(today)),
  };
}

/** The date of the first shift that is planned after the leave. */
export const backOn = (data: PlannerData, leave: TimeOff): IsoDate | undefined =>
  currentOrNextShift(data, leave.employeeId, instantOf(addDays(leave.endDate, 1), '00:00'))?.date;
