import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { listenOnLoopback, LOOPBACK } from '../support/loopback';
import { GENESIS, type EncodedBlock } from './encodeBlock';
import { BLOCK_VERSION, type GeneratedChain } from './GeneratedChain';
import { decodeRequest, encodeAnswer, section, stored } from './portableStorage';

/** The limits of a public `monerod`. */
const MIN_BLOCKS = 3;
const MAX_BLOCKS = 1000;
const MAX_TRANSACTIONS = 20_000;
const MAX_POOL_BLOBS = 100;
const RPC_VERSION = (3 << 16) | 14;
const OK = { status: stored.text('OK') };

export interface ServingOptions {
  /** Like a node before 0.18.2, which ignores `max_block_count` and sends no pool with blocks. */
  old?: boolean;
  maxTransactions?: number;
}

export type ServedChain = Awaited<ReturnType<typeof serveChain>>;

/** Answers a wallet's calls on loopback as `monerod` does. */
export async function serveChain(chain: GeneratedChain, options: ServingOptions = {}) {
  const { old = false, maxTransactions = MAX_TRANSACTIONS } = options;
  const counts = { bytesSent: 0, faultsTowardsBan: 0 };
  const tipId = () => (chain.blocks.at(-1) as EncodedBlock).id;

  function findStart(ids: Buffer): number {
    if (!GENESIS.id.equals(ids.subarray(-32))) return Infinity;
    for (let offset = 0; offset < ids.length; offset += 32) {
      const id = ids.subarray(offset, offset + 32);
      // Looking for the null id in a million blocks would count as the app's time in a benchmark.
      if (id.every((byte) => byte === 0)) continue;
      const height = chain.blocks.findLastIndex((block) => block.id.equals(id));
      if (height >= 0) return height;
    }
    return Infinity;
  }

  function wholePool() {
    const added = chain.pool
      .slice(0, MAX_POOL_BLOBS)
      .map(({ txid, blob }) => section({ tx_hash: stored.text(txid), tx_blob: stored.text(blob) }));
    const remaining = chain.pool.slice(MAX_POOL_BLOBS).map(({ txid }) => txid);
    return {
      pool_info_extent: stored.byte(2),
      added_pool_txs: stored.objects(added),
      remaining_added_pool_txids: stored.text(Buffer.concat(remaining)),
    };
  }

  function getBlocks(body: Buffer): Buffer {
    const request = decodeRequest(body);
    const ids = (request.block_ids ?? Buffer.alloc(0)) as Buffer;
    const common = {
      ...OK,
      ...(request.requested_info && !old ? wholePool() : {}),
      current_height: stored.number(chain.height),
    };
    if (tipId().equals(ids.subarray(0, 32))) {
      return encodeAnswer({ ...common, start_height: stored.number(0) });
    }
    const start = Number(request.start_height) || findStart(ids);
    if (start >= chain.height) {
      counts.faultsTowardsBan += 1;
      return encodeAnswer({ status: stored.text('Failed') });
    }
    const count = Math.min((!old && Number(request.max_block_count)) || MAX_BLOCKS, MAX_BLOCKS);
    let transactions = 0;
    const blocks = chain.blocks.slice(start, start + count).filter((block, index) => {
      const fits = index < MIN_BLOCKS || transactions < maxTransactions;
      transactions += block.transactionCount;
      return fits;
    });
    return encodeAnswer({
      ...common,
      blocks: stored.objects(blocks.map((block) => block.entry)),
      output_indices: stored.objects(blocks.map((block) => block.outputIndices)),
      start_height: stored.number(start),
    });
  }

  function getTransactions(body: Buffer) {
    const asked: string[] = JSON.parse(`${body}`).txs_hashes;
    if (asked.length > MAX_POOL_BLOBS) return { status: 'Too many transactions' };
    const wanted = new Set(asked);
    const txs = chain.pool
      .filter(({ txid }) => wanted.has(txid.toString('hex')))
      .map(({ txid, blob }) => ({
        tx_hash: txid.toString('hex'),
        pruned_as_hex: blob.toString('hex'),
        in_pool: true,
      }));
    return { txs };
  }

  const routes: Record<string, (body: Buffer) => Buffer | object> = {
    '/getblocks.bin': getBlocks,
    '/gettransactions': getTransactions,
    '/getheight': () => ({ height: chain.height, hash: tipId().toString('hex') }),
    '/get_transaction_pool_hashes': () => ({
      tx_hashes: chain.pool.map(({ txid }) => txid.toString('hex')),
    }),
    // Only Monero's own wallet makes this one.
    '/get_transaction_pool_hashes.bin': () => ({}),
    '/json_rpc': (body) => {
      const { method, params } = JSON.parse(`${body}`);
      const asked = chain.blocks[params?.height];
      const result = {
        status: 'OK',
        version: method === 'hard_fork_info' ? BLOCK_VERSION : RPC_VERSION,
        height: chain.height,
        nettype: 'fakechain',
        synchronized: true,
        block_header: asked && { hash: asked.id.toString('hex') },
      };
      return { jsonrpc: '2.0', result };
    },
  };

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const route = routes[request.url ?? ''];
    if (!route) return void response.writeHead(404).end();
    buffer(request).then(
      (body) => {
        const answer = route(body);
        const bytes = Buffer.isBuffer(answer)
          ? answer
          : JSON.stringify({ status: 'OK', ...answer });
        counts.bytesSent += bytes.length;
        response.writeHead(200, { 'Content-Length': bytes.length }).end(bytes);
      },
      () => response.destroy(),
    );
  });
  const port = await listenOnLoopback(server);

  return {
    url: `http://${LOOPBACK}:${port}`,
    counts,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
