import { continueWithoutAccount } from '@/test/e2e/support/account';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFallTable, importRun } from '@/test/e2e/support/importing';

test('06 Insufficient data: a run with 6 points has no result and stays recorded', async ({ page }) => {
  await continueWithoutAccount(page);
  await importRun(page, createFallTable({ pointCount: 6 }));

  await expect(page.getByText('Insufficient steady data')).toBeVisible();
  await expect(page.getByText('Recorded', { exact: true }).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toHaveCount(0);
});
