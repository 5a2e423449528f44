import type { Page } from '@playwright/test';

import { continueWithoutAccount, openTab, signIn } from '@/test/e2e/support/account';
import {
  askQuestion,
  getAnswer,
  getQuestionBox,
  openAskWithRuns,
  openAskWithUnsyncedEdit,
} from '@/test/e2e/support/ask';
import { getButton, recordRun } from '@/test/e2e/support/measure';
import { getDialogButton } from '@/test/e2e/support/rooms';
import type { AiQuery } from '@/types/ask';

import { setSystemLanguage } from './support/deviceSettings';
import { expect, test } from './support/fixtures';

const ASK_URL = '**/ai/ask';
const HISTORY_URL = '**/ai/queries?*';
const LONG_LIQUID_NAME = 'Cold-pressed castor oil from the second-year teaching laboratory, opened in March';
const LONG_QUESTION =
  'We dropped three steel balls into the same castor oil during the practical, and we were careful to ' +
  'release each one on the axis. So why is the result of run 4F2A so much lower than the other two?';

/** The other tabs stay mounted behind this one, and can show the same notice. */
function getActiveText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

async function failRequests(page: Page, url: string, status: number) {
  await page.route(url, (route) => route.fulfill({ status }));
}

test('ask: answers', async ({ page, server, captureScene }) => {
  const { runs } = await openAskWithRuns(page, server);
  await expect(getButton(page, 'Why do runs differ?')).toBeVisible();
  await captureScene('ask-start');

  await askQuestion(page, 'Why do my runs differ?');
  await expect(getAnswer(page)).toBeVisible();
  await captureScene('ask-answer');
  await getButton(page, 'How does temperature affect viscosity?').click();
  await expect(getAnswer(page)).toContainText('Warmer liquid');
  await captureScene('ask-follow-up');
  await askQuestion(page, 'Where do I return the balls?');
  await expect(getAnswer(page)).toContainText('can’t answer');
  await captureScene('ask-out-of-scope');

  await getQuestionBox(page).fill(`${LONG_QUESTION} `.repeat(3));
  await captureScene('ask-question-too-long');
  await askQuestion(page, LONG_QUESTION);
  await expect(getAnswer(page)).toContainText('Mostly temperature.');
  await captureScene('ask-long-question');

  await setSystemLanguage(page, 'zh-CN');
  await page.getByRole('textbox', { name: '你的问题' }).fill('为什么这几次的结果不一样？');
  await getButton(page, '发送问题').click();
  await expect(getAnswer(page)).toContainText('主要原因是温度');
  await captureScene('ask-answer-in-chinese');

  await page.goto(`/ask?runId=${runs[1].id}`);
  await getButton(page, 'What should I change next time?').click();
  await expect(getAnswer(page)).toBeVisible();
  await captureScene('ask-about-run');
});

