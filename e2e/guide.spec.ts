import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../tools/support/projectRoot';
import { expect } from './support/fixtures';
import { test } from './tour/tour';

/** Each file in docs/images, and the stops of the tour that stand side by side in it. */
const STRIPS = {
  overview: ['welcome', 'home', 'review', 'transfer-light', 'price'],
  create: ['create', 'backup-check', 'choose-pin', 'restore'],
  receive: ['receive', 'request', 'subaddresses'],
  send: ['send', 'review', 'checking'],
  transfer: ['transfer', 'review-transfer'],
  coins: ['coins', 'split', 'options', 'fees'],
  links: ['send-link', 'links', 'share-link', 'claim'],
  wallets: ['wallets', 'wallet-options', 'delete-wallet'],
  network: ['nodes', 'node-form', 'tor'],
  lock: ['lock', 'security', 'forgot-pin'],
};

// No seed belongs in a picture, not even a worthless one.
const BLURRED_SEED =
  '[aria-label="Seed words"] [role=listitem] > :last-child { filter: blur(6px) }';

test.skip(!process.env.TACIT_GUIDE, 'It rewrites docs/images, so it runs only on request.');
test.use({ viewport: { width: 375, height: 760 }, deviceScaleFactor: 2 });

test('draw the pictures of the guide', async ({ page, tour }, { outputDir }) => {
  test.slow();
  const fileOf = (name: string) => join(outputDir, `${name}.png`);
  const wanted = new Set(Object.values(STRIPS).flat());
  await tour('en', async (stop) => {
    // With no picture to take, the next tap could find the screen that is being left.
    await page.waitForTimeout(200);
    for (const [name, colorScheme] of [
      [`${stop}-light`, 'light'],
      [stop, 'dark'],
    ] as const) {
      if (!wanted.has(name)) continue;
      await page.emulateMedia({ colorScheme });
      // Toasts and sheets must have come to rest.
      await expect(
        page.getByRole('status').filter({ hasText: /Copied|sent|way|again/ }),
      ).toBeHidden();
      await page.waitForTimeout(500);
      await page.screenshot({ path: fileOf(name), style: BLURRED_SEED });
    }
  });

  for (const [strip, names] of Object.entries(STRIPS)) {
    const width = strip === 'overview' ? 375 : 280;
    execFileSync('convert', [
      ...names.map(fileOf),
      ...`-resize ${width} -bordercolor #494949 -border 1 -bordercolor none -border 8 +append`.split(
        ' ',
      ),
      ...'+dither -colors 255 -strip'.split(' '),
      `PNG8:${join(PROJECT_ROOT, 'docs/images', `${strip}.png`)}`,
    ]);
  }
});
