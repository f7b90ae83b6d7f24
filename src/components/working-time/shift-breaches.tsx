import type { ReactNode } from 'react';
import { Banner } from '@/design-system/banner';
import { findAvailabilityConflict } from '@/models/availability/availability';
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
  const hasUnchangedTimes =
    isInPlace && hasSameTimes(shift, original) && shift.clockChangeMin === original.clockChangeMin;
  const conflict = findAvailabilityConflict(data, shift);
  const messages = (hasUnchangedTimes ? [] : breachesCausedBy(data, shift, original)).map((breach) =>
    describeBreach(wording, data, breach, shift.date),
  );
  if (conflict && !(isInPlace && findAvailabilityConflict(data, original) === conflict))
    messages.unshift(wording.t(`availability.conflict.${conflict}`));

  return [...new Set(messages)].map((message) => (
    <Banner key={message} meaning="warning" message={message} />
  ));
}
