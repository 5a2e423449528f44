import { continueWithoutAccount } from '@/test/e2e/support/account';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFallTable, importRun } from '@/test/e2e/support/importing';
import { getStat } from '@/test/e2e/support/simulation';

/** The check names no densities: 1.89 Pa·s results from 10280 kg/m³, and steel gives 1.37 Pa·s. */
const CASES = [
  { ballDensityKgM3: 10280, viscosity: '1.891', reynolds: '0.17' },
  { ballDensityKgM3: 7800, viscosity: '1.371', reynolds: '0.23' },
];

test('05 Analysis formula: 0.05 m/s over 40 points gives the viscosity, wall factor and Re', async ({
  page,
}) => {
  await continueWithoutAccount(page);

  for (const { ballDensityKgM3, viscosity, reynolds } of CASES) {
    await test.step(`a ball of ${ballDensityKgM3} kg/m³`, async () => {
      await importRun(page, createFallTable({ velocity: 0.05, pointCount: 40 }), { ballDensityKgM3 });

      await expect(page.getByTestId('viscosity')).toHaveText(viscosity);
      await expect(getStat(page, 'Wall factor')).toContainText('1.30');
      await expect(getStat(page, 'Reynolds')).toContainText(reynolds);
      await expect(page.getByText('Analysed', { exact: true }).filter({ visible: true })).toBeVisible();
    });
  }
});
