/** `null` turns a rule off. */
export const DEFAULT_WORK_LIMITS = {
  minRestHours: 11,
  maxDaysInRow: 6,
  maxWeeklyHours: 48,
  minDaysInRow: null,
  minDaysOffInRow: null,
  maxWeekends: null,
};

export const WORK_LIMIT_BOUNDS = {
  minRestHours: { min: 0, max: 48 },
  maxDaysInRow: { min: 1, max: 84 },
  maxWeeklyHours: { min: 1, max: 168 },
  minDaysInRow: { min: 1, max: 14 },
  minDaysOffInRow: { min: 1, max: 14 },
  maxWeekends: { min: 0, max: 4 },
};
