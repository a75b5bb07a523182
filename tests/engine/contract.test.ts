import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { startChain, type Chain } from '../../tools/chain/Chain';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { describeEngineContract } from '../support/engineContract';

const directory = temporaryDirectory('contract');
let chain: Chain;
let engine: Awaited<ReturnType<typeof openNodeEngine>> | undefined;

beforeAll(async () => {
  chain = await startChain();
});

afterAll(async () => {
  engine?.close();
  await chain.stop();
  removeDirectory(directory);
});

describeEngineContract(() => ({
  nodeUrl: chain.url,
  async restart() {
    engine?.close();
    return (engine = await openNodeEngine({ directory, regtest: true }));
  },
  height: () => chain.height(),
  pay: (address, amount) => chain.pay(address, amount),
  mine: (blocks) => chain.mine(blocks),
  popBlocks: (count) => chain.popBlocks(count),
}));
