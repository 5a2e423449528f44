import { continueWithoutAccount } from '@/test/e2e/support/account';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFallTable, importRun } from '@/test/e2e/support/importing';
import { getStat } from '@/test/e2e/support/simulation';

const CASES = [
  { ballDensityKgM3: 10280, viscosity: '1.891', reynolds: '0.17' },
  { ballDensityKgM3: 7800, viscosity: '1.371', reynolds: '0.23' },
];

for (const { ballDensityKgM3, viscosity, reynolds } of CASES) {
  test(`05 Analysis formula: 0.05 m/s over 40 points gives ${viscosity} Pa·s for a ball of ${ballDensityKgM3} kg/m³`, async ({
    page,
  }) => {
    await continueWithoutAccount(page);
    await importRun(page, createFallTable({ velocity: 0.05, pointCount: 40 }), { ballDensityKgM3 });

    await expect(page.getByTestId('viscosity')).toHaveText(viscosity);
    await expect(getStat(page, 'Wall factor')).toContainText('1.30');
    await expect(getStat(page, 'Reynolds')).toContainText(reynolds);
    await expect(page.getByText('Analysed', { exact: true }).filter({ visible: true })).toBeVisible();
  });
}
