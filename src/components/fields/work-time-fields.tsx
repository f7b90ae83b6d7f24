import type { ReactNode } from 'react';
import { confirm } from '@/design-system/dialog';
import type { Translate } from '@/content/catalogue';
import { Inline, SideBySide } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { Text } from '@/design-system/text';
import { TextField } from '@/design-system/text-field';
import { endsNextDay, workedMinutes, type WorkTimes } from '@/models/shifts/shift-time';
import { readTypedTimes, type TypedTimes } from '@/models/shifts/typed-times';
import { useWording } from '../use-wording';
import { TimeField } from './date-time-fields';

type Props = { value: TypedTimes; clockChangeMin?: number; onChange: (changed: Partial<TypedTimes>) => void };

/** Start, end and break, with the duration that they give. */
export function WorkTimeFields({ value, clockChangeMin, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const times = readTypedTimes(value);
  return (
    <>
      <SideBySide minWidth={format.locale.hour12 ? 104 : 80}>
        <TimeField label={t('common.start')} value={value.start} onChange={(start) => onChange({ start })} />
        <TimeField label={t('common.end')} value={value.end} onChange={(end) => onChange({ end })} />
        <TextField
          label={t('shift.break')}
          unit={t('shift.minutes')}
          inputMode="numeric"
          maxLength={7}
          value={value.typedBreak}
          onChange={(typedBreak) => onChange({ typedBreak })}
        />
      </SideBySide>
      {times.ok ? (
        <Inline wrap aria-live="polite">
          <Text variant="title" testID="duration">
            {format.hours(workedMinutes({ ...times.value, clockChangeMin }))}
          </Text>
          {endsNextDay(value) && <Pill label={t('common.plusOneDay')} meaning="accent" />}
        </Inline>
      ) : (
        <Text variant="caption" color="danger" role="alert">
          {t(`shift.${times.error}`)}
        </Text>
      )}
    </>
  );
}

/** Equal times are more often a slip than a 24-hour shift. */
export async function confirmIfWholeDay(t: Translate, { start, end, isRest }: WorkTimes): Promise<boolean> {
  if (isRest || start !== end) return true;
  return confirm({
    title: t('shift.wholeDayTitle'),
    message: t('shift.wholeDay'),
    label: t('shift.wholeDayConfirm'),
  });
}
