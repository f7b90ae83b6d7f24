import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design-system/empty-state';
import { figuresPer, hoursByTemplate } from '@/models/figures/breakdowns';
import type { PeriodFigures } from '@/models/figures/period-figures';
import { computeWorkloads } from '@/models/figures/workload';
import { estimatePay } from '@/models/pay/estimate-pay';
import { hasRate } from '@/models/pay/pay-terms';
import type { PlannerData } from '@/models/planner-data';
import { HoursCard } from './hours-card';
import { PayCard, TeamCostCard } from './pay-cards';
import { SharingCard } from './sharing-card';
import type { StatsUnit } from './stats-period';
import { TemplateHoursCard } from './template-hours-card';
import { TimeAccountCard } from './time-account-card';
import { TimeOffCard } from './time-off-card';
import { WorkloadCard } from './workload-card';

export type StatsSubject = { data: PlannerData; unit: StatsUnit; figures: PeriodFigures };

function Balance({ data, figures }: Omit<StatsSubject, 'unit'>): ReactNode {
  const team = computeWorkloads(data, figures);
  if (!team.some(({ counted }) => counted)) return null;
  if (figures.employees.length === 1)
    return team[0] && <TimeAccountCard account={team[0]} period={figures.range} />;
  return (
    <>
      <WorkloadCard team={team} />
      <SharingCard team={team} />
    </>
  );
}

export function StatsDetails({ data, unit, figures }: StatsSubject): ReactNode {
  const { t } = useTranslation();
  const balance = <Balance data={data} figures={figures} />;
  const timeOff = <TimeOffCard data={data} figures={figures} />;

  if (figures.total.shifts === 0) {
    const plan = (): void =>
      router.navigate({ pathname: '/', params: { view: 'month', date: figures.range.from } });
    return (
      <>
        <EmptyState
          glyph={ChartColumn}
          message={t('stats.empty')}
          actions={[{ label: t('screens.toCalendar'), onPress: plan }]}
        />
        {balance}
        {timeOff}
      </>
    );
  }

  const step = unit === 'year' ? 'month' : 'day';
  const pay =
    figures.employees.some(({ employee }) => hasRate(employee)) && estimatePay(figures, data.holidays);
  return (
    <>
      <HoursCard key={step} step={step} bars={figuresPer(step, figures)} />
      {balance}
      {pay && <PayCard estimate={pay} />}
      {pay && figures.employees.length > 1 && <TeamCostCard estimate={pay} />}
      {timeOff}
      <TemplateHoursCard hours={hoursByTemplate(figures)} templates={data.templates} />
    </>
  );
}
