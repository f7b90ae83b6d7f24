import { expect, it } from 'vitest';
import { wordingFor } from '../../../test/rosters';
import { formatSkippedText } from './skipped-text';

it.each([
  ['Late · 2027-04-03 14:00', 'Late · Apr 3, 2027, 2:00 PM'],
  ['Kim · 2027-04-03 · 9-25', 'Kim · Apr 3, 2027 · 9-25'],
  ['Kim · 2027-02-30', 'Kim · 2027-02-30'],
  ['2027-04-03 25:00', 'Apr 3, 2027, 25:00'],
])('formats %s as %s', async (text, expected) => {
  const { format } = await wordingFor('en-US', { hour12: true });
  expect(formatSkippedText(text, format)).toBe(expected);
});
