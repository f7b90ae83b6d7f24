import { expect, it } from 'vitest';
import { obtainPro } from './obtain-pro';

it.each([
  ['a purchase', async () => 'receipt', { ok: true, value: 'receipt' }],
  ['a cancel', () => Promise.reject(new Error('cancelled')), { ok: false, error: 'cancelled' }],
  [
    'an unreachable store',
    () => Promise.reject(new Error('unavailable')),
    { ok: false, error: 'unavailable' },
  ],
  ['a refusal', () => Promise.reject(new Error('failed')), { ok: false, error: 'failed' }],
  ['any other error', () => Promise.reject(new TypeError('x')), { ok: false, error: 'failed' }],
])('reports %s', async (_, purchasePro, outcome) => {
  expect(await obtainPro({ purchasePro }, 'purchasePro')).toEqual(outcome);
});

it('says when there is nothing to restore, or no store at all', async () => {
  expect((await obtainPro({ restorePro: async () => null }, 'restorePro')).error).toBe('nothingToRestore');
  expect((await obtainPro(undefined, 'purchasePro')).error).toBe('unavailable');
});
