import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IsoDate } from '@/models/dates/iso-date';
import type { CalendarScope } from './calendar-scope';
import { DayView } from './day-view';

type Props = { scope: CalendarScope; date: IsoDate; isVisible: boolean };

// Enough to fill a phone's screen. A team's other shifts render after the first frame.
const INITIAL_SHIFT_COUNT = 8;

/** While hidden, renders at low priority, so that opening a day updates existing rows instead of mounting them. */
export function PrerenderedDayView({ scope, date, isVisible }: Props): ReactNode {
  const wasVisible = useDeferredValue(isVisible);
  const dayView = (
    <DayView scope={scope} date={date} maxShiftCount={wasVisible ? Infinity : INITIAL_SHIFT_COUNT} />
  );
  const deferredDayView = useDeferredValue<ReactNode>(dayView, null);
  return (
    <View testID={isVisible ? 'day-view' : undefined} style={isVisible ? styles.visible : styles.hidden}>
      {isVisible ? dayView : deferredDayView}
    </View>
  );
}

const styles = StyleSheet.create({ visible: { flexGrow: 1 }, hidden: { display: 'none' } });
