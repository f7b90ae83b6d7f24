import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/working-time/rules-screen'));
