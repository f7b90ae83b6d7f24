import { confirmIfWholeDay } from '@/components/fields/work-time-fields';
import { confirmIfOverlapping } from '@/components/overlap-warning';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import type { ChangeSet } from '@/models/changes/change-set';
import { stepPeriod } from '@/models/dates/period';
import { copyShiftWithNote } from '@/models/shifts/shift';
import type { Shift } from '@/models/shifts/shift-schema';
import { changesApplied } from '@/store/data-events';
import { useData, usePorts } from '@/store/hooks';
import { createSaveChanges } from './editor-changes';

type ShiftActions = {
  save: (shift: Shift, original?: Shift) => Promise<void>;
  duplicate: (shift: Shift, original: Shift) => Promise<void>;
  finish: (changes: ChangeSet, message: string) => Promise<void>;
};

export function useShiftActions(onClose: () => void): ShiftActions {
  const wording = useWording();
  const { t, format } = wording;
  const { newId } = usePorts();
  const data = useData();
  const commit = useCommit();

  async function finish(changes: ChangeSet, message: string): Promise<void> {
    if (!(await confirmIfOverlapping(wording, data, changes))) return;
    onClose();
    commit(changesApplied(changes), message);
  }

  return {
    finish,
    async save(shift, original) {
      if (await confirmIfWholeDay(t, shift))
        await finish(createSaveChanges(data, shift, original), t('shift.saved'));
    },
    // To the date or person chosen in the form, or else to the next day.
    duplicate(shift, original) {
      const { employeeId } = shift;
      const wasMoved = shift.date !== original.date || employeeId !== original.employeeId;
      const date = wasMoved ? shift.date : stepPeriod(shift.date, 'day', 1);
      const copy = copyShiftWithNote(newId(), shift, { employeeId, date });
      return finish(
        createSaveChanges(data, copy),
        t('shift.duplicated', { date: format.date(date, 'short') }),
      );
    },
  };
}
