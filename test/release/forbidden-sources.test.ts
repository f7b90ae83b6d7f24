import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findForbiddenSources } from '../../scripts/release/forbidden-sources';

const SHELL_SOURCE = '/src/shell/start-app.tsx';
const NOTIFICATIONS_SOURCE = '/node_modules/expo-notifications/build/index.js';

function createExportDirectory(platform, sources) {
  const directory = mkdtempSync(path.join(tmpdir(), 'export-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(path.join(directory, platform));
  writeFileSync(path.join(directory, platform, 'index.js.map'), JSON.stringify({ sources }));
  return directory;
}

test.each([
  ['/dev/billing.ts', 'ios'],
  ['/test/builders.ts', 'android'],
  ['/src/models/lists.test.ts', 'web'],
  [NOTIFICATIONS_SOURCE, 'web'],
])('%s is forbidden in the %s bundle', (source, platform) => {
  expect(findForbiddenSources(createExportDirectory(platform, [SHELL_SOURCE, source]))).toEqual([source]);
});

test.each([
  ['/node_modules/some-library/dev/index.js', 'ios'],
  [NOTIFICATIONS_SOURCE, 'android'],
])('%s is allowed in the %s bundle', (source, platform) => {
  expect(findForbiddenSources(createExportDirectory(platform, [SHELL_SOURCE, source]))).toEqual([]);
});

test('an export whose source maps do not list the app is rejected', () => {
  expect(() => findForbiddenSources(createExportDirectory('web', ['/index.ts']))).toThrow('No source map');
});
