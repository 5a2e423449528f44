import type { Page } from '@playwright/test';

import truth from '@/dev/clips/castor-handheld.truth.json';

import { getButton } from './measure';

export async function readViscosity(page: Page) {
  return Number(await page.getByTestId('viscosity').innerText());
}

export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Steps to two frames and puts the line at the ball's true height in each, as a student does by eye. */
export async function setManualTimingMarks(page: Page) {
  let currentIndex = 0;
  for (const frameIndex of [45, 105]) {
    await getButton(page, 'Next frame').click({ clickCount: frameIndex - currentIndex });
    currentIndex = frameIndex;
    const heightMm = (truth.frames[frameIndex].z - truth.floorZ) * 1000;
    await page.getByRole('textbox', { name: 'Height above the bottom' }).fill(heightMm.toFixed(1));
    await getButton(page, 'The ball is on the line').click();
  }
}
