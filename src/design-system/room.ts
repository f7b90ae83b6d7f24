import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';

/** From this size on, grids become lists and things that stand side by side stack. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;

export const useNarrowScreen = (): boolean => useWindowDimensions().width < 360;
