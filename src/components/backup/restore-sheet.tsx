import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { Sheet } from '@/design-system/sheet';
import { Text } from '@/design-system/text';
import { toDocument, type PlannerData } from '@/models/planner-data';
import { backupRestored } from '@/store/data-events';
import { useAppSelector, useData, useFormat } from '@/store/hooks';
import { selectIsSetUp } from '@/store/selectors';
import { useCommit } from '../use-commit';

const COLLECTIONS = [
  'shifts',
  'templates',
  'employees',
  'timeOff',
  'holidays',
  'patterns',
  'rotations',
  'notes',
] as const;

export function RestoreSheet({ backup, onClose }: { backup: PlannerData; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const replacesData = useAppSelector(selectIsSetUp);
  const [present, coming] = [toDocument(useData()), toDocument(backup)];

  function restore(): void {
    onClose();
    commit(backupRestored(backup), t('data.restored'));
  }

  return (
    <Sheet
      title={t('data.restoreQuestion')}
      onClose={onClose}
      footer={<Button label={t('data.restoreConfirm')} testID="restore-confirm" onPress={restore} />}
    >
      {replacesData && <Banner meaning="warning" message={t('data.replacesAll')} />}
      <Card>
        {COLLECTIONS.filter((name) => present[name].length + coming[name].length > 0).map((name) => (
          <Inline key={name} wrap accessible>
            <Text color="secondary" grow>
              {t(`data.collection.${name}`)}
            </Text>
            {replacesData && (
              <Text variant="caption" color="tertiary">
                {t('data.now', { number: format.number(present[name].length) })}
              </Text>
            )}
            <Text variant="label">{format.number(coming[name].length)}</Text>
          </Inline>
        ))}
      </Card>
    </Sheet>
  );
}
