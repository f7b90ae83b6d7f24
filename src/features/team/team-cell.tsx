import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeStack } from '@/components/grid/badge-stack';
import { GridCell, memoByContent } from '@/components/grid/grid-cell';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import type { Slot } from '@/models/shifts/shift';
import type { TeamCellModel } from './team-cell-model';

export type SlotActions = { onPress: (slot: Slot) => void; onHold: (slot: Slot) => void };

function Cell({
  cell: { slot, badges, hasBreach, spoken },
  holdLabel,
  onPress,
  onHold,
}: SlotActions & { cell: TeamCellModel; holdLabel: string }): ReactNode {
  const styles = useStyles();
  return (
    <GridCell
      aria-label={spoken}
      holdLabel={holdLabel}
      onPress={() => onPress(slot)}
      onHold={() => onHold(slot)}
      style={styles.cell}
    >
      {badges.length > 0 ? <BadgeStack badges={badges} room={3} /> : <View style={styles.open} />}
      {hasBreach && (
        <Text variant="cell" color="onAccent" style={styles.breach}>
          !
        </Text>
      )}
    </GridCell>
  );
}

export const TeamCell = memoByContent(Cell);

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    gap: space.xxs,
    paddingHorizontal: 1.5,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  open: { flex: 1, borderRadius: 10, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.line },
  breach: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 14,
    textAlign: 'center',
    borderRadius: radius.xs,
    overflow: 'hidden',
    backgroundColor: colors.warning,
  },
}));
