import { watchCodeOf } from '../../src/monero/signer/watchCode';
import { signerChosen } from '../../src/store/network/networkSlice';
import { selectPayment } from '../../src/store/ledger/ledgerSelectors';
import { answerRequest, readRequest } from '../../src/store/signer/answerRequest';
import { askSigner, dropUnsigned, takeAnswer } from '../../src/store/signer/askSigner';
import { revealViewKey } from '../../src/store/signer/revealViewKey';
import { selectWallet } from '../../src/store/wallets/walletSelectors';
import type { HeadlessApp } from './openHeadlessApp';

/** Both halves of offline signing. Messages are in hex. */
export function signerVerbs({ dispatch, getState, approve }: HeadlessApp) {
  return {
    /** Before the first wallet. */
    becomeSigner: () => void dispatch(signerChosen(true)),
    async watchCode(id: string) {
      const [key, wallet] = [
        await approve(dispatch(revealViewKey(id))),
        selectWallet(getState(), id),
      ];
      return key && wallet && watchCodeOf(wallet, key);
    },
    /** What the signer's Review shows. */
    readRequest: async (file: string) => (await dispatch(readRequest(file))).request,
    answer: async (file: string) =>
      approve(dispatch(answerRequest(await dispatch(readRequest(file))))),

    askSigner: (id: string) => dispatch(askSigner(id)),
    takeAnswer: (id: string, file: string) => dispatch(takeAnswer(id, file)),
    dropUnsigned: (txid: string) =>
      dispatch(dropUnsigned(selectPayment(getState(), txid)?.payment.id ?? txid)),
  };
}
