import { readdirSync } from 'node:fs';

import { LANGUAGES } from '../i18n/languages';
import { TRANSLATIONS } from '../i18n/translations';
import english from './en.json';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();

/** Each key that the language needs, with its placeholders. */
function expectedOf(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return flatten(english).flatMap(([key, text]) => {
    if (key.endsWith('_one')) return [];
    const keys = key.endsWith('_other')
      ? pluralCategories.map((form) => key.replace(/other$/, form))
      : [key];
    return keys.map((needed) => [needed, placeholdersOf(text)]);
  });
}

test('there is a file for each of the 16 languages', () => {
  const files = readdirSync(__dirname).filter((file) => file.endsWith('.json'));
  expect(files.sort()).toEqual(LANGUAGES.map((language) => `${language}.json`).sort());
  expect(files).toHaveLength(16);
});

test.each(LANGUAGES)('%s has every key, plural form and placeholder, and no others', (language) => {
  const strings = flatten(TRANSLATIONS[language]());
  const found = strings.map(([key, text]) => [key, placeholdersOf(text)]);
  expect(Object.fromEntries(found)).toEqual(Object.fromEntries(expectedOf(language)));
  expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
});
