import type { DateRange } from '../dates/date-range';
import type { PlannerData } from '../planner-data';
import { isWithin } from '../typed-text';
import { breachesIn } from './breaches';
import { isInHours, RULES, WEEKEND_WINDOW, type RuleName } from './rules';
import { WORK_LIMIT_BOUNDS } from './work-limits';
import type { WorkLimits } from './work-limits-schema';

/** A rule is turned off where the figure is beyond its bounds, or would leave it nothing to forbid. */
function limitAllowing(rule: RuleName, measured: number): number | null {
  const limit = isInHours(rule) ? measured / 60 : measured;
  const bounds = WORK_LIMIT_BOUNDS[rule];
  const forbidsNothing = rule.startsWith('min')
    ? limit === bounds.min
    : rule === 'maxWeekends' && limit === WEEKEND_WINDOW;
  return isWithin(limit, bounds) && !forbidsNothing ? limit : null;
}

/** The least loosening under which these people's shifts in the range breach nothing, if any is needed. */
export function limitsFitting(
  data: PlannerData,
  employeeIds: readonly string[],
  range: DateRange,
): WorkLimits | undefined {
  const breaches = employeeIds.flatMap((employeeId) => breachesIn(data, employeeId, range));
  if (breaches.length === 0) return undefined;
  const workLimits = { ...data.settings.workLimits };
  for (const { rule, measured } of breaches) {
    if (!RULES[rule](measured, workLimits)) workLimits[rule] = limitAllowing(rule, measured);
  }
  // A higher limit looks further back, and may find that the first run began earlier still.
  const loosened = { ...data, settings: { ...data.settings, workLimits } };
  return limitsFitting(loosened, employeeIds, { from: range.from, to: range.from }) ?? workLimits;
}
