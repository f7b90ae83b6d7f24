import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/link-row';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Card, Divider } from '@/design-system/card';
import { useLargeText } from '@/design-system/room';
import { Text } from '@/design-system/text';
import { dotted } from '@/models/locale/formatters';
import {
  PAY_CATEGORIES,
  unratedMinutes,
  type EmployeePay,
  type PayCategory,
  type PayEstimate,
} from '@/models/pay/estimate-pay';
import { percentOf } from '@/models/pay/pay-terms';
import { FigureLine } from './figure-line';

type Props = { estimate: PayEstimate };

export function PayCard({ estimate: { employees, total } }: Props): ReactNode {
  const { t, format } = useWording();
  const unrated = unratedMinutes(total);
  const terms = employees.length === 1 ? employees[0]?.employee.pay : undefined;
  const premiumOf = (category: PayCategory): string | undefined => {
    const percent = terms && category !== 'base' ? percentOf(terms, category) : 0;
    return percent > 0 ? t('pay.percent', { percent: format.number(percent) }) : undefined;
  };

  return (
    <Card title={t('pay.estimate')}>
      {PAY_CATEGORIES.map((category) => (
        <FigureLine
          key={category}
          testID={`pay-${category}`}
          label={t(`pay.category.${category}`)}
          detail={dotted(format.hours(total.lines[category].ratedMinutes), premiumOf(category))}
          value={format.money(total.lines[category].cents / 100)}
          color={total.lines[category].cents === 0 ? 'tertiary' : undefined}
        />
      ))}
      <Divider />
      <FigureLine isTotal testID="stat-pay" label={t('pay.total')} value={format.money(total.cents / 100)} />
      {unrated > 0 && (
        <Banner meaning="warning" message={t('pay.unrated', { hours: format.hours(unrated) })} />
      )}
      <Text variant="caption" color="tertiary">
        {t('pay.notIncluded')}
      </Text>
    </Card>
  );
}

function EmployeeCostRow({ pay }: { pay: EmployeePay }): ReactNode {
  const { t, format } = useWording();
  const isLargeText = useLargeText();
  const { minutes, ratedMinutes } = pay.lines.base;
  const isPartlyRated = ratedMinutes > 0 && ratedMinutes < minutes;
  const cost = ratedMinutes > 0 ? format.money(pay.cents / 100) : t('pay.noRate');
  return (
    <LinkRow
      compact
      href={{ pathname: '/contract', params: { employee: pay.employee.id } }}
      title={pay.employee.name}
      caption={dotted(
        format.hours(minutes),
        isPartlyRated && t('pay.partlyUnrated', { hours: format.hours(unratedMinutes(pay)) }),
        isLargeText && cost,
      )}
      trailing={
        isLargeText ? undefined : (
          <Text variant="label" color={ratedMinutes > 0 ? 'accent' : 'warning'}>
            {cost}
          </Text>
        )
      }
    />
  );
}

export function TeamCostCard({ estimate: { employees, total } }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Card title={t('pay.perEmployee')}>
      <View>
        {employees
          .filter(({ lines }) => lines.base.minutes > 0)
          .map((pay) => (
            <EmployeeCostRow key={pay.employee.id} pay={pay} />
          ))}
      </View>
      <Divider />
      <FigureLine isTotal label={t('pay.total')} value={format.money(total.cents / 100)} />
    </Card>
  );
}
