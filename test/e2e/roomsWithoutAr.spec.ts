import { signIn } from './support/account';
import { postAnchor } from './support/anchors';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import { getVisibleText, openMemberPhone, postClassroom, postRun } from './support/rooms';
import { setScenario } from './support/scenario';

const AR_CONTROL_TEXT = /Open capture|Restore needed|Follow with the camera/;

test('a host without AR is offered watching instead of capture, and is told why', async ({
  server,
  page,
}) => {
  const { room, accounts } = await postClassroom(server);
  await setScenario(page, { arAvailability: 'unsupported' });
  await openMemberPhone(page, server, accounts.host);
  await expect(getVisibleText(page, 'This phone does not support AR')).toBeVisible();
  await expect(getVisibleText(page, AR_CONTROL_TEXT)).toHaveCount(0);

  await postAnchor(accounts.participant, room.id);
  await expect(page.getByAltText('Reference image of the base')).toBeVisible();
  await expect(getVisibleText(page, AR_CONTROL_TEXT)).toHaveCount(0);

  await getButton(page, 'Watch live').click();
  await expect(page.getByText('Waiting for the next drop')).toBeVisible();
  await expect(getVisibleText(page, 'This phone does not support AR')).toBeVisible();
  await expect(getVisibleText(page, AR_CONTROL_TEXT)).toHaveCount(0);
});

test('a room run offers its owner another drop only on a phone with AR', async ({ server, page }) => {
  const { room, accounts } = await postClassroom(server);
  const calibrationId = await postAnchor(accounts.participant, room.id);
  const run = await postRun(accounts.participant, { roomId: room.id, calibrationId });
  await signIn(page, server, accounts.participant);
  await page.goto(`/runs/${run.id}`);
  await expect(getButton(page, 'Drop another')).toBeVisible();

  await setScenario(page, { arAvailability: 'unsupported' });
  await page.reload();
  await expect(page.getByTestId('viscosity')).toBeVisible();
  await expect(getButton(page, 'Drop another')).toHaveCount(0);
});
