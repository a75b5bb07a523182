import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { formatClaimLink } from '../src/monero/link/claimLink';
import { writeClaimPage } from '../tools/claimPage/writeClaimPage';
import { inspect } from './support/inspect';

const ORIGIN = 'https://pay.example';
const LINK = { secret: '5a'.repeat(16), startHeight: 100 };
const FINGERPRINT = Array(32).fill('AB').join(':');

test('the claim page opens and copies a link, and sends its fragment nowhere', async ({
  page,
}, info) => {
  const site = info.outputPath('site');
  writeClaimPage(site, {
    TACIT_INSTALL_URL: 'https://store.example/app?id=1&hl=en',
    TACIT_APP_ID: 'example.tacit',
    TACIT_APPLE_TEAM: 'TEAM',
    TACIT_ANDROID_FINGERPRINT: FINGERPRINT,
  });
  const requested: string[] = [];
  await page.route('**', (route) => {
    requested.push(route.request().url());
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: join(site, pathname.replace(/claim$/, 'claim/index.html')) });
  });
  const link = (name: string) => page.getByRole('link', { name });
  const url = formatClaimLink(LINK, { scheme: 'tacit', linkOrigin: ORIGIN });

  await page.goto(url);
  await expect(link('Open in Tacit')).toHaveAttribute(
    'href',
    formatClaimLink(LINK, { scheme: 'tacit' }),
  );
  await expect(link('Install Tacit')).toHaveAttribute(
    'href',
    'https://store.example/app?id=1&hl=en',
  );
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByRole('status')).toHaveText('Copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  expect(await page.evaluate(() => fetch('/claim').catch(() => 'blocked'))).toBe('blocked');
  expect(requested.sort()).toEqual(
    ['', '/claim.css', '/claim.js'].map((file) => `${ORIGIN}/claim${file}`),
  );
  await inspect(page, 'claim-page');

  await page.goto(url.slice(0, -5));
  await expect(page.getByRole('alert')).toContainText('incomplete');
  await expect(link('Open in Tacit')).toBeHidden();

  const declared = (name: string) =>
    JSON.parse(readFileSync(join(site, '.well-known', name), 'utf8'));
  expect(declared('assetlinks.json')[0].target).toMatchObject({
    package_name: 'example.tacit',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
  expect(declared('apple-app-site-association').applinks.details[0].appIDs).toEqual([
    'TEAM.example.tacit',
  ]);
});
