import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { PROJECT_ROOT } from '../../tools/support/projectRoot';
import { PIN } from '../support/onboarding';
import { button, field, shown } from '../support/payments';

type Values = Record<string, string | number>;

/** Works the app in any language, naming its controls by their keys in the locale files. */
export class Visitor {
  readonly say: (key: string, values?: Values) => string;

  constructor(
    readonly page: Page,
    language: string,
    /** Called at each stop of the tour. */
    readonly look: (name: string) => Promise<void>,
  ) {
    const file = join(PROJECT_ROOT, 'src/locales', `${language}.json`);
    const words = createInstance();
    void words.init({
      lng: language,
      resources: { [language]: { translation: JSON.parse(readFileSync(file, 'utf8')) } },
      interpolation: { escapeValue: false },
    });
    this.say = words.t as typeof this.say;
  }

  /** In the topmost sheet, if one is open. */
  button(key: string, values?: Values): Locator {
    return button(this.page, this.say(key, values)).last();
  }

  async press(...keys: string[]): Promise<void> {
    for (const key of keys) await this.button(key).click();
  }

  /** A row's name goes on with its caption and value. */
  openRow(key: string): Promise<void> {
    const title = this.page.getByText(this.say(key), { exact: true });
    return this.page.getByRole('button').filter({ has: title }).click();
  }

  fill(key: string, text: string, values?: Values): Promise<void> {
    return field(this.page, this.say(key, values)).fill(text);
  }

  sees(key: string, values?: Values): Promise<void> {
    return expect(shown(this.page, this.say(key, values)).first()).toBeVisible();
  }

  async enterPin(): Promise<void> {
    for (const digit of PIN) await button(this.page, digit).click();
  }

  /** From Review. */
  async confirm(): Promise<void> {
    await this.press('common.confirm');
    await this.enterPin();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }
}
