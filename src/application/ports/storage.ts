export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type Storage = {
  main: KeyValueStore;
  /** Holds the last good copy, in a place that a fault of the main store cannot reach. */
  spare: KeyValueStore;
  /**
   * Where several instances share the stores, as browser tabs do: resolves once this is the only one that may
   * write. When another asks, `handOver` is awaited before that one goes ahead.
   */
  claim?: (handOver: () => Promise<void>) => Promise<void>;
};
