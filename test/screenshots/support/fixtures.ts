import type { Page } from '@playwright/test';

import { expect, test as base } from '@/test/e2e/support/fixtures';

import { findAccessibilityViolations } from './accessibility';
import { saveScreenshots } from './screenshots';

export type CaptureScene = (name: string, scenePage?: Page) => Promise<void>;

interface SceneFixtures {
  /** Records what `scenePage` shows: as images in the `screenshots` project, else as an accessibility check. */
  captureScene: CaptureScene;
}

export const test = base.extend<SceneFixtures>({
  captureScene: async ({ page }, provide, testInfo) => {
    await provide(async (name, scenePage = page) => {
      if (testInfo.project.name === 'screenshots') {
        await saveScreenshots(scenePage, name);
      } else {
        expect.soft(await findAccessibilityViolations(scenePage), `accessibility of ${name}`).toEqual([]);
      }
    });
  },
});

export { expect };
