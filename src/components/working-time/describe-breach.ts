import { hoursToMinutes } from '@/models/dates/clock-time';
import type { IsoDate } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import type { Breach } from '@/models/working-time/breaches';
import { isInHours, RULE_NAMES, WEEKEND_WINDOW, type RuleName } from '@/models/working-time/rules';
import type { WorkLimits } from '@/models/working-time/work-limits-schema';

/** 11 h, 6 days, 2 in 4, no limit */
function describeLimit({ t, format }: Wording, rule: RuleName, limit: number | null): string {
  if (limit === null) return t('workingTime.off');
  if (isInHours(rule)) return format.hours(hoursToMinutes(limit));
  return rule === 'maxWeekends'
    ? t('workingTime.weekendsOf', { weekends: limit, window: WEEKEND_WINDOW })
    : t('common.days', { count: limit });
}

function describeShortRest(
  { t, format }: Wording,
  { templates }: PlannerData,
  { day, dayBefore, measured }: Breach,
  seenFrom?: IsoDate,
): string {
  const earlier = seenFrom === day.date ? dayBefore?.closing : undefined;
  const other = earlier ?? day.opening;
  const name = findById(templates, other.templateId)?.name;
  const weekday = format.date(other.date, 'weekday');
  return t(earlier ? 'workingTime.restAfter' : 'workingTime.restBefore', {
    rest:
      measured > 0
        ? t('workingTime.shortRest', { duration: format.duration(measured) })
        : t('workingTime.noRest'),
    shift: name ? t('workingTime.namedShift', { name, weekday }) : t('workingTime.customShift', { weekday }),
    time: format.time(earlier ? other.end : other.start),
  });
}

/** Too little rest names the shift that follows it or, when seen from that shift's date, the one before. */
export function describeBreach(
  wording: Wording,
  data: PlannerData,
  breach: Breach,
  seenFrom?: IsoDate,
): string {
  const { t, format } = wording;
  const { rule, measured, limit } = breach;
  switch (rule) {
    case 'minRestHours':
      return describeShortRest(wording, data, breach, seenFrom);
    case 'maxDaysInRow':
      return t('workingTime.breach.maxDaysInRow', { count: limit });
    case 'maxWeeklyHours':
      return t('workingTime.breach.maxWeeklyHours', {
        hours: format.hours(measured),
        limit: describeLimit(wording, rule, limit),
      });
    default:
      return t(`workingTime.breach.${rule}`, { count: measured, limit, window: WEEKEND_WINDOW });
  }
}

/** A line for each limit that differs. */
export function describeLimitChanges(wording: Wording, before: WorkLimits, after: WorkLimits): string {
  return RULE_NAMES.filter((rule) => before[rule] !== after[rule])
    .map((rule) =>
      wording.t('workingTime.limitChange', {
        rule: wording.t(`workingTime.rules.${rule}`),
        before: describeLimit(wording, rule, before[rule]),
        after: describeLimit(wording, rule, after[rule]),
      }),
    )
    .join('\n');
}
