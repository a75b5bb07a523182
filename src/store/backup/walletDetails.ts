// What a backup knows of the wallets themselves: their names, their order and where their scans start.
import type { WalletPart } from '../../monero/backup/contents';
import { readLedger } from '../ledger/changeLedger';
import { inQueue } from '../queues';
import { rescanWallet, restartScan } from '../sync/rescanWallet';
import type { AppThunk } from '../types';
import { updateWallet, walletNamer } from '../wallets/manageWallets';
import type { Wallet } from '../wallets/Wallet';
import { selectWallet, selectWallets } from '../wallets/walletSelectors';

/** A name that was typed while restoring is no edit, so the older wallet's stands. */
function takesName(ours: Wallet, theirs: WalletPart): boolean {
  const later = (theirs.renamedAt ?? 0) - (ours.renamedAt ?? 0);
  return later === 0 ? theirs.createdAt < ours.createdAt : later > 0;
}

export const mergeNames =
  (parts: ReadonlyMap<string, WalletPart>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const wallets = selectWallets(getState());
    const keepingName = wallets.filter((wallet) => {
      const part = parts.get(wallet.id);
      return !part || !takesName(wallet, part);
    });
    const distinctName = walletNamer(keepingName);
    for (const wallet of wallets) {
      const part = parts.get(wallet.id);
      if (!part) continue;
      const { name, renamedAt, createdAt, addressesUnknown } = part;
      await dispatch(
        updateWallet(wallet.id, {
          ...(!keepingName.includes(wallet) && { name: distinctName(name), renamedAt }),
          addressesUnknown: wallet.addressesUnknown && addressesUnknown,
          createdAt: Math.min(createdAt, wallet.createdAt),
        }),
      );
    }
  };

/**
 * The earlier start wins, since a late one hides money. A later one counts only where the wallet was
 * made at that height, and then spares the scan of all that lies before.
 */
export const mergeStart =
  (walletId: string, { restoreHeight, isStartCertain }: WalletPart): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const wallet = () => selectWallet(getState(), walletId);
    if (wallet()?.startCheck === 'certain') return;
    if (restoreHeight < (wallet()?.restoreHeight ?? 0)) {
      await dispatch(rescanWallet(walletId, restoreHeight));
    }
    if (!isStartCertain) return;

    await inQueue(services, 'scan starts', async () => {
      const { scanned, firstHeight } = await dispatch(
        readLedger(walletId, async ({ facts: { head } }, records) => ({
          scanned: head.height,
          firstHeight: (await records.readChain(0, Math.min(head.count, 1)))[0]?.height ?? Infinity,
        })),
      );
      if (firstHeight < restoreHeight) return;
      const skips = Math.max(scanned, wallet()?.restoreHeight ?? 0) < restoreHeight;
      if (skips || wallet()?.startCheck === 'rescan') {
        await dispatch(updateWallet(walletId, { restoreHeight, startCheck: 'rescan' }));
        await dispatch(restartScan(walletId, restoreHeight, false));
      }
      await dispatch(updateWallet(walletId, { restoreHeight, startCheck: 'certain' }));
    });
  };
