import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipFilter } from '@/components/chip-filter';
import { EmployeeFilter } from '@/components/employees/employee-filter';
import { GLYPHS } from '@/components/glyphs';
import { addressedYear, YearPager } from '@/components/period/year-pager';
import { RecordList } from '@/components/record-list';
import { PushedScreen } from '@/components/screen';
import { PendingRequest } from '@/components/time-off/pending-request';
import { RequestRow } from '@/components/time-off/request-row';
import { useAddressState } from '@/components/use-address-state';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { EmptyState } from '@/design-system/empty-state';
import { Column } from '@/design-system/layout';
import { space } from '@/design-system/tokens';
import { findById } from '@/models/lists';
import { listRequestsForYear } from '@/models/time-off/request-lists';
import { TIME_OFF_STATUSES } from '@/models/time-off/time-off';
import { useAppSelector, useData, useToday } from '@/store/hooks';
import { selectSelf } from '@/store/selectors';
import { Balance } from './balance';
import { CarryOverOffer } from './carry-over-offer';
import { TeamBalances } from './team-balances';

const FILTERS = ['all', ...TIME_OFF_STATUSES] as const;

export default function TimeOffScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, employees, timeOff } = useData();
  const today = useToday();
  const self = useAppSelector(selectSelf);
  const [address, setAddress] = useAddressState<'year' | 'employee'>();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  const year = addressedYear(address.year, today);
  const employee = settings.teamMode ? findById(employees, address.employee) : self;
  const theirs = employee ? timeOff.filter(({ employeeId }) => employeeId === employee.id) : timeOff;
  const requests = listRequestsForYear(theirs, year, today).filter(
    ({ status }) => filter === 'all' || status === filter,
  );

  const header = (
    <>
      <Card bare>
        <YearPager
          year={year}
          summary={settings.teamMode ? employee?.name : undefined}
          onChange={setAddress}
        />
        <Column style={styles.balance}>
          {employee ? (
            <Balance employee={employee} year={year} />
          ) : (
            <TeamBalances year={year} onChoose={(id) => setAddress({ employee: id })} />
          )}
        </Column>
      </Card>
      {employee && <CarryOverOffer employee={employee} year={year} />}
      <ChipFilter
        label={t('timeOff.status')}
        options={FILTERS.map((value) => ({
          value,
          label: value === 'all' ? t('timeOff.all') : t(`common.timeOffStatus.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <PushedScreen
      fixed
      title={t('screens.timeOff')}
      actions={
        <EmployeeFilter compact value={employee?.id} onChange={(id) => setAddress({ employee: id })} />
      }
      footer={
        <Button
          glyph={Plus}
          label={t('timeOff.add')}
          onPress={() => router.push({ pathname: '/time-off/edit', params: { employee: employee?.id } })}
        />
      }
    >
      <RecordList
        items={requests}
        header={header}
        empty={<EmptyState glyph={GLYPHS.vacation} message={t(`timeOff.empty.${filter}`, { year })} />}
        renderItem={(request) =>
          request.status === 'pending' ? (
            <PendingRequest request={request} />
          ) : (
            <RequestRow request={request} />
          )
        }
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ balance: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
