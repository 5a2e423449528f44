import { postAnchor } from '@/test/e2e/support/anchors';
import { armAndPauseDrop, getButton, getCaptureStatus, resumeDrop } from '@/test/e2e/support/measure';
import { checkAlignment, openRoomCapture, setOwnScale, setRoomAnchor } from '@/test/e2e/support/roomCapture';
import { getDialogButton, getVisibleText, openMemberPhone, postClassroom } from '@/test/e2e/support/rooms';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

test('room capture', async ({ page, openPhone, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  const host = await openMemberPhone(await openPhone(), server, accounts.host);
  await setRoomAnchor(host);
  await host.context().setOffline(true);
  await expect(getVisibleText(host, 'Reconnecting')).toBeVisible();
  await captureScene('capture-reconnecting', host);
  await host.context().setOffline(false);
  await expect(getButton(host, 'Arm')).toBeEnabled();

  await getButton(host, /Calibrate/).click();
  await captureScene('capture-calibration-menu', host);
  await getDialogButton(host, 'Close').click();
  await accounts.host.client.POST('/rooms/{roomId}/leave', { params: { path: { roomId: room.id } } });
  await expect(getVisibleText(host, 'The room is paused')).toBeVisible();
  await captureScene('capture-room-paused', host);
  await getButton(host, 'Resume the room').click();

  await openMemberPhone(page, server, accounts.observer);
  await openRoomCapture(page, room);
  await expect(page.getByText('Waiting for the next drop')).toBeVisible();
  await captureScene('watch-empty');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Reconnecting')).toBeVisible();
  await captureScene('watch-reconnecting');
  await page.context().setOffline(false);

  await setScenario(page, { viewpoint: 'second', pausedFrameIndex: 85 });
  await getButton(page, 'Follow with the camera').click();
  await checkAlignment(page, 'second');
  await setOwnScale(page);
  await captureScene('capture-observer-waiting');

  await armAndPauseDrop(host);
  await expect(page.getByText(/^[5-9]\d points$/)).toBeVisible({ timeout: 60_000 });
  await captureScene('capture-following');
  await page.goto(`/rooms/${room.id}`);
  await getVisibleText(page, 'Teacher is recording').waitFor();
  await captureScene('room-recording');
  await getButton(page, 'Watch live').click();
  await expect(getCaptureStatus(page)).toHaveText('Tracking');
  await captureScene('watch-live');
  await resumeDrop(host);
  await getButton(page, 'Open the result').waitFor({ timeout: 60_000 });
  await captureScene('watch-done');

  await getButton(host, 'Drop another').click();
  await getButton(host, 'Confirm').click();
  await postAnchor(accounts.host, room.id);
  await getVisibleText(host, 'This phone is not aligned').waitFor();
  await captureScene('capture-not-aligned', host);
});
