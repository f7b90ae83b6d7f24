import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Ports } from '@/application/ports/ports';
import { Shell } from './shell';

const routes = require.context('../app', true, /\.tsx?$/);

export function startApp(ports: Ports | Promise<Ports>): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Shell ports={ports}>
      <ExpoRoot context={routes} />
    </Shell>
  ));
}
