import { parseNodeUrl } from '../../src/monero/nodeUrl';
import { seedOfKeys } from '../../src/monero/oldWallet/fitKeys';
import { readPickedFiles } from '../../src/monero/oldWallet/walletFiles';
import { WalletError } from '../../src/monero/WalletError';
import { selectContacts } from '../../src/store/contacts/contactsSlice';
import { saveContact } from '../../src/store/contacts/manageContacts';
import { changeAndSave, saveNode } from '../../src/store/network/editNetwork';
import { selectNetwork } from '../../src/store/network/networkSelectors';
import { nodeSelected } from '../../src/store/network/networkSlice';
import { draftFromFile } from '../../src/store/restore/draftFromFile';
import { draftFromText } from '../../src/store/restore/draftWallet';
import { saveDraft } from '../../src/store/restore/saveDraft';
import { lockApp } from '../../src/store/security/keys';
import { eraseApp } from '../../src/store/startApp';
import { rescanWallet } from '../../src/store/sync/rescanWallet';
import { deleteWallet } from '../../src/store/wallets/deleteWallet';
import { selectWallets } from '../../src/store/wallets/walletSelectors';
import { backupVerbs } from './backupVerbs';
import { ledgerVerbs } from './ledgerVerbs';
import { type HeadlessApp, type HeadlessOptions, openHeadlessApp } from './openHeadlessApp';
import { paymentVerbs } from './paymentVerbs';
import { signerVerbs } from './signerVerbs';
import { syncVerbs, whenSettled } from './syncVerbs';

export interface DriverOptions extends HeadlessOptions {
  pollMs?: number;
}

export type Driver = Awaited<ReturnType<typeof openDriver>>;

/**
 * The app without screens, in a user's verbs. Amounts are `bigint`, every call may be awaited, and a
 * refusal rejects with the `WalletError`. The same directory again is a restart.
 */
export async function openDriver({ pollMs, config, ...options }: DriverOptions) {
  const app = await openHeadlessApp({
    ...options,
    config: pollMs === undefined ? config : { ...config, pollMs },
  });
  await whenSettled(app);
  return {
    /** For what is no matter of the ledger: settings, the network, and faults in a service. */
    app,
    ...walletVerbs(app),
    ...phoneVerbs(app),
    ...syncVerbs(app),
    ...signerVerbs(app),
    ...ledgerVerbs(app),
    ...backupVerbs(app),
    ...paymentVerbs(app, { taps: 1 }),
    /** The same verbs, with a double tap on Continue and on Confirm. */
    twice: paymentVerbs(app, { taps: 2 }),
  };
}

interface RestoreOptions {
  name?: string;
  /** A height or a date. */
  from?: number | string;
  passphrase?: string;
}

function walletVerbs(app: HeadlessApp) {
  const { dispatch, getState } = app;
  const wallets = () => selectWallets(getState()).map(({ id, name }) => ({ id, name }));
  const nextName = () => `Wallet ${wallets().length + 1}`;
  return {
    wallets,
    async restore(
      text: string,
      { name = nextName(), from = '', passphrase = '' }: RestoreOptions = {},
    ) {
      const options = { passphrase, derivation: 'direct', restorePoint: `${from}` } as const;
      return (await dispatch(saveDraft(await dispatch(draftFromText(text, options)), name))).id;
    },
    /** The contents of a `.keys` file, of it and its cache, or of a zip. */
    async restoreFile(
      files: Uint8Array[],
      password: string,
      { name = nextName(), from = '' }: RestoreOptions = {},
    ) {
      const picked = readPickedFiles(files);
      if (picked.form === 'text') throw new WalletError('walletFileUnknown');
      const draft = await dispatch(draftFromFile(picked.file, password, `${from}`));
      return (await dispatch(saveDraft(draft, name))).id;
    },
    /** A new wallet, scanned from exactly this height. */
    create: async ({ name = nextName(), from = 0 } = {}) =>
      (await app.addWallet({ name, restoreHeight: from })).id,
    /** For a wallet that a `monero-wallet-rpc` or a generated chain also knows. It has no words. */
    async addSpendKey(spendKey: string, { name = nextName(), from = 0 } = {}) {
      const seed = seedOfKeys(spendKey);
      return (await app.addWallet({ name, seed, restoreHeight: from })).id;
    },
    rescan: (id: string, from: number | null = null) => dispatch(rescanWallet(id, from)),
    deleteWallet: async (id: string) => void (await app.approve(dispatch(deleteWallet(id)))),
  };
}

function phoneVerbs({ dispatch, getState, services, unlock, stop }: HeadlessApp) {
  return {
    unlock,
    stop,
    lock: () => dispatch(lockApp()),
    erase: () => dispatch(eraseApp()),
    addContact: (name: string, address: string) =>
      dispatch(saveContact({ name, destination: address })),
    contacts: () =>
      selectContacts(getState()).map(({ name, destination }) => ({ name, address: destination })),
    async useNode(address: string) {
      const node = parseNodeUrl(address);
      const isSaved = selectNetwork(getState()).customNodes.some(({ url }) => url === node.url);
      await dispatch(isSaved ? changeAndSave(nodeSelected(node.url)) : saveNode(node));
    },
    /** Sets the app's clock forward, until it restarts. */
    passTime(milliseconds: number) {
      const { clock } = services;
      services.clock = {
        ...clock,
        now: () => clock.now() + milliseconds,
        elapsed: () => clock.elapsed() + milliseconds,
      };
    },
  };
}
