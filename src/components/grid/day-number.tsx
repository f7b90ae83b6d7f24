import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import type { ColorRole } from '@/design-system/tokens';
import { weekdaysFrom, type WeekStart } from '@/models/dates/date-range';
import { dayOfMonth, weekdayOf, type IsoDate } from '@/models/dates/iso-date';
import { isHoliday } from '@/models/holidays/holiday';
import { useAppSelector, useFormat, useToday } from '@/store/hooks';

export type DayMood = 'today' | 'holiday' | 'outside' | 'plain';

const INKS: Record<DayMood, ColorRole> = {
  today: 'onAccent',
  holiday: 'danger',
  outside: 'tertiary',
  plain: 'text',
};

export function DayNumber({ date, mood }: { date: IsoDate; mood: DayMood }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="cellNumber" color={INKS[mood]} style={[styles.number, mood === 'today' && styles.today]}>
      {dayOfMonth(date)}
    </Text>
  );
}

/** The head of a day's column: its weekday over its number. */
export function DayHeading({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const isToday = useToday() === date;
  const holiday = useAppSelector((state) => isHoliday(state.data.holidays, date));
  return (
    <View style={styles.heading}>
      <Text variant="cell" color="tertiary">
        {format.weekday(weekdayOf(date), 'weekdayShort')}
      </Text>
      <DayNumber date={date} mood={isToday ? 'today' : holiday ? 'holiday' : 'plain'} />
    </View>
  );
}

export function WeekdayNames({ weekStart }: { weekStart: WeekStart }): ReactNode {
  const format = useFormat();
  return (
    <View aria-hidden style={useStyles().weekdays}>
      {weekdaysFrom(weekStart).map((weekday) => (
        <Text key={weekday} variant="cell" color="tertiary" centered grow>
          {format.weekday(weekday, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  weekdays: { flexDirection: 'row', paddingVertical: 5 },
  number: { alignSelf: 'center', minWidth: 26, textAlign: 'center' },
  today: { backgroundColor: colors.success, borderRadius: 9, overflow: 'hidden' },
  heading: { alignItems: 'center', gap: 3, paddingBottom: 4 },
}));
