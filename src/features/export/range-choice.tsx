import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipFilter } from '@/components/chip-filter';
import { RangeFields } from '@/components/fields/date-time-fields';
import { Banner } from '@/design-system/banner';
import { ChipChoice } from '@/design-system/chip';
import { Column } from '@/design-system/layout';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import type { DateRange } from '@/models/dates/date-range';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { isTooLong, MOST_YEARS, quickRange, type QuickRange } from './export-range';

type Props = { choices: readonly QuickRange[]; value: DateRange; onChange: (range: DateRange) => void };

export function RangeChoice({ choices, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart } = useAppSelector(selectSettings);
  const chosen = choices.find((choice) => {
    const { from, to } = quickRange(choice, today, weekStart);
    return from === value.from && to === value.to;
  });
  const isLargeText = useLargeText();
  const isNarrow = useNarrowScreen();
  // Wrapped chips would take four to six rows there, so they scroll horizontally instead.
  const Chips = isLargeText || isNarrow ? ChipFilter : ChipChoice;
  return (
    <Column>
      <Chips
        label={t('exporting.period')}
        options={choices.map((choice) => ({ value: choice, label: t(`exporting.quick.${choice}`) }))}
        value={chosen}
        onChange={(choice) => onChange(quickRange(choice, today, weekStart))}
      />
      <RangeFields value={value} onChange={onChange} />
      {isTooLong(value) && (
        <Banner meaning="danger" message={t('exporting.tooLong', { years: MOST_YEARS })} />
      )}
    </Column>
  );
}
