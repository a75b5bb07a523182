// Changes wallet files under their encryption, where nothing authenticates them. FUZZ_RUNS makes it longer.
import fc from 'fast-check';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { parseAddress } from '../../src/monero/address';
import { lookaheadFor, subaddressesIn } from '../../src/monero/oldWallet/WalletCache';
import { startChain } from '../../tools/chain/Chain';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { mutated } from '../support/mutated';
import {
  decrypt,
  encrypt,
  FILE_KEYS,
  liveIn,
  OldWallets,
  withSettings,
} from '../support/oldWallets';

const numRuns = Number(process.env.FUZZ_RUNS ?? 60);
const directory = temporaryDirectory('fuzz');
let engine, files;

jest.setTimeout(Math.max(120_000, numRuns * 2000));

beforeAll(async () => {
  const chain = await startChain();
  const old = await OldWallets.start(chain);
  await old.make();
  // Or nearly all of the cache would be its table of subaddresses.
  const few = { subaddress_lookahead_major: 1, subaddress_lookahead_minor: 1, refresh_height: 0 };
  await old.reopen(withSettings((await old.files()).keys, few));
  await liveIn(old.rpc, chain);
  files = await old.files();
  await old.rpc.stop();
  await chain.stop();
  engine = await openNodeEngine({ directory, regtest: true });
});

afterAll(() => {
  engine.close();
  removeDirectory(directory);
});

/** Gives the refusal's code, or `opened`. */
async function open({ keys, cache }) {
  if (cache) await engine.holdCachePart({ part: cache.toString('base64'), isFirst: true });
  try {
    const params = { keys: keys.toString('base64'), password: '', withCache: !!cache };
    const opened = await engine.openWalletFile(params);
    if (opened.refusal) return opened.refusal;
    lookaheadFor(opened.lookahead, opened.cache);
    if (!cache) return 'opened';
    subaddressesIn(opened.cache);
    opened.cache.contacts.forEach(({ destination }) => parseAddress(destination));
    for (const [, paid] of opened.cache.recipients) paid.forEach((it) => parseAddress(it.address));
    return 'opened';
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['keys', /^(opened|wallet(File(Cut|Password)|Multisig|Hardware|OtherNetwork|TooMany\w+))$/],
  ['cache', /^(opened|walletCacheUnreadable|walletTooManyAddresses)$/],
])('any change to the %s file opens or is refused by name', async (which, expected) => {
  const outcomes = new Set();
  const text = decrypt(files[which], FILE_KEYS[which]);
  await fc.assert(
    fc.asyncProperty(mutated(text), async (changed) => {
      const file = encrypt(changed, FILE_KEYS[which]);
      const outcome = await open({ keys: files.keys, [which]: file });
      expect(outcome).toMatch(expected);
      outcomes.add(outcome);
    }),
    { seed: 18, numRuns, endOnFailure: true },
  );
  expect(outcomes).toContain('opened');
  expect(outcomes.size).toBeGreaterThan(1);
});
