import type { Page } from '@playwright/test';
import { applyChanges } from '@/models/changes/change-set';
import { clearRange } from '@/models/changes/clear-range';
import type { PlannerData } from '@/models/planner-data';
import { tap, type Scene } from '../browser/scene';

const withOpenDays = (data: PlannerData): PlannerData =>
  applyChanges(
    data,
    clearRange(
      data.shifts,
      { from: '2027-01-10', to: '2027-12-31' },
      data.employees.map(({ id }) => id),
    ),
  );

async function planTooSoon(page: Page): Promise<void> {
  await tap(page, /^Me, \D+9\b/);
  await tap(page, /^Afternoon$/);
}

export default [
  { name: 'templates', path: '/templates', data: 'solo' },
  { name: 'templates-empty', path: '/templates', data: 'empty' },
  { name: 'templates-edit', path: '/templates', data: 'solo', act: (page) => tap(page, /^Night/) },
  { name: 'patterns', path: '/patterns', data: 'solo' },
  { name: 'patterns-empty', path: '/patterns', data: 'empty' },
  {
    name: 'patterns-weekly',
    path: '/patterns',
    data: 'solo',
    adjust: withOpenDays,
    act: (page) => tap(page, /^Early week/),
  },
  { name: 'rotation-presets', path: '/patterns/presets', data: 'empty' },
  { name: 'rotation-solo', path: '/patterns/rotation?preset=fiveByEight', data: 'empty' },
  { name: 'rotation-team', path: '/patterns/rotation?preset=duPont', data: 'team', adjust: withOpenDays },
  {
    name: 'rotation-own',
    path: '/patterns/rotation',
    data: 'solo',
    act: (page) => tap(page, 'Night').then(() => tap(page, 'Rest')),
  },
  { name: 'copy-week', path: '/copy-week', data: 'team', adjust: withOpenDays },
  { name: 'clear-range', path: '/clear-range', data: 'solo' },
  { name: 'team-grid', path: '/team', data: 'team', adjust: withOpenDays },
  { name: 'team-off', path: '/team', data: 'empty' },
  { name: 'team-paint', path: '/team', data: 'team', act: (page) => page.getByTestId('paint').click() },
  { name: 'team-slot', path: '/team', data: 'team', act: (page) => tap(page, /^Jonas, \D+8\b/) },
  {
    name: 'team-warnings',
    path: '/team',
    data: 'team',
    act: (page, t) => planTooSoon(page).then(() => tap(page, t('team.warnings', { count: 2 }))),
  },
] satisfies Scene[];
