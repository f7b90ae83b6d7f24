import { useState } from 'react';

type DraftState<Draft> = { draft: Draft; change: (fields: Partial<Draft>) => void; hasChanges: boolean };

/** A form's unsaved fields. */
export function useDraft<Draft extends object>(start: () => Draft): DraftState<Draft> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  return {
    draft,
    change: (fields) => setDraft((current) => ({ ...current, ...fields })),
    hasChanges: draft !== initial && JSON.stringify(draft) !== JSON.stringify(initial),
  };
}
