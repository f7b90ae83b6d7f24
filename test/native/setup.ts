import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

// datetimepicker requires these Android modules at import.
for (const dialogName of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  NativeModules[`RNC${dialogName}`] = { open: jest.fn(), dismiss: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup.js replaces the list with an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));
