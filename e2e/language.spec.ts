import { expect, test } from './support/fixtures';
import { createWallet } from './support/onboarding';
import { button } from './support/payments';
import { Visitor } from './tour/Visitor';

const speaker = (page, language) => new Visitor(page, language, async () => {});

test.describe('on a Russian phone', () => {
  test.use({ locale: 'ru-RU' });

  test('the app starts in Russian', async ({ phone, page }) => {
    await phone.open();
    await speaker(page, 'ru').sees('welcome.title');
  });
});

test('the picker switches the language at once, and the choice outlasts a restart', async ({
  phone,
  page,
}) => {
  const japanese = speaker(page, 'ja');
  await phone.open();
  await createWallet(page);
  await button(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await japanese.sees('settings.promise');

  await phone.restart();
  await japanese.sees('lock.forgot');
  await japanese.enterPin();
  await japanese.press('settings.title');
  await japanese.openRow('settings.language');
  await page.getByRole('radio', { name: japanese.say('settings.themes.system') }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
