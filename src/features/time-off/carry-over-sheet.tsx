import type { ReactNode } from 'react';
import { SaveBar } from '@/components/save-bar';
import { useDraft } from '@/components/use-draft';
import { useWording } from '@/components/use-wording';
import { Footnote } from '@/design-system/card';
import { Segmented } from '@/design-system/segmented';
import { Sheet } from '@/design-system/sheet';
import { TextField } from '@/design-system/text-field';
import { CONTRACT_BOUNDS } from '@/models/employees/employee';
import type { Employee } from '@/models/employees/employee-schema';
import { isWithin, readDecimal } from '@/models/typed-text';
import { useCarryOver } from './use-carry-over';

// The sign is a choice of its own, because the decimal keypad on iOS has no minus key.
const DIRECTIONS = ['add', 'subtract'] as const;
const BOUNDS = { ...CONTRACT_BOUNDS.carryOver, min: 0 };

type Props = { employee: Employee; year: number; onClose: () => void };

export function CarryOverSheet({ employee, year, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { carried = 0, remainder, remainderText, carry } = useCarryOver(employee, year);
  const { draft, change, hasChanges } = useDraft(() => ({
    direction: DIRECTIONS[carried < 0 ? 1 : 0],
    typedDays: format.typedNumber(Math.abs(carried)),
  }));
  const days = readDecimal(draft.typedDays.trim() || '0');
  const isValid = isWithin(days, BOUNDS);
  const save = (): void => {
    carry(draft.direction === 'subtract' && days > 0 ? -days : days);
    onClose();
  };

  return (
    <Sheet
      title={`${t('timeOff.carryOver.name')} ${year}`}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<SaveBar disabled={!isValid} onSave={save} />}
    >
      <Footnote>{t('timeOff.carryOver.about')}</Footnote>
      <Segmented
        label={t('timeOff.carryOver.name')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`timeOff.carryOver.${value}`) }))}
        value={draft.direction}
        onChange={(direction) => change({ direction })}
      />
      <TextField
        label={t('timeOff.carryOver.days')}
        inputMode="decimal"
        value={draft.typedDays}
        onChange={(typedDays) => change({ typedDays })}
        hint={remainder > 0 ? remainderText : undefined}
        error={isValid ? undefined : t('common.numberBetween', BOUNDS)}
      />
    </Sheet>
  );
}
