import { describe, expect, it } from 'vitest';
import { aShiftOf, aTimeOff, ME, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { inEveryTimeZone, setTimeZone } from '../../../test/time-zones';
import { instantOf } from '../dates/clock-time';
import { countdownMinutes, currentOrNextShift } from './next-shift';

inEveryTimeZone(() => {
  const night = aShiftOf(NIGHT, '2026-09-30');
  const farAhead = aShiftOf(MORNING, '2027-03-01');
  const data = someData({
    shifts: [
      farAhead,
      aShiftOf(REST, '2026-10-01'),
      aShiftOf(MORNING, '2026-10-02'),
      aShiftOf(MORNING, '2026-10-03', { employeeId: 'dana' }),
      night,
    ],
    timeOff: [aTimeOff('2026-10-02')],
  });
  const shownAt = (date, time) => currentOrNextShift(data, ME.id, instantOf(date, time));

  it('keeps last night’s shift while it runs', () => {
    expect(shownAt('2026-10-01', '05:59')).toBe(night);
  });

  it('then skips rest, displaced shifts and other people’s', () => {
    expect(shownAt('2026-10-01', '06:00')).toBe(farAhead);
    expect(shownAt('2027-03-01', '14:00')).toBeUndefined();
  });

  it('counts down to the start, and from then to the end', () => {
    expect(['18:48', '22:00'].map((time) => countdownMinutes(night, instantOf(night.date, time)))).toEqual([
      192, 480,
    ]);
  });
});

describe('on the night that the clocks go back', () => {
  setTimeZone('Europe/Berlin');

  it('counts down in real time', () => {
    expect(countdownMinutes(aShiftOf(NIGHT, '2026-10-24'), instantOf('2026-10-24', '22:00'))).toBe(540);
  });
});
