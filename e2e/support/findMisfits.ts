/**
 * Lists small targets, and text that is off the screen, clipped, ellipsised or broken inside a
 * word. Text that is cut on purpose has the test id "abridged". It runs in the page.
 */
export function findMisfits(isLargeText: boolean): string[] {
  const TARGETS = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
  const WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\d]+(?:[.,]\d+)?/gu;
  const LONGEST_WORD = 32;
  // At 200% a long word can be wider than the room beside an icon, and must then wrap.
  const widestWhole = isLargeText ? innerWidth / 2 : Infinity;

  function isClipped(text: HTMLElement): boolean {
    if (text.matches('[data-testid=abridged]')) return false;
    if (getComputedStyle(text).overflowX !== 'visible') {
      return text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 2;
    }
    const own = text.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (overflowX === 'hidden' && (own.left < left - 1 || own.right > right + 1)) return true;
      if (overflowY === 'auto' || overflowY === 'scroll') return false;
      if (overflowY === 'hidden' && (own.top < top - 1 || own.bottom > bottom + 1)) return true;
    }
    return false;
  }

  function brokenWord(text: HTMLElement): string | undefined {
    if (text.matches('[data-testid=abridged]')) return undefined;
    const range = new Range();
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(WORD)) {
        if (word.length > LONGEST_WORD) continue;
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
        const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
        const isBroken = pieces.some(({ top, height }) => top > pieces[0].top + height / 2);
        if (isBroken && width < widestWhole) return word;
      }
    }
    return undefined;
  }

  function hidesPlaceholder(input: HTMLInputElement): boolean {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
    pen.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return !input.value && pen.measureText(input.placeholder).width > room + 1;
  }

  return [...document.querySelectorAll<HTMLElement>(`${TARGETS}, [dir=auto]`)].flatMap(
    (element) => {
      const isCovered = element.parentElement!.closest('[inert], [aria-hidden=true]');
      if (isCovered || !element.checkVisibility()) return [];
      const { left, right, width, height } = element.getBoundingClientRect();
      const label = (element.ariaLabel ?? element.innerText).slice(0, 80);
      if (left < -1 || right > innerWidth + 1) return `cut off: ${label}`;
      if (element.matches(TARGETS)) {
        if (element.ariaHidden) return [];
        if (Math.min(width, height) < 43.5) return `too small: ${label}`;
        const isCut =
          !isLargeText && 'placeholder' in element && hidesPlaceholder(element as HTMLInputElement);
        return isCut ? `placeholder cut: ${label}` : [];
      }
      if (isClipped(element)) return `clipped: ${label}`;
      const word = brokenWord(element);
      return word ? `broken word: ${word}` : [];
    },
  );
}
