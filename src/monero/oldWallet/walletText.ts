// Tells apart the forms in which a wallet comes as text. It finds the parts, and checks none of them.
import { publicKeysOf } from '../address';
import { INVISIBLE_MARKS } from '../invisibleMarks';
import { MAX_PHRASE_LENGTH, splitWords } from '../seed/typedWords';
import { decodeText } from '../uri';
import { WalletError } from '../WalletError';
import { parseOwnAddress, type TypedKeys } from './fitKeys';

/** A secret. What the text does not give is empty. */
export type WalletText = { readonly restorePoint: string } & (
  | { form: 'words'; words: string; passphrase: string; address: string }
  | { form: 'keys'; keys: TypedKeys }
);

const MONERO_URI = /^monero(?:[-_]wallet)?:(?:\/\/)?(?=\w*(?:$|[?&=]))/i;
const OTHER_URI = /^[a-z]+[-_]wallet:\S*=/i;
/** The colon tells it from the word "height" in a numbered seed. */
const HEIGHT = /(?:(?:restore|block|refresh)[ _-]?)*height"?\s*[:=]\s*"?(\d+(?:[,.]\d{3})*)/i;
/** An address or a key, with the text before it. No word is that long. */
const LABELLED_CODE = /([^]*?)([0-9a-z]{40,})/gi;
const SHORTEST_ADDRESS = 80;
const FEWEST_WORDS = 12;

export function readWalletText(pasted: string): WalletText {
  if (pasted.length > MAX_PHRASE_LENGTH) throw new WalletError('seedTooLong');
  const text = pasted.replace(INVISIBLE_MARKS, '').trim();
  if (MONERO_URI.test(text)) return readUri(text.replace(MONERO_URI, ''));
  if (OTHER_URI.test(text)) throw new WalletError('walletOtherCoin');

  const restorePoint = HEIGHT.exec(text)?.[1] ?? '';
  const { address, keys, rest } = findCodes(text.replace(HEIGHT, ' '));
  if (keys.length === 0 && (address === '' || hasWholePhrase(rest))) {
    const words = address === '' && restorePoint === '' ? pasted : rest;
    return { form: 'words', words, passphrase: '', address, restorePoint };
  }
  // Beside a seed, a lone key is most likely its view key, which would open less or another wallet.
  if (keys.length === 1 && keys[0]?.role !== 'spend') {
    const line = rest.split(/[\n:"]/).find(hasWholePhrase);
    const words = line?.trim() ?? (address === '' && hasWholePhrase(rest) ? rest : '');
    if (words) return { form: 'words', words, passphrase: '', address, restorePoint };
  }
  // Whatever the language of their labels, an address tells its public keys.
  const known = keys.length > 2 && parseOwnAddress(address);
  const publicKeys: string[] = known ? Object.values(publicKeysOf(known)) : [];
  const secret = keys.filter(({ key }) => !publicKeys.includes(key.toLowerCase()));
  return keysText(address, secret, restorePoint);
}

export const hasWholePhrase = (text: string) => splitWords(text).length >= FEWEST_WORDS;

/** Whether a text holds more than the one key or address that a field takes. */
export function hasSeveralParts(text: string): boolean {
  const codes = text.match(/[0-9a-z]{60,}/gi) ?? [];
  const isStructured = /^\s*(\{|[\w-]+:\S*=)/.test(text);
  return isStructured || codes.length > 1 || (!/\d[a-z]+\d/i.test(text) && hasWholePhrase(text));
}

interface FoundKey {
  key: string;
  role: 'spend' | 'view' | null;
}

function findCodes(text: string) {
  const squeezed = text.replace(/\s/g, '');
  // One key, in groups or over several lines.
  if (/^[0-9a-f]{64}$/i.test(squeezed)) {
    return { address: '', keys: [{ key: squeezed, role: null }], rest: '' };
  }
  const addresses = new Set<string>();
  const keys: FoundKey[] = [];
  const rest = text.replace(LABELLED_CODE, (whole, before: string, code: string) => {
    if (!/\d/.test(code)) return whole;
    const label = before.trimEnd().split('\n').at(-1)?.toLowerCase() ?? '';
    if (code.length >= SHORTEST_ADDRESS) addresses.add(code);
    else if (!label.includes('public')) keys.push({ key: code, role: roleIn(label) });
    return `${before.replace(/(?:(?:primary|main|wallet) )?address\W*$/i, '')} `;
  });
  // Only a primary address begins with 4, and a note may list subaddresses beside it.
  const [address = ''] = [...addresses].sort();
  return { address, keys, rest };
}

function roleIn(label: string): FoundKey['role'] {
  const [spend, view] = [label.lastIndexOf('spend'), label.lastIndexOf('view')];
  return spend === view ? null : spend > view ? 'spend' : 'view';
}

/** Cake's wallet QR, and its relatives. They write a space as a plus. */
function readUri(body: string): WalletText {
  const fields = new Map<string, string>();
  for (const pair of body.split(/[?&]/).filter(Boolean)) {
    const [, name = 'address', value = pair] = /^([^=]*)=([^]*)$/.exec(pair) ?? [];
    const decoded = decodeText(value.replace(/\+/g, ' '));
    if ((fields.get(name) ?? decoded) !== decoded) throw new WalletError('walletSeveral');
    fields.set(name, decoded);
  }
  const field = (...names: string[]) => names.map((name) => fields.get(name)).find(Boolean) ?? '';
  const [address, restorePoint] = [field('address'), field('height')];
  const words = field('seed', 'mnemonic_seed');
  if (words)
    return { form: 'words', words, passphrase: field('passphrase'), address, restorePoint };
  const keys: FoundKey[] = [
    { key: field('spend_key', 'private_key'), role: 'spend' },
    { key: field('view_key'), role: 'view' },
  ];
  return keysText(address, keys, restorePoint);
}

function keysText(address: string, found: FoundKey[], restorePoint: string): WalletText {
  // A watch-only wallet shows a spend key of zeros.
  const given = found.filter(({ key }) => !/^0*$/.test(key));
  const distinct = given.filter(({ key }, at) => given.findIndex((it) => it.key === key) === at);
  const withRole = (role: FoundKey['role']) =>
    distinct.filter((it) => it.role === role).map(({ key }) => key);
  const [spend, view, unnamed] = [withRole('spend'), withRole('view'), withRole(null)];
  if (distinct.length > 2 || spend.length > 1 || view.length > 1) {
    throw new WalletError('walletSeveral');
  }
  const spendKey = spend[0] ?? unnamed.shift() ?? '';
  const viewKey = view[0] ?? unnamed.shift() ?? '';
  if (spendKey === '' && viewKey === '') throw new WalletError('keysMissing');
  return { form: 'keys', keys: { address, spendKey, viewKey }, restorePoint };
}
