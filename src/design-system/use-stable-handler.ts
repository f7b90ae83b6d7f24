import { useCallback, useInsertionEffect, useRef } from 'react';

/** An event handler that keeps its identity, so that a grid's cells need not redraw when it changes. */
export function useStableHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
