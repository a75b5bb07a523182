import { expect } from '@playwright/test';
import { EVERYTHING, hangUp } from '../../tools/chain/faults';
import type { Relay } from '../../tools/chain/relay';
import { startSamplePrices } from '../../tools/demo/samplePrices';
import { test as base } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { coins, contacts, links, receive, send, transfer } from './payments';
import { price, settings } from './settings';
import { firstWallet, secondWallet } from './setUp';
import { Visitor } from './Visitor';

/** Walks through every screen of an app that speaks `language`, and calls `look` at each. */
type Tour = (language: string, look: (name: string) => Promise<void>) => Promise<void>;

export const test = base.extend<{ tour: Tour }>({
  async tour({ phone, preview, chain, relay }, use) {
    const prices = await startSamplePrices();
    preview.settings.priceUrl = prices.url;
    // Headless Chromium denies notifications, which the Price screen would point out.
    await phone.page.addInitScript(`Notification.requestPermission = async () => 'granted';
    Object.defineProperty(Notification, 'permission', { value: 'granted' });`);
    await use(async (language, look) => {
      const user = new Visitor(phone.page, language, look);
      await phone.open();
      await firstWallet(user);
      await receive(user, chain);
      await secondWallet(user);
      await contacts(user, chain);
      await send(user, chain, relay);
      await links(user, chain);
      await transfer(user, chain);
      await coins(user, chain);
      await price(user);
      await settings(user);
      await lockedAndOffline(user, phone, relay);
    });
    await prices.stop();
  },
});

async function lockedAndOffline(user: Visitor, phone: Phone, relay: Relay) {
  relay.on(EVERYTHING, hangUp());
  await phone.restart();
  await user.sees('lock.forgot');
  await user.look('lock');
  await user.enterPin();
  await user.sees('syncBar.offline');
  await user.look('home-offline');
  await user.press('send.title');
  await expect(user.button('common.continue')).toBeDisabled();
  await user.look('send-offline');
  await user.press('scan.title');
  await user.sees('scan.deniedTitle');
  await user.look('scan-denied');

  await phone.restart();
  await user.press('lock.forgot');
  await user.sees('erase.haveSeeds');
  await user.look('forgot-pin');
}
