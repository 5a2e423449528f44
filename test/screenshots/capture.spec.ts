import { continueWithoutAccount } from '@/test/e2e/support/account';
import {
  armAndPauseDrop,
  calibrateBase,
  completeStep,
  fillSetup,
  getButton,
  getCaptureStatus,
  openSetup,
  passGuide,
  resumeDrop,
  tapBase,
  typeSetupValues,
  waitForRunDetail,
} from '@/test/e2e/support/measure';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => continueWithoutAccount(page));

test('guide and set-up', async ({ page, captureScene }) => {
  await getButton(page, 'New real run').click();
  await expect(page.getByText('Use a plain backdrop')).toBeVisible();
  await captureScene('guide');
  await page.getByText('Release the ball just above').scrollIntoViewIfNeeded();
  await captureScene('guide-end');
  await passGuide(page);
  await captureScene('setup-empty');
  await typeSetupValues(page);
  await captureScene('setup');

  await page.getByLabel('Liquid', { exact: true }).selectOption({ label: 'Unknown liquid' });
  await page.getByLabel('Name (optional)').fill('Sample 7 from the cupboard above the fume hood');
  await page.getByLabel('Liquid density').fill('9000');
  await expect(page.getByText('Ball will not sink', { exact: true })).toBeVisible();
  await captureScene('setup-invalid');
});

test('calibration and capture', async ({ page, captureScene }) => {
  await openSetup(page);
  await fillSetup(page);
  await expect(getButton(page, 'Next')).toBeEnabled();
  await expect(page.locator('canvas')).toHaveCount(2);
  await captureScene('calibration-scan');
  await completeStep(page, 'Scan the bench');
  await captureScene('calibration-base');
  await tapBase(page);
  await completeStep(page, 'Tap the base centre');
  await captureScene('calibration-direction');
  await completeStep(page, 'Drag the direction line');
  await expect(page.getByTestId('loupe')).toBeVisible();
  await captureScene('calibration-scale');
  await completeStep(page, 'Set the scale');
  await captureScene('calibration-reference');
  await completeStep(page, 'Capture the reference image', 'Capture image');
  await expect(getCaptureStatus(page)).toHaveText('Idle');
  await captureScene('capture-idle');

  await armAndPauseDrop(page);
  await captureScene('capture-tracking');
  await resumeDrop(page);
  await waitForRunDetail(page);

  await getButton(page, 'Drop another').click();
  await expect(page.getByText('Confirm the temperature')).toBeVisible();
  await captureScene('capture-temperature');
});

test('capture problems', async ({ page, captureScene }) => {
  await setScenario(page, { detector: 'noBall', hasDepthSensor: false });
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
  await getButton(page, 'Arm').click();
  await expect(getCaptureStatus(page)).toHaveText('Armed');
  await captureScene('capture-armed');
  await getButton(page, 'Stop').click();
  await expect(page.getByText('No ball was tracked')).toBeVisible();
  await captureScene('capture-no-ball');
  await getButton(page, 'Discard').click();
  await expect(getCaptureStatus(page)).toHaveText('Idle');

  await setScenario(page, { isInterrupted: true });
  await expect(page.getByText('Recalibrate base')).toBeVisible();
  await captureScene('capture-interrupted');
});

test('camera unavailable', async ({ page, captureScene }) => {
  await setScenario(page, { cameraPermission: 'blocked' });
  await openSetup(page);
  await fillSetup(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScene('camera-blocked');

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.goto('/setup');
  await expect(page.getByText('This phone does not support AR')).toBeVisible();
  await captureScene('camera-unsupported');
});
