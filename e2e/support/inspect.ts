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
