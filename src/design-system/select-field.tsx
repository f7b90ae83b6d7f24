import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FieldFrame, useInputStyle, type FieldProps } from './field-frame';
import { Icon } from './icon';
import type { ChoiceProps } from './segmented';
import { Tappable } from './tappable';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { WheelSheet } from './wheel-sheet';

/** The system's own picker: a wheel in a sheet on iOS, and elsewhere a menu laid invisibly over the field. */
export function SelectField<Value extends string | number>(
  props: FieldProps & ChoiceProps<Value>,
): ReactNode {
  const { label, error, hint, testID, options, value, onChange } = props;
  const colors = useColors();
  const inputStyle = useInputStyle();
  const [wheelOpen, setWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const shown = options.find((option) => option.value === value)?.label;
  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      testID={testID}
      selectedValue={String(value)}
      onValueChange={(picked) =>
        options.forEach((option) => String(option.value) === picked && onChange(option.value))
      }
      itemStyle={{ color: colors.text }}
      dropdownIconColor={colors.muted}
      style={!isWheel && styles.menu}
    >
      {/* Or the first option would count as chosen, and could not be picked. */}
      {shown === undefined && <Picker.Item label="—" value={String(value)} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Text aria-hidden style={[inputStyle, styles.value]}>
        {shown}
      </Text>
      {isWheel ? (
        <Tappable
          aria-label={label}
          aria-valuetext={shown}
          onPress={() => setWheelOpen(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        picker
      )}
      <View style={styles.chevron}>
        <Icon glyph={ChevronDown} size={18} />
      </View>
      {wheelOpen && (
        <WheelSheet title={label} onClose={() => setWheelOpen(false)}>
          {picker}
        </WheelSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { paddingRight: space.xxxl },
  menu: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    borderRadius: radius.md,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
