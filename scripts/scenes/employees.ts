import type { PlannerData } from '@/models/planner-data';
import { FREE_EMPLOYEE_LIMIT } from '@/models/pro/entitlements';
import { tap, type Scene } from '../browser/scene';

const atTheFreeLimit = (data: PlannerData): PlannerData => ({
  ...data,
  settings: { ...data.settings, proUnlocked: false, purchaseId: undefined },
  employees: data.employees.map((employee, index) => ({
    ...employee,
    archived: index >= FREE_EMPLOYEE_LIMIT,
  })),
});

export default [
  { name: 'employees-list', path: '/employees', data: 'team' },
  { name: 'employees-free', path: '/employees', data: 'team', adjust: atTheFreeLimit },
  { name: 'employees-solo', path: '/employees', data: 'empty' },
  { name: 'employees-new', path: '/employees/new', data: 'team' },
  { name: 'employees-unknown', path: '/employees/nobody', data: 'team' },
  { name: 'employees-detail', path: '/employees', data: 'team', act: (page) => tap(page, /Dana/) },
  {
    name: 'employees-archived',
    path: '/employees',
    data: 'team',
    adjust: atTheFreeLimit,
    act: (page) => tap(page, /Inès/),
  },
  {
    name: 'employees-archiving',
    path: '/employees',
    data: 'team',
    async act(page, t) {
      await tap(page, /Dana/);
      await tap(page, t('people.archive'));
    },
  },
  { name: 'contract-plain', path: '/contract', data: 'empty' },
  {
    name: 'contract-pay',
    path: '/contract',
    data: 'team',
    act: (page, t) => tap(page, t('pay.share'), 'checkbox'),
  },
] satisfies Scene[];
