import { continueWithoutAccount } from '@/test/e2e/support/account';
import { setScenario } from '@/test/e2e/support/scenario';
import { chooseOption, openSimulation, setParameter } from '@/test/e2e/support/simulation';

import { expect, test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

const LONG_PRESET_NAME = 'Glycerol and distilled water, mixed for the afternoon laboratory group';

test('simulation', async ({ page, captureScene }) => {
  await openSimulation(page);
  await expect(page.getByRole('button', { name: 'Drop again' })).toBeVisible();
  await captureScene('simulation');

  await page.getByRole('button', { name: 'Pin curve' }).click();
  await setParameter(page, 'Ball diameter', 9);
  await captureScene('simulation-pinned');

  await page.getByRole('button', { name: 'Unpin' }).click();
  await chooseOption(page, 'Liquid', 'Water');
  await captureScene('simulation-far-off');

  await page.getByRole('button', { name: 'Save as preset' }).click();
  await captureScene('simulation-preset-name');
  await page.getByLabel('Name', { exact: true }).clear();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('alert').last().waitFor();
  await captureScene('simulation-preset-name-error');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByText('Discard your changes?').waitFor();
  await captureScene('discard-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByLabel('Name', { exact: true }).fill(LONG_PRESET_NAME);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save to archive' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('My presets')).toBeVisible();
  await chooseOption(page, 'Liquid', LONG_PRESET_NAME);
  await captureScene('simulation-presets-long-names');
  await page.getByRole('button', { name: /^Rename or delete/ }).click();
  await captureScene('simulation-preset-menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScene('simulation-preset-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseOption(page, 'Liquid', 'Custom liquid');
  await setParameter(page, 'Ball density', 900);
  await captureScene('simulation-invalid');
});

test('simulation in AR and 3D', async ({ page, captureScene }) => {
  await openSimulation(page);
  await page.getByRole('button', { name: 'View in AR' }).click();
  await expect(page.getByText('Tap the bench')).toBeVisible();
  await captureScene('simulation-ar-placing');

  await page.getByRole('img', { name: 'Camera view' }).click({ position: { x: 90, y: 540 } });
  await expect(page.locator('canvas[data-engine]')).toBeVisible();
  await captureScene('simulation-ar');

  await page.getByRole('button', { name: 'View in 3D' }).click();
  await expect(page.getByRole('img', { name: /^3D view/ })).toBeVisible();
  await captureScene('simulation-3d');
  await page.getByRole('button', { name: 'Show view controls' }).click();
  await captureScene('simulation-3d-controls');
});

test('simulation without a camera or AR', async ({ page, captureScene }) => {
  await setScenario(page, { cameraPermission: 'undetermined' });
  await openSimulation(page);
  await page.getByRole('button', { name: 'View in AR' }).click();
  await page.getByRole('button', { name: 'View in 3D' }).waitFor();
  await captureScene('simulation-ar-no-permission');

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.goto('/simulation');
  await page.getByText('Real runs need a phone with AR.', { exact: true }).waitFor();
  await captureScene('simulation-no-ar');
  await page.getByRole('button', { name: 'View in 3D' }).click();
  await page.locator('canvas[data-engine]').waitFor();
  await captureScene('simulation-3d-no-ar');
});

test('a saved simulation that does not open', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.goto('/simulation?simulationId=deleted');
  await page.getByText('Nothing to open').waitFor();
  await captureScene('simulation-missing');

  await breakStorageReads(page, 'simulations/ids', 'fail');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScene('simulation-error');

  await breakStorageReads(page, 'simulations/ids', 'hang');
  await page.getByRole('progressbar').waitFor();
  await captureScene('simulation-loading');
});
