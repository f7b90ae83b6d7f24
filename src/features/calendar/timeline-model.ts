import { shiftBadge, tallyBadge, type Badge } from '@/components/grid/day-badges';
import { minuteOfDay, MINUTES_PER_DAY } from '@/models/dates/clock-time';
import type { IsoDate } from '@/models/dates/iso-date';
import { plannedShiftsOn, tailsOn, tallyByTemplate, type PlannedShift } from '@/models/day-plan';
import type { Wording } from '@/models/locale/wording';
import type { Shift } from '@/models/shifts/shift-schema';
import { endsNextDay } from '@/models/shifts/shift-time';
import type { CalendarScope } from './calendar-scope';

/** `from` and `to` are minutes of the day. Blocks whose labels would collide share the width in lanes. */
export type TimelineBlock = {
  badge: Badge;
  from: number;
  to: number;
  isTail: boolean;
  lane: number;
  lanes: number;
};

const LABEL_MINUTES = 120;
const REST_SPAN = { from: 13 * 60, to: 16 * 60 };

function spanOf(shift: Shift): { from: number; to: number } {
  if (shift.isRest) return REST_SPAN;
  return {
    from: minuteOfDay(shift.start),
    to: endsNextDay(shift) ? MINUTES_PER_DAY : minuteOfDay(shift.end),
  };
}

export function timelineBlocks(
  wording: Wording,
  { data, employeeId }: CalendarScope,
  date: IsoDate,
): TimelineBlock[] {
  const withBadges = (planned: PlannedShift[]): { shift: Shift; badge: Badge }[] =>
    employeeId === undefined
      ? tallyByTemplate(planned).map((tally) => ({
          shift: tally.shift,
          badge: tallyBadge(wording, tally, tally.count),
        }))
      : planned.map((own) => ({ shift: own.shift, badge: shiftBadge(wording, data, own) }));

  const tails = withBadges(tailsOn(data, date, employeeId)).map(({ shift, badge }) => ({
    badge: { ...badge, text: `–${wording.format.cellTime(shift.end)}` },
    from: 0,
    to: minuteOfDay(shift.end),
    isTail: true,
  }));
  const starts = withBadges(plannedShiftsOn(data, date, employeeId)).map(({ shift, badge }) => ({
    badge,
    ...spanOf(shift),
    isTail: false,
  }));

  const clusters: (typeof starts)[] = [];
  for (const block of [...tails, ...starts].sort((first, second) => first.from - second.from)) {
    const cluster = clusters.find((blocks) => blocks.some(({ from }) => block.from - from < LABEL_MINUTES));
    if (cluster) cluster.push(block);
    else clusters.push([block]);
  }
  return clusters.flatMap((blocks) =>
    blocks.map((block, lane) => ({ ...block, lane, lanes: blocks.length })),
  );
}
