import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { COLORS, type Scheme } from './tokens';

export type SystemLook = { scheme: Scheme; followsSystem: boolean; language: string };

/** Makes what the platform draws around and inside the app, such as pickers and the keyboard, match it. */
export function applySystemLook({ scheme, followsSystem }: SystemLook): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(COLORS[scheme].canvas);
}
