import type { Page } from '@playwright/test';

/** Returns one line for each visible word that breaks across lines or runs off the side of the screen. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Longer words, such as addresses, have to break somewhere.
    const WORD_PATTERN = /(?<![\w@.:/-])([A-Za-z]{2,14}|\d[\d.,]*\d)(?![\w@/-]|\.\w)/g;

    function isInHorizontalScroller(element: Element | null): boolean {
      if (element === null) return false;
      return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
    }

    const defects = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
      const element = node.parentElement;
      if (element.closest('[aria-hidden="true"], select') || !element.checkVisibility()) continue;
      for (const { 0: word, index } of node.textContent.matchAll(WORD_PATTERN)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        if (new Set(boxes.map(({ top }) => Math.round(top))).size > 1) {
          defects.add(`"${word}" breaks across lines`);
        }
        const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
        const isOffScreen = boxes.some(({ left, right }) => left < -1 || right > window.innerWidth + 1);
        if (isOffScreen && !isEllipsized && !isInHorizontalScroller(element)) {
          defects.add(`"${word}" runs off the screen`);
        }
      }
    }
    return [...defects];
  });
}
