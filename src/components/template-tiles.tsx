import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/design-system/icon';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, size, space } from '@/design-system/tokens';
import type { ShiftLook } from '@/models/day-plan';
import { ShiftIcon } from './shift-icon';

/** With `selected` given it is one of a set of choices, and without it a button. */
type TileProps = { look: ShiftLook; selected?: boolean; disabled?: boolean; onPress: () => void };

export function TemplateTile({ look, selected, ...control }: TileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useNarrowScreen();
  const largeText = useLargeText();
  return (
    <View style={[styles.slot, largeText && styles.wholeLine]}>
      <Tappable
        role={selected === undefined ? 'button' : 'radio'}
        aria-checked={selected}
        style={[styles.tile, isNarrow && styles.tight, selected && styles.selected]}
        {...control}
      >
        <ShiftIcon look={look} small />
        <Text variant={isNarrow ? 'captionBold' : 'label'} numberOfLines={2} grow>
          {look.name}
        </Text>
        {selected && !isNarrow && <Icon glyph={CircleCheck} size={18} />}
      </Tappable>
    </View>
  );
}

export function TileGrid({
  label,
  role,
  children,
}: {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}): ReactNode {
  return (
    <View role={role} aria-label={label} style={useStyles().grid}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { width: '50%', padding: space.xs },
  wholeLine: { width: '100%' },
  tile: {
    flexGrow: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 7,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  tight: { minHeight: size.target, gap: space.xs, paddingLeft: 5, paddingRight: space.xxs },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
