import { continueWithoutAccount, createTestUser, openTab } from '@/test/e2e/support/account';
import { confirmDialog } from '@/test/e2e/support/archive';
import { getButton } from '@/test/e2e/support/measure';
import { openWithStorageOf } from '@/test/e2e/support/phoneStorage';
import { signInTestPhone } from '@/test/e2e/support/sampleData';
import { createRoomWithParticipant } from '@/test/support/testRoom';

import { test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

const LONG_NAME = 'Student 1 of the second-year fluid mechanics laboratory course';

test('settings without an account', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await openTab(page, 'Settings');
  await page.getByText(/\sfree$/).waitFor();
  await captureScene('settings-local');
});

test('settings of an account', async ({ page, server, captureScene }) => {
  const phone = await signInTestPhone(server, createTestUser('Teacher'));
  await createRoomWithParticipant(phone, await signInTestPhone(server, createTestUser()));
  await phone.recordRun({ video: new Uint8Array(20_000) });
  await phone.setNetwork('wifi');
  await openWithStorageOf(page, phone, '/settings');
  await page.getByText(/^Videos: /).waitFor();
  await captureScene('settings-filled');

  await getButton(page, /^Remove synced videos/).click();
  await captureScene('settings-remove-videos');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'Sign out').click();
  await captureScene('settings-sign-out');
  await confirmDialog(page, 'Cancel');
  await getButton(page, /^Delete account/).click();
  await captureScene('settings-delete-account');
  await confirmDialog(page, 'Delete for good');
  await page.getByText('Hand over your classes first').waitFor();
  await captureScene('settings-last-admin');
  await confirmDialog(page, 'Cancel');

  await page.route('**/users/me/storage', () => undefined);
  await breakStorageReads(page, '/index/', 'hang');
  await getButton(page, /^Delete account/).scrollIntoViewIfNeeded();
  await captureScene('settings-loading');
});

test('settings when the storage use cannot be read', async ({ page, server, captureScene }) => {
  await page.route('**/users/me/storage', (route) => route.fulfill({ status: 503 }));
  await openWithStorageOf(page, await signInTestPhone(server, createTestUser()), '/settings');
  await breakStorageReads(page, `${new URL(server.url).port}/index/`, 'fail');
  await page.getByText(/^Storage problem/).waitFor();
  await page.getByText(/^Server problem/).scrollIntoViewIfNeeded();
  await captureScene('settings-error');
});

test('settings with a long name and no connection', async ({ page, server, captureScene }) => {
  const user = createTestUser(LONG_NAME);
  await openWithStorageOf(
    page,
    await signInTestPhone(server, { ...user, email: `second.year.laboratory.${user.email}` }),
  );
  await page.getByText('No experiments yet').waitFor();
  await page.context().setOffline(true);
  await openTab(page, 'Settings');
  await captureScene('settings-long-names');
  await getButton(page, /^Delete account/).scrollIntoViewIfNeeded();
  await captureScene('settings-offline');

  await getButton(page, /^Student 1/).click();
  await page.getByLabel('Your name').waitFor();
  await captureScene('name-filled');
  await page.getByLabel('Your name').fill('');
  await getButton(page, 'Save').click();
  await page.getByText('Enter your name').waitFor();
  await captureScene('name-invalid');
  await page.getByLabel('Your name').fill('Student 2');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').filter({ hasText: 'Needs connection' }).waitFor();
  await captureScene('name-offline');
});
