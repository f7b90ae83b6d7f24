import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.selected, overflow: 'hidden' },
  fill: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.accent },
}));
