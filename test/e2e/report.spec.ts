import { buildDrops } from '@/test/fakes/series';

import { signIn, continueWithoutAccount } from './support/account';
import { expect, test } from './support/fixtures';
import { chooseFile, createFallTable, exportFile, importBundle, importRun } from './support/importing';
import { chooseOption, getStat, setParameter } from './support/simulation';

test.beforeEach(({ page }) => continueWithoutAccount(page));

test('the working shows the run’s numbers, and keeps edited instruments and the leading result', async ({
  page,
}) => {
  await importRun(page, createFallTable({ velocity: 0.05 }));
  await page.getByRole('button', { name: 'Working and uncertainty' }).click();
  await expect(page.getByText('= (7800 − 1260) × 9.81 × 0.005² / (18 × 0.06500)')).toBeVisible();

  await setParameter(page, 'Ball diameter', 0.1);
  await page.getByRole('button', { name: 'Update uncertainty' }).click();
  await expect(getStat(page, 'Stokes–Ladenburg')).toContainText('± 0.096');
  await page.getByRole('tab', { name: 'Exact correction' }).click();
  await expect(page.getByRole('tab', { name: 'Exact correction' })).toHaveAttribute('aria-selected', 'true');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('viscosity')).toHaveText('1.319');
});

test('the import asks for units that the header does not state, and names a bad line', async ({ page }) => {
  await page.goto('/import');
  const table = createFallTable({ velocity: 0.05 }, 'tracker.txt', 't,y');
  await chooseFile(page, table);
  await expect(page.getByRole('button', { name: 'Save as run' })).toBeDisabled();
  await chooseOption(page, 'Time unit', 's');
  await chooseOption(page, 'Position unit', 'mm');
  await expect(getStat(page, 'Terminal speed')).toContainText('50.0 mm/s');

  await chooseFile(page, { name: 'bad.csv', text: 't (s),z (mm)\n0,9\n1,8\n2,7\n3,oops\n4,5' });
  await expect(page.getByText('Line 5: “oops” is not a number.')).toBeVisible();
});

test('a long table shows progress while it is read', async ({ page }) => {
  await page.goto('/import');
  const progress = page.waitForFunction(
    () => Number(document.querySelector('[role=progressbar]')?.getAttribute('aria-valuenow')) > 0,
  );
  await chooseFile(page, createFallTable({ pointCount: 100_000, frameRate: 20_000 }));
  await progress;
  await expect(getStat(page, 'Rows used')).toContainText('100000');
});

test('an exported bundle imports whole into an account on another phone', async ({
  page,
  openPhone,
  server,
}) => {
  await importRun(page, createFallTable({ velocity: 0.05 }));
  const bundle = await exportFile(page, 'Bundle (JSON)');

  const otherPhone = await openPhone();
  await signIn(otherPhone, server);
  await otherPhone.goto('/import');
  await chooseFile(otherPhone, bundle);
  await otherPhone.getByRole('button', { name: 'Import 1 run' }).click();
  await expect(otherPhone.getByTestId('viscosity')).toHaveText('1.371');
  await expect(otherPhone.getByText('Synced').filter({ visible: true })).toBeVisible();
  expect((await exportFile(otherPhone, 'Bundle (JSON)')).text).toBe(bundle.text);
});

test('a name with a formula and markup stays text in the CSV and the report', async ({ page, openPhone }) => {
  const liquidName = '=1+1 <img src=x>';
  await importRun(page, createFallTable({ velocity: 0.05 }), { liquidName });
  expect((await exportFile(page, 'Results (CSV)')).text).toContain(`"'${liquidName}"`);

  const viewer = await openPhone();
  await viewer.setContent((await exportFile(page, 'PDF report')).text);
  await expect(viewer.getByRole('cell', { name: liquidName })).toBeVisible();
  await expect(viewer.locator('img')).toHaveCount(0);
});

test('runs that cannot be pooled are rejected until the differing run is deselected', async ({ page }) => {
  await importBundle(page, buildDrops([{}, { speedFactor: 1.01 }, { tempC: 30 }]));
  await expect(page.getByText('Their temperatures differ by more than 1 °C')).toBeVisible();
  await page.getByRole('checkbox', { name: /30 °C/ }).click();
  await expect(getStat(page, 'Mean of 2 runs')).toBeVisible();
});

test('a temperature series is saved as a liquid preset', async ({ page }) => {
  await importBundle(page, buildDrops([{ tempC: 20 }, { tempC: 25 }, { tempC: 30 }]));
  await expect(getStat(page, 'Arrhenius B')).toContainText(/7\d{3} ±/);
  await page.getByRole('button', { name: 'Save as liquid preset' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/import');
  await chooseFile(page, createFallTable({}));
  await expect(page.getByRole('option', { name: 'Glycerol (measured)' })).toBeAttached();
});

test('the report of a temperature series has its fit and a section for each run', async ({
  page,
  openPhone,
}) => {
  await importBundle(page, buildDrops([{ tempC: 20 }, { tempC: 25 }, { tempC: 30 }]));

  const viewer = await openPhone();
  await viewer.setContent((await exportFile(page, 'PDF report')).text);

  await expect(viewer.getByRole('row', { name: /^Arrhenius B 7\d{3} ±/ })).toBeVisible();
  await expect(viewer.getByRole('heading', { name: 'Uncertainty budget' })).toHaveCount(3);
});
