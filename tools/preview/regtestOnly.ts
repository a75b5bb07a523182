import { WalletError } from '../../src/monero/WalletError';
import type { WalletEngine } from '../../src/services/engine/WalletEngine';

/**
 * Keeps an engine off real money. In regtest mode it dials only loopback, but a mainnet node may
 * run there too, so no blocks or payments pass until the chosen node has said that it is regtest.
 */
export function regtestOnly(engine: WalletEngine): WalletEngine {
  const regtestNodes = new Set<string>();
  let chosenUrl: string | undefined;

  const probeNode: WalletEngine['probeNode'] = async (params) => {
    const url = params.node?.url ?? chosenUrl;
    const status = await engine.probeNode(params);
    if (url && status.network === 'fakechain') regtestNodes.add(url);
    return status;
  };

  const guard =
    <Params, Result>(call: (params: Params) => Promise<Result>) =>
    async (params: Params) => {
      // A loop, since the choice can change while the probe is out.
      while (chosenUrl && !regtestNodes.has(chosenUrl)) {
        if ((await probeNode({})).network !== 'fakechain') throw new WalletError('notLoopback');
      }
      return call(params);
    };

  return {
    ...engine,
    setNetwork(params) {
      chosenUrl = params.node?.url;
      return engine.setNetwork(params);
    },
    probeNode,
    sync: guard(engine.sync),
    quoteFees: guard(engine.quoteFees),
    buildPayment: guard(engine.buildPayment),
    broadcast: guard(engine.broadcast),
  };
}
