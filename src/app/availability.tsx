import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/availability/availability-screen'));
