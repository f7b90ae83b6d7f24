import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { useAnnouncement } from './announce';
import { Text, typeStyle } from './text';
import { useTextScale } from './text-scale';
import { themedStyles } from './theme';
import { radius, size, space, TYPE } from './tokens';

export type FieldProps = { label: string; error?: string; hint?: string; testID?: string };

const INSET = 14;

/** The filled box around an input, with its label inside and its error or hint beneath. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: Omit<FieldProps, 'testID'> & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Text variant="caption" color="tertiary" aria-hidden style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
      {!!(error ?? hint) && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'tertiary'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

/** For the control inside a frame. It reaches up over the label, so that the whole box is its target. */
export function useInputStyle(): TextStyle[] {
  const labelHeight = space.sm + TYPE.caption.line * Math.min(useTextScale(), TYPE.caption.maxScale);
  return [useStyles().input, { marginTop: -labelHeight, paddingTop: labelHeight }];
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.muted, backgroundColor: colors.muted },
  invalid: { borderColor: colors.danger },
  label: { paddingHorizontal: INSET, paddingTop: space.sm, pointerEvents: 'none' },
  note: { paddingHorizontal: INSET },
  input: {
    ...typeStyle('label'),
    // Safari zooms in on any smaller input.
    fontSize: typeStyle('body').fontSize,
    width: '100%',
    minHeight: size.button,
    paddingHorizontal: INSET,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 0,
    boxSizing: 'border-box',
    color: colors.text,
    backgroundColor: 'transparent',
  },
}));
