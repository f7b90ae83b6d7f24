import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Translate } from '@/content/catalogue';
import * as english from '@/content/en';
import type { Language } from '@/content/languages';
import { translationsFor, translator } from '@/content/translator';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';
import { DATA_SETS } from '../../dev/demo/data-sets';
import { generateData } from '../../dev/demo/generate-data';
import { seedBrowser } from './seed';

/** One state of one screen. Each is photographed, and checked for accessibility. */
export type Scene = {
  name: string;
  path: string;
  /** `empty` is set up, free and without records; `fresh` is not set up. */
  data: 'solo' | 'team' | 'empty' | 'fresh';
  adjust?: (data: PlannerData) => PlannerData;
  act?: (page: Page, t: Translate) => Promise<unknown>;
};

// Playwright does not transpile the dynamic import in `translationsFor`, so English is registered statically.
translator.addResourceBundle('en', 'translation', { ...english });

const TODAY = '2027-01-07';
const NOW = new Date(`${TODAY}T18:48:00+01:00`);

export function allScenes(): Scene[] {
  const folder = path.join(__dirname, '../scenes');
  const load = createRequire(__filename);
  return readdirSync(folder).flatMap(
    (file) => (load(path.join(folder, file)) as { default: Scene[] }).default,
  );
}

function dataFor({ data: kind, adjust = (data) => data }: Scene, language: Language): PlannerData {
  const demo = generateData({ ...DATA_SETS[kind === 'team' ? 'team' : 'solo'], today: TODAY });
  const data = adjust(
    kind === 'empty' ? { ...EMPTY_DATA, employees: demo.employees.map(({ pay: _, ...self }) => self) } : demo,
  );
  return { ...data, settings: { ...data.settings, language } };
}

export async function stage(page: Page, origin: string, scene: Scene, language: Language): Promise<void> {
  await page.clock.setFixedTime(NOW);
  if (scene.data !== 'fresh') await seedBrowser(page, origin, dataFor(scene, language), NOW);
  await page.goto(origin + scene.path);
  await page.getByRole('heading').first().waitFor();
  await scene.act?.(page, await translationsFor(language));
  await page.waitForLoadState('networkidle');
}

export const tap = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'switch' = 'button',
): Promise<void> => page.getByRole(role, { name }).last().click();
