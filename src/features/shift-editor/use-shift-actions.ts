import { confirmIfWholeDay } from '@/components/fields/work-time-fields';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import { confirm } from '@/design-system/dialog';
import type { ChangeSet } from '@/models/changes/change-set';
import { stepPeriod } from '@/models/dates/period';
import { lookOfShift } from '@/models/day-plan';
import { shiftName, type Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import { overlapsOf } from '@/models/shifts/overlap';
import { copyOfShift } from '@/models/shifts/shift';
import type { Shift } from '@/models/shifts/shift-schema';
import { changesApplied } from '@/store/data-events';
import { useData, usePorts } from '@/store/hooks';

type ShiftActions = {
  save: (shift: Shift, original?: Shift) => Promise<void>;
  duplicate: (shift: Shift, original: Shift) => Promise<void>;
  finish: (changes: ChangeSet, message: string) => void;
};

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

export function useShiftActions(onClose: () => void): ShiftActions {
  const wording = useWording();
  const { t, format } = wording;
  const { newId } = usePorts();
  const data = useData();
  const commit = useCommit();

  function finish(changes: ChangeSet, message: string): void {
    onClose();
    commit(changesApplied(changes), message);
  }

  async function isConfirmed(shift: Shift): Promise<boolean> {
    const message = overlapWarning(wording, data, shift);
    if (!(await confirmIfWholeDay(t, shift))) return false;
    return !message || confirm({ title: t('shift.overlapTitle'), message, label: t('shift.saveAnyway') });
  }

  return {
    finish,
    async save(shift, original) {
      if (await isConfirmed(shift))
        finish({ add: [shift], remove: original ? [original] : [] }, t('shift.saved'));
    },
    // To the date or person chosen in the form, or else to the next day.
    async duplicate(shift, original) {
      const wasMoved = shift.date !== original.date || shift.employeeId !== original.employeeId;
      const date = wasMoved ? shift.date : stepPeriod(shift.date, 'day', 1);
      const copy = {
        ...copyOfShift(newId(), shift, { employeeId: shift.employeeId, date }),
        ...(shift.note && { note: shift.note }),
      };
      if (await isConfirmed(copy))
        finish({ add: [copy], remove: [] }, t('shift.duplicated', { date: format.date(date, 'short') }));
    },
  };
}
