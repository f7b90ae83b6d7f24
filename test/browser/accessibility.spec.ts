import { allScenes, stage } from '../../scripts/browser/scene';
import { test } from './fixtures';

for (const [index, scene] of allScenes().entries()) {
  test(`axe finds nothing in ${scene.name}`, async ({ app, page, origin }) => {
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
    await stage(page, origin, scene, 'en');
    await app.expectAccessible();
  });
}
