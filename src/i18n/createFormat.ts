import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/nl';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/ro';
import 'dayjs/locale/ru';
import 'dayjs/locale/tr';
import 'dayjs/locale/uk';
import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { atomic, formatXmr, type AtomicText } from '../monero/amount';
import type { Problem } from '../monero/WalletError';
import { describeProblem } from './describeProblem';
import { i18n } from './i18n';

dayjs.extend(localizedFormat);

const DAYJS_LOCALES: Record<string, string> = { 'zh-Hans': 'zh-cn', 'zh-Hant': 'zh-tw' };

export type Format = ReturnType<typeof createFormat>;

/** Words follow the app's language, and the decimal mark follows the region, as the keypad does. */
export function createFormat(language: string, decimalMark: '.' | ',') {
  const t = i18n.getFixedT(language);
  const local = (milliseconds: number) =>
    dayjs(milliseconds).locale(DAYJS_LOCALES[language] ?? language.toLowerCase());
  const integers = new Intl.NumberFormat(decimalMark === ',' ? 'de' : 'en');
  const amount = (value: bigint | AtomicText) => formatXmr(atomic(value)).replace('.', decimalMark);

  return {
    decimalMark,
    /** Exact and ungrouped, so that it can be typed back. */
    amount,
    xmr: (value: bigint | AtomicText) => `${amount(value)} XMR`,
    integer: (value: number) => integers.format(value),
    date: (milliseconds: number) => local(milliseconds).format('ll'),
    /** A day of the calendar, given by its start in UTC, with the month in full. */
    day: (milliseconds: number) =>
      local(dayjs(new Date(milliseconds).toISOString().slice(0, 10)).valueOf()).format('LL'),
    time: (milliseconds: number) => local(milliseconds).format('LT'),
    dateTime: (milliseconds: number) => local(milliseconds).format('lll'),
    /** The time for today, and the date for any other day. */
    moment: (milliseconds: number) =>
      local(milliseconds).format(dayjs().isSame(milliseconds, 'day') ? 'LT' : 'll'),
    /** Rounded up, in one unit. */
    duration(seconds: number): string {
      if (seconds < 60) return t('common.seconds', { count: Math.ceil(seconds) });
      if (seconds <= 90 * 60) return t('common.minutes', { count: Math.ceil(seconds / 60) });
      if (seconds <= 48 * 3600) return t('common.hours', { count: Math.ceil(seconds / 3600) });
      return t('common.days', { count: Math.ceil(seconds / 86_400) });
    },
    /** An amount among its details is in atomic units. */
    problem: ({ code, details }: Problem) =>
      describeProblem({
        code,
        details: details?.amount ? { ...details, amount: amount(BigInt(details.amount)) } : details,
      }),
  };
}
