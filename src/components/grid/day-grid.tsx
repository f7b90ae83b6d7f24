import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { feelChoice } from '@/design-system/haptics';
import type { IsoDate } from '@/models/dates/iso-date';
import { gestureGuard } from '@/design-system/gesture-guard';
import { cellsAlong, type Point } from './grid-geometry';

export type StrokeHandler = (dates: IsoDate[], isFinished: boolean) => void;

type Props = ViewProps & {
  /** Equal cells, seven to a row. */
  dates: IsoDate[];
  onHold: (date: IsoDate) => void;
  /** Given while painting. A single row leaves vertical drags to scrolling. */
  onStroke?: StrokeHandler;
};

type Finger = {
  resize: (size: { width: number; height: number }) => void;
  land: (point: Point) => void;
  /** Returns whether the move reached a new cell. */
  move: (point: Point, dates: IsoDate[]) => boolean;
  trail: () => IsoDate[];
};

function trackFinger(): Finger {
  let size = { width: 1, height: 1 };
  let last = { x: 0, y: 0 };
  const trail = new Set<IsoDate>();
  return {
    resize: (measured) => void (size = measured),
    land({ x, y }) {
      last = { x, y };
      trail.clear();
    },
    move({ x, y }, dates) {
      const known = trail.size;
      for (const cell of cellsAlong({ ...size, rows: dates.length / 7 }, last, { x, y }))
        trail.add(dates[cell] as IsoDate);
      last = { x, y };
      return trail.size > known;
    },
    trail: () => [...trail],
  };
}

/** One gesture handler for all the cells: a long press, or while painting a drag. */
export function DayGrid({ dates, onHold, onStroke, ...props }: Props): ReactNode {
  const [finger] = useState(trackFinger);
  const isOneRow = dates.length === 7;
  const begin = (point: Point): void => {
    gestureGuard.touchBegan();
    finger.land(point);
  };

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .enabled(!onStroke)
    .minDuration(400)
    .onBegin(begin)
    .onStart((point) => {
      gestureGuard.gestureStarted();
      finger.move(point, dates);
      feelChoice();
      finger
        .trail()
        .slice(0, 1)
        .forEach((date) => onHold(date));
    })
    .onEnd(gestureGuard.gestureEnded);

  const drag = (
    isOneRow ? Gesture.Pan().activeOffsetX([-8, 8]).failOffsetY([-12, 12]) : Gesture.Pan().minDistance(6)
  )
    .runOnJS(true)
    .enabled(!!onStroke)
    .onBegin(begin)
    .onStart(gestureGuard.gestureStarted)
    .onUpdate((point) => finger.move(point, dates) && onStroke?.(finger.trail(), false))
    .onEnd((point, completed) => {
      gestureGuard.gestureEnded();
      if (completed) finger.move(point, dates);
      onStroke?.(finger.trail(), true);
    });

  return (
    <GestureDetector
      gesture={Gesture.Race(hold, drag)}
      touchAction={onStroke && !isOneRow ? 'none' : 'pan-y'}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => finger.resize(nativeEvent.layout)}
        {...props}
      />
    </GestureDetector>
  );
}
