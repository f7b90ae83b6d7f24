import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';
import { motion, space } from './tokens';

/** Slides up a little as it appears, unless the user prefers reduced motion. */
export function RiseIn({ style, ...props }: ViewProps): ReactNode {
  const [translateY] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : motion.standard,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
