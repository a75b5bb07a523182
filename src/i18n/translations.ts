import english from '../locales/en.json';
import type { Language } from './languages';

export { english };

/** Each is parsed only when its language is chosen. */
export const TRANSLATIONS: Record<Language, () => object> = {
  en: () => english,
  de: () => require('../locales/de.json'),
  es: () => require('../locales/es.json'),
  fr: () => require('../locales/fr.json'),
  it: () => require('../locales/it.json'),
  ja: () => require('../locales/ja.json'),
  ko: () => require('../locales/ko.json'),
  nl: () => require('../locales/nl.json'),
  pl: () => require('../locales/pl.json'),
  'pt-BR': () => require('../locales/pt-BR.json'),
  ro: () => require('../locales/ro.json'),
  ru: () => require('../locales/ru.json'),
  tr: () => require('../locales/tr.json'),
  uk: () => require('../locales/uk.json'),
  'zh-Hans': () => require('../locales/zh-Hans.json'),
  'zh-Hant': () => require('../locales/zh-Hant.json'),
};
