import { activeEmployees } from '../employees/employee';
import type { PlannerData } from '../planner-data';
import type { Settings } from '../settings/settings-schema';

export const FREE_EMPLOYEE_LIMIT = 3;

/** Every difference between Free and Pro. */
export const PRO_BENEFITS = ['moreEmployees', 'yearlyStats', 'spreadsheet', 'noAds'] as const;
export type ProBenefit = (typeof PRO_BENEFITS)[number];

type Install = Pick<PlannerData, 'settings' | 'employees'>;

/** How many more people may become active. "Me" counts. */
export function openSeats({ settings, employees }: Install): number {
  return settings.proUnlocked
    ? Infinity
    : Math.max(0, FREE_EMPLOYEE_LIMIT - activeEmployees(employees, true).length);
}

export function isAllowed(install: Install, benefit: ProBenefit): boolean {
  return benefit === 'moreEmployees' ? openSeats(install) > 0 : install.settings.proUnlocked;
}

/** Pro belongs to the install: replacing the data neither grants it nor takes it away. */
export function withProOf({ proUnlocked, purchaseId }: Settings, data: PlannerData): PlannerData {
  return { ...data, settings: { ...data.settings, proUnlocked, purchaseId } };
}
