import { tap, type Scene } from '../browser/scene';

export default [
  { name: 'calendar-empty', path: '/', data: 'empty' },
  { name: 'calendar-month', path: '/', data: 'solo' },
  {
    name: 'calendar-six-rows',
    path: '/?date=2026-11-01',
    data: 'solo',
    adjust: (data) => ({ ...data, settings: { ...data.settings, proUnlocked: false, hourCycle: 'h12' } }),
  },
  { name: 'calendar-week', path: '/?view=week', data: 'solo' },
  { name: 'calendar-day', path: '/?view=day&date=2027-01-08', data: 'solo' },
  { name: 'calendar-team-month', path: '/', data: 'team' },
  { name: 'calendar-team-week', path: '/?view=week', data: 'team' },
  { name: 'calendar-team-day', path: '/?view=day', data: 'team' },
  { name: 'calendar-paint', path: '/', data: 'solo', act: (page) => page.getByTestId('paint').click() },
  { name: 'calendar-jump', path: '/', data: 'solo', act: (page) => page.getByTestId('period-title').click() },
  {
    name: 'calendar-planning',
    path: '/',
    data: 'solo',
    act: (page, t) => tap(page, t('calendar.planAhead')),
  },
  {
    name: 'calendar-filter',
    path: '/',
    data: 'team',
    act: (page, t) => tap(page, t('employees.showing', { name: t('common.everyone') })),
  },
  {
    name: 'shift-new',
    path: '/?date=2027-01-11',
    data: 'solo',
    act: (page) =>
      page
        .getByTestId('add-shift')
        .click()
        .then(() => tap(page, 'Night', 'radio')),
  },
  { name: 'shift-edit', path: '/?view=day', data: 'team', act: (page) => tap(page, /Me · Night/) },
  {
    name: 'shift-hand-over',
    path: '/?view=day',
    data: 'team',
    act: (page, t) => tap(page, /Me · Night/).then(() => tap(page, t('shift.swapOrHandOver'))),
  },
] satisfies Scene[];
