// Hermes has no Intl.PluralRules, and without it i18next silently gets French plurals wrong.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Catalogue, Translate } from './catalogue';
import type { Language } from './languages';

const CATALOGUES: Record<Language, () => Promise<Catalogue>> = {
  en: () => import('./en'),
  it: () => import('./it'),
  de: () => import('./de'),
  es: () => import('./es'),
  fr: () => import('./fr'),
};

export const translator: i18n = createInstance();

void translator.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React and each file format escape for their own medium.
  interpolation: { escapeValue: false },
});

/** Loads the language on first use. */
export async function translationsFor(language: Language): Promise<Translate> {
  if (!translator.hasResourceBundle(language, 'translation')) {
    translator.addResourceBundle(language, 'translation', { ...(await CATALOGUES[language]()) });
  }
  return translator.getFixedT(language);
}

let wanted: Language | undefined;

export async function switchLanguage(language: Language): Promise<void> {
  wanted = language;
  await translationsFor(language);
  if (wanted === language && translator.language !== language) await translator.changeLanguage(language);
}
