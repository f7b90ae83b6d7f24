import type { IsoDate } from '@/models/dates/iso-date';
import { plannedShiftsOn, plannedTimeOffOn, tallyByTemplate, type PlannedShift } from '@/models/day-plan';
import { shiftName, shiftTimes, timeOffName, type Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import { overlapsOf } from '@/models/shifts/overlap';
import { isHalfDay } from '@/models/time-off/absence';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import type { GlyphName } from '../glyphs';

/** One thing in a day's cell: what is drawn, and what a screen reader says for it. */
export type Badge = {
  kind: 'work' | 'rest' | 'displaced' | 'approved' | 'pending';
  icon: GlyphName;
  text: string;
  spoken: string;
  colorHex?: string;
  overlaps?: boolean;
};

export const sentence = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(', ');

export function shiftBadge(
  wording: Wording,
  data: PlannerData,
  { shift, look, displaced }: PlannedShift,
): Badge {
  const { t, format } = wording;
  const name = shiftName(wording, look);
  if (shift.isRest) return { kind: 'rest', icon: look.icon, text: name, spoken: name };
  const overlaps = overlapsOf(data, shift).length > 0;
  return {
    kind: displaced ? 'displaced' : 'work',
    icon: look.icon,
    colorHex: look.colorHex,
    overlaps,
    text: format.cellTime(shift.start),
    spoken: sentence(
      `${name} ${shiftTimes(wording, shift)}`,
      displaced && t('calendar.displaced'),
      overlaps && t('calendar.overlaps'),
    ),
  };
}

function requestBadge(wording: Wording, request: TimeOff): Badge {
  const isPending = request.status === 'pending';
  return {
    kind: isPending ? 'pending' : 'approved',
    icon: request.type,
    text: isPending ? '?' : isHalfDay(request) ? '½' : wording.t(`calendar.leave.${request.type}`),
    spoken: sentence(timeOffName(wording, request), isPending && wording.t('common.timeOffStatus.pending')),
  };
}

/** One person's requests, or for everyone how many are away, with a question mark while any is undecided. */
export function timeOffBadges(
  wording: Wording,
  data: PlannerData,
  date: IsoDate,
  employeeId?: string,
): Badge[] {
  const requests = plannedTimeOffOn(data, date, employeeId);
  if (employeeId !== undefined) return requests.map((request) => requestBadge(wording, request));
  const [firstRequest] = requests;
  if (!firstRequest) return [];
  const { t } = wording;
  const people = (status: TimeOff['status']): number =>
    new Set(requests.filter((request) => request.status === status).map((request) => request.employeeId))
      .size;
  const [away, asking] = [people('approved'), people('pending')];
  const spoken = sentence(
    away > 0 && `${t('common.absent')}: ${away}`,
    asking > 0 && `${t('common.timeOffStatus.pending')}: ${asking}`,
  );
  return [
    {
      kind: asking > 0 ? 'pending' : 'approved',
      icon: requests.every(({ type }) => type === firstRequest.type) ? firstRequest.type : 'vacation',
      text: `${away + asking}${asking > 0 ? '?' : ''}`,
      spoken,
    },
  ];
}

export function tallyBadge(wording: Wording, { look }: PlannedShift, count: number): Badge {
  return {
    kind: 'work',
    icon: look.icon,
    colorHex: look.colorHex,
    text: `${count}`,
    spoken: `${shiftName(wording, look)}: ${count}`,
  };
}

/** Without an employee it gives everyone's day, as counts. */
export function dayBadges(wording: Wording, data: PlannerData, date: IsoDate, employeeId?: string): Badge[] {
  const planned = plannedShiftsOn(data, date, employeeId);
  const shifts =
    employeeId === undefined
      ? tallyByTemplate(planned).map((tally) => tallyBadge(wording, tally, tally.count))
      : planned.map((own) => shiftBadge(wording, data, own));
  return [...shifts, ...timeOffBadges(wording, data, date, employeeId)];
}

export function spokenBadges({ t }: Wording, badges: readonly Badge[]): string {
  return badges.map(({ spoken }) => spoken).join('; ') || t('calendar.nothingPlanned');
}
