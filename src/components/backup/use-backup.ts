import { useTranslation } from 'react-i18next';
import { showToast } from '@/design-system/toast';
import { toIsoDate } from '@/models/dates/iso-date';
import { settingsChanged } from '@/store/data-events';
import { useAppStore, usePorts } from '@/store/hooks';
import { useLongTask } from '../use-long-task';
import { loadFileFormats } from '@/formats/load-file-formats';

/** Backs up what is in memory, so it works while saving fails. */
export function useBackup(): { share: number | undefined; create: () => Promise<void> } {
  const { t } = useTranslation();
  const store = useAppStore();
  const { files, now } = usePorts();
  const { share, run } = useLongTask();

  const create = (): Promise<void> =>
    run(async (report) => {
      const { writeBackup } = await loadFileFormats();
      const { data } = store.getState();
      const stamp = { lastBackupAt: now().toISOString() };
      const bytes = await writeBackup({ ...data, settings: { ...data.settings, ...stamp } }, report);
      await files.share({
        name: `rotalark-backup-${toIsoDate(now())}.zip`,
        mimeType: 'application/zip',
        bytes,
      });
      store.dispatch(settingsChanged(stamp));
    }).catch(() => void showToast(t('data.backupFailed')));

  return { share, create };
}
