import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { type Address, parseAddress } from '../../monero/address';
import { parseProof, parseSignature, type PaymentProof } from '../../monero/proofText';
import { WalletError } from '../../monero/WalletError';
import type { PaymentVerdict } from '../../services/engine/proofCalls';
import { requireNetwork } from '../network/applyNetwork';
import { readTransactionKey } from '../payments/readTransactionKey';
import { requestApproval } from '../security/approval';
import type { AppThunk } from '../types';

/** A message is never tidied: a signature is of its exact bytes. */
const hexOf = (message: string) => bytesToHex(utf8ToBytes(message));

/** One proof for each address, so that none tells of another recipient. Null if the user declines. */
export const provePayment =
  (
    walletId: string,
    txid: string,
    addresses: Address[],
  ): AppThunk<Promise<PaymentProof[] | null>> =>
  async (dispatch, _getState, { engine }) => {
    if (!(await dispatch(requestApproval('prove')))) return null;
    const transactionKeys = (await dispatch(readTransactionKey(walletId, txid)))?.match(/.{64}/g);
    if (!transactionKeys) throw new WalletError('proofNoKey');
    return Promise.all(
      addresses.map(async (address) => ({
        txid,
        address,
        ...(await engine.provePayment({ txid, address, message: '', transactionKeys })),
      })),
    );
  };

export type ProvenPayment = PaymentProof & Extract<PaymentVerdict, { verdict: 'valid' }>;

/** Rejects unless the proof holds and the address was paid. */
export const checkProof =
  (text: string, message: string): AppThunk<Promise<ProvenPayment>> =>
  async (dispatch, _getState, { engine }) => {
    const proof = parseProof(text);
    await dispatch(requireNetwork());
    const answer = await engine.checkPayment({ ...proof, message: hexOf(message) });
    if (answer.verdict !== 'valid') {
      throw new WalletError(answer.verdict === 'invalid' ? 'proofInvalid' : 'proofUnknown');
    }
    if (answer.received === '0') throw new WalletError('proofNothingPaid');
    return { ...proof, ...answer };
  };

/** Null if the user declines. */
export const signMessage =
  (walletId: string, addressText: string, message: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { engine }) => {
    const address = parseAddress(addressText);
    if (message === '') throw new WalletError('messageMissing');
    if (!(await dispatch(requestApproval('prove')))) return null;
    const { signature } = await engine.signMessage({ walletId, address, message: hexOf(message) });
    if (signature === null) throw new WalletError('signerNotOwn');
    return signature;
  };

/** Resolves to the key that signed, and rejects if none of the address's did. */
export const verifyMessage =
  (
    address: string,
    message: string,
    signature: string,
  ): AppThunk<Promise<'spendKey' | 'viewKey'>> =>
  async (_dispatch, _getState, { engine }) => {
    const { signedWith } = await engine.verifyMessage({
      address: parseAddress(address),
      message: hexOf(message),
      signature: parseSignature(signature),
    });
    if (signedWith === null) throw new WalletError('signatureInvalid');
    return signedWith;
  };
