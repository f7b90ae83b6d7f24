import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createPhonePorts } from '@/infrastructure/phone/phone-ports';

function resumeInTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

describe('an app launched in Berlin', () => {
  beforeEach(() => {
    reloadAppAsync.mockClear();
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    createPhonePorts();
  });

  test('reloads when it resumes in another time zone', () => {
    resumeInTimeZone('America/Toronto');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('does not reload when it resumes in the same time zone', () => {
    resumeInTimeZone('Europe/Berlin');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
