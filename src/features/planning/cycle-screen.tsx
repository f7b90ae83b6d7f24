import type { UnknownAction } from '@reduxjs/toolkit';
import { useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePreview } from '@/components/changes/change-preview';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { Button, IconButton } from '@/design-system/button';
import type { ChangeSet } from '@/models/changes/change-set';
import { useApply } from './use-apply';

type Props = {
  title: string;
  hasChanges: boolean;
  /** Absent while the cycle is too short to use. `save` keeps it without planning any shift. */
  outcome: { changes: ChangeSet; save: UnknownAction } | undefined;
  remove: UnknownAction | undefined;
  children: ReactNode;
};

/** What the weekly pattern's and the rotation's editors share: the preview, and applying, saving and deleting. */
export function CycleScreen({ title, hasChanges, outcome, remove, children }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const apply = useApply();
  const leave = useLeaveGuard(hasChanges);
  const stack = useNavigation<{ popTo: (route: string) => void }>();
  const changes = outcome?.changes;
  const count = changes?.add.filter(({ isRest }) => !isRest).length ?? 0;

  function finish(edit: UnknownAction, message: string): void {
    leave();
    commit(edit, message);
  }

  const footer = (
    <Button
      label={t('patterns.apply', { count })}
      disabled={!changes?.add.length && !changes?.skipped}
      onPress={() => {
        leave(() => stack.popTo('(tabs)'));
        if (changes) apply(changes);
      }}
    />
  );

  return (
    <PushedScreen
      title={title}
      footer={footer}
      actions={
        remove && (
          <IconButton
            glyph={Trash}
            kind="danger"
            label={t('common.delete')}
            onPress={() => finish(remove, t('patterns.deleted'))}
          />
        )
      }
    >
      {children}
      {outcome && (
        <>
          <ChangePreview changes={outcome.changes} />
          <Button
            label={t('patterns.saveOnly')}
            kind="link"
            compact
            onPress={() => finish(outcome.save, t('patterns.saved'))}
          />
        </>
      )}
    </PushedScreen>
  );
}
