import { signIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/measure';

test('01 Empty start: after signing in on a fresh install, Home shows "No experiments yet" and three actions', async ({
  page,
  server,
}) => {
  await signIn(page, server);

  await expect(page.getByText('No experiments yet')).toBeVisible();
  for (const name of ['New real run', 'New simulation', 'Join room']) {
    await expect(getButton(page, name)).toBeEnabled();
  }
});
