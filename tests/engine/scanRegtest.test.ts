import { startChain, type Chain } from '../../tools/chain/Chain';
import type { RpcWallet } from '../../tools/chain/RpcWallet';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { expectTruth, readTruth, startScanning, type ScanningEngine } from '../support/scanning';

const XMR = 10n ** 12n;

let chain: Chain;
let wallet2: RpcWallet;
let scan: ScanningEngine;

beforeAll(async () => {
  chain = await startChain({ program: await buildMoneroProgram('monerod') });
  wallet2 = await chain.wallet();
  scan = await startScanning(chain.url);
});

afterAll(async () => {
  scan.stop();
  await chain.stop();
});

test('finds what plain wallet2 finds on a real chain: live, locked, and in a restore', async () => {
  const keys = { spendKey: await wallet2.secret('spend_key') };
  await scan.add('locked', keys);
  await scan.engine.lockWallets();
  await scan.add('live', keys);
  const sync = () => scan.sync('live', 'locked');
  const poolIds = async () => (await scan.read('live')).pool.map(({ txid }) => txid);
  const newAddress = async (method: string) =>
    (await wallet2.call<{ address: string }>(method)).address;

  // Several subaddresses in one transaction give it additional keys.
  const addresses = [
    wallet2.address,
    await newAddress('create_address'),
    await newAddress('create_account'),
  ];
  const funding = await chain.payMany(addresses.map((address) => ({ address, amount: 2n * XMR })));
  await sync();
  expect(await poolIds()).toEqual([funding]);
  await chain.mine(1, wallet2.address);
  await chain.mine(9);
  await sync();
  expect(await poolIds()).toEqual([]);

  const { txid: spend } = await wallet2.transfer([{ address: chain.faucetAddress, amount: XMR }]);
  await sync();
  expect(await poolIds()).toEqual([spend]);
  await wallet2.call('sweep_all', { address: chain.faucetAddress, account_index: 1, priority: 1 });
  await chain.mine(2);
  await sync();
  await expectTruth(scan, 'live', await readTruth(wallet2));

  // Both spends return to the pool, and are mined again.
  await chain.popBlocks(2);
  await chain.mine(3);
  await sync();
  const truth = await readTruth(wallet2);
  expect(truth.outputs.filter(({ spent }) => spent).length).toBeGreaterThanOrEqual(2);
  await scan.add('restored', keys);
  await scan.sync('restored');
  await scan.unlock('locked');
  for (const id of ['live', 'locked', 'restored']) await expectTruth(scan, id, truth);
  expect(await poolIds()).toEqual([]);
});
