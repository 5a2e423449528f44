import type { Page } from '@playwright/test';

import { continueWithoutAccount } from '@/test/e2e/support/account';
import {
  armAndPauseDrop,
  calibrateBase,
  dragSurfaceHandle,
  fillSetup,
  finishCalibration,
  getButton,
  getCaptureStatus,
  openSetup,
  placeBase,
  resumeDrop,
  waitForRunDetail,
} from '@/test/e2e/support/measure';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

const DROP_TIMEOUT = { timeout: 120_000 };

async function returnToSetup(page: Page) {
  await getButton(page, /Change the set-up$/).click();
  await expect(getButton(page, 'Open capture')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await continueWithoutAccount(page);
  await openSetup(page);
});

test('a drop', async ({ page, captureScene }) => {
  await fillSetup(page);
  await calibrateBase(page);
  await captureScene('capture-idle');
  await armAndPauseDrop(page);
  await captureScene('capture-tracking');

  await setScenario(page, { isTubeCovered: true, isEncoderStalled: true, pausedFrameIndex: 102 });
  await expect(getCaptureStatus(page)).toHaveText('Lost', DROP_TIMEOUT);
  await captureScene('capture-lost');
  await setScenario(page, { isTubeCovered: false });
  await resumeDrop(page);
  await expect(getCaptureStatus(page)).toHaveText('Done', DROP_TIMEOUT);
  await captureScene('capture-done');
  await setScenario(page, { isEncoderStalled: false });
  await waitForRunDetail(page);

  await getButton(page, 'Drop another').click();
  await expect(page.getByText('Confirm the temperature')).toBeVisible();
  await captureScene('capture-temperature');
  await getButton(page, 'Confirm').click();

  await armAndPauseDrop(page);
  await setScenario(page, { isStorageFull: true });
  await getButton(page, 'Stop').click();
  await expect(page.getByText('The run is not saved yet')).toBeVisible();
  await captureScene('capture-save-failed');
});

test('capture problems, with a long name and without a depth sensor', async ({ page, captureScene }) => {
  await setScenario(page, { detector: 'noBall', hasDepthSensor: false, pausedFrameIndex: 5 });
  await page.getByLabel('Liquid', { exact: true }).selectOption({ label: 'Unknown liquid' });
  await fillSetup(page, { 'Name (optional)': 'Sample 7 from the cupboard above the fume hood' });
  await calibrateBase(page);
  await getButton(page, 'Arm').click();
  await expect(getCaptureStatus(page)).toHaveText('Armed');
  await page.locator('canvas[data-frame-index="5"]').waitFor();
  await captureScene('capture-armed');
  await getButton(page, 'Stop').click();
  await expect(page.getByText('No ball was tracked')).toBeVisible();
  await captureScene('capture-no-ball');
  await getButton(page, 'Discard').click();
  await expect(getCaptureStatus(page)).toHaveText('Idle');

  await setScenario(page, { isStorageFull: true });
  await getButton(page, 'Arm').click();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await captureScene('capture-storage-full');

  await setScenario(page, { isStorageFull: false, isEncoderUnavailable: true });
  await getButton(page, 'Arm').click();
  await expect(page.getByText('Recording did not start')).toBeVisible();
  await captureScene('capture-arm-failed');

  await setScenario(page, { trackingState: 'excessiveMotion' });
  await expect(page.getByText('Waiting for steady tracking')).toBeVisible();
  await captureScene('capture-limited-tracking');

  await setScenario(page, { trackingState: 'normal', isInterrupted: true });
  await expect(page.getByText('Recalibrate base')).toBeVisible();
  await captureScene('capture-interrupted');
});

test('a poor calibration, and no camera permission', async ({ page, captureScene }) => {
  await fillSetup(page);
  await placeBase(page);
  await dragSurfaceHandle(page, 120);
  await finishCalibration(page);
  await expect(page.getByText('Recalibrate base')).toBeVisible();
  await captureScene('capture-recalibrate');

  await returnToSetup(page);
  await captureScene('setup-calibrated');
  await setScenario(page, { cameraPermission: 'undetermined' });
  await getButton(page, 'Open capture').click();
  await expect(getButton(page, 'Allow camera')).toBeVisible();
  await captureScene('capture-camera-not-asked');
  await setScenario(page, { cameraPermission: 'blocked' });
  await getButton(page, 'Allow camera').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScene('capture-camera-denied');
});
