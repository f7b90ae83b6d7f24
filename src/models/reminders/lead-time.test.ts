import { expect, test } from 'vitest';
import { readLead } from './lead-time';

test.each([
  ['0', 0],
  [' 45 ', 45],
  ['10080', 10_080],
])('readLead parses "%s" as %i minutes', (text, expected) => {
  expect(readLead(text)).toBe(expected);
});

test.each(['', '-5', '7,5', '10081', 'soon'])('readLead rejects "%s"', (text) => {
  expect(readLead(text)).toBeUndefined();
});
