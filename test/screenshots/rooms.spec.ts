import { createTestUser, openTab, signIn } from '@/test/e2e/support/account';
import { postAnchor, postRestoreForReview } from '@/test/e2e/support/anchors';
import { getButton } from '@/test/e2e/support/measure';
import {
  getDialogButton,
  getMemberRow,
  getMenuItem,
  getVisibleText,
  openMemberPhone,
  postClassroom,
  postRemoval,
  postRun,
} from '@/test/e2e/support/rooms';
import { chooseMenuItem } from '@/test/e2e/support/runDetail';
import { setScenario } from '@/test/e2e/support/scenario';

import { CONDITIONS, postActiveClassroom, selectTab, TASK } from './support/classroom';
import { captureConfirmation } from './support/dialogs';
import { expect, test } from './support/fixtures';

test('a first room', async ({ page, server, captureScene }) => {
  await signIn(page, server, createTestUser('Teacher'));
  await openTab(page, 'Rooms');
  await page.getByText('No rooms yet').waitFor();
  await captureScene('rooms-empty');

  await getButton(page, 'Create room').click();
  await page.getByLabel('Room name').waitFor();
  await captureScene('room-form-empty');
  await page.getByLabel('School name').fill('School of Physics');
  await page.getByLabel('Class name').fill('Physics 1B');
  await page.getByRole('switch', { name: 'Set a due date' }).click();
  await getButton(page, 'Create').click();
  await page.getByText('Enter a name').waitFor();
  await captureScene('room-form-invalid');

  await page.getByLabel('Task title').fill('Viscosity of castor oil');
  await page.route(`${server.url}/rooms`, (route) => route.abort());
  await getButton(page, 'Create').click();
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('room-form-save-failed');
  await page.unrouteAll();

  await getButton(page, 'Create').click();
  await page.getByText('More than one bench?').waitFor();
  await captureScene('room-empty');
  await getButton(page, 'Enlarge QR code').click();
  await captureScene('room-qr-code');
  await getDialogButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getVisibleText(page, 'Reconnecting').waitFor();
  await captureScene('room-reconnecting');
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('rooms-offline-cached');

  await page.context().setOffline(false);
  await getButton(page, /Review queue/).click();
  await page.getByRole('heading', { name: 'Nothing to review' }).waitFor();
  await captureScene('review-queue-empty');
});

test('a host’s room', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postActiveClassroom(server);
  const calibrationId = await postAnchor(accounts.participant, room.id);
  await openMemberPhone(page, server, accounts.host);
  await page.getByAltText('Reference image of the base').waitFor();
  await captureScene('room-members');
  await selectTab(page, 'Runs');
  await getVisibleText(page, 'Analysed').first().waitFor();
  await captureScene('room-runs');
  await selectTab(page, 'Results');
  await captureScene('room-results');
  await selectTab(page, 'Members');

  await getButton(page, 'More actions').click();
  await captureScene('room-menu');
  await getMenuItem(page, 'Rename').click();
  await captureScene('room-rename');
  await getDialogButton(page, 'Close').click();
  await chooseMenuItem(page, 'Renew join code');
  await captureConfirmation(page, captureScene, 'room-code-renewal');
  await chooseMenuItem(page, 'Close room');
  await captureConfirmation(page, captureScene, 'room-closing');

  await postRestoreForReview(accounts.observer, room.id, calibrationId);
  await page.getByAltText('Now').scrollIntoViewIfNeeded();
  await captureScene('room-restore-confirmation');
  await getButton(page, 'Confirm restore').click();
  await postAnchor(accounts.participant, room.id, 'live');
  await page.getByAltText('Proposed').waitFor();
  await expect(getButton(page, 'Confirm restore')).toBeHidden();
  await captureScene('room-anchor-proposal');
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Approve')).toBeHidden();

  await getMemberRow(page, 'Student 2').click();
  await captureScene('room-member-menu');
  await getMenuItem(page, 'Make host').click();
  await captureConfirmation(page, captureScene, 'room-handover');
  await getMemberRow(page, 'Student 2').click();
  await getMenuItem(page, 'Remove from room').click();
  await captureScene('room-member-removal');
  await getDialogButton(page, 'Remove').click();
  await getButton(page, 'Readmit').scrollIntoViewIfNeeded();
  await captureScene('room-removed-members');

  await chooseMenuItem(page, 'Leave room');
  await getDialogButton(page, 'Leave').waitFor();
  await captureScene('room-leaving-as-host');
  await getDialogButton(page, 'Leave').click();
  await getButton(page, /Bench 1.*Paused/).waitFor();
  await captureScene('rooms-list');
  await openTab(page, 'Home');
  await captureScene('home-rooms');

  await getButton(page, /Review queue/).click();
  await page.getByRole('checkbox').first().click();
  await captureScene('review-queue');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Accept').click();
  await captureConfirmation(page, captureScene, 'review-queue-acceptance');
  await getButton(page, 'Reject').click();
  await captureScene('review-queue-rejection');
});

test('a student’s room', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server, TASK);
  const params = { path: { roomId: room.id } };
  const run = await postRun(accounts.participant, CONDITIONS);
  await setScenario(page, { arAvailability: 'unsupported' });
  await openMemberPhone(page, server, accounts.participant);
  await getVisibleText(page, 'This phone does not support AR').waitFor();
  await captureScene('room-no-ar');
  await getButton(page, 'Watch live').click();
  await page.getByText('Waiting for the next drop').waitFor();
  await captureScene('watch-no-ar');

  await setScenario(page, { arAvailability: 'supported' });
  await page.goto(`/runs/${run.id}`);
  await getButton(page, /Submit to a room/).click();
  await getMenuItem(page, 'Bench 1').waitFor();
  await captureScene('submit-to-room');
  await getMenuItem(page, 'Bench 1').click();
  await captureConfirmation(page, captureScene, 'submit-to-room-confirmation');
  await postAnchor(accounts.host, room.id);
  await postAnchor(accounts.participant, room.id, 'live');
  await page.goto(`/rooms/${room.id}`);
  await getButton(page, 'Withdraw').waitFor();
  await captureScene('room-proposal-pending');
  await getButton(page, 'Withdraw').click();
  await expect(getButton(page, 'Withdraw')).toBeHidden();
  await chooseMenuItem(page, 'Leave room');
  await captureConfirmation(page, captureScene, 'room-leaving');

  await accounts.host.client.POST('/rooms/{roomId}/leave', { params });
  await getVisibleText(page, 'Room paused').waitFor();
  await captureScene('room-paused');

  await accounts.host.client.PATCH('/rooms/{roomId}', { params, body: { state: 'closed' } });
  await selectTab(page, 'Runs');
  await getVisibleText(page, 'Room closed').waitFor();
  await getVisibleText(page, 'No runs yet').waitFor();
  await captureScene('room-closed');

  await postRemoval(accounts.host, room.id, accounts.participant);
  await page.getByText('You are not in this room').waitFor();
  await captureScene('room-removed');

  await page.goto(`/runs/${run.id}`);
  await getButton(page, /Submit to a room/).click();
  await page.getByText('Join a room as a participant first').waitFor();
  await captureScene('submit-to-room-empty');
});
