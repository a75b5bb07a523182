import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from './languages';
import { english, TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Ready on import, in English, with or without React. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // Nothing is drawn as HTML, and users' text must stay as they wrote it.
  interpolation: { escapeValue: false },
});

export function applyLanguage(language: Language): void {
  if (i18n.language === language) return;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', TRANSLATIONS[language]());
  }
  void i18n.changeLanguage(language);
}
