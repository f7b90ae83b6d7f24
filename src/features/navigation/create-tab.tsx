import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { FunctionComponent, ReactNode } from 'react';
import { Freeze } from 'react-freeze';

export type TabComponent = FunctionComponent & { preload?: () => Promise<unknown> };

/**
 * An inactive tab keeps its state, is hidden, and renders again only when it becomes active. <Activity> would
 * unsubscribe it from the store and from i18next, so it would come back with stale data.
 */
export function createTab(Screen: TabComponent): TabComponent {
  function Tab(): ReactNode {
    const { key } = useRoute();
    const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
    return (
      <Freeze freeze={!isActive}>
        <Screen />
      </Freeze>
    );
  }

  return Object.assign(Tab, { preload: Screen.preload });
}
