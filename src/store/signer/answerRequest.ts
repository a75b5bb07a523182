// The offline phone's half.
import { refuseAbsurdFee, type SignerRequest } from '../../monero/signer/request';
import { hasCode, WalletError } from '../../monero/WalletError';
import { requestApproval } from '../security/approval';
import type { AppThunk } from '../types';
import { openWallets } from '../wallets/openWallets';
import { selectWallets } from '../wallets/walletSelectors';

/** Only `readRequest` makes one, so that nothing is signed that was not shown. */
export interface ReadRequest {
  readonly walletId: string;
  readonly file: string;
  readonly request: SignerRequest;
}

/** It finds the wallet that the request is for. */
export const readRequest =
  (file: string): AppThunk<Promise<ReadRequest>> =>
  async (dispatch, getState, { engine, config }) => {
    await dispatch(openWallets());
    for (const { id: walletId } of selectWallets(getState())) {
      const request = await engine.readRequest({ walletId, file }).catch((error: unknown) => {
        if (!hasCode(error, 'signerOtherWallet', 'walletNotOpen')) throw error;
      });
      if (request)
        return { walletId, file, request: refuseAbsurdFee(request, config.usualFeeRate) };
    }
    throw new WalletError('signerOtherWallet');
  };

/** Asks for the PIN. Null when it was not given. */
export const answerRequest =
  ({ walletId, file, request }: ReadRequest): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { engine }) => {
    if (!(await dispatch(requestApproval(request.kind === 'payment' ? 'pay' : 'reveal'))))
      return null;
    await dispatch(openWallets());
    return (await engine.answerRequest({ walletId, file })).file;
  };
