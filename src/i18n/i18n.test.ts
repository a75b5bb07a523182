import { parseRestorePoint, typedDate } from '../monero/restoreHeight/parseRestorePoint';
import { createFormat } from './createFormat';
import { describeProblem } from './describeProblem';
import { applyLanguage, i18n } from './i18n';
import { LANGUAGES, matchLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['sv-SE', 'uk-UA'], 'uk'],
  [['sv-SE'], 'en'],
])('a phone in %j gets %s', (tags, language) => {
  expect(matchLanguage(tags)).toBe(language);
});

test("users' text stays text in a sentence", () => {
  for (const name of ['<b>&', '$t(common.delete)', '{{name}}', '$& $1']) {
    expect(i18n.t('history.to', { name })).toBe(`To ${name}`);
  }
});

test('a code without a sentence never shows as a bare key', () => {
  expect(describeProblem({ code: 'unheardOf' })).toBe(describeProblem({ code: 'unexpected' }));
});

test('figures follow the region, and dates the language', () => {
  const format = createFormat('de', ',');
  expect(format.xmr(1234500000000001n)).toBe('1234,500000000001 XMR');
  expect(format.integer(3200000)).toBe('3.200.000');
  expect(format.date(new Date(2026, 2, 31, 12).getTime())).toBe('31. März 2026');
});

test.each(LANGUAGES)('G4: every date that is printed in %s reads back', (language) => {
  applyLanguage(language);
  const { date, dateTime, day } = createFormat(language, '.');
  const translate = i18n.getFixedT(language);
  applyLanguage('en');
  const present = { clock: Date.UTC(2027, 0) / 1000, chainHeight: null };
  for (let days = 1; days <= 366; days++) {
    const [moment, start] = [new Date(2024, 0, days, days % 24).getTime(), Date.UTC(2024, 0, days)];
    for (const text of [date(moment), dateTime(moment), day(start)]) {
      expect([text, typedDate(text)]).toEqual([text, start / 1000]);
    }
    const both = translate('seed.heightAndDate', { height: 3100000, date: date(moment) });
    expect(parseRestorePoint(both, present)).toBe(3100000);
  }
});

test('durations round up', () => {
  const { duration } = createFormat('en', '.');
  expect([1, 61, 1200, 7201, 200_000].map(duration)).toEqual([
    '1 second',
    '2 minutes',
    '20 minutes',
    '3 hours',
    '3 days',
  ]);
});
