import { describeEngineContract } from '../../engineContract';
import { createMemoryEngine } from './createMemoryEngine';

const { node, files } = createMemoryEngine();
node.blockTime = Date.now() / 1000;

describeEngineContract(() => ({
  nodeUrl: 'http://node.test:18081',
  restart: () => createMemoryEngine(node, files),
  height: () => node.height,
  pay: (address, amount) => node.pay(address, amount),
  mine: (blocks) => node.mine(blocks),
  popBlocks: (count) => node.popBlocks(count),
  stallNode() {
    const gate = Promise.withResolvers();
    node.scanGate = node.buildGate = gate.promise;
    return gate.resolve;
  },
}));
