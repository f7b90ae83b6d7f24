import type { ReactNode } from 'react';
import { ClockChangeBanner } from '@/components/clock-change-banner';
import { overlapWarning } from '@/components/overlap-warning';
import { useWording } from '@/components/use-wording';
import { ShiftBreaches } from '@/components/working-time/shift-breaches';
import { Banner } from '@/design-system/banner';
import type { Shift } from '@/models/shifts/shift-schema';
import { isDisplaced } from '@/models/time-off/absence';
import { useData } from '@/store/hooks';

type Props = { shift: Shift; original: Shift | undefined; onClockChange: (clockChangeMin: number) => void };

/** What the user should know before saving. None of it blocks. */
export function ShiftNotices({ shift, original, onClockChange }: Props): ReactNode {
  const wording = useWording();
  const data = useData();
  const overlap = overlapWarning(wording, data, shift);
  return (
    <>
      {overlap ? (
        <Banner meaning="warning" message={overlap} />
      ) : (
        <ShiftBreaches shift={shift} original={original} />
      )}
      {!shift.isRest && isDisplaced(data.timeOff, shift) && (
        <Banner meaning="warning" message={wording.t('shift.onLeave')} />
      )}
      <ClockChangeBanner shift={shift} onChange={onClockChange} />
    </>
  );
}
