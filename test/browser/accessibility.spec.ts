import { loadScenesByFile, stage } from '../../scripts/browser/scene';
import { test } from './fixtures';

const TIMEOUT_PER_SCENE_MS = 30_000;

async function resetBrowserState(page, origin) {
  // Leaves the app first, because it would save its data again.
  await page.goto(`${origin}/metadata.json`);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.context().clearPermissions();
}

// The scenes of a file share one page, so that Chromium compiles the app and axe once.
for (const [fileName, scenes] of loadScenesByFile()) {
  test(`axe finds no violation in the scenes of ${fileName}`, async ({ app, page, origin }) => {
    test.setTimeout(scenes.length * TIMEOUT_PER_SCENE_MS);
    for (const [index, scene] of scenes.entries()) {
      await test.step(scene.name, async () => {
        await resetBrowserState(page, origin);
        await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
        await stage(page, origin, scene, 'en');
        await app.expectAccessible();
      });
    }
  });
}
