import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { runInSlices } from '@/application/run-in-slices';
import type { Proposal } from '@/models/autofill/proposal';
import { createRosterSearch, type FillRequest, type RosterSearch } from '@/models/autofill/roster-search';
import { useData, usePorts } from '@/store/hooks';

type SearchState = { search: RosterSearch; proposal?: Proposal };

/** Runs the search while the screen is focused, and restarts it when the request or the data changes. */
export function useProposal({ range: { from, to }, seed }: FillRequest): SearchState {
  const data = useData();
  const { newId } = usePorts();
  const isFocused = useIsFocused();
  const search = useMemo(
    () => createRosterSearch(data, { range: { from, to }, seed }, newId),
    [data, from, to, seed, newId],
  );
  const [lastResult, setLastResult] = useState<SearchState & { error?: unknown }>();
  const result = lastResult?.search === search ? lastResult : undefined;

  useEffect(() => {
    if (!isFocused || result) return;
    const controller = new AbortController();
    runInSlices(search.steps, controller.signal).then(
      (proposal) => proposal && setLastResult({ search, proposal }),
      (error: unknown) => setLastResult({ search, error }),
    );
    return () => controller.abort();
  }, [isFocused, result, search]);

  // Rethrown during render, so that it reaches the error boundary.
  if (result?.error) throw result.error;
  return { search, proposal: result?.proposal };
}
