// The suites share one test file because Jest loads React Native again for each test file.
// native-modules comes first: the libraries look their native modules up at import.
import './adapters/native-modules';
import './adapters/storage';
import './adapters/files';
import './adapters/locale';
import './adapters/reminders';
import './adapters/calendar';
import './adapters/time-zone';
import './adapters/workbook';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config').default }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));
