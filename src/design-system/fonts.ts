import { loadAsync } from 'expo-font';
import { FONTS, ICON_FONT } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.medium]: require('../../assets/fonts/WantedSans-Medium.ttf'),
    [FONTS.bold]: require('../../assets/fonts/WantedSans-Bold.ttf'),
    [FONTS.extraBold]: require('../../assets/fonts/WantedSans-ExtraBold.ttf'),
    [ICON_FONT]: require('../../assets/fonts/Lucide.ttf'),
  });
}
