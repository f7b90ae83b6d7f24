import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from './theme';
import { size as sizes, type ColorRole } from './tokens';

export type Glyph = LucideIcon;

type Props = {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
  /** A derived colour, in place of a role. */
  ink?: string;
};

export function Icon({ glyph: Drawing, size = sizes.icon, color = 'text', ink }: Props): ReactNode {
  const colors = useColors();
  return <Drawing size={size} color={ink ?? colors[color]} strokeWidth={1.9} />;
}

export function IconTile({
  fill,
  small,
  ...icon
}: Omit<Props, 'size'> & { fill?: string; small?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, small && styles.small, fill !== undefined && { backgroundColor: fill }]}>
      <Icon {...icon} size={small ? 18 : sizes.icon} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  small: { width: 36, height: 36, borderRadius: 12 },
}));
