const PATIENCE_MS = 4000;

/** The newest tab asks for the lock, and its holder saves its work and lets go. */
export function claimAmongTabs(name: string, handOver: () => Promise<void>): Promise<void> {
  const tabs = new BroadcastChannel(name);
  const askedToLeave = new Promise((resolve) => (tabs.onmessage = resolve));
  tabs.postMessage('claim');

  return new Promise((granted) => {
    let isHolder = false;
    const hold = async (): Promise<void> => {
      isHolder = true;
      granted();
      await askedToLeave;
      await handOver();
    };
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      // A frozen tab cannot answer, so the lock is taken from it. It learns that by this same rejection.
      .catch(() =>
        isHolder ? handOver() : navigator.locks.request(name, { steal: true }, hold).catch(handOver),
      )
      .finally(() => tabs.close());
  });
}
