import { chooseOption, openSimulation, setParameter } from '@/test/e2e/support/simulation';

import { expect, test } from './support/fixtures';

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
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save to archive' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('My presets')).toBeVisible();
  await captureScene('simulation-presets');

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
});
