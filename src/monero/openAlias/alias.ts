import { INVISIBLE_MARKS } from '../invisibleMarks';
import { WalletError } from '../WalletError';

/** An OpenAlias name in lower case, such as `pay@example.org`. Only this file makes one. */
export type Alias = string & { readonly checked: 'alias' };

const MAX_NAME_LENGTH = 253;
const LABEL = /^[a-z0-9_](?:[a-z0-9_+-]{0,61}[a-z0-9_])?$/;

/** Tells a name from an address or a `monero:` URI, so that each gets its own parser's message. */
export function looksLikeAlias(input: string): boolean {
  const text = clean(input);
  return /[.@]/.test(text) && !/[:?]|[1-9a-z]{64}/.test(text);
}

export function parseAlias(input: string): Alias {
  const text = clean(input).replace(/\.$/, '');
  if (/\s/.test(text)) throw new WalletError('nameMalformed');
  // Letters of other scripts can imitate another's name.
  if (/[^\x00-\x7f]/.test(text)) throw new WalletError('nameNotAscii');
  const labels = text.replace('@', '.').split('.');
  const domain = text.slice(text.indexOf('@') + 1);
  const isName =
    text.length <= MAX_NAME_LENGTH &&
    labels.every((label) => LABEL.test(label)) &&
    /\.[a-z][a-z0-9-]+$/.test(domain);
  if (!isName) throw new WalletError('nameMalformed');
  return text as Alias;
}

/** Also what tells two spellings of one name, so compare names by it. It leaves an address as it is. */
export function dnsNameOf(alias: string): string {
  return alias.replace('@', '.');
}

/** Lowers ASCII alone: the Kelvin sign, for one, would otherwise become a plain k. */
function clean(input: string): string {
  return input
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}
