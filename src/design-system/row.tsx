import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, type Glyph } from './icon';
import { useLargeText } from './room';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space, type ColorRole } from './tokens';

type RowContent = {
  title: string;
  caption?: string;
  glyph?: Glyph;
  /** A badge or an avatar, in place of the icon tile. */
  leading?: ReactNode;
  titleColor?: ColorRole;
  captionColor?: ColorRole;
  struck?: boolean;
  compact?: boolean;
  disabled?: boolean;
  testID?: string;
};

type RowProps = RowContent &
  Partial<Pick<TappableProps, 'onPress' | 'longPress' | 'role' | 'aria-checked'>> & {
    /** Defaults to a chevron on a row that can be pressed. */
    trailing?: ReactNode;
  };

export function Row(props: RowProps): ReactNode {
  const {
    title,
    caption,
    glyph,
    leading,
    trailing,
    titleColor,
    captionColor,
    struck,
    compact,
    onPress,
    ...control
  } = props;
  const styles = useStyles();
  const largeText = useLargeText();
  const style = [styles.row, compact && styles.compact];
  const content = (
    <>
      {leading ?? (glyph && !largeText && <IconTile glyph={glyph} color={titleColor} />)}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor} style={struck && styles.struck}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" color={captionColor ?? 'tertiary'}>
            {caption}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon glyph={ChevronRight} size={18} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style} {...control}>
      {content}
    </Tappable>
  ) : (
    <View style={style} testID={control.testID}>
      {content}
    </View>
  );
}

type ToggleProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...content }: ToggleProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Row {...content} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />
  );
}

export function CheckRow({ value, onChange, ...content }: Omit<ToggleProps, 'glyph' | 'leading'>): ReactNode {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, value && styles.boxOn]}>
      {value && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
  return (
    <Row
      compact
      {...content}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={box}
      trailing={false}
    />
  );
}

/** One of several rows in a `radiogroup`. */
export function RadioRow({
  selected,
  ...row
}: RowContent & { selected: boolean; onPress: () => void }): ReactNode {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={selected}
      trailing={selected && <Icon glyph={Check} color="accent" />}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  compact: { minHeight: size.target, paddingVertical: space.xs },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through', color: colors.tertiary },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.muted,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.sm, backgroundColor: colors.controlBorder },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xs,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  boxOn: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
