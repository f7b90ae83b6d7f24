import type { ReactNode } from 'react';
import { LinkRow } from '@/components/link-row';
import { useWording } from '@/components/use-wording';
import { Card, Divider } from '@/design-system/card';
import { Text } from '@/design-system/text';
import { hoursToMinutes } from '@/models/dates/clock-time';
import { lengthInDays, type DateRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import type { TimeAccount } from '@/models/figures/time-account';
import { FigureLine } from './figure-line';

export function TimeAccountCard({ account, period }: { account: TimeAccount; period: DateRange }): ReactNode {
  const { t, format } = useWording();
  const { employee, counted, worked, target, deviation } = account;
  return (
    <Card title={t('stats.timeAccount')}>
      <FigureLine label={t('stats.hours')} value={format.hours(worked)} />
      <FigureLine label={t('stats.target')} value={format.hours(target)} />
      <Divider />
      <FigureLine
        isTotal
        testID="stat-balance"
        label={t('stats.balance')}
        value={format.signedHours(deviation)}
        color={deviation > 0 ? 'warning' : 'accent'}
      />
      <Text variant="caption" color="tertiary">
        {t('stats.targetMeans')}
        {counted &&
          lengthInDays(counted) < lengthInDays(period) &&
          ` ${t('stats.plannedWeeksOnly', { range: format.range(counted, yearOf(period.from)) })}`}
      </Text>
      <Divider />
      <LinkRow
        compact
        href={{ pathname: '/contract', params: { employee: employee.id } }}
        title={t('contract.title')}
        caption={t('people.weekly', { hours: format.hours(hoursToMinutes(employee.weeklyHours)) })}
      />
    </Card>
  );
}
