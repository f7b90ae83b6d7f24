import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { useLargeText } from '@/design-system/room';
import { Text } from '@/design-system/text';
import { useTextScale } from '@/design-system/text-scale';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import type { Workload } from '@/models/figures/workload';

// With a shorter scale, a team that is within minutes of its targets would look far apart.
const SHORTEST_SCALE_MINUTES = 8 * 60;
const FIGURE_WIDTH = 80;

/** `share` runs from -1 to 1. */
function DeviationBar({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={styles.zero} />
      {share !== 0 && (
        <View
          style={[styles.bar, share > 0 ? styles.over : styles.under, { width: `${Math.abs(share) * 50}%` }]}
        />
      )}
    </View>
  );
}

export function WorkloadCard({ team }: { team: readonly Workload[] }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const largeText = useLargeText();
  const minWidth = FIGURE_WIDTH * useTextScale();
  const scale = Math.max(SHORTEST_SCALE_MINUTES, ...team.map(({ deviation }) => Math.abs(deviation)));
  return (
    <Card title={t('stats.workload')}>
      <View role="list" testID="workload">
        {team.map(({ employee, worked, deviation }) => (
          <Inline key={employee.id} role="listitem" accessible wrap={largeText}>
            <Inline wrap style={[styles.person, largeText && styles.wholeLine]}>
              <Text variant="label" style={styles.name}>
                {employee.name}
              </Text>
              <Text variant="caption" color="tertiary">
                {format.hours(worked)}
              </Text>
            </Inline>
            <DeviationBar share={deviation / scale} />
            <Text variant="label" style={[styles.figure, { minWidth }]}>
              {format.signedHours(deviation)}
            </Text>
          </Inline>
        ))}
      </View>
      <Text variant="caption" color="tertiary">
        {t('stats.targetMeans')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  person: { width: '38%', alignItems: 'baseline', columnGap: 6, rowGap: 0, paddingVertical: 6 },
  wholeLine: { width: '100%', paddingBottom: 0 },
  name: { maxWidth: '100%' },
  figure: { textAlign: 'right' },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  zero: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.controlBorder,
  },
  bar: { position: 'absolute', height: space.md, minWidth: space.xs, borderRadius: space.xs },
  over: { left: '50%', backgroundColor: colors.warning },
  under: { right: '50%', backgroundColor: colors.accent },
}));
