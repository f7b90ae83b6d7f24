import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { ColorRole } from '@/design-system/tokens';

type Props = {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
  color?: ColorRole;
  testID?: string;
};

/** A line of a statement: what it is on the left, and its figure on the right. */
export function FigureLine({ label, detail, value, isTotal, color, testID }: Props): ReactNode {
  return (
    <Inline accessible wrap style={styles.line}>
      <Text variant="label" color={isTotal ? 'text' : 'secondary'} style={styles.label}>
        {label}
        {!!detail && <Text variant="caption" color="tertiary">{`  ${detail}`}</Text>}
      </Text>
      <Text variant={isTotal ? 'heading' : 'label'} color={color} testID={testID} style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  label: { flexShrink: 1, minWidth: 0 },
  value: { marginLeft: 'auto' },
});
