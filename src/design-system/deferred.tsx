import { useEffect, useState, type ComponentType, type FunctionComponent } from 'react';

export type Deferred<Props> = FunctionComponent<Props> & { preload: () => Promise<unknown> };

/**
 * A component whose code loads on first use. Unlike React.lazy it does not suspend, because React holds
 * back whatever follows a Suspense fallback for 300 ms.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): Deferred<Props> {
  type Outcome = { default?: ComponentType<Props>; failure?: unknown };
  let loaded: Outcome = {};
  const preload = async (): Promise<Outcome> => (loaded = await load());
  const latest = (): Outcome => loaded;

  function DeferredComponent(props: Props): ReturnType<FunctionComponent> {
    const [{ default: Loaded, failure }, setOutcome] = useState(latest);
    useEffect(() => {
      if (!Loaded) preload().then(setOutcome, (error: unknown) => setOutcome({ failure: error }));
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded ? <Loaded {...props} /> : null;
  }

  return Object.assign(DeferredComponent, { preload });
}
