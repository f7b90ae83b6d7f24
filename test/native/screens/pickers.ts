import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { someData } from '../../builders';
import { flushUpdates, pressByName, renderApp, renderShiftEditor } from './app-driver';

const getFieldValue = (label) => screen.getByRole('button', { name: label }).props.accessibilityValue.text;

const findHostComponent = (namePattern) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && namePattern.test(type))[0];

async function pickDateTime(label, value) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(value);
    await pressByName(label);
  } else {
    await pressByName(label);
    fireEvent(findHostComponent(/DateTimePicker/), 'change', { nativeEvent: { timestamp: value.getTime() } });
    await pressByName('Done');
  }
}

async function pickGerman() {
  if (Platform.OS === 'android') {
    fireEvent(findHostComponent(/^RNC.*Picker/), 'select', { nativeEvent: { position: 2 } });
    await flushUpdates();
  } else {
    await pressByName('Language');
    fireEvent(findHostComponent(/^RNC.*Picker/), 'change', { nativeEvent: { newIndex: 2, newValue: 'de' } });
    await flushUpdates();
    await pressByName('Fertig');
  }
}

describe('native pickers', () => {
  test('a date picked just after local midnight keeps its day', async () => {
    await renderShiftEditor();
    await pickDateTime('Date', new Date(2026, 8, 15, 0, 5));
    expect(getFieldValue('Date')).toMatch(/15 Sep/);
  });

  test('02:30 can be picked on the day when daylight saving time skips it', async () => {
    await renderShiftEditor('2026-03-29');
    await pickDateTime('Start', new Date(2026, 0, 14, 2, 30));
    expect(getFieldValue('Start')).toBe('02:30');
  });

  test('the language picker changes the language', async () => {
    await renderApp('/settings', someData());
    await pickGerman();
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the time dialog follows the 24-hour setting', async () => {
      await renderShiftEditor();
      const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
      mockAndroidDialogDismissal();
      await pressByName('Start');
      expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ mode: 'time', is24Hour: true }));
    });

    test('a dismissed dialog leaves the value unchanged', async () => {
      await renderShiftEditor();
      mockAndroidDialogDismissal();
      await pressByName('Start');
      expect(getFieldValue('Start')).toBe('06:00');
    });
  }
});
