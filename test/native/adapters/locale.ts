import { getCalendars, getLocales } from 'expo-localization';
import { deviceLocale } from '@/infrastructure/device-locale';

describe('locale adapter', () => {
  beforeEach(() => {
    getLocales.mockReturnValue([{ languageTag: 'de', regionCode: null, currencyCode: null }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  });

  test('missing values default to Monday and the 24-hour clock', () => {
    expect(deviceLocale()).toEqual({ tags: ['de'], hour12: false, weekStart: 1 });
  });

  test('the region and currency come from the first locale', () => {
    getLocales.mockReturnValue([
      { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
      { languageTag: 'es-MX', regionCode: 'MX', currencyCode: 'MXN' },
    ]);
    expect(deviceLocale()).toMatchObject({ tags: ['en-US', 'es-MX'], region: 'US', currency: 'USD' });
  });

  test.each([
    [{ firstWeekday: 1 }, { weekStart: 7 }],
    [{ firstWeekday: 2 }, { weekStart: 1 }],
    [{ uses24hourClock: false }, { hour12: true }],
  ])('%j maps to %j', (calendar, expected) => {
    getCalendars.mockReturnValue([calendar]);
    expect(deviceLocale()).toMatchObject(expected);
  });
});
