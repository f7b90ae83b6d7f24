import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TOOLING_SOURCE = /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\./;
const NATIVE_ONLY_SOURCE = /\/node_modules\/expo-(notifications|calendar)\//;
const SHELL_SOURCE = '/src/shell/start-app.tsx';

type BundledSource = { source: string; isWeb: boolean };

function listBundledSources(exportDirectory: string): BundledSource[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(js|hbc)\.map$/.test(file))
    .flatMap((file) => {
      const sourceMap = JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8')) as {
        sources: string[];
      };
      const isWeb = file.split(path.sep).includes('web');
      return sourceMap.sources.map((source) => ({ source, isWeb }));
    });
}

/** Returns the modules that the source maps in `exportDirectory` list and a release must not contain. */
export function findForbiddenSources(exportDirectory: string): string[] {
  const bundledSources = listBundledSources(exportDirectory);
  // Without this check, missing source maps or a new path format would pass as a clean result.
  if (!bundledSources.some(({ source }) => source === SHELL_SOURCE))
    throw new Error(`No source map in ${exportDirectory} lists ${SHELL_SOURCE}`);
  return bundledSources
    .filter(({ source, isWeb }) => TOOLING_SOURCE.test(source) || (isWeb && NATIVE_ONLY_SOURCE.test(source)))
    .map(({ source }) => source);
}
