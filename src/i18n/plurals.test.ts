// As on Hermes, which has none of its own.
beforeAll(() => delete Intl.PluralRules);

test.each([
  ['ru', [1, 3, 5, 21], ['1 минуту', '3 минуты', '5 минут', '21 минуту']],
  ['pl', [1, 3, 5, 22], ['1 minutę', '3 minuty', '5 minut', '22 minuty']],
  ['ro', [1, 3, 20], ['1 minut', '3 minute', '20 de minute']],
])('%s counts in its own plural forms', async (language, counts, expected) => {
  const { applyLanguage, i18n } = await import('./i18n');
  applyLanguage(language);
  expect(counts.map((count) => i18n.t('common.minutes', { count }))).toEqual(expected);
});
