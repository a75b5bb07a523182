import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { join } from 'node:path';
import { describeProblem } from '../../src/i18n/describeProblem';
import { atomic, formatXmr } from '../../src/monero/amount';
import { parseAmount } from '../../src/monero/amountInput';
import { parsePaymentRequest } from '../../src/monero/uri';
import { WalletError } from '../../src/monero/WalletError';
import { SPENDABLE_AGE, type Chain } from '../chain/Chain';
import type { RpcWallet } from '../chain/RpcWallet';

/** The demo's page: the app at phone size, beside the faucet, the miner and someone to pay. */
export function panelRoutes(chain: Chain, payee: RpcWallet): Hono {
  const routes = new Hono().basePath('/demo');
  routes.get('/', serveStatic({ path: join(__dirname, 'panel.html') }));
  for (const file of ['panel.css', 'panel.js']) {
    routes.get(`/${file}`, serveStatic({ path: join(__dirname, file) }));
  }

  routes.get('/status', async (context) =>
    context.json({
      height: await chain.height(),
      payee: payee.address,
      received: formatXmr(atomic((await payee.balance()).balance)),
    }),
  );

  routes.post('/pay', async (context) => {
    const form = await context.req.parseBody();
    const { address } = parsePaymentRequest(`${form.address}`);
    const amount = parseAmount(`${form.amount}`, '.');
    await chain.pay(address, amount);
    return context.text(`Paid ${formatXmr(amount)} XMR. Mine 10 blocks to spend it at once.`);
  });

  routes.post('/mine', async (context) => {
    await chain.mine(SPENDABLE_AGE);
    return context.text(`Mined ${SPENDABLE_AGE} blocks.`);
  });

  routes.onError((error, context) =>
    context.text(error instanceof WalletError ? describeProblem(error) : error.message, 400),
  );
  return routes;
}
