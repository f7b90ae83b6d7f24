import { tap, type Scene } from '../browser/scene';

export default [
  { name: 'time-off-empty', path: '/time-off', data: 'empty' },
  { name: 'time-off-solo', path: '/time-off', data: 'solo' },
  {
    name: 'time-off-overdrawn',
    path: '/time-off?year=2026',
    data: 'solo',
    adjust: (data) => ({
      ...data,
      employees: data.employees.map((self) => ({
        ...self,
        vacationDaysYear: 20,
        vacationCarryOver: { 2026: -8.5 },
      })),
    }),
  },
  { name: 'time-off-team', path: '/time-off', data: 'team' },
  {
    name: 'time-off-carry-over',
    path: '/time-off',
    data: 'solo',
    act: (page, t) => page.getByRole('button', { name: t('timeOff.carryOver.name'), exact: true }).click(),
  },
  {
    name: 'time-off-new',
    path: '/time-off/edit?date=2027-01-04',
    data: 'solo',
    act: async (page, t) => {
      const lastDay = page.getByLabel(t('common.to'), { exact: true });
      await lastDay.fill('2027-01-19');
      await lastDay.blur();
    },
  },
  {
    name: 'time-off-half-day',
    path: '/time-off/edit',
    data: 'empty',
    act: (page, t) => tap(page, t('common.halfDay'), 'switch'),
  },
  {
    name: 'time-off-permit',
    path: '/time-off/edit',
    data: 'team',
    act: (page, t) => page.getByLabel(t('timeOff.type'), { exact: true }).selectOption('permit'),
  },
  {
    name: 'time-off-request',
    path: '/time-off/edit?id=asked',
    data: 'team',
    adjust: (data) => ({
      ...data,
      timeOff: data.timeOff.map((request) =>
        request.status === 'pending' ? { ...request, id: 'asked' } : request,
      ),
    }),
  },
  { name: 'holidays-empty', path: '/holidays', data: 'empty' },
  { name: 'holidays-list', path: '/holidays', data: 'solo' },
  { name: 'holidays-edit', path: '/holidays', data: 'solo', act: (page) => tap(page, /New Year/) },
  {
    name: 'holidays-public',
    path: '/holidays/public',
    data: 'solo',
    act: async (page, t) => {
      await page.getByLabel(t('holidays.country'), { exact: true }).selectOption('DE');
      await page.getByLabel(t('holidays.region'), { exact: true }).selectOption('BY');
    },
  },
] satisfies Scene[];
