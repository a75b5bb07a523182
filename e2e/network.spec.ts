import type { Page } from '@playwright/test';
import { makeCertificate, startTlsFront } from '../tools/network/tlsFront';
import { xmr } from '../tests/support/xmr';
import {
  BLOCKS,
  EVERYTHING,
  FEE_ESTIMATE,
  hangUp,
  INFO,
  multiplyFees,
  rewriteJson,
  stall,
} from '../tools/chain/faults';
import { startSocksProxy } from '../tools/network/socksProxy';
import { freePort } from '../tools/support/loopback';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin } from './support/onboarding';
import { button, field, openFundedWallet, review, shown, waitForTip } from './support/payments';

const NODE_SETTINGS = /^Node and Tor/;

async function addNode(page: Page, address: string): Promise<void> {
  await button(page, 'Add a node').click();
  await field(page, 'Address').fill(address);
  await button(page, 'Save and use').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 11: with Tor on and its proxy stopped, sync says so and the node sees nothing', async ({
  phone,
  page,
  relay,
}) => {
  const port = await freePort();
  await phone.open();
  await button(page, NODE_SETTINGS).click();
  await button(page, /^Tor/).click();
  await field(page, 'Proxy port').fill(String(port));
  await page.getByRole('switch', { name: 'Use Tor' }).click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await createWallet(page);
  await expect(shown(page, /^Tor proxy unreachable/)).toBeVisible();
  await expect(page.getByTestId('node-sign')).toHaveText(/, through Tor$/);
  await inspect(page, 'banner');
  await phone.restart();
  await enterPin(page);
  await button(page, 'Tor settings').click();
  await expect(page.getByRole('switch', { name: 'Use Tor' })).toBeChecked();
  await inspect(page, 'tor');
  await button(page, 'Back').click();
  expect(relay.mostConnections()).toBe(0);

  const proxy = await startSocksProxy({ port });
  await expect(shown(page, 'Synced')).toBeVisible();
  expect(proxy.requests[0]).toMatchObject({ port: relay.port });
  await proxy.stop();
});

test('the first screen lists nodes and tests one, and contacts no other', async ({
  phone,
  page,
  preview,
  relay,
  chain,
}) => {
  // Only to list the public nodes. The preview's engine dials nothing but loopback.
  preview.settings.nodeNetwork = 'mainnet';
  await phone.open();
  await button(page, NODE_SETTINGS).click();
  await expect(page.getByRole('radio')).toHaveCount(7);
  await inspect(page, 'nodes');

  await button(page, 'Add a node').click();
  await field(page, 'Address').fill('my node');
  await button(page, 'Test').click();
  await expect(shown(page, /^This is not a host name/)).toBeVisible();
  await field(page, 'Address').fill('hidden.onion:18089');
  await button(page, 'Test').click();
  await expect(shown(page, /needs Tor/)).toBeVisible();
  await field(page, 'Address').fill(`127.0.0.1:${chain.port}`);
  await button(page, 'Test').click();
  await expect(shown(page, /^The node is on another network/)).toBeVisible();
  await inspect(page, 'node-form');
  expect(relay.mostConnections()).toBe(0);
});

test('an unreachable node is swapped for one whose certificate the user accepts', async ({
  phone,
  page,
  relay,
  chain,
}) => {
  const certificate = makeCertificate('IP:127.0.0.1');
  const front = await startTlsFront(chain.port, certificate);
  relay.on(EVERYTHING, hangUp());
  await phone.open();
  await createWallet(page);
  await expect(shown(page, /^The node is unreachable/)).toBeVisible();

  await button(page, 'Switch node').click();
  await button(page, 'Add a node').click();
  await field(page, 'Address').fill('https://127.0.0.1');
  await field(page, 'Port').fill(String(front.port));
  await button(page, 'Test').click();
  await expect(
    shown(page, certificate.fingerprint.toUpperCase().match(/../g)!.join(' ')),
  ).toBeVisible();
  await inspect(page, 'fingerprint');
  await button(page, 'Trust this certificate').click();
  await expect(shown(page, /^The node works/)).toBeVisible();
  await button(page, 'Save and use').click();
  await expect(page.getByRole('radio', { name: `Port ${front.port}` })).toBeChecked();

  await phone.restart();
  await enterPin(page);
  await waitForTip(page, chain);
  await front.stop();
});

test('A8: a dear node is refused, and the payment goes on after a switch', async ({
  phone,
  page,
  relay,
  chain,
}) => {
  await openFundedWallet(phone, chain, xmr('5'));
  relay.on(FEE_ESTIMATE, multiplyFees(1000));
  await button(page, 'Send').click();
  await field(page, 'Recipient').fill(chain.faucetAddress);
  await field(page, 'Amount').fill('0.1');
  await button(page, 'Continue').click();
  await expect(shown(page, /fee far above the usual/)).toBeVisible();

  await button(page, 'Switch node').click();
  await addNode(page, chain.url);
  await button(page, 'Back').click();
  await expect(field(page, 'Amount')).toHaveValue('0.1');
  await button(page, 'Continue').click();
  await expect(review(page)).toBeVisible();
});

test('a long scan shows its download and offers Wi-Fi only', async ({ phone, page, relay }) => {
  await phone.open();
  await createWallet(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  relay.on(BLOCKS, stall());
  relay.on(
    INFO,
    rewriteJson(() => ({ height: 263_000 })),
  );
  await expect(page.getByRole('switch', { name: /Wi-Fi only.*about 5 GB/ })).toBeChecked();
  await inspect(page, 'long-scan');

  await button(page, 'Settings').click();
  await button(page, /^Background sync/).click();
  await page.getByRole('switch', { name: 'Sync in the background' }).click();
  await expect(page.getByRole('switch', { name: 'Sync in the background' })).not.toBeChecked();
});
