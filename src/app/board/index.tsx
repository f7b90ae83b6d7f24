import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/board/board-screen'));
