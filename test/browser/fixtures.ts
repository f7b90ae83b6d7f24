import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { seedBrowser } from '../../scripts/browser/seed';
import { serve } from '../../scripts/browser/serve';

export { expect };

/** Tuesday 1 September 2026, 09:00 in Berlin. */
const NOW = '2026-09-01T09:00:00+02:00';

/** What a user can do with the app in one tab. Names match whole unless they are patterns. */
export function drive(page, origin) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  return {
    page,
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    switch: byRole('switch'),
    tab: byRole('tab'),
    heading: byRole('heading'),
    field: (label) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible, select:visible')),
    text: (text) => page.getByText(text).filter({ visible: true }),
    id: (testID) => page.getByTestId(testID),

    /** Without `data` the app is freshly installed. */
    async open(path = '/', { data, now = NOW } = {}) {
      await page.clock.setFixedTime(now);
      if (data) await seedBrowser(page, origin, data, new Date(now));
      await page.goto(origin + path);
    },

    /** Starts the app again, on the same screen or on another. */
    async restart(path) {
      await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
      await (path ? page.goto(origin + path) : page.reload());
    },

    async download(trigger) {
      const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
      return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
    },

    async pickFile(trigger, { name, buffer }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(buffer) });
    },

    async expectAccessible() {
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const { violations } = await axe.analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`)),
      ).toEqual([]);
    },
  };
}

function watch(context, origin, problems) {
  context.on('console', (message) => {
    const { url } = message.location();
    // Chromium asks for the icon again whenever the address changes, also while a test has cut the network.
    if (message.type() === 'error' && !url.endsWith('/favicon.ico'))
      problems.push(`${message.text()} (${url})`);
  });
  context.on('weberror', (error) => problems.push(error.error().stack));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) problems.push(`Request to ${url}`);
  });
}

export const test = base.extend({
  /** `dist` for the release entry point. */
  build: ['dev/dist', { option: true, scope: 'worker' }],

  origin: [
    async ({ build }, provide) => {
      const site = await serve(build);
      await provide(site.origin);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** Console errors and requests that left the app. Any that remain at the end fail the test. */
  problems: async ({ context, origin }, provide) => {
    const problems = [];
    watch(context, origin, problems);
    await provide(problems);
    expect(problems).toEqual([]);
  },

  app: async ({ page, origin, problems: _ }, provide) => provide(drive(page, origin)),

  /** The app in a second, fresh browser profile. */
  otherPhone: async ({ browser, origin, problems }, provide) => {
    const context = await browser.newContext();
    watch(context, origin, problems);
    await provide(drive(await context.newPage(), origin));
    await context.close();
  },
});
