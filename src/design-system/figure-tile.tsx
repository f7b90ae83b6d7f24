import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { useNarrowScreen } from './room';
import { Text } from './text';
import { space, type ColorRole } from './tokens';

type Props = { value: string; label: string; caption?: string; color?: ColorRole; testID?: string };

/** One large figure. The test id goes on the figure alone. */
export function FigureTile({ value, label, caption, color, testID }: Props): ReactNode {
  const fitsLarge = value.length <= (useNarrowScreen() ? 7 : 10);
  return (
    <Card bare accessible style={styles.tile}>
      <Text variant={fitsLarge ? 'title' : 'heading'} color={color} testID={testID}>
        {value}
      </Text>
      <Text variant="caption" color="tertiary">
        {label}
      </Text>
      {!!caption && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: 10 } });
