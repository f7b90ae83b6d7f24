import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeScreen } from '@/components/notice-screen';
import { useAppSelector } from '@/store/hooks';
import { ReopenContext } from '@/store/reopen-context';
import { StorageBanners } from './storage-banners';

/** Shows the app only while it may write. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const reopen = use(ReopenContext);
  const { opening, handedOver } = useAppSelector((state) => state.storage);

  if (handedOver) {
    const actions = [{ label: t('data.useHere'), onPress: reopen }];
    return (
      <NoticeScreen
        glyph={AppWindow}
        title={t('data.otherTabTitle')}
        message={t('data.otherTab')}
        actions={actions}
      />
    );
  }
  if (opening.outcome === 'newer') {
    return <NoticeScreen glyph={CircleArrowUp} title={t('data.newerTitle')} message={t('data.newer')} />;
  }
  return (
    <>
      <StorageBanners />
      {children}
    </>
  );
}
