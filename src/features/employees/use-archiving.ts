import { useProGate } from '@/components/pro/pro-gate';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import { ask } from '@/design-system/dialog';
import { archiveEmployee, futureShifts } from '@/models/employees/archive';
import type { Employee } from '@/models/employees/employee-schema';
import type { Shift } from '@/models/shifts/shift-schema';
import { changesApplied, employeesSaved } from '@/store/data-events';
import { useAppSelector, useData } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

export function useArchiving(employee: Employee): { archive: () => Promise<void>; bringBack: () => void } {
  const { t, format } = useWording();
  const commit = useCommit();
  const gate = useProGate();
  const data = useData();
  const now = useAppSelector(selectNow);
  const { name } = employee;

  async function chooseShiftsToRemove(): Promise<Shift[] | undefined> {
    const future = futureShifts(data.shifts, employee.id, now);
    const last = future.at(-1);
    if (!last) return [];
    return ask<Shift[]>({
      title: t('people.archiveTitle', { name }),
      message: t('people.archiveQuestion', { date: format.date(last.date, 'withYear') }),
      answers: [
        { value: future, label: t('people.removeFuture'), kind: 'danger' },
        { value: [], label: t('people.keepFuture'), kind: 'secondary' },
      ],
    });
  }

  return {
    async archive() {
      const remove = await chooseShiftsToRemove();
      if (remove)
        commit(changesApplied(archiveEmployee(data, employee, remove)), t('people.archived', { name }));
    },
    bringBack: () =>
      gate('moreEmployees', () =>
        commit(employeesSaved([{ ...employee, archived: false }]), t('people.broughtBack', { name })),
      ),
  };
}
