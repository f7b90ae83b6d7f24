import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const ANIMATED = { dataSet: { riseIn: true } };

/** The animation is in browser.css, where it runs off the main thread. */
export function RiseIn(props: ViewProps): ReactNode {
  return <View {...ANIMATED} {...props} />;
}
