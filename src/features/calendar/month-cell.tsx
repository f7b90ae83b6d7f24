import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeStack } from '@/components/grid/badge-stack';
import { DayNumber, type DayMood } from '@/components/grid/day-number';
import { GridCell, memoByContent } from '@/components/grid/grid-cell';
import { Icon } from '@/design-system/icon';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import type { DayActions } from './calendar-scope';
import type { DayCellModel } from './day-cell-model';

type Props = { day: DayCellModel; isOutside: boolean; holdLabel: string; actions: DayActions };

export const MOST_LINES = 8;

function moodOf({ isToday, isHoliday }: DayCellModel, isOutside: boolean): DayMood {
  if (isToday) return 'today';
  if (isOutside) return 'outside';
  return isHoliday ? 'holiday' : 'plain';
}

function Cell({ day, isOutside, holdLabel, actions }: Props): ReactNode {
  const styles = useStyles();
  const { date, badges } = day;
  return (
    <GridCell
      aria-label={day.spoken}
      testID={isOutside ? undefined : `day-${date}`}
      holdLabel={holdLabel}
      onPress={() => actions.onPress(date)}
      onHold={() => actions.onHold(date)}
      style={[styles.cell, badges.length > 3 && styles.crowded]}
    >
      <DayNumber date={date} mood={moodOf(day, isOutside)} />
      <BadgeStack badges={badges} room={MOST_LINES} faded={isOutside} />
      {day.hasNote && <View style={styles.noteMark} />}
      {day.isHoliday && (
        <View style={styles.holidayMark}>
          <Icon glyph={Star} size={10} color="danger" />
        </View>
      )}
    </GridCell>
  );
}

export const MonthCell = memoByContent(Cell);

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    gap: space.xxs,
    paddingHorizontal: 1.5,
    paddingTop: 3,
    paddingBottom: 5,
    borderRadius: radius.sm,
  },
  crowded: { gap: 1, paddingBottom: space.xxs },
  noteMark: {
    position: 'absolute',
    top: 11,
    left: 3,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  holidayMark: { position: 'absolute', top: 3, right: 1 },
}));
