import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, useInputStyle, type FieldProps } from './field-frame';
import { Text, typeStyle } from './text';
import { useColors } from './theme';
import { TYPE } from './tokens';

type Props = FieldProps &
  Omit<TextInputProps, 'onChange' | 'style'> & {
    value: string;
    unit?: string;
    onChange: (text: string) => void;
  };

export function TextField({ label, error, hint, unit, onChange, ...input }: Props): ReactNode {
  const inputStyle = useInputStyle();
  const colors = useColors();
  const isFigure = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        onChangeText={onChange}
        selectTextOnFocus={isFigure}
        placeholderTextColor={colors.tertiary}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        style={[inputStyle, !isFigure && styles.words, input.multiline && styles.paragraph]}
        {...input}
      />
      {!!unit && (
        <Text variant="caption" color="tertiary" style={styles.unit}>
          {unit}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  words: { fontFamily: typeStyle('body').fontFamily },
  unit: { position: 'absolute', right: 10, bottom: 10, pointerEvents: 'none' },
  paragraph: { minHeight: 120, textAlignVertical: 'top' },
});
