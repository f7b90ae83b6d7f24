import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IsoDate } from '@/models/dates/iso-date';
import type { CalendarScope } from './calendar-scope';
import { DayView } from './day-view';

type Props = { scope: CalendarScope; date: IsoDate; isVisible: boolean };

/** While hidden, renders at low priority, so that opening a day updates existing rows instead of mounting them. */
export function PrerenderedDayView({ scope, date, isVisible }: Props): ReactNode {
  const dayView = <DayView scope={scope} date={date} />;
  const deferredDayView = useDeferredValue<ReactNode>(dayView, null);
  return (
    <View testID={isVisible ? 'day-view' : undefined} style={isVisible ? styles.visible : styles.hidden}>
      {isVisible ? dayView : deferredDayView}
    </View>
  );
}

const styles = StyleSheet.create({ visible: { flexGrow: 1 }, hidden: { display: 'none' } });
