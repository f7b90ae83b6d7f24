import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '@/application/ports/permission';
import type { MirrorRequest, MirrorStatus } from '@/application/system-calendar/calendar-mirror';

type PhoneState = {
  /** Absent until it has been read, and where there are no reminders. */
  reminderPermission?: Permission;
  remindersFailed: boolean;
  mirror: MirrorStatus;
  /** From 0 to 1 while the user's request to the system calendar is being carried out. */
  mirrorShare?: number;
};

const initialState: PhoneState = { remindersFailed: false, mirror: { eventCount: 0 } };

/** How reminders and the system calendar stand on this device. It is not saved. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    reminderPermissionRead(state, { payload }: PayloadAction<Permission>) {
      // After a first refusal Android reports the same as before any prompt.
      if (payload !== 'askable' || state.reminderPermission !== 'denied') state.reminderPermission = payload;
    },
    remindersMatched(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.remindersFailed = payload.failed;
    },
    mirrorRequested(state, _: PayloadAction<MirrorRequest>) {
      state.mirrorShare = 0;
    },
    mirrorProgressed(state, { payload }: PayloadAction<number | undefined>) {
      state.mirrorShare = payload;
    },
    calendarMirrored(state, { payload }: PayloadAction<MirrorStatus>) {
      Object.assign(state.mirror, payload);
    },
  },
});

export const {
  reminderPermissionRead,
  remindersMatched,
  mirrorRequested,
  mirrorProgressed,
  calendarMirrored,
} = phoneSlice.actions;
