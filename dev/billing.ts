import type { Billing } from '@/application/ports/billing';

const PURCHASE_ID = 'dev-purchase';

let bought = false;

/** A store that sells Pro at once and never has an ad. */
export const standInBilling: Billing = {
  async purchasePro() {
    bought = true;
    return PURCHASE_ID;
  },
  restorePro: async () => (bought ? PURCHASE_ID : null),
  ads: { slot: () => null },
};
