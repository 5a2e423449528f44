import type { Page } from '@playwright/test';

import { unwrap } from '@/app/services/api/client';
import { createJoinLink } from '@/utils/formats/joinLink';

import { createTestUser, fillSignIn, openTab, signIn, continueWithoutAccount } from './support/account';
import { postAnchor, postRestoreForReview } from './support/anchors';
import { expect, test } from './support/fixtures';
import { getButton } from './support/measure';
import {
  createAccount,
  expectRoomScreen,
  getDialogButton,
  getMemberRow,
  getMenuItem,
  getVisibleText,
  joinByCode,
  openClassroom,
  openMemberPhone,
  openRoom,
  postClassroom,
  postRoom,
  postRun,
} from './support/rooms';
import { chooseMenuItem } from './support/runDetail';

function getJoinPath(code: string, serverUrl: string) {
  return createJoinLink(code, serverUrl).replace('viscope:/', '');
}

/** React Native for Web derives `AppState` from the document's visibility. */
function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('a participant joins by link before signing in, an observer by QR code, and the host sees both online', async ({
  server,
  page: host,
  openPhone,
}) => {
  const teacher = await createAccount(server, 'Teacher');
  const { joinCode } = await postRoom(teacher);
  const [participant, observer] = [await openPhone(), await openPhone()];
  await Promise.all([
    openMemberPhone(host, server, teacher),
    signIn(observer, server, createTestUser('Student 2')),
  ]);
  await expect(host.getByTestId('join-code')).toHaveText(joinCode);

  await participant.goto(getJoinPath(joinCode, server.url));
  await getButton(participant, 'Sign in to join').click();
  await fillSignIn(participant, server, createTestUser('Student 1'));
  await expectRoomScreen(participant);

  await getButton(observer, 'Join room').click();
  await getButton(observer, 'Scan QR code').click();
  await observer.getByLabel('QR code text').fill(createJoinLink(joinCode, server.url));
  await observer.getByLabel('QR code text').press('Enter');
  await observer.getByRole('checkbox', { name: 'Observer' }).click();
  await getButton(observer, 'Join').click();

  for (const phone of [host, participant, observer]) {
    await expect(getMemberRow(phone, 'Teacher')).toContainText(/Online.*Host/);
    await expect(getMemberRow(phone, 'Student 1')).toContainText(/Online.*Participant/);
    await expect(getMemberRow(phone, 'Student 2')).toContainText(/Online.*Observer/);
  }
  await observer.close();
  await expect(getMemberRow(host, 'Student 2')).toContainText('Offline');
});

test('a local-only user who signs in from the Rooms tab returns to it, and is online in their room', async ({
  server,
  page,
}) => {
  const { accounts } = await postClassroom(server);
  await continueWithoutAccount(page);
  await openTab(page, 'Rooms');
  await getButton(page, 'Sign in').click();
  await fillSignIn(page, server, accounts.participant);

  await expect(page).toHaveURL(/\/rooms$/);
  await expect(getButton(page, /Bench 1 1 of 3 online/)).toBeVisible();
});

test('a renewed code replaces the old one, and is accepted in lower case', async ({
  server,
  page,
  openPhone,
}) => {
  const teacher = await createAccount(server, 'Teacher');
  const { joinCode: oldCode } = await postRoom(teacher);
  const [host] = await Promise.all([
    openMemberPhone(await openPhone(), server, teacher),
    signIn(page, server),
  ]);
  await chooseMenuItem(host, 'Renew join code');
  await getDialogButton(host, 'Renew').click();
  await expect(host.getByTestId('join-code')).not.toHaveText(oldCode);

  await getButton(page, 'Join room').click();
  await page.getByLabel('Join code').fill(oldCode);
  await getButton(page, 'Join').click();
  await expect(page.getByRole('alert')).toContainText('No room has this code');

  await getButton(page, 'Back').click();
  await joinByCode(page, (await host.getByTestId('join-code').innerText()).toLowerCase());
});

