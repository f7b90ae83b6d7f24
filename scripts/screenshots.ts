import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import type { Language } from '@/content/languages';
import { chromiumOptions, PHONE } from './browser/chromium';
import { loadScenesByFile, stage, type Scene } from './browser/scene';
import { serve } from './browser/serve';

type Look = {
  colorScheme: 'light' | 'dark';
  language: Language;
  width?: number;
  height?: number;
  textScale?: number;
};

const LOOKS: Record<string, Look> = {
  light: { colorScheme: 'light', language: 'en' },
  dark: { colorScheme: 'dark', language: 'en' },
  de: { colorScheme: 'dark', language: 'de', width: 320, height: 640 },
  it: { colorScheme: 'light', language: 'it', width: 320 },
  es: { colorScheme: 'dark', language: 'es', width: 320 },
  fr: { colorScheme: 'light', language: 'fr', width: 320 },
  large: { colorScheme: 'light', language: 'de', textScale: 2 },
  tall: { colorScheme: 'dark', language: 'en', height: 1500 },
  tablet: { colorScheme: 'light', language: 'en', width: 1024 },
};

async function photograph(browser: Browser, origin: string, scene: Scene, look: Look): Promise<Buffer> {
  const {
    colorScheme,
    language,
    width = PHONE.viewport.width,
    height = PHONE.viewport.height,
    textScale = 1,
  } = look;
  const locale = language === 'en' ? PHONE.locale : language;
  const page = await browser.newPage({
    ...PHONE,
    viewport: { width, height },
    colorScheme,
    locale,
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  page.on('pageerror', (error) => console.error(scene.name, error));
  await stage(page, origin, scene, language);
  await page.waitForTimeout(300);
  return page.screenshot().finally(() => page.close());
}

/** Usage: npm run screenshots -- [--looks light,dark,de] [start of a scene's name]... */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { looks: { type: 'string', default: 'light,dark,de' } },
  });
  const looks = values.looks.split(',').flatMap((name) => LOOKS[name] ?? []);
  const scenes = loadScenesByFile()
    .flatMap(([, fileScenes]) => fileScenes)
    .filter(({ name }) => positionals.length === 0 || positionals.some((start) => name.startsWith(start)));
  const [site, browser] = await Promise.all([serve('dev/dist'), chromium.launch(chromiumOptions())]);
  mkdirSync('screenshots', { recursive: true });

  for (const scene of scenes) {
    const pictures = await Promise.all(looks.map((look) => photograph(browser, site.origin, scene, look)));
    const sheet =
      pictures.length > 1
        ? sharp(pictures, { join: { across: looks.length, shim: 8, background: 'grey' } })
        : sharp(pictures[0]);
    await sheet.toFile(`screenshots/${scene.name}.png`);
    console.log(`screenshots/${scene.name}.png`);
  }
  await browser.close();
  site.close();
}

void main();
