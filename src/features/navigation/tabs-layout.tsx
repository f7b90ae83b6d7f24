import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import type { TabComponent } from './create-tab';
import { TabBar } from './tab-bar';

const PRELOAD_DELAY_MS = 500;

/** Loads the code of `deferredTabs` after the first screen has painted. */
export function TabsLayout({ deferredTabs }: { deferredTabs: TabComponent[] }): ReactNode {
  useEffect(() => {
    // A failed preload is ignored: the tab retries when it mounts, and reports the error then.
    const preloadTabs = (): void => void Promise.allSettled(deferredTabs.map((tab) => tab.preload?.()));
    const timer = setTimeout(preloadTabs, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [deferredTabs]);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
        />
      )}
    />
  );
}
