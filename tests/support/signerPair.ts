import { openDriver } from '../../tools/headless/openDriver';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { randomSpendKey } from './engineWallet';
import { keep, openPhone } from './phones';

/** A phone that was set up as a signer. Its node is a relay that nothing should reach. */
export async function openSigner(nodeUrl: string, spendKey = randomSpendKey()) {
  const signer = await keep(openDriver({ directory: temporaryDirectory('signer'), nodeUrl }));
  signer.becomeSigner();
  const id = await signer.addSpendKey(spendKey);
  return { ...signer, id, code: await signer.watchCode(id) };
}

/** A signer, and a phone that watches its wallet. `exchange` is one round between them. */
export async function openPair(nodeUrl: string, spendKey = randomSpendKey()) {
  const signer = await openSigner(nodeUrl, spendKey);
  const phone = await openPhone(nodeUrl, { text: signer.code });
  async function exchange() {
    const outcome = await phone.takeAnswer(
      phone.id,
      await signer.answer(await phone.askSigner(phone.id)),
    );
    await phone.sync();
    return outcome;
  }
  return { signer, phone, exchange };
}
