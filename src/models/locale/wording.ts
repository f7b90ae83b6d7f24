import type { Translate } from '@/content/catalogue';
import type { ShiftLook } from '../day-plan';
import { endsNextDay, workedMinutes, type WorkTimes } from '../shifts/shift-time';
import { isHalfDay } from '../time-off/absence';
import type { TimeOff } from '../time-off/time-off-schema';
import { dotted, type Formatters } from './formatters';

const NO_BREAK_SPACE = '\u00a0';

/** What it takes to put records into the user's words. */
export type Wording = { t: Translate; format: Formatters };

export const shiftName = ({ t }: Wording, { name, isRest }: Pick<ShiftLook, 'name' | 'isRest'>): string =>
  name ?? t(isRest ? 'common.rest' : 'common.shift');

/** 22:00 – 06:00 · +1 day */
export const shiftTimes = ({ t, format }: Wording, shift: WorkTimes): string =>
  shift.isRest ? '' : dotted(format.times(shift), endsNextDay(shift) && t('common.plusOneDay'));

/** 22:00 – 06:00 · +1 day · 7.5 h */
export const shiftSummary = (wording: Wording, shift: WorkTimes): string =>
  shift.isRest
    ? ''
    : dotted(
        shiftTimes(wording, shift),
        wording.format.hours(workedMinutes(shift)).replace(' ', NO_BREAK_SPACE),
      );

/** Permit · 10:00 – 12:00 */
export function timeOffName({ t, format }: Wording, request: TimeOff): string {
  const { type, startTime, endTime } = request;
  return dotted(
    t(`common.timeOffType.${type}`),
    isHalfDay(request) && t('common.halfDay'),
    startTime && endTime && format.times({ start: startTime, end: endTime }),
  );
}
