import {
  createTestUser,
  fillSignIn,
  getHomeHeading,
  openTab,
  signIn,
  continueWithoutAccount,
} from './support/account';
import { confirmDialog, getRunRows, returnToHome } from './support/archive';
import { expect, test } from './support/fixtures';
import { getButton, recordRun } from './support/measure';
import { createUserWithSampleRuns } from './support/sampleData';

test('sign-in explains a bad email, a mail failure and a wrong code, and then succeeds', async ({
  page,
  server,
}) => {
  const { email } = createTestUser();
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill('student@');
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Enter a complete email address')).toBeVisible();

  server.inbox.setRefusing(true);
  await page.getByLabel('Email', { exact: true }).fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Email not sent')).toBeVisible();

  server.inbox.setRefusing(false);
  await getButton(page, 'Send me a code').click();
  const code = await server.readCode(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Your name').fill('Student 1');
  await getButton(page, 'Continue').click();
  await expect(getHomeHeading(page)).toBeVisible();
  await page.reload();
  await expect(getHomeHeading(page)).toBeVisible();
});

test('after five wrong codes only a new code signs in', async ({ page, server }) => {
  const { email } = createTestUser();
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Send me a code').click();
  const code = await server.readCode(email);
  const body = JSON.stringify({ email, code: code === '000000' ? '000001' : '000000' });
  const headers = { 'Content-Type': 'application/json' };
  for (let tryCount = 0; tryCount < 5; tryCount++) {
    await fetch(`${server.url}/auth/verify`, { method: 'POST', headers, body });
  }
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByText('Too many tries')).toBeVisible();

  await getButton(page, 'Send a new code').click();
  await page.getByLabel('6-digit code').fill(await server.readCode(email));

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a run recorded without an account is adopted, and opens on another phone with its chart and video', async ({
  page,
  server,
  openPhone,
}) => {
  const user = createTestUser();
  await continueWithoutAccount(page);
  await recordRun(page);
  const viscosity = await page.getByTestId('viscosity').innerText();
  await returnToHome(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').click();
  await fillSignIn(page, server, user);
  await confirmDialog(page, 'Add to my account');
  await getRunRows(page).click();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();

  const otherPhone = await openPhone();
  await signIn(otherPhone, server, user);
  await getRunRows(otherPhone).click();

  await expect(otherPhone.getByTestId('viscosity')).toHaveText(viscosity);
  await expect(otherPhone.getByRole('img', { name: /^Velocity/ })).toBeVisible();
  await otherPhone.getByRole('tab', { name: 'Video' }).click();
  await expect
    .poll(() => otherPhone.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth))
    .toBeGreaterThan(0);
});

test('the next account on a phone sees none of the previous account’s runs', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server, 1));
  await expect(getRunRows(page)).toHaveCount(1);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');

  await fillSignIn(page, server, createTestUser('Student 2'));

  await expect(page.getByText('No experiments yet')).toBeVisible();
});

test('settings change the units, name and language, and survive a restart', async ({ page, server }) => {
  await signIn(page, server, await createUserWithSampleRuns(server, 1));
  await openTab(page, 'Settings');
  await getButton(page, /^Student 1/).click();
  await page.getByLabel('Your name').fill('Student 2');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Student 2/)).toBeVisible();
  await page.getByLabel('Viscosity unit').selectOption('cP');
  await page.getByLabel('Language').selectOption('zh');

  await page.goto('/');

  await expect(page.getByRole('button', { name: /蓖麻油.* cP/ })).toBeVisible();
});

test('an account can be exported and deleted', async ({ page, server }) => {
  const user = await signIn(page, server, await createUserWithSampleRuns(server, 1));
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, /^Export my data/).click();
  expect((await download).suggestedFilename()).toBe('viscope-export.zip');

  await getButton(page, /^Delete account/).click();
  await confirmDialog(page, 'Delete for good');
  await fillSignIn(page, server, user);

  await expect(page.getByText('No experiments yet')).toBeVisible();
});
