import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { badgeColors } from '@/design-system/badge-colors';
import { createIconTextStyle } from '@/design-system/icon';
import { typeStyle } from '@/design-system/text';
import { themedStyles, useScheme } from '@/design-system/theme';
import { COLORS, space, TYPE, type ColorRole } from '@/design-system/tokens';
import { perKey } from '@/models/lists';
import { GLYPHS } from '../glyphs';
import type { Badge } from './day-badges';

const INKS: Record<Badge['kind'], ColorRole> = {
  work: 'text',
  rest: 'tertiary',
  displaced: 'tertiary',
  approved: 'accent',
  pending: 'warning',
};

const FADED_ALPHA = '4D';

// A month has over 100 badges in a few colours, so they share one style object per colour.
const getColorStyles = perKey((color: string) =>
  StyleSheet.create({ text: { color }, background: { backgroundColor: color } }),
);

type BadgeProps = {
  badge: Omit<Badge, 'spoken'>;
  /** A `line` shares its cell, and shows its icon only where the text leaves room. */
  shape?: 'block' | 'line' | 'icon';
  /** For days that belong to another month. */
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function BadgeView({
  badge: { kind, icon, text, colorHex, overlaps },
  shape = 'block',
  faded,
  style,
}: BadgeProps): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const own = kind === 'work' && colorHex ? badgeColors(colorHex, scheme) : undefined;
  const ink = faded ? COLORS[scheme].tertiary : (own?.ink ?? COLORS[scheme][INKS[kind]]);
  const textColorStyle = getColorStyles(ink).text;
  const backgroundStyle = own && getColorStyles(faded ? own.fill + FADED_ALPHA : own.fill).background;
  const isCrowded = shape === 'line' && text.length > 3;
  const isTime = kind === 'work' || kind === 'displaced';
  return (
    <View style={[styles[shape], styles[kind], backgroundStyle, overlaps && styles.overlapping, style]}>
      {!(isCrowded && isTime) && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[shape === 'line' ? styles.smallGlyph : styles.glyph, textColorStyle]}
        >
          {GLYPHS[icon]}
        </Text>
      )}
      {shape !== 'icon' && text !== '' && !(isCrowded && !isTime) && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={TYPE.cell.maxScale}
          style={[
            styles.text,
            text.length > 5 && styles.longText,
            kind === 'displaced' && styles.struck,
            textColorStyle,
          ]}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

type StackProps = { badges: readonly Badge[]; room: number; faded?: boolean };

/** Fills a cell with at most `room` lines. */
export function BadgeStack({ badges, room, faded }: StackProps): ReactNode {
  const styles = useStyles();
  const shown = badges.length > room ? badges.slice(0, room - 1) : badges;
  // Leave keeps most of the cell over the shift that it displaced.
  const isLeaveOverShift =
    badges.length === 2 &&
    badges[1]?.kind === 'approved' &&
    ['displaced', 'rest'].includes(badges[0]?.kind ?? '');
  return (
    <>
      {shown.map((badge, index) =>
        isLeaveOverShift && index === 1 ? (
          <BadgeView key={index} badge={badge} shape="icon" faded={faded} style={styles.major} />
        ) : (
          <BadgeView key={index} badge={badge} shape={badges.length > 1 ? 'line' : 'block'} faded={faded} />
        ),
      )}
      {shown.length < badges.length && (
        <Text maxFontSizeMultiplier={TYPE.cell.maxScale} style={styles.text}>
          +{badges.length - shown.length}
        </Text>
      )}
    </>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  block: { flexGrow: 1, ...centred, gap: 1, borderRadius: 10 },
  icon: { flexGrow: 1, ...centred, borderRadius: 10 },
  line: { flex: 1, minHeight: 13, flexDirection: 'row', ...centred, gap: space.xxs, borderRadius: 6 },
  major: { flexGrow: 1 },
  work: {},
  rest: {},
  displaced: {},
  approved: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  pending: { borderWidth: 1, borderStyle: 'dotted', borderColor: colors.warning },
  overlapping: { borderWidth: 2, borderColor: colors.danger },
  glyph: createIconTextStyle(17),
  smallGlyph: createIconTextStyle(11),
  text: { ...typeStyle('cell'), maxWidth: '100%', textAlign: 'center', color: colors.tertiary },
  longText: { fontSize: 10, letterSpacing: -0.2 },
  struck: { textDecorationLine: 'line-through' },
}));
