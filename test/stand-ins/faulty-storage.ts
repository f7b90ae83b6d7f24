import { memoryStore } from './memory-store';

export const FAULTS = ['fails once', 'fails from then on', 'is cut off half-written'];

export const copyOfStorage = ({ main, spare }) => ({
  main: memoryStore(new Map(main.items)),
  spare: memoryStore(new Map(spare.items)),
});

/** The same two stores, with a fault at the given operation, counted across both. */
export function withFault(storage, fault, faultyOperation) {
  let operations = 0;
  const breakable = (store) =>
    Object.fromEntries(
      ['getItem', 'setItem', 'removeItem', 'getAllKeys'].map((method) => [
        method,
        async (key, value) => {
          const distance = ++operations - faultyOperation;
          if (distance < 0 || (distance > 0 && fault === 'fails once')) return store[method](key, value);
          if (distance === 0 && value && fault === 'is cut off half-written')
            await store.setItem(key, value.slice(0, value.length / 2));
          throw new Error(`Operation ${faultyOperation} ${fault}`);
        },
      ]),
    );
  return {
    main: breakable(storage.main),
    spare: breakable(storage.spare),
    wasReached: () => operations >= faultyOperation,
  };
}
