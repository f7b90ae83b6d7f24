import { characterCount, nameKey, readDecimal, readHours } from '../typed-text';
import { CONTRACT_BOUNDS, fullWeekOf } from './employee';
import type { Employee } from './employee-schema';
import { accepts, type NumberRule } from './typed-number';

export const EMPLOYEE_NAME_LENGTH = 40;

export const CONTRACT_RULES = {
  contractedHoursDay: { ...CONTRACT_BOUNDS.dailyHours, read: readHours },
  weeklyHours: { ...CONTRACT_BOUNDS.weeklyHours, read: readHours },
  vacationDaysYear: { ...CONTRACT_BOUNDS.vacationDays, read: readDecimal },
} satisfies Record<string, NumberRule>;

type NumberName = keyof typeof CONTRACT_RULES;
type Choices = Pick<Employee, 'workDays' | 'overtimeBasis'>;

export type TypedContract = Choices &
  Record<NumberName, string> & {
    /** The week stays five times the day until the user gives it hours of its own. */
    weekFollowsDay: boolean;
  };

export type SpellNumber = (value: number) => string;

export const toTypedContract = (employee: Employee, spell: SpellNumber): TypedContract => ({
  contractedHoursDay: spell(employee.contractedHoursDay),
  weeklyHours: spell(employee.weeklyHours),
  vacationDaysYear: spell(employee.vacationDaysYear),
  workDays: employee.workDays,
  overtimeBasis: employee.overtimeBasis,
  weekFollowsDay: spell(employee.weeklyHours) === spell(fullWeekOf(employee.contractedHoursDay)),
});

export function withDailyHours(typed: TypedContract, text: string, spell: SpellNumber): TypedContract {
  const follows = typed.weekFollowsDay && accepts(CONTRACT_RULES.contractedHoursDay, text);
  const weeklyHours = follows ? spell(fullWeekOf(readHours(text))) : typed.weeklyHours;
  return { ...typed, contractedHoursDay: text, weeklyHours };
}

/** Nothing while a field is not valid. */
export function readTypedContract(typed: TypedContract): (Choices & Pick<Employee, NumberName>) | undefined {
  const names = Object.keys(CONTRACT_RULES) as NumberName[];
  const isValid =
    typed.workDays.length > 0 && names.every((name) => accepts(CONTRACT_RULES[name], typed[name]));
  if (!isValid) return undefined;
  const read = (name: NumberName): number => CONTRACT_RULES[name].read(typed[name]);
  return {
    contractedHoursDay: read('contractedHoursDay'),
    weeklyHours: read('weeklyHours'),
    vacationDaysYear: read('vacationDaysYear'),
    workDays: typed.workDays,
    overtimeBasis: typed.overtimeBasis,
  };
}

/** Rosters tell people apart by name, so a new name must be unused. A name that a file brought may stay. */
export function nameFault(
  name: string,
  employee: Employee,
  everyone: readonly Employee[],
): 'length' | 'taken' | undefined {
  if (name.trim() === '') return 'length';
  if (name === employee.name) return undefined;
  if (characterCount(name.trim()) > EMPLOYEE_NAME_LENGTH) return 'length';
  const isTaken = everyone.some((other) => other.id !== employee.id && nameKey(other.name) === nameKey(name));
  return isTaken ? 'taken' : undefined;
}
