import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { feelSuccess } from '@/design-system/haptics';
import { showToast } from '@/design-system/toast';
import { lastEditUndone } from '@/store/data-events';
import { useAppStore } from '@/store/hooks';

/** Dispatches an edit, says what happened, and offers Undo for as long as that edit is the latest. */
export function useCommit(): (edit: UnknownAction, message: string) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  return (edit, message) => {
    store.dispatch(edit);
    feelSuccess();
    const { history } = store.getState();
    const hide = showToast(message, {
      label: t('common.undo'),
      testID: 'undo',
      onPress: () => store.dispatch(lastEditUndone()),
    });
    const stopWatching = store.subscribe(() => {
      if (store.getState().history === history) return;
      stopWatching();
      hide();
    });
  };
}
