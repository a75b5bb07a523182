import type { Page } from '@playwright/test';
import { PriceDatabase } from '../server/PriceDatabase';
import { servePrices } from '../server/servePrices';
import { readPrice } from '../src/monero/price';
import { answerStatus, EVERYTHING, rewriteJson } from '../tools/chain/faults';
import { startRelay, type Relay } from '../tools/chain/relay';
import { startSocksProxy } from '../tools/network/socksProxy';
import { freePort } from '../tools/support/loopback';
import { waitFor } from '../tools/support/waitFor';
import { xmr } from '../tests/support/xmr';
import { test as base, expect } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin } from './support/onboarding';
import {
  button,
  confirmPayment,
  field,
  openFundedWallet,
  readXmr,
  review,
  shown,
} from './support/payments';

const HOUR = 3_600_000;

/** The real backend, behind a relay that records and spoils its answers. The price starts at 200. */
const test = base.extend<{ backend: Relay & { setPrice(price: number, time?: number): void } }>({
  backend: [
    async ({ preview }, use) => {
      const database = new PriceDatabase(':memory:');
      const setPrice = (price: number, time = Date.now()) =>
        void database.add([{ currency: 'USD', time, price: readPrice(`${price}`) }]);
      setPrice(120, Date.now() - 100 * HOUR);
      setPrice(180, Date.now() - 20 * HOUR);
      setPrice(200);
      const server = await servePrices(database);
      const relay = await startRelay(server.url);
      preview.settings.priceUrl = relay.url;
      await use({ ...relay, setPrice });
      await Promise.all([relay.stop(), server.stop()]);
    },
    { auto: true },
  ],
});

const openPrice = (page: Page) => button(page, /^XMR price/).click();

/** The app asks again only when it has dealt with an answer. */
async function twoMoreFetches({ requests }: Relay) {
  const count = () => requests.filter(({ path }) => path.startsWith('/price?')).length;
  const before = count();
  await waitFor(() => count() >= before + 2);
}

test('acceptance 10: an alert fires once when the price rises past it', async ({
  phone,
  page,
  backend,
}) => {
  const notified: string[] = [];
  await page.exposeFunction('notified', (title: string) => notified.push(title));
  // Headless Chromium shows no notifications.
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title) { notified(title); }
  }`);
  await phone.open();
  await createWallet(page);
  await openPrice(page);
  await expect(shown(page, '200.00 USD')).toBeVisible();

  await test.step('the chart follows the range, and a touch reads a point', async () => {
    await expect(shown(page, 'Low 180.00 USD')).toBeVisible();
    await page.getByRole('radio', { name: '1W' }).click();
    await expect(shown(page, 'Low 120.00 USD')).toBeVisible();
    await page.getByRole('img', { name: 'Price chart' }).click({ position: { x: 250, y: 50 } });
    await expect(shown(page, '180.00 USD')).toBeVisible();
  });

  await button(page, 'Add alert').click();
  await field(page, 'Price in USD').fill('201');
  await inspect(page, 'price-alert');
  await button(page, 'Save').click();
  await expect(shown(page, 'Watching')).toBeVisible();
  await inspect(page, 'price');
  expect(notified).toEqual([]);

  for (const price of [202, 210]) {
    backend.setPrice(price);
    await expect(shown(page, `${price}.00 USD`)).toBeVisible();
  }
  await expect.poll(() => notified).toEqual(['XMR rose to 201.00 USD']);

  backend.setPrice(220);
  await phone.restart();
  await enterPin(page);
  await openPrice(page);
  await expect(shown(page, '220.00 USD')).toBeVisible();
  await expect(shown(page, /^Reached/)).toBeVisible();
  expect(notified).toHaveLength(1);

  await button(page, /^Delete alert/).click();
  await expect(shown(page, 'Above 201.00 USD')).toBeHidden();

  await test.step('a currency that the backend lacks shows no price', async () => {
    await button(page, 'Price settings').click();
    await button(page, /^Currency/).click();
    await page.getByRole('radio', { name: 'EUR' }).click();
    await button(page, 'Back').click();
    await expect(shown(page, /has no price in this currency/)).toBeVisible();
    await expect(shown(page, /^220.00/)).toBeHidden();
  });

  await test.step('denied notifications are pointed out', async () => {
    await page.evaluate(
      `Notification.requestPermission = async () => (Notification.permission = 'denied'); 0`,
    );
    await button(page, 'Add alert').click();
    await field(page, 'Price in EUR').fill('150');
    await button(page, 'Save').click();
    await expect(shown(page, /^Notifications are off/)).toBeVisible();
  });
});

test('acceptance 11: with Tor on and its proxy stopped, no price request leaves (and D3)', async ({
  phone,
  page,
  backend,
  preview,
}) => {
  const proxyPort = await freePort();
  delete preview.settings.priceUrl;
  await phone.open();
  await createWallet(page);
  await button(page, 'Settings').click();
  await button(page, /^Tor/).click();
  await field(page, 'Proxy port').fill(`${proxyPort}`);
  await button(page, 'Save proxy').click();
  await page.getByRole('switch', { name: 'Use Tor' }).click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openPrice(page);
  await expect(shown(page, 'No price server')).toBeVisible();
  await inspect(page, 'price-no-server');
  const setServer = async (url: string) => {
    await button(page, 'Price settings').click();
    await field(page, 'Price server').fill(url);
    await button(page, 'Save').click();
    await button(page, 'Back').click();
  };
  await setServer(backend.url);
  await expect(shown(page, /^Tor proxy unreachable/)).toBeVisible();
  await expect(shown(page, 'The chart did not load')).toBeVisible();
  expect(backend.mostConnections()).toBe(0);

  const proxy = await startSocksProxy({ port: proxyPort });
  try {
    await setServer(`http://prices.test:${backend.port}`);
    await expect(shown(page, '200.00 USD')).toBeVisible();
    expect(proxy.requests).toContainEqual(expect.objectContaining({ host: 'prices.test' }));
  } finally {
    await proxy.stop();
  }
  await expect(shown(page, /^Tor proxy unreachable/)).toBeVisible();
  await expect(shown(page, '200.00 USD')).toBeVisible();
  await expect(shown(page, /^As of/)).toBeVisible();
  await inspect(page, 'price-offline');
  await button(page, 'Price settings').click();
  await inspect(page, 'price-settings');
});

