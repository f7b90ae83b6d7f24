import type { ReactNode } from 'react';
import { useSignal } from '@/design-system/signal';
import { upgradeRequest } from './pro-gate';
import { UpgradeSheet } from './upgrade-sheet';

export function UpgradeHost(): ReactNode {
  const request = useSignal(upgradeRequest);
  return request && <UpgradeSheet {...request} onClose={() => upgradeRequest.set(undefined)} />;
}
