import { describe, expect, it } from 'vitest';
import { excludePastDays, getFillRange } from './fill-range';

const WEEK = { from: '2026-09-07', to: '2026-09-13' };

it('starts the fill range on the configured first weekday', () => {
  expect(getFillRange('2026-09-10', 2, 7)).toEqual({ from: '2026-09-06', to: '2026-09-19' });
});

describe('excludePastDays', () => {
  it('starts the current week today', () => {
    expect(excludePastDays(WEEK, '2026-09-09')).toEqual({ from: '2026-09-09', to: WEEK.to });
  });

  it.each(['2026-09-06', '2026-09-14'])('keeps a week that does not contain today, %s', (today) => {
    expect(excludePastDays(WEEK, today)).toEqual(WEEK);
  });
});
