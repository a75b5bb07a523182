// Monero's own wallet as the other half. Its RPC server has key images only as JSON, so its command
// line reads and writes their file.
import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { RpcWallet } from '../../tools/chain/RpcWallet';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { keep, openPhone, order, sharedChain } from '../support/phones';
import { openSigner } from '../support/signerPair';
import { xmr } from '../support/xmr';

const { chain, mine, newShop } = sharedChain();

// Debian's is from before the present format of outputs, but has the same file of key images.
const DEBIANS = 'monero-wallet-rpc';
const pinned = () => buildMoneroProgram('monero-wallet-rpc');

/** From keys, so that it has never refreshed. Without `spendkey` it only watches. */
async function startWallet(program: string, keys: object) {
  const directory = temporaryDirectory('peer');
  const wallet = await keep(RpcWallet.start(directory, chain().url, program));
  await wallet.call('generate_from_keys', { filename: 'wallet', password: '', ...keys });
  const file = join(directory, 'images');
  async function runCommandLine(...words: string[]) {
    await wallet.call('close_wallet');
    const running = promisify(execFile)(
      'monero-wallet-cli',
      [
        ...[
          '--wallet-file=wallet',
          '--password',
          '',
          '--no-dns',
          `--shared-ringdb-dir=${directory}/rings`,
        ],
        ...[`--daemon-address=${chain().url}`, '--daemon-ssl=disabled', '--trusted-daemon'],
        ...['--allow-mismatched-daemon-version', '--log-file=cli.log', ...words, file],
      ],
      { cwd: directory },
    );
    running.child.stdin.end('\n\n');
    await running;
    await wallet.open();
  }
  return Object.assign(wallet, { file, runCommandLine });
}

async function keysOfNewWallet() {
  const judge = await chain().wallet();
  const [spendkey, viewkey] = [await judge.secret('spend_key'), await judge.secret('view_key')];
  const newAddress = async () => (await judge.call('create_address', { account_index: 0 })).address;
  return { judge, spendkey, viewkey, address: judge.address, newAddress };
}

test("our watch-only wallet pays with Monero's wallet as its signer", async () => {
  const { judge, newAddress, ...keys } = await keysOfNewWallet();
  const phone = await openPhone(chain().url, { text: `${keys.address} ${keys.viewkey}` });
  const funds = [await newAddress(), await newAddress()].map((address) => ({
    address,
    amount: xmr(1),
  }));
  await chain().payMany(funds);
  await mine(phone, 10);
  async function updateKeyImages() {
    const synced = await startWallet(DEBIANS, keys);
    await synced.refresh();
    await synced.runCommandLine('--offline', 'export_key_images', 'all');
    await phone.takeAnswer(phone.id, readFileSync(synced.file, 'hex'));
  }
  const cold = await startWallet(await pinned(), keys);
  await cold.call('import_outputs', { outputs_data_hex: await phone.askSigner(phone.id) });
  const { signed_key_images: theirs } = await cold.call('export_key_images', { all: true });
  await updateKeyImages();
  expect((await phone.coins(phone.id)).map((it) => it.keyImage)).toEqual(
    theirs.map((it) => it.key_image),
  );

  const [shop, payee] = [await newShop(), await chain().wallet()];
  const { integrated_address: integrated, payment_id } =
    await payee.call('make_integrated_address');
  for (const [address, amount] of [
    [shop.address, 1.5],
    [integrated, 0.2],
  ]) {
    const { fee } = await phone.review(phone.id, order(address, amount));
    await phone.confirm();
    const request = { unsigned_txset: await phone.askSigner(phone.id) };
    const { desc } = await cold.call('describe_transfer', request);
    expect([BigInt(desc[0].fee), BigInt(desc[0].recipients[0].amount)]).toEqual([fee, xmr(amount)]);
    const { signed_txset: answer } = await cold.call('sign_transfer', request);
    expect(await phone.takeAnswer(phone.id, answer)).toBe('sent');
    await mine(phone, 10);
    // It gives no key image for the change of a payment to a subaddress.
    if ((await phone.read(phone.id)).balance === null) await updateKeyImages();
    expect(await phone.read(phone.id)).toMatchObject(await judge.balance());
  }
  expect(await shop.paid()).toEqual([xmr(1.5)]);
  expect(await payee.received()).toMatchObject([{ amount: xmr(0.2), payment_id }]);
});

test("Monero's watch-only wallet pays with our signer", async () => {
  const { judge, newAddress, spendkey, ...keys } = await keysOfNewWallet();
  const signer = await openSigner(chain().url, spendkey);
  const hot = await startWallet(await pinned(), keys);
  const funds = [keys.address, await newAddress(), await newAddress()];
  await chain().payMany(funds.map((address) => ({ address, amount: xmr(1) })));
  await chain().mine(10);
  await judge.transfer([{ address: chain().faucetAddress, amount: xmr(0.3) }]);
  await chain().mine(10);
  await hot.refresh();
  const answer = await signer.answer(
    (await hot.call('export_outputs', { all: true })).outputs_data_hex,
  );

  // The command line is Debian's, and opens only what that release has written.
  const old = await startWallet(DEBIANS, keys);
  await old.refresh();
  expect((await old.balance()).balance).toBeGreaterThan((await judge.balance()).balance);
  writeFileSync(old.file, answer, 'hex');
  await old.runCommandLine('import_key_images');
  expect(await old.balance()).toEqual(await judge.balance());
  await hot.call('import_key_images', await judge.call('export_key_images', { all: true }));

  const [shop, payee] = [await newShop(), await chain().wallet()];
  const { integrated_address: integrated, payment_id } =
    await payee.call('make_integrated_address');
  for (const [address, amount] of [
    [shop.address, xmr(1.5)],
    [integrated, xmr(0.2)],
  ]) {
    await hot.refresh();
    const { unsigned_txset: request, fee } = await hot.call('transfer', {
      destinations: [{ address, amount }],
    });
    const { transactions } = await signer.readRequest(request);
    expect(transactions).toMatchObject([
      { recipients: [{ address, amount: `${amount}` }], fee: `${fee}` },
    ]);
    const stranger = await openSigner(chain().url, spendkey);
    await expect(stranger.answer(request)).rejects.toThrow('signerNeedsOutputs');
    await hot.call('submit_transfer', { tx_data_hex: await signer.answer(request) });
    await chain().mine(10);
    expect(await hot.balance()).toEqual(await judge.balance());
  }
  expect(await shop.paid()).toEqual([xmr(1.5)]);
  expect(await payee.received()).toMatchObject([{ amount: xmr(0.2), payment_id }]);
});
