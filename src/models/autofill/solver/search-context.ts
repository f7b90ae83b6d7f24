/** The search counts operations (about one edge relaxation each) instead of time, so it is deterministic. */
export type SearchContext = {
  operationCount: number;
  /** The caller may change it between steps. */
  operationBudget: number;
  isStopRequested?: boolean;
  random: () => number;
};

/** A computation that yields after each short step, so that the caller can let the UI render. */
export type Steps<Result = void> = Generator<void, Result, void>;

export const shuffleItems = <Item>(items: readonly Item[], random: () => number): Item[] =>
  items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
