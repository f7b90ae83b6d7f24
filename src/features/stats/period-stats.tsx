import { useDeferredValue, type ReactNode } from 'react';
import { Column } from '@/design-system/layout';
import type { IsoDate } from '@/models/dates/iso-date';
import { periodAround } from '@/models/dates/period';
import type { Employee } from '@/models/employees/employee-schema';
import { periodFigures } from '@/models/figures/period-figures';
import { useAppSelector, useData } from '@/store/hooks';
import { selectVisibleEmployees } from '@/store/selectors';
import { StatsDetails, type StatsSubject } from './stats-details';
import type { StatsUnit } from './stats-period';
import { Totals } from './totals';

type Props = { unit: StatsUnit; date: IsoDate; employee: Employee | undefined };

export function PeriodStats({ unit, date, employee }: Props): ReactNode {
  const data = useData();
  const everyone = useAppSelector(selectVisibleEmployees);
  const range = periodAround(date, unit, data.settings.weekStart);
  const figures = periodFigures(data, range, employee ? [employee] : everyone);
  // The totals get the first frame to themselves.
  const subject = useDeferredValue<StatsSubject | null>({ data, unit, figures }, null);
  return (
    <Column>
      <Totals figures={figures} />
      {subject && <StatsDetails {...subject} />}
    </Column>
  );
}
