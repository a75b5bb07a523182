import { statSync } from 'node:fs';
import { join } from 'node:path';
import { selectIsSynced } from '../../src/store/sync/syncSelectors';
import { BLOCKS, delay, rewriteJson } from '../../tools/chain/faults';
import { startRelay, type Fault } from '../../tools/chain/relay';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { decodeRequest } from '../../tools/generatedChain/portableStorage';
import { serveChain } from '../../tools/generatedChain/serveChain';
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { endChild, spawnScript } from '../../tools/support/spawnChild';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { stoppedAfterEach } from '../support/networkEngine';

const HEIGHT = 10_000;
const KILL_HEIGHT = 6000;
const COUNT_FIELD = 'max_block_count';

const keep = stoppedAfterEach();
const startOf = ({ body }: { body: Buffer }) => Number(decodeRequest(body).start_height);

/** Quick up to the height of the kill, and a block at a time from there. */
const crawlNearKill: Fault = (request, forward) => {
  const left = KILL_HEIGHT - startOf(request);
  const body = Buffer.from(request.body);
  body.writeBigUInt64LE(
    BigInt(Math.max(left, 1)),
    body.indexOf(COUNT_FIELD) + COUNT_FIELD.length + 1,
  );
  const asked = Number(decodeRequest(request.body)[COUNT_FIELD]);
  return delay(left > 0 ? 0 : 200)(left < asked ? { ...request, body } : request, forward);
};

test('D5: a scan that is killed at 60% resumes near 60%', async () => {
  const chain = new GeneratedChain({ seed: 'killed scan', transactionsPerBlock: 0 });
  chain.reachToday();
  chain.mineUpTo(HEIGHT);
  const relay = await keep(startRelay((await keep(serveChain(chain))).url));
  const status = { nettype: 'fakechain', synchronized: true, version: 16 };
  relay.on(
    /info$/,
    rewriteJson(() => status),
  );
  const endCrawl = relay.on(BLOCKS, crawlNearKill);

  const directory = temporaryDirectory('app');
  const child = spawnScript(join(__dirname, '../support/scanUntilKilled.ts'), [
    directory,
    relay.url,
  ]);
  let progress = { walletId: '', height: 0 };
  child.on('message', (event: typeof progress) => (progress = event));
  await waitFor(() => progress.height >= KILL_HEIGHT);
  // The engine saves by elapsed time, which a busy machine stretches.
  const savedAt = () => statSync(join(directory, 'wallets', progress.walletId, 'scan')).mtimeMs;
  const before = savedAt();
  await waitFor(() => savedAt() > before);
  await endChild(child);
  expect(progress.height).toBeLessThan(0.7 * HEIGHT);

  endCrawl();
  relay.requests.length = 0;
  const app = await keep(openHeadlessApp({ directory, nodeUrl: relay.url }));
  await app.until((state) => selectIsSynced(state, progress.walletId));
  // A request by ids starts at 0.
  const starts = relay.requests
    .filter(({ name }) => BLOCKS.test(name))
    .map(startOf)
    .filter(Boolean);
  expect(Math.min(...starts)).toBeGreaterThan(0.55 * HEIGHT);
  expect(Math.min(...starts)).toBeLessThanOrEqual(progress.height + 10);
});
