import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Ports } from '@/application/ports/ports';
import { translator } from '@/content/translator';
import { StorageGate } from '@/features/data/storage-gate';
import { PortsContext } from '@/store/hooks';
import { ReopenContext } from '@/store/reopen-context';
import { AppFrame } from './app-frame';
import { ErrorBoundary } from './error-boundary';
import { followDevice } from './follow-device';
import { launch, type Launched } from './launch';
import { WordingProvider } from './wording-provider';

export function Shell({
  ports,
  children,
}: {
  ports: Ports | Promise<Ports>;
  children: ReactNode;
}): ReactNode {
  const [launched, setLaunched] = useState<Launched>();

  useEffect(() => {
    if (!launched) return void launch(ports).then(setLaunched);
    hideSplash();
    return followDevice(launched);
  }, [ports, launched]);

  if (!launched) return null;
  const reopen = (): void => void launched.close().then(() => setLaunched(undefined));

  return (
    <Provider store={launched.store}>
      <PortsContext value={launched.ports}>
        <ReopenContext value={reopen}>
          <I18nextProvider i18n={translator}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <WordingProvider>
                <AppFrame>
                  <ErrorBoundary>
                    <StorageGate>{children}</StorageGate>
                  </ErrorBoundary>
                </AppFrame>
              </WordingProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </ReopenContext>
      </PortsContext>
    </Provider>
  );
}
