import { deferred } from '@/design-system/deferred';

export default deferred(() => import('@/features/employees/new-employee-screen'));
