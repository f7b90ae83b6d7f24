import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/design-system/card';
import { Chip } from '@/design-system/chip';
import { Inline } from '@/design-system/layout';
import { SelectField } from '@/design-system/select-field';
import type { Employee } from '@/models/employees/employee-schema';
import { toggled } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectEmployees, selectTeamMode } from '@/store/selectors';

/** Picks one active employee. Draws nothing without team mode. */
export function EmployeeField({
  value,
  onChange,
}: {
  value: string;
  onChange: (employeeId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const employees = useAppSelector(selectEmployees);
  if (!useAppSelector(selectTeamMode)) return null;
  const options = employees
    .filter(({ id, archived }) => !archived || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField label={t('common.employee')} options={options} value={value} onChange={onChange} />;
}

type SetProps = {
  employees: readonly Employee[];
  value: readonly string[];
  onChange: (employeeIds: string[]) => void;
};

/** Picks any number of the given employees. Draws nothing without team mode. */
export function EmployeeSetField({ employees, value, onChange }: SetProps): ReactNode {
  const { t } = useTranslation();
  if (!useAppSelector(selectTeamMode)) return null;
  const hasEveryone = employees.every(({ id }) => value.includes(id));
  return (
    <Section title={t('common.employees')}>
      <Inline wrap role="group" aria-label={t('common.employees')}>
        <Chip
          role="checkbox"
          label={t('common.everyone')}
          selected={hasEveryone}
          onPress={() => onChange(hasEveryone ? [] : employees.map(({ id }) => id))}
        />
        {employees.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={value.includes(id)}
            onPress={() => onChange(toggled(value, id))}
          />
        ))}
      </Inline>
    </Section>
  );
}
