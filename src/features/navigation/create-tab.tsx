import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { Activity, useDeferredValue, type FunctionComponent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type TabComponent = FunctionComponent & { preload?: () => Promise<unknown> };

/** An inactive tab keeps its state, but is hidden and unsubscribed from the store. */
export function createTab(Screen: TabComponent): TabComponent {
  function Tab(): ReactNode {
    const { key } = useRoute();
    const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
    // Cleaning up this tab's effects must not delay the first frame of the next tab.
    const wasActive = useDeferredValue(isActive);
    return (
      <View style={isActive ? styles.active : styles.inactive}>
        <Activity mode={isActive || wasActive ? 'visible' : 'hidden'}>
          <Screen />
        </Activity>
      </View>
    );
  }

  return Object.assign(Tab, { preload: Screen.preload });
}

const styles = StyleSheet.create({ active: { flex: 1 }, inactive: { display: 'none' } });
