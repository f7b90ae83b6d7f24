import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { BadgeStack, BadgeView } from '@/components/grid/badge-stack';
import { timeOffBadges } from '@/components/grid/day-badges';
import { DayGrid } from '@/components/grid/day-grid';
import { DayHeading } from '@/components/grid/day-number';
import { GridCell } from '@/components/grid/grid-cell';
import { useWording } from '@/components/use-wording';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import { minuteOfDay, MINUTES_PER_DAY } from '@/models/dates/clock-time';
import { datesIn, type DateRange } from '@/models/dates/date-range';
import type { CalendarScope, DayActions } from './calendar-scope';
import { dayCellModel } from './day-cell-model';
import { timelineBlocks, type TimelineBlock } from './timeline-model';

const RULED_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const AXIS_WIDTH = 28;

const percent = (part: number, whole: number): DimensionValue => `${(part / whole) * 100}%`;

function Block({ badge, from, to, isTail, lane, lanes }: TimelineBlock): ReactNode {
  const styles = useStyles();
  const runsOn = to === MINUTES_PER_DAY;
  const place = {
    ...(runsOn ? { bottom: 0 } : { top: percent(from, MINUTES_PER_DAY) }),
    height: percent(to - from, MINUTES_PER_DAY),
    left: percent(lane, lanes),
    width: percent(1, lanes),
  };
  const shape = lanes > 1 ? 'icon' : isTail ? 'line' : 'block';
  const outline = badge.kind === 'displaced' && styles.outlined;
  return (
    <BadgeView
      badge={badge}
      shape={shape}
      style={[isTail ? styles.tail : styles.block, runsOn && styles.runsOn, outline, place]}
    />
  );
}

export function WeekView({
  scope,
  week,
  actions,
}: {
  scope: CalendarScope;
  week: DateRange;
  actions: DayActions;
}): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const dates = datesIn(week);
  const leave = dates.map((date) => timeOffBadges(wording, scope.data, date, scope.employeeId));
  const hasLeave = leave.some((badges) => badges.length > 0);

  return (
    <DayGrid dates={dates} onHold={actions.onHold} style={styles.week}>
      {dates.map((date, column) => (
        <GridCell
          key={column}
          aria-label={dayCellModel(wording, scope, date).spoken}
          holdLabel={wording.t('calendar.addShift')}
          onPress={() => actions.onPress(date)}
          onHold={() => actions.onHold(date)}
          style={styles.day}
        >
          <DayHeading date={date} />
          {hasLeave && (
            <View style={styles.leave}>
              <BadgeStack badges={leave[column] ?? []} room={2} />
            </View>
          )}
          <View style={styles.hours}>
            {RULED_TIMES.map((time) => (
              <View
                key={time}
                style={[
                  styles.rule,
                  column === 0 && styles.axis,
                  { top: percent(minuteOfDay(time), MINUTES_PER_DAY) },
                ]}
              >
                {column === 0 && (
                  <Text variant="cell" color="tertiary">
                    {wording.format.cellTime(time).replace(/:00|m/, '')}
                  </Text>
                )}
              </View>
            ))}
            {timelineBlocks(wording, scope, date).map((block, index) => (
              <Block key={index} {...block} />
            ))}
          </View>
        </GridCell>
      ))}
    </DayGrid>
  );
}

const useStyles = themedStyles((colors) => ({
  week: {
    flexGrow: 1,
    flexDirection: 'row',
    marginLeft: AXIS_WIDTH + space.xxs,
    marginRight: 5,
    marginBottom: space.lg,
  },
  day: { flex: 1, paddingHorizontal: 1.5, borderRadius: radius.sm },
  leave: { height: 44, gap: space.xxs, marginBottom: space.xs },
  hours: { flexGrow: 1, flexBasis: 340 },
  rule: { position: 'absolute', left: -1.5, right: -1.5, borderTopWidth: 1, borderTopColor: colors.line },
  axis: { left: space.xxs - AXIS_WIDTH, paddingLeft: space.xs },
  block: { position: 'absolute', minHeight: 38, justifyContent: 'flex-start', paddingTop: space.xs },
  tail: {
    position: 'absolute',
    minHeight: 20,
    alignItems: 'flex-start',
    paddingTop: space.xs,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  runsOn: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
