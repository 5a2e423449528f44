import type { Page } from '@playwright/test';

import { continueWithoutAccount } from './support/account';
import { expect, test } from './support/fixtures';
import {
  armAndPauseDrop,
  calibrateBase,
  completeStep,
  dragSurfaceHandle,
  fillSetup,
  getButton,
  getCaptureStatus,
  openSetup,
  placeBase,
  recordDrop,
  recordRun,
  waitForRunDetail,
} from './support/measure';
import { setScenario } from './support/scenario';

/** The Stokes–Ladenburg formula at the clip's true terminal velocity, 58.41 mm/s. */
const EXPECTED_VISCOSITY_PA_S = 1.019;

async function expectClipViscosity(page: Page) {
  const viscosityPaS = parseFloat((await page.getByTestId('viscosity').textContent())!);
  expect(Math.abs(viscosityPaS / EXPECTED_VISCOSITY_PA_S - 1)).toBeLessThan(0.015);
}

async function openCapture(page: Page) {
  await openSetup(page);
  await fillSetup(page);
  await calibrateBase(page);
}

test.beforeEach(({ page }) => continueWithoutAccount(page));

test('a run goes from Home through calibration and capture to a viscosity from the pixels', async ({
  page,
}) => {
  await openCapture(page);
  await expect(page.getByTestId('cylinder-box')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('liquid-box')).toHaveCSS('opacity', '1');
  await recordDrop(page);
  await expectClipViscosity(page);
});

test('a repeat drop is armed in three taps from Home, on the same calibration', async ({ page }) => {
  const firstRunId = await recordRun(page);
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: /Drop another/ }).click();
  await getButton(page, 'Confirm').click();
  const secondRunId = await recordDrop(page);

  expect(secondRunId).not.toBe(firstRunId);
  await expectClipViscosity(page);
});

test('an interruption keeps the run, and the next drop needs a new calibration', async ({ page }) => {
  await openCapture(page);
  await armAndPauseDrop(page);
  await setScenario(page, { isInterrupted: true });
  await waitForRunDetail(page);

  await setScenario(page, { isInterrupted: false });
  await getButton(page, 'Drop another').click();
  await expect(page.getByRole('heading', { name: 'Scan the bench' })).toBeVisible();
});

test('a run that is killed in mid-fall is saved at the next start, which says that its video is lost', async ({
  page,
}) => {
  await openCapture(page);
  await armAndPauseDrop(page);
  await page.goto('/');
  await expect(page.getByText(/its video is lost/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Castor oil, 20 °C/ })).toBeVisible();
});

test('the first set-up has no measured value prefilled, and later ones remember the last', async ({
  page,
}) => {
  const heightField = page.getByRole('textbox', { name: 'Liquid height' });
  await openSetup(page);
  await expect(heightField).toHaveValue('');
  await expect(getButton(page, 'Scan and calibrate')).toBeDisabled();
  await fillSetup(page, { 'Liquid height': '231,5' });
  await expect(page.getByRole('heading', { name: 'Scan the bench' })).toBeVisible();

  await page.goto('/setup');
  await expect(heightField).toHaveValue('231.5');
});

test('an interruption during calibration returns to the base tap', async ({ page }) => {
  await openSetup(page);
  await fillSetup(page);
  await placeBase(page);
  await setScenario(page, { isInterrupted: true });
  await setScenario(page, { isInterrupted: false });
  await expect(page.getByText(/the base is no longer located/)).toBeVisible();
});

test('full storage refuses Arm with the reason', async ({ page }) => {
  await openCapture(page);
  await setScenario(page, { isStorageFull: true });
  await getButton(page, 'Arm').click();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await expect(getCaptureStatus(page)).toHaveText('Idle');
});

test('dragging a scale handle off the surface lowers the quality', async ({ page }) => {
  await openSetup(page);
  await fillSetup(page);
  await placeBase(page);
  await dragSurfaceHandle(page, 120);
  await expect(page.getByText(/The handles and the distance to the base disagree/)).toBeVisible();
});

test('a base tap under limited tracking names the tracking as the cause', async ({ page }) => {
  await openSetup(page);
  await fillSetup(page);
  await completeStep(page, 'Scan the bench');
  await setScenario(page, { trackingState: 'excessiveMotion' });
  await expect(page.getByText('Hold the phone steadier')).toBeVisible();
  await getButton(page, 'Use crosshair').click();
  await expect(page.getByText(/not tracking the bench yet/)).toBeVisible();
});
