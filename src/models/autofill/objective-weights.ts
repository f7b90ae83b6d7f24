/** The weights of the soft constraints. Working-time rules, approved leave and availability are hard constraints. */
export const OBJECTIVE_WEIGHTS = {
  underCover: 100,
  overCover: 50,
  /** A shift during pending leave, or an overnight shift that ends on a day of leave or an unavailable day. */
  absenceOverlap: 8,
  /** Quadratic. The cost of a week that deviates from a 40-hour contract by one shift. */
  hoursDeviation: 1.5,
  unmetWish: 2,
  /** Quadratic. The cost of one night or weekend day more or fewer than the employee's proportion. */
  fairnessDeviation: 0.3,
  /** Different templates on two consecutive days. */
  shiftChange: 0.2,
  /** Each run of working days, which groups working days and days off. */
  run: 0.25,
  /** A shift on a weekday outside `Employee.workDays`. */
  unusualWeekday: 0.25,
};
