import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { themedStyles, useColors } from './theme';
import { ICON_FONT, size as sizes, type ColorRole } from './tokens';

/** An SVG component, or a character of the icon font. */
export type Glyph = LucideIcon | string;

type Props = {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
  /** A derived colour, in place of a role. */
  ink?: string;
};

export function createIconTextStyle(size: number): TextStyle {
  return { fontFamily: ICON_FONT, fontSize: size, lineHeight: size, includeFontPadding: false };
}

export function Icon({ glyph, size = sizes.icon, color = 'text', ink }: Props): ReactNode {
  const colors = useColors();
  const iconColor = ink ?? colors[color];
  if (typeof glyph !== 'string') {
    const SvgIcon = glyph;
    return <SvgIcon size={size} color={iconColor} strokeWidth={1.9} />;
  }
  return (
    <Text aria-hidden allowFontScaling={false} style={[createIconTextStyle(size), { color: iconColor }]}>
      {glyph}
    </Text>
  );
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
