import { continueWithoutAccount } from '@/test/e2e/support/account';
import { expect, test } from '@/test/e2e/support/fixtures';
import { chooseFile, createFallTable, importRun } from '@/test/e2e/support/importing';

const REFERENCE = {
  vTerminal: 0.04,
  viscosityPaS: 1.4,
  reynolds: 0.18,
  trajectory: [
    { tMs: 0, z: 0.28 },
    { tMs: 5000, z: 0.08 },
  ],
};

test('12 Reference import: the table shows percentage differences and the run stays accepted', async ({
  page,
}) => {
  await continueWithoutAccount(page);
  await importRun(page, createFallTable({ velocity: 0.05 }));
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Accepted', { exact: true }).filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Compare with reference' }).click();
  await page.getByRole('button', { name: 'Import a reference file' }).click();
  await chooseFile(page, { name: 'solver.json', text: JSON.stringify(REFERENCE) });
  await page.getByRole('button', { name: 'Use as reference' }).click();

  await expect(page.getByRole('row', { name: /^Speed/ })).toContainText('+25.0 %');
  await expect(page.getByRole('row', { name: /^Viscosity/ })).toContainText('−2.1 %');
  await expect(page.getByRole('row', { name: /^Reynolds/ })).toContainText('+27.7 %');
  await expect(page.getByRole('img', { name: /this run and the reference/ })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.reload();
  await expect(page.getByText('Accepted', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('viscosity')).toHaveText('1.371');
});