test('ask: an answer by the model, about a liquid with a long name', async ({
  page,
  server,
  captureScene,
}) => {
  await openAskWithRuns(page, server);
  await page.route(HISTORY_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.route(ASK_URL, async (route) => {
    const query: AiQuery = await (await route.fetch()).json();
    query.explanation.author = 'model';
    for (const { liquid } of query.explanation.citations) liquid.name = LONG_LIQUID_NAME;
    await route.fulfill({ json: query });
  });
  await askQuestion(page, 'Is 7B10 reliable?');
  await expect(page.getByText(/^Written by a language model/)).toBeVisible();
  await captureScene('ask-model-answer-long-names');
});

test('ask: history', async ({ page, server, captureScene }) => {
  const { account, runs } = await openAskWithRuns(page, server);
  for (const question of [
    'Why do runs differ?',
    'Is 7B10 reliable?',
    LONG_QUESTION.replace('4F2A', '9C31'),
  ]) {
    await account.client.POST('/ai/ask', { body: { question } });
  }
  await account.client.DELETE('/runs/{runId}', { params: { path: { runId: runs[2].id } } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScene('ask-history');
  await getButton(page, 'Clear').click();
  await captureScene('ask-clear-history');
  await getDialogButton(page, 'Cancel').click();

  await page.getByRole('button', { name: /^Why do runs differ.*no longer available/ }).click();
  await captureScene('ask-withheld');
  await getButton(page, 'Delete question').click();
  await captureScene('ask-delete-question');
  await getDialogButton(page, 'Cancel').click();

  await getButton(page, 'History').click();
  await failRequests(page, HISTORY_URL, 500);
  await openTab(page, 'Home');
  await openTab(page, 'Ask');
  await expect(getActiveText(page, 'Server problem')).toBeVisible();
  await captureScene('ask-history-refresh-error');

  await page.context().setOffline(true);
  await expect(getActiveText(page, 'Needs connection')).toBeVisible();
  await captureScene('ask-offline');
});

test('ask: questions without an answer', async ({ page, server, captureScene }) => {
  const { runs } = await openAskWithRuns(page, server);
  const failures = [
    { scene: 'ask-server-error', status: 500, title: 'Server problem' },
    { scene: 'ask-rate-limited', status: 429, title: 'Too many questions' },
    { scene: 'ask-run-deleted', status: 410, title: 'This run isn’t on the server' },
  ];
  await page.goto(`/ask?runId=${runs[1].id}`);
  for (const { scene, status, title } of failures) {
    await failRequests(page, ASK_URL, status);
    await askQuestion(page, 'Is this run reliable?');
    await expect(page.getByText(title)).toBeVisible();
    await captureScene(scene);
  }

  await page.route(ASK_URL, () => undefined);
  await page.getByText('Ask about all runs').click();
  await expect(page.getByText('Reading your runs…')).toBeVisible();
  await captureScene('ask-pending');

  await page.reload();
  await failRequests(page, ASK_URL, 401);
  await failRequests(page, '**/auth/refresh', 401);
  await askQuestion(page, 'Why do my runs differ?');
  await expect(getActiveText(page, 'Sign in again')).toBeVisible();
  await captureScene('ask-question-session-expired');
});

test('ask: a run that has not synced', async ({ page, server, captureScene }) => {
  await signIn(page, server);
  await page.route(`${server.url}/runs/*`, (route) => route.fulfill({ status: 503 }));
  await recordRun(page);
  await page.getByRole('button', { name: /^Ask AI/ }).click();
  await expect(page.getByText('This run hasn’t synced yet')).toBeVisible();
  await captureScene('ask-run-unsynced');
});

test('ask: a run whose edit has not synced', async ({ page, server, captureScene }) => {
  await openAskWithUnsyncedEdit(page, server);
  await expect(page.getByText('Your changes haven’t synced yet')).toBeVisible();
  await captureScene('ask-edits-unsynced');
});

test('ask: before the history has loaded', async ({ page, server, captureScene }) => {
  await signIn(page, server);
  await openTab(page, 'Ask');
  await expect(page.getByText('Nothing to explain yet')).toBeVisible();
  await captureScene('ask-empty');

  await page.route(HISTORY_URL, () => undefined);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ask' })).toBeVisible();
  await captureScene('ask-loading');

  await page.route(HISTORY_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScene('ask-needs-connection');

  await failRequests(page, HISTORY_URL, 500);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Server problem')).toBeVisible();
  await captureScene('ask-error');

  await failRequests(page, HISTORY_URL, 401);
  await failRequests(page, '**/auth/refresh', 401);
  await getButton(page, 'Try again').click();
  await expect(getActiveText(page, 'Sign in again')).toBeVisible();
  await captureScene('ask-session-expired');
});

test('ask: without an account', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await openTab(page, 'Ask');
  await expect(page.getByText('Sign in to ask')).toBeVisible();
  await captureScene('ask-signed-out');
});
