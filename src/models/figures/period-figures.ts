import type { DateRange } from '../dates/date-range';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import { dayFiguresIn, type DayFigures } from './day-figures';

export type Figures = { minutes: number; shifts: number; overtimeMinutes: number; restDays: number };
export type EmployeeFigures = Figures & { employee: Employee; days: DayFigures[] };
export type PeriodFigures = { range: DateRange; employees: EmployeeFigures[]; total: Figures };

export function sumOfDays(days: readonly DayFigures[]): Figures {
  const sum = { minutes: 0, shifts: 0, overtimeMinutes: 0, restDays: 0 };
  for (const day of days) {
    sum.minutes += day.minutes;
    sum.shifts += day.worked.length;
    sum.overtimeMinutes += day.overtimeMinutes;
    if (day.isRestDay) sum.restDays++;
  }
  return sum;
}

export const everyonesDays = (employees: readonly EmployeeFigures[]): DayFigures[] =>
  employees.flatMap(({ days }) => days);

/** Each employee's figures, in the order given, and their sum. */
export function periodFigures(
  data: PlannerData,
  range: DateRange,
  employees: readonly Employee[],
): PeriodFigures {
  const daysOf = dayFiguresIn(data, range);
  const each = employees.map((employee) => {
    const days = daysOf(employee);
    return { employee, days, ...sumOfDays(days) };
  });
  return { range, employees: each, total: sumOfDays(everyonesDays(each)) };
}
