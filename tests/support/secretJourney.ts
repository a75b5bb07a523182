import { parseClaimLink } from '../../src/monero/link/claimLink';
import { backupKeyOf, openBackup } from '../../src/store/backup/backupFile';
import { saveNode } from '../../src/store/network/editNetwork';
import { saveSettings } from '../../src/store/persistence';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { openPassword, readWalletRecord } from '../../src/store/wallets/walletRecord';
import { startChain } from '../../tools/chain/Chain';
import { openDriver } from '../../tools/headless/openDriver';
import { HEADLESS_PIN } from '../../tools/headless/openHeadlessApp';
import { waitFor } from '../../tools/support/waitFor';
import { phraseSecrets } from './findLeaks';
import { xmr } from './xmr';

// Uses every feature that keeps something, in a process of its own, so that all it prints is seen.
async function main(directory: string) {
  const chain = await startChain();
  const copy = await chain.wallet();
  const driver = await openDriver({ directory, nodeUrl: chain.url, locked: true });
  const { app } = driver;
  const { dispatch, getState, services } = app;
  const states = new Set();
  app.store.subscribe(() => states.add(JSON.stringify(getState())));
  await driver.unlock();

  const typed = {
    walletName: 'Rainy day savings',
    contact: 'Augusta the landlady',
    label: 'Invoice for the bakery',
    memo: 'Deposit for the flat',
    linkMemo: 'Birthday present',
  };
  const nodePassword = 'sesame-for-my-node';
  const words = await copy.secret('mnemonic');
  const otherId = await driver.create({ name: 'Spending' });
  const walletId = await driver.restore(words, { name: typed.walletName });

  const subaddress = await driver.newAddress(walletId, typed.label);
  await driver.addContact(typed.contact, chain.faucetAddress);
  const login = { username: 'me', password: nodePassword };
  await chain.fund(subaddress, xmr('1'), xmr('1'), xmr('1'));
  await driver.syncTo(await chain.height());

  const amount = xmr('0.1');
  const to = [{ address: chain.faucetAddress, amount }];
  const { txid } = await driver.review(walletId, { to, memo: typed.memo });
  await driver.confirm();
  await driver.reviewTransfer(walletId, otherId, amount, typed.memo);
  await driver.confirm();
  await driver.reviewLink(walletId, amount, typed.linkMemo);
  await driver.confirm();
  await chain.mine(10);
  const link = await waitFor(() => driver.links(walletId).find(({ state }) => state === 'ready'));
  const linkUrl = await driver.linkUrl(link.id);
  await driver.openLink(linkUrl);
  await driver.reviewClaim(otherId, linkUrl);
  await driver.confirm();

  await driver.lock();
  await driver.unlock();
  await driver.syncTo(await chain.mine(10));
  await dispatch(saveNode({ url: 'http://127.0.0.1:1', login }));
  await dispatch(saveSettings());

  const backup = await driver.backUp();
  await driver.importBackup(backup);
  const key = backupKeyOf({ spendKey: await copy.secret('spend_key') });
  const opened = await openBackup(services, backup, new Map([[walletId, key]]));

  const created = await app.approve(dispatch(revealSeed(otherId)));
  const record = await readWalletRecord(services, walletId);
  const secrets = {
    ...phraseSecrets('restored seed', words.split(' ')),
    ...phraseSecrets('created seed', created.words),
    createdSpendKey: created.spendKey,
    spendKey: await copy.secret('spend_key'),
    viewKey: await copy.secret('view_key'),
    password: await openPassword(services, record),
    syncPassword: record.syncPassword,
    transactionKey: await driver.transactionKey(walletId, txid),
    linkSecret: parseClaimLink(linkUrl).secret,
    linkCode: linkUrl.split('#')[1],
    pin: HEADLESS_PIN,
    nodePassword,
  };
  const shown = { ...typed, address: copy.address, subaddress, txid };
  await driver.stop();
  await chain.stop();
  return {
    secrets,
    shown: { ...shown, recipient: chain.faucetAddress },
    states: [...states],
    backup: `${Buffer.from(backup)}`,
    openedBackup: JSON.stringify([opened.shared, ...opened.parts]),
  };
}

void main(process.argv[2]).then((result) => process.send(result, () => process.exit(0)));
