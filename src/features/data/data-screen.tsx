import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackup } from '@/components/backup/use-backup';
import { useLastBackupCaption } from '@/components/backup/use-last-backup-caption';
import { useRestore } from '@/components/backup/use-restore';
import { PushedScreen } from '@/components/screen';
import { Footnote, RowGroup } from '@/design-system/card';
import { ask } from '@/design-system/dialog';
import { ProgressBar } from '@/design-system/progress-bar';
import { Row } from '@/design-system/row';
import { allDataDeleted } from '@/store/data-events';
import { useAppDispatch } from '@/store/hooks';

export default function DataScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backup = useBackup();
  const restore = useRestore();
  const lastBackup = useLastBackupCaption();

  async function deleteAll(): Promise<void> {
    const answer = await ask({
      title: t('data.deleteQuestion'),
      message: t('data.deleteWarning'),
      answers: [
        { value: 'backup', label: t('data.backupFirst') },
        { value: 'delete', label: t('data.deleteConfirm'), kind: 'danger' },
      ],
    });
    if (answer === 'delete') {
      router.dismissTo('/');
      dispatch(allDataDeleted());
    }
    // Asks again, because a cancelled share sheet looks like a finished one.
    if (answer === 'backup') await backup.create().then(deleteAll);
  }

  return (
    <PushedScreen title={t('data.title')}>
      <RowGroup>
        <Row
          glyph={Download}
          title={t('data.backup')}
          caption={lastBackup}
          disabled={backup.share !== undefined}
          testID="backup-create"
          onPress={backup.create}
        />
        <Row
          glyph={ArchiveRestore}
          title={t('data.restore')}
          caption={t('data.restoreCaption')}
          testID="restore-pick"
          onPress={restore.pick}
        />
      </RowGroup>
      {backup.share !== undefined && <ProgressBar label={t('data.packing')} share={backup.share} />}
      {restore.status}
      <Footnote>{t('data.explanation')}</Footnote>
      <RowGroup>
        <Row glyph={Trash} title={t('data.delete')} titleColor="danger" onPress={deleteAll} />
      </RowGroup>
    </PushedScreen>
  );
}