test('a link never joins a signed-in user without a tap', async ({ server, page }) => {
  const { joinCode } = await postRoom(await createAccount(server, 'Teacher'));
  await signIn(page, server);
  await page.goto(getJoinPath(joinCode, server.url));
  await expect(getButton(page, 'Join')).toBeEnabled();

  await getButton(page, 'Back').click();
  await openTab(page, 'Rooms');
  await expect(page.getByText('No rooms yet')).toBeVisible();
});

test('a link to another server sends nothing there before the user agrees', async ({ server, page }) => {
  const otherUrl = 'https://lab.example.com';
  const requestUrls: string[] = [];
  await page.route(`${otherUrl}/**`, (route) => {
    requestUrls.push(route.request().url());
    return route.abort();
  });
  await signIn(page, server);
  await page.goto(getJoinPath('K7M4QX', otherUrl));

  await getButton(page, 'Sign in to join').click();
  await expect(page.getByRole('dialog')).toContainText(otherUrl);
  await getDialogButton(page, 'Cancel').click();
  await expect(page).toHaveURL(/\/join/);
  await getButton(page, 'Sign in to join').click();
  await getDialogButton(page, 'Continue').click();

  await expect(page.getByRole('textbox', { name: /Server/ })).toHaveValue(otherUrl);
  expect(requestUrls).toEqual([]);
});

