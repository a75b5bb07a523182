// A backup as a file: four lines of text, which docs/storage.md describes. Each wallet's key opens one
// slot, the slot opens the body, and the body holds the shared part and each wallet's sealed part.
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import {
  readBody,
  readWalletPart,
  type SharedPart,
  type WalletPart,
} from '../../monero/backup/contents';
import type { WalletKeys } from '../../monero/seed/Seed';
import { WalletError } from '../../monero/WalletError';
import { MEGABYTE } from '../../services/files/Files';
import type { Services } from '../../services/Services';

export const MAX_BACKUP_BYTES = 200 * MEGABYTE;

const FORMAT = 1;
const TITLE = `Tacit backup ${FORMAT}`;
const ANY_TITLE = /^Tacit backup (\d+)/;
const TITLE_BYTES = 32;
const KEY_BYTES = 32;
const NO_KEY = '00'.repeat(KEY_BYTES);
const PLACE_DIGITS = 4;
const SLOT = /^([\da-f]{64})(\d{4})$/;
/** Slots come in eights, so that the file does not show how many wallets it holds. */
const SLOTS_PER_GROUP = 8;

/** From the spend key where there is one, so that someone who was given the view key can read nothing. */
export const backupKeyOf = ({ spendKey = '', viewKey = '' }: WalletKeys) =>
  hmac(sha256, hexToBytes(spendKey + viewKey), utf8ToBytes('Tacit backup key 1'));

const checksumOf = (slots: string) => bytesToHex(sha256(utf8ToBytes(slots)));

export async function sealBackup(
  { cipher, random }: Pick<Services, 'cipher' | 'random'>,
  shared: SharedPart,
  wallets: readonly { key: Uint8Array; isWatchOnly?: boolean; part: WalletPart }[],
): Promise<Uint8Array> {
  const bodyKey = await random.bytes(KEY_BYTES);
  // Others may have a view key, so it opens the body only if the backup has no better key.
  const canSpend = wallets.some(({ isWatchOnly }) => !isWatchOnly);
  const bodyKeyFor = (place: number) =>
    canSpend && wallets[place]?.isWatchOnly ? NO_KEY : bytesToHex(bodyKey);
  const length = Math.ceil(wallets.length / SLOTS_PER_GROUP) * SLOTS_PER_GROUP;
  const slots = await Promise.all(
    Array.from({ length }, async (_, place) =>
      cipher.encrypt(
        wallets[place]?.key ?? (await random.bytes(KEY_BYTES)),
        bodyKeyFor(place) + `${place}`.padStart(PLACE_DIGITS, '0'),
        `${TITLE}/slot`,
      ),
    ),
  );
  const slotLine = slots.join(' ');
  const checksum = checksumOf(slotLine);
  const parts = await Promise.all(
    wallets.map(({ key, part }) =>
      cipher.encrypt(key, JSON.stringify(part), `${TITLE}/wallet/${checksum}`),
    ),
  );
  const body = JSON.stringify({ shared, wallets: parts });
  const sealed = await cipher.encrypt(bodyKey, body, `${TITLE}/body/${checksum}`);
  const bytes = new TextEncoder().encode(`${TITLE}\n${slotLine}\n${checksum}\n${sealed}\n`);
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new WalletError('fileTooLarge', { limit: MAX_BACKUP_BYTES / MEGABYTE });
  }
  return bytes;
}

export interface OpenedBackup {
  shared: SharedPart;
  /** By the id that each wallet has on this phone. */
  parts: Map<string, WalletPart>;
  /** Further parts of those wallets: a second PIN can hold a copy of a hidden one. */
  copies: [string, WalletPart][];
  /** How many parts none of the keys opened. */
  unopened: number;
}

/**
 * `keys` are by wallet id. When it resolves, every byte of the file is as it was made, also in the
 * parts that stay sealed.
 */
export async function openBackup(
  { cipher }: Pick<Services, 'cipher'>,
  bytes: Uint8Array,
  keys: ReadonlyMap<string, Uint8Array>,
): Promise<OpenedBackup> {
  const { slots, checksum, sealed } = readLines(bytes);
  const open = (key: Uint8Array, text: string | undefined, role: string) =>
    cipher
      .decrypt(key, text ?? '', `${TITLE}/${role}/${checksum}`)
      .catch(() => Promise.reject(new WalletError('backupDamaged')));

  const found = [];
  for (const [walletId, key] of keys) {
    for (const slot of slots) {
      const content = await cipher.decrypt(key, slot, `${TITLE}/slot`).catch(() => '');
      const [, bodyKey, place] = SLOT.exec(content) ?? [];
      if (bodyKey) found.push({ walletId, key, bodyKey, place: Number(place) });
    }
  }
  const opener = found.find(({ bodyKey }) => bodyKey !== NO_KEY);
  if (!opener) throw new WalletError(found[0] ? 'backupNeedsSpending' : 'backupOtherWallets');

  const { shared, wallets } = readBody(await open(hexToBytes(opener.bodyKey), sealed, 'body'));
  const parts = new Map<string, WalletPart>();
  const copies: OpenedBackup['copies'] = [];
  for (const { walletId, key, place } of found) {
    const part = readWalletPart(await open(key, wallets[place], 'wallet'));
    if (parts.has(walletId)) copies.push([walletId, part]);
    else parts.set(walletId, part);
  }
  return { shared, parts, copies, unopened: wallets.length - found.length };
}

/** Without the checksum, a damaged slot would look like another wallet's. */
function readLines(bytes: Uint8Array) {
  const decoder = new TextDecoder();
  const [, format] = ANY_TITLE.exec(decoder.decode(bytes.subarray(0, TITLE_BYTES))) ?? [];
  if (format === undefined) throw new WalletError('backupUnknown');
  if (Number(format) > FORMAT) throw new WalletError('backupTooNew');
  // Mail and editors change line ends.
  const lines = decoder.decode(bytes).trim().split('\n', 5);
  const [title, slotLine = '', checksum, sealed] = lines.map((line) => line.trim());
  if (lines.length !== 4 || title !== TITLE || checksum !== checksumOf(slotLine)) {
    throw new WalletError('backupDamaged');
  }
  return { slots: slotLine.split(' '), checksum, sealed };
}
