import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { FigureTile } from '@/design-system/figure-tile';
import { Column, SideBySide } from '@/design-system/layout';
import { includesDate } from '@/models/dates/date-range';
import { minutesSoFar } from '@/models/figures/breakdowns';
import type { PeriodFigures } from '@/models/figures/period-figures';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

export function Totals({ figures }: { figures: PeriodFigures }): ReactNode {
  const { t, format } = useWording();
  const now = useAppSelector(selectNow);
  const { minutes, shifts, overtimeMinutes, restDays } = figures.total;
  const isRunning = includesDate(figures.range, useToday()) && minutes > 0;
  return (
    <Column gap="sm">
      <SideBySide>
        <FigureTile
          testID="stat-hours"
          value={format.hours(minutes)}
          label={t('stats.hours')}
          caption={
            isRunning ? t('stats.soFar', { hours: format.hours(minutesSoFar(figures, now)) }) : undefined
          }
        />
        <FigureTile testID="stat-shifts" value={format.number(shifts)} label={t('stats.shifts')} />
      </SideBySide>
      <SideBySide>
        <FigureTile
          testID="stat-overtime"
          value={format.hours(overtimeMinutes)}
          color={overtimeMinutes > 0 ? 'warning' : undefined}
          label={t('pay.category.overtime')}
        />
        <FigureTile testID="stat-rest-days" value={format.number(restDays)} label={t('stats.restDays')} />
      </SideBySide>
    </Column>
  );
}
