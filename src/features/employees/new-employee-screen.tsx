import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newEmployee } from '@/models/employees/employee';
import { nextColor } from '@/models/palette';
import { useAppSelector, usePorts } from '@/store/hooks';
import { selectEmployees, selectTeamMode } from '@/store/selectors';
import { EmployeeEditor } from './employee-editor';
import { TeamModeOff } from './unavailable';

export default function NewEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const colorHex = nextColor(useAppSelector(selectEmployees));
  const [id, setId] = useState(newId);
  if (!useAppSelector(selectTeamMode)) return <TeamModeOff />;
  return (
    <EmployeeEditor
      key={id}
      title={t('people.new')}
      employee={{ ...newEmployee(id, ''), colorHex }}
      onAddAnother={() => setId(newId())}
    />
  );
}
