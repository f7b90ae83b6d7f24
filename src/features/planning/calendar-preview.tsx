import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeView } from '@/components/grid/badge-stack';
import { dayBadges, spokenBadges } from '@/components/grid/day-badges';
import { DayNumber, WeekdayNames } from '@/components/grid/day-number';
import { PeriodPager } from '@/components/period/period-pager';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import { space } from '@/design-system/tokens';
import { datesIn, monthOf, monthRange, weeksIn } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import { useToday } from '@/store/hooks';

/** One person's calendar as it would be afterwards. */
export function CalendarPreview({
  after,
  employeeId,
  from,
}: {
  after: PlannerData;
  employeeId: string;
  from: IsoDate;
}): ReactNode {
  const wording = useWording();
  const today = useToday();
  const [shown, setShown] = useState(from);
  const { weekStart, teamMode } = after.settings;

  return (
    <Card bare>
      <PeriodPager
        unit="month"
        date={shown}
        onChange={setShown}
        summary={teamMode ? findById(after.employees, employeeId)?.name : undefined}
      />
      <View style={styles.month}>
        <WeekdayNames weekStart={weekStart} />
        <View style={styles.days}>
          {weeksIn(monthRange(monthOf(shown)), weekStart)
            .flatMap(datesIn)
            .map((date) => {
              if (monthOf(date) !== monthOf(shown)) return <View key={date} style={styles.day} />;
              const badges = dayBadges(wording, after, date, employeeId);
              const badge = badges.at(-1);
              return (
                <View
                  key={date}
                  accessible
                  role="img"
                  aria-label={`${wording.format.date(date, 'short')}: ${spokenBadges(wording, badges)}`}
                  style={styles.day}
                >
                  <DayNumber date={date} mood={date === today ? 'today' : 'plain'} />
                  {badge && <BadgeView badge={badge} shape="icon" />}
                </View>
              );
            })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.sm, paddingBottom: space.md },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: '14.28%', height: 58, gap: 1, padding: space.xxs },
});
