import type { Page } from '@playwright/test';

import { setFontScale, setSystemLanguage, waitForPaint } from './deviceSettings';
import { findTextDefects } from './textDefects';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_PHONE_WIDTH = 500;
const MAX_STRIP_WIDTH = 2900;
const MAX_FULL_LENGTH_HEIGHT = 2400;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport?: { width: number; height: number };
  fontScale?: number;
  languageTag?: string;
  hasFullLengthImage?: boolean;
}

const LIGHT: Variant = { name: 'light', colorScheme: 'light' };
const DARK: Variant = { name: 'dark', colorScheme: 'dark' };
const CHINESE: Variant = { ...LIGHT, name: 'chinese', languageTag: 'zh-CN', hasFullLengthImage: true };
const DESKTOP_VARIANTS: Variant[] = [
  LIGHT,
  DARK,
  { ...DARK, name: 'small-dark', viewport: { width: 1024, height: 700 } },
  { ...CHINESE, viewport: { width: 1024, height: 700 }, hasFullLengthImage: false },
  { ...LIGHT, name: 'wide-light', viewport: { width: 1920, height: 1080 } },
];
const PHONE_VARIANTS: Variant[] = [
  LIGHT,
  DARK,
  { ...DARK, name: 'small-dark', viewport: SMALL_VIEWPORT },
  { ...LIGHT, name: 'small-light', viewport: SMALL_VIEWPORT, hasFullLengthImage: true },
  { ...LIGHT, name: 'large-text', fontScale: 2, hasFullLengthImage: true },
  CHINESE,
];

/** Applies the variant while `capture` runs. */
async function captureInVariant(page: Page, variant: Variant, capture: () => Promise<void>) {
  const viewport = page.viewportSize();
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  if (variant.viewport) await page.setViewportSize(variant.viewport);
  if (variant.fontScale) await setFontScale(page, variant.fontScale);
  if (variant.languageTag) await setSystemLanguage(page, variant.languageTag);
  await waitForPaint(page);
  await capture();
  await page.setViewportSize(viewport);
  if (variant.fontScale) await setFontScale(page, 1);
  if (variant.languageTag) await setSystemLanguage(page, await page.evaluate(() => navigator.language));
}

/** The height of the content that the frontmost scroll view hides. */
function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    const overflows = [...root.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function captureFullLength(page: Page, { fontScale }: Variant) {
  const overflow = await measureScrollOverflow(page);
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_LENGTH_HEIGHT) });
  if (fontScale) await setFontScale(page, fontScale);
  await waitForPaint(page);
  return page.screenshot();
}

async function saveStrip(page: Page, name: string, images: Buffer[]) {
  const stripPage = await page.context().newPage();
  const tags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await stripPage.setContent(
    `<main style="display:flex;flex-wrap:wrap;gap:12px;align-items:start;width:max-content;max-width:${MAX_STRIP_WIDTH}px;background:#889">${tags.join('')}</main>`,
  );
  await stripPage.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await stripPage.close();
}

/** Saves each variant of the scene, a strip of them, and a strip of the whole length of a scrolling screen. */
export async function saveScreenshots(page: Page, name: string) {
  const images: Buffer[] = [];
  const fullLengthImages: Buffer[] = [];
  await waitForPaint(page);
  const variants = page.viewportSize().width <= MAX_PHONE_WIDTH ? PHONE_VARIANTS : DESKTOP_VARIANTS;
  const scrollingVariants: Variant[] = [];
  for (const variant of variants) {
    await captureInVariant(page, variant, async () => {
      const imageName = `${name}.${variant.name}`;
      images.push(await page.screenshot({ path: `${OUTPUT_DIRECTORY}/variants/${imageName}.png` }));
      for (const defect of await findTextDefects(page)) console.warn(`${imageName}: ${defect}`);
      if (variant.hasFullLengthImage && (await measureScrollOverflow(page)) > 0)
        scrollingVariants.push(variant);
    });
  }
  // Last, because a taller window resets the scroll position.
  for (const variant of scrollingVariants) {
    await captureInVariant(page, variant, async () => {
      fullLengthImages.push(await captureFullLength(page, variant));
    });
  }
  await saveStrip(page, name, images);
  if (fullLengthImages.length > 0) await saveStrip(page, `${name}.full`, fullLengthImages);
  await waitForPaint(page);
}
