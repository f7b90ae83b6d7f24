import type { ReactNode } from 'react';
import { LinkRow } from '@/components/link-row';
import { RequestEffects } from '@/components/time-off/request-effects';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Card, Divider } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { Text } from '@/design-system/text';
import { weekdaysFrom } from '@/models/dates/date-range';
import type { Employee } from '@/models/employees/employee-schema';
import { dotted } from '@/models/locale/formatters';
import { timeOffName } from '@/models/locale/wording';
import { endsNextDay } from '@/models/shifts/shift-time';
import { rangeOfTimeOff, timesOfTimeOff } from '@/models/time-off/absence';
import { permitMinutes } from '@/models/time-off/leave-totals';
import { daysOfRequest, lengthOfRequest, requestsAlongside } from '@/models/time-off/request-effects';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { useData } from '@/store/hooks';
import { CountedDays } from './counted-days';

/** What the request in the editor comes to, and why. */
export function RequestPreview({ request, employee }: { request: TimeOff; employee: Employee }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const data = useData();
  const { weekStart } = data.settings;
  const isPermit = request.type === 'permit';
  const times = timesOfTimeOff(request);
  const alongside = requestsAlongside(data, request, employee.id).map((other) =>
    dotted(timeOffName(wording, other), format.range(rangeOfTimeOff(other))),
  );
  const usualDays = weekdaysFrom(weekStart).filter((weekday) => employee.workDays.includes(weekday));

  return (
    <>
      {alongside.length > 0 && (
        <Banner meaning="warning" message={t('timeOff.overlap')} caption={alongside.join('\n')} />
      )}
      <Card>
        <Inline wrap aria-live="polite">
          <Text variant="title" testID="request-length">
            {isPermit
              ? format.hours(permitMinutes(request))
              : t('common.days', { count: lengthOfRequest(data, employee, request) })}
          </Text>
          {times && endsNextDay(times) && isPermit && (
            <Pill label={t('common.plusOneDay')} meaning="accent" />
          )}
          {request.type !== 'vacation' && <Pill label={t('timeOff.usesNoAllowance')} />}
        </Inline>
        <RequestEffects request={request} />
        {!isPermit && (
          <>
            <CountedDays
              days={daysOfRequest(data, employee, request)}
              type={request.type}
              weekStart={weekStart}
            />
            <Divider />
            <LinkRow
              compact
              href={{ pathname: '/contract', params: { employee: employee.id } }}
              title={t('timeOff.usualDays')}
              caption={usualDays.map((weekday) => format.weekday(weekday, 'weekdayShort')).join(', ')}
            />
          </>
        )}
      </Card>
    </>
  );
}
