import type { ReactNode } from 'react';
import { GLYPHS } from '@/components/glyphs';
import { FactLine } from '@/components/time-off/fact-line';
import { useWording } from '@/components/use-wording';
import { Divider } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { yearRange } from '@/models/dates/date-range';
import type { Employee } from '@/models/employees/employee-schema';
import { sumBy } from '@/models/lists';
import { leaveTotals } from '@/models/time-off/leave-totals';
import { useData } from '@/store/hooks';

/** The year's sick days and permit hours, which use no allowance. */
export function OtherLeave({ employees, year }: { employees: readonly Employee[]; year: number }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const totals = employees.map((employee) => leaveTotals(data, employee, yearRange(year)));
  const hours = format.hours(sumBy(totals, ({ permitMinutes }) => permitMinutes));
  return (
    <>
      <Divider />
      <SideBySide minWidth={150}>
        <FactLine
          glyph={GLYPHS.sick}
          text={t('timeOff.sickDays', { count: sumBy(totals, ({ sickDays }) => sickDays) })}
        />
        <FactLine glyph={GLYPHS.permit} text={t('timeOff.permitHours', { hours })} />
      </SideBySide>
    </>
  );
}
