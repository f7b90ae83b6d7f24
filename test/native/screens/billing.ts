import { screen } from '@testing-library/react-native';
import { someData } from '../../builders';
import { memoryStorage } from '../../stand-ins/memory-store';
import { flushUpdates, pressByName, pressByTestId, renderApp } from './app-driver';

const rejectWith = (reason) => () => Promise.reject(new Error(reason));

const createBilling = (purchasePro) => ({
  purchasePro,
  restorePro: rejectWith('unavailable'),
  ads: { slot: () => null },
});

async function startPurchase(portOverrides) {
  await renderApp('/stats?year=2026', someData(), portOverrides);
  await pressByName('Unlock yearly statistics');
  await pressByTestId('upgrade-buy');
}

describe('billing', () => {
  test.each([
    ['cancelled', 'The purchase was cancelled. Nothing has changed.'],
    ['unavailable', 'The store is unavailable. Nothing has changed.'],
    ['failed', 'The store could not complete this. Please try again.'],
  ])(
    'a purchase rejected with "%s" shows its message and leaves Pro locked',
    async (reason, expectedMessage) => {
      await startPurchase({ billing: createBilling(rejectWith(reason)) });
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      await pressByName('Close');
      expect(screen.getByText('Unlock yearly statistics')).toBeOnTheScreen();
    },
  );

  test('a purchase that completes after the sheet is closed unlocks Pro', async () => {
    let resolvePurchase;
    const purchase = new Promise((resolve) => (resolvePurchase = resolve));
    await startPurchase({ billing: createBilling(() => purchase) });
    expect(screen.getByText(/^Waiting for the store/)).toBeOnTheScreen();
    await pressByName('Close');
    expect(screen.queryByTestId('stat-hours')).toBeNull();

    resolvePurchase('purchase-id');
    await flushUpdates();
    expect(screen.getByTestId('stat-hours')).toBeOnTheScreen();
  });

  test('Pro stays unlocked after a restart with the store unreachable', async () => {
    const storage = memoryStorage();
    await startPurchase({ storage, billing: createBilling(async () => 'purchase-id') });
    screen.unmount();

    await renderApp('/stats?year=2026', undefined, {
      storage,
      billing: createBilling(rejectWith('unavailable')),
    });
    expect(screen.getByTestId('stat-hours')).toBeOnTheScreen();
  });
});
