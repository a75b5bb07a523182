import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findMisfits } from './findMisfits';

/**
 * Checks the screen with axe in both themes, and for small targets and text that does not
 * fit. With `TACIT_SCREENSHOTS` set to a folder, it leaves a picture of each theme there.
 */
export async function inspect(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await nextFrames(page);
    const folder = process.env.TACIT_SCREENSHOTS;
    if (folder) await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });

    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'light'
        ? axe.withRules('color-contrast')
        : axe.withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    ).analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findMisfits, false), name).toEqual([]);
}

/** Call before the app opens. React Native for the web always reports a font scale of 1. */
export async function allowLargeText(page: Page): Promise<void> {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    expect(bundle.includes('fontScale: 1,')).toBe(true);
    const body = bundle.replaceAll('fontScale: 1,', 'fontScale: globalThis.fontScale ?? 1,');
    await route.fulfill({ response, body });
  });
}

/** A browser has no text size setting, so this enlarges the text as a phone at 200% does. */
export async function inspectLargeText(page: Page, name: string): Promise<void> {
  await setFontScale(page, 2);
  const restore = await page.evaluateHandle(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ];
    const before = texts.map((text) => text.style.cssText);
    for (const text of texts) {
      // The web build drops the app's limits on scaling, so they are repeated here.
      if (text.closest('[data-testid=balance]')) continue;
      const { style } = text;
      const scale =
        parseFloat(style.fontSize) >= 24 || text.matches('h1, [role=dialog] h2') ? 1.4 : 2;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    }
    return () => texts.forEach((text, index) => (text.style.cssText = before[index]));
  });
  const folder = process.env.TACIT_SCREENSHOTS;
  if (folder) await page.screenshot({ path: `${folder}/${name}-large.png` });
  expect.soft(await page.evaluate(findMisfits, true), `${name}, large text`).toEqual([]);
  await restore.evaluate((run) => run());
  await setFontScale(page, 1);
}

async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((fontScale) => {
    Object.assign(globalThis, { fontScale });
    visualViewport!.dispatchEvent(new Event('resize'));
  }, scale);
  await nextFrames(page);
}

function nextFrames(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}
