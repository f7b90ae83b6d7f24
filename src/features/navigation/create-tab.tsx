import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { Activity, useDeferredValue, useEffect, type FunctionComponent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { tabShown } from '@/store/screen-slice';

export type TabComponent = FunctionComponent & { preload?: () => Promise<unknown> };

/**
 * `useSyncExternalStore` resubscribes when an <Activity> becomes visible, but does not read the snapshot again. This
 * effect runs after those of `children` and notifies their selectors of the changes made while they were hidden.
 */
function StoreRefresher({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(tabShown()), [dispatch]);
  return children;
}

/** An inactive tab keeps its state, but is hidden and unsubscribed from the store. */
export function createTab(Screen: TabComponent): TabComponent {
  function Tab(): ReactNode {
    const { key } = useRoute();
    const { language } = useTranslation().i18n;
    const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
    // Cleaning up this tab's effects must not delay the first frame of the next tab.
    const wasActive = useDeferredValue(isActive);
    return (
      <View style={isActive ? styles.active : styles.inactive}>
        <Activity mode={isActive || wasActive ? 'visible' : 'hidden'}>
          <StoreRefresher>
            {/* A hidden tab also misses i18next's events, so a language change remounts it. */}
            <Screen key={language} />
          </StoreRefresher>
        </Activity>
      </View>
    );
  }

  return Object.assign(Tab, { preload: Screen.preload });
}

const styles = StyleSheet.create({ active: { flex: 1 }, inactive: { display: 'none' } });
