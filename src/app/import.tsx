import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/import/import-screen'));
