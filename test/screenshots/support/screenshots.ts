import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_PHONE_WIDTH = 500;
const LARGE_TEXT_SCALE = 1.5;

/** Lets a theme or size change pass through React, layout and paint. */
async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** A browser has no system text size, so this enlarges each text element; a `scale` of 1 restores them. */
async function scaleText(page: Page, scale: number) {
  await page.evaluate((scale) => {
    for (const animation of document.getAnimations().filter(({ id }) => id === 'largeText'))
      animation.cancel();
    if (scale === 1) return;
    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')].map(
      (element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      },
    );
    for (const { element, fontFamily, fontSize, lineHeight } of texts) {
      if (/ionicons/i.test(fontFamily)) continue;
      const factor = fontSize >= 30 ? 1.3 : scale;
      const keyframe = {
        fontSize: `${fontSize * factor}px`,
        lineHeight: lineHeight ? `${lineHeight * factor}px` : 'normal',
      };
      element.animate([keyframe], { id: 'largeText', fill: 'forwards' });
    }
  }, scale);
}

async function saveStrip(page: Page, name: string, images: Buffer[]) {
  const stripPage = await page.context().newPage();
  const tags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await stripPage.setContent(
    `<main style="display:flex;gap:12px;align-items:start;width:max-content;background:#889">${tags.join('')}</main>`,
  );
  await stripPage.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await stripPage.close();
}

/** Saves each variant of the scene, and a strip that shows them side by side. */
export async function saveScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize();
  const images: Buffer[] = [];
  async function saveVariant(variant: string) {
    await waitForPaint(page);
    images.push(await page.screenshot({ path: `${OUTPUT_DIRECTORY}/variants/${name}.${variant}.png` }));
  }

  await saveVariant('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark');
  if (viewport.width <= MAX_PHONE_WIDTH) {
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveVariant('small-dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await saveVariant('small-light');
    await page.setViewportSize(viewport);
    await scaleText(page, LARGE_TEXT_SCALE);
    await saveVariant('large-text');
    await scaleText(page, 1);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await saveStrip(page, name, images);
  await waitForPaint(page);
}
