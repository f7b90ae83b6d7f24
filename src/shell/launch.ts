import type { Ports } from '@/application/ports/ports';
import { switchLanguage } from '@/content/translator';
import { loadFonts } from '@/design-system/fonts';
import { deviceLanguage } from '@/models/locale/locale';
import { openStore, type OpenStore } from '@/store/open-store';
import { selectIsSetUp } from '@/store/selectors';

export type Launched = OpenStore & { ports: Ports };

/** Does all that must precede the first screen. */
export async function launch(handedIn: Ports | Promise<Ports>): Promise<Launched> {
  // The system's own font is better than no app.
  const fonts = loadFonts().catch(() => undefined);
  const ports = await handedIn;
  const opened = await openStore(ports);
  const state = opened.store.getState();
  await switchLanguage(
    selectIsSetUp(state) ? state.data.settings.language : deviceLanguage(state.device.locale),
  );
  await fonts;
  return { ...opened, ports };
}
