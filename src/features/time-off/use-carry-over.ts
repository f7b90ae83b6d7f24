import { useTranslation } from 'react-i18next';
import { useCommit } from '@/components/use-commit';
import type { Employee } from '@/models/employees/employee-schema';
import { remainderBefore, withCarryOver } from '@/models/time-off/carry-over';
import { employeesSaved } from '@/store/data-events';
import { useData } from '@/store/hooks';

type CarryOver = {
  /** Absent until the user has decided. */
  carried: number | undefined;
  remainder: number;
  remainderText: string;
  carry: (days: number) => void;
};

export function useCarryOver(employee: Employee, year: number): CarryOver {
  const { t } = useTranslation();
  const commit = useCommit();
  const remainder = remainderBefore(useData(), employee, year);
  return {
    carried: employee.vacationCarryOver[year],
    remainder,
    remainderText: t('timeOff.carryOver.left', { count: remainder, year: year - 1 }),
    carry: (days) =>
      commit(
        employeesSaved([withCarryOver(employee, year, days)]),
        t('timeOff.carryOver.saved', {
          year,
          days: t('common.days', { count: employee.vacationDaysYear + days }),
        }),
      ),
  };
}
