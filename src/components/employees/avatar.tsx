import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeColors } from '@/design-system/badge-colors';
import { Text } from '@/design-system/text';
import { useScheme } from '@/design-system/theme';
import { size } from '@/design-system/tokens';
import type { Employee } from '@/models/employees/employee-schema';
import { cutToLength } from '@/models/typed-text';

export function Avatar({ employee, small }: { employee: Employee; small?: boolean }): ReactNode {
  const { fill, ink } = badgeColors(employee.colorHex, useScheme());
  return (
    <View aria-hidden style={[styles.circle, small && styles.small, { backgroundColor: fill }]}>
      <Text variant={small ? 'cell' : 'cellNumber'} style={{ color: ink }}>
        {cutToLength(employee.name, 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 30, height: 30 },
});
