import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from './tab-bar';

export default function TabsLayout(): ReactNode {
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
