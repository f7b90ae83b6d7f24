import { useTranslation } from 'react-i18next';
import { useCommit } from '@/components/use-commit';
import type { ChangeSet } from '@/models/changes/change-set';
import { changesApplied } from '@/store/data-events';

export function useApply(): (changes: ChangeSet) => void {
  const { t } = useTranslation();
  const commit = useCommit();
  return (changes) => {
    const count = changes.add.filter(({ isRest }) => !isRest).length;
    commit(changesApplied(changes), t('patterns.applied', { count }));
  };
}
