import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { IconButton } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Column, Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { IsoDate } from '@/models/dates/iso-date';
import type { DatedFigures } from '@/models/figures/breakdowns';
import { capitalised, dotted } from '@/models/locale/formatters';
import { FigureLine } from './figure-line';
import { HoursChart } from './hours-chart';

export function HoursCard({ step, bars }: { step: 'day' | 'month'; bars: DatedFigures[] }): ReactNode {
  const { t, format } = useWording();
  const [isList, setList] = useState(false);
  const [tapped, setTapped] = useState<IsoDate>();
  const selected = bars.find(({ date }) => date === tapped);
  const worked = bars.filter(({ minutes }) => minutes > 0);

  const nameOf = ({ date }: DatedFigures): string =>
    capitalised(format.date(date, step === 'day' ? 'short' : 'month'));
  const overtimeOf = ({ overtimeMinutes }: DatedFigures): string | undefined =>
    overtimeMinutes > 0 ? t('stats.overtimeShare', { hours: format.hours(overtimeMinutes) }) : undefined;
  const describe = (bar: DatedFigures): string =>
    dotted(nameOf(bar), format.hours(bar.minutes), overtimeOf(bar));

  return (
    <Card>
      <Inline>
        <Column gap="xxs" grow>
          <Text variant="label" role="heading" aria-level={2}>
            {t(`stats.hoursPer.${step}`)}
          </Text>
          {!isList && (
            <Text
              variant="caption"
              color={selected ? 'text' : 'tertiary'}
              aria-live="polite"
              testID="bar-value"
            >
              {selected ? describe(selected) : t('stats.tapBar')}
            </Text>
          )}
        </Column>
        <IconButton
          glyph={isList ? ChartColumn : List}
          label={t(isList ? 'stats.showChart' : 'stats.showList')}
          onPress={() => setList(!isList)}
        />
      </Inline>
      {isList ? (
        worked.map((bar) => (
          <FigureLine
            key={bar.date}
            label={nameOf(bar)}
            detail={overtimeOf(bar)}
            value={format.hours(bar.minutes)}
          />
        ))
      ) : (
        <HoursChart
          step={step}
          bars={bars}
          description={worked.map(describe).join('; ')}
          selected={selected}
          onTap={(bar) => setTapped(bar === selected ? undefined : bar?.date)}
        />
      )}
    </Card>
  );
}
