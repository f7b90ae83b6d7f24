import { findForbiddenSources } from './forbidden-sources';

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Usage: check-bundles.ts EXPORT_DIRECTORY');

const forbiddenSources = findForbiddenSources(exportDirectory);
if (forbiddenSources.length > 0)
  throw new Error(
    `The bundles in ${exportDirectory} contain forbidden modules:\n${forbiddenSources.join('\n')}`,
  );
console.log(`The bundles in ${exportDirectory} contain only release code.`);
