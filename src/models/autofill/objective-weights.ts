/** The weights of the soft constraints. Working-time rules, approved leave and availability are hard constraints. */
export const OBJECTIVE_WEIGHTS = {
  underCover: 300,
  /** Times the missing fraction of a shift's cover. It spreads a shortage, so that no shift is left empty. */
  underCoverFraction: 120,
  overCover: 200,
  /** A shift during pending leave, or an overnight shift that ends on a day of leave or an unavailable day. */
  absenceOverlap: 32,
  /** Quadratic. The cost of a week that deviates from a 40-hour contract by one shift. */
  hoursDeviation: 6,
  unmetWish: 8,
  /** A single day off after an overnight shift, which leaves no whole day free. */
  singleDayOffAfterNight: 4,
  /** Each weekend with any work, which favours whole free weekends over split ones. */
  workedWeekend: 3,
  /** Quadratic. The cost of one night or weekend more or fewer than the employee's proportion. */
  fairnessDeviation: 1.5,
  /** Each run of working days, which groups working days and days off. */
  run: 1,
  /** A shift on a weekday outside `Employee.workDays`. */
  unusualWeekday: 1,
  /** Different templates on two consecutive days. */
  shiftChange: 0.75,
};
