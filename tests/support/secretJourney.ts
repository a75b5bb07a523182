import { formatClaimLink } from '../../src/monero/link/claimLink';
import { parsePhrase } from '../../src/monero/seed/readPhrase';
import { saveContact } from '../../src/store/contacts/manageContacts';
import { checkClaim, openClaimLink, prepareClaim } from '../../src/store/links/claimLink';
import { readClaimLink } from '../../src/store/links/linkRecords';
import { selectLinks } from '../../src/store/links/linkSelectors';
import { prepareLink } from '../../src/store/links/prepareLink';
import { saveNode } from '../../src/store/network/editNetwork';
import { preparePayment, prepareTransfer } from '../../src/store/payments/preparePayment';
import { readTransactionKey } from '../../src/store/payments/readTransactionKey';
import { saveSettings } from '../../src/store/persistence';
import { labelSubaddress, newSubaddress } from '../../src/store/receive/subaddresses';
import { draftRestoredWallet, loadWordLists } from '../../src/store/restore/draftWallet';
import { lockApp } from '../../src/store/security/keys';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { openPassword, readWalletRecord } from '../../src/store/wallets/walletRecord';
import { startChain } from '../../tools/chain/Chain';
import { HEADLESS_PIN } from '../../tools/headless/openHeadlessApp';
import { phraseSecrets } from './findLeaks';
import { openPayingApp } from './payingApp';
import { xmr } from './xmr';

// Uses every feature that keeps something, in a process of its own, so that all it prints is seen.
async function main(directory: string) {
  const chain = await startChain();
  const copy = await chain.wallet();
  const app = await openPayingApp({ directory, nodeUrl: chain.url, locked: true });
  const { dispatch, getState, services } = app;
  const states = new Set();
  app.store.subscribe(() => states.add(JSON.stringify(getState())));
  await app.unlock();

  const typed = {
    walletName: 'Rainy day savings',
    contact: 'Augusta the landlady',
    label: 'Invoice for the bakery',
    memo: 'Deposit for the flat',
    linkMemo: 'Birthday present',
  };
  const nodePassword = 'sesame-for-my-node';
  const words = await copy.secret('mnemonic');
  const phrase = parsePhrase(words, await dispatch(loadWordLists()));
  const options = { passphrase: '', derivation: 'direct', restorePoint: '' };
  const { seed } = await dispatch(draftRestoredWallet(phrase, options));
  const other = await app.addWallet({ name: 'Spending' });
  const { id: walletId, address } = await app.addWallet({ name: typed.walletName, seed });

  const subaddress = await dispatch(newSubaddress(walletId));
  await dispatch(labelSubaddress(walletId, subaddress, typed.label));
  await dispatch(saveContact({ name: typed.contact, destination: chain.faucetAddress }));
  const login = { username: 'me', password: nodePassword };
  await chain.fund(subaddress.address, xmr('1'), xmr('1'), xmr('1'));
  await app.syncTo(await chain.height());

  const order = { walletId, account: 0, amount: `${xmr('0.1')}`, memo: typed.memo };
  await dispatch(preparePayment({ ...order, address: chain.faucetAddress }));
  const { txid } = app.reviewed().attempt;
  await app.confirm();
  await dispatch(prepareTransfer({ ...order, targetWalletId: other.id }));
  await app.confirm();
  await dispatch(prepareLink({ ...order, memo: typed.linkMemo }));
  await app.confirm();
  await chain.mine(10);
  const { id: linkId } = await app.until((state) =>
    selectLinks(state, walletId).find((link) => link.state === 'ready'),
  );
  const link = await dispatch(readClaimLink(linkId));
  const linkUrl = formatClaimLink(link, services.config);
  dispatch(openClaimLink(linkUrl));
  await dispatch(checkClaim());
  await dispatch(prepareClaim(other.id));
  await app.confirm();

  await dispatch(lockApp());
  await app.unlock();
  await app.syncTo(await chain.mine(10));
  await dispatch(saveNode({ url: 'http://127.0.0.1:1', login }));
  await dispatch(saveSettings());

  const created = await app.approve(dispatch(revealSeed(other.id)));
  const record = await readWalletRecord(services, walletId);
  const secrets = {
    ...phraseSecrets('restored seed', words.split(' ')),
    ...phraseSecrets('created seed', created.words),
    createdSpendKey: created.spendKey,
    spendKey: await copy.secret('spend_key'),
    viewKey: await copy.secret('view_key'),
    password: await openPassword(services, record),
    syncPassword: record.syncPassword,
    transactionKey: await dispatch(readTransactionKey(walletId, txid)),
    linkSecret: link.secret,
    linkCode: linkUrl.split('#')[1],
    pin: HEADLESS_PIN,
    nodePassword,
  };
  const shown = { ...typed, address, subaddress: subaddress.address, txid };
  await app.stop();
  await chain.stop();
  return { secrets, shown: { ...shown, recipient: chain.faucetAddress }, states: [...states] };
}

void main(process.argv[2]).then((result) => process.send(result, () => process.exit(0)));
