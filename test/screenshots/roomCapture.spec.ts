import { postAnchor } from '@/test/e2e/support/anchors';
import {
  armAndPauseDrop,
  calibrateBase,
  completeStep,
  fillSetup,
  getButton,
  getCaptureStatus,
  placeBase,
  resumeDrop,
} from '@/test/e2e/support/measure';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import { checkAlignment, openRoomCapture, setOwnScale, setRoomAnchor } from '@/test/e2e/support/roomCapture';
import {
  getDialogButton,
  getMenuItem,
  getVisibleText,
  openMemberPhone,
  postClassroom,
} from '@/test/e2e/support/rooms';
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

test('a participant’s calibration that the room has not adopted', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await openMemberPhone(page, server, accounts.participant);
  const restoreRequests = await breakRequests(page, /\/anchor$/, 500);
  await getButton(page, 'Open capture').click();
  await fillSetup(page);
  await calibrateBase(page);
  await getVisibleText(page, 'This calibration is not shared yet').waitFor();
  await page.getByText('Server problem').waitFor({ state: 'hidden' });
  await captureScene('capture-anchor-unshared');

  // The host's anchor arrives first, which turns the participant's into a proposal.
  restoreRequests();
  await page.route(`${server.url}/rooms/${room.id}/anchor`, async (route) => {
    await postAnchor(accounts.host, room.id);
    await route.fallback();
  });
  await getButton(page, 'Share it with the room').click();
  await getVisibleText(page, 'Waiting for the host').waitFor();
  await captureScene('capture-waiting-for-host');
  await page.unrouteAll();

  await getButton(page, /Calibrate/).click();
  await getMenuItem(page, 'Set a new shared anchor').click();
  await placeBase(page);
  await completeStep(page, 'Set the scale');
  await completeStep(page, 'Capture the reference image', 'Capture image');
  await getDialogButton(page, 'Ask the host').waitFor();
  await captureScene('calibration-propose-anchor');
  await getDialogButton(page, 'Ask the host').click();
  await getVisibleText(page, 'Waiting for the host').waitFor();

  await accounts.host.client.PATCH('/rooms/{roomId}', {
    params: { path: { roomId: room.id } },
    body: { state: 'closed' },
  });
  await getVisibleText(page, 'The room is closed').waitFor();
  await captureScene('capture-room-closed');
});
