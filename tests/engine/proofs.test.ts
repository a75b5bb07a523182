import {
  checkProof,
  provePayment,
  signMessage,
  verifyMessage,
} from '../../src/store/proofs/proofs';
import { rewriteJson } from '../../tools/chain/faults';
import type { RpcWallet } from '../../tools/chain/RpcWallet';
import { sharedChain } from '../support/phones';
import { xmr } from '../support/xmr';

const { chain, mine, phoneWith } = sharedChain();
const LOOK_UP = '/gettransactions';
const MESSAGE = ' Zoë’s "order"\n\0№ 7 🧾 ';

let other: RpcWallet;
let subaddress: string;
beforeAll(async () => {
  other = await chain().wallet();
  ({ address: subaddress } = await other.call('create_address', { account_index: 0 }));
});

const textOf = ({ txid, address, signature }) => `${txid} ${address} ${signature}`;
const altered = (text: string) =>
  text.slice(0, -9) + (text.at(-9) === '2' ? '3' : '2') + text.slice(-8);

test('wallet2 accepts our proof for each kind of recipient, and making one asks the node nothing', async () => {
  const phone = await phoneWith(3, 3, 3);
  const { integrated_address } = await other.call('make_integrated_address');
  for (const addresses of [[subaddress], [integrated_address], [other.address, subaddress]]) {
    const to = addresses.map((address, position) => ({ address, amount: xmr(position + 0.5) }));
    const { txid } = await phone.send(phone.review(phone.id, { to }));
    await mine(phone, 1);
    const asked = phone.relay.requests.length;
    const proofs = await phone.app.approve(
      phone.app.dispatch(provePayment(phone.id, txid, addresses)),
    );
    expect(phone.relay.requests.slice(asked).filter(({ body }) => body.includes(txid))).toEqual([]);
    for (const [position, { amount }] of to.entries()) {
      const { good, received } = await other.call('check_tx_proof', proofs[position]);
      expect([good, BigInt(received)]).toEqual([true, amount]);
    }
  }
});

describe('a proof of wallet2', () => {
  async function paid(options?) {
    const phone = await phoneWith();
    const payer = await chain().faucet();
    const { txid } = await payer.transfer([{ address: subaddress, amount: xmr(1.25) }], options);
    const proofBy = async (wallet, message = '') => {
      const claim = { txid, address: subaddress };
      return { ...claim, ...(await wallet.call('get_tx_proof', { ...claim, message })) };
    };
    const check = (proof, message = '') => phone.app.dispatch(checkProof(textOf(proof), message));
    return { phone, payer, proofBy, check };
  }

  test('holds from the sender and from the recipient, and not once anything is altered', async () => {
    const { phone, payer, proofBy, check } = await paid();
    const proof = await proofBy(payer, 'Zoë № 7');
    const received = `${xmr(1.25)}`;
    expect(await check(proof, 'Zoë № 7')).toMatchObject({ received, confirmations: 0 });
    const otherTxid = await chain().pay(subaddress, xmr(1.25));
    await mine(phone, 3);
    expect(await check(await proofBy(other))).toMatchObject({ received, confirmations: 3 });

    await expect(check(proof, 'Zoë № 8')).rejects.toThrow('proofInvalid');
    for (const [change, code] of [
      [{ signature: altered(proof.signature) }, 'proofInvalid'],
      [{ signature: `OutProofV2${'z'.repeat(132)}` }, 'proofInvalid'],
      [{ signature: proof.signature + proof.signature.slice(10) }, 'proofInvalid'],
      [{ address: other.address }, 'proofInvalid'],
      [{ txid: otherTxid }, 'proofInvalid'],
      [{ txid: '12'.repeat(32) }, 'proofUnknown'],
    ]) {
      await expect(check({ ...proof, ...change }, 'Zoë № 7')).rejects.toThrow(code);
    }
  });

  test('is checked against a pruned node’s answer, and never against other bytes', async () => {
    const { phone, payer, proofBy, check } = await paid();
    const proof = await proofBy(payer);
    const otherTxid = await chain().pay(subaddress, xmr(9));
    await mine(phone, 1);
    async function checkWith(txid, prune, change = {}) {
      const { txs } = await chain().post(LOOK_UP, { txs_hashes: [txid], prune });
      const entry = { ...txs[0], tx_hash: proof.txid, ...change };
      const stop = phone.relay.on(
        LOOK_UP,
        rewriteJson(() => ({ txs: [entry] })),
      );
      return check(proof).finally(stop);
    }
    expect(await checkWith(proof.txid, true)).toMatchObject({ received: `${xmr(1.25)}` });
    for (const lie of [
      [otherTxid, true],
      [otherTxid, false],
      [proof.txid, false, { as_hex: '02' }],
      [proof.txid, true, { pruned_as_hex: '' }],
    ]) {
      await expect(checkWith(...lie)).rejects.toThrow('nodeBadAnswer');
    }
  });
});

test('a true proof of an address that got nothing is no payment', async () => {
  const phone = await phoneWith(1);
  const to = [{ address: other.address, amount: xmr(0.5) }];
  const { txid } = await phone.send(phone.review(phone.id, { to }));
  const { address } = await chain().faucet();
  const [proof] = await phone.app.approve(
    phone.app.dispatch(provePayment(phone.id, txid, [address])),
  );
  await expect(phone.app.dispatch(checkProof(textOf(proof), ''))).rejects.toThrow(
    'proofNothingPaid',
  );
});

test('signatures pass both ways, and need the wallet’s own address and its spend key', async () => {
  const phone = await phoneWith();
  const { dispatch, approve, services } = phone.app;
  const sign = (address) => approve(dispatch(signMessage(phone.id, address, MESSAGE)));
  for (const address of [phone.address, await phone.newAddress(phone.id)]) {
    const signature = await sign(address);
    expect(await dispatch(verifyMessage(address, MESSAGE, signature))).toBe('spendKey');
    await expect(dispatch(verifyMessage(address, MESSAGE.trim(), signature))).rejects.toThrow(
      'signatureInvalid',
    );
    const plain = await approve(dispatch(signMessage(phone.id, address, 'Zoë № 7')));
    expect(
      await other.call('verify', { address, data: 'Zoë № 7', signature: plain }),
    ).toMatchObject({ good: true, signature_type: 'spend' });
  }
  for (const type of ['spend', 'view']) {
    const { signature } = await other.call('sign', { data: 'Zoë', signature_type: type });
    expect(await dispatch(verifyMessage(other.address, 'Zoë', signature))).toBe(`${type}Key`);
    for (const wrong of [
      [subaddress, 'Zoë', signature],
      [other.address, 'Zoë', altered(signature)],
    ]) {
      await expect(dispatch(verifyMessage(...wrong))).rejects.toThrow('signatureInvalid');
    }
  }

  await expect(sign(other.address)).rejects.toThrow('signerNotOwn');
  await phone.lock();
  const request = { walletId: phone.id, address: phone.address, message: '00' };
  await expect(services.engine.signMessage(request)).rejects.toThrow('walletLocked');
});
