import type { Visitor } from './Visitor';

// Each part starts and ends on Home.

export async function price(user: Visitor) {
  await user.openRow('price.title');
  await user.press('alerts.add');
  await user.fill('alerts.target', '900', { currency: await currency(user) });
  await user.look('price-alert');
  await user.press('common.save');
  await user.sees('alerts.watching');
  await user.look('price');
  await user.press('common.back');
}

async function currency({ page }: Visitor) {
  const label = await page.getByRole('dialog').getByRole('textbox').getAttribute('aria-label');
  return label.match(/[A-Z]{3}/)[0];
}

export async function settings(user: Visitor) {
  const { look } = user;
  await user.press('settings.title');
  await look('settings');
  for (const [key, name, leave] of [
    ['statement.title', 'statement', 'common.back'],
    ['proofs.title', 'proofs', 'common.back'],
    ['rescan.title', 'rescan', 'common.back'],
    ['settings.security', 'security', 'common.back'],
    ['backup.title', 'backup', 'common.back'],
    ['tor.title', 'tor', 'common.back'],
    ['syncSettings.title', 'background-sync', 'common.back'],
    ['priceSettings.title', 'price-settings', 'common.back'],
    ['priceSettings.currency', 'currency', 'common.close'],
    ['settings.theme', 'theme', 'common.close'],
    ['settings.language', 'language', 'common.close'],
    ['settings.licences', 'licences', 'common.back'],
  ]) {
    await user.openRow(key);
    await look(name);
    await user.press(leave);
  }

  await user.openRow('settings.security');
  await user.openRow('secondPin.title');
  await look('second-pin');
  await user.press('common.back', 'common.back');

  await user.openRow('nodes.title');
  await look('nodes');
  await user.press('nodes.add');
  await look('node-form');
  await user.press('common.close', 'common.back');

  await user.openRow('viewSeed.title');
  await user.enterPin();
  await user.sees('seed.warning');
  await look('view-seed');
  await user.press('common.back', 'common.back');
}
