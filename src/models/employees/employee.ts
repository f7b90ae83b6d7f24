import { hoursToMinutes } from '../dates/clock-time';
import type { Weekday } from '../dates/iso-date';
import { PALETTE } from '../palette';
import type { Employee } from './employee-schema';

export const MONDAY_TO_FRIDAY: Weekday[] = [1, 2, 3, 4, 5];
export const DEFAULT_DAILY_HOURS = 8;
export const OVERTIME_BASES = ['day', 'week'] as const;

export const CONTRACT_BOUNDS = {
  dailyHours: { min: 0, max: 24 },
  weeklyHours: { min: 0, max: 168 },
  vacationDays: { min: 0, max: 366 },
  carryOver: { min: -366, max: 366 },
};

export const fullWeekOf = (dailyHours: number): number =>
  (hoursToMinutes(dailyHours) * MONDAY_TO_FRIDAY.length) / 60;

export function newEmployee(id: string, name: string, dailyHours: number = DEFAULT_DAILY_HOURS): Employee {
  return {
    id,
    name,
    colorHex: PALETTE.blue,
    contractedHoursDay: dailyHours,
    weeklyHours: fullWeekOf(dailyHours),
    vacationDaysYear: 20,
    archived: false,
    isSelf: false,
    workDays: MONDAY_TO_FRIDAY,
    overtimeBasis: 'day',
    vacationCarryOver: {},
  };
}

/** Who can be planned. Without team mode that is "Me", archived or not. */
export function activeEmployees(employees: readonly Employee[], teamMode: boolean): Employee[] {
  return employees.filter((employee) => (teamMode ? !employee.archived : employee.isSelf));
}

/** Whose records are shown and counted. Archived people still count in the past. */
export function visibleEmployees(employees: Employee[], teamMode: boolean): Employee[] {
  return teamMode ? employees : activeEmployees(employees, false);
}
