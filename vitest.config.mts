import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,dev,bench,plugins}/**/*.test.ts', 'test/release/**/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    env: { TZ: 'Europe/Berlin' },
    // No test mocks a module, so test files can share their imports.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
  },
});
