import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/cover/cover-screen'));
