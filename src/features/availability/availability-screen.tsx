import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmployeeField } from '@/components/employees/employee-fields';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { getAvailability } from '@/models/availability/availability';
import type { Availability } from '@/models/availability/availability-schema';
import { findById } from '@/models/lists';
import { employeesSaved } from '@/store/data-events';
import { useAppSelector } from '@/store/hooks';
import { selectDefaultEmployee, selectEmployees } from '@/store/selectors';
import { DatesSection } from './dates-section';
import { TemplatesSection, WeekdaysSection } from './weekly-sections';

/** Keeps a draft for each employee, so that the whole team is saved as one undo step. */
export default function AvailabilityScreen(): ReactNode {
  const { t } = useWording();
  const commit = useCommit();
  const employees = useAppSelector(selectEmployees);
  const defaultEmployee = useAppSelector(selectDefaultEmployee);
  const [employeeId, setEmployeeId] = useState(useLocalSearchParams<{ employee?: string }>().employee);
  const [edited, setEdited] = useState<Record<string, Availability>>({});
  const selectedEmployee = findById(employees, employeeId) ?? defaultEmployee;
  const changed = employees.flatMap((employee) => {
    const availability = edited[employee.id];
    return availability && JSON.stringify(availability) !== JSON.stringify(getAvailability(employee))
      ? { ...employee, availability }
      : [];
  });
  const leave = useLeaveGuard(changed.length > 0);
  const fields = {
    value: edited[selectedEmployee.id] ?? getAvailability(selectedEmployee),
    onChange: (availability: Availability) => setEdited({ ...edited, [selectedEmployee.id]: availability }),
  };

  function saveAvailability(): void {
    leave();
    if (changed.length > 0) commit(employeesSaved(changed), t('availability.saved'));
  }

  return (
    <PushedScreen
      title={t('availability.title')}
      footer={<Button label={t('common.save')} onPress={saveAvailability} />}
    >
      <EmployeeField value={selectedEmployee.id} onChange={setEmployeeId} />
      <WeekdaysSection {...fields} />
      <TemplatesSection {...fields} />
      <DatesSection {...fields} />
    </PushedScreen>
  );
}
