// wallet2's messages between a watch-only wallet and its signer, and their animated BC-UR codes.
import './withBuffer';

import { UR, URDecoder, UREncoder } from '@ngraveio/bc-ur';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../WalletError';

/** By their UR types, which Feather and Cupcake use too, with how each begins. */
const OPENINGS = {
  'xmr-output': 'Monero output export',
  'xmr-keyimage': 'Monero key image export',
  'xmr-txunsigned': 'Monero unsigned tx set',
  'xmr-txsigned': 'Monero signed tx set',
} as const;

export type MessageKind = keyof typeof OPENINGS;

/** The most that one Review can make. */
export const MAX_MESSAGE_BYTES = 40_000_000;

/** Ten minutes of scanning. Anything longer goes as a file. */
export const MAX_CODED_BYTES = 200_000;

/** A code of about 75 modules a side, which a phone shows at four points each. */
const BYTES_PER_FRAME = 250;

/** Other wallets show smaller frames, and none below this. */
const MOST_FRAMES = MAX_CODED_BYTES / 30;

/** Messages are in hex, as the engine takes them. */
export function kindOf(message: string): MessageKind {
  const kinds = Object.keys(OPENINGS) as MessageKind[];
  const kind = kinds.find((it) => message.startsWith(bytesToHex(utf8ToBytes(OPENINGS[it]))));
  if (!kind) throw new WalletError('signerNoMessage');
  return kind;
}

/** Gives the text of each next frame. Later ones mix earlier ones, so that any can stand in for a lost one. */
export function framesOf(message: string): () => string {
  const { cbor } = UR.from(message, 'hex');
  const encoder = new UREncoder(new UR(cbor, kindOf(message)), BYTES_PER_FRAME);
  // Capitals take less room in a QR code.
  return () => encoder.nextPart().toUpperCase();
}

export type Reading = { fraction: number; message?: string };

/** Takes frames in any order. One of another message starts it afresh. */
export function createFrameReader(): (text: string) => Reading {
  let decoder = new URDecoder();

  function take(text: string): boolean {
    try {
      return decoder.receivePart(text);
    } catch {
      throw new WalletError('signerNoMessage');
    }
  }

  return (scanned) => {
    const text = scanned.trim();
    const [, type = '', count = '1'] = /^ur:([a-z-]+)\/(?:\d+-(\d+)\/)?[a-z]+$/i.exec(text) ?? [];
    if (!Object.hasOwn(OPENINGS, type.toLowerCase())) throw new WalletError('signerNoMessage');
    if (Number(count) > MOST_FRAMES) throw new WalletError('signerTooLong');
    if (!take(text) || decoder.isError()) {
      decoder = new URDecoder();
      take(text);
    }
    if (!decoder.isComplete()) {
      return { fraction: Math.max(decoder.getProgress(), decoder.estimatedPercentComplete()) };
    }
    const bytes: unknown = decoder.resultUR().decodeCBOR();
    decoder = new URDecoder();
    if (!(bytes instanceof Uint8Array)) throw new WalletError('signerNoMessage');
    return { fraction: 1, message: bytesToHex(bytes) };
  };
}
