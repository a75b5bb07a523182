// Dates as people write them, and as the app prints them, in each of its languages.
import { tidy, withoutAccents } from '../seed/typedWords';

/** A typed month is the start of one of these. Chinese, Japanese and Korean number theirs. */
const MONTH_NAMES = [
  'january januar januari janvier janeiro enero gennaio ianuarie styczeń stycznia ocak январь января січень січня',
  'february februar februari februarie febrero febbraio février fevereiro luty lutego şubat февраль февраля лютий лютого',
  'march märz maerz mars marzo março maart mrt martie marzec marca марта березень березня',
  'april aprile aprilie abril avril kwiecień kwietnia nisan апрель апреля квітень квітня',
  'may mayo mayıs maio maggio mei maja май мая травень травня',
  'june juni junio junho juin giugno iunie czerwiec czerwca haziran июнь июня червень червня',
  'july juli julio julho juillet luglio iulie lipiec lipca temmuz июль июля липень липня',
  'august augustus agosto août sierpień sierpnia ağustos августа серпень серпня',
  'september septembre septembrie septiembre settembre setembro wrzesień września eylül сентябрь сентября вересень вересня',
  'october oktober octobre octubre octombrie ottobre outubro październik października ekim октябрь октября жовтень жовтня',
  'november novembre novembro noviembre noiembrie listopada kasım ноябрь ноября листопада',
  'december dezember décembre decembrie diciembre dicembre dezembro grudzień grudnia aralık декабрь декабря грудень грудня',
];

/** What stands in a date, and says nothing of the day: "of", "year", "about" and the like. */
const FILLERS = `st nd rd th er of the de del as г год года р року r roku 年 月 日 년 월 일
  about etwa hacia el vers le circa rond ok por volta примерно yaklaşık приблизно 日頃 무렵 约 約`;

const TIME = /(?:t|오전|오후)?\s*\d{1,2}:\d\d(?::\d\d)?(?:\s*[ap]m\b|z\b)?/;

const plainWords = (text: string) => withoutAccents(tidy(text)).match(/[\p{L}\p{M}]+/gu) ?? [];

let known: { months: string[][]; fillers: string[] } | undefined;

/**
 * The start of the day in UTC, in seconds. A date that can be read in several ways takes the
 * earliest. Null if the text is no date, or has a word that is not understood.
 */
export function readDate(text: string): number | null {
  const readings = readingsOf(text);
  return readings.length === 0 ? null : Math.min(...readings);
}

/** The same for a date that names its day and can be read in one way only. */
export function readCertainDate(text: string): number | null {
  const [only = null, other] = new Set(readingsOf(text));
  const hasDay = (text.replace(TIME, ' ').match(/\d+|\p{L}{3,}/gu) ?? []).length >= 3;
  return hasDay && other === undefined ? only : null;
}

function readingsOf(text: string): number[] {
  const { months, fillers } = (known ??= {
    months: MONTH_NAMES.map(plainWords),
    fillers: plainWords(FILLERS),
  });
  const day = text.replace(TIME, ' ');
  const numbers = day.match(/\d+/g) ?? [];
  const [name, ...others] = plainWords(day).filter((word) => !fillers.includes(word));
  if (others.length > 0 || text.startsWith('-')) return [];

  const orders =
    name === undefined
      ? numericOrders(numbers)
      : months.flatMap((names, month) =>
          name.length >= 3 && names.some((whole) => whole.startsWith(name))
            ? namedOrders(numbers, `${month + 1}`)
            : [],
        );
  return orders.flatMap(timeOf);
}

/** Year, month and day. */
type Order = (string | undefined)[];

function namedOrders([a, b, ...rest]: string[], month: string): Order[] {
  if (rest.length > 0) return [];
  const yearFirst = [a, month, b ?? '1'];
  return [yearFirst, [b, month, a]];
}

function numericOrders(numbers: string[]): Order[] {
  const [a, b, c] = numbers;
  if (numbers.length === 2 && numbers.some((part) => part.length === 4)) {
    return [
      [a, b, '1'],
      [b, a, '1'],
    ];
  }
  if (numbers.length !== 3) return [];
  return [
    [a, b, c],
    [c, b, a],
    [c, a, b],
  ];
}

function timeOf([year = '', month, day]: Order): number[] {
  if (year.length !== 4 && year.length !== 2) return [];
  const fullYear = year.length === 2 ? 2000 + Number(year) : Number(year);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  // A short year before Monero's first is a day or a month.
  return exists && (year.length === 4 || fullYear >= 2014) ? [date.getTime() / 1000] : [];
}
