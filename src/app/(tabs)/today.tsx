import { deferred } from '@/design-system/deferred';
import { asTab } from '@/features/navigation/as-tab';

export default asTab(deferred(() => import('@/features/today/today-screen')));
