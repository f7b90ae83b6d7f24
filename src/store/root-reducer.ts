import { combineSlices } from '@reduxjs/toolkit';
import { dataReducer } from './data-reducer';
import { deviceSlice } from './device-slice';
import { phoneSlice } from './phone/phone-slice';
import { screenSlice } from './screen-slice';
import { storageSlice } from './storage-slice';
import { withUndo, type UndoStep } from './undo';

const slices = combineSlices(deviceSlice, phoneSlice, screenSlice, storageSlice, {
  data: dataReducer,
  history: (steps: UndoStep[] = []) => steps,
});

export type RootState = ReturnType<typeof slices>;

export const rootReducer = withUndo<RootState>(slices);
