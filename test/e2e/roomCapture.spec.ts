import { expect, test } from './support/fixtures';
import {
  armAndPauseDrop,
  calibrateBase,
  getButton,
  getCaptureStatus,
  resumeDrop,
  waitForRunDetail,
} from './support/measure';
import {
  checkAlignment,
  openRoomCapture,
  setOwnScale,
  setRoomAnchor,
  signInAsGuest,
  signInAsHost,
} from './support/roomCapture';
import { setScenario } from './support/scenario';

test('a phone restores the shared anchor, and replacing it takes the host’s approval', async ({
  page: host,
  openPhone,
  server,
}) => {
  const [participant, observer] = [await openPhone(), await openPhone()];
  const { room, client } = await signInAsHost(host, server);
  await signInAsGuest(participant, server, room, 'participant');
  await signInAsGuest(observer, server, room, 'observer');
  await openRoomCapture(observer, room);
  const followButton = getButton(observer, 'Follow with the camera');
  await expect(followButton).toBeDisabled();

  await setRoomAnchor(host, room);
  await expect(followButton).toBeEnabled();
  await openRoomCapture(participant, room);
  await checkAlignment(participant);
  await expect(participant.getByText('Exact restore')).toBeVisible();

  await getButton(participant, 'Set a new shared anchor').click();
  const calibration = calibrateBase(participant);
  await getButton(participant, 'Ask the host').click({ timeout: 120_000 });
  await calibration;
  await getButton(participant, 'Confirm').click();
  await expect(participant.getByText('Waiting for the host')).toBeVisible();
  await expect(getButton(participant, 'Arm')).toBeDisabled();

  const params = { path: { roomId: room.id } };
  const { data } = await client.GET('/rooms/{roomId}', { params });
  const body = { calibrationId: data!.anchorProposal!.calibration.id };
  await client.POST('/rooms/{roomId}/anchor-proposal/approval', { params, body });
  await expect(getButton(participant, 'Arm')).toBeEnabled();
  await expect(host.getByText('This phone is not aligned')).toBeVisible();
  await expect(getButton(host, 'Arm')).toBeDisabled();
});

test('a live run reaches the observer, and an aligned phone adds its view', async ({
  page: host,
  openPhone,
  server,
}) => {
  const [participant, observer] = [await openPhone(), await openPhone()];
  const { room } = await signInAsHost(host, server);
  await setScenario(participant, { viewpoint: 'second' });
  await signInAsGuest(participant, server, room, 'participant');
  await signInAsGuest(observer, server, room, 'observer');
  await setRoomAnchor(host, room);
  await openRoomCapture(observer, room);
  await openRoomCapture(participant, room);
  await checkAlignment(participant, 'second');
  await setOwnScale(participant);

  await armAndPauseDrop(host);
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
  page: participant,
  openPhone,
  server,
}) => {
  const [host, observer] = [await openPhone(), await openPhone()];
  const { room } = await signInAsHost(host, server);
  await signInAsGuest(participant, server, room, 'participant');
  await signInAsGuest(observer, server, room, 'observer');
  await openRoomCapture(observer, room);
  await setRoomAnchor(participant, room);

  await armAndPauseDrop(participant);
  await expect(getCaptureStatus(observer)).toHaveText('Tracking');
  await participant.context().setOffline(true);
  await resumeDrop(participant);
  const runId = await waitForRunDetail(participant);

  await getButton(participant, 'Drop another').click();
  await getButton(participant, 'Confirm').click();
  await expect(participant.getByText('Reconnecting')).toBeVisible();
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
