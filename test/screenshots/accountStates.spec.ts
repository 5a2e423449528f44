import type { Page } from '@playwright/test';

import { encodeValue } from '@/app/features/library/storage/format';
import { createConditions } from '@/test/fakes/falls';
import { createTestUser, openTab, signIn, continueWithoutAccount } from '@/test/e2e/support/account';
import { getRunRows } from '@/test/e2e/support/archive';
import { getButton } from '@/test/e2e/support/measure';
import { createAccount, getVisibleText, postRun } from '@/test/e2e/support/rooms';

import { test } from './support/fixtures';

const LONG_NAME = 'Student 1 of the second-year fluid mechanics laboratory course';
const LONG_LIQUID_NAME = 'Glycerol and distilled water, mixed for the afternoon laboratory group';

/** Every read of the local profile's runs first replays this journal. */
async function reloadWithJournal(page: Page, journalText: string) {
  await page.evaluate((text) => localStorage.setItem('profiles/local/index/journal', text), journalText);
  await page.goto('/');
}

test('slow and unreadable storage', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await page.addInitScript(() => {
    caches.open = () => new Promise(() => undefined);
  });
  await reloadWithJournal(page, encodeValue([{ id: 'run', startedAt: '2026-03-02', obsoletePath: 'file' }]));
  await page.getByRole('progressbar').waitFor();
  await captureScene('home-loading');
  await openTab(page, 'Archive');
  await captureScene('archive-loading');

  await reloadWithJournal(page, 'not JSON');
  await getVisibleText(page, 'Storage problem').waitFor();
  await captureScene('home-error');
  await openTab(page, 'Archive');
  await getButton(page, 'Try again').last().waitFor();
  await captureScene('archive-error');
});

test('long names, a wrong code and no connection', async ({ page, server, captureScene }) => {
  const account = await createAccount(server, LONG_NAME);
  const { params, liquid } = createConditions({ liquidId: null });
  await postRun(account, { params, liquid: { ...liquid, name: LONG_LIQUID_NAME } });

  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(`second.year.laboratory.${createTestUser().email}`);
  await getButton(page, 'Send me a code').click();
  await page.route('**/auth/verify', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScene('sign-in-wrong-code');

  await signIn(page, server, account);
  await getRunRows(page).waitFor();
  await captureScene('home-long-names');
  await page.context().setOffline(true);
  await openTab(page, 'Archive');
  await page.getByRole('checkbox', { name: 'Everyone’s' }).click();
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('archive-offline');
  await openTab(page, 'Settings');
  await captureScene('settings-long-names');
  await page.getByText('In your account').scrollIntoViewIfNeeded();
  await captureScene('settings-offline');
});
