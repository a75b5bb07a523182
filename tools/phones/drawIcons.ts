// Redraws the pictures in src/assets/app. Run it with tsx after changing the mark.

import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { MARK_PATH } from '../../plugins/mark';
import { chromiumOptions } from '../preview/chromiumOptions';

const GRADIENT = 'linear-gradient(#8878F4, #6155AC)';
// Android crops an adaptive icon to its middle 61%.
const PICTURES = [
  { name: 'icon', size: 1024, markPercent: 64, ground: GRADIENT },
  { name: 'mark-with-margin', size: 1024, markPercent: 46, ground: 'none' },
  { name: 'mark', size: 512, markPercent: 100, ground: 'none' },
];

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, markPercent, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
        <svg viewBox="0 0 100 100" width="${markPercent}%">
          <path d="${MARK_PATH}" fill="#FFFFFF" fill-rule="evenodd" />
        </svg>
      </body>`);
    const path = join(__dirname, `../../src/assets/app/${name}.png`);
    await page.screenshot({ path, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
