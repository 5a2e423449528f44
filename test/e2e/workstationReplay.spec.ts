import type { Page } from '@playwright/test';

import { buildClipRun, uploadClipRunWithVideo } from './support/classData';
import { expect, test } from './support/fixtures';
import { createAccount, uploadRun } from './support/rooms';
import { getTwin, openArchivedRun, readBallHeightMm, signInToWorkstation } from './support/workstation';

/** The clip's ball falls 58.4 mm/s at 30 frames a second, and its track starts at 0.867 s of the video. */
const DISTANCE_PER_FRAME_MM = 58.4 / 30;
const FIRST_POINT_S = 0.867;

function readVideoTimeS(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(async ({ workstation, server }) => {
  const researcher = await createAccount(server, 'Researcher');
  await uploadClipRunWithVideo(researcher, 'C0DE');
  await uploadRun(researcher, buildClipRun({ displayCode: 'B0B0' }, 1.25));
  await workstation.emulateMedia({ reducedMotion: 'reduce' });
  await workstation.reload();
  await signInToWorkstation(workstation, server, researcher);
  await openArchivedRun(workstation, 'C0DE');
  await getTwin(workstation).click();
});

test('stepping by frame moves the twin, the video and the chart together', async ({ workstation }) => {
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await workstation.keyboard.press('Shift+ArrowRight');
  await expect.poll(() => readVideoTimeS(workstation)).toBeCloseTo(FIRST_POINT_S + 1, 1);
  await expect(workstation.getByText(/^58\.4\smm\/s · 1\.03\ss$/)).toBeVisible();
  const heightMm = await readBallHeightMm(workstation);

  await workstation.getByRole('button', { name: 'Next frame' }).click();

  await expect.poll(() => readBallHeightMm(workstation)).toBeCloseTo(heightMm - DISTANCE_PER_FRAME_MM, 0);
});

test('the space bar plays the fall to the bottom at the chosen speed', async ({ workstation }) => {
  await workstation.keyboard.press('ArrowUp');
  await expect(workstation.getByRole('combobox', { name: 'Playback speed' })).toHaveValue('2');

  await workstation.keyboard.press('Space');

  await expect.poll(() => readBallHeightMm(workstation)).toBeLessThan(5);
});

test('Compare overlays the built-in reference, and then a second run', async ({ workstation }) => {
  await workstation.getByRole('tab', { name: 'Compare' }).click();
  await expect(workstation.getByRole('columnheader', { name: 'Reference' })).toBeVisible();

  await workstation.getByRole('combobox', { name: 'Overlay' }).selectOption({ label: 'Another run…' });
  await workstation.getByRole('dialog').getByRole('button', { name: /B0B0/ }).click();

  await expect(workstation.getByRole('columnheader', { name: 'Other run' })).toBeVisible();
  await expect(workstation.getByRole('row', { name: /^Exact correction/ })).toContainText(/−20\.\d\s%/);
  await expect(workstation.getByRole('row', { name: /speed/i })).toContainText('+25.0 %');
  await expect(getTwin(workstation)).toContainText('Run B0B0');
});

// The fixture fails a test on any uncaught page error.
test('pausing before the video has started raises no page error', async ({ workstation }) => {
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    for (const key of ['Home', 'Space', 'Space']) await workstation.keyboard.press(key);
  }

  await expect
    .poll(() => workstation.locator('video').evaluate((video: HTMLVideoElement) => video.paused))
    .toBe(true);
});
