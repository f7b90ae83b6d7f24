import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/employees/avatar';
import { LinkRow } from '@/components/link-row';
import { useProGate } from '@/components/pro/pro-gate';
import { RecordList } from '@/components/record-list';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Footnote } from '@/design-system/card';
import { hoursToMinutes } from '@/models/dates/clock-time';
import type { Employee } from '@/models/employees/employee-schema';
import { FREE_EMPLOYEE_LIMIT, openSeats } from '@/models/pro/entitlements';
import { useAppSelector, useData } from '@/store/hooks';
import { selectActiveEmployees, selectEmployees, selectTeamMode } from '@/store/selectors';
import { TeamModeOff } from './unavailable';

function Headcount({ active }: { active: readonly Employee[] }): ReactNode {
  const { t } = useWording();
  const seats = openSeats(useData());
  const includesSelf = active.some(({ isSelf }) => isSelf);
  if (seats === Infinity) return <Footnote>{t('common.people', { count: active.length })}</Footnote>;
  return (
    <Banner
      meaning="accent"
      message={t(includesSelf ? 'people.seatsWithYou' : 'people.seats', {
        used: active.length,
        limit: FREE_EMPLOYEE_LIMIT,
      })}
      caption={t(includesSelf && seats === 0 ? 'people.freeYourSeat' : 'people.proHasNoLimit')}
    />
  );
}

export default function EmployeesScreen(): ReactNode {
  const { t, format } = useWording();
  const gate = useProGate();
  const active = useAppSelector(selectActiveEmployees);
  const archived = useAppSelector(selectEmployees).filter((employee) => employee.archived);
  if (!useAppSelector(selectTeamMode)) return <TeamModeOff />;

  const add = (
    <Button
      glyph={UserPlus}
      label={t('people.add')}
      testID="add-employee"
      onPress={() => gate('moreEmployees', () => router.push('/employees/new'))}
    />
  );
  return (
    <PushedScreen title={t('common.employees')} footer={add} fixed>
      <RecordList
        header={<Headcount active={active} />}
        items={[...active, ...archived]}
        renderItem={(employee) => (
          <LinkRow
            href={{ pathname: '/employees/[id]', params: { id: employee.id } }}
            leading={<Avatar employee={employee} />}
            title={employee.name}
            titleColor={employee.archived ? 'tertiary' : undefined}
            caption={
              employee.archived
                ? t('employees.archived')
                : t('people.weekly', { hours: format.hours(hoursToMinutes(employee.weeklyHours)) })
            }
          />
        )}
      />
    </PushedScreen>
  );
}
