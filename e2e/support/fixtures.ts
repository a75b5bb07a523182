/* eslint no-empty-pattern: off -- Playwright reads what a fixture needs from that pattern. */
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startChain, type Chain } from '../../tools/chain/Chain';
import { startRelay, type Relay } from '../../tools/chain/relay';
import type { RpcWallet } from '../../tools/chain/RpcWallet';
import { startSignedDns, type SignedDns } from '../../tools/network/signedDns';
import { startPreview, type Preview, type PreviewOptions } from '../../tools/preview/startPreview';
import { webBuild } from '../../tools/preview/webBuild';
import { Phone } from './Phone';

interface TestFixtures {
  /** The app's node: a relay in front of `chain`, faithful until a test says otherwise. */
  relay: Relay;
  /** The app's resolver. It knows pay.signed.example and pay.unsigned.example. */
  dns: SignedDns;
  /** The transport's settings for tests. Set them with `test.use`. */
  previewOptions: Pick<PreviewOptions, 'network'>;
  /** Its `settings` may be changed before a phone opens. */
  preview: Preview;
  /** The app on `page`. It starts at `open`. */
  phone: Phone;
  /** Gives another phone, with nothing on it. */
  newPhone: () => Promise<Phone>;
  /** Makes the test fail on an uncaught error in the page, or on a request to anywhere else. */
  watch: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  /** Shared by a worker's tests, so assume no height. */
  chain: Chain;
  /** A `monero-wallet-rpc` wallet, shared likewise, so look payments up by id. */
  payee: RpcWallet;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  chain: [
    async ({}, use) => {
      const chain = await startChain();
      await use(chain);
      await chain.stop();
    },
    { scope: 'worker' },
  ],
  payee: [async ({ chain }, use) => use(await chain.wallet()), { scope: 'worker' }],

  async relay({ chain }, use) {
    const relay = await startRelay(chain.url);
    await use(relay);
    await relay.stop();
  },

  async dns({}, use) {
    const dns = await startSignedDns();
    await use(dns);
    await dns.stop();
  },

  previewOptions: [{}, { option: true }],
  async preview({ relay, dns, previewOptions }, use) {
    const network = { ...dns.engineOptions, ...previewOptions.network };
    const settings = { defaultNodeUrl: relay.url };
    const preview = await startPreview({ network, settings, webBuild: webBuild() });
    await use(preview);
    await preview.stop();
  },

  async watch({ preview }, use) {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (failure) => faults.push(`${failure.error().stack}`));
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== preview.origin) faults.push(request.url());
      });
    });
    expect(faults, 'errors in the page, and requests that left the preview').toEqual([]);
  },

  async phone({ page, preview, watch }, use) {
    watch(page.context());
    await use(new Phone(page, preview));
  },

  async newPhone({ browser, preview, watch }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      return new Phone(await context.newPage(), preview);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
