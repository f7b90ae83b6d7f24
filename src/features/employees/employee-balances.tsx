import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { FigureTile } from '@/design-system/figure-tile';
import { SideBySide } from '@/design-system/layout';
import { monthOf, monthRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import { periodFigures } from '@/models/figures/period-figures';
import { timeAccount } from '@/models/figures/time-account';
import { capitalised } from '@/models/locale/formatters';
import { vacationBalance } from '@/models/time-off/vacation-balance';
import { useData, useToday } from '@/store/hooks';

/** This month's hours and this year's vacation. */
export function EmployeeBalances({ employee }: { employee: Employee }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const today = useToday();
  const month = monthRange(monthOf(today));
  const { minutes } = periodFigures(data, month, [employee]).total;
  const { counted, deviation } = timeAccount(data, month, { employee, minutes });
  const { allowance, used, remaining } = vacationBalance(data, employee, yearOf(today));
  return (
    <SideBySide>
      <FigureTile
        value={format.hours(minutes)}
        label={capitalised(format.date(today, 'month'))}
        caption={counted && t('people.againstTarget', { hours: format.signedHours(deviation) })}
      />
      <FigureTile
        value={format.number(remaining)}
        color={remaining < 0 ? 'danger' : undefined}
        label={t('people.vacationLeft')}
        caption={t('people.vacationUsed', { used: format.number(used), allowance: format.number(allowance) })}
      />
    </SideBySide>
  );
}
