import { openTab, signIn } from '../support/account';
import {
  confirmDialog,
  fetchServerRun,
  getRunRows,
  listMediaFiles,
  listPhoneFiles,
  returnToHome,
} from '../support/archive';
import { expect, test } from '../support/fixtures';
import { recordRun } from '../support/measure';
import { chooseMenuItem } from '../support/runDetail';

test('10 Owner deletion: an unaccepted run leaves the archive, and its video leaves storage', async ({
  page,
  server,
}) => {
  const { email } = await signIn(page, server);
  const { token } = await server.signIn(email);
  const runId = await recordRun(page);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  const videoKey = (await fetchServerRun(server, token, runId)).run.video.key;
  expect(await listMediaFiles(server, videoKey)).not.toEqual([]);
  await returnToHome(page);
  await openTab(page, 'Archive');
  await getRunRows(page).click();

  await chooseMenuItem(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No runs yet')).toBeVisible();
  await expect.poll(() => listPhoneFiles(page, runId)).toEqual([]);
  await expect.poll(() => listMediaFiles(server, videoKey)).toEqual([]);
  expect((await fetchServerRun(server, token, runId)).status).toBe(410);
});
