import { fail, succeed, type Result } from '../result';
import { breakFits, type Times, type WorkTimes } from './shift-time';

export type TypedTimes = Times & { typedBreak: string; isRest: boolean };

export const toTypedTimes = ({ start, end, breakMin, isRest = false }: WorkTimes): TypedTimes => ({
  start,
  end,
  typedBreak: String(breakMin),
  isRest,
});

/** The break may be empty, `30`, `30 min` or `0:30`. */
export function readTypedTimes({
  start,
  end,
  typedBreak,
  isRest,
}: TypedTimes): Result<Required<Omit<WorkTimes, 'clockChangeMin'>>, 'breakUnreadable' | 'breakTooLong'> {
  if (isRest) return succeed({ start, end, breakMin: 0, isRest });
  const match = /^(?:(\d+):)?(\d*)\s*(?:m|min)?$/i.exec(typedBreak.trim());
  if (!match) return fail('breakUnreadable');
  const times = { start, end, breakMin: Number(match[1] ?? 0) * 60 + Number(match[2]), isRest };
  return breakFits(times) ? succeed(times) : fail('breakTooLong');
}
