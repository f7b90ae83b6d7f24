import { deferred } from '@/design-system/deferred';
import { createTab } from '@/features/navigation/create-tab';

export default createTab(deferred(() => import('@/features/today/today-screen')));