test('the host accepts two runs at once and rejects one with a comment, and the room sees each decision', async ({
  server,
  openPhone,
}) => {
  const { room, accounts, host, participant, observer } = await openClassroom(server, openPhone);
  for (const phone of [participant, observer]) await phone.getByRole('tab', { name: 'Runs' }).click();
  await getButton(host, 'Back').click();
  await getButton(host, /Review queue/).click();
  await expect(host.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();

  for (let index = 0; index < 3; index++) await postRun(accounts.participant, { roomId: room.id });
  await expect(host.getByRole('checkbox')).toHaveCount(3);
  await host.getByRole('checkbox').first().click();
  await getButton(host, 'Reject').click();
  await host.getByLabel('Comment').fill('A bubble clings to the ball.');
  await getDialogButton(host, 'Reject').click();
  await expect(host.getByRole('checkbox')).toHaveCount(2);
  await getButton(host, 'Select all').click();
  await getButton(host, 'Accept').click();
  await getDialogButton(host, 'Accept').click();

  await expect(host.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await expect(getVisibleText(observer, 'Accepted')).toHaveCount(2);
  await getButton(participant, /Rejected/).click();
  await expect(participant.getByText('A bubble clings to the ball.')).toBeVisible();
});

test('the counts of waiting runs follow an upload and a deletion, also in a closed room', async ({
  server,
  page,
}) => {
  const { room, accounts } = await postClassroom(server);
  await openMemberPhone(page, server, accounts.host);
  await chooseMenuItem(page, 'Close room');
  await getDialogButton(page, 'Close room').click();
  await expect(getButton(page, 'Reopen room')).toBeVisible();

  const run = await postRun(accounts.participant, { roomId: room.id });
  await expect(getButton(page, /1 run is waiting/)).toBeVisible();
  await getButton(page, 'Back').click();
  await postRun(accounts.participant, { roomId: room.id });
  await expect(getButton(page, /2 runs are waiting/)).toBeVisible();
  await accounts.host.client.DELETE('/runs/{runId}', { params: { path: { runId: run.id } } });
  await expect(getButton(page, /1 run is waiting/)).toBeVisible();
});

test('the room pauses for everyone when the host leaves, until the host resumes it', async ({
  server,
  openPhone,
}) => {
  const { host, participant, observer } = await openClassroom(server, openPhone);

  await chooseMenuItem(host, 'Leave room');
  await getDialogButton(host, 'Leave').click();
  for (const phone of [participant, observer])
    await expect(getVisibleText(phone, 'Room paused')).toBeVisible();
  await expect(getButton(host, /Bench 1.*Paused/)).toBeVisible();

  await openRoom(host);
  await getButton(host, 'Resume room').click();
  for (const phone of [host, participant, observer])
    await expect(phone.getByText('Room paused')).toBeHidden();
});

test('the room keeps running while the host’s phone is in the background, also after it loses its socket', async ({
  server,
  openPhone,
}) => {
  const { room, accounts, host, participant, observer } = await openClassroom(server, openPhone);
  await getButton(host, 'Back').click();

  await setVisibility(host, 'hidden');
  await postRun(accounts.participant, { roomId: room.id });
  await expect(getButton(host, /1 run is waiting/)).toBeVisible();
  await expect(getMemberRow(participant, 'Teacher')).toContainText('Online');

  await host.context().setOffline(true);
  await expect(getMemberRow(participant, 'Teacher')).toContainText('Offline', { timeout: 60_000 });
  for (const phone of [participant, observer]) await expect(phone.getByText('Room paused')).toBeHidden();
  await postRun(accounts.participant, { roomId: room.id });

  await host.context().setOffline(false);
  await setVisibility(host, 'visible');
  await expect(getMemberRow(observer, 'Teacher')).toContainText('Online');
  await expect(getButton(host, /2 runs are waiting/)).toBeVisible();
});

test('role changes, removal, hand-over and closing reach the open screens at once', async ({
  server,
  openPhone,
}) => {
  const { host, participant, observer } = await openClassroom(server, openPhone);
  async function manageMember(displayName: string, action: string) {
    await getMemberRow(host, displayName).click();
    await getMenuItem(host, action).click();
  }

  await manageMember('Student 2', 'Make participant');
  await expect(getMemberRow(observer, 'Student 2')).toContainText('Participant');

  await manageMember('Student 2', 'Remove from room');
  await getDialogButton(host, 'Remove').click();
  await expect(observer.getByText('You are not in this room')).toBeVisible();

  await manageMember('Student 1', 'Make host');
  await getDialogButton(host, 'Make host').click();
  await expect(getMemberRow(host, 'Teacher')).toContainText('Participant');

  await chooseMenuItem(participant, 'Close room');
  await getDialogButton(participant, 'Close room').click();
  await expect(getButton(host, 'Open capture')).toBeDisabled();
  await getButton(participant, 'Reopen room').click();
  await expect(getButton(host, 'Open capture')).toBeEnabled();
});

test('the host confirms another phone’s restore and approves a proposed anchor', async ({ server, page }) => {
  const { room, accounts } = await postClassroom(server);
  const fetchRoom = () =>
    unwrap(accounts.host.client.GET('/rooms/{roomId}', { params: { path: { roomId: room.id } } }));
  const calibrationId = await postAnchor(accounts.host, room.id);
  await openMemberPhone(page, server, accounts.host);

  await postRestoreForReview(accounts.participant, room.id, calibrationId);
  await expect(page.getByText('The lighting has changed.')).toBeVisible();
  await getButton(page, 'Confirm restore').click();
  await expect(getButton(page, 'Confirm restore')).toBeHidden();
  expect((await fetchRoom()).restoreStates).toContainEqual(
    expect.objectContaining({ resolution: 'hostConfirmed', isAligned: true }),
  );

  const proposalId = await postAnchor(accounts.participant, room.id, 'live');
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Approve')).toBeHidden();
  expect((await fetchRoom()).anchor?.calibration.id).toBe(proposalId);
});

test('a solo run that is submitted to a room waits for the host’s review', async ({ server, page }) => {
  const { accounts } = await postClassroom(server);
  const run = await postRun(accounts.participant, { state: 'accepted' });
  await signIn(page, server, accounts.participant);
  await page.goto(`/runs/${run.id}`);

  await getButton(page, /Submit to a room/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bench 1' }).click();
  await getDialogButton(page, 'Submit').click();

  await expect(page.getByText('Waiting for the host’s review')).toBeVisible();
  await getButton(page, 'Back').click();
  await openRoom(page);
  await page.getByRole('tab', { name: 'Runs' }).click();
  await expect(getButton(page, /Student 1.*Analysed/)).toBeVisible();
});
