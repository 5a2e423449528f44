/** Emulates the phone's settings that a browser lacks or cannot change while a page is open. */
import type { Page } from '@playwright/test';

import { setScenario } from '@/test/e2e/support/scenario';

/** Lets a change of settings pass through React, layout and paint. */
export async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function setSystemLanguage(page: Page, languageTag: string) {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    // The document's language chooses the Simplified Chinese forms among the installed fonts.
    document.documentElement.lang = languageTag;
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Scales each text as a phone does. react-native-web drops the props that limit this, so they are read from React. */
function scaleTexts(fontScale: number) {
  function getScale(element: Element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  for (const animation of document.getAnimations().filter(({ id }) => id === 'fontScale')) animation.cancel();
  if (fontScale === 1) return;
  const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea, select');
  const keyframes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) =>
    element.animate([keyframes[index]], { id: 'fontScale', fill: 'forwards' }),
  );
}

export async function setFontScale(page: Page, fontScale: number) {
  await setScenario(page, { fontScale });
  await page.evaluate(() => window.visualViewport.dispatchEvent(new Event('resize')));
  await waitForPaint(page);
  await page.evaluate(scaleTexts, fontScale);
}
