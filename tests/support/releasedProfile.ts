import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openLogin } from '../../src/store/network/applyNetwork';
import { readPriceHistory } from '../../src/store/prices/priceHistory';
import { selectAlerts, selectCurrency } from '../../src/store/prices/priceSelectors';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { RegtestNode } from '../../tools/chain/RegtestNode';
import type { Driver } from '../../tools/headless/openDriver';
import made from '../fixtures/0.1.0/made.json';

const FIXTURE = join(__dirname, '../fixtures/0.1.0');
const OPEN_LINK = ['ready', 'reclaiming', 'reclaimUnsure'];

export function copyReleasedProfile(directory: string): string {
  cpSync(join(FIXTURE, 'profile'), directory, { recursive: true });
  return directory;
}

/** A node with the profile's chain, and one block of today on top. */
export async function startReleasedChain(directory: string): Promise<RegtestNode> {
  const node = new RegtestNode(directory);
  await node.startNode();
  for (const line of readFileSync(join(FIXTURE, 'chain.txt'), 'utf8').trim().split('\n')) {
    const [block, ...transactions] = line.split(' ');
    for (const tx_as_hex of transactions) {
      await node.post('/send_raw_transaction', { tx_as_hex, do_sanity_checks: false });
    }
    await node.call('submit_block', [block]);
  }
  await node.mineTo(made.miner, 1);
  return node;
}

const asJson = (value) =>
  JSON.parse(JSON.stringify(value, (_key, it) => (typeof it === 'bigint' ? `${it}` : it)));

/** All that a user can see of a profile, in the form of `shown.json`. */
export async function readProfile(driver: Driver) {
  const { dispatch, getState, services } = driver.app;
  const wallets = [];
  for (const { id, name } of await driver.wallets()) {
    wallets.push({ id, name, ...(await readWallet(driver, id)) });
  }
  const nodes = getState().network.customNodes.map(async (node) => ({
    url: node.url,
    login: await openLogin(services, node),
  }));
  return asJson({
    wallets,
    contacts: await driver.contacts(),
    nodes: await Promise.all(nodes),
    currency: selectCurrency(getState()),
    alerts: selectAlerts(getState()),
    prices: await dispatch(readPriceHistory('EUR', '24H')),
  });
}

async function readWallet(driver: Driver, id: string) {
  const { address, balance, unlocked, accounts, ...wallet } = await driver.read(id);
  const seed = await driver.app.approve(driver.app.dispatch(revealSeed(id)));
  const rows = [];
  for (const { txid, kind, status, effect, memo, recipients, alias, ...row } of wallet.rows) {
    const more = { alias, otherWalletId: row.otherWalletId };
    const key = await driver.transactionKey(id, txid);
    rows.push({ txid, kind, status, effect, memo, recipients, ...more, key });
  }
  const links = [];
  for (const { id: linkId, txid, amount, state, memo } of wallet.links) {
    const url = OPEN_LINK.includes(state) ? await driver.linkUrl(linkId) : null;
    links.push({ id: linkId, txid, amount, state, memo, url });
  }
  const labels = await driver.labels(id);
  return { seed, address, balance, unlocked, accounts, labels, rows, links };
}

/** Leaves out what later releases show in another way than 0.1.0 did. */
export function comparable(profile) {
  const byTxid = (first, second) => first.txid.localeCompare(second.txid);
  const wallets = profile.wallets.map((wallet) => ({
    ...wallet,
    rows: wallet.rows
      // 0.1.0 had no row for a cancellation that no node has.
      .filter(({ kind, status }) => kind !== 'cancel' || status === 'confirmed')
      .map((row) => {
        if (row.txid === made.selfPayment.txid) return { ...row, kind: 'move' };
        // 0.1.0 counted a sweep in doubt as money on its way.
        if (row.kind.endsWith('claim') && row.status === 'checking')
          return { ...row, effect: null };
        if (row.txid !== made.cancelling.txid) return row;
        return { ...row, effect: null, status: row.status.replace('checking', 'cancelling') };
      })
      .sort(byTxid),
    // 0.1.0 kept a second memo on the link, which an edit in History did not reach.
    links: wallet.links
      .map((link) => ({ ...link, memo: link.memo.replace(/^Link before .*/, EDITED_MEMO) }))
      .sort(byTxid),
  }));
  return { ...profile, wallets };
}

export const EDITED_MEMO = 'Link with an edited memo';
