import { fail, succeed, type Result } from '@/models/result';
import { purchaseFailureOf, type Billing, type PurchaseFailure } from './ports/billing';

export type ProRoute = 'purchasePro' | 'restorePro';
export type ProFailure = PurchaseFailure | 'nothingToRestore';

/** Resolves with the purchase id. An install without Billing has no store to reach. */
export async function obtainPro(
  billing: Billing | undefined,
  route: ProRoute,
): Promise<Result<string, ProFailure>> {
  if (!billing) return fail('unavailable');
  try {
    const purchaseId = await billing[route]();
    return purchaseId ? succeed(purchaseId) : fail('nothingToRestore');
  } catch (error) {
    return fail(purchaseFailureOf(error));
  }
}
