import { datesIn, weeksIn, type DateRange } from '@/models/dates/date-range';
import type { Employee } from '@/models/employees/employee-schema';
import { groupBy, sumBy } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import type { ReportProgress } from '../progress';
import { dayEntries, type DayEntry } from './day-entries';
import { inSteps } from './in-steps';
import { minutesOf, type Roster } from './roster';

const WEEKS_PER_STEP = 4;

/** `days` has all seven, and those outside the roster's range are empty. */
export type WeekRow = { employee: Employee; days: DayEntry[][]; minutes: number };
export type RosterWeek = { week: DateRange; rows: WeekRow[] };

/** The roster as a grid for each week that has anything in it. */
export async function rosterWeeks(
  wording: Wording,
  roster: Roster,
  report: ReportProgress,
): Promise<RosterWeek[]> {
  const entriesOn = dayEntries(wording, roster);

  function gridOf(week: DateRange): RosterWeek[] {
    const byEmployee = datesIn(week).map((date) => groupBy(entriesOn(date), ({ employee }) => employee));
    if (byEmployee.every((day) => day.size === 0)) return [];
    const rows = roster.employees
      .filter((employee) => !employee.archived || byEmployee.some((day) => day.has(employee)))
      .map((employee) => {
        const days = byEmployee.map((day) => day.get(employee) ?? []);
        return { employee, days, minutes: sumBy(days, minutesOf) };
      });
    return [{ week, rows }];
  }

  const weeks = weeksIn(roster.range, roster.data.settings.weekStart);
  return (await inSteps(weeks, WEEKS_PER_STEP, report, (slice) => slice.flatMap(gridOf))).flat();
}
