import { deferred } from '@/design-system/deferred';

export default deferred(async () => ({
  default: (await import('@/features/employees/editor-screens')).NewEmployeeScreen,
}));
