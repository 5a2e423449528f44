import {
  createTestUser,
  getHomeHeading,
  openTab,
  signIn,
  continueWithoutAccount,
} from '@/test/e2e/support/account';
import { confirmDialog, getRunRows, returnToHome } from '@/test/e2e/support/archive';
import { getButton } from '@/test/e2e/support/measure';
import { createUserWithSampleRuns } from '@/test/e2e/support/sampleData';

import { expect, test } from './support/fixtures';

test('sign-in', async ({ page, server, captureScene }) => {
  const { email } = createTestUser();
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).waitFor();
  await captureScene('sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Use my school’s server').click();
  await page.context().setOffline(true);
  await getButton(page, 'Send me a code').click();
  await page.getByText('Needs connection').waitFor();
  await captureScene('sign-in-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('6-digit code').fill('123');
  await captureScene('sign-in-code');
  await page.getByLabel('6-digit code').fill(await server.readCode(email));
  await page.getByLabel('Your name').waitFor();
  await captureScene('sign-in-name');
});

test('a local-only profile without runs', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.getByText('No experiments yet').waitFor();
  await captureScene('home-empty');
  await openTab(page, 'Archive');
  await page.getByText('No runs yet').waitFor();
  await captureScene('archive-empty');
  await openTab(page, 'Settings');
  await page.getByText('You are not signed in').waitFor();
  await captureScene('settings-local');
});

test('an account with runs', async ({ page, server, captureScene }) => {
  await signIn(page, server, await createUserWithSampleRuns(server));
  await getRunRows(page).first().click();
  await getButton(page, 'Accept').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Accept').click();
  await confirmDialog(page, 'Accept');
  await returnToHome(page);
  await expect(getHomeHeading(page)).toBeVisible();
  await getButton(page, '1 to upload').waitFor();
  await captureScene('home-filled');
  await getButton(page, '1 to upload').click();
  await captureScene('uploads-offline');
  await confirmDialog(page, 'Close');
  await page.context().setOffline(false);

  await openTab(page, 'Archive');
  await expect(getRunRows(page)).toHaveCount(12);
  await captureScene('archive-filled');
  await getButton(page, 'Filter').click();
  await page.getByRole('dialog').getByLabel('Date').selectOption('custom');
  await captureScene('archive-filter');
  await confirmDialog(page, 'Reset');
  await confirmDialog(page, 'Done');
  await getButton(page, 'Select').click();
  await page
    .getByRole('checkbox', { name: /Castor oil/ })
    .first()
    .click();
  await captureScene('archive-selection');
  await page.getByRole('tab', { name: 'Simulations' }).click();
  await captureScene('archive-simulations');

  await openTab(page, 'Settings');
  await page.getByText(/^Up to /).waitFor();
  await captureScene('settings');
  await getButton(page, /^Delete account/).scrollIntoViewIfNeeded();
  await captureScene('settings-storage');
  await getButton(page, /^Delete account/).click();
  await captureScene('settings-delete-account');
});
