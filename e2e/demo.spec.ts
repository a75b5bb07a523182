import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { WebSocket } from 'ws';
import { endChild, spawnChild } from '../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../tools/support/temporaryDirectory';
import { waitFor } from '../tools/support/waitFor';
import { createWallet } from './support/onboarding';

async function socketOutcome(origin: string, headers: Record<string, string>) {
  const socket = new WebSocket(origin.replace('http', 'ws'), { headers });
  return once(socket, 'open').then(
    () => (socket.close(), 'open'),
    (error) => error.message,
  );
}

test('the demo pays from its faucet, admits only its own page, and cleans up on Ctrl-C', async ({
  page,
  context,
  request,
}) => {
  const scratch = temporaryDirectory('demo-test');
  const demo = spawnChild(process.execPath, ['bin/tacit-wallet.mjs', 'demo', '--no-open'], {
    env: { ...process.env, TMPDIR: scratch },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  let output = '';
  demo.stdout.on('data', (chunk) => (output += chunk));
  try {
    const url = await waitFor(() => /http:\S+/.exec(output)?.[0]);
    const { origin } = new URL(url);
    await page.setViewportSize({ width: 1000, height: 900 });
    await page.goto(url);
    await expect(page.getByText('These coins are not real.')).toBeVisible();

    await test.step('a new wallet is paid from the panel', async () => {
      const app = page.frameLocator('iframe');
      await createWallet(app as never);
      await app.getByRole('button', { name: 'Receive' }).click();
      const address = await app.getByTestId('address').innerText();
      await app.getByRole('button', { name: 'Close' }).click();

      const pay = async (to: string) => {
        await page.getByLabel('Address from Receive').fill(to);
        await page.getByRole('button', { name: 'Pay from the faucet' }).click();
      };
      await pay(address.slice(0, -1));
      await expect(page.getByRole('status')).toContainText('94');
      await pay(address);
      await expect(page.getByRole('status')).toContainText('Paid 5 XMR');
      await page.getByRole('button', { name: 'Mine 10 blocks' }).click();
      await expect(page.getByText('Mined 10 blocks.')).toBeVisible();
      await expect(app.getByTestId('balance')).toHaveText(/^5\s*XMR$/);
      await expect(app.getByText(/Sample data/)).toBeVisible();
      await expect(page.locator('#payee')).toHaveText(/^4\w{94}$/);
    });

    await test.step('without the token, or from another origin, nothing is served', async () => {
      const [{ name, value }] = await context.cookies();
      const cookie = `${name}=${value}`;
      const stranger = 'http://127.0.0.1:1';
      expect((await request.get(`${origin}/?token=wrong`)).status()).toBe(403);
      expect((await request.post(`${origin}/demo/mine`)).status()).toBe(403);
      const forged = { headers: { cookie, origin: stranger } };
      expect((await request.post(`${origin}/demo/mine`, forged)).status()).toBe(403);
      expect(await socketOutcome(origin, { origin })).toContain('403');
      expect(await socketOutcome(origin, forged.headers)).toContain('403');
      expect(await socketOutcome(origin, { cookie, origin })).toBe('open');
    });

    await endChild(demo, 'SIGINT');
    expect(demo.exitCode).toBe(0);
    expect(readdirSync(scratch).filter((name) => name.startsWith('tacit-'))).toEqual([]);
    await expect(page.getByText('The demo has stopped.')).toBeVisible();
  } finally {
    await endChild(demo, 'SIGTERM');
    removeDirectory(scratch);
  }
});
