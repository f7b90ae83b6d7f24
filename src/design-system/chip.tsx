import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Inline } from './layout';
import type { ChoiceProps, Option } from './segmented';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

type ChipProps = {
  label: string;
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  testID?: string;
};

export function Chip({ label, selected, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-checked={selected} style={[styles.chip, selected && styles.selected]} {...props}>
      {selected && props.role === 'checkbox' && <Icon glyph={Check} size={16} color="accent" />}
      <Text variant="captionBold" color={selected ? 'accent' : 'secondary'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Picks one. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={own} {...option} role="radio" selected={own === value} onPress={() => onChange(own)} />
      ))}
    </Inline>
  );
}

type ChipSetProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onToggle: (value: Value) => void;
};

/** Picks any number. */
export function ChipSet<Value extends string | number>({
  label,
  options,
  values,
  onToggle,
}: ChipSetProps<Value>): ReactNode {
  return (
    <Inline wrap role="group" aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, minWidth: 0 },
}));
