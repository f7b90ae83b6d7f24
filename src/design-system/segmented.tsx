import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote } from './card';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { size, space } from './tokens';

export type Option<Value> = { value: Value; label: string; testID?: string };

export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.chosen]}>
            <Text variant="label" color={option.value === value ? 'text' : 'tertiary'} centered>
              {option.label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

/** With its label shown, for forms. */
export function SegmentedField<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Column gap="xs">
      <Footnote>{props.label}</Footnote>
      <Segmented {...props} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.target / 2,
    backgroundColor: colors.muted,
  },
  target: { flexGrow: 1, minWidth: 72, maxWidth: '100%', minHeight: size.target, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.accent },
}));
