import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { STYLE_SCALE } from './text-scale';
import { themedStyles } from './theme';
import { TYPE, type ColorRole, type TypeVariant } from './tokens';

type Props = TextProps & { variant?: TypeVariant; color?: ColorRole; centered?: boolean; grow?: boolean };

export function typeStyle(variant: TypeVariant): TextStyle {
  const { font, size, line, spacing, maxScale } = TYPE[variant];
  const scale = Math.min(STYLE_SCALE, maxScale);
  return {
    // The font holds Latin only, and a browser would fall back to a serif.
    fontFamily: Platform.select({ web: `${font}, system-ui, sans-serif`, default: font }),
    fontSize: size * scale,
    lineHeight: line * scale,
    letterSpacing: spacing,
    fontVariant: ['tabular-nums'],
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[styles[variant], styles[color], centered && styles.centered, grow && styles.grow, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles<Record<string, TextStyle>>((colors) => ({
  ...Object.fromEntries(Object.keys(TYPE).map((variant) => [variant, typeStyle(variant as TypeVariant)])),
  ...Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
  centered: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
}));
