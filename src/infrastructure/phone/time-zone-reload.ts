import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const getTimeZone = (): string | null => getCalendars()[0].timeZone;

/**
 * Hermes caches UTC offsets for the lifetime of its runtime, and React Native never resets that cache. Without a
 * reload, a resume in another time zone would schedule every reminder for the previous zone.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getTimeZone();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getTimeZone() !== launchTimeZone)
      void reloadAppAsync('The time zone changed');
  });
}
