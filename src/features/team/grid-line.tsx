import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** One line of the grid: something in the name column, then the seven days. */
export function GridLine({
  lead,
  height,
  children,
}: {
  lead?: ReactNode;
  height?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.line, { height }]}>
      <View style={styles.lead}>{lead}</View>
      <View style={styles.days}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  lead: { width: '20%', maxWidth: 160 },
  days: { flex: 1, flexDirection: 'row' },
});
