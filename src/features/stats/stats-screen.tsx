import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmployeeFilter } from '@/components/employees/employee-filter';
import { SwipeArea } from '@/components/grid/swipe-area';
import { PeriodPager } from '@/components/period/period-pager';
import { offerPro, useIsAllowed } from '@/components/pro/pro-gate';
import { TabScreen } from '@/components/screen';
import { useAddressState } from '@/components/use-address-state';
import { IconButton } from '@/design-system/button';
import { EmptyState } from '@/design-system/empty-state';
import { Segmented } from '@/design-system/segmented';
import type { IsoDate } from '@/models/dates/iso-date';
import { periodAround, stepPeriod } from '@/models/dates/period';
import { findById } from '@/models/lists';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectSettings, selectVisibleEmployees } from '@/store/selectors';
import { PeriodStats } from './period-stats';
import { addressOf, periodAt, STATS_UNITS, type StatsUnit } from './stats-period';

export default function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const [address, changeAddress] = useAddressState<StatsUnit | 'employee'>();
  const { unit, date } = periodAt(address, useToday());
  const chosen = findById(useAppSelector(selectVisibleEmployees), address.employee);
  const isLocked = !useIsAllowed('yearlyStats') && unit === 'year';
  const { weekStart } = useAppSelector(selectSettings);
  const show = (other: IsoDate): void => changeAddress(addressOf({ unit, date: other }));
  const openExport = (): void =>
    router.push({
      pathname: '/export',
      params: { ...periodAround(date, unit, weekStart), employee: chosen?.id },
    });

  return (
    <TabScreen
      title={t('screens.stats')}
      actions={
        <>
          <EmployeeFilter value={chosen?.id} onChange={(employee) => changeAddress({ employee })} />
          <IconButton glyph={Share} label={t('stats.exportPeriod')} onPress={openExport} />
        </>
      }
    >
      <SwipeArea onSwipe={(steps) => show(stepPeriod(date, unit, steps))} style={styles.body}>
        <Segmented
          label={t('stats.period')}
          options={STATS_UNITS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={unit}
          onChange={(other) => changeAddress(addressOf({ unit: other, date }))}
        />
        <PeriodPager unit={unit} date={date} onChange={show} />
        {isLocked ? (
          <EmptyState
            glyph={Lock}
            message={t('stats.yearLocked')}
            actions={[{ label: t('stats.unlock'), onPress: () => offerPro('yearlyStats') }]}
          />
        ) : (
          <PeriodStats unit={unit} date={date} employee={chosen} />
        )}
      </SwipeArea>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
