import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '@/models/locale/locale';

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, currencyCode }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    tags: locales.map((locale) => locale.languageTag),
    region: regionCode ?? undefined,
    currency: currencyCode ?? undefined,
    hour12: uses24hourClock === false,
    weekStart: firstWeekday === Weekday.SUNDAY ? 7 : 1,
  };
}
