import { describeProblem } from '../../src/i18n/describeProblem';
import { atomicText } from '../../src/monero/amount';
import { hasRow } from '../../src/monero/ledger/digest';
import { toProblem, WalletError } from '../../src/monero/WalletError';
import type { AppStore } from '../../src/store/createStore';
import { selectBalance, selectHead } from '../../src/store/ledger/ledgerSelectors';
import { readCoins } from '../../src/store/ledger/readCoins';
import { askNode } from '../../src/store/sync/checkNode';
import { saveNode } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { nodeInUse } from '../../src/store/network/nodeList';
import { draftFromText, type RestoredDraft } from '../../src/store/restore/draftWallet';
import { chainHeightSeen } from '../../src/store/sync/syncSlice';
import type { AppThunk } from '../../src/store/types';
import { addWallet } from '../../src/store/wallets/manageWallets';
import { selectIsWatchOnly, selectWalletAt } from '../../src/store/wallets/walletSelectors';
import type { ScanOptions } from './scanOptions';
import { syncAll } from './syncAll';

export type ScanLine =
  | { error: string }
  | {
      address: string;
      /** Null for a watch-only wallet, which cannot see its spends. */
      balance?: string | null;
      unlocked?: string;
      received?: string;
      transactions?: number;
      height?: number;
    };

const errorLine = (error: unknown) => ({ error: describeProblem(toProblem(error)) });

/** One line for each wallet, in order. A text's own fault is told before the node's. */
export async function scanWallets(
  store: AppStore,
  texts: string[],
  options: ScanOptions,
): Promise<ScanLine[]> {
  const { dispatch, getState } = store;
  const { derivation, restorePoint, offline } = options;
  // First, so that a height past the tip is refused.
  const nodeFault = offline ? undefined : await dispatch(reachNode(options)).catch(errorLine);

  const drafts: (RestoredDraft | { error: string })[] = [];
  for (const text of texts) {
    try {
      const draft = await dispatch(
        draftFromText(text, { passphrase: '', derivation, restorePoint }),
      );
      drafts.push(nodeFault ?? draft);
    } catch (error) {
      drafts.push(errorLine(error));
    }
  }
  if (offline)
    return drafts.map((draft) => ('error' in draft ? draft : { address: draft.address }));

  // One wallet may be given twice, even as two kinds of seed. Its earliest start counts, and its spend key.
  const walletOf = (address: string) => selectWalletAt(getState(), address);
  const valid = drafts
    .filter((draft) => 'address' in draft)
    .sort((a, b) => a.restoreHeight - b.restoreHeight);
  for (const draft of valid) {
    if (walletOf(draft.address)) continue;
    const { seed } = valid.find((it) => it.address === draft.address && it.seed.spendKey) ?? draft;
    await dispatch(addWallet({ ...draft, seed, name: 'Scan' }));
  }
  const problems = await syncAll(store);

  const lines = drafts.map(async (draft) => {
    if ('error' in draft) return draft;
    const walletId = walletOf(draft.address)?.id ?? '';
    const problem = problems.get(walletId);
    if (problem) return { error: describeProblem(problem) };
    const { total, unlocked } = selectBalance(getState(), walletId);
    const { height } = selectHead(getState(), walletId);
    const { chain } = await dispatch(readCoins(walletId));
    return {
      address: draft.address,
      ...(selectIsWatchOnly(getState(), walletId)
        ? { balance: null, received: atomicText(total) }
        : { balance: atomicText(total), unlocked: atomicText(unlocked) }),
      transactions: chain.filter(hasRow).length,
      height,
    };
  });
  return Promise.all(lines);
}

/** Sets the node and the proxy, and learns the tip without starting the sync loop. */
const reachNode =
  ({ node, proxy }: ScanOptions): AppThunk<Promise<undefined>> =>
  async (dispatch, getState, { config }) => {
    if (proxy) {
      dispatch(proxyChosen(proxy));
      dispatch(torSwitched(true));
    }
    if (node) await dispatch(saveNode(node));
    const url = nodeInUse(getState().network, config)?.url;
    if (!url) throw new WalletError('offline');
    const { height } = await dispatch(askNode({ url, login: node?.login }));
    dispatch(chainHeightSeen(height));
  };
