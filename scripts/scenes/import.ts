import type { Page } from '@playwright/test';
import type { PlannerData } from '@/models/planner-data';
import { tap, type Scene } from '../browser/scene';

async function pickFixture(page: Page, name: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-pick').click(),
  ]);
  await chooser.setFiles(`test/fixtures/rosters/${name}`);
  await page.getByTestId(/^import-(count|error)$/).waitFor();
}

async function selectPerson(page: Page, name: string): Promise<void> {
  await page.getByRole('combobox').filter({ hasText: name }).selectOption({ label: name });
}

const enableTeamMode = (data: PlannerData): PlannerData => ({
  ...data,
  settings: { ...data.settings, teamMode: true },
});

export default [
  { name: 'import', path: '/import', data: 'empty' },
  {
    name: 'import-error',
    path: '/import',
    data: 'empty',
    act: (page) => pickFixture(page, 'not-a-roster.csv'),
  },
  { name: 'import-preview', path: '/import', data: 'empty', act: (page) => pickFixture(page, 'work.ics') },
  {
    name: 'import-question',
    path: '/import',
    data: 'empty',
    act: (page) => pickFixture(page, 'ambiguous-dates.csv'),
  },
  {
    name: 'import-own-row',
    path: '/import',
    data: 'empty',
    act: (page) => pickFixture(page, 'employers/en-cafe-week.csv'),
  },
  {
    name: 'import-codes',
    path: '/import',
    data: 'empty',
    act: async (page) => {
      await pickFixture(page, 'employers/de-pflege.csv');
      await selectPerson(page, 'Schmidt, Jan');
    },
  },
  {
    name: 'import-replace',
    path: '/import',
    data: 'solo',
    act: async (page, t) => {
      await pickFixture(page, 'employers/en-homebase.csv');
      await selectPerson(page, 'Alex Reed');
      await tap(page, t('importing.mode.replace'), 'radio');
    },
  },
  {
    name: 'import-team',
    path: '/import',
    data: 'empty',
    adjust: enableTeamMode,
    act: (page) => pickFixture(page, 'employers/en-cafe-week.csv'),
  },
] satisfies Scene[];
