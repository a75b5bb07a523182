import type { NodeEngineOptions } from '../../modules/wallet-engine/node/openNodeEngine';
import { BLOCKS, holdUntil } from '../../tools/chain/faults';
import { startRelay, type Relay, type RelayedRequest } from '../../tools/chain/relay';
import type { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { decodeRequest } from '../../tools/generatedChain/portableStorage';
import { serveChain, type ServingOptions } from '../../tools/generatedChain/serveChain';
import { startScanning } from './scanning';

const endings: (() => unknown)[] = [];

afterEach(async () => {
  for (const end of endings.splice(0).reverse()) await end();
});

/** A node for the chain, a relay in front of it and an engine on that, until the test ends. */
export async function scanGenerated(
  chain: GeneratedChain,
  { network, ...options }: ServingOptions & Pick<NodeEngineOptions, 'network'> = {},
) {
  const served = await serveGenerated(chain, options);
  const scanning = await startScanning(served.relay.url, undefined, network);
  endings.push(scanning.stop);
  return Object.assign(scanning, served);
}

/** The node and the relay alone. */
export async function serveGenerated(chain: GeneratedChain, options?: ServingOptions) {
  const node = await serveChain(chain, options);
  const relay = await startRelay(node.url);
  endings.push(node.stop, relay.stop);
  return { node, relay };
}

/** Where a request for blocks by height starts. Other requests have no start. */
export function startOf({ name, body }: RelayedRequest): number | undefined {
  if (!BLOCKS.test(name)) return undefined;
  const request = decodeRequest(body);
  return request.block_ids ? undefined : Number(request.start_height);
}

/** The node's own clock comes back to it, and requests that leave together may arrive in any order. */
export const spelledRequests = ({ requests }: Relay) =>
  requests
    .map(({ path, body }) => `${path} ${body.toString('latin1')}`)
    .map((request) => request.replace(/(pool_info_since.).{8}/s, '$1'))
    .sort();

/** Holds back the requests for ranges that start in [from, to). */
export function holdRanges(relay: Relay, from: number, to: number) {
  const gate = Promise.withResolvers<void>();
  const reached = Promise.withResolvers<void>();
  relay.on(BLOCKS, (request, forward) => {
    const start = startOf(request) ?? -1;
    if (start < from || start >= to) return forward(request);
    reached.resolve();
    return holdUntil(gate.promise)(request, forward);
  });
  return { reached: reached.promise, release: gate.resolve };
}
