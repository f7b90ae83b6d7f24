import type { UnknownAction } from '@reduxjs/toolkit';
import { feelSuccess } from '@/design-system/haptics';
import { showToast } from '@/design-system/toast';
import { lastEditUndone } from '@/store/data-events';
import { useAppStore } from '@/store/hooks';
import type { AppStore } from '@/store/open-store';
import { useWording } from './use-wording';

/** Offers to undo the latest edit, for as long as that edit is the latest. */
export function showUndoToast(store: AppStore, message: string, undoLabel: string): void {
  const { history } = store.getState();
  const hideToast = showToast(message, {
    label: undoLabel,
    testID: 'undo',
    onPress: () => store.dispatch(lastEditUndone()),
  });
  const unsubscribe = store.subscribe(() => {
    if (store.getState().history === history) return;
    unsubscribe();
    hideToast();
  });
}

/** Dispatches an edit, says what happened, and offers Undo. */
export function useCommit(): (edit: UnknownAction, message: string) => void {
  const { t } = useWording();
  const store = useAppStore();
  return (edit, message) => {
    store.dispatch(edit);
    feelSuccess();
    showUndoToast(store, message, t('common.undo'));
  };
}
