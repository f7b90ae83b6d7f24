import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '@/models/dates/iso-date';
import type { Shift } from '@/models/shifts/shift-schema';
import { allDataDeleted, backupRestored } from './data-events';

/** An existing shift, or where a new one goes. */
export type ShiftEditorTarget = { shift: Shift } | { date: IsoDate; employeeId?: string };

type ScreenState = {
  /** Whose calendar is shown in team mode. Absent means everyone's. */
  calendarEmployeeId?: string;
  shiftEditor?: ShiftEditorTarget;
  isPainting: boolean;
};

const initialState: ScreenState = { isPainting: false };

/** What several screens need to know of each other. It is not saved. */
export const screenSlice = createSlice({
  name: 'screen',
  initialState,
  reducers: {
    calendarEmployeeChosen(state, { payload }: PayloadAction<string | undefined>) {
      state.calendarEmployeeId = payload;
    },
    shiftEditorOpened(state, { payload }: PayloadAction<ShiftEditorTarget>) {
      state.shiftEditor = payload;
    },
    shiftEditorClosed(state) {
      state.shiftEditor = undefined;
    },
    paintingToggled(state, { payload }: PayloadAction<boolean>) {
      state.isPainting = payload;
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(allDataDeleted, backupRestored), () => initialState),
});

export const { calendarEmployeeChosen, shiftEditorOpened, shiftEditorClosed, paintingToggled } =
  screenSlice.actions;
