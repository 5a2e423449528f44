import type { Page, Route } from '@playwright/test';

import { createTestUser, openTab, signIn, continueWithoutAccount } from '@/test/e2e/support/account';
import { postAnchor, postRestoreForReview } from '@/test/e2e/support/anchors';
import { getButton } from '@/test/e2e/support/measure';
import {
  createAccount,
  getDialogButton,
  getMemberRow,
  getVisibleText,
  openMemberPhone,
  postClassroom,
  postMembership,
  postRun,
} from '@/test/e2e/support/rooms';
import { chooseMenuItem } from '@/test/e2e/support/runDetail';
import { setScenario } from '@/test/e2e/support/scenario';
import { createConditions } from '@/test/fakes/falls';
import { buildTrack } from '@/test/fakes/runs';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { expect, test } from './support/fixtures';

const CONDITIONS = createConditions(
  { liquidId: 'castor_oil', ballDiameterMm: 4.5 },
  BUILT_IN_LIQUIDS.castor_oil,
);
const TASK = { dueDate: '2031-03-14', conditions: CONDITIONS };

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('joining without an account', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  await openTab(page, 'Rooms');
  await page.getByText('Rooms need an account').waitFor();
  await captureScene('rooms-signed-out');

  await getButton(page, 'Join room').click();
  await getButton(page, 'Scan QR code').click();
  await page.getByLabel('QR code text').fill('https://example.com');
  await page.getByLabel('QR code text').press('Enter');
  await captureScene('join-scanning');

  await setScenario(page, { cameraPermission: 'blocked' });
  await page.goto('/join?code=K7M4QX&server=https://lab.example.com');
  await getButton(page, 'Scan QR code').click();
  await page.getByText('Camera access is off').waitFor();
  await captureScene('join-other-server');
});

test('a first room', async ({ page, server, captureScene }) => {
  await signIn(page, server, createTestUser('Teacher'));
  await openTab(page, 'Rooms');
  await page.getByText('No rooms yet').waitFor();
  await captureScene('rooms-empty');

  await getButton(page, 'Classes and tasks').click();
  await page.getByText('No classes yet').waitFor();
  await captureScene('manage-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create room').click();
  await page.getByLabel('Room name').fill('The long bench by the window, next to the fume cupboard');
  await page.getByLabel('School name').fill('School of Physics, Astronomy and Applied Mathematics');
  await page.getByLabel('Class name').fill('Physics 1B');
  await page.getByRole('switch', { name: 'Set a due date' }).click();
  await getButton(page, 'Create').click();
  await captureScene('room-form');

  await page.getByLabel('Task title').fill('Viscosity of castor oil');
  await getButton(page, 'Create').click();
  await getButton(page, 'Enlarge QR code').click();
  await captureScene('room-qr-code');
  await getDialogButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getVisibleText(page, 'Reconnecting').waitFor();
  await captureScene('room-reconnecting');
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScene('rooms-offline');
  await getButton(page, /Review queue/).click();
  await page.getByRole('heading', { name: 'Needs connection' }).waitFor();
  await captureScene('review-queue-offline');

  const heldRequests: Route[] = [];
  await page.route(`${server.url}/runs?*`, (route) => heldRequests.push(route), { times: 1 });
  await page.context().setOffline(false);
  await expect.poll(() => heldRequests).toHaveLength(1);
  await captureScene('review-queue-loading');
  await heldRequests[0].continue();
  await page.getByRole('heading', { name: 'Nothing to review' }).waitFor();
  await captureScene('review-queue-empty');
});

test('a class under way', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server, TASK);
  const benches = await accounts.host.client.POST('/tasks/{taskId}/rooms', {
    params: { path: { taskId: room.task.id } },
    body: { names: ['Bench 2', 'Bench 3'] },
  });
  const student = await createAccount(server, 'Student 3');
  await postMembership(student, benches.data![0]);
  for (const [index, velocity] of [0.0581, 0.0586, 0.0577].entries()) {
    const [account, roomId] = index < 2 ? [accounts.participant, room.id] : [student, benches.data![0].id];
    await postRun(
      account,
      { ...CONDITIONS, roomId, source: index === 1 ? 'importedTable' : 'tracked' },
      buildTrack({ velocity, noiseM: 5e-5 }),
    );
  }
  const calibrationId = await postAnchor(accounts.participant, room.id);

  await openMemberPhone(page, server, accounts.host);
  await page.getByAltText('Reference image of the base').waitFor();
  await captureScene('room-members');
  await getMemberRow(page, 'Student 2').click();
  await captureScene('room-member-menu');
  await getDialogButton(page, 'Close').click();
  await selectTab(page, 'Runs');
  await getVisibleText(page, 'Analysed').first().waitFor();
  await captureScene('room-runs');
  await selectTab(page, 'Results');
  await captureScene('room-results');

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

  await chooseMenuItem(page, 'Leave room');
  await getDialogButton(page, 'Leave').click();
  await getButton(page, /Bench 1.*Paused/).waitFor();
  await captureScene('rooms-list');
  await openTab(page, 'Home');
  await captureScene('home-rooms');

  await getButton(page, /Review queue/).click();
  await page.getByRole('checkbox').first().click();
  await captureScene('review-queue');
  await getButton(page, 'Back').click();

  await openTab(page, 'Rooms');
  await getButton(page, /Classes and tasks/).click();
  await getButton(page, /Physics 1B/).waitFor();
  await captureScene('manage');
  await getButton(page, /Physics 1B/).click();
  await getButton(page, /Stokes’ law/).waitFor();
  await captureScene('manage-class');
  await getButton(page, /Stokes’ law/).click();
  await getButton(page, 'Print QR codes').waitFor();
  await captureScene('task-rooms');
  await getButton(page, 'Open bench rooms').click();
  await captureScene('task-bench-rooms');
  await getDialogButton(page, 'Close').click();
  await selectTab(page, 'Students');
  await captureScene('task-students');
  await chooseMenuItem(page, 'Edit task');
  await page.getByLabel('Task title').waitFor();
  await captureScene('task-form');
});

test('a student’s room', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server, TASK);
  const params = { path: { roomId: room.id } };
  const run = await postRun(accounts.participant, CONDITIONS);
  await openMemberPhone(page, server, accounts.participant);
  await page.goto(`/runs/${run.id}`);
  await getButton(page, /Submit to a room/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bench 1' }).waitFor();
  await captureScene('run-submit-to-room');
  await page.goto(`/rooms/${room.id}`);

  await accounts.host.client.POST('/rooms/{roomId}/leave', { params });
  await getVisibleText(page, 'Room paused').waitFor();
  await captureScene('room-paused');

  await accounts.host.client.PATCH('/rooms/{roomId}', { params, body: { state: 'closed' } });
  await selectTab(page, 'Runs');
  await getVisibleText(page, 'Room closed').waitFor();
  await captureScene('room-closed');

  const userId = (await accounts.participant.client.GET('/users/me')).data!.id;
  await accounts.host.client.DELETE('/rooms/{roomId}/members/{userId}', {
    params: { path: { roomId: room.id, userId } },
  });
  await page.getByText('You are not in this room').waitFor();
  await captureScene('room-removed');
});
