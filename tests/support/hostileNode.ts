import { startChain } from '../../tools/chain/Chain';
import { BROADCAST } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { watchRings } from './watchRings';

/** The worst that a node can do: it keeps every transaction that it is shown, and compares rings. */
export async function startHostileNode() {
  const chain = await startChain();
  const relay = await startRelay(chain.url);
  const rings = watchRings();
  /** For each transaction's bytes, how many replays had been when it was last posted. */
  const posted = new Map();
  let replayCount = 0;

  function readPosts() {
    for (const { name, body } of relay.requests.splice(0)) {
      if (!BROADCAST.test(name)) continue;
      const blob = JSON.parse(body).tx_as_hex;
      rings.note(blob);
      posted.set(blob, replayCount);
    }
  }

  return {
    chain,
    relay,
    rings,
    /** Relays what was posted since the last replay, or since that many more before it. */
    async replay({ goingBack = 0, newestFirst = false } = {}) {
      readPosts();
      const since = replayCount++ - goingBack;
      const blobs = [...posted].filter(([, replays]) => replays >= since).map(([blob]) => blob);
      for (const blob of newestFirst ? blobs.reverse() : blobs) {
        await chain.post('/send_raw_transaction', { tx_as_hex: blob });
      }
    },
    /** The first half of a reorg. */
    async popBlocks(count: number, { keepsPool }) {
      readPosts();
      await chain.popBlocks(count);
      if (!keepsPool) await chain.flushPool();
      const { histogram } = await chain.call('get_output_histogram', { amounts: [0] });
      rings.cutTo(histogram[0].total_instances);
    },
    /** What a reorg has voided, or has made the node give up on, would wait in its pool for a week. */
    async mineAndExpirePool() {
      const waiting = await chain.pool();
      await chain.mine();
      const stuck = (await chain.pool()).filter((txid) => waiting.includes(txid));
      if (stuck.length > 0) await chain.flushPool(stuck);
    },
    async stop() {
      await relay.stop();
      await chain.stop();
    },
  };
}
