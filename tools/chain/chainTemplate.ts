import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cachedDirectory } from '../support/cacheDirectory';
import { RegtestNode } from './RegtestNode';
import { RpcWallet } from './RpcWallet';

/** Mined coins unlock after 60 blocks, which leaves 140 outputs to spend and to serve as decoys. */
export const TEMPLATE_HEIGHT = 200;

export const FAUCET_FOLDER = 'faucet';
export const FAUCET_ADDRESS_FILE = 'faucet-address';

/** A node's folder with a mined chain and the synced wallet that owns its coins. Copy it to use it. */
export function chainTemplate(): Promise<string> {
  return cachedDirectory(`chain-${TEMPLATE_HEIGHT}`, async (directory) => {
    const node = new RegtestNode(directory);
    await node.startNode();
    mkdirSync(join(directory, FAUCET_FOLDER));
    const faucet = await RpcWallet.start(join(directory, FAUCET_FOLDER), node.url);
    try {
      await faucet.create();
      await node.mineTo(faucet.address, TEMPLATE_HEIGHT - 1);
      await faucet.refresh();
      await faucet.call('store');
      writeFileSync(join(directory, FAUCET_ADDRESS_FILE), faucet.address);
    } finally {
      await Promise.all([faucet.stop(), node.stopNode()]);
    }
  });
}
