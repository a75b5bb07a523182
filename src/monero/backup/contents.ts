// What a backup holds once it is opened. docs/storage.md describes the format. The compiler holds
// these shapes to the records' own, in both directions.
import { z } from 'zod';

import type { Address } from '../address';
import type { AtomicText } from '../amount';
import type { Alias } from '../openAlias/alias';
import { CURRENCIES, type Price } from '../price';
import { type ErrorCode, WalletError } from '../WalletError';

/** Keeps fields that are not listed, so that an optional one is never lost on the way. */
const record = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.looseObject(shape) as unknown as z.ZodObject<Shape>;

const text = <Text extends string>(pattern: RegExp) =>
  z.string().regex(pattern) as unknown as z.ZodType<Text, Text>;

const hash = text(/^[\da-f]{64}$/);
const hex = text(/^[\da-f]*$/);
const address = text<Address>(/^[\dA-Za-z]{95,106}$/);
const amount = text<AtomicText>(/^\d{1,20}$/);
const count = z.int().nonnegative();
const index = z.uint32();
const time = z.number();
const editedAt = time.optional();
const mark = z.literal(true).optional();
const price = z.int().positive() as unknown as z.ZodType<Price, Price>;
const kind = z.enum(['normal', 'transfer', 'link', 'claim', 'reclaim']);

const recipient = record({
  address,
  amount,
  alias: z.string().optional(),
  name: z.string().optional(),
  isOwn: mark,
});

const note = record({
  memo: z.string().optional(),
  editedAt,
  kind: kind.or(z.literal('cancel')).optional(),
  recipients: z.array(recipient).optional(),
  otherWalletId: z.string().optional(),
  link: record({ amount, createdAt: time }).optional(),
});

const request = record({
  amount: amount.nullable(),
  description: z.string(),
  rate: record({ currency: z.enum(CURRENCIES), price }).optional(),
  height: count,
});

const attempt = record({
  txid: hash,
  blob: hex,
  fee: amount,
  inputs: z.array(record({ keyImage: hash, outputIndex: count.optional() })),
  recipients: z.array(recipient),
  coins: z.array(record({ amount, account: index, index })),
  cancels: z.boolean(),
});

const payment = record({
  id: hash,
  intent: record({
    kind,
    walletId: z.string(),
    account: index,
    recipients: z.array(recipient.extend({ amount: amount.or(z.literal('max')) })),
    memo: z.string(),
    targetWalletId: z.string().optional(),
    claimFee: amount.optional(),
  }),
  createdAt: time,
  height: count,
  attempts: z.tuple([attempt], attempt),
  acceptedAt: time.nullable(),
  doubt: record({ code: text<ErrorCode>(/^\w+$/) }).nullable(),
  wasInDoubt: z.boolean(),
});

const edits = <Value>(key: z.ZodType<string, string>, value: z.ZodType<Value>) =>
  z.record(key, record({ value, editedAt: time }));

const walletPart = record({
  /** On the phone that made the backup. Notes and payments of transfers name it. */
  id: z.string(),
  name: z.string().min(1),
  renamedAt: editedAt,
  createdAt: time,
  restoreHeight: count,
  /** The wallet was made in this app, so it has no earlier payment. */
  isStartCertain: z.boolean(),
  addressesUnknown: z.boolean(),
  lookahead: record({ accounts: index, indices: index }).optional(),
  notes: z.array(z.tuple([hash, note])),
  transactionKeys: z.array(z.tuple([hash, hex])),
  /** Without their addresses, which the keys give. */
  subaddresses: z.array(
    record({
      account: index,
      index,
      label: z.string(),
      editedAt,
      used: z.boolean(),
      forTransfer: mark,
      fromWalletId: z.string().optional(),
      request: request.nullish(),
    }),
  ),
  choices: record({
    frozen: edits(hash, z.boolean()),
    accountNames: edits(text(/^\d+$/), z.string()),
  }),
  rings: z.array(record({ keyImage: hash, members: z.array(count) })),
  payments: z.array(payment),
  lostPayment: record({ suspects: z.array(hash).nullable() }).optional(),
});

const sharedPart = record({
  madeAt: time,
  contacts: z.array(
    record({
      id: z.string(),
      name: z.string().min(1),
      destination: text<Address | Alias>(/^[\w.@+-]+$/),
      createdAt: time,
      editedAt,
    }),
  ),
  nodes: z.array(
    record({
      url: text(/^https?:\/\/\S+$/),
      login: record({ username: z.string(), password: z.string() }).optional(),
      fingerprint: hash.optional(),
      editedAt,
    }),
  ),
  alerts: z.array(
    record({
      id: z.string(),
      currency: z.enum(CURRENCIES),
      direction: z.enum(['above', 'below']),
      target: price,
      lastFiredAt: time.nullable(),
    }),
  ),
  /** When a contact, node or alert was deleted, by its `itemKey`. */
  deletions: z.record(z.string(), time),
});

const body = record({ shared: sharedPart, wallets: z.array(z.string()) });

export type WalletPart = z.infer<typeof walletPart>;
export type SharedPart = z.infer<typeof sharedPart>;

/** Both throw `backupDamaged`. `wallets` are still sealed. */
export const readBody = (json: string) => read(body, json);
export const readWalletPart = (json: string) => read(walletPart, json);

function read<Value>(shape: z.ZodType<Value>, json: string): Value {
  try {
    return shape.parse(JSON.parse(json));
  } catch {
    throw new WalletError('backupDamaged');
  }
}
