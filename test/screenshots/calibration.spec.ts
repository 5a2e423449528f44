import type { Route } from '@playwright/test';

import { continueWithoutAccount } from '@/test/e2e/support/account';
import {
  completeStep,
  dragSurfaceHandle,
  fillSetup,
  getButton,
  openSetup,
  placeBase,
  tapBase,
} from '@/test/e2e/support/measure';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await continueWithoutAccount(page);
  await openSetup(page);
});

test('calibration', async ({ page, captureScene }) => {
  await fillSetup(page);
  await expect(getButton(page, 'Next')).toBeEnabled();
  await expect(page.locator('canvas')).toHaveCount(2);
  await captureScene('calibration-scan');
  await completeStep(page, 'Scan the bench');
  await captureScene('calibration-base');
  // Above the horizon, where no ray meets the bench.
  const previewBox = (await page.getByTestId('camera-preview').boundingBox())!;
  await page.mouse.click(previewBox.x + previewBox.width / 2, previewBox.y + 0.15 * previewBox.height);
  await expect(page.getByText(/^That point is not on the bench/)).toBeVisible();
  await captureScene('calibration-base-missed');
  await tapBase(page);
  await expect(getButton(page, 'Clear')).toBeVisible();
  await captureScene('calibration-base-placed');
  await completeStep(page, 'Tap the base centre');
  await captureScene('calibration-direction');
  await completeStep(page, 'Drag the direction line');
  await expect(page.getByTestId('loupe')).toBeVisible();
  await captureScene('calibration-scale');
  await completeStep(page, 'Set the scale');
  await captureScene('calibration-reference');
});

test('calibration problems, without a depth sensor', async ({ page, captureScene }) => {
  await setScenario(page, { hasDepthSensor: false, trackingState: 'insufficientLight' });
  await fillSetup(page);
  await expect(page.getByText('Too dark: add light')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Mesh' })).toBeHidden();
  await captureScene('calibration-limited-tracking');

  await setScenario(page, { trackingState: 'normal' });
  await placeBase(page);
  await dragSurfaceHandle(page, 120);
  await expect(page.getByText(/The handles and the distance to the base disagree/)).toBeVisible();
  await captureScene('calibration-scale-low-quality');
  await dragSurfaceHandle(page, 560);
  await expect(page.getByText('The surface handle must be above the bottom handle.')).toBeVisible();
  await captureScene('calibration-scale-inverted');
  await getButton(page, 'Retake').click();
  await captureScene('calibration-scale-retake');

  await getButton(page, 'Freeze the picture').click();
  await completeStep(page, 'Set the scale');
  await setScenario(page, { isStorageFull: true });
  await completeStep(page, 'Capture the reference image', 'Capture image');
  await expect(page.getByText(/The calibration was not saved/)).toBeVisible();
  await captureScene('calibration-save-failed');

  await setScenario(page, { isInterrupted: true });
  await expect(page.getByText(/the base is no longer located/)).toBeVisible();
  await captureScene('calibration-interrupted');
});

test('camera unavailable', async ({ page, captureScene }) => {
  await setScenario(page, { arAvailability: 'needsInstall', cameraPermission: 'undetermined' });
  await fillSetup(page);
  await expect(page.getByText('One more install is needed')).toBeVisible();
  await captureScene('calibration-needs-install');
  await getButton(page, 'Install').click();
  await expect(getButton(page, 'Allow camera')).toBeVisible();
  await captureScene('calibration-camera-not-asked');

  await setScenario(page, { cameraPermission: 'blocked' });
  await getButton(page, 'Allow camera').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScene('calibration-camera-denied');

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.goto('/setup');
  await expect(page.getByText('This phone does not support AR')).toBeVisible();
  await captureScene('setup-no-ar');
});

test('camera starting and failing', async ({ page, captureScene }) => {
  // The preview's camera is a video file.
  const heldRoutes: Route[] = [];
  await page.route('**/*.mp4*', (route) => void heldRoutes.push(route));
  await fillSetup(page);
  await expect(page.getByText('Starting the camera…')).toBeVisible();
  await captureScene('camera-starting');
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await captureScene('camera-failed');
});
