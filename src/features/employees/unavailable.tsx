import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/screen';
import { EmptyState } from '@/design-system/empty-state';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch } from '@/store/hooks';

export function TeamModeOff(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const turnOn = {
    label: t('people.turnOnTeamMode'),
    onPress: () => dispatch(settingsChanged({ teamMode: true })),
  };
  return (
    <PushedScreen title={t('common.employees')}>
      <EmptyState glyph={Users} message={t('people.needsTeamMode')} actions={[turnOn]} />
    </PushedScreen>
  );
}

export function UnknownEmployee(): ReactNode {
  const { t } = useTranslation();
  const showAll = { label: t('people.showAll'), onPress: () => router.dismissTo('/employees') };
  return (
    <PushedScreen title={t('common.employee')}>
      <EmptyState glyph={UserX} message={t('people.unknown')} actions={[showAll]} />
    </PushedScreen>
  );
}
