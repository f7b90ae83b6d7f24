import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/time-off/request-screen'));
