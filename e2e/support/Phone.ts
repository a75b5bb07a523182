import { expect, type Page } from '@playwright/test';
import type { Preview } from '../../tools/preview/startPreview';

/** One browser profile, with its own keystore, engine and records. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly preview: Preview,
  ) {}

  /** Starts the app at a route. An app that was running is killed first. */
  async open(route = '/'): Promise<void> {
    const url = new URL(route, this.preview.origin);
    url.searchParams.set('token', this.preview.token);
    await this.kill();
    await this.page.goto(url.href);
  }

  restart(): Promise<void> {
    return this.open();
  }

  /** The engine dies with no chance to save. */
  async kill(): Promise<void> {
    await this.page.goto('about:blank');
  }

  /** Hands the running app a link, as a tap in another app does. */
  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('open-link', { detail })),
      url,
    );
  }

  /** Holds `wallets/` and `records.db`. */
  async directory(): Promise<string> {
    const cookies = await this.page.context().cookies();
    return this.preview.directoryOf(
      cookies.map(({ name, value }) => `${name}=${value}`).join('; '),
    );
  }

  /** Leaves the app for another, or comes back to it. */
  async setVisible(visible: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      visible ? 'visible' : 'hidden',
    );
  }

  /** Leaves for longer than the default timer. */
  async stayAway(): Promise<void> {
    await this.setVisible(false);
    await expect(this.page.getByTestId('switcher-cover')).toBeVisible();
    await this.page.evaluate(() => {
      const { now } = Date;
      Date.now = () => now() + 61_000;
    });
    await this.setVisible(true);
  }

  clipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
