import { expect } from './support/fixtures';
import { findMisfits } from './support/findMisfits';
import { allowLargeText, inspect, inspectLargeText } from './support/inspect';
import { test } from './tour/tour';

// German has the longest words. Another language is toured on request.
const language = process.env.TACIT_LANGUAGE ?? 'de';

test.use({ viewport: { width: 320, height: 568 }, locale: language });

test(`every screen passes axe in both themes, and fits a small phone at 200% text (${language})`, async ({
  page,
  tour,
}) => {
  test.slow();
  await allowLargeText(page);
  await tour(language, async (name) => {
    await inspect(page, name);
    await inspectLargeText(page, name);
  });
});

test('each kind of misfit is found', async ({ page }) => {
  await page.setContent(`<body style="font: 16px/20px monospace">
    <div dir="auto">These words fit, and wrap only where they have a space.</div>
    <div dir="auto" style="width: 400px">wide</div>
    <button style="width: 44px; height: 40px">low</button>
    <input aria-label="hint" placeholder="a long hint" style="width: 50px; height: 44px">
    <div dir="auto" style="width: 30px; overflow: hidden; text-overflow: ellipsis">ellipsis</div>
    <div dir="auto" style="width: 30px; overflow: hidden" data-testid="abridged">meant</div>
    <div style="height: 10px; overflow: hidden"><div dir="auto">boxed</div></div>
    <div dir="auto" style="width: 60px; overflow-wrap: break-word">Überweisung</div>`);
  expect(await page.evaluate(findMisfits, false)).toEqual([
    'cut off: wide',
    'too small: low',
    'placeholder cut: hint',
    'clipped: ellipsis',
    'clipped: boxed',
    'broken word: Überweisung',
  ]);
});
