import { LANGUAGES, type Language } from '@/content/languages';
import type { WeekStart } from '../dates/date-range';
import type { Settings } from '../settings/settings-schema';

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  tags: string[];
  region: string | undefined;
  currency: string | undefined;
  hour12: boolean;
  weekStart: WeekStart;
};

export type Locale = { language: Language; tag: string; hour12: boolean; currency: string };

const languageOf = (tag: string): Language | undefined =>
  LANGUAGES.find((language) => language === tag.split('-')[0]);

export const deviceLanguage = (device: DeviceLocale): Language =>
  device.tags.map(languageOf).find(Boolean) ?? 'en';

export function resolveLocale(
  { language, hourCycle, currency }: Pick<Settings, 'language' | 'hourCycle' | 'currency'>,
  device: DeviceLocale,
): Locale {
  const regional = device.tags
    .find((tag) => languageOf(tag) === language)
    ?.match(/^\w+(-[A-Z\d]{2,3}\b)?/)?.[0];
  // Plain "en" writes the month first, which only readers in the US expect.
  const general = language === 'en' && device.region !== 'US' ? 'en-GB' : language;
  return {
    language,
    tag: regional ?? general,
    hour12: hourCycle === 'device' ? device.hour12 : hourCycle === 'h12',
    currency: currency ?? device.currency ?? 'EUR',
  };
}
