import { startChain } from '../chain/Chain';
import { buildMoneroProgram } from '../engine/buildMonero';
import { freePort, LOOPBACK } from '../support/loopback';

export type PublicNode = Awaited<ReturnType<typeof startPublicNode>>;

/**
 * The pinned `monerod` as the public meets it: restricted, with bans on, and with three connections
 * for an address. `chain` is its operator's port.
 */
export async function startPublicNode({ tls = false } = {}) {
  const port = await freePort();
  const options = {
    program: await buildMoneroProgram('monerod'),
    bans: true,
    flags: [
      `--rpc-restricted-bind-ip=${LOOPBACK}`,
      `--rpc-restricted-bind-port=${port}`,
      '--rpc-max-connections-per-private-ip=3',
      '--log-level=0,daemon.rpc:DEBUG',
      ...(tls ? ['--rpc-ssl=autodetect'] : []),
    ],
  };
  const chain = await startChain(options);
  return {
    chain,
    port,
    url: `${tls ? 'https' : 'http'}://${LOOPBACK}:${port}`,
    /** How many requests it has counted towards a ban. */
    scoredRequests: () => chain.log().match(/fail score=/g)?.length ?? 0,
    bans: async () => (await chain.call<{ bans?: object[] }>('get_bans')).bans ?? [],
    async restart() {
      await chain.stopNode();
      await chain.startNode(options);
    },
    stop: () => chain.stop(),
  };
}
