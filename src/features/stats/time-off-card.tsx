import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import type { PeriodFigures } from '@/models/figures/period-figures';
import { sumBy } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import { leaveTotals } from '@/models/time-off/leave-totals';
import { TIME_OFF_TYPES } from '@/models/time-off/time-off';
import { FigureLine } from './figure-line';

type Props = { data: PlannerData; figures: PeriodFigures };

/** The period's approved time off by type. Renders nothing when every total is 0. */
export function TimeOffCard({ data, figures: { employees, range } }: Props): ReactNode {
  const { t, format } = useWording();
  const employeeTotals = employees.map(({ employee }) => leaveTotals(data, employee, range));
  const totalByType = {
    vacation: sumBy(employeeTotals, ({ vacationDays }) => vacationDays),
    sick: sumBy(employeeTotals, ({ sickDays }) => sickDays),
    permit: sumBy(employeeTotals, ({ permitMinutes }) => permitMinutes),
  };
  const usedTypes = TIME_OFF_TYPES.filter((type) => totalByType[type] > 0);
  if (usedTypes.length === 0) return null;

  return (
    <Card title={t('screens.timeOff')}>
      {usedTypes.map((type) => (
        <FigureLine
          key={type}
          testID={`stat-${type}`}
          label={t(`common.timeOffType.${type}`)}
          value={
            type === 'permit'
              ? format.hours(totalByType.permit)
              : t('common.days', { count: totalByType[type] })
          }
        />
      ))}
    </Card>
  );
}
