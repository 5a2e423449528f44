import { openTab, signIn, continueWithoutAccount } from '@/test/e2e/support/account';
import { askQuestion, getAnswer, openAskWithRuns } from '@/test/e2e/support/ask';
import { getButton } from '@/test/e2e/support/measure';

import { expect, test } from './support/fixtures';

test('ask', async ({ page, server, captureScene }) => {
  const { account, runs } = await openAskWithRuns(page, server);
  await expect(getButton(page, 'Why do runs differ?')).toBeVisible();
  await captureScene('ask-start');

  const request = page.waitForRequest('**/ai/ask');
  await page.route('**/ai/ask', () => undefined);
  await askQuestion(page, 'Why do my runs differ?');
  await request;
  await captureScene('ask-pending');
  await page.unroute('**/ai/ask');
  await page.reload();
  await page.route('**/ai/ask', (route) => route.abort(), { times: 1 });
  await askQuestion(page, 'Why do my runs differ?');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene('ask-failed');

  await getButton(page, 'Try again').click();
  await expect(getAnswer(page)).toBeVisible();
  await captureScene('ask-answer');
  await askQuestion(page, 'Who won the football?');
  await expect(getAnswer(page)).toContainText('outside');
  await captureScene('ask-out-of-scope');

  await page.goto(`/ask?runId=${runs[1].id}`);
  await getButton(page, 'What should I change next time?').click();
  await expect(getAnswer(page)).toBeVisible();
  await captureScene('ask-about-run');

  await account.client.DELETE('/runs/{runId}', { params: { path: { runId: runs[2].id } } });
  await page.goto('/ask');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScene('ask-history');
  await page
    .getByRole('button', { name: /Answer no longer available/ })
    .first()
    .click();
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await openTab(page, 'Ask');
  // Settings stays mounted behind this tab, and says the same.
  const activeContent = page.locator(':not([aria-hidden="true"] *)');
  await expect(page.getByText('Needs connection').and(activeContent)).toBeVisible();
  await captureScene('ask-withheld-offline');
});

test('ask without runs', async ({ page, server, captureScene }) => {
  await signIn(page, server);
  await openTab(page, 'Ask');
  await expect(page.getByText('Nothing to explain yet')).toBeVisible();
  await captureScene('ask-empty');

  await page.route('**/ai/queries?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScene('ask-needs-connection');
});

test('ask without an account', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await openTab(page, 'Ask');
  await expect(page.getByText('Sign in to ask')).toBeVisible();
  await captureScene('ask-signed-out');
});
