import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { Activity, type FunctionComponent, type ReactNode } from 'react';

export type TabComponent = FunctionComponent & { preload?: () => Promise<unknown> };

/** An inactive tab keeps its state, but is hidden and unsubscribed from the store. */
export function createTab(Screen: TabComponent): TabComponent {
  function Tab(): ReactNode {
    const { key } = useRoute();
    const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
    return (
      <Activity mode={isActive ? 'visible' : 'hidden'}>
        <Screen />
      </Activity>
    );
  }

  return Object.assign(Tab, { preload: Screen.preload });
}
