import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useInputStyle } from '@/design-system/field-frame';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { useScheme } from '@/design-system/theme';
import { WheelSheet } from '@/design-system/wheel-sheet';
import { instantOf, toClockTime } from '@/models/dates/clock-time';
import { isIsoDate, toIsoDate, toLocalDate } from '@/models/dates/iso-date';
import { useAppSelector, useFormat } from '@/store/hooks';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** The value as the app spells it. */
  shown: string;
  onChange: (value: string) => void;
  testID?: string;
};

// No zone changes its clocks on this day, so every time of day exists on it.
const STEADY_DAY = '2026-01-14';

export function DateTimeInput({
  mode,
  label,
  value,
  shown,
  onChange,
  testID,
}: DateTimeInputProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const inputStyle = useInputStyle();
  const weekStart = useAppSelector((state) => state.data.settings.weekStart);
  const [wheelOpen, setWheelOpen] = useState(false);
  const { hour12, tag } = format.locale;
  const isDate = mode === 'date';

  const picker = {
    mode,
    value: isDate ? toLocalDate(value) : instantOf(STEADY_DAY, value),
    onValueChange(_: unknown, picked: Date): void {
      if (!isDate) onChange(toClockTime(picked));
      else if (isIsoDate(toIsoDate(picked))) onChange(toIsoDate(picked));
    },
  };
  const open = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: !hour12, firstDayOfWeek: weekStart === 7 ? 0 : 1 })
      : setWheelOpen(true);
  // iOS takes 12 or 24 hours from the locale alone.
  const clockLocale = hour12 ? 'en-US' : 'en-GB';

  return (
    <>
      <Text aria-hidden style={[inputStyle, styles.value]}>
        {shown}
      </Text>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        testID={testID}
        onPress={open}
        style={StyleSheet.absoluteFill}
      />
      {wheelOpen && (
        <WheelSheet title={label} onClose={() => setWheelOpen(false)}>
          <DateTimePicker
            {...picker}
            display={isDate ? 'inline' : 'spinner'}
            locale={isDate ? tag : clockLocale}
            themeVariant={scheme}
            style={styles.wheel}
          />
        </WheelSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { paddingRight: 0 }, wheel: { alignSelf: 'center' } });
