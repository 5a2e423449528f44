import type { Page } from '@playwright/test';

import { getDialogButton } from '@/test/e2e/support/rooms';

import type { CaptureScene } from './fixtures';

/** Waits for a confirmation dialog, captures it and cancels it. */
export async function captureConfirmation(page: Page, captureScene: CaptureScene, name: string) {
  const cancelButton = getDialogButton(page, 'Cancel');
  await cancelButton.waitFor();
  await captureScene(name, page);
  await cancelButton.click();
  await cancelButton.waitFor({ state: 'hidden' });
}
