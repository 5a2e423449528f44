import type { Page } from '@playwright/test';

import { unwrap } from '@/app/services/api/client';
import { buildClipRun, createClassWithRuns, uploadClipRunWithVideo } from '@/test/e2e/support/classData';
import { getButton } from '@/test/e2e/support/measure';
import { breakRequests } from '@/test/e2e/support/requestFaults';
import { createAccount, postMembership, postRoom, uploadRun } from '@/test/e2e/support/rooms';
import { streamDropState, streamHalfOfFall } from '@/test/e2e/support/scriptedPhone';
import {
  closeSheet,
  disableWebGl,
  enterNetworkAddress,
  getTwin,
  interceptSockets,
  openArchivedRun,
  openOverLan,
  openSheet,
  readPairingAddress,
  selectView,
  signInToWorkstation,
} from '@/test/e2e/support/workstation';

import { expect, test } from './support/fixtures';

const LONG_NAME = 'Student with a very long double-barrelled family name from the exchange programme';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function seekToMiddle(workstation: Page) {
  await workstation.getByRole('slider', { name: 'Time' }).click();
  await getTwin(workstation).click();
}

test('workstation sign-in', async ({ workstation, server, captureScene }) => {
  await expect(getButton(workstation, 'Send me a code')).toBeVisible();
  await captureScene('workstation-sign-in', workstation);

  await workstation.getByLabel('Email', { exact: true }).fill('teacher@example.com');
  const restoreRequests = await breakRequests(workstation, /^\/auth\/code$/, 'offline');
  await getButton(workstation, 'Send me a code').click();
  await expect(workstation.getByText('Needs connection')).toBeVisible();
  await captureScene('workstation-sign-in-offline', workstation);

  restoreRequests();
  await workstation.route('**/auth/code', (route) =>
    route.fulfill({ status: 502, json: { code: 'mail_failed' } }),
  );
  await getButton(workstation, 'Send me a code').click();
  await expect(workstation.getByText('This server could not send the email')).toBeVisible();
  await captureScene('workstation-sign-in-operator-code', workstation);

  await openOverLan(workstation, server);
  await expect(workstation.getByText('Signing in here needs HTTPS')).toBeVisible();
  await captureScene('workstation-sign-in-refused', workstation);
});

test('workstation of a new account', async ({ workstation, server, captureScene }) => {
  const endOutage = await breakRequests(workstation, /^\/workstations$/, 500);
  await signInToWorkstation(workstation, server);
  await expect(workstation.getByText('Server problem')).toBeVisible();
  await captureScene('workstation-waiting-error', workstation);

  endOutage();
  const refusal = { status: 409, json: { code: 'too_many_workstations' } };
  await workstation.route('**/workstations', (route) => route.fulfill(refusal), { times: 1 });
  await getButton(workstation, 'Try again').click();
  await expect(workstation.getByText('This account has too many workstations')).toBeVisible();
  await captureScene('workstation-waiting-limit', workstation);

  const restorePairing = await breakRequests(workstation, /^\/workstations$/, 'hang');
  await workstation.reload();
  await expect(workstation.getByRole('heading', { name: 'Waiting for a drop' })).toBeVisible();
  await captureScene('workstation-waiting-loading', workstation);
  restorePairing();
  await expect(workstation.getByTestId('pairing-address')).toBeVisible();
  await captureScene('workstation-waiting-no-address', workstation);

  const restoreArchive = await breakRequests(workstation, /^\/runs$/, 'hang');
  await openSheet(workstation, 'Open a run');
  await captureScene('workstation-archive-loading', workstation);
  restoreArchive();
  await expect(workstation.getByText('No runs yet')).toBeVisible();
  await captureScene('workstation-archive-empty', workstation);
  await closeSheet(workstation);

  const restoreRooms = await breakRequests(workstation, /^\/rooms$/, 'offline');
  await openSheet(workstation, 'Follow a room');
  await expect(workstation.getByText('Needs connection')).toBeVisible();
  await captureScene('workstation-follow-room-offline', workstation);
  restoreRooms();
  await getButton(workstation, 'Try again').click();
  await expect(workstation.getByText(/^You are in no open room/)).toBeVisible();
  await workstation.getByLabel('Join code of another room').fill('AAAAAA');
  await getButton(workstation, 'Join as observer').click();
  await expect(workstation.getByText('No open room has this code')).toBeVisible();
  await captureScene('workstation-follow-room-empty', workstation);
  await closeSheet(workstation);

  await selectView(workstation, 'Compare');
  await captureScene('workstation-compare-empty', workstation);

  await selectView(workstation, 'Class results');
  await expect(workstation.getByText('No tasks yet')).toBeVisible();
  await captureScene('workstation-class-results-empty', workstation);

  await openSheet(workstation, 'Menu');
  await captureScene('workstation-menu', workstation);
  await getButton(workstation, 'Keyboard shortcuts').click();
  await captureScene('workstation-shortcuts', workstation);
});

