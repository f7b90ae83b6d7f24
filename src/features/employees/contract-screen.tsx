import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findById } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectSelf, selectVisibleEmployees } from '@/store/selectors';
import { EmployeeEditor } from './employee-editor';
import { UnknownEmployee } from './unavailable';

export default function ContractScreen(): ReactNode {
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
