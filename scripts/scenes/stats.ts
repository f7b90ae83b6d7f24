import type { Page } from '@playwright/test';
import type { PlannerData } from '@/models/planner-data';
import { tap, type Scene } from '../browser/scene';

const withOneUnpaid = (data: PlannerData): PlannerData => ({
  ...data,
  employees: data.employees.map((employee, index) =>
    index === 3 ? { ...employee, name: 'Maria-Magdalena Oberhauser', pay: undefined } : employee,
  ),
});

const waitForBars = (page: Page): Promise<void> => page.getByTestId('hours-bars').waitFor();

const scrollTo =
  (testID: string) =>
  async (page: Page): Promise<void> => {
    await waitForBars(page);
    await page.getByTestId(testID).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };

export default [
  { name: 'stats-solo', path: '/stats', data: 'solo', act: waitForBars },
  {
    name: 'stats-bar',
    path: '/stats?month=2026-01',
    data: 'solo',
    act: (page) => waitForBars(page).then(() => page.getByTestId('hours-chart').click()),
  },
  { name: 'stats-pay', path: '/stats?month=2026-12', data: 'solo', act: scrollTo('pay-sunday') },
  { name: 'stats-workload', path: '/stats', data: 'team', adjust: withOneUnpaid, act: scrollTo('workload') },
  { name: 'stats-cost', path: '/stats', data: 'team', adjust: withOneUnpaid, act: scrollTo('stat-pay') },
  { name: 'stats-year', path: '/stats?year=2026', data: 'team', act: waitForBars },
  {
    name: 'stats-list',
    path: '/stats?year=2026',
    data: 'solo',
    act: (page, t) => tap(page, t('stats.showList')),
  },
  { name: 'stats-empty', path: '/stats', data: 'empty' },
  { name: 'stats-locked', path: '/stats?year=2027', data: 'empty' },
] satisfies Scene[];
