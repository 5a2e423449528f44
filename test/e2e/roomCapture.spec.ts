import { expect, test } from './support/fixtures';
import {
  armAndPauseDrop,
  calibrateBase,
  getButton,
  getCaptureStatus,
  resumeDrop,
  waitForRunDetail,
} from './support/measure';
import { checkAlignment, setOwnScale, setRoomAnchor } from './support/roomCapture';
import { getVisibleText, openClassroom, openMemberPhone, postClassroom } from './support/rooms';
import { setScenario } from './support/scenario';

test('a phone restores the shared anchor, and replacing it takes the host’s approval', async ({
  openPhone,
  server,
}) => {
  const { room, accounts, host, participant, observer } = await openClassroom(server, openPhone);
  await getButton(observer, 'Open capture').click();
  const followButton = getButton(observer, 'Follow with the camera');
  await expect(followButton).toBeDisabled();

  await setRoomAnchor(host);
  await expect(followButton).toBeEnabled();
  await getButton(participant, 'Open capture').click();
  await checkAlignment(participant);
  await expect(getVisibleText(participant, 'Exact restore')).toBeVisible();

  await getButton(participant, 'Set a new shared anchor').click();
  const calibration = calibrateBase(participant);
  await getButton(participant, 'Ask the host').click({ timeout: 120_000 });
  await calibration;
  await getButton(participant, 'Confirm').click();
  await expect(getVisibleText(participant, 'Waiting for the host')).toBeVisible();
  await expect(getButton(participant, 'Arm')).toBeDisabled();

  const { client } = accounts.host;
  const params = { path: { roomId: room.id } };
  const { data } = await client.GET('/rooms/{roomId}', { params });
  const body = { calibrationId: data!.anchorProposal!.calibration.id };
  await client.POST('/rooms/{roomId}/anchor-proposal/approval', { params, body });
  await expect(getButton(participant, 'Arm')).toBeEnabled();
  await expect(host.getByText('This phone is not aligned')).toBeVisible();
  await expect(getButton(host, 'Arm')).toBeDisabled();
});

test('a live run reaches the observer, and an aligned phone adds its view', async ({ openPhone, server }) => {
  const { host, participant, observer } = await openClassroom(server, openPhone);
  await setRoomAnchor(host);
  await setScenario(participant, { viewpoint: 'second' });
  await getButton(participant, 'Open capture').click();
  await checkAlignment(participant, 'second');
  await setOwnScale(participant);

  await armAndPauseDrop(host);
  await expect(observer.getByText('Teacher is recording')).toBeVisible();
  await getButton(observer, 'Watch live').click();
  await expect(getCaptureStatus(observer)).toHaveText('Tracking');
  await expect(observer.getByRole('group', { name: /^Speed 5[789]\.\d mm\/s$/ })).toBeVisible();
  await expect(participant.getByText('Your view is being added to the run.')).toBeVisible({
    timeout: 120_000,
  });
  await resumeDrop(host);
  await waitForRunDetail(host);

  await expect(host.getByText('The views agree within')).toBeVisible({ timeout: 60_000 });
  await getButton(observer, 'Open the result').click();
  await expect(observer.getByTestId('viscosity')).toBeVisible();
});

test('a lost connection blocks Arm but not a run in progress, and reconnecting restores the room', async ({
  openPhone,
  server,
}) => {
  const { host, participant, observer } = await openClassroom(server, openPhone);
  await getButton(observer, 'Open capture').click();
  await setRoomAnchor(participant);

  await armAndPauseDrop(participant);
  await expect(getCaptureStatus(observer)).toHaveText('Tracking');
  await participant.context().setOffline(true);
  await resumeDrop(participant);
  const runId = await waitForRunDetail(participant);

  await getButton(participant, 'Drop another').click();
  await getButton(participant, 'Confirm').click();
  await expect(getVisibleText(participant, 'Reconnecting')).toBeVisible();
  await expect(getButton(participant, 'Arm')).toBeDisabled();

  await participant.context().setOffline(false);
  await expect(getButton(participant, 'Arm')).toBeEnabled();
  await expect(getButton(observer, 'Open the result')).toBeVisible({ timeout: 60_000 });
  await host.goto(`/runs/${runId}`);
  await expect(getButton(host, 'Accept')).toBeVisible();

  await participant.context().setOffline(true);
  await getButton(participant, 'Record solo, submit later').click();
  await expect(getButton(participant, 'Arm')).toBeEnabled();
});

test('a phone in review waits for the host, and a paused room blocks its Arm', async ({
  openPhone,
  server,
}) => {
  const { room, accounts } = await postClassroom(server);
  const host = await openMemberPhone(await openPhone(), server, accounts.host);
  const participant = await openMemberPhone(await openPhone(), server, accounts.participant);
  await setRoomAnchor(host);
  await getButton(host, 'Close').click();

  await setScenario(participant, { isLightingChanged: true });
  await getButton(participant, 'Open capture').click();
  await checkAlignment(participant);
  await expect(getButton(participant, 'Confirm as host')).toHaveCount(0);
  await getButton(host, 'Confirm restore').click();
  await setOwnScale(participant);
  await getButton(participant, 'Confirm').click();
  await expect(getButton(participant, 'Arm')).toBeEnabled();

  await accounts.host.client.POST('/rooms/{roomId}/leave', { params: { path: { roomId: room.id } } });
  await expect(participant.getByText('The room is paused')).toBeVisible();
  await expect(getButton(participant, 'Arm')).toBeDisabled();
});
