import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Ports } from '@/application/ports/ports';
import { toIsoDate, type IsoDate } from '@/models/dates/iso-date';
import type { DeviceLocale } from '@/models/locale/locale';

type ClockReading = { now: number; today: IsoDate };
type DeviceState = ClockReading & { locale: DeviceLocale };

export function readClock(ports: Ports): ClockReading {
  const now = ports.now();
  return { now: now.getTime(), today: toIsoDate(now) };
}

export const readDevice = (ports: Ports): DeviceState => ({
  ...readClock(ports),
  locale: ports.deviceLocale(),
});

const initialState: DeviceState = {
  now: 0,
  today: '1970-01-01',
  locale: { tags: [], region: undefined, currency: undefined, hour12: false, weekStart: 1 },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    minutePassed: (state, { payload }: PayloadAction<ClockReading>) => ({ ...state, ...payload }),
    /** At launch, and each time the app comes back to the front. */
    appResumed(state, { payload: { locale, ...clock } }: PayloadAction<DeviceState>) {
      Object.assign(state, clock);
      // A new object would rebuild the formatters and redraw every screen.
      if (JSON.stringify(locale) !== JSON.stringify(state.locale)) state.locale = locale;
    },
  },
});

export const { minutePassed, appResumed } = deviceSlice.actions;
