import { askQuestion, getAnswer, getCitation, openAskWithRuns } from '../support/ask';
import { expect, test } from '../support/fixtures';
import { createAccount, postRun } from '../support/rooms';

test('11 AI citations: with 3 archived runs, the answer cites existing runs only', async ({
  page,
  server,
}) => {
  await postRun(await createAccount(server, 'Student 2'), {});
  const { runs } = await openAskWithRuns(page, server);
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/ai/ask') && candidate.request().method() === 'POST',
  );

  await askQuestion(page, 'Why do runs differ?');

  await expect(getAnswer(page)).toContainText(
    /^Mostly temperature\. Run 4F2A gave \d+\s% less than run 9C31/,
  );
  await expect(page.getByText('Explanation, not a measurement')).toBeVisible();
  const { citedRunIds } = await (await response).json();
  expect(citedRunIds.sort()).toEqual(runs.map(({ id }) => id).sort());
  await expect(page.getByTestId('citation')).toHaveCount(3);
  await expect(getCitation(page, '4F2A')).toContainText('temperature');

  await getCitation(page, '4F2A').click();

  await expect(page).toHaveURL(new RegExp(`/runs/${runs[2].id}`));
});