test('workstation live', async ({ workstation, server, captureScene }) => {
  const disconnectSockets = await interceptSockets(workstation);
  await signInToWorkstation(workstation, server);
  const address = await readPairingAddress(workstation);
  await enterNetworkAddress(workstation, '192.168.1.20');
  await captureScene('workstation-waiting', workstation);

  await streamDropState(workstation, address, 'Student 2', 'armed');
  await expect(workstation.getByText('Armed', { exact: true })).toBeVisible();
  await captureScene('workstation-live-armed', workstation);

  await streamDropState(workstation, address, LONG_NAME, 'done');
  await expect(workstation.getByText('Done', { exact: true })).toBeVisible();
  await captureScene('workstation-live-done-long-name', workstation);

  await streamHalfOfFall(workstation, address);
  await expect(workstation.getByRole('group', { name: /^Second phone agrees/ })).toBeVisible();
  await captureScene('workstation-live-reference', workstation);

  await openSheet(workstation, 'Pair a phone');
  await captureScene('workstation-pairing', workstation);
  await closeSheet(workstation);

  await disconnectSockets();
  await expect(workstation.getByText('Interrupted')).toBeVisible();
  await captureScene('workstation-live-offline', workstation);

  await workstation.reload();
  await expect(workstation.getByText('Needs connection')).toBeVisible();
  await captureScene('workstation-waiting-offline', workstation);
});

test('workstation in a room', async ({ workstation, server, captureScene }) => {
  const teacher = await createAccount(server, 'Teacher');
  const room = await postRoom(teacher);
  const student = await createAccount(server, 'Student 1');
  await postMembership(student, room);
  await signInToWorkstation(workstation, server, student);
  await enterNetworkAddress(workstation, '192.168.1.20');

  await selectView(workstation, 'Class results');
  await expect(workstation.getByText('No runs for this task yet')).toBeVisible();
  await captureScene('workstation-class-results-no-runs', workstation);

  await openSheet(workstation, 'Follow a room');
  await expect(workstation.getByText('Bench 1')).toBeVisible();
  await captureScene('workstation-follow-room', workstation);
  await workstation.getByText('Bench 1').click();
  await expect(workstation.getByText(/^Following Bench 1/)).toBeVisible();

  const params = { path: { roomId: room.id } };
  await teacher.client.POST('/rooms/{roomId}/leave', { params });
  await expect(workstation.getByText('The room is paused')).toBeVisible();
  await captureScene('workstation-waiting-room-paused', workstation);
  await teacher.client.PATCH('/rooms/{roomId}', { params, body: { state: 'closed' } });
  await expect(workstation.getByText('The room is closed')).toBeVisible();
  await captureScene('workstation-waiting-room-closed', workstation);
  await teacher.client.PATCH('/rooms/{roomId}', { params, body: { state: 'open' } });

  const { id: userId } = await unwrap(student.client.GET('/users/me'));
  await teacher.client.DELETE('/rooms/{roomId}/members/{userId}', {
    params: { path: { roomId: room.id, userId } },
  });
  await expect(workstation.getByText('Needs permission')).toBeVisible();
  await captureScene('workstation-waiting-no-permission', workstation);
});

test('workstation replay and results', async ({ workstation, server, captureScene }) => {
  const { teacher } = await createClassWithRuns(server, 5);
  await uploadClipRunWithVideo(teacher, 'C0DE');
  await signInToWorkstation(workstation, server, teacher);

  await openSheet(workstation, 'Open a run');
  await expect(getButton(workstation, /C0DE/)).toBeVisible();
  await captureScene('workstation-archive', workstation);

  const restoreTrack = await breakRequests(workstation, /\/track$/, 'hang');
  await getButton(workstation, /C0DE/).click();
  await captureScene('workstation-replay-loading', workstation);
  restoreTrack();
  await seekToMiddle(workstation);
  await captureScene('workstation-replay', workstation);

  await selectView(workstation, 'Compare');
  await expect(workstation.getByRole('table')).toBeVisible();
  await captureScene('workstation-compare', workstation);

  await selectView(workstation, 'Class results');
  await expect(getButton(workstation, 'Export CSV')).toBeVisible();
  await captureScene('workstation-class-results', workstation);
  await getButton(workstation, 'Accept run A001').click();
  await captureScene('workstation-accept', workstation);
  await closeSheet(workstation);
  await getButton(workstation, 'Reject run A002').click();
  await captureScene('workstation-reject', workstation);
  await closeSheet(workstation);

  await openSheet(workstation, 'Menu');
  await getButton(workstation, 'Units and display').click();
  await workstation.getByRole('combobox', { name: /^Viscosity/ }).selectOption('mPa·s');
  await workstation.getByRole('combobox', { name: /^Length/ }).selectOption('cm');
  await captureScene('workstation-display', workstation);
  await closeSheet(workstation);
  await selectView(workstation, 'Twin');
  await seekToMiddle(workstation);
  await captureScene('workstation-replay-units', workstation);

  await disableWebGl(workstation);
  await workstation.keyboard.press('o');
  await getButton(workstation, /C0DE/).click();
  await expect(workstation.getByText('This browser cannot show 3D')).toBeVisible();
  await captureScene('workstation-replay-no-webgl', workstation);
});

