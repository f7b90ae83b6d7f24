import type { ReactNode } from 'react';
import { Banner } from '@/design-system/banner';
import type { Shift } from '@/models/shifts/shift-schema';
import { clockChangeDuring, workedMinutes } from '@/models/shifts/shift-time';
import { useWording } from './use-wording';

/** Draws nothing unless the clocks change inside the shift, or did where it was entered. */
export function ClockChangeBanner({
  shift,
  onChange,
}: {
  shift: Shift;
  onChange: (clockChangeMin: number) => void;
}): ReactNode {
  const { t, format } = useWording();
  const change = shift.clockChangeMin || clockChangeDuring(shift);
  if (shift.isRest || change === 0) return null;

  const isCounted = !!shift.clockChangeMin;
  const other = isCounted ? 0 : change;
  const hours = format.hours(workedMinutes({ ...shift, clockChangeMin: other }));
  return (
    <Banner
      meaning="accent"
      message={t(change > 0 ? 'shift.clocksGoBack' : 'shift.clocksGoForward')}
      caption={isCounted ? t('shift.realTimeCounted') : undefined}
      actions={[
        {
          label: t(isCounted ? 'shift.countClockTime' : 'shift.countRealTime', { hours }),
          onPress: () => onChange(other),
        },
      ]}
    />
  );
}
