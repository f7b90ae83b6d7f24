import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormat } from '@/store/hooks';

export function useLastBackupCaption(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const lastBackupAt = useAppSelector((state) => state.data.settings.lastBackupAt);
  return lastBackupAt
    ? t('data.lastBackup', { when: format.moment(new Date(lastBackupAt)) })
    : t('data.noBackup');
}
