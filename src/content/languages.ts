export const LANGUAGES = ['en', 'it', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that people find theirs whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};
