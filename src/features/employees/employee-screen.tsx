import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/employees/avatar';
import { GLYPHS } from '@/components/glyphs';
import { LinkRow } from '@/components/link-row';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Button, IconButton } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { hoursToMinutes } from '@/models/dates/clock-time';
import type { Employee } from '@/models/employees/employee-schema';
import { findById } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectEmployees, selectTeamMode } from '@/store/selectors';
import { ComingShifts } from './coming-shifts';
import { EmployeeBalances } from './employee-balances';
import { TeamModeOff, UnknownEmployee } from './unavailable';
import { useArchiving } from './use-archiving';

function EmployeeDetail({ employee }: { employee: Employee }): ReactNode {
  const { t, format } = useWording();
  const { archive, bringBack } = useArchiving(employee);
  const params = { employee: employee.id };
  const editor = { pathname: '/contract', params } as const;
  const footer = employee.archived ? (
    <Button glyph={ArchiveRestore} label={t('people.bringBack')} onPress={bringBack} />
  ) : (
    <Button
      glyph={Send}
      label={t('people.send')}
      onPress={() => router.push({ pathname: '/send', params })}
    />
  );

  return (
    <PushedScreen
      title={employee.name}
      actions={<IconButton glyph={Pencil} label={t('common.edit')} onPress={() => router.push(editor)} />}
      footer={footer}
    >
      {employee.archived && (
        <Banner meaning="accent" message={t('employees.archived')} caption={t('people.archivedMeans')} />
      )}
      <EmployeeBalances employee={employee} />
      <RowGroup>
        <LinkRow
          href={editor}
          leading={<Avatar employee={employee} />}
          title={t('contract.title')}
          caption={t('settings.contractCaption', {
            daily: format.hours(hoursToMinutes(employee.contractedHoursDay)),
            weekly: format.hours(hoursToMinutes(employee.weeklyHours)),
          })}
        />
        <LinkRow
          href={{ pathname: '/time-off', params }}
          glyph={GLYPHS.vacation}
          title={t('screens.timeOff')}
          caption={t('people.allowance', { count: employee.vacationDaysYear })}
        />
        {!employee.archived && (
          <LinkRow
            href={{ pathname: '/availability', params }}
            glyph={CalendarClock}
            title={t('people.availability')}
            caption={t('people.availabilityCaption')}
          />
        )}
      </RowGroup>
      <ComingShifts employee={employee} />
      {!employee.archived && (
        <Button glyph={Archive} kind="muted" compact label={t('people.archive')} onPress={archive} />
      )}
    </PushedScreen>
  );
}

export default function EmployeeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const employee = findById(useAppSelector(selectEmployees), id);
  if (!useAppSelector(selectTeamMode)) return <TeamModeOff />;
  return employee ? <EmployeeDetail employee={employee} /> : <UnknownEmployee />;
}
