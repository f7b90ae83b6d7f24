import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, type Meaning } from './tokens';

export function Pill({
  label,
  meaning,
  small,
  testID,
}: {
  label: string;
  small?: boolean;
  meaning?: Meaning;
  testID?: string;
}): ReactNode {
  const backgroundColor = useColors()[meaning ? (`${meaning}Soft` as const) : 'muted'];
  return (
    <Text
      variant={small ? 'cell' : 'captionBold'}
      color={meaning ?? 'secondary'}
      testID={testID}
      style={[styles.pill, { backgroundColor }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
