// A thief who has the watching phone has the view key, and so can write any request. These are made
// by changing a real transaction's bytes before the engine seals them.
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { base58xmr } from '@scure/base';

import { primaryAddressOf } from '../../src/monero/keys';
import { randomSpendKey } from '../support/engineWallet';
import { sharedChain } from '../support/phones';
import { openPair } from '../support/signerPair';
import { xmr } from '../support/xmr';

const { chain, fund } = sharedChain();

const keysOf = (address: string) =>
  Buffer.from(base58xmr.decode(address).subarray(1, 65)).toString('hex');

const H = ed25519.Point.fromHex('8b655970153799af2aeadc9ff1add0ea6c7251d54154cfa92c173a0dd39c1f94');

const littleEndian = (value: bigint) =>
  Buffer.from(BigUint64Array.of(value).buffer).toString('hex');

function varint(value: bigint): string {
  const bytes = [];
  for (; value >= 128n; value >>= 7n) bytes.push(Number(value & 127n) | 128);
  return Buffer.from([...bytes, Number(value)]).toString('hex');
}

function replace(bytes: string, before: string, after: string): string {
  expect(bytes).toContain(before);
  return bytes.replaceAll(before, after);
}

test('a changed recipient or amount is shown, and all else that is changed is refused', async () => {
  const { phone, signer, exchange } = await openPair(chain().url);
  await fund(phone, phone.address, 3);
  await exchange();
  const [shop, thief] = [1, 2].map(() => primaryAddressOf(randomSpendKey()));
  const { engine } = phone.app.services;
  const [{ keyImage }] = await phone.coins(phone.id);
  const { unsigned, fee, change } = await engine.buildPayment({
    walletId: phone.id,
    coins: [keyImage],
    recipients: [{ address: shop, amount: `${xmr(1)}` }],
    maxFeeRates: Array(4).fill(1e9),
  });
  const fileOf = async (...all: string[]) =>
    (
      await engine.askSigner({
        walletId: phone.id,
        transactions: all.map((it) => ({ unsigned: it, addresses: [] })),
      })
    ).file;
  const shown = async (bytes) => (await signer.readRequest(await fileOf(bytes))).transactions[0];
  const paying = (address, amount) => ({ recipients: [{ address, amount: `${amount}` }] });
  const withChange = (amount) => replace(unsigned, varint(BigInt(change)), varint(amount));

  expect(await shown(unsigned)).toMatchObject({ ...paying(shop, xmr(1)), fee, change });
  // The text of the shop's address stays in the bytes, and counts for nothing.
  expect(await shown(replace(unsigned, keysOf(shop), keysOf(thief)))).toMatchObject(
    paying(thief, xmr(1)),
  );
  const more = replace(withChange(BigInt(change) - xmr(1)), varint(xmr(1)), varint(xmr(2)));
  expect(await shown(more)).toMatchObject({ ...paying(shop, xmr(2)), fee });
  expect((await shown(withChange(BigInt(change) - xmr(0.1)))).fee).toBe(
    `${BigInt(fee) + xmr(0.1)}`,
  );

  // After the outputs: one selected coin, no extra, and the unlock time.
  const tail = `010000${'00'.repeat(8)}03`;
  const coinAmount = littleEndian(xmr(3));
  // A smaller output with the coin's key, and a commitment that fits it.
  const mask = unsigned.split(`${coinAmount}01`)[1].slice(0, 64);
  const commit = (amount: bigint) =>
    ed25519.Point.BASE.multiply(bytesToNumberLE(Buffer.from(mask, 'hex')))
      .add(H.multiply(amount))
      .toHex();
  const twin = replace(
    replace(withChange(BigInt(change) - xmr(0.5)), commit(xmr(3)), commit(xmr(2.5))),
    coinAmount,
    littleEndian(xmr(2.5)),
  );
  for (const [code, ...all] of [
    ['signerUnaccounted', twin],
    ['signerUnaccounted', replace(unsigned, keysOf(phone.address), keysOf(thief))],
    ['signerAbsurdFee', withChange(xmr(0.1))],
    ['signerUnaccounted', withChange(xmr(9))],
    ['signerTimeLock', replace(unsigned, tail, `010000ff${'00'.repeat(7)}03`)],
    ['signerUnaccounted', replace(unsigned, tail, `0100050203616263${'00'.repeat(8)}03`)],
    ['signerUnaccounted', replace(unsigned, coinAmount, `ff${coinAmount.slice(2)}`)],
    ['signerUnaccounted', unsigned, unsigned],
  ]) {
    const file = await fileOf(...all);
    await expect(signer.answer(file)).rejects.toThrow(code);
    // The engine refuses by itself too, but for the fee, whose rule is the app's.
    if (code === 'signerAbsurdFee') continue;
    const { answerRequest } = signer.app.services.engine;
    await expect(answerRequest({ walletId: signer.id, file })).rejects.toThrow(code);
  }
});
