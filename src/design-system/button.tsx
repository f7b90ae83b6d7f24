import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles, useColors } from './theme';
import { radius, size, space, type ColorRole } from './tokens';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  muted: 'text',
  plain: 'text',
  link: 'accent',
  warning: 'warning',
  danger: 'danger',
} satisfies Record<string, ColorRole>;

export type ButtonKind = keyof typeof INKS;

export type Action = { label: string; onPress: () => void; glyph?: Glyph; testID?: string };

type Props = Action & {
  kind?: ButtonKind;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  'aria-label'?: string;
};

export function Button({
  label,
  glyph,
  kind = 'primary',
  compact,
  disabled,
  busy,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, styles[kind]]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} size={20} />
      )}
      <Text variant="label" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Action & { glyph: Glyph; kind?: ButtonKind; disabled?: boolean };

export function IconButton({ label, glyph, kind = 'muted', ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.square, styles[kind]]} {...props}>
      <Icon glyph={glyph} color={INKS[kind]} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.target },
  square: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, minWidth: 0 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.muted, borderWidth: 1, borderColor: colors.controlBorder },
  muted: { backgroundColor: colors.muted },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
  plain: {},
  link: {},
}));
