import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeStack } from '@/components/grid/badge-stack';
import { dayBadges, sentence, spokenBadges } from '@/components/grid/day-badges';
import { DayHeading } from '@/components/grid/day-number';
import { useWording } from '@/components/use-wording';
import { Card, RowGroup, Section } from '@/design-system/card';
import { useLargeText } from '@/design-system/room';
import { Row } from '@/design-system/row';
import { Tappable } from '@/design-system/tappable';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import { datesIn } from '@/models/dates/date-range';
import { addDays } from '@/models/dates/iso-date';
import { holidaysOn } from '@/models/holidays/holiday';
import { capitalised } from '@/models/locale/formatters';
import { useData, useToday } from '@/store/hooks';
import { useOpenDay } from './use-open-day';

export function NextDays({ employeeId }: { employeeId: string }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const data = useData();
  const today = useToday();
  const largeText = useLargeText();
  const openDay = useOpenDay(employeeId);
  const days = datesIn({ from: addDays(today, 1), to: addDays(today, 7) }).map((date) => {
    const badges = dayBadges(wording, data, date, employeeId);
    const holidays = holidaysOn(data.holidays, date).map(({ name }) => name);
    return { date, badges, contents: sentence(...holidays, spokenBadges(wording, badges)) };
  });

  return (
    <Section title={t('today.nextDays')}>
      {largeText ? (
        <RowGroup>
          {days.map(({ date, contents }) => (
            <Row
              key={date}
              title={capitalised(format.date(date, 'short'))}
              caption={contents}
              onPress={() => openDay(date)}
            />
          ))}
        </RowGroup>
      ) : (
        <Card bare style={styles.strip}>
          {days.map(({ date, badges, contents }) => (
            <Tappable
              key={date}
              aria-label={sentence(format.date(date, 'weekdayDayMonth'), contents)}
              style={styles.day}
              onPress={() => openDay(date)}
            >
              <DayHeading date={date} />
              <View style={[styles.badges, badges.length === 0 && styles.free]}>
                <BadgeStack badges={badges} room={2} />
              </View>
            </Tappable>
          ))}
        </Card>
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.md },
  day: { flex: 1, paddingHorizontal: space.xxs, borderRadius: radius.sm },
  badges: { height: 44, gap: space.xxs },
  free: { borderRadius: 10, backgroundColor: colors.muted },
}));
