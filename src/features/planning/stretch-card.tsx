import type { ReactNode } from 'react';
import { RangeFields } from '@/components/fields/date-time-fields';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Card } from '@/design-system/card';
import { ChipChoice } from '@/design-system/chip';
import { lengthInDays } from '@/models/dates/date-range';
import { addDays } from '@/models/dates/iso-date';
import { cappedRange, MOST_DAYS_AT_ONCE, type Stretch } from '@/models/patterns/cycle';
import { ConflictField } from './conflict-field';

const LENGTHS = [
  { value: 28, name: 'fourWeeks' },
  { value: 91, name: 'threeMonths' },
  { value: 365, name: 'oneYear' },
] as const;

export function StretchCard({
  value,
  onChange,
}: {
  value: Stretch;
  onChange: (stretch: Stretch) => void;
}): ReactNode {
  const { t, format } = useWording();
  const { from, to } = value.range;
  const lastDay = cappedRange(value.range).to;
  return (
    <Card title={t('patterns.when')}>
      <RangeFields value={value.range} onChange={(range) => onChange({ ...value, range })} />
      <ChipChoice<number>
        label={t('patterns.when')}
        options={LENGTHS.map(({ value: days, name }) => ({ value: days, label: t(`patterns.${name}`) }))}
        value={lengthInDays(value.range)}
        onChange={(days) => onChange({ ...value, range: { from, to: addDays(from, days - 1) } })}
      />
      {lastDay < to && (
        <Banner
          meaning="warning"
          message={t('patterns.cut', { days: MOST_DAYS_AT_ONCE, date: format.date(lastDay, 'withYear') })}
        />
      )}
      <ConflictField value={value.conflict} onChange={(conflict) => onChange({ ...value, conflict })} />
    </Card>
  );
}
