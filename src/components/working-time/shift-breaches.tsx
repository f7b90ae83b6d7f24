import type { ReactNode } from 'react';
import { Banner } from '@/design-system/banner';
import type { Shift } from '@/models/shifts/shift-schema';
import { hasSameTimes } from '@/models/shifts/shift-time';
import { breachesCausedBy } from '@/models/working-time/breaches';
import { useData } from '@/store/hooks';
import { useWording } from '../use-wording';
import { describeBreach } from './describe-breach';

type Props = { shift: Shift; original: Shift | undefined };

/** Warns of what this edit would cause, and not of what was so before it. */
export function ShiftBreaches({ shift, original }: Props): ReactNode {
  const wording = useWording();
  const data = useData();
  const isInPlace = original?.employeeId === shift.employeeId && original.date === shift.date;
  if (isInPlace && hasSameTimes(shift, original) && shift.clockChangeMin === original.clockChangeMin)
    return null;

  return breachesCausedBy(data, shift, original).map((breach) => (
    <Banner
      key={breach.rule + breach.date}
      meaning="warning"
      message={describeBreach(wording, data, breach, shift.date)}
    />
  ));
}
