import { continueWithoutAccount } from '@/test/e2e/support/account';
import { chooseBundle, chooseFile, createFallTable, importBundle } from '@/test/e2e/support/importing';
import { getButton } from '@/test/e2e/support/measure';
import { chooseOption, getStat } from '@/test/e2e/support/simulation';
import { buildReference } from '@/test/fakes/runs';
import { buildDrops } from '@/test/fakes/series';

import { expect, test } from './support/fixtures';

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
  await chooseFile(page, { name: 'drop.csv', text: 't (s),z (mm)\n0,90\n1,80\n2,70\n3,lost\n4,50' });
  await expect(page.getByText('Line 5: “lost” is not a number.')).toBeVisible();
  await captureScene('import-invalid-row');

  await page.evaluate('File.prototype.text = () => new Promise(() => {})');
  await chooseFile(page, createFallTable({}));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene('import-loading');
});

test('working and reference', async ({ page, captureScene }) => {
  await importBundle(page, buildDrops([{ ballDiameterMm: 5, speedFactor: 0.99 }]));
  await page.getByRole('button', { name: 'Working and uncertainty' }).click();
  await expect(page.getByText('Wall correction (Ladenburg)')).toBeVisible();
  await captureScene('working');
  await page.getByRole('textbox', { name: 'Temperature' }).fill('0.5');
  await captureScene('working-instruments');
  await getButton(page, 'Update uncertainty').click();
  await expect(getButton(page, 'Update uncertainty')).toBeHidden();
  await page.getByRole('button', { name: 'Export' }).click();
  await captureScene('export');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Compare with reference' }).click();
  await expect(page.getByRole('table')).toBeVisible();
  await captureScene('reference');
  await page.getByRole('button', { name: 'Import a reference file' }).click();
  await expect(page.getByText('Compare with a calculation')).toBeVisible();
  await captureScene('reference-import-empty');
  await chooseFile(page, createFallTable({ velocity: 0.044, pointCount: 170 }, 'comsol-probe.csv'));
  await page.getByRole('textbox', { name: 'Viscosity that the reference used' }).scrollIntoViewIfNeeded();
  await captureScene('reference-import');
  await page.getByRole('button', { name: 'Use as reference' }).click();
  await expect(page.getByText('Imported file')).toBeVisible();
  await captureScene('reference-imported');
  await getButton(page, /Change$/).click();
  await captureScene('reference-menu');
  await getButton(page, /Remove this file/).click();
  await expect(page.getByText('Remove comsol-probe.csv?')).toBeVisible();
  await captureScene('reference-remove');
});

test('series', async ({ page, captureScene }) => {
  await chooseBundle(
    page,
    buildDrops([0.995, 1.004, 0.92, 1.008, 0.998].map((speedFactor) => ({ speedFactor }))),
  );
  await expect(page.getByText('5 runs', { exact: true })).toBeVisible();
  await captureScene('import-bundle');
  await page.getByRole('button', { name: 'Import 5 runs' }).click();
  await expect(getStat(page, 'Mean of 5 runs')).toBeVisible();
  await captureScene('series-repeats');
  await page.getByRole('tab', { name: 'Diameters' }).click();
  await captureScene('series-invalid');

  await importBundle(page, buildDrops([1, 2, 4, 5, 6].map((ballDiameterMm) => ({ ballDiameterMm }))));
  await expect(page.getByText('Extrapolated to d/D = 0')).toBeVisible();
  await captureScene('series-diameters');

  await importBundle(page, buildDrops([20, 25, 30, 35, 40].map((tempC) => ({ tempC }))));
  await expect(page.getByText('Arrhenius B')).toBeVisible();
  await captureScene('series-temperatures');
});

test('long names and notes', async ({ page, captureScene }) => {
  const name = 'Pharmaceutical-grade glycerol from the second-floor preparation room, batch 14B';
  const notes = `${'The ball was rinsed, dried and released through the drop guide. '.repeat(5)}\nhttps://example.com/laboratory/second-year/viscosity/measurement-protocol`;
  const source = 'comsol_axisymmetric_moving_mesh_refinement_level_4_probe_table.csv';
  const records = buildDrops([{}, { speedFactor: 1.01 }]).map(({ run, track }) => ({
    run: {
      ...run,
      notes,
      params: { ...run.params, liquidId: null },
      liquid: { ...run.liquid, name, viscosityPaS: null, tempCoeff: null },
    },
    track,
    attachments: { references: [{ ...buildReference('reference'), source }], views: [] },
  }));
  await chooseBundle(page, records);
  await getButton(page, 'Import 2 runs').waitFor();
  await captureScene('import-long-names');
  await getButton(page, 'Import 2 runs').click();
  await expect(getStat(page, 'Mean of 2 runs')).toBeVisible();
  await captureScene('series-long-names');

  await importBundle(page, records.slice(0, 1));
  await getButton(page, 'Edit notes').scrollIntoViewIfNeeded();
  await captureScene('run-long-names');
  await getButton(page, 'Edit notes').click();
  await captureScene('run-notes');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit').click();
  await page.getByRole('heading', { name: 'Correct parameters' }).waitFor();
  await captureScene('run-edit-long-names');
  await getButton(page, 'Back').click();

  await getButton(page, /Working and uncertainty/).click();
  await expect(page.getByText('Wall correction (Ladenburg)')).toBeVisible();
  await captureScene('working-long-names');
  await getButton(page, 'Back').click();

  await getButton(page, /Compare with reference/).click();
  await expect(page.getByText('Imported file')).toBeVisible();
  await captureScene('reference-long-names');
  await getButton(page, /Change$/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Numerical reference' }).click();
  await expect(page.getByText('No built-in reference')).toBeVisible();
  await captureScene('reference-unavailable');
});
