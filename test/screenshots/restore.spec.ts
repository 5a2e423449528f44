import type { Route } from '@playwright/test';

import { signIn } from '@/test/e2e/support/account';
import { postAnchor } from '@/test/e2e/support/anchors';
import { completeStep, getButton, placeBase, tapBase } from '@/test/e2e/support/measure';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import { checkAlignment, openRoomCapture, setRoomAnchor } from '@/test/e2e/support/roomCapture';
import { openMemberPhone, postClassroom } from '@/test/e2e/support/rooms';
import { setScenario } from '@/test/e2e/support/scenario';

import { expect, test } from './support/fixtures';

const MATCH_TIMEOUT = { timeout: 60_000 };
const LONG_ROOM_NAME = 'Bench 12 by the window of the second-year teaching laboratory';

test('restore results', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await openMemberPhone(page, server, accounts.host);
  await setRoomAnchor(page);

  await setScenario(page, { viewpoint: 'second' });
  await openRoomCapture(page, room);
  await expect(getButton(page, 'Next')).toBeEnabled();
  await captureScene('restore-scan');
  await checkAlignment(page, 'second');
  await captureScene('restore-exact');

  await setScenario(page, { isLightingChanged: true });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Check alignment').click();
  await expect(page.getByText('Manual review needed')).toBeVisible(MATCH_TIMEOUT);
  await captureScene('restore-review');
  await getButton(page, 'Confirm as host').click();
  await expect(page.getByText('Confirmed by the host')).toBeVisible();
  await captureScene('restore-confirmed');

  await setScenario(page, { isLightingChanged: false });
  await getButton(page, 'Set a new shared anchor').click();
  await placeBase(page, 'second');
  await completeStep(page, 'Set the scale');
  await completeStep(page, 'Capture the reference image', 'Capture image');
  await expect(page.getByText('Replace the shared anchor?')).toBeVisible();
  await captureScene('calibration-replace-anchor');
});

test('restore of another bench, with a long name', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await postAnchor(accounts.host, room.id);
  await accounts.host.client.PATCH('/rooms/{roomId}', {
    params: { path: { roomId: room.id } },
    body: { name: LONG_ROOM_NAME },
  });
  await signIn(page, server, accounts.participant);
  const heldRoutes: Route[] = [];
  await page.route(`${server.url}/rooms/*/restore-state`, (route) => void heldRoutes.push(route));

  await openRoomCapture(page, room);
  await completeStep(page, 'Scan the bench');
  await tapBase(page);
  await getButton(page, 'Check alignment').click();
  await expect.poll(() => heldRoutes.length, MATCH_TIMEOUT).toBe(1);
  await captureScene('restore-matching');
  await heldRoutes[0].abort();
  await page.unrouteAll();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene('restore-match-failed');

  await getButton(page, 'Try again').click();
  await expect(page.getByText('Manual review needed')).toBeVisible(MATCH_TIMEOUT);
  await captureScene('restore-other-bench');
  await getButton(page, 'Re-calibrate').click();
  await completeStep(page, 'Tap the base centre');
  await captureScene('restore-manual');
});

test('restore without the saved picture', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await postAnchor(accounts.host, room.id);
  await signIn(page, server, accounts.participant);
  await breakRequests(page, /^\/media\//, 500);
  await openRoomCapture(page, room);
  await completeStep(page, 'Scan the bench');
  await expect(page.getByText('Picture not loaded')).toBeVisible();
  await captureScene('restore-picture-not-loaded');
});

test('restore without its room', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await signIn(page, server, accounts.participant);
  // The realtime connection would deliver the room too.
  await page.routeWebSocket(/./, (socket) => socket.close());
  const roomPath = new RegExp(`/rooms/${room.id}$`);

  await breakRequests(page, roomPath, 'hang');
  await page.goto(`/rooms/${room.id}/restore`);
  await expect(page.getByRole('heading', { name: 'Restore room' })).toBeVisible();
  await captureScene('restore-loading');
  await breakRequests(page, roomPath, 500);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene('restore-failed');
});

test('restore without the camera or a connection', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await postAnchor(accounts.host, room.id);
  await signIn(page, server, accounts.participant);
  await setScenario(page, { cameraPermission: 'undetermined' });
  await openRoomCapture(page, room);
  await expect(getButton(page, 'Allow camera')).toBeVisible();
  await captureScene('restore-camera-not-asked');
  await setScenario(page, { cameraPermission: 'blocked' });
  await getButton(page, 'Allow camera').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScene('restore-camera-denied');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Record solo, submit later')).toBeVisible();
  await captureScene('restore-offline');
  await getButton(page, 'Record solo, submit later').click();
  await expect(getButton(page, 'Scan and calibrate')).toBeEnabled();
});
