import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { loadFixture, readRoster } from '../../../test/importing';

const FILE_NAMES = readdirSync('test/fixtures/rosters/employers').filter((name) => name.endsWith('.csv'));

const formatHint = ([code, { kind, start, end }]) => `hint ${code} = ${start ? `${start}-${end}` : kind}`;

it.each(FILE_NAMES)('reads %s as listed in its .expected.txt file', async (fileName) => {
  const { roster, lines, questionKeys, skipped } = await readRoster(loadFixture(`employers/${fileName}`));
  const expected = loadFixture(`employers/${fileName.replace('.csv', '.expected.txt')}`);
  expect([
    ...lines,
    ...[...roster.hints].map(formatHint),
    ...questionKeys.map((key) => `question ${key}`),
    ...skipped.map((entry) => `skipped ${entry}`),
  ]).toEqual(String(expected).trimEnd().split('\n'));
});
