import { yearRange } from '../dates/date-range';
import { CONTRACT_BOUNDS } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import { shiftsIn } from '../shifts/shift-months';
import { vacationBalance } from './vacation-balance';

/** What the year before left over. A year in which nothing was recorded for the employee leaves nothing. */
export function remainderBefore(data: PlannerData, employee: Employee, year: number): number {
  const { used, remaining } = vacationBalance(data, employee, year - 1);
  const wasRecorded =
    used > 0 ||
    shiftsIn(data.shifts, yearRange(year - 1)).some(({ employeeId }) => employeeId === employee.id);
  return wasRecorded && remaining > 0 ? Math.min(remaining, CONTRACT_BOUNDS.carryOver.max) : 0;
}

/** Zero is kept too: it records that the offer was declined. */
export const withCarryOver = (employee: Employee, year: number, days: number): Employee => ({
  ...employee,
  vacationCarryOver: { ...employee.vacationCarryOver, [year]: days },
});
