import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/components/use-wording';
import { Divider } from '@/design-system/card';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import { space } from '@/design-system/tokens';
import { datesIn, includesDate, weekNumber, weeksIn, type DateRange } from '@/models/dates/date-range';
import { capitalised } from '@/models/locale/formatters';
import type { CalendarScope, DayActions } from './calendar-scope';
import { dayCellModel } from './day-cell-model';

/** A month or a week as a list, for text too large for a grid. */
export function DayList({
  scope,
  range,
  actions,
}: {
  scope: CalendarScope;
  range: DateRange;
  actions: DayActions;
}): ReactNode {
  const wording = useWording();
  const { t, format } = wording;

  return weeksIn(range, scope.data.settings.weekStart).map((week) => (
    <View key={week.from} style={styles.week}>
      <Divider />
      <Text variant="captionBold" color="accent" role="heading" aria-level={2} style={styles.title}>
        {t('common.weekNumber', { number: weekNumber(week) })}
      </Text>
      {datesIn(week)
        .filter((date) => includesDate(range, date))
        .map((date) => dayCellModel(wording, scope, date))
        .map(({ date, contents, isToday, isHoliday }) => (
          <Row
            key={date}
            testID={`day-${date}`}
            title={capitalised(format.date(date, 'short'))}
            titleColor={isToday ? 'success' : isHoliday ? 'danger' : 'text'}
            caption={contents}
            onPress={() => actions.onPress(date)}
            longPress={{ label: t('calendar.addShift'), onPress: () => actions.onHold(date) }}
          />
        ))}
    </View>
  ));
}

const styles = StyleSheet.create({ week: { paddingHorizontal: space.lg }, title: { marginTop: space.md } });
