import { enoughDaysInRow, enoughDaysOffInRow, withinDaysInRow } from '../../working-time/rules';
import type { DayStatus, RunLimits } from './problem';

/** The current run of consecutive working days or consecutive days off. */
export type RunState = {
  lastStatus: DayStatus;
  length: number;
  /** The run contains an assigned shift or, for days off, is adjacent to one. Only then do the limits apply. */
  isConstrained: boolean;
  hasMinLength: boolean;
};

export const INITIAL_RUN: RunState = {
  lastStatus: 'off',
  length: 0,
  isConstrained: false,
  hasMinLength: true,
};

/** Returns the state after one more day, or `undefined` if that day violates `limits`. */
export function advanceRun(run: RunState, status: DayStatus, limits: RunLimits): RunState | undefined {
  const isWorking = status !== 'off';
  const isSameRun = run.length === 0 || isWorking === (run.lastStatus !== 'off');
  if (!isSameRun && !run.hasMinLength && (run.isConstrained || status === 'assigned')) return undefined;

  const length = isSameRun ? run.length + 1 : 1;
  const isConstrained =
    status === 'assigned' || (isSameRun ? run.isConstrained : run.lastStatus === 'assigned');
  if (isWorking && isConstrained && !withinDaysInRow(length, limits)) return undefined;

  const hasMinLength =
    (isSameRun && run.hasMinLength) ||
    (isWorking ? enoughDaysInRow(length, limits) : enoughDaysOffInRow(length, limits));
  // Merging the states that no limit distinguishes keeps the graph small.
  if (hasMinLength && (!isWorking || limits.maxDaysInRow === null))
    return { lastStatus: status, length: 1, isConstrained: false, hasMinLength };
  return { lastStatus: status, length, isConstrained, hasMinLength };
}

export function advanceRunOverDays(
  start: RunState,
  statuses: DayStatus[],
  limits: RunLimits,
): RunState | undefined {
  return statuses.reduce<RunState | undefined>(
    (run, status) => run && advanceRun(run, status, limits),
    start,
  );
}
