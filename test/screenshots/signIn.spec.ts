import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { addSampleRuns } from '@/dev/preview/sampleRuns';
import { createTestUser, fillSignIn, openTab } from '@/test/e2e/support/account';
import { confirmDialog } from '@/test/e2e/support/archive';
import { getButton } from '@/test/e2e/support/measure';
import { openWithStorageOf } from '@/test/e2e/support/phoneStorage';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import { TestPhone } from '@/test/support/TestPhone';

import { test } from './support/fixtures';

test('the email step', async ({ page, server, captureScene }) => {
  const sendButton = getButton(page, 'Send me a code');
  await page.goto('/');
  await sendButton.waitFor();
  await captureScene('sign-in');

  await getButton(page, 'Use my school’s server').click();
  await page.getByLabel('Email', { exact: true }).fill('student@');
  await page.getByLabel('Server address').fill('my school');
  await sendButton.click();
  await page.getByText('Enter a complete email address').waitFor();
  await captureScene('sign-in-invalid');

  await page.getByLabel('Email', { exact: true }).fill('student@example.com');
  await page.getByLabel('Server address').fill(`${server.url}/physics`);
  await sendButton.click();
  await page.getByText('There is no Viscope server at this address').waitFor();
  await captureScene('sign-in-unknown-server');

  await page.getByLabel('Server address').fill(server.url);
  const refusal = { status: 403, json: { code: 'email_domain_not_allowed' } };
  await page.route('**/auth/code', (route) => route.fulfill(refusal), { times: 1 });
  await sendButton.click();
  await page.getByText('Needs permission').waitFor();
  await captureScene('sign-in-no-permission');

  await page.context().setOffline(true);
  await sendButton.click();
  await page.getByText('Needs connection').waitFor();
  await captureScene('sign-in-offline');

  await page.context().setOffline(false);
  await page.route('**/auth/code', () => undefined);
  await sendButton.click();
  await captureScene('sign-in-loading');
});

test('the code and name steps', async ({ page, server, captureScene }) => {
  const email = `second.year.laboratory.${createTestUser().email}`;
  const codeField = page.getByLabel('6-digit code');
  const busyButton = page.getByRole('button').and(page.locator('[aria-busy="true"]'));
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Send me a code').click();
  await codeField.fill('123');
  await captureScene('sign-in-code');

  await page.route('**/auth/verify', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await codeField.fill('000000');
  await page.getByText('That code is wrong or has expired').waitFor();
  await captureScene('sign-in-wrong-code');

  await page.context().setOffline(true);
  await getButton(page, 'Sign in').click();
  await page.getByText('Needs connection').waitFor();
  await captureScene('sign-in-code-offline');
  await page.context().setOffline(false);

  await page.route('**/auth/verify', (route) => route.fulfill({ status: 429 }), { times: 1 });
  await codeField.fill('000001');
  await page.getByText('Too many tries').waitFor();
  await captureScene('sign-in-too-many-tries');

  await getButton(page, 'Send a new code').click();
  await codeField.waitFor();
  await page.getByText('A new code is on its way').waitFor({ state: 'hidden' });
  const releaseVerification = await breakRequests(page, /^\/auth\/verify$/, 'hang');
  await codeField.fill(await server.readCode(email));
  await busyButton.waitFor();
  await captureScene('sign-in-code-loading');
  releaseVerification();
  await page.getByLabel('Your name').waitFor();
  await captureScene('sign-in-name');

  const releaseNameUpdate = await breakRequests(page, /^\/users\/me$/, 'hang');
  await page.getByLabel('Your name').fill('Student 1');
  await getButton(page, 'Continue').click();
  await busyButton.waitFor();
  await captureScene('sign-in-name-loading');
  releaseNameUpdate();
});

test('local-only runs at sign-in', async ({ page, server, captureScene }) => {
  const phone = new TestPhone();
  await phone.dispatch(continueWithoutAccount());
  await phone.dispatch(addSampleRuns(3));
  await openWithStorageOf(page, phone, '/sign-in');
  await fillSignIn(page, server, createTestUser());
  await page.getByText('Add 3 runs to your account?').waitFor();
  await captureScene('sign-in-adoption');

  await confirmDialog(page, 'Not now');
  await openTab(page, 'Settings');
  await getButton(page, /^Unclaimed work/).waitFor();
  await captureScene('settings-adoption');
});
