import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { endChild } from '../support/spawnChild';
import { waitFor } from '../support/waitFor';
import { callJsonRpc, postJson } from './rpc';
import { startMoneroProgram, type MoneroProgram } from './startMoneroProgram';

const PRIVATE_CHAIN = [
  '--regtest',
  '--keep-fakechain',
  '--fixed-difficulty=1',
  '--offline',
  '--no-igd',
  '--no-zmq',
  '--disable-dns-checkpoints',
  '--check-updates=disabled',
  '--p2p-bind-ip=127.0.0.1',
  '--db-sync-mode=fast',
];

export interface NodeOptions {
  /** Another build than the `monerod` on the PATH. */
  program?: string;
  flags?: string[];
  /** Counts faults towards a ban, as a public node does. */
  bans?: boolean;
}

interface PoolEntry {
  id_hash: string;
  relayed: boolean;
  do_not_relay: boolean;
}

/** A `monerod` on a private chain. It has no peers and looks nothing up. */
export class RegtestNode {
  private running?: MoneroProgram;
  url = '';
  port = 0;

  constructor(protected readonly directory: string) {}

  /** After `stopNode`, comes back with the same chain on the same port. */
  async startNode({ program = 'monerod', flags = [], bans }: NodeOptions = {}): Promise<void> {
    this.running = await startMoneroProgram(
      program,
      this.directory,
      [
        ...PRIVATE_CHAIN,
        `--data-dir=${this.directory}`,
        ...(bans ? [] : ['--disable-rpc-ban']),
        ...flags,
      ],
      this.port || undefined,
    );
    ({ url: this.url, port: this.port } = this.running);
  }

  /** LMDB commits are atomic, so killing the node loses nothing. */
  async stopNode(): Promise<void> {
    if (this.running) await endChild(this.running.child);
  }

  log(): string {
    return readFileSync(join(this.directory, 'log'), 'utf8');
  }

  call<Result>(method: string, params?: object): Promise<Result> {
    return callJsonRpc(this.url, method, params);
  }

  post<Reply>(path: string, body: object = {}): Promise<Reply> {
    return postJson(this.url + path, body);
  }

  /** The count of blocks. */
  async height(): Promise<number> {
    return (await this.post<{ height: number }>('/get_height')).height;
  }

  /** The ids of the transactions that wait for a block. */
  async pool(): Promise<string[]> {
    return (await this.poolEntries()).map((entry) => entry.id_hash);
  }

  /** Resolves to the new height. The first block takes in all of the pool that fits. */
  async mineTo(address: string, blocks: number): Promise<number> {
    // A transaction becomes minable a moment after the node has accepted it.
    await waitFor(async () =>
      (await this.poolEntries()).every((entry) => entry.relayed || entry.do_not_relay),
    );
    for (let mined = 0; mined < blocks; mined++) {
      // At difficulty 1 any nonce wins, so this costs one RandomX hash to `generateblocks`' two.
      const template = await this.call<{ blocktemplate_blob: string }>(
        'get_block_template',
        // The nonce keeps a block apart from the one that it replaces after `popBlocks`.
        { wallet_address: address, extra_nonce: crypto.randomUUID().slice(0, 8) },
      );
      await this.call('submit_block', [template.blocktemplate_blob]);
    }
    return this.height();
  }

  /** The first half of a reorg. The blocks' transactions go back to the pool. */
  async popBlocks(count: number): Promise<number> {
    return (await this.post<{ height: number }>('/pop_blocks', { nblocks: count })).height;
  }

  /** Drops these transactions from the pool, or else all. */
  async flushPool(txids: string[] = []): Promise<void> {
    await this.call('flush_txpool', { txids });
  }

  /** What the node knows of a transaction. Its height is null in the pool. */
  async transaction(txid: string) {
    const { txs: [found] = [] } = await this.post<{
      txs?: { as_hex: string; as_json: string; in_pool: boolean; block_height: number }[];
    }>('/get_transactions', { txs_hashes: [txid], decode_as_json: true });
    if (!found) return undefined;
    const { vin, rct_signatures: signatures } = JSON.parse(found.as_json);
    return {
      height: found.in_pool ? null : found.block_height,
      fee: BigInt(signatures.txnFee),
      keyImages: vin.map((input: { key: { k_image: string } }) => input.key.k_image) as string[],
      blob: found.as_hex,
    };
  }

  private async poolEntries(): Promise<PoolEntry[]> {
    const pool = await this.post<{ transactions?: PoolEntry[] }>('/get_transaction_pool');
    return pool.transactions ?? [];
  }
}
