import { expect, it } from 'vitest';
import { createLimitsForm, parseLimitsForm } from './limits-form';
import { DEFAULT_WORK_LIMITS } from './work-limits';

const parseField = (rule, text, isEnabled = true) =>
  parseLimitsForm({ ...createLimitsForm(DEFAULT_WORK_LIMITS, String), [rule]: { isEnabled, text } });

it.each([
  ['minRestHours', '10,5', 10.5],
  ['maxWeeklyHours', '37:30', 37.5],
])('parses %s "%s" as %d', (rule, text, expected) => {
  expect(parseField(rule, text)).toEqual({ ...DEFAULT_WORK_LIMITS, [rule]: expected });
});

it.each([
  ['maxDaysInRow', '2.5'],
  ['maxWeeklyHours', '169'],
  ['minRestHours', ''],
])('rejects %s "%s"', (rule, text) => {
  expect(parseField(rule, text)).toBeUndefined();
});

it('ignores the text of a disabled rule', () => {
  expect(parseField('maxDaysInRow', 'x', false)).toEqual({ ...DEFAULT_WORK_LIMITS, maxDaysInRow: null });
});
