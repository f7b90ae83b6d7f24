import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeScreen } from '@/components/notice-screen';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const actions = [{ label: t('screens.toCalendar'), onPress: () => router.dismissTo('/') }];
  return (
    <NoticeScreen
      glyph={Compass}
      title={t('screens.notFoundTitle')}
      message={t('screens.notFound')}
      actions={actions}
    />
  );
}
