import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { gestureGuard } from '@/design-system/gesture-guard';

const SWIPE_DISTANCE = 50;

type Props = ViewProps & { onSwipe: (steps: 1 | -1) => void; disabled?: boolean };

/** Sideways swipes page, and anything steeper is left to scrolling. */
export function SwipeArea({ onSwipe, disabled, ...props }: Props): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onBegin(gestureGuard.touchBegan)
    .onStart(gestureGuard.gestureStarted)
    .onEnd(({ translationX }, completed) => {
      gestureGuard.gestureEnded();
      if (completed && Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
