import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { startChain, type Chain } from '../../tools/chain/Chain';
import { EVERYTHING, stall } from '../../tools/chain/faults';
import { type Relay, startRelay } from '../../tools/chain/relay';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { describeEngineContract } from '../support/engineContract';

const directory = temporaryDirectory('contract');
let chain: Chain;
let relay: Relay;
let engine: Awaited<ReturnType<typeof openNodeEngine>> | undefined;

beforeAll(async () => {
  chain = await startChain();
  relay = await startRelay(chain.url);
});

afterAll(async () => {
  engine?.close();
  await Promise.all([relay.stop(), chain.stop()]);
  removeDirectory(directory);
});

describeEngineContract(() => ({
  nodeUrl: relay.url,
  async restart() {
    engine?.close();
    return (engine = await openNodeEngine({ directory, regtest: true }));
  },
  height: () => chain.height(),
  pay: (address, amount) => chain.pay(address, amount),
  mine: (blocks) => chain.mine(blocks),
  popBlocks: (count) => chain.popBlocks(count),
  stallNode: () => relay.on(EVERYTHING, stall()),
}));
