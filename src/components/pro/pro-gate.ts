import { createSignal } from '@/design-system/signal';
import { isAllowed, type ProBenefit } from '@/models/pro/entitlements';
import { useAppSelector, useAppStore } from '@/store/hooks';

export type UpgradeRequest = { benefit?: ProBenefit; proceed?: () => void };

export const upgradeRequest = createSignal<UpgradeRequest | undefined>(undefined);

/** Opens the upgrade sheet. `proceed` runs if Pro is bought while it is open. */
export const offerPro = (benefit?: ProBenefit, proceed?: () => void): void =>
  upgradeRequest.set({ benefit, proceed });

export const useIsAllowed = (benefit: ProBenefit): boolean =>
  useAppSelector((state) => isAllowed(state.data, benefit));

/** Runs the action if the install allows it, and otherwise after a purchase. */
export function useProGate(): (benefit: ProBenefit, proceed: () => void) => void {
  const store = useAppStore();
  return (benefit, proceed) =>
    isAllowed(store.getState().data, benefit) ? proceed() : offerPro(benefit, proceed);
}
