import { expect, test } from '@/test/e2e/support/fixtures';
import { openSimulation, setParameter } from '@/test/e2e/support/simulation';

test('03 Invalid ball: a ball less dense than the liquid shows an error and cannot be saved', async ({
  page,
}) => {
  await openSimulation(page);
  await expect(page.getByRole('button', { name: 'Save as preset' })).toBeEnabled();

  await setParameter(page, 'Ball density', 1000);

  await expect(page.getByText('Ball will not sink')).toBeVisible();
  for (const name of ['Save as preset', 'Save to archive', 'Use for real run']) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
});
