import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Icon } from '@/design-system/icon';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { showToast } from '@/design-system/toast';
import { radius, size, space } from '@/design-system/tokens';
import { hasCover, shortfallsIn } from '@/models/cover/cover';
import { datesIn, dayRange, type DateRange } from '@/models/dates/date-range';
import { sumBy } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import { GridLine } from './grid-line';

export function CoverRow({ data, week }: { data: PlannerData; week: DateRange }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  if (!hasCover(data.templates)) return <GridLine height={space.sm}>{null}</GridLine>;

  const title = (
    <Tappable
      onPress={() => router.push({ pathname: '/cover', params: { date: week.from } })}
      style={styles.title}
    >
      <Text variant="cell" color="accent" numberOfLines={1}>
        {t('team.cover')}
      </Text>
    </Tappable>
  );

  return (
    <GridLine lead={title} height={size.target}>
      {datesIn(week).map((date, column) => {
        const shortfalls = shortfallsIn(data, dayRange(date));
        const missing = sumBy(shortfalls, (shortfall) => shortfall.missing);
        const gaps = shortfalls.map(({ template, missing: count }) =>
          t('team.short', { name: template.name, count }),
        );
        const sentence = `${format.date(date, 'short')}: ${gaps.join(', ') || t('team.covered')}`;
        return (
          <Tappable key={column} aria-label={sentence} onPress={() => showToast(sentence)} style={styles.day}>
            {missing > 0 ? (
              <Text variant="cellName" color="danger" style={styles.missing}>
                −{missing}
              </Text>
            ) : (
              <Icon glyph={Check} size={16} color="success" />
            )}
          </Tappable>
        );
      })}
    </GridLine>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { flex: 1, justifyContent: 'center', paddingLeft: 6, borderRadius: radius.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1.5,
    borderRadius: radius.sm,
  },
  missing: {
    alignSelf: 'stretch',
    textAlign: 'center',
    paddingVertical: 7,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.dangerSoft,
  },
}));
