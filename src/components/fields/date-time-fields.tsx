import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '@/design-system/field-frame';
import { SideBySide } from '@/design-system/layout';
import type { DateRange } from '@/models/dates/date-range';
import { later } from '@/models/dates/iso-date';
import { useFormat } from '@/store/hooks';
import { DateTimeInput } from './date-time-input';

type Props = FieldProps & { value: string; onChange: (value: string) => void };

function PickerField({ error, hint, ...input }: Props & { mode: 'date' | 'time' }): ReactNode {
  const format = useFormat();
  const shown = input.mode === 'date' ? format.date(input.value, 'withYear') : format.time(input.value);
  return (
    <FieldFrame label={input.label} error={error} hint={hint}>
      <DateTimeInput {...input} shown={shown} />
    </FieldFrame>
  );
}

/** Only ever reports a real `YYYY-MM-DD` date. */
export const DateField = (props: Props): ReactNode => <PickerField mode="date" {...props} />;

/** Only ever reports a real `HH:mm` time. */
export const TimeField = (props: Props): ReactNode => <PickerField mode="time" {...props} />;

/** A later start takes the end along. An end before the start is reported as typed, with its error shown. */
export function RangeFields({
  value,
  onChange,
}: {
  value: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SideBySide minWidth={126}>
      <DateField
        label={t('common.from')}
        value={value.from}
        onChange={(from) => onChange({ from, to: later(from, value.to) })}
      />
      <DateField
        label={t('common.to')}
        value={value.to}
        onChange={(to) => onChange({ ...value, to })}
        error={value.to < value.from ? t('common.endBeforeStart') : undefined}
      />
    </SideBySide>
  );
}
