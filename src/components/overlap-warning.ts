import { confirm } from '@/design-system/dialog';
import { applyChanges, type ChangeSet } from '@/models/changes/change-set';
import { lookOfShift } from '@/models/day-plan';
import { shiftName, type Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import { overlapsOf } from '@/models/shifts/overlap';
import type { Shift } from '@/models/shifts/shift-schema';

export function overlapWarning(wording: Wording, data: PlannerData, shift: Shift): string | undefined {
  const [other] = overlapsOf(data, shift);
  return (
    other &&
    wording.t('shift.overlap', {
      name: shiftName(wording, lookOfShift(data.templates, other)),
      date: wording.format.date(other.date, 'short'),
      times: wording.format.times(other),
    })
  );
}

export async function confirmIfOverlapping(
  wording: Wording,
  data: PlannerData,
  changes: ChangeSet,
): Promise<boolean> {
  const after = applyChanges(data, changes);
  const message = changes.add.map((shift) => overlapWarning(wording, after, shift)).find(Boolean);
  return (
    !message ||
    confirm({ title: wording.t('shift.overlapTitle'), message, label: wording.t('shift.saveAnyway') })
  );
}
