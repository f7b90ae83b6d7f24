import type { ReactNode } from 'react';

const PURCHASE_FAILURES = ['cancelled', 'unavailable', 'failed'] as const;
export type PurchaseFailure = (typeof PURCHASE_FAILURES)[number];

export type Billing = {
  /** Resolves with the purchase id, or rejects with an error whose message is a `PurchaseFailure`. */
  purchasePro: () => Promise<string>;
  /** Resolves with the id of an earlier purchase, or null when there was none. */
  restorePro: () => Promise<string | null>;
  /** An ad, or null when none could load. */
  ads: { slot: () => ReactNode };
};

export function purchaseFailureOf(error: unknown): PurchaseFailure {
  const reason = error instanceof Error ? error.message : error;
  return PURCHASE_FAILURES.find((failure) => failure === reason) ?? 'failed';
}
