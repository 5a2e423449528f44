import { continueWithoutAccount } from '@/test/e2e/support/account';
import { getButton, skipGuide, typeSetupValues } from '@/test/e2e/support/measure';

import { expect, test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

test('guide and set-up', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.goto('/setup');
  await expect(page.getByText('First time at the bench?')).toBeVisible();
  await captureScene('setup-empty');

  await page.goto('/');
  await getButton(page, 'New real run').click();
  await expect(page.getByText('Use a plain backdrop')).toBeVisible();
  await captureScene('guide');
  await skipGuide(page);
  await typeSetupValues(page);
  await captureScene('setup');

  await page.getByLabel('Liquid', { exact: true }).selectOption({ label: 'Custom values' });
  await page.getByLabel('Ball material').selectOption({ label: 'Weigh the ball' });
  await typeSetupValues(page, { 'Ball diameter': '15', 'Mass of one ball': '13.8', 'Liquid height': '100' });
  await expect(page.getByText(/too quick to track/)).toBeVisible();
  await captureScene('setup-custom');

  await page.getByLabel('Liquid', { exact: true }).selectOption({ label: 'Unknown liquid' });
  await page.getByLabel('Name (optional)').fill('Sample 7 from the cupboard above the fume hood');
  await page.getByLabel('Liquid density').fill('9000');
  await expect(page.getByText('Ball will not sink', { exact: true })).toBeVisible();
  await captureScene('setup-invalid');
});

test('set-up while it loads', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.goto('/setup');
  await breakStorageReads(page, 'lastConditions', 'hang');
  await expect(page.getByRole('heading', { name: 'Set up the run' })).toBeVisible();
  await captureScene('setup-loading');
});
