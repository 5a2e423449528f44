import { openTab } from './support/account';
import {
  askQuestion,
  getAnswer,
  getCitation,
  getQuestionBox,
  openAskWithRuns,
  openAskWithUnsyncedEdit,
} from './support/ask';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import { getDialogButton } from './support/rooms';
import { chooseMenuItem } from './support/runDetail';

test('"Ask AI" on a run makes it the subject until it is cleared', async ({ page, server }) => {
  const { runs } = await openAskWithRuns(page, server);
  await page.goto(`/runs/${runs[1].id}`);

  await page.getByRole('button', { name: /^Ask AI/ }).click();
  await getButton(page, 'Is this run reliable?').click();

  await expect(page.getByText(/^About run 7B10/)).toBeVisible();
  await expect(getAnswer(page)).toContainText('This run looks sound. Run 7B10');
  await getButton(page, 'Ask about all runs').click();
  await expect(page.getByText(/^About run/)).toBeHidden();
});

test('an offered follow-up asks about the run of the answer', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await askQuestion(page, 'Why do runs differ?');

  await getButton(page, 'Does run 4F2A match the reference?').click();

  await expect(getAnswer(page)).toContainText(/Run 4F2A gave .* expected for castor oil/);
});

test('"it" in a typed question means the run of the answer on screen', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await askQuestion(page, 'What did I get in 7B10?');
  await expect(getAnswer(page)).toBeVisible();

  await askQuestion(page, 'Is it reliable?');

  await expect(getAnswer(page)).toContainText('This run looks sound. Run 7B10');
});

test('a question about a deleted run can be asked about all runs', async ({ page, server }) => {
  const { account, runs } = await openAskWithRuns(page, server);
  await account.client.DELETE('/runs/{runId}', { params: { path: { runId: runs[1].id } } });
  await page.goto(`/ask?runId=${runs[1].id}`);
  await askQuestion(page, 'Why do runs differ?');

  await page.getByText('Ask about all runs').click();

  await expect(getAnswer(page)).toContainText('Mostly temperature.');
});

test('a run with an unsynced edit has a warning until the edit is uploaded', async ({ page, server }) => {
  const restoreRequests = await openAskWithUnsyncedEdit(page, server);
  const warning = page.getByText('Your changes haven’t synced yet');
  await expect(warning).toBeVisible();

  restoreRequests();
  await getButton(page, 'Upload now').click();

  await expect(warning).toBeHidden();
});

test('a question over the length limit is kept and not sent', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  const question = 'Why? '.repeat(101).trim();

  await getQuestionBox(page).fill(question);

  await expect(page.getByText('Too long: 504 of 500 characters')).toBeVisible();
  await expect(getButton(page, 'Send question')).toBeDisabled();
  await expect(getQuestionBox(page)).toHaveValue(question);
});

test('history survives a restart, and can be cleared', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await askQuestion(page, 'Was the flow laminar?');
  await expect(getAnswer(page)).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: /^Was the flow laminar/ }).click();

  await expect(getAnswer(page)).toContainText('Stokes’ law holds.');
  await getButton(page, 'History').click();
  await getButton(page, 'Clear').click();
  await getDialogButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Ask about your runs' })).toBeVisible();
});

test('an answer is withheld once a run that it cites is deleted', async ({ page, server }) => {
  const { runs } = await openAskWithRuns(page, server);
  await askQuestion(page, 'Why do runs differ?');
  await getCitation(page, '4F2A').click();
  const deletion = page.waitForResponse(
    (response) => response.url().includes(runs[2].id) && response.request().method() === 'DELETE',
  );

  await chooseMenuItem(page, 'Delete');
  await getDialogButton(page, 'Delete').click();
  await deletion;

  await expect(page.getByText('Answer no longer available')).toBeVisible();
  await expect(page.getByTestId('citation')).toHaveCount(0);
});

test('offline, it says "Needs connection" and keeps the typed question', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await getQuestionBox(page).fill('Why do runs differ?');

  await openTab(page, 'Home');
  await page.context().setOffline(true);
  await openTab(page, 'Ask');

  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Send question').click();
  await expect(getAnswer(page)).toContainText('Mostly temperature.');
});

test('a question that failed can be sent again', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await page.route('**/ai/ask', (route) => route.abort(), { times: 1 });
  await askQuestion(page, 'Why do runs differ?');

  await getButton(page, 'Try again').click();

  await expect(getAnswer(page)).toContainText('Mostly temperature.');
});

test('the answer is in the app’s language, whatever the question’s', async ({ page, server }) => {
  await openAskWithRuns(page, server);
  await page.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['zh-CN'] }));
  await page.reload();

  await page.getByRole('textbox', { name: '你的问题' }).fill('Why do runs differ?');
  await getButton(page, '发送问题').click();

  await expect(getAnswer(page)).toContainText('主要原因是温度。');
});