test('fiat amounts never change what is paid', async ({ phone, page, chain, payee, backend }) => {
  const amount = field(page, 'Amount');
  const switchUnit = button(page, /switch to/);
  await openFundedWallet(phone, chain, xmr(5));
  await expect(shown(page, '≈ 1,000.00 USD')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Balance history' })).toBeVisible();
  await button(page, 'Send').click();

  await test.step('A6: XMR comes back from fiat to the last unit', async () => {
    for (const [typed, fiat] of [
      ['0.624', '124.80'],
      ['0.624000000001', '124.80'],
    ]) {
      await amount.fill(typed);
      await switchUnit.click();
      await expect(amount).toHaveValue(fiat);
      await switchUnit.click();
      await expect(amount).toHaveValue(typed);
    }
  });

  await test.step('A12: a request that arrives while locked is in XMR, though fiat entry was on', async () => {
    await switchUnit.click();
    await page.clock.setFixedTime(Date.now() + HOUR / 2);
    await phone.setVisible(false);
    await page.clock.setFixedTime(Date.now() + HOUR * 0.9);
    await phone.setVisible(true);
    await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
    await phone.openLink(`monero:${payee.address}?tx_amount=0.01&tx_description=two words`);
    await enterPin(page);
    await expect(amount).toHaveValue('0.01');
    await expect(field(page, 'Memo')).toHaveValue('two words');
    await expect(shown(page, '≈ 2.00 USD')).toBeVisible();
  });

  await test.step('A1: the reviewed amount goes, whatever the price does', async () => {
    await switchUnit.click();
    await amount.fill('36');
    await button(page, 'Continue').click();
    expect(await readXmr(review(page).getByTestId('review-amount'))).toBe(xmr(0.18));
    backend.setPrice(400);
    await twoMoreFetches(backend);
    for (const fault of [rewriteJson(() => ({ price: 0 })), answerStatus(404)]) {
      const served = backend.requests.length;
      backend.on(EVERYTHING, fault);
      await waitFor(() => backend.requests.length > served);
    }
    const known = (await payee.received()).map(({ txid }) => txid);
    await confirmPayment(page);
    const paid = (await payee.received()).filter(({ txid }) => !known.includes(txid));
    expect(paid).toMatchObject([{ amount: xmr(0.18) }]);
  });

  await test.step('with a price over an hour old, fiat entry is off', async () => {
    await page.clock.setFixedTime(Date.now() + 2 * HOUR);
    await phone.restart();
    await enterPin(page);
    await button(page, 'Send').click();
    await expect(amount).toBeVisible();
    await expect(switchUnit).toBeHidden();
  });
});
