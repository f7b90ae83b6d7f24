import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/models/locale/locale';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const currencies: Record<string, string> = countryToCurrency;

/** Browsers tell only their languages, so the rest follows from the first one's region. */
export function deviceLocale(): DeviceLocale {
  // Some systems report tags such as "en-US@posix", which Intl refuses.
  const tags = getLocales().flatMap(
    ({ languageTag }) => /^[a-z]{2,3}(-[A-Za-z\d]+)*/.exec(languageTag)?.[0] ?? [],
  );
  // eslint-disable-next-line no-restricted-properties -- this file never runs on Hermes
  const locale: LocaleWithWeek = new Intl.Locale(tags[0] ?? 'en').maximize();
  return {
    tags,
    region: locale.region,
    currency: currencies[locale.region ?? ''],
    hour12: new Intl.DateTimeFormat(tags[0], { hour: 'numeric' }).resolvedOptions().hour12 ?? false,
    weekStart: locale.getWeekInfo?.().firstDay === 7 ? 7 : 1,
  };
}
