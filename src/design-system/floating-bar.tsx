import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BadgeColors } from './badge-colors';
import { Icon, type Glyph } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

/** The bar at the bottom of the screen. It takes up its own room, so nothing hides behind it. */
export function FloatingBar(props: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View style={[styles.margins, { paddingBottom }]}>
      <View style={styles.bar} {...props} />
    </View>
  );
}

type ItemProps = TappableProps & { glyph: Glyph; label: string; colors?: BadgeColors };

export function BarItem({ glyph, label, colors, style, ...props }: ItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={[styles.item, colors && { backgroundColor: colors.fill }, style]} {...props}>
      <Icon glyph={glyph} color="tertiary" ink={colors?.ink} />
      <Text variant="cell" color="tertiary" numberOfLines={1} style={colors && { color: colors.ink }}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  margins: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  bar: {
    height: size.row,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  item: {
    flexGrow: 1,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.md,
  },
}));
