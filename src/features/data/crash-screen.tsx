import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackup } from '@/components/backup/use-backup';
import { NoticeScreen } from '@/components/notice-screen';
import { useAppSelector } from '@/store/hooks';
import { ReopenContext } from '@/store/reopen-context';
import { selectIsSetUp } from '@/store/selectors';

export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const backup = { label: t('data.backup'), onPress: useBackup().create };
  const retry = { label: t('common.tryAgain'), onPress: use(ReopenContext) };
  const actions = useAppSelector(selectIsSetUp) ? [retry, backup] : [retry];
  return (
    <NoticeScreen
      glyph={TriangleAlert}
      title={t('data.crashTitle')}
      message={t('data.crash')}
      actions={actions}
    />
  );
}
