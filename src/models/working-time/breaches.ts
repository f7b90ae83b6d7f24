import { applyChanges } from '../changes/change-set';
import { dayRange, includesDate, intersection, type DateRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import type { PlannerData } from '../planner-data';
import type { Shift } from '../shifts/shift-schema';
import { MEASURES, reachOf, type Reading } from './measures';
import { RULE_NAMES, RULES, type RuleName } from './rules';
import { widened, workDaysIn } from './work-days';

export type Breach = Reading & {
  rule: RuleName;
  limit: number;
  /** The cell to mark: the first working day at fault in the range that was asked for. */
  date: IsoDate;
  /** From the first day at fault to the last. */
  span: DateRange;
};

/** One breach for each gap, run, week or weekend that breaks a limit, earliest first. */
export function breachesIn(data: PlannerData, employeeId: string, range: DateRange): Breach[] {
  const { workLimits, weekStart } = data.settings;
  const days = workDaysIn(data, employeeId, widened(range, reachOf(workLimits)));
  const breaches: Breach[] = [];
  for (const rule of RULE_NAMES) {
    const limit = workLimits[rule];
    if (limit === null) continue;
    for (const readings of MEASURES[rule](days, weekStart)) {
      const faults = readings.filter(({ measured }) => !RULES[rule](measured, workLimits));
      const first = faults[0];
      const marked = first && faults.find(({ day }) => includesDate(range, day.date));
      if (!marked) continue;
      const last = faults.at(-1) ?? first;
      const span = { from: first.day.date, to: last.day.date };
      breaches.push({ ...marked, rule, limit, date: marked.day.date, span, measured: last.measured });
    }
  }
  return breaches.sort((first, second) => compareCodes(first.date, second.date));
}

const isNoWorse = (breach: Breach, known: Breach): boolean =>
  breach.rule === known.rule &&
  intersection(breach.span, known.span) !== undefined &&
  (breach.rule.startsWith('min') ? breach.measured >= known.measured : breach.measured <= known.measured);

/** The breaches that saving this shift would add or make worse for its employee. */
export function breachesCausedBy(data: PlannerData, shift: Shift, original?: Shift): Breach[] {
  const { employeeId } = shift;
  const edited = applyChanges(data, { add: [shift], remove: original ? [original] : [] });
  const isMoved = original?.employeeId === employeeId && original.date !== shift.date;
  const caused = (isMoved ? [shift, original] : [shift]).flatMap(({ date }) => {
    const range = widened(dayRange(date), reachOf(data.settings.workLimits));
    const breaches = breachesIn(edited, employeeId, range);
    const known = breaches.length > 0 ? breachesIn(data, employeeId, range) : [];
    return breaches.filter((breach) => !known.some((other) => isNoWorse(breach, other)));
  });
  return caused.filter((breach, index) => !caused.slice(0, index).some((other) => isNoWorse(breach, other)));
}
