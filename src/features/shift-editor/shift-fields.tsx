import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmployeeField } from '@/components/employees/employee-fields';
import { DateField } from '@/components/fields/date-time-fields';
import { WorkTimeFields } from '@/components/fields/work-time-fields';
import { useWording } from '@/components/use-wording';
import { SideBySide } from '@/design-system/layout';
import { TextField } from '@/design-system/text-field';
import { SHIFT_NOTE_LENGTH } from '@/models/shifts/shift';
import type { Shift } from '@/models/shifts/shift-schema';
import { useAppSelector } from '@/store/hooks';
import { selectTeamMode } from '@/store/selectors';
import type { ShiftDraft } from './shift-draft';
import { ShiftNotices } from './shift-notices';

type Props = {
  draft: ShiftDraft;
  /** The shift that `draft` describes, or undefined while `draft` is invalid. */
  shift: Shift | undefined;
  original: Shift | undefined;
  onChange: (changed: Partial<ShiftDraft>) => void;
};

// The height of the fields at the default text size, so that the sheet does not resize when they mount.
const PLACEHOLDER_HEIGHT = { work: 243, rest: 128 };

/** The inputs are the slowest part of the editor to mount, so they follow the first frame of its slide-in. */
export function ShiftFields({ draft, shift, original, onChange }: Props): ReactNode {
  const { t } = useWording();
  const teamMode = useAppSelector(selectTeamMode);
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return <View style={{ height: PLACEHOLDER_HEIGHT[draft.isRest ? 'rest' : 'work'] }} />;

  return (
    <>
      {!draft.isRest && (
        <WorkTimeFields value={draft} clockChangeMin={draft.clockChangeMin} onChange={onChange} />
      )}
      {shift && (
        <ShiftNotices
          shift={shift}
          original={original}
          onClockChange={(clockChangeMin) => onChange({ clockChangeMin })}
        />
      )}
      <SideBySide minWidth={126}>
        <DateField label={t('common.date')} value={draft.date} onChange={(date) => onChange({ date })} />
        {teamMode && (
          <EmployeeField value={draft.employeeId} onChange={(employeeId) => onChange({ employeeId })} />
        )}
      </SideBySide>
      <TextField
        label={t('common.note')}
        placeholder={t('common.optional')}
        maxLength={SHIFT_NOTE_LENGTH}
        value={draft.note}
        onChange={(note) => onChange({ note })}
      />
    </>
  );
}
