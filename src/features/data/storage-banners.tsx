import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackup } from '@/components/backup/use-backup';
import { Banner } from '@/design-system/banner';
import { Column } from '@/design-system/layout';
import { ProgressBar } from '@/design-system/progress-bar';
import { size, space } from '@/design-system/tokens';
import { useAppDispatch, useAppSelector, useFormat } from '@/store/hooks';
import { recoveryAcknowledged } from '@/store/storage-slice';

export function StorageBanners(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const backup = useBackup();
  const { opening, saveFailed } = useAppSelector((state) => state.storage);
  if (!saveFailed && opening.outcome !== 'recovered') return null;

  return (
    <Column gap="sm" style={styles.banners}>
      {saveFailed && (
        <Banner
          meaning="danger"
          message={t('data.saveFailed')}
          caption={t('data.saveFailedAdvice')}
          actions={[{ label: t('data.backup'), onPress: backup.create }]}
        />
      )}
      {backup.share !== undefined && <ProgressBar label={t('data.packing')} share={backup.share} />}
      {opening.outcome === 'recovered' && (
        <Banner
          meaning="warning"
          message={t('data.recovered')}
          caption={t('data.recoveredFrom', { when: format.moment(new Date(opening.savedAt)) })}
          actions={[{ label: t('data.understood'), onPress: () => dispatch(recoveryAcknowledged()) }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banners: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
});
