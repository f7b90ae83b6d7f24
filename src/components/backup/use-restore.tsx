import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system/banner';
import { ProgressBar } from '@/design-system/progress-bar';
import { BACKUP_LIMIT_MB, isPastBackupLimit } from '@/formats/backup/backup-layout';
import type { BackupFailure } from '@/formats/backup/read-backup';
import type { PlannerData } from '@/models/planner-data';
import { fail, type Result } from '@/models/result';
import { usePorts } from '@/store/hooks';
import { useLongTask } from '../use-long-task';
import { loadFileFormats } from '@/formats/load-file-formats';
import { RestoreSheet } from './restore-sheet';

type Outcome = Result<PlannerData, BackupFailure | { code: 'unreadable'; place?: undefined }>;

/** `status` is the progress, the error or the confirmation, for the screen to place beside its button. */
export function useRestore(): { pick: () => void; status: ReactNode } {
  const { t } = useTranslation();
  const { files } = usePorts();
  const { share, run } = useLongTask();
  const [outcome, setOutcome] = useState<Outcome>();

  async function pickAndCheck(): Promise<Outcome | undefined> {
    const file = await files.pick();
    if (!file) return undefined;
    if (isPastBackupLimit(file.size)) return fail({ code: 'tooLarge' });
    return run(async (report) => (await loadFileFormats()).readBackup(await file.read(), report));
  }

  function pick(): void {
    setOutcome(undefined);
    pickAndCheck().then(setOutcome, () => setOutcome(fail({ code: 'unreadable' })));
  }

  function status(): ReactNode {
    if (share !== undefined) return <ProgressBar label={t('data.checking')} share={share} />;
    if (!outcome) return null;
    if (outcome.ok) return <RestoreSheet backup={outcome.value} onClose={() => setOutcome(undefined)} />;
    const { code, place = '' } = outcome.error;
    const message = t(`data.refused.${code}`, { place, limit: BACKUP_LIMIT_MB });
    return (
      <Banner meaning="danger" message={message} caption={t('data.nothingChanged')} testID="restore-error" />
    );
  }

  return { pick, status: status() };
}
