import { DEEPEST_REORG } from '../../monero/chain';
import { editTime } from '../../monero/editTime';
import {
  entriesAfter,
  indexKey,
  isFree,
  isReceiving,
  LOOKAHEAD,
  MAX_LABEL_LENGTH,
  withSubaddresses,
} from '../../monero/ledger/addressBook';
import type {
  ChainTransaction,
  Request,
  Subaddress,
  SubaddressIndex,
} from '../../monero/ledger/facts';
import { checkMemo } from '../../monero/ledger/memo';
import { takingsIn, withRequest } from '../../monero/ledger/requests';
import { WalletError } from '../../monero/WalletError';
import { changeLedger, readLedger } from '../ledger/changeLedger';
import { withAddresses } from '../ledger/readChainChanges';
import type { AppThunk } from '../types';

export type RequestFields = Omit<Request, 'height'>;

/**
 * Stores or, with null, removes the request of a subaddress, and has another ready for the next payer.
 * An address that was paid takes no new request, since that payment would count for it. Resolves to
 * the index that has it.
 */
export const setRequest =
  (
    walletId: string,
    at: SubaddressIndex,
    fields: RequestFields | null,
  ): AppThunk<Promise<number>> =>
  async (dispatch, _getState, services) => {
    let { index } = at;
    await dispatch(
      changeLedger(walletId, async ({ facts }) => {
        const book = facts.subaddresses;
        const entry =
          book.find((it) => indexKey(it) === indexKey(at) && !(fields && it.used)) ??
          newestFree(book, at.account);
        index = entry.index;
        if (!fields && !entry.request) return null;
        const request = fields && {
          ...fields,
          description: checkMemo(fields.description, MAX_LABEL_LENGTH),
          height: facts.head.height,
        };
        const editedAt = editTime(services.clock.now(), entry.editedAt);
        const changed = { ...withRequest(entry, request), editedAt };
        const ready = entriesAfter(
          { ...facts, subaddresses: withSubaddresses(book, [changed]) },
          [],
        );
        return { subaddresses: await withAddresses(services, walletId, [changed, ...ready]) };
      }),
    );
    return index;
  };

function newestFree(book: readonly Subaddress[], account: number): Subaddress {
  const entry = book.filter((it) => isReceiving(it, account) && isFree(it)).at(-1);
  if (!entry) throw new WalletError('subaddressGap', { limit: LOOKAHEAD.indices - 1 });
  return entry;
}

/** What came to each subaddress since a request was made at `height`. It reads back no further. */
export const readTakings = (walletId: string, height: number) =>
  readLedger(walletId, async ({ facts: { head }, coming, leaving }, records) => {
    let chain: ChainTransaction[] = [];
    const reachesBack = () => (chain[0]?.height ?? Infinity) < height - DEEPEST_REORG;
    for (let span = 16; chain.length < head.count && !reachesBack(); span *= 4) {
      chain = await records.readChain(Math.max(head.count - span, 0), head.count);
    }
    return takingsIn(chain.concat(coming, leaving), head);
  });