test('workstation with failing requests', async ({ workstation, server, captureScene }) => {
  const { teacher } = await createClassWithRuns(server, 1);
  await signInToWorkstation(workstation, server, teacher);

  const restoreTrack = await breakRequests(workstation, /\/track$/, 403);
  await openSheet(workstation, 'Open a run');
  await getButton(workstation, /A001/).click();
  await expect(workstation.getByText('Needs permission')).toBeVisible();
  await captureScene('workstation-replay-no-permission', workstation);
  restoreTrack();

  const restoreRuns = await breakRequests(workstation, /^\/runs$/, 'hang');
  await selectView(workstation, 'Class results');
  await expect(workstation.getByRole('heading', { name: 'Viscosity of castor oil' })).toBeVisible();
  await captureScene('workstation-class-results-loading', workstation);
  restoreRuns();
  await expect(getButton(workstation, 'Export CSV')).toBeVisible();

  await breakRequests(workstation, /^\/runs$/, 'offline');
  await selectView(workstation, 'Compare');
  await selectView(workstation, 'Class results');
  await expect(workstation.getByText('Needs connection')).toBeVisible();
  await captureScene('workstation-class-results-offline', workstation);

  await selectView(workstation, 'Compare');
  await breakRequests(workstation, /^\/runs$/, 500);
  await openSheet(workstation, 'Open a run');
  await expect(workstation.getByText('Server problem')).toBeVisible();
  await captureScene('workstation-archive-error', workstation);
});

test('workstation with long names', async ({ workstation, server, captureScene }) => {
  const teacher = await createAccount(server, 'Teacher');
  await postRoom(teacher);
  const room = await postRoom(
    teacher,
    { title: 'Temperature dependence of the viscosity of castor oil and of glycerol between 15 and 45 °C' },
    {
      name: 'The bench by the window in the second-floor fluids laboratory',
      newClassName: 'Experimental Physics for Engineers, Thursday afternoon, group 12',
    },
  );
  const student = await createAccount(server, LONG_NAME);
  await postMembership(student, room);
  const { run, track } = buildClipRun({ displayCode: 'A001', roomId: room.id, source: 'importedVideo' });
  const edit = { editedAt: run.startedAt, field: 'params.ballDiameterMm', previousValue: 4.5, value: 9 };
  const notes =
    'A bubble clung to the ball for the first centimetres, and the thermometer was read a minute after the drop.';
  await uploadRun(student, {
    run: { ...run, params: { ...run.params, ballDiameterMm: edit.value }, parameterEdits: [edit], notes },
    track,
  });
  const shortTrack = { ...track, points: track.points.slice(0, 6) };
  const shortRun = buildClipRun({ displayCode: 'A002', roomId: room.id }).run;
  await uploadRun(student, {
    run: { ...shortRun, analysis: null, state: 'recorded' },
    track: shortTrack,
  });
  // Joins last, because a room's participants are credited with its runs.
  await postMembership(await createAccount(server, 'Student 2'), room);
  await signInToWorkstation(workstation, server, teacher);

  await selectView(workstation, 'Class results');
  await workstation.getByRole('combobox', { name: 'Task' }).selectOption(room.task.id);
  await expect(workstation.getByText('Nothing submitted yet: Student 2')).toBeVisible();
  await captureScene('workstation-class-results-long-names', workstation);

  await openSheet(workstation, 'Follow a room');
  await expect(workstation.getByRole('dialog').getByText(room.name)).toBeVisible();
  await captureScene('workstation-follow-room-long-names', workstation);
  await closeSheet(workstation);

  await openSheet(workstation, 'Open a run');
  await expect(workstation.getByRole('dialog').getByRole('button', { name: /A001/ })).toBeVisible();
  await captureScene('workstation-archive-long-names', workstation);
  await workstation.getByLabel('Search the archive').fill('treacle');
  await expect(workstation.getByText('No run matches')).toBeVisible();
  await captureScene('workstation-archive-no-match', workstation);
  await closeSheet(workstation);

  await openArchivedRun(workstation, 'A001');
  await expect(workstation.getByText('The stored result differs')).toBeVisible();
  await captureScene('workstation-replay-long-names', workstation);
  await getButton(workstation, 'Run details').click();
  await captureScene('workstation-run-details', workstation);
  await closeSheet(workstation);

  await openArchivedRun(workstation, 'A002');
  await expect(workstation.getByText('Insufficient steady data')).toBeVisible();
  await captureScene('workstation-replay-no-result', workstation);
});
