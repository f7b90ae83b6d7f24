import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newEmployee } from '@/models/employees/employee';
import { findById } from '@/models/lists';
import { nextColor } from '@/models/palette';
import { useAppSelector, usePorts } from '@/store/hooks';
import { selectEmployees, selectSelf, selectTeamMode, selectVisibleEmployees } from '@/store/selectors';
import { EmployeeEditor } from './employee-editor';
import { TeamModeOff, UnknownEmployee } from './unavailable';

// Both screens share a module, because Metro would load the editor at start if two chunks imported it.

export function ContractScreen(): ReactNode {
  const { t } = useTranslation();
  const self = useAppSelector(selectSelf);
  const address = useLocalSearchParams<{ employee?: string }>();
  const employee = findById(useAppSelector(selectVisibleEmployees), address.employee || self.id);
  if (!employee) return <UnknownEmployee />;
  return (
    <EmployeeEditor
      key={employee.id}
      title={employee.isSelf ? t('settings.contract') : employee.name}
      employee={employee}
    />
  );
}

export function NewEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const colorHex = nextColor(useAppSelector(selectEmployees));
  const [firstId] = useState(newId);
  const [id, setId] = useState(firstId);
  if (!useAppSelector(selectTeamMode)) return <TeamModeOff />;
  return (
    <EmployeeEditor
      key={id}
      title={t('people.new')}
      employee={{ ...newEmployee(id, ''), colorHex }}
      followsAnother={id !== firstId}
      onAddAnother={() => setId(newId())}
    />
  );
}
