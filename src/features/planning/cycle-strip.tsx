import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import { findById } from '@/models/lists';
import type { ShiftTemplate } from '@/models/templates/template-schema';

/** A cycle's rhythm at a glance: a bar of colour for each working day. */
export function CycleStrip({
  days,
  templates,
}: {
  days: readonly (string | null)[];
  templates: readonly ShiftTemplate[];
}): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.strip}>
      {days.map((id, index) => {
        const template = findById(templates, id);
        return (
          <View
            key={index}
            style={[
              styles.day,
              { backgroundColor: template && !template.isRest ? template.colorHex : colors.line },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.xxs,
    marginTop: -space.xs,
    paddingBottom: 14,
    pointerEvents: 'none',
  },
  day: { flex: 1, maxWidth: 20, height: 10, borderRadius: 3 },
});
