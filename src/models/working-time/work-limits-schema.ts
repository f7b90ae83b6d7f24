import * as v from 'valibot';
import { numberField, wholeNumberField } from '../fields';
import { WORK_LIMIT_BOUNDS } from './work-limits';

export const workLimitsSchema = v.object({
  minRestHours: v.nullable(numberField(WORK_LIMIT_BOUNDS.minRestHours)),
  maxDaysInRow: v.nullable(wholeNumberField(WORK_LIMIT_BOUNDS.maxDaysInRow)),
  maxWeeklyHours: v.nullable(numberField(WORK_LIMIT_BOUNDS.maxWeeklyHours)),
  minDaysInRow: v.nullable(wholeNumberField(WORK_LIMIT_BOUNDS.minDaysInRow)),
  minDaysOffInRow: v.nullable(wholeNumberField(WORK_LIMIT_BOUNDS.minDaysOffInRow)),
  maxWeekends: v.nullable(wholeNumberField(WORK_LIMIT_BOUNDS.maxWeekends)),
});

export type WorkLimits = v.InferOutput<typeof workLimitsSchema>;
