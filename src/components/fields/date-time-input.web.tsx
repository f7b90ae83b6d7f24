import { useState, type ChangeEvent, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createStyledElement } from 'react-native-web';
import { useInputStyle } from '@/design-system/field-frame';
import { Text } from '@/design-system/text';
import { isClockTime } from '@/models/dates/clock-time';
import { FIRST_YEAR, isIsoDate, LAST_YEAR } from '@/models/dates/iso-date';
import type { DateTimeInputProps } from './date-time-input';

/** The browser spells dates and times its own way, so its input shows only while it has the focus. */
export function DateTimeInput({
  mode,
  label,
  value,
  shown,
  onChange,
  testID,
}: DateTimeInputProps): ReactNode {
  const inputStyle = useInputStyle();
  const [typed, setTyped] = useState<string>();
  const isDate = mode === 'date';
  const isEditing = typed !== undefined;

  const input = createStyledElement('input', {
    type: mode,
    'aria-label': label,
    testID,
    style: [inputStyle, styles.input, !isDate && styles.time, !isEditing && styles.unseen],
    required: true,
    value: typed ?? value,
    ...(isDate && { min: `${FIRST_YEAR}-01-01`, max: `${LAST_YEAR}-12-31` }),
    onClick: ({ currentTarget }: MouseEvent<HTMLInputElement>) => isDate && currentTarget.showPicker(),
    onFocus: () => setTyped(value),
    onBlur: () => setTyped(undefined),
    onChange({ target }: ChangeEvent<HTMLInputElement>) {
      setTyped(target.value);
      if ((isDate ? isIsoDate : isClockTime)(target.value)) onChange(target.value);
    },
  });

  return (
    <>
      <Text aria-hidden style={[inputStyle, styles.value, isEditing && styles.unseen]}>
        {shown}
      </Text>
      {input}
    </>
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, height: '100%', marginTop: 0, paddingRight: 0 },
  // Leaves room for AM and PM in the narrowest field.
  time: { paddingLeft: 0, textAlign: 'center', letterSpacing: -0.8 },
  value: { paddingRight: 0 },
  unseen: { opacity: 0 },
});
