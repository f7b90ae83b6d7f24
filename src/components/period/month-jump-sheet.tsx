import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/design-system/button';
import { Inline, SideBySide } from '@/design-system/layout';
import { Sheet } from '@/design-system/sheet';
import { Text } from '@/design-system/text';
import { monthOf, monthRange, monthsIn, yearRange } from '@/models/dates/date-range';
import { FIRST_YEAR, LAST_YEAR, yearOf, type IsoDate } from '@/models/dates/iso-date';
import { capitalised } from '@/models/locale/formatters';
import { useFormat } from '@/store/hooks';

type Props = { date: IsoDate; onChange: (date: IsoDate) => void; onClose: () => void };

export function MonthJumpSheet({ date, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(date));
  const firstDays = monthsIn(yearRange(year)).map((month) => monthRange(month).from);

  return (
    <Sheet title={t('common.jumpToMonth')} onClose={onClose}>
      <Inline>
        <IconButton
          glyph={ChevronLeft}
          label={t('common.previous.year')}
          disabled={year <= FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" centered grow aria-live="polite">
          {year}
        </Text>
        <IconButton
          glyph={ChevronRight}
          label={t('common.next.year')}
          disabled={year >= LAST_YEAR}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      <SideBySide minWidth={80}>
        {firstDays.map((first) => (
          <Button
            key={first}
            label={capitalised(format.date(first, 'monthShort'))}
            aria-label={format.date(first, 'monthYear')}
            kind={monthOf(first) === monthOf(date) ? 'primary' : 'muted'}
            compact
            onPress={() => {
              onClose();
              onChange(first);
            }}
          />
        ))}
      </SideBySide>
    </Sheet>
  );
}
