import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Opening } from '@/application/storage/data-vault';
import { allDataDeleted, backupRestored, setupCompleted } from './data-events';

type StorageState = {
  opening: Opening;
  saveFailed: boolean;
  /** Another browser tab has taken over, and this one may no longer write. */
  handedOver: boolean;
};

const initialState: StorageState = { opening: { outcome: 'empty' }, saveFailed: false, handedOver: false };

function settle(state: StorageState): void {
  state.opening = { outcome: 'loaded' };
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened(state, { payload }: PayloadAction<Opening>) {
      state.opening = payload;
    },
    saveFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.saveFailed = payload;
    },
    storageHandedOver(state) {
      state.handedOver = true;
    },
    recoveryAcknowledged: settle,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(setupCompleted, backupRestored, allDataDeleted), settle),
});

export const { storageOpened, saveFailureChanged, storageHandedOver, recoveryAcknowledged } =
  storageSlice.actions;
