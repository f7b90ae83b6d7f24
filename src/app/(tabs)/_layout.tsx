import type { ReactNode } from 'react';
import { TabsLayout } from '@/features/navigation/tabs-layout';
import StatsTab from './stats';
import TeamTab from './team';
import TodayTab from './today';

const DEFERRED_TABS = [StatsTab, TodayTab, TeamTab];

export default function Layout(): ReactNode {
  return <TabsLayout deferredTabs={DEFERRED_TABS} />;
}
