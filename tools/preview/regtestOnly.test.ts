import { createMemoryEngine } from '../../tests/support/fakes/engine/createMemoryEngine';
import { regtestOnly } from './regtestOnly';

test('no blocks or payments pass to a node that is not regtest, even after one that was', async () => {
  const inner = createMemoryEngine();
  const engine = regtestOnly(inner);
  await engine.setNetwork({ node: { url: 'http://regtest.test' }, proxy: null });
  await engine.sync({ walletIds: [] });

  inner.node.status.network = 'mainnet';
  await engine.setNetwork({ node: { url: 'http://mainnet.test' }, proxy: null });
  await engine.probeNode({});
  for (const call of ['sync', 'buildPayment', 'broadcast']) {
    await expect(engine[call]({ walletIds: [] })).rejects.toMatchObject({ code: 'notLoopback' });
  }
});
