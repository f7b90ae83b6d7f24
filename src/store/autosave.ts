import type { DataVault, SaveOptions } from '@/application/storage/data-vault';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';

const RETRY_MS = 5000;
// Late enough to keep the work out of starting up.
const SPARE_CHECK_MS = 20_000;

export type Autosave = {
  save: (data: PlannerData, options?: SaveOptions) => Promise<void>;
  /** Resolves once the last save has ended. Nothing is written afterwards. */
  stop: () => Promise<void>;
};

/** Saves each new version of the data, and keeps trying while saving fails. */
export function startAutosave(vault: DataVault, onFailureChange: (failed: boolean) => void): Autosave {
  let latest = vault.data ?? EMPTY_DATA;
  let lastSave = Promise.resolve();
  let failed = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function finish(hasFailed: boolean): void {
    clearTimeout(retry);
    if (hasFailed && !stopped) retry = setTimeout(attempt, RETRY_MS);
    if (hasFailed !== failed) onFailureChange((failed = hasFailed));
  }

  function attempt(options?: SaveOptions): Promise<void> {
    if (stopped) return lastSave;
    lastSave = vault.save(latest, options).then(
      () => finish(false),
      () => finish(true),
    );
    return lastSave;
  }

  if (!vault.inStep) void attempt();
  const spareCheck = vault.data && setTimeout(() => attempt({ verifySpare: true }), SPARE_CHECK_MS);

  return {
    save(data, options) {
      if (data === latest) return lastSave;
      latest = data;
      return attempt(options);
    },
    stop() {
      stopped = true;
      clearTimeout(retry);
      clearTimeout(spareCheck);
      return lastSave;
    },
  };
}
