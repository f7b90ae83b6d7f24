import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Inline } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { plannedTimeOffOn } from '@/models/day-plan';
import { holidaysOn } from '@/models/holidays/holiday';
import { timeOffName } from '@/models/locale/wording';
import { isApproved } from '@/models/time-off/absence';
import { useAppSelector, useData, useToday } from '@/store/hooks';
import { selectSelf } from '@/store/selectors';

/** Today's holidays, and the user's own time off where no team summary lists it. */
export function DayMarks(): ReactNode {
  const wording = useWording();
  const data = useData();
  const today = useToday();
  const self = useAppSelector(selectSelf);
  const holidays = holidaysOn(data.holidays, today);
  const requests = data.settings.teamMode ? [] : plannedTimeOffOn(data, today, self.id).filter(isApproved);
  if (holidays.length + requests.length === 0) return null;

  return (
    <Inline wrap>
      {holidays.map(({ id, name }) => (
        <Pill key={id} label={name} meaning="danger" />
      ))}
      {requests.map((request) => (
        <Pill key={request.id} label={timeOffName(wording, request)} meaning="accent" />
      ))}
    </Inline>
  );
}
