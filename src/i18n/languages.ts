/** Each language under its own name, which is how its speakers look for it. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  ro: 'Română',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)\b/i;

/** The first of the phone's language tags that the app speaks, or else English. */
export function matchLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    if (TRADITIONAL_CHINESE.test(tag)) return 'zh-Hant';
    const base = tag.toLowerCase().split('-')[0];
    const match = LANGUAGES.find((language) => language.split('-')[0] === base);
    if (match) return match;
  }
  return 'en';
}
