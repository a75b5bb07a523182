import { getLocales } from 'expo-localization';
import { matchLanguage, type Language } from './languages';

export function resolveLanguage(preference: Language | 'system'): Language {
  return preference === 'system'
    ? matchLanguage(getLocales().map((locale) => locale.languageTag))
    : preference;
}
