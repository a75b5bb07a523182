// Wallets as Monero's own programs leave them, for Restore to take over.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chacha20orig } from '@noble/ciphers/chacha.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { primaryAddressOf, viewKeyOf } from '../../src/monero/keys';
import type { Chain } from '../../tools/chain/Chain';
import { RpcWallet } from '../../tools/chain/RpcWallet';
import { xmr } from './xmr';

export const MONERUJO_PASSWORD = 'K7QD 2MXA 9HTE 4WZB C3NR 8FJP 5VGS 6YUL D2KA 7XMH 3TQE 9BWC 4222';

/** A `monero-wallet-rpc` whose wallets' files can be read. */
export class OldWallets {
  private count = 0;
  private filename = '';
  private password = '';

  private constructor(
    readonly rpc: RpcWallet,
    private readonly directory: string,
  ) {}

  static async start(chain: Chain, program?: string) {
    const directory = mkdtempSync(join(chain.directory, 'old-'));
    return new OldWallets(await RpcWallet.start(directory, chain.url, program), directory);
  }

  /** Leaves it open, and gives its address. */
  async make(password = '', method = 'create_wallet', params: object = { language: 'English' }) {
    [this.filename, this.password] = [`wallet${++this.count}`, password];
    await this.rpc.call(method, { filename: this.filename, password, ...params });
    return (await this.rpc.call('get_address')).address as string;
  }

  /** As MyMonero's and the oldest wallets are: no seed gives it. */
  async makeWithOwnViewKey(password = '') {
    const [spendKey, viewKey] = [0, 1].map(() => viewKeyOf(crypto.randomUUID().replace(/-/g, '')));
    const address = primaryAddressOf(spendKey, viewKey);
    await this.make(password, 'generate_from_keys', {
      address,
      spendkey: spendKey,
      viewkey: viewKey,
    });
    return { address, spendKey, viewKey };
  }

  /** Of the open wallet. */
  async files() {
    await this.rpc.call('store');
    const path = join(this.directory, this.filename);
    return { keys: readFileSync(`${path}.keys`), cache: readFileSync(path) };
  }

  /** Opens the wallet anew from this keys file alone. */
  async reopen(keys: Uint8Array) {
    await this.rpc.call('close_wallet');
    const path = join(this.directory, this.filename);
    writeFileSync(`${path}.keys`, keys);
    rmSync(path);
    await this.rpc.call('open_wallet', { filename: this.filename, password: this.password });
  }
}

/** Gives the open wallet one of everything that a cache keeps. Its last payment stays in the pool. */
export async function liveIn(rpc: RpcWallet, chain: Chain) {
  const label = (text: string) => rpc.call('create_address', { label: text });
  const [bakery, , waiting] = [
    await label('Bäckerei 🥖'),
    await label(''),
    await label('Not paid yet'),
  ];
  const savings = await rpc.call('create_account', { label: 'Rainy day savings' });
  const tenant = await rpc.call('create_address', { account_index: 1, label: 'Tenant upstairs' });
  const received = await chain.payMany(
    [bakery, bakery, bakery, savings].map(({ address }) => ({ address, amount: xmr('1') })),
  );
  await chain.mine(10);

  const faucet = await chain.faucet();
  const { integrated_address: exchange } = await faucet.call('make_integrated_address');
  const shops = [await faucet.call('create_address'), await faucet.call('create_address')];
  const paidShops = shops.map(({ address }) => ({ address, amount: xmr('0.1') }));
  const mined = await rpc.transfer(paidShops);
  await chain.mine(1);
  const pending = await rpc.transfer([{ address: exchange, amount: xmr('0.2') }]);

  const memos = { [received]: 'Salary for January', [mined.txid]: 'Подарки for the twins' };
  await rpc.call('set_tx_notes', { txids: Object.keys(memos), notes: Object.values(memos) });
  const contacts = [
    { name: 'Augusta the landlady', address: shops[0].address },
    { name: 'My exchange', address: exchange },
  ];
  for (const { name, address } of contacts) {
    await rpc.call('add_address_book', { address, description: name });
  }
  const { transfers } = await rpc.call('incoming_transfers', { transfer_type: 'available' });
  const frozen = transfers.find(({ unlocked }) => unlocked).key_image;
  await rpc.call('freeze', { key_image: frozen });

  const keyOf = async (txid: string) => (await rpc.call('get_tx_key', { txid })).tx_key as string;
  return {
    memos,
    contacts,
    frozen,
    labels: [
      { address: bakery.address, label: 'Bäckerei 🥖' },
      { address: waiting.address, label: 'Not paid yet' },
      { address: tenant.address, label: 'Tenant upstairs' },
    ],
    payments: [
      { txid: mined.txid, to: shops.map(({ address }) => address), key: await keyOf(mined.txid) },
      { txid: pending.txid, to: [exchange], key: await keyOf(pending.txid) },
    ],
  };
}

/** CryptoNight of the empty password, with which a test can look into the files and change them. */
const KEYS_KEY = Buffer.from(
  'eb14e8a833fac6fe9a43b57b336789c46ffe93f2868452240720607b14387e11',
  'hex',
);
export const FILE_KEYS = { keys: KEYS_KEY, cache: keccak_256(Buffer.from([...KEYS_KEY, 0x8d])) };

export function decrypt(file: Uint8Array, key: Uint8Array): Buffer {
  const start = 8 + file.subarray(8).findIndex((byte) => byte < 0x80) + 1;
  return Buffer.from(chacha20orig(key, file.subarray(0, 8), file.subarray(start)));
}

export function encrypt(text: Uint8Array, key: Uint8Array, cipher = chacha20orig): Buffer {
  const length: number[] = [];
  let rest = text.length;
  for (; rest >= 0x80; rest >>= 7) length.push((rest & 0x7f) | 0x80);
  // Zeros are the same nonce at either of ChaCha's sizes.
  const nonce = Buffer.alloc(cipher === chacha20orig ? 8 : 12);
  return Buffer.concat([Buffer.alloc(8), Buffer.from([...length, rest]), cipher(key, nonce, text)]);
}

/** For a keys file with no password. */
export function withSettings(keys: Uint8Array, settings: Record<string, number>): Buffer {
  let text = decrypt(keys, KEYS_KEY).toString('latin1');
  for (const [name, value] of Object.entries(settings)) {
    const field = new RegExp(`"${name}":\\d+`);
    if (!field.test(text)) throw new Error(`The file has no ${name}.`);
    text = text.replace(field, `"${name}":${value}`);
  }
  return encrypt(Buffer.from(text, 'latin1'), KEYS_KEY);
}
