import { parseArgs } from 'node:util';
import { describeProblem } from '../../src/i18n/describeProblem';
import { parseNodeUrl, parseProxy } from '../../src/monero/nodeUrl';
import { DERIVATIONS } from '../../src/monero/seed/Seed';
import { WalletError } from '../../src/monero/WalletError';

export const USAGE = `Usage: npm run -s scan -- [--node URL] [--login USER:PASSWORD] [--proxy HOST:PORT]
    [--height N] [--regtest] [--derivation direct|ledger|trezor] [--offline]

Reads one wallet per line from standard input, and prints one JSON line for each. A wallet is a seed
phrase, a spend key, an address with both keys, or the text of Cake's wallet QR code.`;

export type ScanOptions = ReturnType<typeof readFlags>;

export function parseScanOptions(args: string[]): ScanOptions {
  try {
    return readFlags(args);
  } catch (error) {
    const cause = error instanceof WalletError ? describeProblem(error) : (error as Error).message;
    throw new Error(`${cause}\n\n${USAGE}`);
  }
}

function readFlags(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      node: { type: 'string' },
      login: { type: 'string' },
      proxy: { type: 'string' },
      height: { type: 'string', default: '' },
      regtest: { type: 'boolean', default: false },
      derivation: { type: 'string', default: 'direct' },
      offline: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  // They may be the words of a seed, so the message quotes none.
  if (positionals.length > 0) throw new Error('Give seed phrases on standard input.');
  const derivation = DERIVATIONS.find((known) => known === values.derivation);
  if (!derivation) throw new Error(`--derivation is one of ${DERIVATIONS.join(', ')}.`);

  const node = values.node === undefined ? undefined : parseNodeUrl(values.node);
  if (values.login !== undefined) {
    const [, username, password = ''] = /^([^:]+):(.*)$/s.exec(values.login) ?? [];
    if (!node || !username) throw new Error('--login takes USER:PASSWORD, and needs --node.');
    node.login = { username, password };
  }
  if (values.regtest && !node && !values.offline) throw new Error('--regtest needs --node.');

  return {
    node,
    proxy: values.proxy === undefined ? undefined : parseProxy(values.proxy, ''),
    restorePoint: values.height,
    derivation,
    regtest: values.regtest,
    offline: values.offline,
    help: values.help,
  };
}
