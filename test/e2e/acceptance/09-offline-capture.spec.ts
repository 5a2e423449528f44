import { signIn } from '../support/account';
import { fetchServerRun } from '../support/archive';
import { expect, test } from '../support/fixtures';
import { calibrateBase, fillSetup, openSetup, recordDrop } from '../support/measure';

test('09 Offline capture: a solo run recorded in airplane mode is local, and reaches synced once online', async ({
  page,
  server,
}) => {
  const { email } = await signIn(page, server);
  const { token } = await server.signIn(email);
  await openSetup(page);
  await fillSetup(page);
  // The preview's camera downloads its clip when it starts.
  await page.getByRole('heading', { name: 'Scan the bench' }).waitFor();

  await page.context().setOffline(true);
  await calibrateBase(page);
  const runId = await recordDrop(page);

  await expect(page.getByText('Local', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('Needs connection').last()).toBeVisible();
  expect((await fetchServerRun(server, token, runId)).status).toBe(404);

  await page.context().setOffline(false);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect((await fetchServerRun(server, token, runId)).run).toMatchObject({
    state: 'analysed',
    roomId: null,
    video: { key: expect.any(String) },
  });
});
