import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { chainTemplate, FAUCET_ADDRESS_FILE, FAUCET_FOLDER } from './chainTemplate';
import { RegtestNode, type NodeOptions } from './RegtestNode';
import { RpcWallet, type Destination } from './RpcWallet';

export const SPENDABLE_AGE = 10;

/** A private regtest chain with a faucet. Its coins are worth nothing. */
export class Chain extends RegtestNode {
  /** Any valid address will do for some tests, and this one costs no wallet. */
  readonly faucetAddress = readFileSync(join(this.directory, FAUCET_ADDRESS_FILE), 'utf8');
  private readonly wallets: Promise<RpcWallet>[] = [];
  private openFaucet?: Promise<RpcWallet>;
  private lastMining: Promise<unknown> = Promise.resolve();

  /** Resolves to the new height. Calls take turns, since two at once would fork the chain. */
  mine(blocks = 1, address = this.faucetAddress): Promise<number> {
    const mining = this.lastMining.then(() => this.mineTo(address, blocks));
    this.lastMining = mining.catch(() => {});
    return mining;
  }

  faucet(): Promise<RpcWallet> {
    this.openFaucet ??= this.startWallet(join(this.directory, FAUCET_FOLDER)).then((wallet) =>
      wallet.open(),
    );
    return this.openFaucet;
  }

  /** Leaves the payment in the pool, and resolves to its id. */
  pay(address: string, amount: bigint): Promise<string> {
    return this.payMany([{ address, amount }]);
  }

  /** One transaction, with an output for each of up to 15 destinations. */
  async payMany(destinations: Destination[]): Promise<string> {
    return (await (await this.faucet()).transfer(destinations)).txid;
  }

  /** Pays an output for each amount, and mines until they can be spent. */
  async fund(address: string, ...amounts: bigint[]): Promise<string> {
    const txid = await this.payMany(amounts.map((amount) => ({ address, amount })));
    await this.mine(SPENDABLE_AGE);
    return txid;
  }

  /** A `monero-wallet-rpc` with a new wallet, or with this 25-word seed. It stops with the chain. */
  async wallet({ seed, program }: { seed?: string; program?: string } = {}): Promise<RpcWallet> {
    const wallet = await this.startWallet(mkdtempSync(join(this.directory, 'wallet-')), program);
    return wallet.create(seed);
  }

  async stop(): Promise<void> {
    await Promise.allSettled(this.wallets.map(async (wallet) => (await wallet).stop()));
    await this.stopNode();
    removeDirectory(this.directory);
  }

  private startWallet(directory: string, program?: string): Promise<RpcWallet> {
    const starting = RpcWallet.start(directory, this.url, program);
    this.wallets.push(starting);
    return starting;
  }
}

/** Every chain starts as a copy of the template, at `TEMPLATE_HEIGHT`. */
export async function startChain(options?: NodeOptions): Promise<Chain> {
  const template = await chainTemplate();
  const directory = temporaryDirectory('chain');
  // Unlike `fs.cp`, this keeps the node's gigabyte of database sparse.
  execFileSync('cp', ['-R', `${template}/.`, directory]);
  const chain = new Chain(directory);
  await chain.startNode({ program: options?.program });
  // The template may be weeks old, and the app does not pay on a chain whose newest block is.
  await chain.popBlocks(1);
  await chain.mine();
  // Only now, since flags may shut those calls out.
  if (options?.flags) await chain.stopNode().then(() => chain.startNode(options));
  return chain;
}
