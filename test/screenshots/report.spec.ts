import type { Page } from '@playwright/test';

import { continueWithoutAccount } from '@/test/e2e/support/account';
import { chooseFile, createFallTable } from '@/test/e2e/support/importing';
import { chooseOption, getStat } from '@/test/e2e/support/simulation';
import { buildDrops } from '@/test/fakes/series';
import { writeBundle } from '@/utils/formats/jsonFiles';

import { expect, test } from './support/fixtures';

async function chooseBundle(page: Page, drops: Parameters<typeof buildDrops>[0]) {
  await page.goto('/import');
  await chooseFile(page, { name: 'viscope-series.json', text: writeBundle(buildDrops(drops)) });
}

test.beforeEach(({ page }) => continueWithoutAccount(page));

test('import', async ({ page, captureScene }) => {
  await page.goto('/import');
  await expect(page.getByText('Bring your own data')).toBeVisible();
  await captureScene('import-empty');
  await chooseFile(page, { name: 'notes.txt', text: 'No table here' });
  await expect(page.getByText('Could not import notes.txt')).toBeVisible();
  await captureScene('import-error');
  await chooseFile(page, createFallTable({ noiseM: 2e-4, relaxationTimeS: 0.1 }, 'tracker.csv', 't,y'));
  await expect(page.getByText('The file does not say')).toBeVisible();
  await captureScene('import-questions');
  await chooseOption(page, 'Time unit', 's');
  await chooseOption(page, 'Position unit', 'mm');
  await getStat(page, 'Rows used').scrollIntoViewIfNeeded();
  await captureScene('import-table');
});

test('working and reference', async ({ page, captureScene }) => {
  await chooseBundle(page, [{ ballDiameterMm: 5, speedFactor: 0.99 }]);
  await page.getByRole('button', { name: 'Import 1 run' }).click();
  await page.getByRole('button', { name: 'Working and uncertainty' }).click();
  await expect(page.getByText('Wall correction (Ladenburg)')).toBeVisible();
  await captureScene('working');
  await page.getByText('Combined, in quadrature').scrollIntoViewIfNeeded();
  await captureScene('working-budget');
  await page.getByRole('button', { name: 'Export' }).click();
  await captureScene('export');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Compare with reference' }).click();
  await expect(page.getByRole('table')).toBeVisible();
  await captureScene('reference');
  await page.getByRole('button', { name: 'Import a reference file' }).click();
  await chooseFile(page, createFallTable({ velocity: 0.044, pointCount: 170 }, 'comsol-probe.csv'));
  await page.getByRole('textbox', { name: 'Viscosity that the reference used' }).scrollIntoViewIfNeeded();
  await captureScene('reference-import');
  await page.getByRole('button', { name: 'Use as reference' }).click();
  await expect(page.getByText('Imported file')).toBeVisible();
  await captureScene('reference-imported');
});

test('series', async ({ page, captureScene }) => {
  await chooseBundle(
    page,
    [0.995, 1.004, 0.92, 1.008, 0.998].map((speedFactor) => ({ speedFactor })),
  );
  await expect(page.getByText('5 runs', { exact: true })).toBeVisible();
  await captureScene('import-bundle');
  await page.getByRole('button', { name: 'Import 5 runs' }).click();
  await expect(getStat(page, 'Mean of 5 runs')).toBeVisible();
  await captureScene('series-repeats');
  await page.getByRole('tab', { name: 'Diameters' }).click();
  await captureScene('series-refused');

  await chooseBundle(
    page,
    [1, 2, 4, 5, 6].map((ballDiameterMm) => ({ ballDiameterMm })),
  );
  await page.getByRole('button', { name: 'Import 5 runs' }).click();
  await expect(page.getByText('Extrapolated to d/D = 0')).toBeVisible();
  await captureScene('series-diameters');

  await chooseBundle(
    page,
    [20, 25, 30, 35, 40].map((tempC) => ({ tempC })),
  );
  await page.getByRole('button', { name: 'Import 5 runs' }).click();
  await expect(page.getByText('Arrhenius B')).toBeVisible();
  await captureScene('series-temperatures');
});
