import { useWindowDimensions } from 'react-native';

/** The part of the user's text size that our styles must apply. Phones enlarge text themselves. */
export const STYLE_SCALE: number = 1;

export const useTextScale = (): number => useWindowDimensions().fontScale;
