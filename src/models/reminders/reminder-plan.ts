import { instantOf } from '../dates/clock-time';
import { datesIn, monthOf, monthRange } from '../dates/date-range';
import { later, toIsoDate, type IsoDate } from '../dates/iso-date';
import { visibleEmployees } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import { findById } from '../lists';
import { capitalised, dotted } from '../locale/formatters';
import { shiftTimes, type Wording } from '../locale/wording';
import type { PlannerData } from '../planner-data';
import { plannedMonths, shiftsOn } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { shiftTitle } from '../shifts/shift-title';
import { isWorked } from '../time-off/absence';

/** iOS keeps 64 pending notifications. That leaves room for the renewal notice and a test. */
export const REMINDERS_AHEAD = 60;

const MINUTE_MS = 60_000;
// How late Android may deliver an alarm that is not exact.
const LATENESS_MS = 60 * MINUTE_MS;

/** `at` is in milliseconds since 1970. A tap opens `date`. */
export type Reminder = { id: string; at: number; title: string; body: string; date: IsoDate };

export type DueShift = { shift: Shift; at: number };

export const wantsReminder = (
  employees: readonly Employee[],
  { employeeId, remind }: Pick<Shift, 'employeeId' | 'remind'>,
): boolean => {
  const employee = findById(employees, employeeId);
  return employee !== undefined && (remind ?? employee.isSelf);
};

/** The shifts whose reminders fall after the instant, soonest first. */
export function* shiftsDueAfter(data: PlannerData, instant: number): Generator<DueShift, undefined> {
  const employees = visibleEmployees(data.employees, data.settings.teamMode);
  const firstDate = toIsoDate(new Date(instant));
  for (const month of plannedMonths(data.shifts).filter((planned) => planned >= monthOf(firstDate))) {
    const { from, to } = monthRange(month);
    for (const date of datesIn({ from: later(from, firstDate), to })) {
      yield* shiftsOn(data.shifts, date)
        .filter((shift) => wantsReminder(employees, shift) && isWorked(data.timeOff, shift))
        .map((shift) => ({
          shift,
          at: instantOf(date, shift.start).getTime() - data.settings.reminderLeadMin * MINUTE_MS,
        }))
        .filter(({ at }) => at > instant);
    }
  }
}

/** What should be pending. It includes those that are just past, because they may still be on their way. */
export function planReminders(data: PlannerData, wording: Wording, now: number): Reminder[] {
  const { t, format } = wording;
  const plan: Reminder[] = [];
  let ahead = 0;
  for (const { shift, at } of shiftsDueAfter(data, now - LATENESS_MS)) {
    const { date } = shift;
    if (at > now && ++ahead > REMINDERS_AHEAD) {
      return [
        ...plan,
        { id: 'renewal', at, date, title: t('reminders.renewTitle'), body: t('reminders.renew') },
      ];
    }
    const body = dotted(capitalised(format.date(date, 'short')), shiftTimes(wording, shift));
    plan.push({ id: `${shift.id}@${at}`, at, date, title: shiftTitle(data, wording, shift), body });
  }
  return plan;
}
