import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Translate } from '@/content/catalogue';
import * as english from '@/content/en';
import type { Language } from '@/content/languages';
import { translationsFor, translator } from '@/content/translator';
import { perKey } from '@/models/lists';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';
import { DATA_SETS, type DataSetName } from '../../dev/demo/data-sets';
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

export function loadScenesByFile(): [fileName: string, scenes: Scene[]][] {
  const scenesDirectory = path.join(__dirname, '../scenes');
  const requireModule = createRequire(__filename);
  return readdirSync(scenesDirectory).map((fileName) => [
    fileName,
    (requireModule(path.join(scenesDirectory, fileName)) as { default: Scene[] }).default,
  ]);
}

const getDemoData = perKey((name: DataSetName) => generateData({ ...DATA_SETS[name], today: TODAY }));

function getSceneData({ data: kind, adjust = (data) => data }: Scene, language: Language): PlannerData {
  const demo = getDemoData(kind === 'team' ? 'team' : 'solo');
  const data = adjust(
    kind === 'empty' ? { ...EMPTY_DATA, employees: demo.employees.map(({ pay: _, ...self }) => self) } : demo,
  );
  return { ...data, settings: { ...data.settings, language } };
}

export async function stage(page: Page, origin: string, scene: Scene, language: Language): Promise<void> {
  await page.clock.setFixedTime(NOW);
  if (scene.data !== 'fresh') await seedBrowser(page, origin, getSceneData(scene, language), NOW);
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
