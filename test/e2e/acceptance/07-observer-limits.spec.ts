import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/measure';
import { checkAlignment, setOwnScale, setRoomAnchor } from '../support/roomCapture';
import { createAccount, joinByCode, openMemberPhone, postRoom } from '../support/rooms';

async function expectNoRecordingControls(page: Page) {
  await expect(getButton(page, 'Arm')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /calibrate/i })).toHaveCount(0);
}

test('07 Observer limits: Arm and Calibrate are hidden in Capture', async ({
  page: observer,
  openPhone,
  server,
}) => {
  const teacher = await createAccount(server, 'Teacher');
  const room = await postRoom(teacher);
  const host = await openMemberPhone(await openPhone(), server, teacher);
  await setRoomAnchor(host);
  await expect(host.getByRole('button', { name: /Calibrate/ })).toBeVisible();

  await signIn(observer, server);
  await joinByCode(observer, room.joinCode, 'Observer');
  await getButton(observer, 'Open capture').click();
  await expect(observer.getByText('Waiting for the next drop')).toBeVisible();
  await expectNoRecordingControls(observer);

  await getButton(observer, 'Follow with the camera').click();
  await checkAlignment(observer);
  await setOwnScale(observer);
  await expectNoRecordingControls(observer);
});
