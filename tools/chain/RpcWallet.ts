import { execFileSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cachedDirectory } from '../support/cacheDirectory';
import { programPath } from '../support/programPath';
import { endChild } from '../support/spawnChild';
import { callJsonRpc } from './rpc';
import { startMoneroProgram, type MoneroProgram } from './startMoneroProgram';

const FILE = { filename: 'wallet', password: '' };

/** Debian 12's build lacks this flag, and later ones refuse regtest without it. */
async function versionFlags(program: string): Promise<string[]> {
  const flag = '--allow-mismatched-daemon-version';
  // Asking costs a second of CPU, so the answer is kept.
  const { size } = statSync(programPath(program));
  const folder = await cachedDirectory(`wallet-rpc-help-${size}`, async (draft) =>
    writeFileSync(join(draft, 'help'), execFileSync(program, ['--help'])),
  );
  return readFileSync(join(folder, 'help')).includes(flag) ? [flag] : [];
}

export interface Destination {
  address: string;
  amount: bigint;
}

export interface RpcTransfer {
  txid: string;
  type: 'in' | 'out' | 'pool' | 'pending' | 'failed' | 'block';
  amount: bigint;
  fee: bigint;
  /** 0 in the pool. */
  height: number;
  address: string;
  payment_id: string;
}

/** Monero's own `monero-wallet-rpc` with one wallet: the other party, and the judge of balances. */
export class RpcWallet {
  address = '';

  private constructor(private readonly program: MoneroProgram) {}

  /** Starts with no wallet open. */
  static async start(directory: string, nodeUrl: string, program = 'monero-wallet-rpc') {
    const running = await startMoneroProgram(program, directory, [
      `--wallet-dir=${directory}`,
      `--shared-ringdb-dir=${join(directory, 'rings')}`,
      `--daemon-address=${nodeUrl}`,
      '--daemon-ssl=disabled',
      '--trusted-daemon',
      '--disable-rpc-login',
      '--no-dns',
      ...(await versionFlags(program)),
    ]);
    const wallet = new RpcWallet(running);
    await wallet.call('auto_refresh', { enable: false });
    return wallet;
  }

  /** Restores a 25-word seed, or else makes a new wallet. */
  async create(seed?: string): Promise<this> {
    await (seed
      ? this.call('restore_deterministic_wallet', { ...FILE, seed })
      : this.call('create_wallet', { ...FILE, language: 'English' }));
    return this.readAddress();
  }

  async open(): Promise<this> {
    await this.call('open_wallet', FILE);
    return this.readAddress();
  }

  call<Result>(method: string, params?: object): Promise<Result> {
    return callJsonRpc(this.program.url, method, params);
  }

  async refresh(): Promise<void> {
    await this.call('refresh');
  }

  async secret(type: 'mnemonic' | 'spend_key' | 'view_key'): Promise<string> {
    return (await this.call<{ key: string }>('query_key', { key_type: type })).key;
  }

  /** Of all accounts, after a refresh. */
  async balance(): Promise<{ balance: bigint; unlocked: bigint }> {
    await this.refresh();
    const reply = await this.call<Record<'balance' | 'unlocked_balance', string>>('get_balance', {
      all_accounts: true,
    });
    return { balance: BigInt(reply.balance), unlocked: BigInt(reply.unlocked_balance) };
  }

  /** What it has been paid, on the chain and in the pool, after a refresh. */
  async received(): Promise<RpcTransfer[]> {
    await this.refresh();
    const lists = await this.call<Record<string, RpcTransfer[]>>('get_transfers', {
      in: true,
      pool: true,
      all_accounts: true,
    });
    return Object.values(lists)
      .flat()
      .map((row) => ({ ...row, amount: BigInt(row.amount), fee: BigInt(row.fee) }));
  }

  /** One transaction with up to 15 destinations, left in the pool. `options` go to `transfer`. */
  async transfer(destinations: Destination[], options: object = {}) {
    await this.refresh();
    const sent = await this.call<{ tx_hash: string; fee: string }>('transfer', {
      destinations,
      priority: 1,
      ...options,
    });
    return { txid: sent.tx_hash, fee: BigInt(sent.fee) };
  }

  stop(): Promise<void> {
    return endChild(this.program.child);
  }

  private async readAddress(): Promise<this> {
    ({ address: this.address } = await this.call<{ address: string }>('get_address'));
    return this;
  }
}
