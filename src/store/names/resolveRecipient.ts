import { dnsNameOf, looksLikeAlias, parseAlias, type Alias } from '../../monero/openAlias/alias';
import { readAliasRecords } from '../../monero/openAlias/records';
import { parsePaymentRequest, type PaymentRequest } from '../../monero/uri';
import { WalletError } from '../../monero/WalletError';
import { requireNetwork } from '../network/applyNetwork';
import type { AppThunk } from '../types';
import { selectTorResolvers } from './namesSlice';

/**
 * Whom a typed address, URI or name pays. Call it once for each payment, on Continue: nothing is
 * cached, and a half-typed name must not reach a resolver. `alias` is set only if DNSSEC validated.
 */
export const resolveRecipient =
  (text: string): AppThunk<Promise<PaymentRequest & { alias?: Alias }>> =>
  async (dispatch, getState, { resolver }) => {
    if (!looksLikeAlias(text)) return parsePaymentRequest(text);
    const alias = parseAlias(text);
    await dispatch(requireNetwork());
    const answer = await resolver.lookUp(dnsNameOf(alias), selectTorResolvers(getState()));
    if (!answer.validated) throw new WalletError('nameNotVerified');
    return { ...readAliasRecords(answer.records), alias };
  };
