import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/**
 * Checks the screen with axe in both themes, and for small targets and content that runs off its
 * side. With `TACIT_SCREENSHOTS` set to a folder, it leaves a picture of each theme there.
 */
export async function inspect(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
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
  expect.soft(await page.evaluate(findMisfits), name).toEqual([]);
}

/** A browser has no text size setting, so this enlarges the text as a phone at 200% does. */
export async function inspectLargeText(page: Page, name: string): Promise<void> {
  const restore = await page.evaluateHandle(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ];
    const before = texts.map((text) => text.style.cssText);
    for (const { style } of texts) {
      const scale = parseFloat(style.fontSize) >= 24 ? 1.4 : 2;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    }
    return () => texts.forEach((text, index) => (text.style.cssText = before[index]));
  });
  const folder = process.env.TACIT_SCREENSHOTS;
  if (folder) await page.screenshot({ path: `${folder}/${name}-large.png` });
  expect.soft(await page.evaluate(findMisfits), `${name}, large text`).toEqual([]);
  await restore.evaluate((run) => run());
}

function findMisfits(): string[] {
  const TARGETS = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
  return [...document.querySelectorAll<HTMLElement>(`${TARGETS}, [dir=auto]`)].flatMap(
    (element) => {
      if (element.closest('[inert], [aria-hidden=true]') || !element.checkVisibility()) return [];
      const { left, right, width, height } = element.getBoundingClientRect();
      const label = element.ariaLabel ?? element.innerText;
      if (left < -1 || right > innerWidth + 1) return `cut off: ${label}`;
      return element.matches(TARGETS) && Math.min(width, height) < 43.5
        ? `too small: ${label}`
        : [];
    },
  );
}
