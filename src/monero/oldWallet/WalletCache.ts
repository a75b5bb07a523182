import { LOOKAHEAD, type Lookahead } from '../ledger/addressBook';
import type { SubaddressIndex } from '../ledger/facts';
import type { Recipient } from '../ledger/Payment';
import { WalletError } from '../WalletError';

type ByTxid<Value> = [txid: string, value: Value][];

/** What another wallet's cache holds, and the chain cannot give back. A secret. */
export interface WalletCache {
  notes: ByTxid<string>;
  recipients: ByTxid<Recipient[]>;
  transactionKeys: ByTxid<string>;
  contacts: { name: string; destination: string }[];
  /** By account and index, for each subaddress that was made. The first names its account. */
  labels: string[][];
  /** In the order of their first payments. */
  paid: SubaddressIndex[];
  /** Key images. */
  frozen: string[];
  /** Of the first payment. */
  firstHeight: number | null;
  /** Where Feather keeps its Polyseed. Otherwise empty. */
  seed: { words: string; passphrase: string };
}

/** What Monero's wallets call an account that the user has not named. */
const DEFAULT_NAMES = ['Primary account', '(Untitled account)', 'Untitled account', 'Untitled'];

/** Each takes about 40 bytes of memory. */
const MOST_WATCHED = 1_000_000;

/** Every subaddress that the old wallet made. The label at index 0 is the account's name. */
export function subaddressesIn({ labels }: Pick<WalletCache, 'labels'>) {
  return labels.flatMap((ofAccount, account) =>
    ofAccount.map((text, index) => {
      const label = text.trim();
      return { account, index, label: index === 0 && DEFAULT_NAMES.includes(label) ? '' : label };
    }),
  );
}

/**
 * How far a scan must look to find all that the old wallet would, or undefined if the usual will do.
 * That wallet knew each address that it had made, however many before it stayed unpaid.
 */
export function lookaheadFor(own: Lookahead, cache: WalletCache | null): Lookahead | undefined {
  let accounts = own.accounts > LOOKAHEAD.accounts ? own.accounts : 1;
  let indices = Math.max(own.indices, LOOKAHEAD.indices);
  let lastAccount = 0;
  const lastIndex = new Map<number, number>();
  const reach = ({ account, index }: SubaddressIndex) => {
    accounts = Math.max(accounts, account - lastAccount + 1);
    indices = Math.max(indices, index - (lastIndex.get(account) ?? 0) + 1);
  };
  for (const paid of cache?.paid ?? []) {
    reach(paid);
    lastAccount = Math.max(lastAccount, paid.account);
    lastIndex.set(paid.account, Math.max(lastIndex.get(paid.account) ?? 0, paid.index));
  }
  cache?.labels.forEach(({ length }, account) => reach({ account, index: length - 1 }));

  if ((lastAccount + accounts) * indices > MOST_WATCHED) {
    throw new WalletError('walletTooManyAddresses');
  }
  if (accounts <= LOOKAHEAD.accounts && indices === LOOKAHEAD.indices) return undefined;
  const affordable = Math.floor(MOST_WATCHED / indices) - lastAccount;
  return { accounts: Math.max(accounts, Math.min(LOOKAHEAD.accounts, affordable)), indices };
}

/** As far as both look, as long as memory allows. */
export function widest(first: Lookahead, second: Lookahead): Lookahead {
  const indices = Math.min(Math.max(first.indices, second.indices), MOST_WATCHED);
  const accounts = Math.max(first.accounts, second.accounts);
  return { accounts: Math.min(accounts, Math.floor(MOST_WATCHED / indices)), indices };
}
