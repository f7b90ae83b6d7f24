import { dayBadges, spokenBadges, type Badge } from '@/components/grid/day-badges';
import { describeBreach } from '@/components/working-time/describe-breach';
import { datesIn, type DateRange } from '@/models/dates/date-range';
import type { Employee } from '@/models/employees/employee-schema';
import type { Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import type { Slot } from '@/models/shifts/shift';
import { breachesIn } from '@/models/working-time/breaches';

export type TeamCellModel = { slot: Slot; badges: Badge[]; hasBreach: boolean; spoken: string };

/** The grid's cells are narrower than the calendar's: whole hours lose their minutes, and words go. */
function shortened(badge: Badge): Badge {
  const isTime = badge.kind === 'work' || badge.kind === 'displaced';
  return { ...badge, text: isTime ? badge.text.replace(':00', '') : badge.text.length > 1 ? '' : badge.text };
}

export function teamCellModels(
  wording: Wording,
  data: PlannerData,
  employee: Employee,
  week: DateRange,
): TeamCellModel[] {
  const breaches = breachesIn(data, employee.id, week);
  return datesIn(week).map((date) => {
    const badges = dayBadges(wording, data, date, employee.id);
    const warnings = breaches
      .filter((breach) => breach.date === date)
      .map((breach) => describeBreach(wording, data, breach));
    return {
      slot: { employeeId: employee.id, date },
      badges: badges.map(shortened),
      hasBreach: warnings.length > 0,
      spoken: [
        `${employee.name}, ${wording.format.date(date, 'weekdayDayMonth')}: ${spokenBadges(wording, badges)}`,
        ...warnings,
      ].join('. '),
    };
  });
}
